import {buildLead} from '../../app/testing/factories';
import {countRetentionDays, getAddressText, getPositionParts} from './leadText';

test('does not repeat the company of a lead without a name', () => {
  expect(getPositionParts(buildLead({firstName: '', lastName: '', title: 'Sales'}))).toEqual([
    'Sales',
  ]);
});

test('leaves the missing parts out of an address', () => {
  expect(getAddressText(buildLead({city: 'Dresden', country: 'Germany'}))).toBe('Dresden\nGermany');
});

test.each([
  ['2027-04-01T10:00:00Z', 30],
  ['2027-04-02T10:00:00Z', 29],
  ['2027-05-03T10:00:00Z', 1],
  ['2027-03-30T10:00:00Z', 30],
])('at %s, a lead deleted on 1 April has %i days left', (now, expectedDayCount) => {
  const lead = {deletedAt: '2027-04-01T10:00:00Z'};

  expect(countRetentionDays(lead, Date.parse(now))).toBe(expectedDayCount);
});
