import {randomUUID} from 'node:crypto';
import {createLeadScreens} from './leads.mjs';

/** All tests of a run share one inbox, so each needs its own address. */
export function createUniqueAddress() {
  return `j.koehler.${randomUUID().slice(0, 6)}@nordwerk.example`;
}

/** Shows the newest mail to `address` in a new page. The inbox has inlined its images. */
export async function openMail({context}, inbox, address) {
  const mailPage = await context.newPage();
  await mailPage.setContent((await inbox.waitForMail(address)).html);
  return mailPage;
}

export async function followLink(page, name) {
  await page.goto(await page.getByRole('link', {name, exact: true}).getAttribute('href'));
}

/** Locators and steps of the mail, material and branding screens, for one device. */
export function createMailScreens(device) {
  const {page, t} = device;
  const screens = createLeadScreens(device);
  return {
    ...screens,
    getInput: key => page.getByRole('textbox', {name: t(key), exact: true}),

    async openComposer(leadName) {
      await screens.getRow(leadName).click();
      await screens.getButton('mail:compose.title').click();
    },
  };
}
