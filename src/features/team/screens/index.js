import {ROUTES} from '../../../navigation/routes';
import MemberFiguresScreen from './MemberFiguresScreen';
import MembersScreen from './MembersScreen';
import TargetsScreen from './TargetsScreen';

export const teamScreens = [
  {name: ROUTES.MEMBER_FIGURES, component: MemberFiguresScreen},
  {name: ROUTES.MEMBERS, component: MembersScreen},
  {name: ROUTES.TARGETS, component: TargetsScreen},
];
