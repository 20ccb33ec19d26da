import {ROUTES} from '../../../navigation/routes';
import ContactSearchScreen from './ContactSearchScreen';
import FilteredLeadsScreen from './FilteredLeadsScreen';
import LeadDetailScreen from './LeadDetailScreen';
import LeadEditScreen from './LeadEditScreen';
import MyFollowUpsScreen from './MyFollowUpsScreen';
import RecentlyDeletedScreen from './RecentlyDeletedScreen';

// iOS 26 goes back on a right swipe anywhere, which includes a drag on a voice memo's seek bar.
const EDGE_BACK_GESTURE = {fullScreenGestureEnabled: false};

export const leadsScreens = [
  {name: ROUTES.LEAD_DETAIL, component: LeadDetailScreen, options: EDGE_BACK_GESTURE},
  {name: ROUTES.LEAD_EDIT, component: LeadEditScreen},
  {name: ROUTES.FILTERED_LEADS, component: FilteredLeadsScreen},
  {name: ROUTES.MY_FOLLOW_UPS, component: MyFollowUpsScreen},
  {name: ROUTES.CONTACT_SEARCH, component: ContactSearchScreen},
  {name: ROUTES.RECENTLY_DELETED, component: RecentlyDeletedScreen},
];
