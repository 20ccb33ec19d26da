import {test} from '../support/fixtures.mjs';
import {createLeadScreens} from '../support/leads.mjs';

test('archived event', async ({openDevice, saveScreenshot, team}) => {
  const {api} = team.admin;
  const {id: eventId, name, startDate, endDate, timeZone} = team.event;
  await api.createLead({eventId, firstName: 'Jana', lastName: 'Köhler'});
  const device = await openDevice(team.admin);
  const {page, t} = device;

  const event = {name, startDate, endDate, timeZone};
  await api.put(`/events/${eventId}`, {...event, archived: true});
  await api.createEvent({...event, name: 'Summer Expo'});
  await page.getByText(t('events:notice.switch', {name: 'Summer Expo'})).waitFor();
  await saveScreenshot(page, 'event-archived-leads');

  await createLeadScreens(device).openTab('scan');
  await saveScreenshot(page, 'event-archived-scan');
});
