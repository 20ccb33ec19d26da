import attendeeImport from './attendeeImport.json';
import attendees from './attendees.json';
import auth from './auth.json';
import branding from './branding.json';
import common from './common.json';
import consent from './consent.json';
import conversation from './conversation.json';
import duplicates from './duplicates.json';
import earlierValues from './earlierValues.json';
import errors from './errors.json';
import events from './events.json';
import exportsNamespace from './exports.json';
import followUps from './followUps.json';
import forwarding from './forwarding.json';
import guide from './guide.json';
import integrations from './integrations.json';
import leads from './leads.json';
import mail from './mail.json';
import materials from './materials.json';
import report from './report.json';
import retention from './retention.json';
import scan from './scan.json';
import settings from './settings.json';
import sync from './sync.json';
import team from './team.json';

export default {
  attendeeImport,
  attendees,
  auth,
  branding,
  common,
  consent,
  conversation,
  duplicates,
  earlierValues,
  errors,
  events,
  exports: exportsNamespace,
  followUps,
  forwarding,
  guide,
  integrations,
  leads,
  mail,
  materials,
  report,
  retention,
  scan,
  settings,
  sync,
  team,
};
