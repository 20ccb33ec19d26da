import {screen} from '@testing-library/react-native';
import {buildSnapshot} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import AttendeeListScreen from './AttendeeListScreen';

const snapshot = buildSnapshot();
const [{id: eventId}] = snapshot.events;

test.each([
  [/^Expected visitors/, true],
  [/^The organizer’s list/, false],
])('%s previews the picked file with keepsAllRows %s', async (name, keepsAllRows) => {
  const {getCurrentRoute} = await renderScreen(AttendeeListScreen);

  await pressControl(name);

  expect(getCurrentRoute()).toMatchObject({
    name: ROUTES.ATTENDEE_IMPORT,
    params: {eventId, keepsAllRows, file: {name: 'Guests.csv'}},
  });
});

test('says that a file could not be opened', async () => {
  const {platform} = await renderScreen(AttendeeListScreen);
  platform.pickers.pickTable.mockRejectedValue(new Error('No space left'));

  await pressControl(/^Expected visitors/);

  expect(screen.getByText('The file couldn’t be opened.')).toBeOnTheScreen();
});

test('removes a list after a confirmation', async () => {
  const list = {eventId, revision: eventId, attendeeCount: 9, importedAt: '2027-01-05T09:00:00Z'};
  const {http} = await renderScreen(AttendeeListScreen, {
    snapshot: {...snapshot, attendeeLists: [list]},
  });
  http.respondTo('DELETE', `/events/${eventId}/attendees`, {data: snapshot});

  await pressControl('Remove the list');
  await pressControl('Remove');

  expect(await screen.findByText('No list yet')).toBeOnTheScreen();
});
