import {getEventPhase} from '@fairjot/domain';

const GROUP_NAMES = ['running', 'upcoming', 'past', 'archived'];

/** Returns the non-empty groups of `eventsByNewest` as `{name, events}`, nearest event first. */
export function groupEvents(eventsByNewest, now) {
  const groupNames = eventsByNewest.map(event => getEventPhase(event, now));
  return GROUP_NAMES.map(name => {
    const events = eventsByNewest.filter((_, index) => groupNames[index] === name);
    return {name, events: name === 'upcoming' ? events.reverse() : events};
  }).filter(group => group.events.length > 0);
}
