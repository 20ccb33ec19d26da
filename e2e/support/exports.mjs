import {createLeadScreens} from './leads.mjs';

/** Opens Settings, Team admin and the export sheet, and returns the sheet. */
export async function openExportSheet(device) {
  const {page, t} = device;
  const {openTab, getButton} = createLeadScreens(device);
  await openTab('settings');
  await page.getByRole('button', {name: t('settings:admin.title')}).click();
  await getButton('settings:admin.export').click();
  return page.getByRole('dialog', {name: t('exports:title')});
}

/** Opens the lead from the Leads tab, then its data export, and returns the sheet. */
export async function openLeadDataSheet(device, leadName) {
  const {getRow, chooseMenuAction} = createLeadScreens(device);
  await getRow(leadName).click();
  await chooseMenuAction('leads:menu.exportData');
  return device.page.getByRole('dialog', {name: device.t('exports:leadData.title')});
}
