import {buildLead, COLLEAGUE, CURRENT_MEMBER} from '../../app/testing/factories';
import {filterLeads, NO_FILTERS, searchLeads, sortLeads} from './listQuery';

const criteria = [{id: 'budget', name: 'Budget', weight: 1}];
const context = {memberId: CURRENT_MEMBER.id, criteria};
const createRatings = stars => [{criterionId: 'budget', criterionName: 'Budget', stars}];

describe('searchLeads', () => {
  const mueller = buildLead({firstName: 'Jana', lastName: 'Müller', company: 'Nordwerk'});
  const probe = buildLead({phone: '+49 30 000 00-12'});

  test.each([
    ['muller', mueller],
    ['mueller', mueller],
    ['MÜLLER', mueller],
    ['probe alex', probe],
    ['0000012', probe],
  ])('finds one lead for %j', (query, expectedLead) => {
    expect(searchLeads([mueller, probe], query)).toEqual([expectedLead]);
  });

  test('keeps every lead for a blank query', () => {
    expect(searchLeads([mueller, probe], '  ')).toEqual([mueller, probe]);
  });
});

describe('filterLeads', () => {
  const assigneeId = CURRENT_MEMBER.id;

  test.each([
    [{mine: true}, {}, {ownerId: COLLEAGUE.id}],
    [
      {mine: true},
      {ownerId: COLLEAGUE.id, coCapturerIds: [CURRENT_MEMBER.id]},
      {ownerId: COLLEAGUE.id},
    ],
    [{favorites: true}, {favorite: true}, {}],
    [{minScore: 80}, {ratings: createRatings(4)}, {ratings: createRatings(3)}],
    [{toReview: true}, {isReviewed: false}, {}],
    [{myFollowUps: true}, {assigneeId}, {assigneeId: COLLEAGUE.id}],
    [{myFollowUps: true}, {assigneeId}, {assigneeId, isFollowUpDone: true}],
    [{needsFollowUp: true}, {ratings: createRatings(4)}, {ratings: createRatings(4), assigneeId}],
    [{mine: true, favorites: true}, {favorite: true}, {favorite: true, ownerId: COLLEAGUE.id}],
  ])('keeps only the matching lead for %j (case %#)', (filters, matchingValues, otherValues) => {
    const leads = [buildLead(matchingValues), buildLead(otherValues)];

    expect(filterLeads(leads, {...NO_FILTERS, ...filters}, context)).toEqual([leads[0]]);
  });
});

describe('sortLeads', () => {
  test('puts the highest score first and keeps the order among equals', () => {
    const [first, second, best] = [3, 3, 5].map(stars =>
      buildLead({ratings: createRatings(stars)}),
    );

    expect(sortLeads([first, second, best], 'score', criteria)).toEqual([best, first, second]);
  });

  test('puts the earliest open follow-up first', () => {
    const done = buildLead({dueDate: '2027-04-01', isFollowUpDone: true});
    const later = buildLead({dueDate: '2027-05-01'});
    const earlier = buildLead({dueDate: '2027-04-22'});

    expect(sortLeads([done, later, earlier], 'dueDate', criteria)).toEqual([earlier, later, done]);
  });
});
