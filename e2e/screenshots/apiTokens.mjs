import {openAdminScreen} from '../support/adminScreens.mjs';
import {test} from '../support/fixtures.mjs';
import {createLeadScreens} from '../support/leads.mjs';

test('API tokens', async ({stack, openDevice, saveScreenshot, team}) => {
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {getButton} = createLeadScreens(device);
  await openAdminScreen(device, 'integrations:title');
  await page.getByText(t('integrations:emptyTitle')).waitFor();
  await saveScreenshot(page, 'api-tokens-empty');

  const {secret} = await team.admin.api.post('/api-tokens', {name: 'Data warehouse'});
  await fetch(`${stack.apiUrl}/feed`, {headers: {Authorization: `Bearer ${secret}`}});
  await getButton('integrations:create.title').click();
  await page.getByLabel(t('integrations:create.name'), {exact: true}).fill('CRM');
  await saveScreenshot(page, 'api-tokens-name');
  await getButton('integrations:create.confirm').click();
  await page.getByText(/^fjt_/).waitFor();
  await saveScreenshot(page, 'api-tokens-created');

  await getButton('common:done').click();
  await saveScreenshot(page, 'api-tokens');
  await getButton('integrations:revoke.action', {name: 'CRM'}).click();
  await saveScreenshot(page, 'api-tokens-revoke');
});
