import {getFullName, LIMITS, listCardPhotos} from '@fairjot/domain';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the title and the company. The company is left out when it already is the name. */
export function getPositionParts(lead) {
  return [lead.title, getFullName(lead) && lead.company].filter(Boolean);
}

export function getAddressText({street, postcode, city, country}) {
  return [street, `${postcode} ${city}`.trim(), country].filter(Boolean).join('\n');
}

/** Returns the days until a deleted lead is purged. It is at least 1, as the purge runs later. */
export function countRetentionDays({deletedAt}, now = Date.now()) {
  const elapsedDays = Math.max(0, Math.floor((now - Date.parse(deletedAt)) / DAY_MS));
  return Math.max(1, LIMITS.deletedLeadRetentionDays - elapsedDays);
}

/** A second card photo can be the back or a retake, so only its absence proves a missing back. */
export function getAddCardPhotoKey(lead) {
  return listCardPhotos(lead).length > 1 ? 'menu.addCardPhoto' : 'menu.addCardBack';
}
