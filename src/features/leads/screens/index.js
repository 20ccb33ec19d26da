import {ROUTES} from '../../../navigation/routes';
import LeadDetailScreen from './LeadDetailScreen';
import RecentlyDeletedScreen from './RecentlyDeletedScreen';

export const leadsScreens = [
  {name: ROUTES.LEAD_DETAIL, component: LeadDetailScreen},
  {name: ROUTES.RECENTLY_DELETED, component: RecentlyDeletedScreen},
];
