import {expect, test} from '../support/fixtures.mjs';
import {createLeadScreens} from '../support/leads.mjs';

const SIZES = {landscape: {width: 1180, height: 820}, portrait: {width: 820, height: 1180}};

for (const [orientation, size] of Object.entries(SIZES)) {
  test(`tablet in ${orientation}`, async ({demoTeam, openDevice, saveScreenshot}) => {
    const device = await openDevice(demoTeam.admin, {...size, isTablet: true, scale: 1});
    const {getButton, getRow, openTab} = createLeadScreens(device);
    const saveStep = name => saveScreenshot(device.page, `tablet-${orientation}-${name}`);

    await getRow('Katharina Brandl').click();
    await expect(getButton('leads:edit')).toBeVisible();
    await saveStep('lead');
    await getButton('common:more').click();
    await saveStep('sheet');
    await getButton('common:dismiss').click({position: {x: 10, y: 10}});
    await getButton('leads:filters.myFollowUps').click();
    await saveStep('follow-ups');
    await getButton('common:back').click();
    await openTab('scan');
    await saveStep('scan');
    await openTab('settings');
    await saveStep('settings');
  });
}

test('tablet before sign-in', async ({openDevice, saveScreenshot}) => {
  const device = await openDevice(null, {...SIZES.landscape, isTablet: true, scale: 1});
  await saveScreenshot(device.page, 'tablet-start');
  await createLeadScreens(device).getButton('auth:signIn').click();
  await saveScreenshot(device.page, 'tablet-sign-in');
});
