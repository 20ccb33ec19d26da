import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {SAMPLE_LOGO} from '../../dev/seed/files.mjs';
import {createConversationScreens, VISITOR} from '../support/conversation.mjs';
import {test} from '../support/fixtures.mjs';

const NOTE = 'Plans two new palletizing lines for spring. Wants a quote with service included.';

function readSamplePhoto(index) {
  return readFile(new URL(`../../dev/seed/files/card-${(index % 6) + 1}.jpg`, import.meta.url));
}

function scrollToTop(locator) {
  return locator.evaluate(element => element.scrollIntoView({block: 'start'}));
}

async function openVisitor(openDevice, team, arrangeLead) {
  const lead = await team.admin.api.createLead({eventId: team.event.id, ...VISITOR});
  await arrangeLead?.(lead);
  const device = await openDevice(team.admin);
  const screens = createConversationScreens(device);
  await screens.openLead();
  return {...device, ...screens};
}

test('rating, questionnaire and notes', async ({openDevice, team, saveScreenshot}) => {
  const {api} = team.admin;
  const scale = {id: randomUUID(), text: 'How good is the fit?', type: 'scale'};
  await api.put(`/events/${team.event.id}/questions`, {questions: [...team.questions, scale]});
  const {page, t, getButton, getChoice, getStars, getText} = await openVisitor(
    openDevice,
    team,
    async lead => {
      const rating = {criterionId: randomUUID(), criterionName: 'Region', stars: 4};
      const answer = {questionId: randomUUID(), questionText: 'Newsletter?', questionType: 'yesno'};
      await api.applyOperation(lead, 'rating.set', rating);
      await api.applyOperation(lead, 'answer.set', {...answer, value: true});
    },
  );
  await getStars(team.criteria[0].name, 5).click();
  await getStars(team.criteria[1].name, 3).click();
  await saveScreenshot(page, 'conversation-rating');

  await getButton('conversation:questionnaire.start').click();
  await getButton('finish').click();
  await saveScreenshot(page, 'questionnaire-blocked');
  await getChoice(team.questions[0].options[0].label).click();
  await getButton('next').click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await saveScreenshot(page, 'questionnaire-multiple');
  await getButton('next').click();
  await getChoice(t('no')).click();
  await page.getByRole('textbox').fill('Service within 24 hours');
  await saveScreenshot(page, 'questionnaire-text');
  await getButton('next').click();
  await page.getByRole('heading', {name: scale.text}).waitFor();
  await saveScreenshot(page, 'questionnaire-scale');
  await page.getByRole('radio').nth(3).click();
  await getButton('finish').click();
  await scrollToTop(getText('conversation:questionnaire.title'));
  await saveScreenshot(page, 'conversation-answers');

  await getButton('conversation:actions.note').click();
  await page.getByRole('textbox').fill(NOTE);
  await saveScreenshot(page, 'note-new');
  await getButton('dismiss').click({position: {x: 20, y: 20}});
  await saveScreenshot(page, 'note-discard');
  await getButton('unsavedChanges.keepEditing').click();
  await getButton('conversation:notes.save').click();
  await getButton('conversation:deletion.note').click();
  await saveScreenshot(page, 'note-delete');
});

test('voice memos and photos', async ({openDevice, team, saveScreenshot}) => {
  const {api} = team.admin;
  const device = await openVisitor(openDevice, team, async lead => {
    for (let index = 0; index < 10; index += 1) {
      await api.addAttachment(lead, {kind: 'photo', content: await readSamplePhoto(index)});
    }
    const levels = Array.from({length: 64}, (_, index) => 15 + ((index * 37) % 80));
    const memo = {attachmentId: randomUUID(), kind: 'voice', durationSec: 42, levels};
    await api.applyOperation(lead, 'attachment.add', memo);
    await api.applyOperation(lead, 'attachment.add', {attachmentId: randomUUID(), kind: 'photo'});
    await api.applyOperation(lead, 'note.add', {noteId: randomUUID(), text: NOTE});
  });
  const {page, getButton, getPhoto, getText} = device;

  await getButton('conversation:actions.voice').click();
  await saveScreenshot(page, 'voice-ready');
  await getButton('close').click();
  await device.startVoiceMemo(3);
  await saveScreenshot(page, 'voice-recording');
  await getButton('conversation:voice.stop').click();
  await scrollToTop(getText('conversation:notes.title'));
  await saveScreenshot(page, 'conversation-notes-and-memos');

  await getButton('conversation:showAll', {total: 11}).click();
  await saveScreenshot(page, 'photo-grid');
  await getPhoto(2, 11).click();
  await saveScreenshot(page, 'photo-viewer');
  await getButton('conversation:images.previous').click();
  await getText('conversation:images.photo.position', {position: 1, total: 11}).waitFor();
  await saveScreenshot(page, 'photo-viewer-not-uploaded');
  await getButton('close').click();
  await getButton('back').click();

  const error = {code: 'FILE_CORRUPT', message: 'The image is truncated', requestId: 'screenshot'};
  await page.route('**/media?*', route => route.fulfill({status: 422, json: {error}}));
  await device.addPhoto(12);
  await getButton('conversation:file.retryUpload').waitFor();
  await device.setOffline(true);
  await getButton('conversation:actions.photo').click();
  await saveScreenshot(page, 'photo-sources');
  await getButton('conversation:photos.take').click();
  await getButton('scan:shutter').click();
  await page
    .getByRole('heading', {name: device.t('conversation:photos.added', {count: 1})})
    .waitFor();
  await saveScreenshot(page, 'photo-camera');
  await getButton('done').click();
  await scrollToTop(getText('conversation:images.photo.title'));
  await saveScreenshot(page, 'conversation-photos');
});

test('sketch, signature and permissions', async ({openDevice, team, saveScreenshot}) => {
  const {api} = team.admin;
  const logoId = await api.uploadMedia({kind: 'logo', content: SAMPLE_LOGO.content});
  await api.patch('/team', {logoId});
  const device = await openVisitor(openDevice, team);
  const {page, getButton, getStage, getText} = device;

  await getButton('conversation:actions.sketch').click();
  await saveScreenshot(page, 'sketch-empty');
  await device.drawSignature();
  await getButton('conversation:sketch.save').click();

  await getStage('consent').click();
  await device.drawSignature();
  await saveScreenshot(page, 'signature');
  await page.getByRole('button', {name: VISITOR.lastName}).click();
  await saveScreenshot(page, 'signature-name');
  await getButton('done').click();
  await getButton('conversation:signature.save').click();
  await getText('conversation:signature.thanksTitle').waitFor();
  await saveScreenshot(page, 'signature-saved');
  await getButton('done').click();
  await scrollToTop(getText('conversation:images.sketch.title'));
  await saveScreenshot(page, 'conversation-signature');

  await device.setPermission('microphone', 'denied');
  await getButton('conversation:actions.voice').click();
  await saveScreenshot(page, 'voice-denied');
  await getButton('close').click();

  await device.setPermission('camera', 'denied');
  await device.setPermission('photos', 'denied');
  await getButton('conversation:actions.photo').click();
  await getButton('conversation:photos.take').click();
  await saveScreenshot(page, 'photo-camera-denied');
  await getButton('conversation:photos.pick').click();
  await saveScreenshot(page, 'photo-gallery-denied');
});

test('an edited question, a running upload and a long consent text', async ({
  openDevice,
  team,
  saveScreenshot,
}) => {
  const {api} = team.admin;
  const repeatText = text => Array(6).fill(text).join('\n\n');
  const {de, en} = team.consentTexts;
  await api.patch('/team', {consentTexts: {de: repeatText(de), en: repeatText(en)}});
  const device = await openVisitor(openDevice, team, lead =>
    api.applyOperation(lead, 'answer.set', {
      questionId: team.questions[0].id,
      questionText: team.questions[0].text,
      questionType: 'single',
      value: 'Distributor',
    }),
  );
  const {page, getButton, getRow, getStage, getText} = device;

  await getRow('Distributor').click();
  await saveScreenshot(page, 'questionnaire-retired-option');
  await getButton('close').click();

  await getStage('consent').click();
  await saveScreenshot(page, 'signature-long-text');
  await getButton('close').click();
  await getButton('done').click();

  // A route that is never answered holds the upload in progress.
  await page.route('**/media?*', () => {});
  await device.addPhoto();
  await page.getByRole('progressbar', {name: device.t('conversation:file.uploading')}).waitFor();
  await scrollToTop(getText('conversation:images.photo.title'));
  await saveScreenshot(page, 'photo-uploading');
});
