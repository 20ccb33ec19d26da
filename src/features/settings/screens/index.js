import {ROUTES} from '../../../navigation/routes';
import AccountEmailScreen from './AccountEmailScreen';
import ChangePasswordScreen from './ChangePasswordScreen';
import MyCardScreen from './MyCardScreen';
import NotificationsScreen from './NotificationsScreen';
import ProfileScreen from './ProfileScreen';
import TeamAdminScreen from './TeamAdminScreen';
import TeamNameScreen from './TeamNameScreen';

export const settingsScreens = [
  {name: ROUTES.PROFILE, component: ProfileScreen},
  {name: ROUTES.MY_CARD, component: MyCardScreen},
  {name: ROUTES.ACCOUNT_EMAIL, component: AccountEmailScreen},
  {name: ROUTES.NOTIFICATIONS, component: NotificationsScreen},
  {name: ROUTES.CHANGE_PASSWORD, component: ChangePasswordScreen},
  {name: ROUTES.TEAM_ADMIN, component: TeamAdminScreen},
  {name: ROUTES.TEAM_NAME, component: TeamNameScreen},
];
