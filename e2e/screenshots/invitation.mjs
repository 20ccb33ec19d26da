import {test} from '../support/fixtures.mjs';
import {openAppLink, openInvitationLink} from '../support/invitations.mjs';

const OTHER_SERVER_LINK = 'fairjot://join?server=https://leads.nordlicht-automation.example#K7M4QX';

const getButton = (page, name) => page.getByRole('button', {name, exact: true});

test('an invitation from its link to the form', async ({
  openDevice,
  stack,
  team,
  saveScreenshot,
}) => {
  const device = await openDevice();
  const {page, t} = device;
  const link = new URL(`/join#${team.inviteCode}`, stack.apiUrl).href;

  await openInvitationLink(device, link);
  await saveScreenshot(page, 'invitation-question');
  await getButton(page, t('auth:invitation.continue')).click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});
  await saveScreenshot(page, 'invitation-form');

  await getButton(page, t('auth:server.title')).click();
  await saveScreenshot(page, 'auth-server');
  await page.getByLabel(t('auth:server.address')).fill('sofia@acme.example');
  await getButton(page, t('auth:server.use')).click();
  await saveScreenshot(page, 'auth-server-error');

  await page.goto(link);
  await saveScreenshot(page, 'invitation-page');
});

test("an admin's invitation, and another server's", async ({openDevice, team, saveScreenshot}) => {
  const device = await openDevice(team.admin);
  const {page, t} = device;

  await openAppLink(device, OTHER_SERVER_LINK);
  await saveScreenshot(page, 'invitation-signed-in');
  await getButton(page, t('auth:invitation.stay')).click();

  await page.getByRole('tab', {name: t('tabs.team')}).click();
  await page.getByRole('button', {name: t('team:invite.prompt')}).click();
  await saveScreenshot(page, 'invitation-share');
});
