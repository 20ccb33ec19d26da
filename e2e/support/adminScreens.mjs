import {createLeadScreens} from './leads.mjs';

/** Opens the row of Settings › Team admin whose title has the translation key `titleKey`. */
export async function openAdminScreen(device, titleKey) {
  await createLeadScreens(device).openTeamAdmin();
  await device.page.getByRole('button', {name: device.t(titleKey)}).click();
}
