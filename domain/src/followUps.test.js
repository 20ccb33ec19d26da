import {
  countFollowUps,
  findAssignee,
  getFirstWorkdayAfter,
  getFollowUpStatus,
} from './followUps.js';
import {buildLead} from './testing/factories.js';

const TODAY = '2027-04-20';

test.each([
  [{}, 'none'],
  [{nextStep: 'Call'}, 'open'],
  [{dueDate: TODAY}, 'open'],
  [{dueDate: '2027-04-19'}, 'overdue'],
  [{dueDate: '2027-04-19', isFollowUpDone: true}, 'done'],
])('gives %j the status %s', (fields, expected) => {
  expect(getFollowUpStatus(buildLead(fields), TODAY)).toBe(expected);
});

test('treats a removed member’s follow-up as unassigned', () => {
  expect(findAssignee(buildLead({assigneeId: 'tom'}), [{id: 'tom', active: false}])).toBeNull();
});

test.each([
  ['2027-04-21', '2027-04-22'],
  ['2027-04-23', '2027-04-26'],
])('follows a fair that ends on %s up on %s', (endDate, expected) => {
  expect(getFirstWorkdayAfter({endDate})).toBe(expected);
});

test('counts follow-ups, and high scores without one', () => {
  const buildRatings = stars => [{criterionId: 'budget', stars}];
  const leads = [
    {nextStep: 'Call', ratings: buildRatings(5)},
    {dueDate: '2027-04-19'},
    {nextStep: 'Call', isFollowUpDone: true},
    {ratings: buildRatings(4)},
    {ratings: buildRatings(3)},
  ].map(buildLead);
  expect(countFollowUps(leads, [{id: 'budget', weight: 1}], TODAY)).toEqual({
    open: 2,
    overdue: 1,
    done: 1,
    missing: 1,
  });
});
