import {runQuery} from '../../dev/stack/database.mjs';
import {openAdminScreen} from '../support/adminScreens.mjs';
import {test} from '../support/fixtures.mjs';

/** No request can date a receipt back, or confirm an address without its mail. */
async function backdateLeadsAndConfirmAdmin({databaseUrl}, {admin, event}) {
  await runQuery(
    databaseUrl,
    `UPDATE leads SET received_at = now() - sequence_number * interval '7 days'
     WHERE event_id = '${event.id}';
     UPDATE members SET is_email_confirmed = true WHERE id = '${admin.id}'`,
  );
}

test('retention', async ({stack, openDevice, saveScreenshot, demoTeam}) => {
  await backdateLeadsAndConfirmAdmin(stack, demoTeam);
  const device = await openDevice(demoTeam.admin);
  const {page, t} = device;
  await openAdminScreen(device, 'retention:title');
  await page.getByRole('button', {name: t('retention:period')}).click();
  await saveScreenshot(page, 'retention');

  await page.getByRole('radio', {name: t('retention:years', {count: 1})}).click();
  await saveScreenshot(page, 'retention-chosen');
});

test('retention without a confirmed admin', async ({openDevice, saveScreenshot, team}) => {
  await team.admin.api.patch('/team', {retentionDays: 365});
  const device = await openDevice(team.admin);
  await openAdminScreen(device, 'retention:title');
  await device.page.getByText(device.t('retention:noConfirmedAdmin')).waitFor();
  await saveScreenshot(device.page, 'retention-unconfirmed');
});

test('retention offline', async ({openDevice, saveScreenshot, team}) => {
  const device = await openDevice(team.admin);
  await device.setOffline(true);
  await openAdminScreen(device, 'retention:title');
  await device.page.getByRole('heading', {name: device.t('common:offline')}).waitFor();
  await saveScreenshot(device.page, 'retention-offline');
});
