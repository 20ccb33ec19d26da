import {expect} from '@playwright/test';

// Recognition shares the CPU with the browsers of the other tests.
export const RECOGNITION_TIMEOUT = {timeout: 45_000};

/** Locators and steps of the lead screens, for one device. */
export function createLeadScreens({page, t, setCameraImage}) {
  const getButton = (key, values) => page.getByRole('button', {name: t(key, values), exact: true});
  const getField = field =>
    page.getByRole('textbox', {name: t(`common:fields.${field}`), exact: true});
  const getRow = name =>
    page.getByRole('button').filter({has: page.getByText(name, {exact: true})});
  // The tab bar comes last. A segmented control on the screen may have a tab of the same name.
  const openTab = name =>
    page
      .getByRole('tab', {name: t(`common:tabs.${name}`)})
      .last()
      .click();

  return {
    getButton,
    getField,
    openTab,
    getRow,
    getText: (key, values) => page.getByText(t(key, values), {exact: true}).filter({visible: true}),

    /** Presses the shutter in the open scanner. `image` is what `setCameraImage` takes. */
    async takePhoto(image) {
      await setCameraImage(image);
      await getButton('scan:shutter').click();
    },

    async waitForRecognition() {
      await expect(page.getByText(t('leads:recognition.done.label'))).toBeVisible(
        RECOGNITION_TIMEOUT,
      );
    },

    /** Opens the form from the Leads tab, fills `fields` and presses Save. */
    async enterLead(fields) {
      await getButton('leads:list.add').click();
      for (const [field, value] of Object.entries(fields)) {
        await getField(field).fill(value);
      }
      await getButton('common:save').click();
    },

    async swipeRow(row) {
      const {x, y, width, height} = await row.boundingBox();
      await page.mouse.move(x + width * 0.8, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x, y + height / 2, {steps: 8});
      await page.mouse.up();
    },

    async openTeamAdmin() {
      await openTab('settings');
      await getRow(t('settings:admin.title')).click();
    },

    async chooseMenuAction(key) {
      await getButton('common:more').click();
      await getButton(key).click();
    },
  };
}
