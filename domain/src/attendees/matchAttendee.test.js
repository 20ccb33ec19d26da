import {createLead} from '../lead.js';
import {createAttendeeIndex, findAttendee} from './matchAttendee.js';

const UUID = '3f2b8c1e-7a44-4d0b-9c55-0e1d2f3a4b5c';
const JANA = {id: 'jana', firstName: 'Jana', lastName: 'Müller', company: 'Acme GmbH'};

function findAttendeeId(attendees, fields) {
  const lead = {...createLead({id: 'lead'}), ...fields};
  return findAttendee(createAttendeeIndex(attendees), lead)?.id ?? null;
}

describe('by badge code', () => {
  test.each([
    ['the same text', 'K7Q2M9', 'K7Q2M9'],
    ['another letter case', 'k7q2m9', 'K7Q2M9'],
    ['a number that lost its leading zeros', '4711', '004711'],
    ['a number that is printed in groups', '441234', '441.234'],
    ['the end of a URL path', 'K7Q2M9', 'https://fair.example/badge/K7Q2M9/'],
    ['the end of a URL query', 'K7Q2M9', 'https://fair.example/scan?event=1&id=K7Q2M9'],
    ['the last token of a record', '104711', 'Jana^Müller^Acme^104711'],
    ['a leading UUID', UUID, `${UUID}::Jana::Müller`],
    ['a JSON value', 'K7Q2M9', '{"event": "fair", "ticket": "x1", "lead": "K7Q2M9"}'],
  ])('matches %s', (_name, listedCode, badgeCode) => {
    expect(findAttendeeId([{...JANA, badgeCode: listedCode}], {badgeCode})).toBe('jana');
  });

  test('matches the second code', () => {
    const attendee = {...JANA, badgeCode: 'secret', secondBadgeCode: 'K7Q2M9'};
    expect(findAttendeeId([attendee], {badgeCode: 'K7Q2M9'})).toBe('jana');
  });

  test.each([
    ['merge', 'jana'],
    ['conflict', null],
  ])('matches a code that the lead lost in a %s with %s', (reason, expectedId) => {
    const fields = {badgeCode: 'Z9', earlierValues: [{field: 'badgeCode', value: 'A1', reason}]};
    expect(findAttendeeId([{...JANA, badgeCode: 'A1'}], fields)).toBe(expectedId);
  });

  test('does not match a code that two attendees share', () => {
    const attendees = [JANA, {id: 'tom', lastName: 'Berg'}].map(item => ({
      ...item,
      badgeCode: 'A',
    }));
    expect(findAttendeeId(attendees, {badgeCode: 'A'})).toBeNull();
  });

  test('takes precedence over the name', () => {
    const attendees = [JANA, {id: 'tom', lastName: 'Berg', badgeCode: 'A'}];
    expect(findAttendeeId(attendees, {...JANA, badgeCode: 'A'})).toBe('tom');
  });
});

describe('by email address', () => {
  const email = 'office@acme.example';

  test('ignores letter case', () => {
    expect(findAttendeeId([{...JANA, email}], {email: email.toUpperCase()})).toBe('jana');
  });

  test('picks the namesake among attendees who share it', () => {
    const attendees = [JANA, {id: 'tom', lastName: 'Berg'}].map(item => ({...item, email}));
    expect(findAttendeeId(attendees, {email, lastName: 'Berg'})).toBe('tom');
  });

  test('does not match a person of another name', () => {
    expect(findAttendeeId([{...JANA, email}], {email, lastName: 'Berg'})).toBeNull();
  });
});

describe('by name', () => {
  const name = {firstName: 'JANA', lastName: 'Mueller'};

  test('ignores spelling and the legal form', () => {
    expect(findAttendeeId([JANA], {...name, company: 'Acme'})).toBe('jana');
  });

  test.each(['Acmeline', ''])('does not match with the company "%s"', company => {
    expect(findAttendeeId([JANA], {...name, company})).toBeNull();
  });

  test('does not match a lead without any value', () => {
    expect(findAttendeeId([{id: 'acme', company: 'Acme'}], {})).toBeNull();
  });
});
