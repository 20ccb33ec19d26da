import {buildCatalog, getLastNames, repeatPerson} from '../testing/attendees.js';
import {
  getAttendeeLeadFields,
  groupExpectedAttendees,
  MAX_BROWSED_ATTENDEE_COUNT,
} from './expectedAttendees.js';

describe('Expected view', () => {
  const EVENT = {startDate: '2027-04-19', endDate: '2027-04-21'};

  function listGroups(people, {event = EVENT, arrivedIndexes = []} = {}) {
    const catalog = buildCatalog(people);
    const leadsByAttendee = new Map(arrivedIndexes.map(index => [catalog.attendees[index], {}]));
    return groupExpectedAttendees(catalog, {leadsByAttendee, event, today: '2027-04-20'}).map(
      group => [group.date ?? group.type, ...getLastNames(group)],
    );
  }

  test("orders a day's meetings by time, and one without a time last", () => {
    const people = [
      {lastName: 'Anytime'},
      {lastName: 'Late', meetingTime: '14:00'},
      {lastName: 'Morning', meetingTime: '09:30'},
    ].map(person => ({...person, meetingDate: '2027-04-20'}));

    expect(listGroups(people)).toEqual([['2027-04-20', 'Morning', 'Late', 'Anytime']]);
  });

  test('puts past days after today and the coming days', () => {
    const people = ['19', '21', '20'].map(day => ({lastName: day, meetingDate: `2027-04-${day}`}));

    expect(listGroups(people).map(([, lastName]) => lastName)).toEqual(['20', '21', '19']);
  });

  test('dates a meeting of a one-day event', () => {
    const event = {startDate: '2027-04-20', endDate: '2027-04-20'};

    expect(listGroups([{lastName: 'Probe', meetingTime: '10:00'}], {event})).toEqual([
      ['2027-04-20', 'Probe'],
    ]);
  });

  test('separates those without a meeting by whether they have come', () => {
    const people = ['Olsen', 'Probe', 'Ährens'].map(lastName => ({lastName}));

    expect(listGroups(people, {arrivedIndexes: [1]})).toEqual([
      ['awaited', 'Ährens', 'Olsen'],
      ['arrived', 'Probe'],
    ]);
  });

  test('lists only those who have come from a long list', () => {
    const people = repeatPerson(MAX_BROWSED_ATTENDEE_COUNT + 1, {lastName: 'Probe'});

    expect(listGroups(people, {arrivedIndexes: [0]})).toEqual([['arrived', 'Probe']]);
  });
});

describe('a lead from the list', () => {
  test("takes the contact data and the code, but not the list's own fields", () => {
    const catalog = buildCatalog([{lastName: 'Probe', badgeCode: '4711', note: 'Key account'}]);

    expect(getAttendeeLeadFields(catalog, catalog.attendees[0])).toEqual({
      lastName: 'Probe',
      badgeCode: '4711',
    });
  });

  test('takes no code that two people share', () => {
    const catalog = buildCatalog(['Probe', 'Olsen'].map(lastName => ({lastName, badgeCode: '7'})));

    expect(getAttendeeLeadFields(catalog, catalog.attendees[0])).toEqual({lastName: 'Probe'});
  });
});
