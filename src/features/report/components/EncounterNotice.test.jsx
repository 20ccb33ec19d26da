import {act, screen} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {COLLEAGUE, CURRENT_EVENT} from '../../../app/testing/factories';
import {mockHttp} from '../../../app/testing/mockHttp';
import {withLead} from '../../../components';
import {onlineStateChanged} from '../../../sync/state/sessionSlice';
import {renderReportScreen} from '../testing/renderReportScreen';
import EncounterNotice from './EncounterNotice';

const EARLIER_EVENT = {...CURRENT_EVENT, id: createUuid(), name: 'Spring Fair'};
const ENCOUNTER = {
  eventId: EARLIER_EVENT.id,
  ownerId: COLLEAGUE.id,
  createdAt: '2026-04-20T12:00:00.000Z',
};
const MESSAGE = 'Met by Tom Berger at Spring Fair on 20 Apr 2026';

function renderNotice({events = [CURRENT_EVENT, EARLIER_EVENT], isOnline} = {}) {
  const http = mockHttp();
  http.respondTo('POST', '/encounter-search', {data: {encounters: [ENCOUNTER]}});
  const lead = {email: 'alex@probe.example'};
  return renderReportScreen(withLead(EncounterNotice), {lead, snapshot: {events}, http, isOnline});
}

test('says when and by whom the address was met at another event', async () => {
  await renderNotice();
  expect(await screen.findByText(MESSAGE)).toBeOnTheScreen();
});

test('asks once the connection returns', async () => {
  const {session} = await renderNotice({isOnline: false});
  await act(async () => session.store.dispatch(onlineStateChanged(true)));
  expect(await screen.findByText(MESSAGE)).toBeOnTheScreen();
});

test('sends no request in a team with one event', async () => {
  const {http} = await renderNotice({events: [CURRENT_EVENT]});
  expect(http.requests).toEqual([]);
});
