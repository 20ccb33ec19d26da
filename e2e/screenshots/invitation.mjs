import {FORMAT_VERSION} from '@fairjot/domain';
import {test} from '../support/fixtures.mjs';
import {openAppLink, openInvitationLink} from '../support/invitations.mjs';

const OTHER_ORIGIN = 'https://leads.nordlicht-automation.example';
const OTHER_SERVER_LINK = `fairjot://join?server=${OTHER_ORIGIN}#K7M4QX`;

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

  await page.getByRole('button', {name: t('auth:server.title')}).click();
  await saveScreenshot(page, 'auth-server');
  await page.getByLabel(t('auth:server.address')).fill('sofia@acme.example');
  await getButton(page, t('auth:server.use')).click();
  await saveScreenshot(page, 'auth-server-error');

  await page.goto(link);
  await saveScreenshot(page, 'invitation-page');
});

test('sign-in and password reset at another server', async ({openDevice, saveScreenshot}) => {
  const device = await openDevice();
  const {page, t} = device;
  await page.route(`${OTHER_ORIGIN}/api/v1/server`, route =>
    route.fulfill({json: {product: 'fairjot', formatVersion: FORMAT_VERSION}}),
  );

  await getButton(page, t('auth:signIn')).waitFor();
  await openAppLink(device, OTHER_SERVER_LINK);
  await getButton(page, t('auth:invitation.continue')).click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});
  await page.getByRole('tab', {name: t('auth:modes.signIn')}).click();
  await saveScreenshot(page, 'auth-other-server');

  await getButton(page, t('auth:forgotPassword')).click();
  await saveScreenshot(page, 'auth-other-server-reset');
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
