import {createDayFormatter} from '@fairjot/domain';
import {act, screen} from '@testing-library/react-native';
import {buildLead, CURRENT_EVENT} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl, typeText} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import {selectCurrentLeads} from '../../../sync';
import {catalogLoaded, downloadAdvanced} from '../../../sync/state/attendeesSlice';
import {syncFailed} from '../../../sync/state/sessionSlice';
import {announceList, loadAttendees} from '../testing/loadAttendees';
import AttendeesScreen from './AttendeesScreen';

const meetingDate = createDayFormatter(CURRENT_EVENT.timeZone)(Date.now());
const CONTACT = {firstName: 'Kim', lastName: 'Olsen', company: 'Veltron', badgeCode: '4711'};
const KIM = {...CONTACT, note: 'Renewal in May', meetingDate, meetingTime: '14:00'};
const NOOR = {firstName: 'Noor', lastName: 'Haddad', meetingDate, meetingTime: '09:30'};

async function renderList(people, options) {
  const result = await renderScreen(AttendeesScreen, options);
  await loadAttendees(result.session, people);
  return result;
}

async function renderWithoutCopy(action, options) {
  const {session} = await renderScreen(AttendeesScreen, options);
  const list = await announceList(session, 2000);
  await act(() => session.store.dispatch(action(list)));
}

const getTexts = pattern => screen.queryAllByText(pattern).map(({props}) => props.children);

test("lists today's meetings by time", async () => {
  await renderList([KIM, NOOR]);

  expect(getTexts(/^\d\d:\d\d$/)).toEqual(['09:30', '14:00']);
});

test('counts who has come', async () => {
  await renderList([KIM, NOOR], {leads: [buildLead(CONTACT)]});

  expect(screen.getByText('Today · 1 of 2 came')).toBeOnTheScreen();
});

test('marks who has come', async () => {
  await renderList([KIM, NOOR], {leads: [buildLead(CONTACT)]});

  expect(screen.getByRole('button', {name: /Kim Olsen/})).toHaveTextContent(/Came/);
});

test('does not count a deleted lead', async () => {
  await renderList([KIM], {leads: [buildLead({...CONTACT, deleted: true})]});

  expect(screen.getByText('Today · 0 of 1 came')).toBeOnTheScreen();
});

test('searches the list', async () => {
  await renderList([KIM, NOOR]);

  await typeText('Search the visitor list', 'velt');

  expect(getTexts(/Olsen|Haddad/)).toEqual(['Kim Olsen']);
});

test('offers manual entry for somebody who is not listed', async () => {
  const {getCurrentRoute} = await renderList([KIM]);
  await typeText('Search the visitor list', 'probe');

  await pressControl('Enter manually');

  expect(getCurrentRoute().name).toBe(ROUTES.LEAD_EDIT);
});

test('shows the note before it creates a lead', async () => {
  const {getState} = await renderList([KIM]);

  await pressControl(/Kim Olsen/);

  expect(screen.getByText(KIM.note)).toBeOnTheScreen();
  expect(selectCurrentLeads(getState())).toEqual([]);
});

test('starts a lead offline and opens it', async () => {
  const {getState, getCurrentRoute} = await renderList([KIM], {isOnline: false});
  await pressControl(/Kim Olsen/);

  await pressControl('Start a lead');

  const {leadId} = getCurrentRoute().params;
  expect(selectCurrentLeads(getState())).toMatchObject([
    {id: leadId, ...CONTACT, isReviewed: true},
  ]);
});

test('opens the lead of somebody who has come', async () => {
  const lead = buildLead(CONTACT);
  const {getCurrentRoute} = await renderList([KIM], {leads: [lead]});
  await pressControl(/Kim Olsen/);

  await pressControl('Open the lead');

  expect(getCurrentRoute()).toMatchObject({name: ROUTES.LEAD_DETAIL, params: {leadId: lead.id}});
});

test('shows a failed save in the sheet', async () => {
  const {platform} = await renderList([KIM]);
  platform.controls.setStorageWriteError(new Error('Disk full'));
  await pressControl(/Kim Olsen/);

  await pressControl('Start a lead');

  expect(screen.getByRole('alert')).toHaveTextContent(/storage|space/i);
});

test('says that the list was removed', async () => {
  const {session} = await renderList([KIM]);

  await announceList(session, 0);

  expect(screen.getByText('The visitor list was removed')).toBeOnTheScreen();
  expect(screen.queryByText('Kim Olsen')).toBeNull();
});

test('says that a newer list is not on the phone yet', async () => {
  const {session} = await renderList([KIM]);

  await announceList(session, 2);

  expect(screen.getByText(/The list has changed/)).toBeOnTheScreen();
});

test('shows the progress of the first download', async () => {
  await renderWithoutCopy(list => downloadAdvanced({...list, attendeeCount: 1000}));

  expect(screen.getByText('Downloading: 1,000 of 2,000')).toBeOnTheScreen();
});

test('explains a list that is missing offline', async () => {
  await renderWithoutCopy(({eventId}) => catalogLoaded({eventId, catalog: null}), {
    isOnline: false,
  });

  expect(screen.getByText('The list isn’t on this phone yet')).toBeOnTheScreen();
});

test('explains a failed download', async () => {
  await renderWithoutCopy(() => syncFailed('INTERNAL_ERROR'));

  expect(screen.getByText('The visitor list didn’t load')).toBeOnTheScreen();
});
