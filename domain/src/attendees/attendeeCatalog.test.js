import {buildCatalog, getLastNames, repeatPerson} from '../testing/attendees.js';
import {MAX_ATTENDEE_RESULT_COUNT, searchAttendees} from './attendeeCatalog.js';

describe('search', () => {
  const findLastNames = (people, query) =>
    getLastNames(searchAttendees(buildCatalog(people), query));

  test.each(['müller jö', 'MUELLER', 'muller', 'nordl', 'jm@probe', 'k-4711', '0815', 'lena'])(
    'finds a person among others by %s',
    query => {
      const person = {
        firstName: 'Jörg',
        lastName: 'Müller',
        company: 'Nordlicht',
        email: 'jm@probe.example',
        customerNumber: 'K-4711',
        accountOwner: 'Lena Fischer',
        badgeCode: '990815',
      };
      const others = repeatPerson(70, {lastName: 'Other'});

      expect(findLastNames([...others, person, ...others], query)).toEqual(['Müller']);
    },
  );

  test('needs all words in one person', () => {
    const people = [
      {firstName: 'Alex', lastName: 'Olsen'},
      {firstName: 'Kim', lastName: 'Probe'},
    ];

    expect(findLastNames(people, 'alex probe')).toEqual([]);
  });

  test('lists a name that starts with the query before many that contain it', () => {
    const people = [...repeatPerson(200, {lastName: 'Amberger'}), {lastName: 'Berg'}];

    expect(findLastNames(people, 'berg').slice(0, 2)).toEqual(['Berg', 'Amberger']);
  });

  test.each([
    [MAX_ATTENDEE_RESULT_COUNT, false],
    [MAX_ATTENDEE_RESULT_COUNT + 1, true],
  ])('tells whether %i matches exceed the limit', (count, hasMore) => {
    const result = searchAttendees(buildCatalog(repeatPerson(count, {lastName: 'Probe'})), 'pro');

    expect([result.attendees.length, result.hasMore]).toEqual([MAX_ATTENDEE_RESULT_COUNT, hasMore]);
  });
});
