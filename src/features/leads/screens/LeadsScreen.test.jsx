import {act, screen} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {
  buildLead,
  buildScan,
  buildSnapshot,
  COLLEAGUE,
  CURRENT_EVENT,
} from '../../../app/testing/factories';
import {receiveLead, receiveRecognition} from '../../../app/testing/leadChanges';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl, typeText} from '../../../app/testing/userActions';
import {SwipeRow} from '../../../design-system';
import {ROUTES} from '../../../navigation/routes';
import {selectLeadById} from '../../../sync';
import {syncFailed} from '../../../sync/state/sessionSlice';
import LeadRowContent from '../components/LeadRowContent';
import LeadsScreen from './LeadsScreen';

// Counts the renders of each row.
jest.mock('../components/LeadRowContent', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../components/LeadRowContent').default),
}));

const probe = buildLead();
const mueller = buildLead({
  firstName: 'Jana',
  lastName: 'Müller',
  company: 'Nordwerk',
  ownerId: COLLEAGUE.id,
});
const leads = [probe, mueller];

const listRenderedLeadIds = () => [
  ...new Set(LeadRowContent.mock.calls.map(([{lead}]) => lead.id)),
];
const getSwipeActions = () => screen.UNSAFE_getByType(SwipeRow).props.actions.filter(Boolean);

async function renderUnpulledEvent(options) {
  const event = {...CURRENT_EVENT, id: createUuid(), name: 'Other Expo'};
  const snapshot = buildSnapshot({events: [CURRENT_EVENT, event]});
  const {session} = await renderScreen(LeadsScreen, {snapshot, ...options});
  await act(() => session.changeEvent(event.id));
  return session;
}

describe('without leads', () => {
  test('leads from the empty state to the scanner', async () => {
    const {getCurrentRoute} = await renderScreen(LeadsScreen);
    expect(screen.getByText('No leads yet – scan a card')).toBeOnTheScreen();

    await pressControl('Scan a card');

    expect(getCurrentRoute().name).toBe(ROUTES.SCAN);
  });

  test('shows a skeleton until the first pull', async () => {
    await renderUnpulledEvent();

    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
  });

  test('does not claim that the event is empty while offline', async () => {
    await renderUnpulledEvent({isOnline: false});

    expect(screen.getByText('Your team’s leads aren’t here yet')).toBeOnTheScreen();
  });

  test('offers a retry when the first pull fails', async () => {
    const session = await renderUnpulledEvent();

    act(() => session.store.dispatch(syncFailed('INTERNAL_ERROR')));

    expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
  });
});

describe('rows', () => {
  test('names the owner', async () => {
    await renderScreen(LeadsScreen, {leads: [mueller]});

    expect(screen.getByText('Tom Berger ·')).toBeOnTheScreen();
  });

  test('names a deleted account as a former member', async () => {
    await renderScreen(LeadsScreen, {leads: [buildLead({ownerId: createUuid()})]});

    expect(screen.getByText('Former member ·')).toBeOnTheScreen();
  });

  test.each([
    ['pending', 'Waiting to be read'],
    ['failed', 'Couldn’t be read'],
    ['done', 'No name found'],
  ])('shows the state of an unnamed scan whose recognition is %s', async (ocrStatus, text) => {
    await renderScreen(LeadsScreen, {leads: [buildScan({ocrStatus})]});

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test.each([
    [ROUTES.LEAD_DETAIL, true],
    [ROUTES.LEAD_EDIT, false],
  ])('opens %s when isReviewed is %s', async (name, isReviewed) => {
    const lead = buildLead({isReviewed});
    const {getCurrentRoute} = await renderScreen(LeadsScreen, {leads: [lead]});

    await pressControl(/^Alex Probe/);

    expect(getCurrentRoute()).toMatchObject({name, params: {leadId: lead.id}});
  });

  test.each([
    [ROUTES.LEAD_DETAIL, undefined],
    [ROUTES.LEAD_EDIT, 'toReview'],
  ])('opens %s with the filter %s when a saved lead was read later', async (name, filter) => {
    const scan = buildScan({isReviewed: true});
    const {session, getCurrentRoute} = await renderScreen(LeadsScreen, {
      leads: [scan],
      params: {filter},
    });
    await receiveRecognition(session, scan, {lastName: 'Probe'});

    await pressControl(/^Probe/);

    expect(getCurrentRoute().name).toBe(name);
  });

  test('shows a star on a favorite only', async () => {
    await renderScreen(LeadsScreen, {leads: [probe, {...mueller, favorite: true}]});

    expect(screen.getAllByRole('img', {name: 'Favorite'})).toHaveLength(1);
  });

  test('marks a favorite with the swipe action', async () => {
    const {getState} = await renderScreen(LeadsScreen, {leads: [probe]});

    await act(getSwipeActions()[0].onPress);

    expect(selectLeadById(getState(), probe.id).favorite).toBe(true);
  });

  test('renders only the row of a lead that the user changes', async () => {
    const {session} = await renderScreen(LeadsScreen, {leads});
    const payload = {fields: {favorite: true}};
    LeadRowContent.mockClear();

    await act(() => session.saveChanges([{op: 'lead.update', leadId: probe.id, payload}]));

    expect(listRenderedLeadIds()).toEqual([probe.id]);
  });

  test('renders only the row of a lead that a pull changes', async () => {
    const {session} = await renderScreen(LeadsScreen, {leads});
    LeadRowContent.mockClear();

    await receiveLead(session, {...mueller, title: 'CTO'});

    expect(listRenderedLeadIds()).toEqual([mueller.id]);
  });

  test('renders no row while another screen covers the list', async () => {
    const {session} = await renderScreen(LeadsScreen, {leads});
    await pressControl('Add a lead');
    LeadRowContent.mockClear();

    await receiveLead(session, {...mueller, title: 'CTO'});

    expect(listRenderedLeadIds()).toEqual([]);
  });

  test('offers a member no delete action on a colleague’s lead', async () => {
    await renderScreen(LeadsScreen, {leads: [mueller], snapshot: buildSnapshot({role: 'member'})});

    expect(getSwipeActions().map(({label}) => label)).toEqual(['Favorite', 'Follow up']);
  });
});

describe('search and filters', () => {
  test('narrows the list to the search', async () => {
    await renderScreen(LeadsScreen, {leads});

    await typeText('Search leads', 'mueller');

    expect(screen.getByText('Jana Müller')).toBeOnTheScreen();
    expect(screen.queryByText('Alex Probe')).not.toBeOnTheScreen();
  });

  test('narrows the list to a filter', async () => {
    await renderScreen(LeadsScreen, {leads});

    await pressControl('Mine', 'checkbox');

    expect(screen.getByText('Alex Probe')).toBeOnTheScreen();
    expect(screen.queryByText('Jana Müller')).not.toBeOnTheScreen();
  });

  test('clears the search and the filters from the no-results state', async () => {
    await renderScreen(LeadsScreen, {leads});
    await pressControl('Favorites', 'checkbox');
    await typeText('Search leads', 'nobody');

    await pressControl('Show all leads');

    expect(screen.getByText('Alex Probe')).toBeOnTheScreen();
  });

  test('applies the filter of the route', async () => {
    await renderScreen(LeadsScreen, {leads: [probe, buildScan()], params: {filter: 'toReview'}});

    expect(screen.getByRole('checkbox', {name: 'To review: 1'})).toBeChecked();
    expect(screen.queryByText('Alex Probe')).not.toBeOnTheScreen();
  });
});

describe('header', () => {
  afterEach(() => Date.now.mockRestore());

  test.each([
    ['2027-04-19T22:30:00Z', 'Industry Expo · Day 2'],
    ['2027-04-22T08:00:00Z', 'Industry Expo'],
  ])('counts the day in the event’s time zone at %s', async (now, subtitle) => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(now));
    await renderScreen(LeadsScreen);

    expect(screen.getByRole('button', {name: subtitle})).toBeOnTheScreen();
  });
});

test('says so when no scan is left to review', async () => {
  await renderScreen(LeadsScreen, {leads: [buildLead()], params: {filter: 'toReview'}});

  expect(await screen.findByText('Every scan is checked')).toBeOnTheScreen();
});
