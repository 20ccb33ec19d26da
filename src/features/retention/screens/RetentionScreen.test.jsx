import {RETENTION_PERIODS} from '@fairjot/domain';
import {screen} from '@testing-library/react-native';
import {buildSnapshot} from '../../../app/testing/factories';
import {buildErrorResponse, mockHttp} from '../../../app/testing/mockHttp';
import {mockTeamServer} from '../../../app/testing/mockTeamServer';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import RetentionScreen from './RetentionScreen';

const COUNTS_BY_PERIOD = {
  90: {leadCount: 1200, attendeeCount: 30},
  180: {leadCount: 1, attendeeCount: 0},
};
const STATUS = {
  periods: RETENTION_PERIODS.map(retentionDays => ({
    retentionDays,
    ...(COUNTS_BY_PERIOD[retentionDays] ?? {leadCount: 0, attendeeCount: 0}),
  })),
  isNoticeDue: false,
  announcedErasure: null,
};

async function renderRetention({retentionDays = null, status, isEmailConfirmed = true} = {}) {
  const snapshot = buildSnapshot({team: {retentionDays}});
  snapshot.members = snapshot.members.map(member => ({...member, isEmailConfirmed}));
  const http = mockHttp();
  const {savedBodies} = mockTeamServer(http, snapshot);
  http.respondTo('GET', '/retention', {data: {...STATUS, ...status}});
  return {savedBodies, ...(await renderScreen(RetentionScreen, {snapshot, http}))};
}

async function choosePeriod(label) {
  await pressControl(/^Retention period/);
  await pressControl(label, 'radio');
}

test('starts without a limit', async () => {
  await renderRetention();

  expect(await screen.findByText('Nothing is erased automatically')).toBeOnTheScreen();
});

test.each(['Affects 1,200 leads and 30 people on visitor lists', 'Affects 1 lead'])(
  'a period says “%s”',
  async text => {
    await renderRetention();

    await pressControl(/^Retention period/);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

test('warns of what a chosen period erases', async () => {
  await renderRetention();

  await choosePeriod('180 days');

  expect(await screen.findByRole('alert')).toHaveTextContent(/1 lead for good, 14 days after/);
});

test.each([
  ['1 year', 365],
  ['No limit', null],
])('saves the period %s', async (label, retentionDays) => {
  const {savedBodies} = await renderRetention({retentionDays: 90});

  await choosePeriod(label);
  await pressControl('Save');

  expect(savedBodies).toEqual([{retentionDays}]);
});

test('says when an announced erasure starts', async () => {
  const announcedErasure = {noticeSentAt: '2027-03-01T12:00:00Z', startsAt: '2027-03-15T12:00:00Z'};
  await renderRetention({retentionDays: 90, status: {announcedErasure}});

  expect(await screen.findByText(/next erasure is on 15 Mar 2027/)).toBeOnTheScreen();
});

test('says that the notice has not gone out', async () => {
  await renderRetention({retentionDays: 90, status: {isNoticeDue: true}});

  expect(await screen.findByText(/has not gone out yet/)).toBeOnTheScreen();
});

test('leads to the confirmation while no admin can get the notice', async () => {
  const {getCurrentRoute} = await renderRetention({retentionDays: 90, isEmailConfirmed: false});

  await pressControl(/until an admin has confirmed/);

  expect(getCurrentRoute().name).toBe(ROUTES.ACCOUNT_EMAIL);
});

test('offers no period while offline', async () => {
  await renderScreen(RetentionScreen, {isOnline: false});

  expect(await screen.findByRole('heading', {name: 'Offline'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Retention period/})).not.toBeOnTheScreen();
});

test('loads the counts again after a failure', async () => {
  const http = mockHttp();
  http.respondTo('GET', '/retention', buildErrorResponse(500, 'INTERNAL_ERROR'));
  await renderScreen(RetentionScreen, {http});
  http.respondTo('GET', '/retention', {data: STATUS});

  await pressControl('Try again');

  expect(await screen.findByRole('button', {name: /^Retention period/})).toBeOnTheScreen();
});
