import {act, screen} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {buildSnapshot, CURRENT_EVENT} from '../app/testing/factories';
import {renderScreen} from '../app/testing/renderScreen';
import {pressControl} from '../app/testing/userActions';
import {ROUTES} from '../navigation/routes';
import {selectCurrentEventId} from '../sync';
import EventNotice from './EventNotice';

const RUNNING_EVENT = {
  ...CURRENT_EVENT,
  id: createUuid(),
  name: 'Summer Expo',
  startDate: '2027-06-01',
  endDate: '2027-06-02',
  timeZone: 'Europe/Berlin',
};

function renderNotice(eventChanges, otherEvents = []) {
  const events = [{...RUNNING_EVENT, id: CURRENT_EVENT.id, ...eventChanges}, ...otherEvents];
  return renderScreen(EventNotice, {snapshot: buildSnapshot({events})});
}

beforeEach(() => jest.useFakeTimers({now: new Date('2027-06-02T23:59:50+02:00')}));

test('shows nothing on the last day of the event', async () => {
  await renderNotice({});
  expect(screen.queryByRole('button')).toBeNull();
});

test('says that the event has ended once its last day is over', async () => {
  await renderNotice({});
  act(() => jest.advanceTimersByTime(30_000));
  expect(screen.getByText('This event has ended. Choose another event.')).toBeOnTheScreen();
});

test('switches from an archived event to the running one', async () => {
  const {getState} = await renderNotice({archived: true}, [RUNNING_EVENT]);
  await pressControl('This event is archived. Switch to “Summer Expo”.');
  expect(selectCurrentEventId(getState())).toBe(RUNNING_EVENT.id);
});

test('opens the event picker when several events are running', async () => {
  const otherEvents = [RUNNING_EVENT, {...RUNNING_EVENT, id: createUuid()}];
  const {getCurrentRoute} = await renderNotice({archived: true}, otherEvents);
  await pressControl(/Choose another event/);
  expect(getCurrentRoute().name).toBe(ROUTES.EVENT_PICKER);
});
