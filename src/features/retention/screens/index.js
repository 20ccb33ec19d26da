import {ROUTES} from '../../../navigation/routes';
import RetentionScreen from './RetentionScreen';

export const retentionScreens = [{name: ROUTES.RETENTION, component: RetentionScreen}];
