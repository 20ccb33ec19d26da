import {expect} from '@playwright/test';
import {createLeadScreens} from './leads.mjs';

/** A click during the slide-in would make Playwright scroll the sheet out of its position. */
async function waitForSheet(page, title, lastButtonName) {
  const sheet = page.getByRole('dialog', {name: title});
  await expect(sheet.getByRole('button', {name: lastButtonName})).toBeInViewport({ratio: 1});
  return sheet;
}

/** Opens Settings, Team admin and the export. */
export async function openExportScreen(device) {
  const {page, t} = device;
  const {openTeamAdmin, getButton} = createLeadScreens(device);
  await openTeamAdmin();
  await getButton('settings:admin.export').click();
  await page.getByRole('heading', {name: t('exports:title')}).waitFor();
}

/** Opens the lead from the Leads tab, then its data export, and returns the sheet. */
export async function openLeadDataSheet(device, leadName) {
  const {page, t} = device;
  const {getRow, chooseMenuAction} = createLeadScreens(device);
  await getRow(leadName).click();
  await chooseMenuAction('leads:menu.exportData');
  return waitForSheet(page, t('exports:leadData.title'), t('exports:leadData.action'));
}
