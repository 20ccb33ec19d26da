import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {buildQuestions, buildSnapshot, COLLEAGUE, CURRENT_EVENT} from '../app/testing/factories';
import {mockHttp} from '../app/testing/mockHttp';
import {renderScreen} from '../app/testing/renderScreen';
import {selectTargets} from './state/teamSelectors';
import {useEventGuide} from './useEventGuide';

const PAST_EVENT = {...CURRENT_EVENT, id: 'past', archived: true};
const omittingSnapshot = buildSnapshot({
  events: [CURRENT_EVENT, {...PAST_EVENT, omittedQuestionCount: 1}],
});
const includingSnapshot = buildSnapshot({
  events: [CURRENT_EVENT, PAST_EVENT],
  questions: buildQuestions({eventId: PAST_EVENT.id, text: 'Budget?'}),
});

function PastGuide() {
  const {questions, error} = useEventGuide(PAST_EVENT.id);
  return <Text>{error?.code ?? questions[0]?.text}</Text>;
}

function renderOnline() {
  const http = mockHttp();
  http.respondTo('GET', '/team', ({params}) => ({
    data: params.eventIds.includes(PAST_EVENT.id) ? includingSnapshot : omittingSnapshot,
  }));
  return renderScreen(PastGuide, {snapshot: omittingSnapshot, http});
}

test('loads the guide of a past event', async () => {
  await renderOnline();
  expect(await screen.findByText('Budget?')).toBeOnTheScreen();
});

test('reports why a guide that was never loaded is missing', async () => {
  await renderScreen(PastGuide, {snapshot: omittingSnapshot});
  expect(await screen.findByText('NETWORK_UNREACHABLE')).toBeOnTheScreen();
});

test('keeps a loaded guide offline, after a restart', async () => {
  const {session, platform} = await renderOnline();
  await screen.findByText('Budget?');
  await act(() => session.close());
  screen.unmount();

  await renderScreen(PastGuide, {snapshot: omittingSnapshot, platform, isOnline: false});

  expect(screen.getByText('Budget?')).toBeOnTheScreen();
});

test('reloads a kept guide before it builds a save on it', async () => {
  const {session, http} = await renderOnline();
  await screen.findByText('Budget?');
  await act(() => session.saveTeamChange({data: omittingSnapshot}));
  http.respondTo('PUT', '/', {data: omittingSnapshot});
  http.requests.length = 0;

  await act(() => session.saveConfiguration(() => ({method: 'put', url: '/criteria', body: {}})));

  expect(http.requests.map(({method}) => method)).toEqual(['GET', 'PUT']);
});

test("drops a past event's targets of colleagues once they are hidden from the member", async () => {
  const targets = [{eventId: PAST_EVENT.id, memberId: COLLEAGUE.id, metric: 'leads', goal: 5}];
  const snapshot = {...includingSnapshot, targets};
  const {session, getState} = await renderScreen(PastGuide, {snapshot, isOnline: false});
  const data = buildSnapshot({
    role: 'member',
    team: {memberFiguresAudience: 'admins'},
    events: omittingSnapshot.events,
  });

  await act(() => session.saveTeamChange({data}));

  expect(selectTargets(getState())).toEqual([]);
});
