import {addDays, countDaysBetween, createDayFormatter} from './dates.js';

test.each([
  ['Europe/Berlin', '2027-04-19T22:00:00.000Z', '2027-04-20'],
  ['Europe/Berlin', '2027-04-19T21:59:59.999Z', '2027-04-19'],
  ['Asia/Kathmandu', '2027-04-19T18:15:00.000Z', '2027-04-20'],
  ['America/Los_Angeles', '2027-04-20T03:00:00.000Z', '2027-04-19'],
])('in %s dates %s on %s', (timeZone, instant, expected) => {
  expect(createDayFormatter(timeZone)(instant)).toBe(expected);
});

test("uses the device's time zone in place of one that it does not know", () => {
  const localMidnight = new Date(2027, 3, 20);
  expect(createDayFormatter('Europe/Unknown')(localMidnight)).toBe('2027-04-20');
});

test('adds days across a month end', () => {
  expect(addDays('2027-03-27', 5)).toBe('2027-04-01');
});

test('counts days across a change to summer time', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});
