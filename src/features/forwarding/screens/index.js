import {ROUTES} from '../../../navigation/routes';
import RecipientEditScreen from './RecipientEditScreen';
import RecipientsScreen from './RecipientsScreen';

export const forwardingScreens = [
  {name: ROUTES.RECIPIENTS, component: RecipientsScreen},
  {name: ROUTES.RECIPIENT_EDIT, component: RecipientEditScreen},
];
