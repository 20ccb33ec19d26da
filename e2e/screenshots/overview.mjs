import {readFile} from 'node:fs/promises';
import {test} from '../support/fixtures.mjs';
import {createMailScreens} from '../support/mail.mjs';

const CARD_URL = new URL('../../dev/seed/files/card-1.jpg', import.meta.url);

// The light screenshots of 'overview' make up docs/images/screens.png.
for (const [variant, primaryColor] of [
  ['overview', null],
  ['overview-yellow', '#FFD400'],
]) {
  test(`${variant}: the main screens`, async ({openDevice, demoTeam, saveScreenshot}) => {
    if (primaryColor) {
      await demoTeam.admin.api.patch('/team', {primaryColor});
    }
    const [{firstName, lastName}] = demoTeam.leads;
    const device = await openDevice(demoTeam.admin);
    const {page} = device;
    const {getButton, getRow, openTab} = createMailScreens(device);
    const leadRow = getRow(`${firstName} ${lastName}`);
    await leadRow.waitFor();
    await saveScreenshot(page, `${variant}-leads`);

    await leadRow.click();
    await getButton('leads:card.zoom').locator('img').waitFor({state: 'attached'});
    await saveScreenshot(page, `${variant}-lead`);
    await getButton('mail:compose.title').click();
    await saveScreenshot(page, `${variant}-send`);
    await getButton('common:back').click();
    await getButton('common:back').click();

    await openTab('scan');
    await device.setCameraImage(await readFile(CARD_URL));
    await saveScreenshot(page, `${variant}-scan`);
    await openTab('team');
    await saveScreenshot(page, `${variant}-team`);
  });
}
