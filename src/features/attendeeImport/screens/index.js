import {ROUTES} from '../../../navigation/routes';
import AttendeeImportScreen from './AttendeeImportScreen';
import AttendeeListScreen from './AttendeeListScreen';

export const attendeeImportScreens = [
  {name: ROUTES.ATTENDEE_LIST, component: AttendeeListScreen},
  {name: ROUTES.ATTENDEE_IMPORT, component: AttendeeImportScreen},
];
