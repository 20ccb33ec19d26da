import {createDayFormatter} from '@fairjot/domain';

const GROUP_NAMES = ['running', 'upcoming', 'past', 'archived'];

function getGroupName(event, now) {
  if (event.archived) {
    return 'archived';
  }
  const today = createDayFormatter(event.timeZone)(now);
  if (today < event.startDate) {
    return 'upcoming';
  }
  return today > event.endDate ? 'past' : 'running';
}

/** Returns the non-empty groups of `eventsByNewest` as `{name, events}`, nearest event first. */
export function groupEvents(eventsByNewest, now) {
  const groupNames = eventsByNewest.map(event => getGroupName(event, now));
  return GROUP_NAMES.map(name => {
    const events = eventsByNewest.filter((_, index) => groupNames[index] === name);
    return {name, events: name === 'upcoming' ? events.reverse() : events};
  }).filter(group => group.events.length > 0);
}
