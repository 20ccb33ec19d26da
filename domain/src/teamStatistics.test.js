import {createDayFormatter} from './dates.js';
import {
  calculateProgress,
  countByDay,
  createDailySeries,
  findGoal,
  listContributions,
  parseCost,
  parseGoal,
  rankMembers,
} from './teamStatistics.js';
import {buildLead, TIMESTAMP} from './testing/factories.js';

const EVENT = {startDate: '2027-04-19', endDate: '2027-04-21'};

const buildContributions = memberIds => memberIds.map(memberId => ({memberId}));
const buildMember = (id, active = true) => ({id, active});

describe('listContributions', () => {
  test('credits a lead to its owner at its capture time', () => {
    expect(listContributions([buildLead({ownerId: 'a'})], 'leads')).toEqual([
      {memberId: 'a', timestamp: TIMESTAMP},
    ]);
  });

  test('counts only starred leads as favorites', () => {
    const leads = [buildLead({ownerId: 'a', favorite: true}), buildLead({ownerId: 'b'})];

    expect(listContributions(leads, 'favorites')).toMatchObject([{memberId: 'a'}]);
  });

  test('credits a mail to its sender at its delivery time', () => {
    const mail = {status: 'sent', sentBy: 'b', sentAt: '2027-04-22T08:00:00.000Z'};

    expect(listContributions([buildLead({ownerId: 'a', sentMails: [mail]})], 'mailsSent')).toEqual([
      {memberId: 'b', timestamp: mail.sentAt},
    ]);
  });

  test.each(['queued', 'sending', 'failed'])('does not count a %s mail', status => {
    expect(listContributions([buildLead({sentMails: [{status}]})], 'mailsSent')).toEqual([]);
  });
});

describe('rankMembers', () => {
  test('gives equal counts the same rank', () => {
    const members = ['b', 'c', 'd'].map(id => buildMember(id));

    const rows = rankMembers(buildContributions(['b', 'c', 'c', 'd', 'd']), members);

    expect(rows.map(({member, count, rank}) => [member.id, count, rank])).toEqual([
      ['c', 2, 1],
      ['d', 2, 1],
      ['b', 1, 3],
    ]);
  });

  test('ranks a member without contributions', () => {
    const member = buildMember('a');

    expect(rankMembers([], [member])).toEqual([{member, count: 0, rank: 1}]);
  });

  test('sums removed members and deleted accounts in a last, unranked row', () => {
    const members = [buildMember('a'), buildMember('removed', false)];

    expect(rankMembers(buildContributions(['removed', 'deleted', 'a']), members)).toEqual([
      {member: members[0], count: 1, rank: 1},
      {member: null, count: 2, rank: null},
    ]);
  });
});

test.each([
  ['Europe/Berlin', '2027-04-20'],
  ['America/Los_Angeles', '2027-04-19'],
])('countByDay puts 22:30 UTC in %s on %s', (timeZone, expectedDay) => {
  const contributions = [{timestamp: '2027-04-19T22:30:00.000Z'}];

  expect([...countByDay(contributions, createDayFormatter(timeZone))]).toEqual([[expectedDay, 1]]);
});

describe('createDailySeries', () => {
  const listCounts = series => series.map(point => point.count);

  test('gives a past day without contributions 0', () => {
    expect(listCounts(createDailySeries(new Map(), EVENT, '2027-05-01'))).toEqual([0, 0, 0]);
  });

  test('gives a future day null', () => {
    const series = createDailySeries(new Map([['2027-04-19', 4]]), EVENT, '2027-04-19');

    expect(listCounts(series)).toEqual([4, null, null]);
  });

  test('keeps contributions that a device clock dates in the future', () => {
    const series = createDailySeries(new Map([['2027-04-21', 1]]), EVENT, '2027-04-19');

    expect(listCounts(series)).toEqual([0, null, 1]);
  });

  test('sums the days before and after the event in one point each', () => {
    const countsByDay = new Map([
      ['2026-01-01', 1],
      ['2027-04-18', 2],
      ['2027-04-19', 5],
      ['2027-04-20', 7],
    ]);
    const oneDayEvent = {...EVENT, endDate: EVENT.startDate};

    expect(createDailySeries(countsByDay, oneDayEvent, '2027-05-01')).toEqual([
      {kind: 'before', count: 3},
      {kind: 'day', date: '2027-04-19', count: 5},
      {kind: 'after', count: 7},
    ]);
  });
});

test.each([
  [{}, 20],
  [{eventId: 'other'}, null],
  [{metric: 'favorites'}, null],
  [{memberId: 'a'}, null],
])('findGoal with the query change %j returns %s', (change, expectedGoal) => {
  const query = {eventId: 'event', metric: 'leads', memberId: null};

  expect(findGoal([{...query, goal: 20}], {...query, ...change})).toBe(expectedGoal);
});

test.each([
  [0, 5, 0, false],
  [23, 55, 42, false],
  [999, 1000, 99, false],
  [5, 5, 100, true],
  [66, 60, 110, true],
])('calculateProgress of %i against %i is %i percent', (count, goal, percent, isReached) => {
  expect(calculateProgress(count, goal)).toEqual({percent, isReached});
});

test.each([
  ['1', 1],
  [' 25 ', 25],
  ['10000', 10000],
  ['1.500', 1500],
  ['10,000', 10000],
  ['1\u00a0000', 1000],
  ['', null],
  ['0', null],
  ['10001', null],
  ['2.5', null],
  ['-3', null],
  ['1e3', null],
])('parseGoal reads %j as %s', (text, expectedGoal) => {
  expect(parseGoal(text)).toBe(expectedGoal);
});

test.each([
  ['61000', 61000],
  ['€61,000', 61000],
  ['61.000,00 €', 61000],
  ['61.000,-', 61000],
  ['61,000.50', null],
  ['61k', null],
  ['0', null],
  ['1000000001', null],
])('parseCost reads %j as %s', (text, expectedCost) => {
  expect(parseCost(text)).toBe(expectedCost);
});
