import {randomUUID} from 'node:crypto';
import {createAnswerPayload} from '@fairjot/domain';
import {test} from '../support/fixtures.mjs';
import {createLeadScreens} from '../support/leads.mjs';

test('guide, criteria and consent text', async ({openDevice, team, saveScreenshot}) => {
  const eventName = 'Packaging Days';
  await team.admin.api.createEvent({
    name: eventName,
    startDate: '2099-09-28',
    endDate: '2099-10-01',
    timeZone: team.event.timeZone,
  });
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {getButton, getRow, openTeamAdmin} = createLeadScreens(device);
  await openTeamAdmin();

  await getRow(t('settings:admin.criteria')).click();
  await saveScreenshot(page, 'criteria');
  await getButton('back').click();
  await getRow(t('settings:admin.consent')).click();
  await saveScreenshot(page, 'consent-text');
  await getButton('back').click();

  await getRow(t('settings:admin.guide')).click();
  await saveScreenshot(page, 'guide');
  await getButton('guide:order.title').click();
  await saveScreenshot(page, 'guide-order');
  await getButton('close').click();
  await getButton('guide:preview.title').click();
  await saveScreenshot(page, 'guide-preview');
  await getButton('close').click();

  await getRow(team.questions[3].text).click();
  await saveScreenshot(page, 'guide-question');
  await getButton('close').click();
  await getRow(team.questions[2].text).click();
  await getButton('guide:question.delete').click();
  await saveScreenshot(page, 'guide-question-delete');
  await getButton('cancel').click();
  await getButton('close').click();
  await getButton('guide:guide.add').click();
  await getButton('save').click();
  await saveScreenshot(page, 'guide-question-errors');
  await getButton('close').click();

  await page.getByRole('button', {name: team.event.name}).click();
  await page.getByRole('radio', {name: eventName}).click();
  await device.setOffline(true);
  await saveScreenshot(page, 'guide-empty-offline');

  await device.setOffline(false);
  const sourceOption = page.getByRole('dialog').getByText(team.event.name);
  await getButton('guide:copy.action').click();
  await saveScreenshot(page, 'guide-copy');
  await sourceOption.click();
  await getRow(team.questions[0].text).waitFor();
  await getButton('guide:copy.action').click();
  await sourceOption.click();
  await getButton('guide:copy.replace').waitFor();
  await saveScreenshot(page, 'guide-copy-replace');
});

async function openDeviceOnTeamAdmin(openDevice, team) {
  const device = await openDevice(team.admin);
  const screens = createLeadScreens(device);
  await screens.openTeamAdmin();
  return {...device, ...screens};
}

test('changed wording', async ({openDevice, team, saveScreenshot}) => {
  const {page, t, getButton, getRow} = await openDeviceOnTeamAdmin(openDevice, team);
  const getField = name => page.getByRole('textbox', {name, exact: true});
  await getRow(t('settings:admin.guide')).click();
  await getRow(team.questions[1].text).click();
  await getField(t('guide:question.text')).fill('Which products do they already own?');
  await getField(t('guide:question.option', {position: 2})).fill('Service contracts');
  await getButton('save').click();
  await getButton('guide:rewording.confirm').waitFor();
  await saveScreenshot(page, 'guide-rewording');
  await page.getByRole('radio', {name: t('guide:rewording.question.new')}).click();
  await saveScreenshot(page, 'guide-rewording-new');
  await getButton('guide:rewording.confirm').click();

  await getRow(team.questions[2].text).click();
  await page.getByRole('button', {name: t('guide:question.type')}).click();
  await page.getByRole('radio', {name: t('guide:types.scale')}).click();
  await saveScreenshot(page, 'guide-question-new-type');
});

test("another admin's change", async ({openDevice, team, saveScreenshot}) => {
  const {page, t, getButton, getRow} = await openDeviceOnTeamAdmin(openDevice, team);
  const [first, second] = team.criteria;
  await getRow(t('settings:admin.criteria')).click();
  await getButton('guide:criteria.increase', {
    text: t('guide:criteria.name', {position: 1}),
  }).click();
  await team.admin.api.put('/criteria', {
    criteria: [{...first, weight: 5}, second, {id: randomUUID(), name: 'Timing', weight: 1}],
  });
  await getButton('save').click();
  await getButton('staleSave.review').waitFor();
  await saveScreenshot(page, 'stale-save');
  await getButton('staleSave.review').click();
  await saveScreenshot(page, 'stale-save-form');
});

test('withdrawn answers and a past guide', async ({openDevice, team, saveScreenshot}) => {
  const {api} = team.admin;
  const [, , project, timing] = team.questions;
  const dates = {startDate: '2025-04-01', endDate: '2025-04-03'};
  await api.createEvent({name: 'Spring Fair', ...dates, guideSourceEventId: team.event.id});
  const lead = await api.createLead({eventId: team.event.id, lastName: 'Probe'});
  for (const payload of [
    createAnswerPayload({id: randomUUID(), text: 'Which products?', type: 'text'}, 'Grippers'),
    createAnswerPayload(timing, [timing.options[0]]),
    createAnswerPayload(project, false),
  ]) {
    await api.applyOperation(lead, 'answer.set', payload);
  }
  const device = await openDeviceOnTeamAdmin(openDevice, team);
  const {page, t, getButton, getRow, openTab} = device;

  await getRow(t('settings:admin.guide')).click();
  await device.setOffline(true);
  await page.getByRole('button', {name: team.event.name}).click();
  await page.getByRole('radio', {name: 'Spring Fair'}).click();
  await getButton('retry').waitFor();
  await saveScreenshot(page, 'guide-past-offline');
  await device.setOffline(false);
  await getRow(project.text).waitFor();

  await getButton('back').click();
  await getButton('back').click();
  await openTab('leads');
  await getRow('Probe').click();
  await page
    .getByText(t('conversation:questionnaire.withdrawnAnswers'))
    .evaluate(element => element.scrollIntoView({block: 'center'}));
  await saveScreenshot(page, 'answers-withdrawn');
});
