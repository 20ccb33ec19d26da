import {screen} from '@testing-library/react-native';
import {buildLead, buildSnapshot} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import {buildMail} from '../testing/factories';
import TrialMailBanner from './TrialMailBanner';

const WAITING_LEAD = buildLead({
  sentMails: [buildMail({status: 'queued', error: 'CONFIRMATION_REQUIRED'})],
});

function renderBanner({
  role,
  isEmailConfirmed = false,
  unconfirmedMailLimit = 25,
  isShownInAdvance,
  leads = [],
}) {
  const snapshot = buildSnapshot({role, team: {unconfirmedMailLimit}});
  const members = snapshot.members.map(member => ({...member, isEmailConfirmed}));
  const Banner = () => <TrialMailBanner isShownInAdvance={isShownInAdvance} />;
  return renderScreen(Banner, {snapshot: {...snapshot, members}, leads});
}

test.each([
  [0, /can’t send emails/],
  [1, /only one email\./],
  [25, /only 25 emails/],
])('announces the limit %i in advance', async (unconfirmedMailLimit, expectedText) => {
  await renderBanner({unconfirmedMailLimit, isShownInAdvance: true});
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('leads the admin from a waiting mail to the confirmation', async () => {
  const {getCurrentRoute} = await renderBanner({leads: [WAITING_LEAD]});
  await pressControl(/emails are waiting/);
  expect(getCurrentRoute().name).toBe(ROUTES.ACCOUNT_EMAIL);
});

test.each([
  ['before a mail waits', {}],
  ['for a member', {role: 'member', leads: [WAITING_LEAD]}],
  ['once an admin is confirmed', {isEmailConfirmed: true, isShownInAdvance: true}],
  ['for a team with its own limit', {unconfirmedMailLimit: null, isShownInAdvance: true}],
])('is hidden %s', async (description, options) => {
  await renderBanner(options);
  expect(screen.queryByText(/confirm your/i)).not.toBeOnTheScreen();
});
