import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildSnapshot, CURRENT_EVENT} from '../../../app/testing/factories';
import {mockTeamServer} from '../../../app/testing/mockTeamServer';
import {renderScreen} from '../../../app/testing/renderScreen';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import EventEditScreen from './EventEditScreen';

const params = {eventId: CURRENT_EVENT.id};
const snapshotWithGuide = buildSnapshot({
  questions: [{id: 'question', eventId: CURRENT_EVENT.id, order: 0}],
});

const getSavedEvent = http => http.requests.find(({method}) => method === 'PUT').body;

async function pickDate(fieldName, date) {
  await pressControl(fieldName);
  await act(async () => fireEvent(screen.getByTestId('date-picker'), 'confirm', date));
}

test('closes after saving', async () => {
  const {http, getCurrentRoute} = await renderScreen(EventEditScreen, {params});
  http.respondTo('PUT', '/events', {data: buildSnapshot()});
  await fillFields({'Event name': 'Renamed Expo'});
  await pressControl('Save');
  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
});

test('keeps the dates that another admin has just saved', async () => {
  const snapshot = buildSnapshot();
  const {http} = await renderScreen(EventEditScreen, {params, snapshot});
  const {changeSnapshot, savedBodies} = mockTeamServer(http, snapshot);
  await fillFields({'Event name': 'Renamed Expo'});
  changeSnapshot({events: [{...CURRENT_EVENT, endDate: '2027-04-23'}]});
  await pressControl('Save');
  await pressControl('Back to the form');
  await pressControl('Save');
  expect(savedBodies).toMatchObject([{name: 'Renamed Expo', endDate: '2027-04-23'}]);
});

test.each([
  ['€61,000', 61000],
  ['', null],
])('saves the cost %j as %s', async (text, expectedCost) => {
  const snapshot = buildSnapshot({events: [{...CURRENT_EVENT, cost: 500}]});
  const {http} = await renderScreen(EventEditScreen, {params, snapshot});
  await fillFields({'Cost (optional)': text});
  await pressControl('Save');
  expect(getSavedEvent(http)).toMatchObject({cost: expectedCost, currency: 'EUR'});
});

test.each([
  ['', false],
  ['500', true],
])('with the cost %j asks for a currency: %s', async (text, isAsked) => {
  await renderScreen(EventEditScreen, {params});
  await fillFields({'Cost (optional)': text});
  expect(screen.queryByText('EUR') !== null).toBe(isAsked);
});

test('explains a cost that is not a whole amount', async () => {
  await renderScreen(EventEditScreen, {params});
  await fillFields({'Cost (optional)': '61k'});
  await pressControl('Save');
  expect(screen.getByText(/^Enter a whole amount/)).toBeOnTheScreen();
});

test('archives an event', async () => {
  const {http} = await renderScreen(EventEditScreen, {params});
  await pressControl('Archived', 'switch');
  await pressControl('Save');
  expect(getSavedEvent(http)).toMatchObject({name: CURRENT_EVENT.name, archived: true});
});

test("keeps the event's length when the first day moves", async () => {
  const {http} = await renderScreen(EventEditScreen, {params});
  await pickDate(/^First day/, '2027-05-30');
  await pressControl('Save');
  expect(getSavedEvent(http)).toMatchObject({startDate: '2027-05-30', endDate: '2027-06-01'});
});

test.each([
  ['2027-04-18', /can’t be before the first day/],
  ['2028-04-19', /a year at most/],
])('refuses the last day %s', async (date, expectedError) => {
  await renderScreen(EventEditScreen, {params});
  await pickDate(/^Last day/, date);
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

test('copies the newest guide into a new event by default', async () => {
  const {http} = await renderScreen(EventEditScreen, {snapshot: snapshotWithGuide});
  await fillFields({'Event name': 'Packaging Days'});
  await pressControl('Save');
  expect(getSavedEvent(http).guideSourceEventId).toBe(CURRENT_EVENT.id);
});

test('creates an event without a guide on request', async () => {
  const {http} = await renderScreen(EventEditScreen, {snapshot: snapshotWithGuide});
  await fillFields({'Event name': 'Packaging Days'});
  await pressControl(/^Discussion guide/);
  await pressControl('Start without questions', 'radio');
  await pressControl('Save');
  expect(getSavedEvent(http).guideSourceEventId).toBeNull();
});

test('says that it is offline and keeps the input', async () => {
  await renderScreen(EventEditScreen, {params, isOnline: false});
  await fillFields({'Event name': 'Renamed Expo'});
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/You are offline/);
  expect(screen.getByLabelText('Event name')).toHaveDisplayValue('Renamed Expo');
});

test('asks before discarding a change', async () => {
  await renderScreen(EventEditScreen, {params});
  await fillFields({'Event name': 'Renamed Expo'});
  await pressControl('Close');
  expect(screen.getByRole('heading', {name: 'Discard your changes?'})).toBeOnTheScreen();
});
