import {ROUTES} from '../../../navigation/routes';
import StartScreen from './StartScreen';

export const startScreens = [{name: ROUTES.START, component: StartScreen}];
export const signedOutScreens = [{name: ROUTES.SIGN_IN, component: StartScreen}];
export const teamLoadingScreens = [{name: ROUTES.TEAM_LOADING, component: StartScreen}];
