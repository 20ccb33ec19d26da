import {expect, test} from '../support/fixtures.mjs';
import {createLeadScreens} from '../support/leads.mjs';

const BRAND_COLORS = {red: '#C8102E', green: '#007A33', yellow: '#FFD400', black: '#000000'};

async function renderWhiteLogo(page) {
  const url = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), {width: 380, height: 120});
    const context = Object.assign(canvas.getContext('2d'), {font: 'bold 120px sans-serif'});
    context.fillStyle = 'white';
    context.fillText('ACME', 10, 104);
    return canvas.toDataURL();
  });
  return Buffer.from(url.split(',')[1], 'base64');
}

test('brand colors', async ({demoTeam, openDevice, saveScreenshot}) => {
  const device = await openDevice(demoTeam.admin);
  const {getButton, getRow} = createLeadScreens(device);
  for (const [name, primaryColor] of Object.entries(BRAND_COLORS)) {
    await demoTeam.admin.api.patch('/team', {primaryColor});
    await getRow('Katharina Brandl').click();
    await expect(getButton('leads:edit')).toBeVisible();
    await saveScreenshot(device.page, `brand-${name}-lead`);
    await getButton('common:back').click();
    await saveScreenshot(device.page, `brand-${name}-list`);
  }
});

test('a white logo and a wrong color', async ({team, openDevice, saveScreenshot}) => {
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {getButton, getRow, getText, openTeamAdmin} = createLeadScreens(device);
  await openTeamAdmin();
  await getRow(t('branding:title')).click();
  const download = page.waitForResponse('**/media/files/**');
  const buffer = await renderWhiteLogo(page);
  await device.pickFiles(getButton('branding:logo.pick'), {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer,
  });
  await download;
  await saveScreenshot(page, 'brand-white-logo');

  await page.getByRole('textbox', {name: t('branding:color.hex')}).fill('blue');
  await page.getByRole('img', {name: t('branding:preview')}).scrollIntoViewIfNeeded();
  await getButton('common:save').click();
  await expect(getText('branding:color.invalid')).toBeInViewport();
  await saveScreenshot(page, 'brand-color-error');
});
