import {ROUTES} from '../../../navigation/routes';
import CrmColumnsScreen from './CrmColumnsScreen';
import ExportScreen from './ExportScreen';

export const exportsScreens = [
  {name: ROUTES.EXPORT, component: ExportScreen},
  {name: ROUTES.CRM_COLUMNS, component: CrmColumnsScreen},
];
