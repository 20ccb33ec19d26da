import fc from 'fast-check';
import {replaceSortedLeads} from './sortedLeads';

const leadArbitrary = fc.record({
  id: fc.constantFrom(...'abcdefgh'),
  createdAt: fc.constantFrom('2027-04-19', '2027-04-20', '2027-04-21'),
  erased: fc.boolean(),
});

const indexById = leads => new Map(leads.map(lead => [lead.id, lead]));
const getSortKey = ({createdAt, id}) => createdAt + id;

test('any series of changes gives the last state of each lead, newest first', () => {
  const property = fc.property(fc.array(fc.array(leadArbitrary)), batches => {
    const expectedLeads = [...indexById(batches.flat()).values()]
      .filter(lead => !lead.erased)
      .sort((first, second) => getSortKey(second).localeCompare(getSortKey(first)));

    expect(batches.map(indexById).reduce(replaceSortedLeads, [])).toEqual(expectedLeads);
  });
  fc.assert(property, {seed: 21});
});
