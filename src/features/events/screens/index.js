import {ROUTES} from '../../../navigation/routes';
import EventEditScreen from './EventEditScreen';
import EventPickerScreen from './EventPickerScreen';

export const eventScreens = [
  {name: ROUTES.EVENT_PICKER, component: EventPickerScreen},
  {name: ROUTES.EVENT_EDIT, component: EventEditScreen},
];
