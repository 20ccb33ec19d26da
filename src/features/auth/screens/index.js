import {ROUTES} from '../../../navigation/routes';
import PasswordResetScreen from './PasswordResetScreen';
import RemovedMemberScreen from './RemovedMemberScreen';
import SignInScreen from './SignInScreen';
import StartScreen from './StartScreen';
import TeamLoadingScreen from './TeamLoadingScreen';

export const startScreens = [{name: ROUTES.START, component: StartScreen}];

export const signedOutScreens = [
  ...startScreens,
  {name: ROUTES.SIGN_IN, component: SignInScreen},
  {name: ROUTES.PASSWORD_RESET, component: PasswordResetScreen},
];

export const teamLoadingScreens = [{name: ROUTES.TEAM_LOADING, component: TeamLoadingScreen}];

export const removedMemberScreens = [{name: ROUTES.REMOVED_MEMBER, component: RemovedMemberScreen}];
