import {randomUUID} from 'node:crypto';
import {createConversationScreens, VISITOR, VISITOR_NAME} from './support/conversation.mjs';
import {expect, test as base} from './support/fixtures.mjs';

const SYNC_TIMEOUT = {timeout: 45_000};

const test = base.extend({
  async lead({team}, use) {
    await use(await team.admin.api.createLead({eventId: team.event.id, ...VISITOR}));
  },

  /** Resolves to the server's current copy of `lead`. */
  async fetchLead({team, lead}, use) {
    const {api} = team.admin;
    await use(async () => (await api.listLeads(team.event.id)).find(({id}) => id === lead.id));
  },

  /** `openDetail(member)` returns a device on the detail screen of `lead`, with its steps. */
  async openDetail({openDevice, lead: _lead}, use) {
    await use(async member => {
      const device = await openDevice(member);
      const screens = createConversationScreens(device);
      await screens.openLead();
      return {...device, ...screens};
    });
  },
});

test('check 6: Finish is blocked and the required question is highlighted', async ({
  team,
  openDetail,
}) => {
  const questions = [
    {id: randomUUID(), text: 'Budget approved?', type: 'yesno', required: true},
    {id: randomUUID(), text: 'Anything else?', type: 'text'},
  ];
  await team.admin.api.put(`/events/${team.event.id}/questions`, {questions});
  const {page, t, getButton, getChoice, getText} = await openDetail(team.admin);

  await getButton('conversation:questionnaire.start').click();
  await getButton('report:skip').click();
  await expect(page.getByRole('heading', {name: 'Anything else?'})).toBeVisible();
  await getButton('finish').click();

  await expect(page.getByRole('heading', {name: 'Budget approved?'})).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText(t('conversation:questionnaire.missingChoice'));

  await getChoice(t('yes')).click();
  await getButton('finish').click();
  await expect(
    getText('conversation:questionnaire.continue', {answered: 1, total: 2}),
  ).toBeVisible();
});

test('check 7: weights 2 and 1 with 5 and 2 stars score 80', async ({team, openDetail}) => {
  const criteria = [
    {id: randomUUID(), name: 'Budget', weight: 2},
    {id: randomUUID(), name: 'Timing', weight: 1},
  ];
  await team.admin.api.put('/criteria', {criteria});
  const {page, t, getButton, getRow, getStars} = await openDetail(team.admin);

  await getStars('Budget', 5).click();
  await getStars('Timing', 2).click();

  await expect(page.getByLabel(t('conversation:rating.score', {score: 80})).last()).toHaveText(
    '80',
  );
  await getButton('back').click();
  await expect(getRow(VISITOR_NAME).getByText('80', {exact: true})).toBeVisible();
});

test('check 10: a signature shows its time and consent text, and offers no edit', async ({
  team,
  openDetail,
  fetchLead,
}) => {
  const {page, t, getButton, getStage, drawSignature} = await openDetail(team.admin);

  await getStage('consent').click();
  await expect(page.getByText(team.consentTexts.en)).toBeVisible();
  await drawSignature();
  await getButton('conversation:signature.save').click();
  await getButton('done').click();

  const section = page.getByRole('group', {name: t('conversation:signature.section')});
  await expect(section.getByText(team.consentTexts.en)).toBeVisible();
  await expect(section.getByText(/^Signed \d+ \w+ \d{4}, \d\d:\d\d$/)).toBeVisible();
  await expect(section.getByRole('button')).toHaveCount(2);
  await expect(getButton('conversation:signature.view')).toBeVisible();
  await expect(getButton('conversation:deletion.signature')).toBeVisible();
  await expect.poll(fetchLead).toMatchObject({
    attachments: [{signerName: VISITOR_NAME, consentTextSnapshot: team.consentTexts.en}],
    uploadedMediaIds: [expect.any(String)],
  });
});

test('a signature that was erased completely is not saved', async ({team, openDetail}) => {
  const {t, getButton, getChoice, getStage, getText, drawSignature} = await openDetail(team.admin);
  await getStage('consent').click();
  await drawSignature();
  await getChoice(t('conversation:drawing.eraser')).click();
  await drawSignature();

  await getButton('conversation:signature.save').click();

  await expect(getText('conversation:drawing.empty')).toBeVisible();
  await expect(getButton('conversation:signature.save')).toBeDisabled();
});

test('two offline devices both keep their notes, answers and photos', async ({
  team,
  openDetail,
  fetchLead,
}) => {
  test.slow();
  const first = await openDetail(team.admin);
  const second = await openDetail(await team.addMember());

  await first.setOffline(true);
  await first.addNote('Needs two lines');
  await first.addPhoto();
  await first.getButton('conversation:questionnaire.start').click();
  await first.getChoice('Prospect').click();
  await first.getButton('finish').click();
  await first.getButton('conversation:questionnaire.continue', {answered: 1, total: 4}).waitFor();
  await first.restart();
  await first.openLead();

  await second.setOffline(true);
  await second.addNote('Visits us in May');
  await second.addPhoto();
  await second.getButton('conversation:questionnaire.start').click();
  await second.getButton('report:skip').click();
  await second.page.getByRole('checkbox', {name: 'Prices'}).click();
  await second.getButton('close').click();

  await first.setOffline(false);
  await second.setOffline(false);

  for (const {page, getPhoto} of [first, second]) {
    for (const text of ['Needs two lines', 'Visits us in May', 'Prospect', 'Prices']) {
      await expect(page.getByText(text, {exact: true})).toBeVisible(SYNC_TIMEOUT);
    }
    await expect(getPhoto(1, 2).locator('img')).toBeAttached(SYNC_TIMEOUT);
    await expect(getPhoto(2, 2).locator('img')).toBeAttached(SYNC_TIMEOUT);
  }
  expect((await fetchLead()).notes).toHaveLength(2);
});

test('a voice memo plays and seeks on a second device', async ({team, openDetail}) => {
  const author = await openDetail(team.admin);
  await author.startVoiceMemo(3);
  await author.getButton('conversation:voice.stop').click();
  await author.getButton('conversation:voice.play').waitFor();

  const {page, getButton} = await openDetail(await team.addMember());
  const slider = page.getByRole('slider');
  const getPercent = async () => Number(await slider.getAttribute('aria-valuenow'));
  await getButton('conversation:voice.play').click();
  await expect.poll(getPercent, {intervals: [100]}).toBeGreaterThan(0);
  await getButton('conversation:voice.pause').click();
  await slider.click();

  await expect.poll(getPercent).toBeCloseTo(50, -1);
});

test('a failed photo upload succeeds on a retry', async ({team, openDetail, fetchLead}) => {
  const {page, addPhoto, getButton} = await openDetail(team.admin);
  const error = {code: 'FILE_CORRUPT', message: 'The image is truncated', requestId: 'test'};
  await page.route('**/media?*', route => route.fulfill({status: 422, json: {error}}), {times: 1});

  await addPhoto();
  await getButton('conversation:file.retryUpload').click();

  await expect.poll(fetchLead).toMatchObject({uploadedMediaIds: [expect.any(String)]});
});

test("an admin's new conditional question reaches a member's questionnaire", async ({
  team,
  openDevice,
  openDetail,
}) => {
  const admin = await openDevice(team.admin);
  const {page, t} = admin;
  const {getButton, getChoice, getRow, openTeamAdmin} = createConversationScreens(admin);
  await openTeamAdmin();
  await getRow(t('settings:admin.guide')).click();
  await getButton('guide:guide.add').click();
  await page.getByRole('textbox', {name: t('guide:question.text')}).fill('Which medium?');
  await page.getByRole('textbox', {name: 'Option 1'}).fill('Print');
  await page.getByRole('switch', {name: t('required')}).click();
  await page.getByRole('button', {name: t('guide:condition.label')}).click();
  await getChoice(t('guide:condition.source', {text: team.questions[0].text})).click();
  await page.getByRole('checkbox', {name: 'Press'}).click();
  await getButton('save').click();
  await expect(getRow('Which medium?')).toBeVisible();

  const member = await openDetail(await team.addMember());
  await member.getButton('conversation:questionnaire.start').click();
  await member.getChoice('Press').click();
  await member.getButton('finish').click();

  await expect(member.page.getByRole('heading', {name: 'Which medium?'})).toBeVisible();
});
