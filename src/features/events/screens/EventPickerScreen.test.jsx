import {screen, waitFor} from '@testing-library/react-native';
import {buildSnapshot, CURRENT_EVENT} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import {selectCurrentEvent} from '../../../sync';
import EventPickerScreen from './EventPickerScreen';

const OTHER_EVENT = {...CURRENT_EVENT, id: 'other-event', name: 'Packaging Days'};

function respondWithSavedEvent({url, body}) {
  return {data: buildSnapshot({events: [{id: url.split('/').pop(), ...body}]})};
}

test('makes the pressed event the current one', async () => {
  const snapshot = buildSnapshot({events: [CURRENT_EVENT, OTHER_EVENT]});
  const {getState} = await renderScreen(EventPickerScreen, {snapshot});
  await pressControl(/^Packaging Days/);
  await waitFor(() => expect(selectCurrentEvent(getState()).id).toBe(OTHER_EVENT.id));
});

test('offers a member no way to create or edit events', async () => {
  await renderScreen(EventPickerScreen, {snapshot: buildSnapshot({role: 'member'})});
  expect(screen.queryByRole('button', {name: /New event|Edit/})).not.toBeOnTheScreen();
});

test('tells a member without events to ask the admin', async () => {
  await renderScreen(EventPickerScreen, {snapshot: buildSnapshot({role: 'member', events: []})});
  expect(screen.getByText(/Ask your admin to create one/)).toBeOnTheScreen();
});

test('lets a member without events sign out', async () => {
  const signOut = jest.fn();
  const snapshot = buildSnapshot({role: 'member', events: []});
  await renderScreen(EventPickerScreen, {snapshot, auth: {signOut}});
  await pressControl('Account');
  await pressControl('Sign out');
  await pressControl('Sign out');
  expect(signOut).toHaveBeenCalledTimes(1);
});

test("creates and selects a new team's first event with one press", async () => {
  const {http, getState} = await renderScreen(EventPickerScreen, {
    snapshot: buildSnapshot({events: []}),
  });
  http.respondTo('PUT', '/events', respondWithSavedEvent);
  await pressControl('Start capturing leads');
  await waitFor(() => expect(selectCurrentEvent(getState())?.name).toMatch(/^Trade fair \d{4}$/));
});

test('repeats a failed creation with the same event id', async () => {
  const {http} = await renderScreen(EventPickerScreen, {snapshot: buildSnapshot({events: []})});
  await pressControl('Start capturing leads');
  await pressControl('Start capturing leads');
  const [first, second] = http.requests.filter(({method}) => method === 'PUT');
  expect(second.url).toBe(first.url);
});
