import {getHomeTimeZone} from './followUpMails.js';

test.each([
  [['America/Los_Angeles', 'Europe/Berlin', 'Europe/Berlin'], 'Europe/Berlin'],
  [['Europe/Vienna', 'Europe/Berlin'], 'Europe/Berlin'],
  [[], 'UTC'],
])('finds the home time zone of events in %j', (timeZones, expected) => {
  expect(getHomeTimeZone(timeZones.map(timeZone => ({timeZone})))).toBe(expected);
});
