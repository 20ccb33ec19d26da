import {test} from '../support/fixtures.mjs';
import {createLeadScreens} from '../support/leads.mjs';
import {submitSignIn} from '../support/signIn.mjs';

const CASES = [
  {name: 'app-outdated', status: 'appOutdated', code: 'APP_OUTDATED', formatVersion: 1},
  {name: 'server-outdated', status: 'serverOutdated', code: 'SERVER_OUTDATED', formatVersion: 3},
];

/** Makes the real server take the app for one of `formatVersion`. */
function overrideFormatVersion(page, formatVersion) {
  return page.route(/[?&]formatVersion=/, route => {
    const url = new URL(route.request().url());
    url.searchParams.set('formatVersion', formatVersion);
    return route.continue({url: url.href});
  });
}

for (const {name, status, code, formatVersion} of CASES) {
  test(`${name} while signed in`, async ({openDevice, saveScreenshot, team}) => {
    const device = await openDevice(team.admin);
    const {page, t} = device;
    const {enterLead, getButton} = createLeadScreens(device);
    await overrideFormatVersion(page, formatVersion);
    await enterLead({firstName: 'Jana', lastName: 'Köhler'});
    await getButton('common:back').click();

    const banner = page.getByText(t(`sync:banner.${status}`, {count: 1})).filter({visible: true});
    await banner.waitFor();
    await saveScreenshot(page, `${name}-leads`);

    await banner.click();
    await saveScreenshot(page, `${name}-status`);
  });

  test(`${name} at sign-in`, async ({openDevice, saveScreenshot, team}) => {
    const {page, t} = await openDevice();
    await overrideFormatVersion(page, formatVersion);
    await submitSignIn({page, t}, team.admin);

    await page.getByText(t(`errors:${code}`)).waitFor();
    await saveScreenshot(page, `${name}-sign-in`);
  });
}
