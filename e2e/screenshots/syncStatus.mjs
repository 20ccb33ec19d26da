import {test} from '../support/fixtures.mjs';
import {createLeadScreens} from '../support/leads.mjs';

test('sync status', async ({openDevice, saveScreenshot, team}) => {
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {enterLead, getButton, openTab} = createLeadScreens(device);
  await device.setOffline(true);
  await enterLead({firstName: 'Jana', lastName: 'Köhler'});
  await getButton('common:back').click();
  await openTab('settings');
  await page.getByRole('button', {name: t('settings:sync.title')}).click();
  await saveScreenshot(page, 'sync-offline');

  const error = {code: 'FORBIDDEN', message: 'Refused', requestId: 'screenshot'};
  const headers = {'Access-Control-Allow-Origin': '*'};
  await page.route('**/sync?*', route => route.fulfill({status: 403, headers, json: {error}}));
  await device.setOffline(false);
  await getButton('sync:retryAll').waitFor();
  await saveScreenshot(page, 'sync-failed');

  await getButton('common:discard').click();
  await saveScreenshot(page, 'sync-discard');
  await getButton('common:cancel').click();

  await page.unroute('**/sync?*');
  await getButton('sync:retryAll').click();
  await page.getByText(t('sync:status.synced.message')).waitFor();
  await saveScreenshot(page, 'sync-done');
});

test('conflict', async ({openDevice, saveScreenshot, team}) => {
  const member = await team.addMember();
  const lead = await member.api.createLead({
    eventId: team.event.id,
    firstName: 'Jana',
    lastName: 'Köhler',
  });
  await member.api.applyOperation(lead, 'lead.update', {fields: {title: 'Buyer'}});
  await team.admin.api.applyOperation(lead, 'lead.update', {fields: {title: 'Head of Purchasing'}});
  const device = await openDevice(team.admin);

  await createLeadScreens(device).getRow('Jana Köhler').click();
  await saveScreenshot(device.page, 'conflict');
});
