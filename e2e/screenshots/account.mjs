import {randomUUID} from 'node:crypto';
import {createMailPayload} from '../../dev/stack/apiClient.mjs';
import {test} from '../support/fixtures.mjs';
import {overrideLeads} from '../support/overrideLeads.mjs';
import {removeWithUnsentLead} from '../support/removeWithUnsentLead.mjs';
import {signIn, submitSignIn} from '../support/signIn.mjs';

const getButton = (page, name) => page.getByRole('button', {name, exact: true});
const getField = (page, name) => page.getByRole('textbox', {name, exact: true});
const getRow = (page, title) => page.getByRole('button', {name: title});

test('start, sign-in and first event', async ({openDevice, saveScreenshot}) => {
  const {page, t} = await openDevice();
  await getButton(page, t('auth:signIn')).waitFor();
  await saveScreenshot(page, 'auth-start');

  await getButton(page, t('auth:signIn')).click();
  await getField(page, t('auth:email')).fill('sofia@acme.example');
  await saveScreenshot(page, 'auth-sign-in');

  await getButton(page, t('auth:forgotPassword')).click();
  await getButton(page, t('auth:reset.sendCode')).click();
  await getField(page, t('auth:reset.code')).fill('4821');
  await saveScreenshot(page, 'auth-reset');
  await getButton(page, t('common:back')).click();
  await getButton(page, t('common:back')).click();

  await page.getByRole('tab', {name: t('auth:modes.joinTeam')}).click();
  await getField(page, t('auth:inviteCode')).fill('k7m-4qx');
  await getField(page, t('auth:displayName')).fill('Sofia Marin');
  await getField(page, t('auth:password')).fill('stand password');
  await saveScreenshot(page, 'auth-join-team');

  await page.getByRole('tab', {name: t('auth:modes.newTeam')}).click();
  await getButton(page, t('auth:createTeam')).click();
  await saveScreenshot(page, 'auth-new-team-error');

  await getField(page, t('auth:companyName')).fill('Acme');
  await getField(page, t('auth:email')).fill(`${randomUUID()}@acme.example`);
  await getButton(page, t('auth:createTeam')).click();
  await getButton(page, t('events:first.submit')).waitFor();
  await saveScreenshot(page, 'events-first');
});

test('events and settings', async ({openDevice, team, saveScreenshot}) => {
  const {api} = team.admin;
  await api.createEvent({
    timeZone: team.event.timeZone,
    name: 'Packaging Days',
    startDate: '2099-09-28',
    endDate: '2099-10-01',
  });
  await api.createEvent({
    timeZone: team.event.timeZone,
    name: 'Industry Expo 2026',
    startDate: '2026-04-20',
    endDate: '2026-04-24',
    archived: true,
  });
  const {page, t} = await openDevice(team.admin);
  const goBack = () => getButton(page, t('common:back')).click();

  await page.getByRole('tab', {name: t('common:tabs.settings')}).click();
  await saveScreenshot(page, 'settings');

  await getRow(page, t('settings:currentEvent')).click();
  await saveScreenshot(page, 'events-picker');
  await getButton(page, t('events:editNamed', {name: 'Packaging Days'})).click();
  await saveScreenshot(page, 'events-edit');
  await getButton(page, t('common:close')).click();
  await goBack();

  await getRow(page, t('settings:admin.title')).click();
  await saveScreenshot(page, 'settings-team-admin');
  await goBack();

  await getRow(page, team.admin.email).click();
  await saveScreenshot(page, 'settings-profile');
  await goBack();

  await getButton(page, t('settings:deletion.action')).click();
  await saveScreenshot(page, 'settings-delete-account');
});

test("start screen in the team's branding", async ({openDevice, demoTeam, saveScreenshot}) => {
  const {page, t} = await openDevice(demoTeam.admin, {eventName: demoTeam.event.name});
  await page.getByRole('tab', {name: t('common:tabs.settings')}).click();
  await getButton(page, t('settings:signOut.action')).click();
  await saveScreenshot(page, 'settings-sign-out');
  await getButton(page, t('settings:signOut.action')).click();
  await getButton(page, t('auth:signIn')).waitFor();
  await saveScreenshot(page, 'auth-start-branded');
});

test("a member's first start", async ({openDevice, team, saveScreenshot}) => {
  const {email, password} = await team.addMember();
  const {page, t} = await openDevice();
  await getButton(page, t('auth:signIn')).click();
  await getField(page, t('auth:email')).fill(email);
  await getField(page, t('auth:password')).fill('wrong password');
  await getButton(page, t('auth:signIn')).click();
  await page.getByText(t('errors:INVALID_CREDENTIALS')).waitFor();
  await saveScreenshot(page, 'auth-sign-in-error');

  await getField(page, t('auth:password')).fill(password);
  await getButton(page, t('auth:signIn')).click();
  await getRow(page, team.event.name).waitFor();
  await saveScreenshot(page, 'events-choose');

  await getRow(page, team.event.name).click();
  await page.getByRole('tab', {name: t('common:tabs.materials')}).click();
  await saveScreenshot(page, 'materials-empty-member');
  await page.getByRole('tab', {name: t('common:tabs.settings')}).click();
  await saveScreenshot(page, 'settings-member');
  await getRow(page, t('settings:password.title')).click();
  await saveScreenshot(page, 'settings-password');
});

test('a removed member', async ({openDevice, team, saveScreenshot}) => {
  const member = await team.addMember();
  const device = await openDevice(member);
  const {page, t} = device;
  await removeWithUnsentLead(team, member, device);
  await page.getByText(t('auth:notices.MEMBER_REMOVED')).waitFor();
  await saveScreenshot(page, 'auth-start-removed');

  await submitSignIn(device, member);
  await page.getByText(t('auth:removed.title')).waitFor();
  await saveScreenshot(page, 'auth-removed');

  await page.route('**/account/deletion?*', route => route.abort());
  await getButton(page, t('settings:deletion.action')).click();
  await getField(page, t('settings:deletion.password')).fill(member.password);
  await getButton(page, t('settings:deletion.member.confirm')).click();
  await page.getByText(t('errors:ACCOUNT_DELETION_UNCONFIRMED')).waitFor();
  await saveScreenshot(page, 'auth-removed-deletion');
});

test("Team admin before the admin's address is confirmed", async ({
  openDevice,
  team,
  saveScreenshot,
}) => {
  const limit = 25;
  const device = await openDevice();
  const {page, t} = device;
  // The test server's limit is far above the default.
  await page.route('**/team?*', async route => {
    const json = await team.admin.api.get('/team');
    await route.fulfill({json: {...json, team: {...json.team, unconfirmedMailLimit: limit}}});
  });
  await signIn(device, team.admin);
  await page.getByRole('tab', {name: t('common:tabs.settings')}).click();
  await getRow(page, t('settings:admin.title')).click();
  await page.getByText(t('mail:trial.limit', {count: limit})).waitFor();
  await saveScreenshot(page, 'settings-team-admin-mail-limit');
});

test('former members', async ({openDevice, team, saveScreenshot}) => {
  await team.addMember();
  const formerMember = await team.addMember({displayName: 'Tom Berger'});
  await team.admin.api.delete(`/members/${formerMember.id}`);
  const {page, t} = await openDevice(team.admin);
  await page.getByRole('tab', {name: t('common:tabs.team')}).click();
  await getButton(page, t('team:manage')).click();
  await saveScreenshot(page, 'team-former-members');

  await getRow(page, 'Tom Berger').click();
  await saveScreenshot(page, 'team-anonymize');
});

test('email confirmation from a waiting mail', async ({openDevice, team, saveScreenshot}) => {
  const {api, password} = team.admin;
  const {page, t} = await openDevice(team.admin);
  await overrideLeads(page, lead => ({
    ...lead,
    sentMails: lead.sentMails.map((mail, index) => ({
      ...mail,
      status: 'queued',
      error: ['DAILY_LIMIT_REACHED', 'CONFIRMATION_REQUIRED'][index],
    })),
  }));
  const toEmail = `${randomUUID().slice(0, 8)}@nordwerk.example`;
  const lead = await api.createLead({eventId: team.event.id, lastName: 'Köhler', email: toEmail});
  const sendMail = () =>
    api.applyOperation(lead, 'mail.send', createMailPayload(team.templates[0], toEmail));
  await sendMail();
  await sendMail();
  await page.getByText(t('mail:trial.waiting')).waitFor();
  await saveScreenshot(page, 'leads-mail-waiting');
  await getRow(page, 'Köhler').first().click();
  await getButton(page, t('mail:history.confirmEmail')).waitFor();
  await page
    .getByText(t('mail:history.title'), {exact: true})
    .evaluate(element => element.scrollIntoView());
  await saveScreenshot(page, 'mail-history-waiting');

  await getButton(page, t('mail:history.confirmEmail')).click();
  await saveScreenshot(page, 'settings-email');
  await getField(page, t('auth:email')).fill(`${randomUUID().slice(0, 8)}@nordlicht.example`);
  await getField(page, t('settings:deletion.password')).fill(password);
  await saveScreenshot(page, 'settings-email-correction');
  await getButton(page, t('auth:reset.sendCode')).click();
  await getField(page, t('auth:reset.code')).fill('4821');
  await saveScreenshot(page, 'settings-email-code');
});
