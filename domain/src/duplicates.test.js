import {createDuplicateIndex, findDuplicate} from './duplicates.js';
import {buildLead} from './testing/factories.js';

const PERSON = {firstName: 'Alex', lastName: 'Müller', company: 'Probe AG'};

function findAmong(leads, lead) {
  return findDuplicate(createDuplicateIndex(leads), lead);
}

test.each([
  [{email: ' Alex.Probe@Müller-Bau.example '}, {email: 'alex.probe@müller-bau.example'}],
  [PERSON, {firstName: 'ALEX', lastName: 'Mueller', company: 'Probe  AG'}],
])('finds %j to duplicate %j', (fields, otherFields) => {
  const otherLead = buildLead(otherFields);
  expect(findAmong([otherLead], buildLead(fields))).toBe(otherLead);
});

test.each([
  [{email: ''}, {email: ''}],
  [
    {lastName: '', company: 'Probe AG'},
    {lastName: '', company: 'Probe AG'},
  ],
  [PERSON, {...PERSON, firstName: 'Sam'}],
  [PERSON, {...PERSON, company: 'Nord GmbH'}],
])('does not find %j to duplicate %j', (fields, otherFields) => {
  expect(findAmong([buildLead(otherFields)], buildLead(fields))).toBeNull();
});

test('never finds a lead to be its own duplicate', () => {
  const lead = buildLead(PERSON);
  expect(findAmong([lead], lead)).toBeNull();
});

test('skips a dismissed pair from both sides', () => {
  const first = buildLead(PERSON);
  const second = buildLead({...PERSON, distinctLeadIds: [first.id]});
  expect([first, second].map(lead => findAmong([first, second], lead))).toEqual([null, null]);
});
