import {ROUTES} from '../../../navigation/routes';
import AttendeesScreen from './AttendeesScreen';

export const attendeesScreens = [{name: ROUTES.ATTENDEES, component: AttendeesScreen}];
