import {ROUTES} from '../../../navigation/routes';
import MaterialViewerScreen from './MaterialViewerScreen';

export const materialsScreens = [{name: ROUTES.MATERIAL_VIEWER, component: MaterialViewerScreen}];
