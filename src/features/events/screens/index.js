import {ROUTES} from '../../../navigation/routes';
import EventPickerScreen from './EventPickerScreen';

export const eventScreens = [{name: ROUTES.EVENT_PICKER, component: EventPickerScreen}];
