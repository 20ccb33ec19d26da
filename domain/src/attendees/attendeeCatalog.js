// A visitor list in a device's memory, with the indexes for matching and search.
import {createSearchMatcher, foldSearchText} from '../search.js';
import {foldAccents} from '../text.js';
import {indexAttendee} from './matchAttendee.js';

export const MAX_ATTENDEE_RESULT_COUNT = 50;
// A search tests a block's joined text first, and skips most blocks without a loop over their rows.
const BLOCK_SIZE = 32;
const NAME_FIELDS = ['lastName', 'firstName', 'company'];
const SEARCHED_FIELDS = [
  ...NAME_FIELDS,
  ...['email', 'city', 'customerNumber', 'accountOwner', 'badgeCode', 'secondBadgeCode'],
];

/** Starts with a space, so that a space precedes every word. */
function getSearchLine(attendee, fields) {
  const values = fields.map(field => attendee[field]).filter(Boolean);
  return ` ${foldSearchText(values.join(' '))}`;
}

function createSearchBlock(attendees) {
  const joinLines = fields => attendees.map(attendee => getSearchLine(attendee, fields)).join('\n');
  return {attendees, nameText: joinLines(NAME_FIELDS), fullText: joinLines(SEARCHED_FIELDS)};
}

export function createAttendeeCatalog() {
  return {attendees: [], meetingAttendees: [], attendeeIndex: new Map(), searchBlocks: []};
}

/** Mutates `catalog`, so that a device can build it in short steps. */
export function addToAttendeeCatalog(catalog, attendees) {
  for (const attendee of attendees) {
    catalog.attendees.push(attendee);
    indexAttendee(catalog.attendeeIndex, attendee);
    if (hasMeeting(attendee)) {
      catalog.meetingAttendees.push(attendee);
    }
  }
  for (let index = 0; index < attendees.length; index += BLOCK_SIZE) {
    catalog.searchBlocks.push(createSearchBlock(attendees.slice(index, index + BLOCK_SIZE)));
  }
}

export function hasMeeting({meetingDate, meetingTime}) {
  return Boolean(meetingDate || meetingTime);
}

/** Returns a sorted copy: by `getPrefix`, if given, then by last name, first name and company. */
export function sortAttendees(attendees, getPrefix = () => '') {
  const getName = attendee =>
    NAME_FIELDS.map(field => attendee[field])
      .filter(Boolean)
      .join('\n');
  return attendees
    .map(attendee => ({attendee, key: getPrefix(attendee) + foldAccents(getName(attendee))}))
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
    .map(({attendee}) => attendee);
}

/** Returns the matches of the first blocks, and stops once it has more than the result limit. */
function collectMatches({searchBlocks}, textName, isMatch) {
  const matches = [];
  for (const block of searchBlocks) {
    if (isMatch(block[textName])) {
      const lines = block[textName].split('\n');
      matches.push(...block.attendees.filter((attendee, index) => isMatch(lines[index])));
      if (matches.length > MAX_ATTENDEE_RESULT_COUNT) {
        break;
      }
    }
  }
  return sortAttendees(matches);
}

/** Returns first those whose name or company has words that start with those of `query`. */
export function searchAttendees(catalog, query) {
  const nameMatches = collectMatches(catalog, 'nameText', createSearchMatcher(query, ' '));
  const otherMatches =
    nameMatches.length > MAX_ATTENDEE_RESULT_COUNT
      ? []
      : collectMatches(catalog, 'fullText', createSearchMatcher(query));
  const matches = [...new Set([...nameMatches, ...otherMatches])];
  return {
    attendees: matches.slice(0, MAX_ATTENDEE_RESULT_COUNT),
    hasMore: matches.length > MAX_ATTENDEE_RESULT_COUNT,
  };
}
