import {getRelativeDate} from '../../dev/stack/createTeam.mjs';
import {test} from '../support/fixtures.mjs';
import {createLeadScreens, RECOGNITION_TIMEOUT} from '../support/leads.mjs';

test('a further card photo', async ({openDevice, saveScreenshot, team}) => {
  const device = await openDevice(team.admin);
  const {page} = device;
  const {chooseMenuAction, getButton, getText, openTab, takePhoto, waitForRecognition} =
    createLeadScreens(device);
  await openTab('scan');
  await takePhoto('voltahorn');
  await waitForRecognition();
  await saveScreenshot(page, 'card-front');
  await getButton('common:save').click();

  await chooseMenuAction('leads:menu.addCardBack');
  await device.setCameraImage('stadtwerke');
  await saveScreenshot(page, 'card-back-scan');
  await takePhoto('stadtwerke');
  await getText('earlierValues:suggestions.title').waitFor(RECOGNITION_TIMEOUT);
  await saveScreenshot(page, 'card-suggestions');

  await getButton('common:edit').click();
  await saveScreenshot(page, 'card-suggestions-edit');
  await getButton('earlierValues:suggestions.keep').last().scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'card-suggestions-actions');
});

test('a follow-up conflict', async ({openDevice, saveScreenshot, team}) => {
  const member = await team.addMember({displayName: 'Tom Berger'});
  const call = {nextStep: 'Call', assigneeId: member.id, dueDate: getRelativeDate(2)};
  const contact = {firstName: 'Jana', lastName: 'Köhler'};
  const lead = await member.api.createLead({eventId: team.event.id, ...contact, ...call});
  await member.api.applyOperation(lead, 'lead.update', {fields: {nextStep: 'Send a quote'}});
  const fields = {...call, isFollowUpDone: true};
  await team.admin.api.applyOperation(lead, 'lead.update', {fields});
  const device = await openDevice(team.admin);

  await createLeadScreens(device).getRow('Jana Köhler').click();
  await saveScreenshot(device.page, 'conflict-follow-up');
});
