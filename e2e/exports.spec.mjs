import {execFileSync} from 'node:child_process';
import {openExportScreen, openLeadDataSheet} from './support/exports.mjs';
import {expect, test} from './support/fixtures.mjs';
import {createLeadScreens} from './support/leads.mjs';

function createLead(team, fields) {
  return team.admin.api.createLead({eventId: team.event.id, firstName: 'Alex', ...fields});
}

test('check 11: a vCard export of the favorites holds 1 of 3 leads', async ({team, openDevice}) => {
  await createLead(team, {lastName: 'Köhler', favorite: true});
  await createLead(team, {lastName: 'Dubois'});
  await createLead(team, {lastName: 'Romano'});
  const device = await openDevice(team.admin);
  const {page} = device;
  await openExportScreen(device);
  await expect(page.getByRole('button', {name: 'Export 3 leads'})).toBeVisible();

  await page.getByRole('radio', {name: 'vCard'}).click();
  await page.getByRole('tab', {name: 'Favorites'}).click();
  const file = await device.receiveSharedFile(page.getByRole('button', {name: 'Export 1 lead'}));

  expect(file.fileName).toMatch(/^leads-automation-expo-.*\.vcf$/);
  expect(file.content.toString().match(/^(BEGIN|FN):.*/gm)).toEqual([
    'BEGIN:VCARD',
    'FN:Alex Köhler',
  ]);
});

test('an export first sends the changes that wait on the device', async ({team, openDevice}) => {
  await createLead(team, {lastName: 'Köhler'});
  const device = await openDevice(team.admin);
  const {page, t} = device;
  // After a server error, the change waits for its backoff while the device stays online.
  const error = {code: 'INTERNAL_ERROR', message: 'Simulated failure', requestId: 'test'};
  await page.route('**/sync?*', route => route.fulfill({status: 500, json: {error}}));
  const {getButton, getRow, swipeRow} = createLeadScreens(device);
  await swipeRow(getRow('Alex Köhler'));
  await getButton('leads:favorite').click();
  await openExportScreen(device);
  await page.getByRole('radio', {name: 'vCard'}).click();
  await page.getByRole('tab', {name: 'Favorites'}).click();
  await page.getByRole('button', {name: 'Export 1 lead'}).click();
  await expect(page.getByText(/missing from the file: Alex Köhler/)).toBeVisible();

  await page.unroute('**/sync?*');
  const file = await device.receiveSharedFile(page.getByRole('button', {name: t('common:retry')}));

  expect(file.content.toString()).toContain('FN:Alex Köhler');
});

test("an admin exports one contact's data as a PDF", async ({team, openDevice}) => {
  await createLead(team, {lastName: 'Köhler', email: 'alex@koehler.example'});
  const device = await openDevice(team.admin);
  const sheet = await openLeadDataSheet(device, 'Alex Köhler');

  const file = await device.receiveSharedFile(sheet.getByRole('button', {name: 'Create PDF'}));

  const text = execFileSync('pdftotext', [file.path, '-'], {encoding: 'utf8'});
  expect(text).toContain('alex@koehler.example');
});
