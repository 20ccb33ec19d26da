import {createLead} from '../lead.js';
import {writeField} from '../leadFields.js';
import {completeLead} from './completeLead.js';

const ATTENDEE = {lastName: 'Müller', company: 'Acme', street: 'Hafenweg 2', city: 'Kiel'};
const EMPTY_LEAD = createLead({id: 'lead'});

test('fills the empty fields', () => {
  expect(completeLead(EMPTY_LEAD, ATTENDEE)).toMatchObject(ATTENDEE);
});

test('keeps a field that has a value', () => {
  expect(completeLead({...EMPTY_LEAD, company: 'Acme Nord'}, ATTENDEE).company).toBe('Acme Nord');
});

test('keeps a field empty that a member has cleared', () => {
  const lead = writeField(EMPTY_LEAD, 'company', '', {memberId: 'member', deviceId: 'device'});
  expect(completeLead(lead, ATTENDEE).company).toBe('');
});

test('adds no part of another address', () => {
  expect(completeLead({...EMPTY_LEAD, city: 'Ulm'}, ATTENDEE).street).toBe('');
});

test('splits the extension from the phone number', () => {
  const lead = completeLead(EMPTY_LEAD, {...ATTENDEE, phone: '0431 5550 x12'});
  expect(lead).toMatchObject({phone: '0431 5550', phoneExtension: '12'});
});

test('returns the same lead when nothing is missing', () => {
  const lead = completeLead(EMPTY_LEAD, ATTENDEE);
  expect(completeLead(lead, ATTENDEE)).toBe(lead);
});
