import {createTombstone} from '../lead.js';
import {buildLead, commitUpdate} from '../testing/factories.js';
import {upgradeLead} from './upgradeLead.js';

test('keeps the values and the field writes of a lead', () => {
  const lead = commitUpdate(buildLead(), {city: 'Bonn'});

  expect(upgradeLead(lead)).toMatchObject({city: 'Bonn', fieldWrites: lead.fieldWrites});
});

test('keeps a tombstone without content', () => {
  const tombstone = createTombstone(buildLead());

  expect(upgradeLead(tombstone)).toEqual(tombstone);
});
