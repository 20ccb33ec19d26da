import {screen} from '@testing-library/react-native';
import {buildLead} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import {buildMail} from '../testing/factories';
import MailHistorySection from './MailHistorySection';

function renderHistory(mail) {
  const lead = buildLead({sentMails: [mail]});
  return renderScreen(() => <MailHistorySection lead={lead} />, {leads: [lead]});
}

test.each([
  ['queued', 'Queued'],
  ['sending', 'Sending'],
  ['sent', 'Sent'],
])('shows the status %s', async (status, label) => {
  await renderHistory(buildMail({status}));

  expect(screen.getByText(label)).toBeOnTheScreen();
});

test.each([
  ['failed', 'DELIVERY_UNCERTAIN', /may or may not have arrived/],
  ['failed', 'MATERIAL_REMOVED', /was removed before/],
  ['failed', 'RECIPIENT_REFUSED', /refused this address/],
  ['failed', 'CODE_OF_A_NEWER_SERVER', /Something went wrong/],
  ['queued', 'MAIL_SERVER_UNAVAILABLE', /keeps trying/],
  ['queued', 'DAILY_LIMIT_REACHED', /goes out by itself/],
  ['queued', 'CONFIRMATION_REQUIRED', /as soon as an admin confirms/],
])('explains a %s mail with the error %s', async (status, error, reason) => {
  await renderHistory(buildMail({status, error}));

  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('opens the resend of a mail whose delivery is uncertain', async () => {
  const mail = buildMail({status: 'failed', error: 'DELIVERY_UNCERTAIN'});
  const {getCurrentRoute} = await renderHistory(mail);

  await pressControl('Send again');

  expect(getCurrentRoute()).toMatchObject({name: ROUTES.SEND_MATERIAL, params: {mailId: mail.id}});
});

test('takes an admin from a waiting mail to the email confirmation', async () => {
  const mail = buildMail({status: 'queued', error: 'CONFIRMATION_REQUIRED'});
  const {getCurrentRoute} = await renderHistory(mail);

  await pressControl('Confirm my address');

  expect(getCurrentRoute().name).toBe(ROUTES.ACCOUNT_EMAIL);
});

test('offers no resend to an address that opted out', async () => {
  await renderHistory(buildMail({status: 'failed', error: 'OPTED_OUT'}));

  expect(screen.queryByRole('button', {name: 'Send again'})).not.toBeOnTheScreen();
});
