import {ROUTES} from '../../../navigation/routes';
import ApiTokensScreen from './ApiTokensScreen';

export const integrationsScreens = [{name: ROUTES.API_TOKENS, component: ApiTokensScreen}];
