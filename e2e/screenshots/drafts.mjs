import {createConversationScreens, VISITOR, VISITOR_NAME} from '../support/conversation.mjs';
import {test} from '../support/fixtures.mjs';
import {addRecipient} from '../support/forwarding.mjs';
import {createLeadScreens} from '../support/leads.mjs';
import {createMailScreens} from '../support/mail.mjs';

test('restored draft', async ({openDevice, saveScreenshot, team}) => {
  await team.admin.api.createLead({eventId: team.event.id, firstName: 'Jana', lastName: 'Köhler'});
  const device = await openDevice(team.admin);
  const {getButton, getField, openTab} = createLeadScreens(device);
  await getButton('leads:list.add').click();
  await getField('lastName').fill('Berger');
  await getField('email').fill('t.berger@nord');
  await saveScreenshot(device.page, 'draft-typed');

  await device.restart();
  await getButton('common:drafts.newLead').waitFor();
  await saveScreenshot(device.page, 'draft-notice');

  await openTab('settings');
  await getButton('settings:signOut.action').click();
  await saveScreenshot(device.page, 'draft-sign-out');
  await getButton('common:cancel').click();
  await openTab('leads');

  await getButton('common:drafts.newLead').click();
  await saveScreenshot(device.page, 'draft-restored');
});

test('lost voice memo', async ({openDevice, saveScreenshot, team}) => {
  await team.admin.api.createLead({eventId: team.event.id, ...VISITOR});
  const device = await openDevice(team.admin);
  const {getText, openLead, startVoiceMemo} = createConversationScreens(device);
  await openLead();
  await startVoiceMemo(1);

  await device.restart();
  await getText('conversation:voice.lost', {name: VISITOR_NAME}).waitFor();
  await saveScreenshot(device.page, 'draft-lost-memo');
});

test('restored forward', async ({openDevice, saveScreenshot, team, inbox}) => {
  await addRecipient(team, inbox, {name: 'Kim Weber'});
  await team.admin.api.createLead({eventId: team.event.id, firstName: 'Jana', lastName: 'Köhler'});
  const device = await openDevice(team.admin);
  const {chooseMenuAction, getButton, getInput, getRow} = createMailScreens(device);
  await getRow('Jana Köhler').click();
  await chooseMenuAction('forwarding:menu');
  await getInput('forwarding:sheet.message').fill('Needs a quote by Friday.');
  await saveScreenshot(device.page, 'draft-forward-typed');

  await device.restart();
  await getButton('common:drafts.forward', {name: 'Jana Köhler'}).click();
  await saveScreenshot(device.page, 'draft-forward-restored');
});
