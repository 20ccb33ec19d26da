import {createAnswerPayload} from './answers.js';
import {createHourFormatter} from './dates.js';
import {
  calculateChangePercent,
  calculateCostPerLead,
  countAnswers,
  countByHour,
  countLeads,
  countScoreBands,
  createDayLimitFilters,
  getEventDayNumber,
  listEarlierEvents,
} from './eventResults.js';
import {createInitialOptions} from './questions.js';
import {buildLead} from './testing/factories.js';

const EVENT = {startDate: '2027-04-19', endDate: '2027-04-21'};
const [yes, no] = [true, false].map(value => ({id: value, label: value}));
const [pumps, valves, seals] = createInitialOptions(['Pumps', 'Valves', 'Seals']);
const project = {id: 'project', text: 'Project?', type: 'yesno'};
const products = {id: 'products', text: 'Products?', type: 'multi', options: [pumps, valves]};
const urgency = {
  id: 'urgency',
  text: 'Urgency',
  type: 'scale',
  condition: {questionId: project.id, values: [true]},
};
const remark = {id: 'remark', text: 'Remark', type: 'text'};

const buildAnsweredLead = (...pairs) =>
  buildLead({answers: pairs.map(pair => createAnswerPayload(...pair))});
const listBars = ({bars}) => bars.map(({label, count}) => [label, count]);

test('counts each lead in one score band, and an unrated one apart', () => {
  const ratedLeads = [5, 4, 3, 1].map(stars => buildLead({ratings: [{criterionId: 'fit', stars}]}));

  const bands = countScoreBands([...ratedLeads, buildLead()], [{id: 'fit', weight: 1}]);

  expect(bands.map(({count}) => count)).toEqual([2, 1, 0, 1, 1]);
});

test("counts by the event's hours, without gaps", () => {
  const leads = ['07:10', '07:50', '09:00'].map(time =>
    buildLead({createdAt: `2027-04-20T${time}:00Z`}),
  );

  expect(countByHour(leads, createHourFormatter('Europe/Berlin'))).toEqual([
    {filters: {hour: 9}, count: 2},
    {filters: {hour: 10}, count: 0},
    {filters: {hour: 11}, count: 1},
  ]);
});

describe('countAnswers', () => {
  test('counts each selected option, and lists a removed one last', () => {
    const leads = [[seals, pumps], [pumps]].map(options => buildAnsweredLead([products, options]));

    expect(listBars(countAnswers(leads, [products])[0])).toEqual([
      ['Pumps', 2],
      ['Valves', 0],
      ['Seals', 1],
    ]);
  });

  test('leaves out a withdrawn answer', () => {
    const leads = [buildAnsweredLead([project, [no]], [urgency, 4])];

    expect(countAnswers(leads, [project, urgency])[1].count).toBe(0);
  });

  test('counts a text question without bars', () => {
    const leads = [buildAnsweredLead([remark, 'Call back'])];

    expect(countAnswers(leads, [remark])).toMatchObject([{count: 1, bars: []}]);
  });

  test('gives each figure the filters that match its leads', () => {
    const removedQuestion = {id: 'removed', text: 'Budget?', type: 'yesno'};
    const questions = [project, products, urgency, remark];
    const leads = [
      buildAnsweredLead([project, [yes]], [urgency, 4], [remark, 'Call back']),
      buildAnsweredLead([project, [no]], [urgency, 4], [products, [pumps, seals]]),
      buildAnsweredLead([products, [{id: 'addedAgain', label: 'Seals'}]], [removedQuestion, [yes]]),
      buildAnsweredLead([{...removedQuestion, text: 'Any budget?'}, [yes]]),
    ];

    const figures = countAnswers(leads, questions).flatMap(tally => [tally, ...tally.bars]);

    expect(figures).toMatchObject(
      figures.map(({filters}) => countLeads(leads, filters, {questions})),
    );
  });
});

test.each([
  ['2027-04-18', null],
  ['2027-04-19', 1],
  ['2027-04-21', 3],
  ['2027-04-22', null],
])('gives %s the day number %s', (day, expectedNumber) => {
  expect(getEventDayNumber(EVENT, day)).toBe(expectedNumber);
});

test("limits the leads to the end of an event's second day", () => {
  expect(createDayLimitFilters(EVENT, 2)).toEqual({toDay: '2027-04-20'});
});

test('lists the earlier events, the most recent one first', () => {
  const [oldest, previous, next] = [2025, 2026, 2028].map(year => ({startDate: `${year}-04-19`}));

  expect(listEarlierEvents([oldest, next, EVENT, previous], EVENT)).toEqual([previous, oldest]);
});

test.each([
  [148, 132, 12],
  [50, 100, -50],
  [5, 0, null],
])('gives %i against %i the change %s', (count, baseCount, expectedPercent) => {
  expect(calculateChangePercent(count, baseCount)).toBe(expectedPercent);
});

test.each([
  [1000, 8, 125],
  [1000, 0, null],
  [null, 8, null],
])('divides the cost %s by %i leads', (cost, leadCount, expectedCost) => {
  expect(calculateCostPerLead({cost}, leadCount)).toBe(expectedCost);
});
