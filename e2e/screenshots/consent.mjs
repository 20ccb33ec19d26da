import {createConversationScreens, VISITOR} from '../support/conversation.mjs';
import {test} from '../support/fixtures.mjs';

test('declined signature', async ({team, openDevice, saveScreenshot}) => {
  await team.admin.api.createLead({eventId: team.event.id, ...VISITOR});
  const device = await openDevice(team.admin);
  const {openLead, getButton, getText} = createConversationScreens(device);
  await openLead();

  await getButton('conversation:actions.signature').click();
  await getButton('common:close').click();
  await getText('conversation:signature.declinedTitle').waitFor();
  await saveScreenshot(device.page, 'signature-declined');
});
