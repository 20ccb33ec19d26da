import {randomUUID} from 'node:crypto';
import {openExportScreen, openLeadDataSheet} from '../support/exports.mjs';
import {test} from '../support/fixtures.mjs';

test('export', async ({demoTeam, openDevice, saveScreenshot}) => {
  const device = await openDevice(demoTeam.admin);
  const {page, t} = device;
  await openExportScreen(device);
  await page.getByRole('radio', {name: 'Excel'}).click();
  await page.getByRole('tab', {name: t('exports:filters.favorites')}).click();
  await saveScreenshot(page, 'exports-options');

  await page.getByRole('radio', {name: 'PDF'}).click();
  await page.getByRole('tab', {name: t('exports:filters.minScore')}).click();
  await saveScreenshot(page, 'exports-min-score');

  // The demo team's export ends too quickly for a picture of its progress.
  let serverExport = {id: randomUUID(), status: 'running', progress: 0.62};
  await page.route('**/api/v1/exports{,/*}?*', route => route.fulfill({json: serverExport}));
  await page.getByRole('button', {name: /\d+ leads/i}).click();
  await page.getByText(t('exports:steps.running')).waitFor();
  await saveScreenshot(page, 'exports-progress');

  serverExport = {...serverExport, status: 'failed', errorCode: 'EXPORT_INTERRUPTED'};
  await page.getByRole('button', {name: t('common:retry')}).waitFor();
  await saveScreenshot(page, 'exports-error');

  await device.setOffline(true);
  await page.getByText(t('exports:offline')).waitFor();
  await saveScreenshot(page, 'exports-offline');
});

test('export without leads, on a narrow phone', async ({team, openDevice, saveScreenshot}) => {
  const device = await openDevice(team.admin, {width: 320, height: 568});
  await openExportScreen(device);
  await device.page.getByText(device.t('exports:noLeads')).waitFor();
  await saveScreenshot(device.page, 'exports-empty-narrow');
});

test("export of one contact's data", async ({team, openDevice, saveScreenshot}) => {
  await team.admin.api.createLead({eventId: team.event.id, firstName: 'Jana', lastName: 'Köhler'});
  const device = await openDevice(team.admin);
  await openLeadDataSheet(device, 'Jana Köhler');
  await saveScreenshot(device.page, 'exports-lead-data');
});

test('summary for management', async ({demoTeam, openDevice, saveScreenshot}) => {
  const device = await openDevice(demoTeam.admin);
  const {page, t} = device;
  await openExportScreen(device);
  await page.getByRole('radio', {name: 'PDF'}).click();
  await page.getByRole('tab', {name: t('exports:formats.summary.content')}).click();
  await saveScreenshot(page, 'exports-summary');
});
