import {SAMPLE_LOGO} from '../../dev/seed/files.mjs';
import {createLeadScreens} from './leads.mjs';

export const VISITOR = {
  firstName: 'Jana',
  lastName: 'Köhler',
  title: 'Head of Purchasing',
  company: 'Nordwerk GmbH',
  email: 'j.koehler@nordwerk.example',
};
export const VISITOR_NAME = 'Jana Köhler';
export const PHOTO_FILE = {name: 'stand.png', mimeType: 'image/png', buffer: SAMPLE_LOGO.content};

const STROKE_POINTS = Array.from({length: 36}, (_, index) => [
  0.15 + index * 0.019 + 0.04 * Math.cos(index * 0.9),
  0.55 + 0.14 * Math.sin(index * 0.9) * (1 - index / 44),
]);

/** Locators and steps of the conversation on Lead detail, for one device. */
export function createConversationScreens(device) {
  const {page, t} = device;
  const leadScreens = createLeadScreens(device);
  const {getButton, getRow} = leadScreens;
  const getChoice = name => page.getByRole('radio', {name, exact: true});
  const getPhoto = (position, total) =>
    getButton('conversation:images.photo.position', {position, total});

  return {
    ...leadScreens,
    getChoice,
    getStars: (criterionName, count) =>
      getChoice(`${criterionName}: ${t('common:starCount', {count})}`),
    getPhoto,
    /** A row of the checklist. */
    getStage: name =>
      page
        .getByRole('group', {name: t('report:title')})
        .getByRole('button', {name: new RegExp(`^${t(`report:stages.${name}`)},`)}),
    drawSignature: () => device.drawStroke(STROKE_POINTS),

    async openLead() {
      await getRow(VISITOR_NAME).click();
      await getButton('conversation:actions.note').waitFor();
    },

    async addNote(text) {
      await getButton('conversation:actions.note').click();
      await page.getByRole('textbox', {name: t('conversation:notes.text')}).fill(text);
      await getButton('conversation:notes.save').click();
      await getButton('conversation:notes.save').waitFor({state: 'hidden'});
    },

    /** `expectedTotal` is the lead's photo count afterwards. */
    async addPhoto(expectedTotal = 1) {
      await getButton('conversation:actions.photo').click();
      await device.pickFiles(getButton('conversation:photos.pick'), [PHOTO_FILE]);
      await getPhoto(1, expectedTotal).waitFor();
    },

    /** Leaves the recorder running, once its timer has reached `seconds`. */
    async startVoiceMemo(seconds) {
      await getButton('conversation:actions.voice').click();
      await getButton('conversation:voice.start').click();
      await page
        .getByRole('timer')
        .filter({hasNotText: new RegExp(`^0:0[0-${seconds - 1}]$`)})
        .waitFor();
    },
  };
}
