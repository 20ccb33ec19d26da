import {createLead} from '../lead.js';
import {writeField} from '../leadFields.js';
import {buildLead, commitMerge, commitUpdate, OWNER} from '../testing/factories.js';
import {edit, restoreServer} from '../testing/recovery.js';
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

describe('a value from the list', () => {
  const badgeLead = buildLead({lastName: '', badgeCode: 'A1'});
  const completedLead = {...completeLead(badgeLead, ATTENDEE), version: 2};
  const EARLIER_CITY = {field: 'city', value: 'Kiel', reason: 'list', isOpen: false};

  test('yields to an offline edit without a conflict, and stays restorable', () => {
    expect(commitUpdate(completedLead, {city: 'Ulm'})).toMatchObject({
      city: 'Ulm',
      earlierValues: [EARLIER_CITY],
    });
  });

  test.each([
    ['survivor', () => commitMerge(completedLead, buildLead({lastName: ''}))],
    ['source', () => commitMerge(buildLead({lastName: ''}), completedLead)],
  ])("keeps its origin as the %s's value in a merge", (_role, merge) => {
    expect(commitUpdate(merge(), {city: 'Ulm'}).earlierValues).toMatchObject([EARLIER_CITY]);
  });

  test("returns from its owner's copy after a backup restore", () => {
    const server = restoreServer(badgeLead);
    server.receiveCopy(completedLead, OWNER);
    expect(server.lead).toMatchObject(ATTENDEE);
  });

  test("yields to a member's edit on the restored server", () => {
    const server = restoreServer(badgeLead);
    server.lead = edit(badgeLead, {city: 'Ulm'});
    server.receiveCopy(completedLead, OWNER);
    expect(server.lead).toMatchObject({city: 'Ulm', earlierValues: [EARLIER_CITY]});
  });
});
