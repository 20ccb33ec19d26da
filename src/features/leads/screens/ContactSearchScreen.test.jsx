import {createTombstone} from '@fairjot/domain';
import {screen} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {buildLead, buildSnapshot} from '../../../app/testing/factories';
import {buildErrorResponse, mockHttp} from '../../../app/testing/mockHttp';
import {renderScreen} from '../../../app/testing/renderScreen';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import {selectLeadById} from '../../../sync';
import ContactSearchScreen from './ContactSearchScreen';
import LeadDetailScreen from './LeadDetailScreen';

const EMAIL = 'info@probe.example';
const lead = buildLead({email: EMAIL});
const otherEventLead = buildLead({firstName: 'Kim', email: EMAIL, eventId: createUuid()});

function mockServer(matches = [lead, otherEventLead], attendees = []) {
  const http = mockHttp();
  http.respondTo('POST', '/lead-search', {data: {matches, attendees}});
  for (const match of matches) {
    const leads = [createTombstone({...match, version: match.version + 1})];
    http.respondTo('POST', `/leads/${match.id}/erasure`, {data: {leads}});
  }
  return http;
}

async function renderSearch(http = mockServer()) {
  const context = await renderScreen(ContactSearchScreen, {http, leads: [lead]});
  await fillFields({Email: EMAIL});
  await pressControl('Search');
  return context;
}

async function eraseLeads(names) {
  for (const name of names) {
    await pressControl(name, 'checkbox');
  }
  await pressControl('Erase');
  await pressControl('Erase for good');
}

test('erases nothing before a lead is ticked', async () => {
  await renderSearch();

  expect(screen.getByRole('button', {name: 'Erase'})).toBeDisabled();
});

test('erases only the ticked lead', async () => {
  const {http} = await renderSearch();

  await eraseLeads(['Kim Probe']);

  expect(http.requests.map(({url}) => url).filter(url => url.endsWith('/erasure'))).toEqual([
    `/leads/${otherEventLead.id}/erasure`,
  ]);
});

test('removes an erased lead from the device', async () => {
  const {getState} = await renderSearch();

  await eraseLeads(['Alex Probe']);

  expect(selectLeadById(getState(), lead.id)).toBeNull();
});

test('deletes the shared exports for a lead that the device does not hold', async () => {
  const {platform} = await renderSearch();

  await eraseLeads(['Kim Probe']);

  expect(platform.share.deleteSharedFiles).toHaveBeenCalled();
});

test('offers the remaining lead again after a failed erasure', async () => {
  const {http} = await renderSearch();
  http.respondTo('POST', `/leads/${otherEventLead.id}`, buildErrorResponse(500, 'INTERNAL_ERROR'));

  await eraseLeads(['Alex Probe', 'Kim Probe']);

  expect(screen.getByText('Erase 1 lead for good?')).toBeOnTheScreen();
});

test('exports only the ticked lead', async () => {
  const {http} = await renderSearch();
  await pressControl('Kim Probe', 'checkbox');
  await pressControl('Export');

  await pressControl('Create ZIP file');

  expect(http.requests.at(-1)).toMatchObject({
    url: '/contact-exports',
    body: {leadIds: [otherEventLead.id]},
  });
});

test('says that no lead has the address', async () => {
  await renderSearch(mockServer([]));

  expect(screen.getByText('No lead has this address')).toBeOnTheScreen();
});

test('does not report a failed search as an empty one', async () => {
  await renderSearch(mockHttp());

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.queryByText('No lead has this address')).not.toBeOnTheScreen();
});

test('searches at once for the address that it is opened with', async () => {
  await renderScreen(ContactSearchScreen, {http: mockServer(), params: {email: EMAIL}});

  expect(await screen.findByRole('checkbox', {name: 'Kim Probe'})).toBeOnTheScreen();
});

test("a lead's erasure points to the other leads with its address", async () => {
  const {getCurrentRoute} = await renderScreen(LeadDetailScreen, {
    http: mockServer(),
    leads: [lead],
    params: {leadId: lead.id},
  });
  await pressControl(/^More/);
  await pressControl(/^Erase/);

  await pressControl(/^1 other lead has this address/);

  expect(getCurrentRoute()).toMatchObject({name: ROUTES.CONTACT_SEARCH, params: {email: EMAIL}});
});

describe('a person on a visitor list', () => {
  const attendee = {id: createUuid(), firstName: 'Jana', lastName: 'Berg', note: 'Wants a demo'};
  const match = {eventId: lead.eventId, receivedAt: lead.createdAt, attendee};

  test('is shown with what the list holds', async () => {
    await renderSearch(mockServer([], [match]));

    expect(screen.getByText(/Note: Wants a demo/)).toBeOnTheScreen();
  });

  test('can be exported', async () => {
    const {http} = await renderSearch(mockServer([], [match]));
    http.respondTo('POST', '/contact-exports', {status: 409, data: {}});
    await pressControl('Jana Berg', 'checkbox');
    await pressControl('Export');

    await pressControl('Create ZIP file');

    expect(http.requests.at(-1).body).toMatchObject({leadIds: [], attendeeIds: [attendee.id]});
  });

  test('can be erased', async () => {
    const {http} = await renderSearch(mockServer([], [match]));
    http.respondTo('DELETE', `/events/${lead.eventId}/attendees/${attendee.id}`, {
      data: buildSnapshot(),
    });

    await eraseLeads(['Jana Berg']);

    expect(screen.getByText('1 entry erased')).toBeOnTheScreen();
  });

  test('disappears when the server has erased them with their lead', async () => {
    const {http} = await renderSearch(mockServer([lead], [match]));
    http.respondTo('POST', '/lead-search', {data: {matches: [], attendees: []}});

    await eraseLeads(['Alex Probe']);

    expect(screen.queryByRole('checkbox', {name: 'Jana Berg'})).not.toBeOnTheScreen();
  });
});
