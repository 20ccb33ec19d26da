import {readFile} from 'node:fs/promises';
import {applyCrmPreset} from '../domain/src/index.js';
import {confirmEmail} from './support/confirmEmail.mjs';
import {openExportScreen} from './support/exports.mjs';
import {expect, test} from './support/fixtures.mjs';
import {createLeadScreens} from './support/leads.mjs';

function createLead(team, fields) {
  return team.admin.api.createLead({eventId: team.event.id, firstName: 'Alex', ...fields});
}

const listRows = content => content.toString().split('\r\n').slice(1, -1);

test('each lead reaches the CRM once, and a held-back one with the next export', async ({
  team,
  openDevice,
}) => {
  const contact = {company: 'Nordwerk', phone: '0351 555012', country: 'Deutschland'};
  await createLead(team, {lastName: 'Köhler', ...contact});
  await createLead(team, {lastName: 'Dubois'});
  const device = await openDevice(team.admin);
  const {page} = device;
  const {getButton, getRow} = createLeadScreens(device);
  const findButton = name => page.getByRole('button', {name});

  await test.step('choose Salesforce and set the campaign', async () => {
    await openExportScreen(device);
    await page.getByRole('radio', {name: 'CRM'}).click();
    await findButton('Choose your CRM').click();
    await page.getByRole('radio', {name: 'Salesforce'}).click();
    await findButton('Campaign ID').click();
    await page.getByLabel(/^Value for/).fill('EXPO-27');
    await findButton('Apply').click();
    await getButton('common:save').click();
    await expect(findButton(/columns · EXPO-27/)).toBeVisible();
  });

  await test.step('export the complete lead', async () => {
    await expect(findButton(/1 lead stays for the next export/)).toBeVisible();
    const {content} = await device.receiveSharedFile(findButton('Export 1 lead'));
    expect(listRows(content)).toEqual([
      expect.stringMatching(/"Köhler".*"\+49351555012".*"Germany".*"EXPO-27"/s),
    ]);
    await expect(page.getByText('1 lead marked as exported')).toBeVisible();
  });

  await test.step('complete the other lead from its notice', async () => {
    await getButton('settings:admin.export').click();
    await findButton(/1 lead stays for the next export/).click();
    await expect(getRow('Alex Köhler')).toBeHidden();
    await getRow('Alex Dubois').click();
    await getButton('leads:edit').click();
    await page.getByRole('textbox', {name: 'Company'}).fill('Atelier Lumen');
    await getButton('common:save').click();
    await expect(getButton('leads:edit')).toBeVisible();
    await getButton('common:back').click();
    await expect(page.getByRole('heading', {name: 'Missing details'})).toBeVisible();
    await getButton('common:back').click();
  });

  await test.step('export only that lead', async () => {
    const {content} = await device.receiveSharedFile(findButton('Export 1 lead'));
    expect(listRows(content)).toEqual([expect.stringContaining('"Dubois"')]);
    await getButton('settings:admin.export').click();
    await expect(page.getByText('There are no leads to export')).toBeVisible();
  });
});

test('a CRM file that was shared before the app was killed is not exported again', async ({
  team,
  openDevice,
}) => {
  await team.admin.api.patch('/team', {crmSettings: applyCrmPreset(null, 'hubspot')});
  await createLead(team, {lastName: 'Köhler'});
  const device = await openDevice(team.admin);
  const {page} = device;
  const {getButton} = createLeadScreens(device);
  await openExportScreen(device);
  await device.setShareOutcome('unknown');
  await device.receiveSharedFile(page.getByRole('button', {name: 'Export 1 lead'}));

  await device.restart();
  await openExportScreen(device);
  await getButton('exports:crm.confirm').click();

  await expect(page.getByText('There are no leads to export')).toBeVisible();
});

test('a CRM export arrives as a link that downloads once', async ({team, openDevice, inbox}) => {
  await confirmEmail(team.admin, inbox);
  await team.admin.api.patch('/team', {crmSettings: applyCrmPreset(null, 'hubspot')});
  await createLead(team, {lastName: 'Köhler'});
  const device = await openDevice(team.admin);
  const {page} = device;
  await openExportScreen(device);
  await page.getByRole('switch', {name: 'Email me a link'}).click();
  await page.getByRole('button', {name: 'Email me the link (1 lead)'}).click();
  await expect(page.getByText(`Link sent to ${team.admin.email}`)).toBeVisible();
  const findLink = async () =>
    (await inbox.listMails(team.admin.email))
      .map(mail => mail.text.match(/\S+\/export-links\/\S+/)?.[0])
      .find(Boolean);
  await expect.poll(findLink).toBeDefined();
  const url = await findLink();

  const desktopPage = await page.context().newPage();
  await desktopPage.goto(url);
  const downloadPromise = desktopPage.waitForEvent('download');
  await desktopPage.getByRole('button', {name: 'Download'}).click();
  const content = await readFile(await (await downloadPromise).path());

  expect(listRows(content)).toEqual([expect.stringContaining('"Köhler"')]);
  expect((await fetch(url, {method: 'POST'})).status).toBe(410);
  await page.reload();
  await createLeadScreens(device).getRow('Alex Köhler').click();
  await expect(page.getByText('Exported for the CRM')).toBeVisible();
});
