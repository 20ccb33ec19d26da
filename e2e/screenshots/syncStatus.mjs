import {test} from '../support/fixtures.mjs';
import {createLeadScreens} from '../support/leads.mjs';
import {submitSignIn} from '../support/signIn.mjs';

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

test('full storage', async ({openDevice, saveScreenshot, team}) => {
  await team.admin.api.createLead({eventId: team.event.id, firstName: 'Jana', lastName: 'Köhler'});
  const device = await openDevice(team.admin);
  const {page, t} = device;
  await page.route('**/team?*', async route => {
    const json = await team.admin.api.get('/team');
    json.team.isStorageFull = true;
    await route.fulfill({headers: {'Access-Control-Allow-Origin': '*'}, json});
  });
  const banner = page.getByRole('button', {name: t('sync:banner.storageFull')});
  await team.addMember();
  await banner.waitFor();
  await saveScreenshot(page, 'storage-full-banner');

  await banner.click();
  await saveScreenshot(page, 'storage-full');
});

test('refused follow-up', async ({openDevice, saveScreenshot, team}) => {
  await team.admin.api.createLead({eventId: team.event.id, firstName: 'Jana', lastName: 'Köhler'});
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {getButton, getRow} = createLeadScreens(device);
  // The server refuses an assignee that it does not know.
  await page.route('**/sync?*', route =>
    route.continue({
      postData: route
        .request()
        .postData()
        ?.replace(/(?<="assigneeId":")[^"]+/, crypto.randomUUID()),
    }),
  );
  await getRow('Jana Köhler').click();
  for (const key of [
    'followUps:plan',
    'followUps:steps.quote',
    'followUps:dates.tomorrow',
    'common:save',
    'common:back',
  ]) {
    await getButton(key).click();
  }
  await getButton('sync:banner.failed', {count: 1}).click();
  await saveScreenshot(page, 'sync-refused');

  await page.unroute('**/sync?*');
  await getButton('sync:correct').click();
  await saveScreenshot(page, 'sync-correction');
  await getButton('common:save').click();
  await page.getByText(t('sync:status.synced.message')).waitFor();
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

test('restored server', async ({openDevice, saveScreenshot, team}) => {
  await team.admin.api.createLead({eventId: team.event.id, firstName: 'Jana', lastName: 'Köhler'});
  const device = await openDevice(team.admin);
  const {page, t} = device;
  await createLeadScreens(device).getRow('Jana Köhler').waitFor();
  const headers = {'Access-Control-Allow-Origin': '*'};
  const error = {code: 'SESSION_EXPIRED', message: 'Restored', requestId: 'screenshot'};
  await page.route('**/team?*', route => route.fulfill({status: 401, headers, json: {error}}));
  await team.addMember();
  await page.getByText(t('auth:notices.SESSION_EXPIRED')).waitFor();
  await page.unroute('**/team?*');
  // The server has not been restored, and so it takes no copy back.
  await page.route('**/auth/login?*', route =>
    route.fulfill({headers, json: {...team.admin.tokens, restoreId: team.id}}),
  );
  await submitSignIn(device, team.admin);
  const banner = page.getByRole('button', {name: t('sync:banner.restored', {count: 1})});
  await banner.waitFor();
  await saveScreenshot(page, 'restored-banner');

  await banner.click();
  await saveScreenshot(page, 'restored');
});
