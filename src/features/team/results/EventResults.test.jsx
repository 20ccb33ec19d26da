import {
  addDays,
  createAnswerPayload,
  createDayFormatter,
  createInitialOptions,
  createLeadFilter,
} from '@fairjot/domain';
import {act, screen} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {buildLead, buildSnapshot, CURRENT_EVENT} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import {eventPulled} from '../../../sync/state/leadsSlice';
import TeamScreen from '../screens/TeamScreen';
import {buildLeads} from '../testing/factories';

const TODAY = createDayFormatter('UTC')(Date.now());
const EVENT = {...CURRENT_EVENT, timeZone: 'UTC', startDate: addDays(TODAY, -1), endDate: TODAY};
const EARLIER_EVENT = {
  ...EVENT,
  id: createUuid(),
  name: 'Spring Expo',
  startDate: '2025-04-01',
  endDate: '2025-04-03',
};
const criteria = [{id: 'fit', name: 'Fit', weight: 1}];
const [soon, later] = createInitialOptions(['Soon', 'Later']);
const timing = {
  id: 'timing',
  eventId: EVENT.id,
  order: 0,
  text: 'When?',
  type: 'single',
  options: [soon, later],
  required: true,
  condition: null,
};

function buildReport(stars, option, createdAt) {
  const answers = [createAnswerPayload(timing, [option])];
  return buildLead({ratings: [{criterionId: 'fit', stars}], answers, createdAt});
}

const LEADS = [
  buildReport(5, soon, `${TODAY}T09:10:00.000Z`),
  buildReport(4, soon, `${TODAY}T09:50:00.000Z`),
  buildReport(2, later, `${EVENT.startDate}T09:30:00.000Z`),
  buildLead({createdAt: `${TODAY}T11:00:00.000Z`}),
];

async function renderResults({leads = LEADS, ...snapshotParts} = {}) {
  const snapshot = buildSnapshot({
    events: [EVENT],
    criteria,
    questions: [timing],
    ...snapshotParts,
  });
  const result = await renderScreen(TeamScreen, {leads, snapshot});
  await pressControl('Results', 'tab');
  return result;
}

function countOpenedLeads({params}) {
  const context = {criteria, questions: [timing], timeZone: EVENT.timeZone};
  return LEADS.filter(createLeadFilter(params.filters, context)).length;
}

test.each([
  ['4 leads', 4],
  ['Score 75+: 2', 2],
  ['Complete: 75%', 3],
  ['9:00–10:00: 2 leads', 2],
  ['Score 25–49: 1 lead', 1],
  ['Not rated: 1 lead', 1],
  ['3 answers', 3],
  ['Soon: 2 leads', 2],
])('the figure "%s" opens %i leads', async (name, expectedCount) => {
  const {getCurrentRoute} = await renderResults();

  await pressControl(name);

  expect(countOpenedLeads(getCurrentRoute())).toBe(expectedCount);
});

test('counts the hours of all days on request', async () => {
  await renderResults();

  await pressControl('All days');

  expect(screen.getByLabelText('9:00–10:00: 3 leads')).toBeOnTheScreen();
});

test('offers to scan a card before the first lead', async () => {
  await renderResults({leads: []});

  expect(screen.getByRole('button', {name: 'Scan a card'})).toBeOnTheScreen();
});

describe('cost per lead', () => {
  test("divides the event's cost", async () => {
    await renderResults({events: [{...EVENT, cost: 1650}]});

    expect(screen.getByLabelText('Per lead: €413')).toBeOnTheScreen();
  });

  test('leads an admin to the event form while the cost is missing', async () => {
    const {getCurrentRoute} = await renderResults();

    await pressControl(/^Add cost/);

    expect(getCurrentRoute()).toMatchObject({name: ROUTES.EVENT_EDIT, params: {eventId: EVENT.id}});
  });

  test('is absent for a member while the cost is missing', async () => {
    await renderResults({role: 'member'});

    expect(screen.queryByText(/Add cost|Per lead/)).toBeNull();
  });
});

describe('comparison', () => {
  const events = [EVENT, EARLIER_EVENT];

  async function renderComparison() {
    const earlierLeads = ['2025-04-02', '2025-04-03'].flatMap(day =>
      buildLeads(2, {eventId: EARLIER_EVENT.id, createdAt: `${day}T10:00:00.000Z`}),
    );
    const result = await renderResults({events, leads: [...LEADS, ...earlierLeads]});
    await act(async () => result.session.store.dispatch(eventPulled(EARLIER_EVENT.id)));
    return result;
  }

  test('counts the earlier event up to the same day', async () => {
    await renderComparison();

    expect(screen.getByText('+100% vs. day 2 of Spring Expo')).toBeOnTheScreen();
  });

  test("opens the earlier event's leads", async () => {
    const {getCurrentRoute} = await renderComparison();

    await pressControl('Leads by the end of day 2, Spring Expo: 2');

    expect(getCurrentRoute().params).toMatchObject({
      eventId: EARLIER_EVENT.id,
      filters: {toDay: '2025-04-02'},
    });
  });

  test('says so when the earlier leads could not be loaded', async () => {
    await renderResults({events});

    expect(await screen.findByText(/^The leads of Spring Expo aren’t/)).toBeOnTheScreen();
  });
});
