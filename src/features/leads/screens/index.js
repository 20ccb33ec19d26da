import {ROUTES} from '../../../navigation/routes';
import LeadDetailScreen from './LeadDetailScreen';
import LeadEditScreen from './LeadEditScreen';
import RecentlyDeletedScreen from './RecentlyDeletedScreen';

export const leadsScreens = [
  {name: ROUTES.LEAD_DETAIL, component: LeadDetailScreen},
  {name: ROUTES.LEAD_EDIT, component: LeadEditScreen},
  {name: ROUTES.RECENTLY_DELETED, component: RecentlyDeletedScreen},
];
