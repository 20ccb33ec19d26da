import {ROUTES} from '../../../navigation/routes';
import ReportScreen from './ReportScreen';

export const reportScreens = [{name: ROUTES.REPORT, component: ReportScreen}];
