import {createConversationScreens, VISITOR, VISITOR_NAME} from './support/conversation.mjs';
import {createTranslator} from './support/createTranslator.mjs';
import {expect, test} from './support/fixtures.mjs';
import {overrideLeads} from './support/overrideLeads.mjs';
import {setUpReport} from './support/report.mjs';
import {signIn} from './support/signIn.mjs';

const MAX_TAP_COUNT = 32;

/** Counts in the page, so that no step of the test can leave a tap out. A drawn line is no tap. */
async function startTapCounter(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    const countTap = ({target}) => (window.tapCount += target.tagName === 'CANVAS' ? 0 : 1);
    document.addEventListener('pointerdown', countTap, {capture: true});
  });
  return () => page.evaluate(() => window.tapCount);
}

test('guided report: at most 32 taps lead from the Scan tab to the sent mail', async ({
  team,
  inbox,
  openDevice,
}) => {
  test.slow();
  const {questions, criteria, material} = await setUpReport(team);
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const screens = createConversationScreens(device);
  const {getButton, getChoice, getField, getStars} = screens;
  const getCheckbox = name => page.getByRole('checkbox', {name, exact: true});
  const getTapCount = await startTapCounter(page);

  await screens.openTab('scan');
  await screens.takePhoto('voltahorn');
  await screens.waitForRecognition();
  const email = await getField('email').inputValue();
  await getButton('save').click();
  await getButton('report:start').click();

  for (const {text, type, options} of questions) {
    await page.getByRole('heading', {name: text}).waitFor();
    if (type === 'single') {
      await getChoice(options[0].label).click();
    } else if (type === 'multi') {
      await getCheckbox(options[0].label).click();
      await getCheckbox(options[1].label).click();
      await getButton('next').click();
    } else {
      // Typing reaches only the focused field, so a missing autofocus fails the test.
      await expect(page.getByRole('textbox', {name: text})).toBeFocused();
      await page.keyboard.type('Two lines by spring');
      await getButton('next').click();
    }
  }
  for (const {name} of criteria) {
    await getStars(name, 4).click();
  }
  await getButton('followUps:steps.quote').click();
  await getButton('followUps:dates.tomorrow').click();
  await getButton('next').click();
  await getButton('report:consent.ask').click();
  await screens.drawSignature();
  // The card is German, and so is the visitor's screen.
  for (const key of ['conversation:signature.save', 'done']) {
    await page.getByRole('button', {name: createTranslator('de')(key), exact: true}).click();
  }
  await getCheckbox(material.title).click();
  await getButton('send').click();

  await expect(page.getByText(t('report:progress', {doneCount: 5, total: 5}))).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(MAX_TAP_COUNT);
  await expect
    .poll(async () => (await team.admin.api.listLeads(team.event.id))[0], {timeout: 45_000})
    .toMatchObject({
      answers: {length: 12},
      ratings: {length: 3},
      nextStep: t('followUps:steps.quote'),
      attachments: [{kind: 'signature'}],
      sentMails: [{status: 'sent', toEmail: email, materialIds: [material.id]}],
    });
  await inbox.waitForMail(email);
});

test('the Check mark lies above the scanned value', async ({team, openDevice}) => {
  await team.admin.api.createLead({eventId: team.event.id, ...VISITOR});
  const device = await openDevice();
  await overrideLeads(device.page, lead => ({...lead, uncertainFields: ['email']}));
  await signIn(device, team.admin);
  const {openLead, getButton, getField, getText} = createConversationScreens(device);
  await openLead();

  await getButton('edit').click();

  const markBox = await getText('check').boundingBox();
  const fieldBox = await getField('email').boundingBox();
  expect(markBox.y + markBox.height).toBeLessThanOrEqual(fieldBox.y);
});

const COLLEAGUE_ENTRIES = {
  async scanned({takePhoto, waitForRecognition}) {
    await takePhoto('voltahorn');
    await waitForRecognition();
  },
  async entered({getButton, getField}) {
    await getButton('leads:enterManually').click();
    await getField('lastName').fill('Olsen');
  },
};

for (const [name, enterColleague] of Object.entries(COLLEAGUE_ENTRIES)) {
  test(`a colleague who is ${name} is linked and has the rating`, async ({team, openDevice}) => {
    const {api} = team.admin;
    const lead = await api.createLead({eventId: team.event.id, ...VISITOR});
    const screens = createConversationScreens(await openDevice(team.admin));
    await screens.openLead();
    await screens.getStars(team.criteria[0].name, 4).click();

    await screens.getButton('report:colleague.title').click();
    await enterColleague(screens);
    await screens.getButton('save').click();

    await expect(screens.getText('report:colleague.section')).toBeVisible();
    await expect
      .poll(async () => (await api.listLeads(team.event.id)).find(({id}) => id !== lead.id))
      .toMatchObject({company: VISITOR.company, ratings: [{stars: 4}], conversationIds: [lead.id]});
  });

  test(`Back leads from a colleague who is ${name} to the first person`, async ({
    team,
    openDevice,
  }) => {
    await team.admin.api.createLead({eventId: team.event.id, ...VISITOR});
    const device = await openDevice(team.admin);
    const screens = createConversationScreens(device);
    await screens.openLead();
    await screens.getButton('report:colleague.title').click();
    await enterColleague(screens);
    await screens.getButton('save').click();

    await screens.getButton('common:back').click();

    await expect(device.page.getByRole('heading', {name: VISITOR_NAME})).toBeVisible();
  });
}
