import {attendeeImportScreens} from '../features/attendeeImport/screens';
import {attendeesScreens} from '../features/attendees/screens';
import {brandingScreens} from '../features/branding/screens';
import {conversationScreens} from '../features/conversation/screens';
import {duplicatesScreens} from '../features/duplicates/screens';
import {exportsScreens} from '../features/exports/screens';
import {forwardingScreens} from '../features/forwarding/screens';
import {guideScreens} from '../features/guide/screens';
import {integrationsScreens} from '../features/integrations/screens';
import {leadsScreens} from '../features/leads/screens';
import {mailScreens} from '../features/mail/screens';
import {materialsScreens} from '../features/materials/screens';
import {reportScreens} from '../features/report/screens';
import {retentionScreens} from '../features/retention/screens';
import {scanScreens} from '../features/scan/screens';
import {settingsScreens} from '../features/settings/screens';
import {syncStatusScreens} from '../features/syncStatus/screens';
import {teamScreens} from '../features/team/screens';

/** The stack screens that need a current event, as `{name, component, options?}`. */
export const featureScreens = [
  ...attendeeImportScreens,
  ...attendeesScreens,
  ...brandingScreens,
  ...conversationScreens,
  ...duplicatesScreens,
  ...exportsScreens,
  ...forwardingScreens,
  ...guideScreens,
  ...integrationsScreens,
  ...leadsScreens,
  ...mailScreens,
  ...materialsScreens,
  ...reportScreens,
  ...retentionScreens,
  ...scanScreens,
  ...settingsScreens,
  ...syncStatusScreens,
  ...teamScreens,
];
