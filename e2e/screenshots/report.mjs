import {getRelativeDate} from '../../dev/stack/createTeam.mjs';
import {createConversationScreens, VISITOR} from '../support/conversation.mjs';
import {test} from '../support/fixtures.mjs';
import {createUniqueAddress} from '../support/mail.mjs';
import {setUpReport} from '../support/report.mjs';

test('report with a colleague', async ({team, openDevice, saveScreenshot}) => {
  const {api} = team.admin;
  const dates = {startDate: getRelativeDate(-300), endDate: getRelativeDate(-298)};
  const earlierEvent = await api.createEvent({name: 'Spring Fair', ...dates});
  const member = await team.addMember();
  const createdAt = `${dates.startDate}T10:00:00.000Z`;
  await member.api.createLead({eventId: earlierEvent.id, createdAt, ...VISITOR});
  await api.createLead({eventId: team.event.id, ...VISITOR});
  const device = await openDevice(team.admin);
  const {page} = device;
  const {openLead, getButton, getChoice, getField, getText} = createConversationScreens(device);
  await openLead();
  await page.getByText(earlierEvent.name).waitFor();
  await saveScreenshot(page, 'report-met-before');

  await getButton('report:colleague.title').click();
  await saveScreenshot(page, 'report-colleague-scan');
  await getButton('leads:enterManually').click();
  await getField('lastName').fill('Olsen');
  await getButton('save').click();
  await getText('report:colleague.section').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'report-colleague');

  await getButton('report:start').click();
  await getChoice(team.questions[0].options[0].label).click();
  await getButton('finish').click();
  await getButton('report:copy.confirm').waitFor();
  await saveScreenshot(page, 'report-copy');
});

test('report setup', async ({team, openDevice, saveScreenshot}) => {
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {openTeamAdmin, getRow} = createConversationScreens(device);
  await openTeamAdmin();
  await getRow(t('report:setup.title')).click();
  await page.getByRole('switch', {name: t('report:stages.consent')}).click();
  await page.getByRole('switch', {checked: false}).waitFor();
  await saveScreenshot(page, 'report-setup');
});

test('report turned off', async ({team, openDevice, saveScreenshot}) => {
  await team.admin.api.patch('/team', {hasChecklist: false});
  await team.admin.api.createLead({eventId: team.event.id, ...VISITOR});
  const device = await openDevice(team.admin);
  await createConversationScreens(device).openLead();
  await saveScreenshot(device.page, 'report-turned-off');
});

test('report stages', async ({team, openDevice, saveScreenshot}) => {
  const {questions, criteria} = await setUpReport(team);
  const contact = {...VISITOR, email: createUniqueAddress(), phone: '+49 40 5550 1280'};
  await team.admin.api.createLead({eventId: team.event.id, ...contact, city: 'Hamburg'});
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {openLead, getButton, getChoice, getStars, getText} = createConversationScreens(device);
  await openLead();
  await saveScreenshot(page, 'report-checklist-new');

  await getButton('report:start').click();
  await getChoice(questions[0].options[0].label).click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await getButton('next').click();
  await getChoice(questions[2].options[0].label).click();
  await page.getByRole('heading', {name: questions[3].text}).waitFor();
  await saveScreenshot(page, 'report-question');

  await page.getByRole('tab', {name: t('report:stages.rating')}).click();
  await getText('report:rating.prompt').waitFor();
  await saveScreenshot(page, 'report-rating');
  for (const {name} of criteria) {
    await getStars(name, 4).click();
  }
  await getButton('followUps:steps.quote').click();
  await getButton('followUps:dates.tomorrow').click();
  await saveScreenshot(page, 'report-next-step');
  await getButton('next').click();
  await getText('report:consent.prompt').waitFor();
  await saveScreenshot(page, 'report-consent');
  await getButton('report:skip').click();
  await page.getByRole('checkbox').click();
  await saveScreenshot(page, 'report-material');
  await getButton('close').click();
  await saveScreenshot(page, 'report-checklist');
});
