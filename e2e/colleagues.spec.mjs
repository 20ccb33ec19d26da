import {expect, test} from './support/fixtures.mjs';
import {createLeadScreens, RECOGNITION_TIMEOUT} from './support/leads.mjs';

test('a colleague who is typed in offline gets the company once the first card is read', async ({
  team,
  openDevice,
}) => {
  const device = await openDevice(team.admin);
  const {getButton, getField, getText, openTab, takePhoto} = createLeadScreens(device);
  await openTab('scan');
  await device.setOffline(true);
  await takePhoto('voltahorn');
  await getButton('common:save').click();
  await getButton('report:colleague.title').click();
  await getButton('leads:enterManually').click();
  await getField('lastName').fill('Olsen');
  await getButton('common:save').click();
  await getText('report:colleague.section').first().waitFor({state: 'attached'});

  await device.setOffline(false);

  await expect
    .poll(() => team.admin.api.listLeads(team.event.id), RECOGNITION_TIMEOUT)
    .toContainEqual(expect.objectContaining({lastName: 'Olsen', company: 'Voltahorn Solar GmbH'}));
});
