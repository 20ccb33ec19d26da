import {groupEvents} from './groupEvents';

const NOW = Date.parse('2027-04-21T23:00:00Z');

function buildEvent(startDate, endDate, overrides) {
  return {startDate, endDate, timeZone: 'Europe/Berlin', archived: false, ...overrides};
}

test.each([
  ['running', buildEvent('2027-04-22', '2027-04-23')],
  ['past', buildEvent('2027-04-19', '2027-04-21')],
  ['running', buildEvent('2027-04-19', '2027-04-21', {timeZone: 'America/Chicago'})],
  ['upcoming', buildEvent('2027-04-23', '2027-04-24')],
  ['archived', buildEvent('2027-04-22', '2027-04-23', {archived: true})],
])('assigns the group %s by the day in the time zone of %j', (name, event) => {
  expect(groupEvents([event], NOW)).toEqual([{name, events: [event]}]);
});

test('lists the nearest upcoming event first', () => {
  const [later, sooner] = [
    buildEvent('2027-09-01', '2027-09-02'),
    buildEvent('2027-05-01', '2027-05-02'),
  ];
  expect(groupEvents([later, sooner], NOW)[0].events).toEqual([sooner, later]);
});
