/** Opens Settings, Team admin and the export sheet, and returns the sheet. */
export async function openExportSheet({page, t}) {
  await page.getByRole('tab', {name: t('common:tabs.settings')}).click();
  await page.getByRole('button', {name: t('settings:admin.title')}).click();
  await page.getByRole('button', {name: t('settings:admin.export'), exact: true}).click();
  return page.getByRole('dialog', {name: t('exports:title')});
}

/** Opens the lead from the Leads tab, then its data export, and returns the sheet. */
export async function openLeadDataSheet({page, t}, leadName) {
  await page
    .getByRole('button', {name: new RegExp(`^${leadName}`)})
    .first()
    .click();
  await page.getByRole('button', {name: t('common:more')}).click();
  await page.getByRole('button', {name: t('leads:menu.exportData')}).click();
  return page.getByRole('dialog', {name: t('exports:leadData.title')});
}
