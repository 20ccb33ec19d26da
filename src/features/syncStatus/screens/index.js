import {ROUTES} from '../../../navigation/routes';
import SyncStatusScreen from './SyncStatusScreen';

export const syncStatusScreens = [{name: ROUTES.SYNC_STATUS, component: SyncStatusScreen}];
