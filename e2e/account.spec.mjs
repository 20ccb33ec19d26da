import {randomUUID} from 'node:crypto';
import {expect, test} from './support/fixtures.mjs';
import {removeWithUnsentLead} from './support/removeWithUnsentLead.mjs';
import {submitSignIn} from './support/signIn.mjs';

const PASSWORD = 'a long stand password';

const createEmail = () => `${randomUUID()}@acme.example`;
const getButton = (page, name) => page.getByRole('button', {name, exact: true});
const getField = (page, name) => page.getByRole('textbox', {name, exact: true});
const getRow = (page, title) => page.getByRole('button', {name: title});

async function fillNewAccount({page, t}) {
  await getField(page, t('auth:displayName')).fill('Sofia Marin');
  await getField(page, t('auth:email')).fill(createEmail());
  await getField(page, t('auth:password')).fill(PASSWORD);
}

async function openSettings({page, t}) {
  await page.getByRole('tab', {name: t('common:tabs.settings')}).click();
}

async function receiveCode(inbox, email) {
  return (await inbox.waitForMail(email)).text.match(/\b\d{6}\b/)[0];
}

async function resetPassword({page, t}, {email}, inbox) {
  await getButton(page, t('auth:signIn')).click();
  await getField(page, t('auth:email')).fill(email);
  await getButton(page, t('auth:forgotPassword')).click();
  await getButton(page, t('auth:reset.sendCode')).click();
  await getField(page, t('auth:reset.code')).fill(await receiveCode(inbox, email));
  await getField(page, t('auth:reset.newPassword')).fill(PASSWORD);
  await getButton(page, t('auth:reset.confirm')).click();
}

test('check 1: a new user registers a company, is its admin and sees no leads yet', async ({
  openDevice,
}) => {
  const device = await openDevice();
  const {page, t} = device;

  await getButton(page, t('auth:modes.newTeam')).click();
  await getField(page, t('auth:companyName')).fill('Acme');
  await fillNewAccount(device);
  await getButton(page, t('auth:createTeam')).click();
  await getButton(page, t('events:first.submit')).click();

  await expect(page.getByText('No leads yet – scan a card')).toBeVisible();
  await openSettings(device);
  await expect(page.getByText(t('settings:roles.admin'), {exact: true})).toBeVisible();
});

test("check 2: a second device joins with the invite code and sees the admin's events", async ({
  openDevice,
  team,
}) => {
  await team.admin.api.createEvent({...team.event, name: 'Packaging Days'});
  const device = await openDevice();
  const {page, t} = device;
  const typedCode = team.inviteCode.toLowerCase().replace(/^.{3}/, '$&-');

  await getButton(page, t('auth:modes.joinTeam')).click();
  await getField(page, t('auth:inviteCode')).fill(typedCode);
  await fillNewAccount(device);
  await getButton(page, t('auth:joinTeam')).click();

  await expect(getRow(page, team.event.name)).toBeVisible();
  await expect(getRow(page, 'Packaging Days')).toBeVisible();
});

test('a mailed code sets a new password and signs in', async ({openDevice, team, inbox}) => {
  const device = await openDevice();

  await resetPassword(device, team.admin, inbox);

  await expect(getRow(device.page, team.event.name).first()).toBeVisible();
});

test('changing the password signs the other device out', async ({openDevice, team}) => {
  const otherDevice = await openDevice(team.admin);
  const device = await openDevice(team.admin);
  const {page, t} = device;

  await openSettings(device);
  await getButton(page, t('settings:password.title')).click();
  await getField(page, t('settings:password.current')).fill(team.admin.password);
  await getField(page, t('settings:password.new')).fill(PASSWORD);
  await getButton(page, t('common:save')).click();

  await expect(page.getByText(t('settings:password.saved'))).toBeVisible();
  await expect(otherDevice.page.getByText(t('auth:notices.SESSION_EXPIRED'))).toBeVisible();
});

test('a member deletes the account, and the team no longer lists it', async ({
  openDevice,
  team,
}) => {
  const member = await team.addMember({displayName: 'Tom Berger'});
  const device = await openDevice(member);
  const {page, t} = device;

  await openSettings(device);
  await getButton(page, t('settings:deletion.action')).click();
  await getField(page, t('settings:deletion.password')).fill(member.password);
  await getButton(page, t('settings:deletion.member.confirm')).click();

  await expect(page.getByText(t('auth:notices.ACCOUNT_DELETED'))).toBeVisible();
  const {members} = await team.admin.api.get('/team');
  expect(members.map(({id}) => id)).toEqual([team.admin.id]);
});

test('a removed member is signed out and told why', async ({openDevice, team}) => {
  const member = await team.addMember({displayName: 'Tom Berger'});
  const {page, t} = await openDevice(member);

  await team.admin.api.delete(`/members/${member.id}`);

  await expect(page.getByText(t('auth:notices.MEMBER_REMOVED'))).toBeVisible();
});

test("a removed member's unsent lead arrives after a password reset and rejoining", async ({
  openDevice,
  team,
  inbox,
}) => {
  const member = await team.addMember();
  const device = await openDevice(member);
  const {page, t} = device;
  const inviteCode = await removeWithUnsentLead(team, member, device);
  await expect(page.getByText(t('auth:removed.unsent', {count: 1}))).toBeVisible();

  await resetPassword(device, member, inbox);
  await getField(page, t('auth:inviteCode')).fill(inviteCode);
  await getButton(page, t('auth:joinTeam')).click();

  await expect
    .poll(() => team.admin.api.listLeads(team.event.id))
    .toMatchObject([{lastName: 'Probe', ownerId: member.id}]);
});

test('a repeated deletion after a lost response says that the account is deleted', async ({
  openDevice,
  team,
}) => {
  const member = await team.addMember();
  await team.admin.api.delete(`/members/${member.id}`);
  const device = await openDevice();
  const {page, t} = device;
  await submitSignIn(device, member);
  const dropResponse = route => route.fetch().then(() => route.abort());
  await page.route('**/account/deletion?*', dropResponse, {times: 1});

  await getButton(page, t('settings:deletion.action')).click();
  await getField(page, t('settings:deletion.password')).fill(member.password);
  await getButton(page, t('settings:deletion.member.confirm')).click();
  await page.getByText(t('errors:ACCOUNT_DELETION_UNCONFIRMED')).waitFor();
  await getButton(page, t('settings:deletion.member.confirm')).click();

  await expect(page.getByText(t('auth:notices.ACCOUNT_DELETED'))).toBeVisible();
});

test('a mailed code confirms a corrected address', async ({openDevice, team, inbox}) => {
  const email = createEmail();
  const device = await openDevice(team.admin);
  const {page, t} = device;

  await openSettings(device);
  await getRow(page, t('settings:email.title')).click();
  await getField(page, t('auth:email')).fill(email);
  await getField(page, t('settings:deletion.password')).fill(team.admin.password);
  await getButton(page, t('auth:reset.sendCode')).click();
  await getField(page, t('auth:reset.code')).fill(await receiveCode(inbox, email));
  await getButton(page, t('settings:email.confirm')).click();

  await expect(getRow(page, email)).toBeVisible();
});

test('the chosen language survives a restart', async ({openDevice, team}) => {
  const device = await openDevice(team.admin);
  const {page, t} = device;

  await openSettings(device);
  await getRow(page, t('settings:language.title')).click();
  await page.getByRole('radio', {name: 'Deutsch'}).click();
  await page.getByRole('tab', {name: 'Einstellungen'}).waitFor();
  await device.restart();

  await expect(page.getByRole('tab', {name: 'Einstellungen'})).toBeVisible();
});
