import {ROUTES} from '../../../navigation/routes';
import ReportScreen from './ReportScreen';
import ReportStagesScreen from './ReportStagesScreen';

export const reportScreens = [
  {name: ROUTES.REPORT, component: ReportScreen},
  {name: ROUTES.REPORT_STAGES, component: ReportStagesScreen},
];
