import {createLeadSearch, getSearchTexts} from '@fairjot/domain';
import {buildLead} from '../../app/testing/factories';
import {searchLeads, sortLeads} from './listQuery';

const criteria = [{id: 'budget', name: 'Budget', weight: 1}];
const createRatings = stars => [{criterionId: 'budget', criterionName: 'Budget', stars}];

test('searchLeads puts name matches first and keeps the order among equals', () => {
  const [street, other, name, company] = [
    {street: 'Bergstraße 4'},
    {},
    {lastName: 'Bergmann'},
    {company: 'Berg AG'},
  ].map(buildLead);

  const matches = searchLeads([street, other, name, company], createLeadSearch('berg'), lead =>
    getSearchTexts(lead, []),
  );

  expect(matches).toEqual([name, company, street]);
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
