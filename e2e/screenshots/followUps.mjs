import {CONTACTS} from '../../dev/seed/contacts.mjs';
import {getRelativeDate} from '../../dev/stack/createTeam.mjs';
import {test} from '../support/fixtures.mjs';
import {createLeadScreens} from '../support/leads.mjs';

const CONTACT = {firstName: 'Jana', lastName: 'Köhler', company: 'Nordwerk GmbH'};

test('follow-up', async ({openDevice, saveScreenshot, team}) => {
  const followUp = {nextStep: 'Send the conveyor quote', dueDate: getRelativeDate(-1)};
  await team.admin.api.createLead({eventId: team.event.id, ...CONTACT, ...followUp});
  const device = await openDevice(team.admin);
  const {getButton, getRow} = createLeadScreens(device);

  await getRow('Jana Köhler').click();
  await getButton('followUps:change').evaluate(element => element.scrollIntoView());
  await saveScreenshot(device.page, 'follow-up-overdue');

  await getButton('followUps:change').click();
  await saveScreenshot(device.page, 'follow-up-sheet');
});

test('my follow-ups', async ({openDevice, saveScreenshot, team}) => {
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {getButton, getRow, getText} = createLeadScreens(device);
  await team.admin.api.createLead({eventId: team.event.id, lastName: 'Probe'});
  await getButton('leads:filters.myFollowUps').click();
  await getText('followUps:mine.emptyTitle').waitFor();
  await saveScreenshot(page, 'my-follow-ups-empty');

  const earlierEvent = await team.admin.api.createEvent({
    name: 'Packaging Days',
    startDate: getRelativeDate(-12),
    endDate: getRelativeDate(-10),
  });
  const followUps = [
    [earlierEvent, 'Send the conveyor quote', getRelativeDate(-3)],
    [team.event, t('followUps:steps.call'), getRelativeDate(0)],
    [earlierEvent, 'Book the plant visit with their head of maintenance', getRelativeDate(4)],
    [team.event, t('followUps:steps.meeting'), getRelativeDate(7)],
    [team.event, '', null],
  ];
  for (const [index, [event, nextStep, dueDate]] of followUps.entries()) {
    const followUp = {nextStep, dueDate, assigneeId: team.admin.id};
    await team.admin.api.createLead({eventId: event.id, ...CONTACTS[index], ...followUp});
  }
  for (const [, nextStep] of followUps) {
    await getRow(nextStep || t('followUps:title')).waitFor();
  }
  await saveScreenshot(page, 'my-follow-ups');

  await device.setOffline(true);
  await getText('followUps:mine.outdated').waitFor();
  await saveScreenshot(page, 'my-follow-ups-offline');
});

test('duplicates', async ({openDevice, saveScreenshot, team}) => {
  const member = await team.addMember();
  const shared = {eventId: team.event.id, ...CONTACT};
  await member.api.createLead({...shared, title: 'Buyer', email: 'j.koehler@nordwerk.example'});
  await team.admin.api.createLead({
    ...shared,
    title: 'Head of Purchasing',
    email: 'einkauf@nordwerk.example',
  });
  const device = await openDevice(team.admin);
  const {getButton, getRow} = createLeadScreens(device);
  await getRow('Jana Köhler').first().waitFor();
  await saveScreenshot(device.page, 'duplicate-list');

  await getRow('Jana Köhler').first().click();
  await saveScreenshot(device.page, 'duplicate-detail');

  await getButton('duplicates:compare').click();
  await device.page.getByRole('radio', {name: 'Head of Purchasing'}).click();
  await saveScreenshot(device.page, 'merge');

  await getButton('duplicates:merge.submit').click();
  await device.page
    .getByText(device.t('earlierValues:title'), {exact: true})
    .scrollIntoViewIfNeeded();
  await saveScreenshot(device.page, 'merge-earlier-values');
});

test('first capture of a duplicate', async ({openDevice, saveScreenshot, team}) => {
  const member = await team.addMember();
  const shared = {eventId: team.event.id, ...CONTACT};
  await member.api.createLead({...shared, isReviewed: false});
  await team.admin.api.createLead(shared);
  const device = await openDevice(member);
  const {getButton, getRow} = createLeadScreens(device);

  await getRow('Jana Köhler').nth(1).click();
  await getButton('common:save').click();
  await getButton('leads:duplicate.saveAnyway').waitFor();
  await saveScreenshot(device.page, 'duplicate-warning-first-capture');

  await getButton('leads:duplicate.saveAnyway').click();
  await getButton('duplicates:notDuplicate').scrollIntoViewIfNeeded();
  await saveScreenshot(device.page, 'duplicate-detail-first-capture');
});
