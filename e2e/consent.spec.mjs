import {signConsent} from '../dev/seed/seedConsents.mjs';
import {createConversationScreens, VISITOR} from './support/conversation.mjs';
import {expect, test} from './support/fixtures.mjs';
import {createUniqueAddress, followLink, openMail} from './support/mail.mjs';

async function exportCsv({admin: {api}, event}) {
  const request = {eventId: event.id, format: 'csv', filter: 'all', language: 'en'};
  const {id} = await api.post('/exports', request);
  await expect.poll(() => api.get(`/exports/${id}`)).toMatchObject({status: 'done'});
  return (await fetch((await api.get(`/exports/${id}`)).url)).text();
}

/** Opens the visitor's Lead detail. `getStatusCard()` locates its consent status. */
async function openVisitor(openDevice, team) {
  const device = await openDevice(team.admin);
  const screens = createConversationScreens(device);
  const getStatusCard = () =>
    device.page.getByRole('group', {name: device.t('consent:status.title')});
  return {...device, ...screens, getStatusCard};
}

test('double opt-in: the email purpose counts once the visitor has confirmed it', async ({
  team,
  inbox,
  openDevice,
}) => {
  test.slow();
  const email = createUniqueAddress();
  await team.admin.api.createLead({eventId: team.event.id, ...VISITOR, email});
  const device = await openVisitor(openDevice, team);
  const {page, t, getButton, getRow, getStatusCard} = device;
  const [purpose] = team.consentPurposes;

  await device.openTeamAdmin();
  await getRow(t('settings:admin.consent')).click();
  await page.getByRole('switch', {name: t('consent:editor.doubleOptIn')}).click();
  await getButton('save').click();
  await getButton('save').waitFor({state: 'hidden'});
  await getButton('back').click();
  await device.openTab('leads');

  await device.openLead();
  await device.getStage('consent').click();
  await page.getByRole('tab', {name: 'Deutsch'}).click();
  await page.getByRole('checkbox', {name: purpose.texts.de}).click();
  await device.drawSignature();
  await page.getByRole('button', {name: 'Unterschrift speichern'}).click();
  await page.getByRole('button', {name: 'Fertig'}).click();
  await expect(getStatusCard()).toContainText(/Email\s*Awaiting confirmation/);

  await getButton('consent:optIn.unsent').click();
  await getButton('send').click();
  const mailPage = await openMail(device, inbox, email);
  await followLink(mailPage, 'Einwilligung bestätigen');
  await expect(mailPage.getByText(purpose.texts.de)).toBeVisible();
  expect(await exportCsv(team)).toContain('Awaiting confirmation');

  await mailPage.getByRole('button', {name: 'Einwilligung bestätigen'}).click();

  await expect(mailPage.getByRole('heading', {name: 'Vielen Dank'})).toBeVisible();
  await expect(getStatusCard()).toContainText(/Email\s*Granted\s*Confirmed \d/);
  expect(await exportCsv(team)).toMatch(/"Granted","\d{4}-\d\d-\d\d \d\d:\d\d",,"Declined"/);
});

test('a withdrawal that is recorded offline reaches the team and keeps the proof', async ({
  team,
  openDevice,
}) => {
  const {api} = team.admin;
  await signConsent(api, await api.createLead({eventId: team.event.id, ...VISITOR}), ['email']);
  const device = await openVisitor(openDevice, team);
  await device.openLead();
  await device.setOffline(true);

  await device.getButton('consent:withdrawal.open').click();
  await device.page.getByRole('checkbox', {name: device.t('consent:withdrawal.whole')}).click();
  await device.getButton('consent:withdrawal.confirm').click();
  await expect(device.getStatusCard()).toContainText(/Email\s*Withdrawn/);
  await device.setOffline(false);

  await expect
    .poll(() => api.listLeads(team.event.id))
    .toMatchObject([
      {attachments: [{kind: 'signature'}], consentWithdrawals: [{purposeIds: null}]},
    ]);
});

test('an unsubscribe withdraws the email purpose and leaves the phone purpose', async ({
  team,
  inbox,
  openDevice,
}) => {
  const {api} = team.admin;
  const email = createUniqueAddress();
  const lead = await api.createLead({eventId: team.event.id, ...VISITOR, email});
  await signConsent(api, lead, ['email', 'phone']);
  const device = await openVisitor(openDevice, team);
  await device.openLead();
  await device.getButton('mail:compose.title').click();
  await device.getButton('send').click();

  const mailPage = await openMail(device, inbox, email);
  await followLink(mailPage, 'Unsubscribe');
  await mailPage.getByRole('button', {name: 'Unsubscribe'}).click();

  await expect(device.getStatusCard()).toContainText(/Email\s*Withdrawn.*Phone\s*Granted/);
});
