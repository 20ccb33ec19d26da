import {ROUTES} from '../../../navigation/routes';
import MergeScreen from './MergeScreen';

export const duplicatesScreens = [{name: ROUTES.MERGE, component: MergeScreen}];
