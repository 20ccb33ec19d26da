import {createSearchMatcher, getSearchText} from './search.js';
import {buildLead} from './testing/factories.js';

test.each([
  ['muller', {lastName: 'Müller'}, true],
  ['mueller', {lastName: 'Müller'}, true],
  ['MÜLLER', {lastName: 'Müller'}, true],
  ['müller', {lastName: 'Mueller'}, true],
  ['lodz', {city: 'Łódź'}, true],
  ['strasse', {street: 'Hafenstraße 1'}, true],
  ['probe alex', {firstName: 'Alex'}, true],
  ['Probe, Alex', {firstName: 'Alex'}, true],
  ['3000012', {phone: '+49 30 000-12'}, true],
  ['probe sam', {firstName: 'Alex'}, false],
  ['.*', {}, false],
])('the query %j on %j matches: %s', (query, fields, expected) => {
  expect(createSearchMatcher(query)(getSearchText(buildLead(fields)))).toBe(expected);
});
