import {CONTACT_CARDS, SAMPLE_LOGO, SAMPLE_PDF} from '../dev/seed/files.mjs';
import {expect, test} from './support/fixtures.mjs';
import {createMailScreens} from './support/mail.mjs';

const YELLOW = 'rgb(255, 212, 0)';

test("an uploaded document opens offline on a colleague's device", async ({team, openDevice}) => {
  const title = 'Übersicht 2027';
  const adminDevice = await openDevice(team.admin);
  const memberDevice = await openDevice(await team.addMember());
  const [adminScreens, memberScreens] = [adminDevice, memberDevice].map(createMailScreens);

  await adminScreens.openTab('materials');
  await adminDevice.pickFiles(adminScreens.getButton('materials:addDocument'), {
    name: `${title}.pdf`,
    mimeType: 'application/pdf',
    buffer: SAMPLE_PDF.content,
  });
  await memberScreens.openTab('materials');
  await expect(memberScreens.getText('materials:cached')).toBeVisible();
  await memberDevice.setOffline(true);
  await memberDevice.restart();
  await memberScreens.openTab('materials');
  await memberScreens.getRow(title).click();

  await expect(memberDevice.page.getByTestId('pdf-viewer').locator('canvas').first()).toBeVisible();
});

test("branding reaches a colleague's device and its offline start screen", async ({
  team,
  openDevice,
}) => {
  const adminDevice = await openDevice(team.admin);
  const memberDevice = await openDevice(await team.addMember());
  const [adminScreens, memberScreens] = [adminDevice, memberDevice].map(createMailScreens);
  const {page, t} = memberDevice;

  await adminScreens.openTeamAdmin();
  await adminScreens.getRow(t('settings:admin.branding')).click();
  await adminDevice.page.getByRole('radio', {name: t('branding:color.names.yellow')}).click();
  await adminDevice.pickFiles(adminScreens.getButton('branding:logo.pick'), SAMPLE_LOGO.path);
  await adminDevice.pickFiles(
    adminScreens.getButton('branding:startImage.pick'),
    CONTACT_CARDS[0].path,
  );
  await adminScreens.getButton('branding:startImage.remove').waitFor();
  const downloadUrls = [];
  page.on('requestfinished', request => downloadUrls.push(request.url()));
  await adminScreens.getButton('common:save').click();

  await expect
    .poll(() => downloadUrls.filter(url => url.includes('/media/files/')))
    .toHaveLength(2);
  await memberScreens.openTab('settings');
  await memberScreens.getButton('settings:signOut.action').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: t('settings:signOut.action')})
    .click();
  await memberScreens.getButton('auth:signIn').waitFor();
  await memberDevice.setOffline(true);
  await memberDevice.restart();

  await expect(memberScreens.getButton('auth:signIn')).toHaveCSS('background-color', YELLOW);
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(2);
});
