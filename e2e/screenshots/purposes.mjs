import {SAMPLE_LOGO} from '../../dev/seed/files.mjs';
import {signConsent} from '../../dev/seed/seedConsents.mjs';
import {createConversationScreens, VISITOR} from '../support/conversation.mjs';
import {test} from '../support/fixtures.mjs';
import {createUniqueAddress, openMail} from '../support/mail.mjs';

const PRIVACY_URL = 'https://nordlicht.example/privacy';
const PRIVACY_PAGE =
  '<meta name="viewport" content="width=device-width"><body style="font-family:sans-serif;background:#fff;padding:8px"><h2>Privacy notice</h2><p>Nordlicht Robotics GmbH is responsible for the data that you give us at our stand.</p>';

async function setUpVisitor({admin: {api}, event}) {
  const logoId = await api.uploadMedia({kind: 'logo', content: SAMPLE_LOGO.content});
  await api.patch('/team', {logoId, privacyUrl: PRIVACY_URL, isDoubleOptIn: true});
  const email = createUniqueAddress();
  return api.createLead({eventId: event.id, ...VISITOR, email});
}

test('consent form and privacy notice', async ({team, openDevice, saveScreenshot}) => {
  await setUpVisitor(team);
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {openLead, getButton, getStage, drawSignature} = createConversationScreens(device);
  await page.route(PRIVACY_URL, route =>
    route.fulfill({contentType: 'text/html', body: PRIVACY_PAGE}),
  );
  await openLead();

  await getStage('consent').click();
  await saveScreenshot(page, 'consent-form-empty');
  await page.getByRole('checkbox').first().click();
  await drawSignature();
  await saveScreenshot(page, 'consent-form');

  await page.getByRole('link', {name: t('consent:privacy.title')}).click();
  await saveScreenshot(page, 'consent-privacy-notice');
  await getButton('consent:privacy.back').click();
  await device.setOffline(true);
  await page.getByRole('link', {name: t('consent:privacy.title')}).click();
  await saveScreenshot(page, 'consent-privacy-notice-offline');
  await getButton('consent:privacy.back').click();

  await getButton('conversation:signature.save').click();
  await getButton('done').waitFor();
  await saveScreenshot(page, 'consent-saved');
});

test('consent status, confirmation and withdrawal', async ({
  team,
  inbox,
  openDevice,
  saveScreenshot,
}) => {
  const lead = await setUpVisitor(team);
  await signConsent(team.admin.api, lead, ['email']);
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {openLead, getButton, getText} = createConversationScreens(device);
  const scrollToStatus = () =>
    getText('consent:status.title').evaluate(element => element.scrollIntoView());
  await openLead();

  await scrollToStatus();
  await saveScreenshot(page, 'consent-status-pending');
  await getButton('consent:optIn.unsent').click();
  await page.getByText(/Confirm consent|Einwilligung bestätigen/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'consent-mail-preview');
  await getButton('send').click();

  const mailPage = await openMail(device, inbox, lead.email);
  await saveScreenshot(mailPage, 'consent-mail');
  const url = await mailPage.locator('a[href*="/opt-in/"]').getAttribute('href');
  await mailPage.goto(url);
  await saveScreenshot(mailPage, 'consent-page');
  await mailPage.getByRole('button').click();
  await mailPage.getByRole('button').waitFor({state: 'detached'});
  await saveScreenshot(mailPage, 'consent-page-done');

  await page.bringToFront();
  await getText('consent:statuses.pending').waitFor({state: 'hidden'});
  await getButton('consent:withdrawal.open').click();
  await saveScreenshot(page, 'consent-withdrawal');
  await page.getByRole('checkbox', {name: t('consent:withdrawal.whole')}).click();
  await getButton('consent:withdrawal.confirm').click();
  await scrollToStatus();
  await saveScreenshot(page, 'consent-status-withdrawn');
});

test('consent editor', async ({team, openDevice, saveScreenshot}) => {
  await team.admin.api.patch('/team', {consentTexts: {...team.consentTexts, de: ''}});
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {openTeamAdmin, getButton, getRow, getText} = createConversationScreens(device);
  await openTeamAdmin();

  await getRow(t('settings:admin.consent')).click();
  await saveScreenshot(page, 'consent-editor-one-language');
  await getText('consent:editor.purposes').evaluate(element => element.scrollIntoView());
  await saveScreenshot(page, 'consent-editor-purposes');
  await getButton('consent:editor.add').click();
  await saveScreenshot(page, 'consent-editor-add');
  await getButton('consent:editor.channels.other').click();
  await getButton('save').click();
  await getText('consent:editor.signaturesStay').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'consent-editor-errors');
});
