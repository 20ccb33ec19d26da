import {confirmEmail} from '../support/confirmEmail.mjs';
import {openExportScreen} from '../support/exports.mjs';
import {test} from '../support/fixtures.mjs';
import {createLeadScreens} from '../support/leads.mjs';

test('CRM export', async ({demoTeam, inbox, openDevice, saveScreenshot}) => {
  await confirmEmail(demoTeam.admin, inbox);
  const {api} = demoTeam.admin;
  const eventId = demoTeam.event.id;
  const device = await openDevice(demoTeam.admin);
  const {page, t} = device;
  const {getButton, getRow} = createLeadScreens(device);
  await openExportScreen(device);
  await device.setShareOutcome('unknown');
  await device.receiveSharedFile(page.getByRole('button', {name: /\d+ leads/i}).last());
  await getButton('exports:crm.notDelivered').waitFor();
  await saveScreenshot(page, 'crm-delivery-question');
  await getButton('common:back').click();
  await getButton('settings:admin.export').click();
  await getButton('exports:crm.notDelivered').waitFor();
  await saveScreenshot(page, 'crm-pending-export');
  await getButton('exports:crm.confirm').click();
  await getButton('exports:crm.confirm').waitFor({state: 'detached'});
  await getButton('common:back').click();

  await api.createLead({eventId, lastName: 'Romano', company: 'Polmet'});
  await api.createLead({eventId, lastName: 'Romano', company: 'Polmet', city: 'Long '.repeat(9)});
  await api.createLead({eventId, lastName: 'Dubois'});
  await api.createLead({eventId, lastName: 'Lund', isReviewed: false});
  await getButton('settings:admin.export').click();
  await page.getByText(t('exports:crm.beforeExport')).waitFor();
  await saveScreenshot(page, 'crm-export');

  await page.getByRole('switch', {name: t('exports:delivery.title')}).click();
  await saveScreenshot(page, 'crm-notices');

  await page.getByRole('radio', {name: t('exports:crm.scopes.repeat')}).click();
  await saveScreenshot(page, 'crm-repeat');

  await page.reload();
  await getRow(`${demoTeam.leads[0].firstName} ${demoTeam.leads[0].lastName}`).click();
  await page.getByText(t('exports:crm.status.title')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'crm-lead-status');
});

test('CRM export after a backup restore', async ({demoTeam, openDevice, saveScreenshot}) => {
  const device = await openDevice(demoTeam.admin);
  const {page, t} = device;
  await page.route('**/crm-preview?*', async route => {
    const response = await route.fetch();
    const json = await response.json();
    json.scopes.new.leadIdsByNotice.beforeRestore = demoTeam.leads.slice(0, 12).map(({id}) => id);
    await route.fulfill({response, json});
  });
  await openExportScreen(device);
  await page.getByText(t('exports:crm.beforeExport')).waitFor();
  await page.getByText(t('exports:delivery.title')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'crm-after-restore');
});

test('CRM removal', async ({demoTeam, openDevice, saveScreenshot}) => {
  const device = await openDevice(demoTeam.admin);
  const {page} = device;
  const {getButton} = createLeadScreens(device);
  await openExportScreen(device);
  await page.getByRole('button', {name: /^Salesforce/}).click();
  await getButton('exports:crm.removal.action').click();
  await saveScreenshot(page, 'crm-removal');

  await getButton('exports:crm.removal.confirm').click();
  await page.getByText(device.t('exports:crm.choose')).waitFor();
  await saveScreenshot(page, 'crm-removed');
});

test('CRM columns', async ({team, openDevice, saveScreenshot}) => {
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const findButton = name => page.getByRole('button', {name});
  await openExportScreen(device);
  await page.getByRole('radio', {name: 'CRM'}).click();
  await saveScreenshot(page, 'crm-not-chosen');

  await findButton(t('exports:crm.choose')).click();
  await saveScreenshot(page, 'crm-presets');

  await page.getByRole('radio', {name: 'HubSpot'}).click();
  await saveScreenshot(page, 'crm-columns');

  await findButton(/^Last Name/).click();
  await saveScreenshot(page, 'crm-column-locked');

  await findButton(t('exports:crm.column.apply')).click();
  await page.getByRole('dialog').waitFor({state: 'detached'});
  await findButton(t('exports:crm.column.add')).click();
  await findButton(t('exports:crm.column.content')).click();
  await saveScreenshot(page, 'crm-column-content');

  await page.getByRole('radio', {name: t('exports:crm.sources.constant')}).click();
  await findButton(t('exports:crm.column.apply')).click();
  await saveScreenshot(page, 'crm-column-error');
});
