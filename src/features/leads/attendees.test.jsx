import {screen} from '@testing-library/react-native';
import {buildLead, buildScan} from '../../app/testing/factories';
import {receiveRecognition} from '../../app/testing/leadChanges';
import {renderScreen} from '../../app/testing/renderScreen';
import {pressControl, typeText} from '../../app/testing/userActions';
import {ROUTES} from '../../navigation/routes';
import {selectLeadById} from '../../sync';
import {announceList, loadAttendees} from '../attendees/testing/loadAttendees';
import LeadDetailScreen from './screens/LeadDetailScreen';
import LeadEditScreen from './screens/LeadEditScreen';
import LeadsScreen from './screens/LeadsScreen';

const NAME = {firstName: 'Kim', lastName: 'Olsen', company: 'Veltron'};
const ATTENDEE = {
  ...NAME,
  title: 'Buyer',
  email: 'kim@veltron.example',
  badgeCode: '4711',
  note: 'Renewal in May',
  customerNumber: 'K-2041',
  accountOwner: 'Robin Sommer',
};

async function renderWithList(Screen, lead) {
  const result = await renderScreen(Screen, {leads: [lead], params: {leadId: lead.id}});
  await loadAttendees(result.session, [ATTENDEE]);
  return result;
}

/** Returns a function that presses Save and resolves to the stored lead. */
async function renderScan(recognizedFields) {
  const scan = buildScan();
  const {session, getState} = await renderWithList(LeadEditScreen, scan);
  await receiveRecognition(session, scan, recognizedFields);
  return async () => {
    await pressControl('Save');
    return selectLeadById(getState(), scan.id);
  };
}

describe('a scan that matches', () => {
  test.each([
    ['badge', {badgeCode: 'https://expo.example/v/4711'}],
    ['name and company', NAME],
  ])('is filled in by its %s', async (name, fields) => {
    const saveLead = await renderScan(fields);

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(ATTENDEE.email);
    expect(await saveLead()).toMatchObject({...NAME, email: ATTENDEE.email});
  });

  test('names the filled fields', async () => {
    await renderScan(NAME);

    expect(screen.getByText('Filled in from the list: Job title, Email')).toBeOnTheScreen();
  });

  test("keeps the card's values", async () => {
    const saveLead = await renderScan({...NAME, title: 'Head of Purchasing'});

    expect((await saveLead()).title).toBe('Head of Purchasing');
  });

  test('records a filled field that the member clears', async () => {
    const saveLead = await renderScan(NAME);

    await typeText('Job title', '');

    expect(await saveLead()).toMatchObject({title: '', fieldWrites: {title: expect.anything()}});
  });
});

test("shows the list's note, customer number and account owner on the lead", async () => {
  await renderWithList(LeadDetailScreen, buildLead(NAME));

  expect(screen.getAllByText(/Renewal in May|K-2041|Robin Sommer/)).toHaveLength(3);
});

test("drops the list's note with the list", async () => {
  const {session} = await renderWithList(LeadDetailScreen, buildLead(NAME));

  await announceList(session, 0);

  expect(screen.queryByText(ATTENDEE.note)).toBeNull();
});

test('opens the Expected view from the Leads tab', async () => {
  const {getCurrentRoute} = await renderWithList(LeadsScreen, buildLead());

  await pressControl(/1 person on the visitor list/);

  expect(getCurrentRoute().name).toBe(ROUTES.ATTENDEES);
});

test('shows nothing of lists for an event without one', async () => {
  await renderScreen(LeadsScreen, {leads: [buildLead()]});

  expect(screen.queryByRole('button', {name: /visitor list/})).toBeNull();
});
