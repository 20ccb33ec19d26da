import {randomUUID} from 'node:crypto';
import {TEST_PASSWORD} from '../dev/stack/apiClient.mjs';
import {createTeam} from '../dev/stack/createTeam.mjs';
import {startTestStack} from '../dev/stack/startTestStack.mjs';
import {expect, test as base} from './support/fixtures.mjs';
import {openInvitationLink} from './support/invitations.mjs';
import {createLeadScreens} from './support/leads.mjs';

const getButton = (page, name) => page.getByRole('button', {name, exact: true});
const getField = (page, name) => page.getByRole('textbox', {name, exact: true});

const test = base.extend({
  /** A team on a second server with its own database, and its `invitationLink`. */
  async otherTeam({stack}, use) {
    const environment = {CORS_ORIGIN: stack.previewUrl};
    const {apiUrl, stop} = await startTestStack({jobGroups: [], environment});
    const team = await createTeam(apiUrl, {event: {name: 'Packaging Days'}});
    const {origin} = new URL(apiUrl);
    await use({...team, origin, invitationLink: `${origin}/join#${team.inviteCode}`});
    await stop();
  },
});

async function joinTeam({page, t}, {origin, event}) {
  await getField(page, t('auth:displayName')).fill('Sofia Marin');
  await expect(page.getByText(origin, {exact: true})).toHaveCount(1);
  await getField(page, t('auth:email')).fill(`${randomUUID()}@acme.example`);
  await getField(page, t('auth:password')).fill(TEST_PASSWORD);
  await getButton(page, t('auth:joinTeam')).click();
  await page.getByText(event.name, {exact: true}).click();
  await page.getByRole('tab', {name: t('tabs.leads')}).waitFor();
}

test('invite link joins a team on a second server', async ({openDevice, otherTeam}) => {
  const device = await openDevice();
  const {page, t} = device;

  await openInvitationLink(device, otherTeam.invitationLink);
  await getButton(page, t('auth:invitation.continue')).click();
  await joinTeam(device, otherTeam);
  await device.restart();
  await otherTeam.admin.api.createLead({eventId: otherTeam.event.id, lastName: 'Probe'});

  await expect(page.getByText('Probe')).toBeVisible();
});

test('invite link leaves unsent work to its own server', async ({openDevice, team, otherTeam}) => {
  const member = await team.addMember();
  const device = await openDevice(member);
  const {page, t} = device;
  const screens = createLeadScreens(device);
  await page.route('**/sync?*', route => route.abort());
  await screens.enterLead({lastName: 'Probe'});
  await screens.getButton('common:more').waitFor();

  await openInvitationLink(device, otherTeam.invitationLink);
  await expect(page.getByText(t('auth:invitation.unsent', {count: 1}))).toBeVisible();
  await getButton(page, t('auth:invitation.signOut')).click();
  await getField(page, t('auth:displayName')).waitFor();
  await page.unrouteAll();
  await joinTeam(device, otherTeam);
  await expect(page.getByText(t('leads:list.emptyTitle'))).toBeVisible();

  await page.getByRole('tab', {name: t('tabs.settings')}).click();
  await getButton(page, t('settings:signOut.action')).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: t('settings:signOut.action')})
    .click();
  await getButton(page, t('auth:signIn')).click();
  await getButton(page, t('auth:server.title')).click();
  await page.getByRole('button', {name: t('auth:server.builtIn')}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getField(page, t('auth:email')).fill(member.email);
  await getField(page, t('auth:password')).fill(member.password);
  await getButton(page, t('auth:signIn')).click();

  await expect
    .poll(() => team.admin.api.listLeads(team.event.id))
    .toMatchObject([{lastName: 'Probe', ownerId: member.id}]);
  expect(await otherTeam.admin.api.listLeads(otherTeam.event.id)).toEqual([]);
});

test('invite link without a whole code offers no button', async ({openDevice, stack}) => {
  const {page} = await openDevice();

  await page.goto(new URL('/join#K7M4', stack.apiUrl).href);

  await expect(page.getByText('This link is incomplete')).toBeVisible();
  await expect(page.getByText('Open in Fairjot')).toBeHidden();
});
