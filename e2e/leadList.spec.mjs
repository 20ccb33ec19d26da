import {CONTACTS} from '../dev/seed/contacts.mjs';
import {expect, test} from './support/fixtures.mjs';
import {createLeadScreens} from './support/leads.mjs';

test('seven rows fit below the tiles on a 390 × 844 screen', async ({openDevice, team}) => {
  const contacts = CONTACTS.slice(0, 7);
  for (const contact of contacts) {
    await team.admin.api.createLead({eventId: team.event.id, ...contact});
  }
  await team.admin.api.importAttendees(team.event.id, 'Last name,Company\nProbe,Nordwerk');
  const device = await openDevice(team.admin, {width: 390, height: 844});
  const {getRow} = createLeadScreens(device);

  await expect(device.page.getByLabel(`${device.t('leads:tiles.incomplete')}: 7`)).toBeVisible();
  await expect(getRow(device.t('attendees:title'))).toBeVisible();
  for (const {firstName, lastName} of contacts) {
    await expect(getRow(`${firstName} ${lastName}`)).toBeInViewport({ratio: 0.99});
  }
});
