import {createLeadScreens} from './leads.mjs';

/** Opens the row of Settings › Team admin whose title has the translation key `titleKey`. */
export async function openAdminScreen(device, titleKey) {
  const {page, t} = device;
  await createLeadScreens(device).openTab('settings');
  await page.getByRole('button', {name: t('settings:admin.title')}).click();
  await page.getByRole('button', {name: t(titleKey)}).click();
}
