import {getEmailKey} from '../contact.js';
import {foldUmlauts} from '../text.js';
import {listAttendeeBadgeKeys, listLeadBadgeCodes, listScannedBadgeKeys} from './badgeKeys.js';

// A key that so many attendees share identifies nobody, and would make an import quadratic.
export const MAX_ATTENDEES_PER_KEY = 50;

function foldName(name = '') {
  return foldUmlauts(name)
    .replace(/[\s.,-]+/g, ' ')
    .trim();
}

function getNameKey({firstName, lastName, company}) {
  return lastName
    ? `name:${foldName(firstName)}\n${foldName(lastName)}`
    : `company:${foldName(firstName)}\n${foldName(company)}`;
}

/** True if one text is the other's first words, as `Acme` is of `Acme GmbH`. */
function sharesLeadingWords(firstText, secondText) {
  const [first, second] = [firstText, secondText].map(text => `${foldName(text)} `);
  return first.startsWith(second) || second.startsWith(first);
}

/** Several people can share an address, such as that of whoever ordered the tickets. */
export function hasCompatibleName(contact, attendee) {
  return ['firstName', 'lastName'].every(
    field =>
      !contact[field] || !attendee[field] || sharesLeadingWords(contact[field], attendee[field]),
  );
}

/** Without a company, two different addresses stand for two people of one name. */
function hasSameEmployer(contact, attendee) {
  return contact.company || attendee.company
    ? sharesLeadingWords(contact.company, attendee.company)
    : !contact.email ||
        !attendee.email ||
        getEmailKey(contact.email) === getEmailKey(attendee.email);
}

function addToGroup(attendeeIndex, key, attendee) {
  const group = attendeeIndex.get(key);
  if (!group) {
    attendeeIndex.set(key, [attendee]);
  } else if (group.at(-1) !== attendee) {
    group.push(attendee);
  }
}

function indexBadges(attendeeIndex, attendee) {
  for (const key of listAttendeeBadgeKeys(attendee)) {
    addToGroup(attendeeIndex, `badge:${key}`, attendee);
  }
}

/** Adds the attendee under each key by which a contact can match it. */
export function indexAttendee(attendeeIndex, attendee) {
  indexBadges(attendeeIndex, attendee);
  addToGroup(attendeeIndex, getNameKey(attendee), attendee);
  if (attendee.email) {
    addToGroup(attendeeIndex, `email:${getEmailKey(attendee.email)}`, attendee);
  }
}

/** A smaller index that serves only the lookups by badge. */
export function createBadgeIndex(attendees) {
  const attendeeIndex = new Map();
  attendees.forEach(attendee => indexBadges(attendeeIndex, attendee));
  return attendeeIndex;
}

/** Takes linear time. `indexAttendee` builds the same index in steps, starting from `new Map()`. */
export function createAttendeeIndex(attendees) {
  const attendeeIndex = new Map();
  attendees.forEach(attendee => indexAttendee(attendeeIndex, attendee));
  return attendeeIndex;
}

/** Returns the attendees under `key`, or none if there are more than MAX_ATTENDEES_PER_KEY. */
function getGroup(attendeeIndex, key) {
  const group = attendeeIndex.get(key) ?? [];
  return group.length > MAX_ATTENDEES_PER_KEY ? [] : group;
}

/** Returns the attendees that share a badge code with `attendee`. */
export function listAttendeesByBadge(attendeeIndex, attendee) {
  const keys = listAttendeeBadgeKeys(attendee);
  return [...new Set(keys.flatMap(key => getGroup(attendeeIndex, `badge:${key}`)))];
}

function getOnlyItem(items) {
  return items?.length === 1 ? items[0] : null;
}

/** Returns the only attendee whose code is the scanned one or is embedded in it, or null. */
export function findAttendeeByBadge(attendeeIndex, badgeCode) {
  const groups = listScannedBadgeKeys(badgeCode).map(key => attendeeIndex.get(`badge:${key}`));
  return getOnlyItem(groups.find(Boolean));
}

/** Returns the attendee of each listed badge code of `lead`, that of its current code first. */
export function listBadgeHolders(attendeeIndex, lead) {
  return listLeadBadgeCodes(lead).flatMap(code => findAttendeeByBadge(attendeeIndex, code) ?? []);
}

/** Returns the attendees with the contact's address, or else those with its name and company. */
export function listAttendeesByContact(attendeeIndex, contact) {
  const sameAddress = getGroup(attendeeIndex, `email:${getEmailKey(contact.email ?? '')}`);
  const addressMatches = sameAddress.filter(attendee => hasCompatibleName(contact, attendee));
  if (addressMatches.length > 0) {
    return addressMatches;
  }
  const sameName = getGroup(attendeeIndex, getNameKey(contact));
  return sameName.filter(attendee => hasSameEmployer(contact, attendee));
}

/** Returns the attendee who is the lead's contact, or null if there is none or more than one. */
export function findAttendee(attendeeIndex, lead) {
  return (
    listBadgeHolders(attendeeIndex, lead)[0] ??
    getOnlyItem(listAttendeesByContact(attendeeIndex, lead))
  );
}
