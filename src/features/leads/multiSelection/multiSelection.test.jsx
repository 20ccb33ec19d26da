import {MAX_SELECTED_LEADS} from '@fairjot/domain';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildLead, buildSnapshot, COLLEAGUE} from '../../../app/testing/factories';
import {listOperations, receiveLead} from '../../../app/testing/leadChanges';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import {buildRecipient} from '../../forwarding/testing/factories';
import {buildTemplate} from '../../mail/testing/factories';
import LeadRowContent from '../components/LeadRowContent';
import FilteredLeadsScreen from '../screens/FilteredLeadsScreen';
import LeadsScreen from '../screens/LeadsScreen';

jest.mock('../components/LeadRowContent', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../components/LeadRowContent').default),
}));

const anna = buildLead({firstName: 'Anna', email: 'anna@probe.example', nextStep: 'Call'});
const ben = buildLead({firstName: 'Ben', email: 'ben@probe.example'});
const cem = buildLead({firstName: 'Cem', email: ''});

async function startSelection({leads = [anna, ben, cem], recipients = [buildRecipient()]} = {}) {
  const snapshot = buildSnapshot({recipients, templates: [buildTemplate()]});
  const result = await renderScreen(LeadsScreen, {leads, snapshot, isOnline: false});
  await pressControl('Select leads');
  return result;
}

function listPayloadsByLeadId(state) {
  return Object.fromEntries(listOperations(state).map(({leadId, payload}) => [leadId, payload]));
}

test('a long press starts the selection with that lead', async () => {
  await renderScreen(LeadsScreen, {leads: [anna, ben]});

  await act(async () => fireEvent(screen.getByRole('button', {name: /Anna/}), 'longPress'));

  expect(screen.getByRole('checkbox', {checked: true})).toHaveTextContent(/Anna/);
});

test('a tick renders only its own row', async () => {
  await startSelection();
  LeadRowContent.mockClear();

  await pressControl(/Ben/, 'checkbox');

  expect(LeadRowContent.mock.calls.map(([{lead}]) => lead.id)).toEqual([ben.id]);
});

test('a lead that a colleague deletes leaves the selection', async () => {
  const {session} = await startSelection();
  await pressControl('Select all');

  await receiveLead(session, {...ben, deleted: true, deletedAt: ben.createdAt});

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

test('refuses more leads than the limit', async () => {
  await startSelection({leads: Array.from({length: MAX_SELECTED_LEADS + 1}, () => buildLead())});

  await pressControl('Select all');

  expect(screen.getByText('Select up to 200 leads at a time.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Assign'})).toBeDisabled();
});

test('offers no forwarding in a team without recipients', async () => {
  await startSelection({recipients: []});

  expect(screen.queryByRole('button', {name: 'Forward'})).toBeNull();
});

test('is available in the leads of a figure', async () => {
  const params = {title: 'All', filters: {}};
  await renderScreen(FilteredLeadsScreen, {params, leads: [anna, ben], isOnline: false});
  await pressControl('Select leads');

  await pressControl('Select all');

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

test('forwards the ticked leads', async () => {
  const {getState} = await startSelection();
  await pressControl(/Anna/, 'checkbox');
  await pressControl(/Cem/, 'checkbox');
  await pressControl('Forward');

  await pressControl('Forward 2 leads');

  expect(Object.keys(listPayloadsByLeadId(getState())).sort()).toEqual([anna.id, cem.id].sort());
});

test("assigns the ticked leads, and keeps each one's own step", async () => {
  const {getState} = await startSelection({leads: [anna, ben]});
  await pressControl('Select all');
  await pressControl('Assign');
  await pressControl(/Assigned to/);
  await pressControl(COLLEAGUE.displayName, 'radio');

  await pressControl('Save');

  expect(listPayloadsByLeadId(getState())).toMatchObject({
    [anna.id]: {fields: {assigneeId: COLLEAGUE.id, nextStep: 'Call'}},
    [ben.id]: {fields: {assigneeId: COLLEAGUE.id, nextStep: ''}},
  });
});

test('mails each ticked lead with an address its own text', async () => {
  const {getState} = await startSelection();
  await pressControl('Select all');
  await pressControl('Send material');

  await pressControl('Send 2 emails');

  expect(listPayloadsByLeadId(getState())).toEqual({
    [anna.id]: expect.objectContaining({toEmail: anna.email, subject: 'Good to meet you, Anna'}),
    [ben.id]: expect.objectContaining({toEmail: ben.email, subject: 'Good to meet you, Ben'}),
  });
});

test('says which leads get no mail', async () => {
  await startSelection();
  await pressControl('Select all');

  await pressControl('Send material');

  expect(screen.getByText(/1 lead without an email address/)).toBeOnTheScreen();
});

test('ends with a saved action', async () => {
  await startSelection();
  await pressControl('Select all');
  await pressControl('Assign');

  await pressControl('Save');

  expect(screen.queryByRole('checkbox', {name: /Anna/})).toBeNull();
});
