import {ROUTES} from '../../../navigation/routes';
import MembersScreen from './MembersScreen';
import TargetsScreen from './TargetsScreen';

export const teamScreens = [
  {name: ROUTES.MEMBERS, component: MembersScreen},
  {name: ROUTES.TARGETS, component: TargetsScreen},
];
