import {getBadgeCodeKey, getEmailKey} from './contact.js';
import {foldUmlauts, normalizeLine} from './text.js';

/** Two contacts are likely duplicates when they share a key. */
export function getDuplicateKeys({email, firstName, lastName, company, badgeCode}) {
  const keys = badgeCode ? [`badge:${getBadgeCodeKey(badgeCode)}`] : [];
  const emailKey = getEmailKey(email);
  if (emailKey !== '') {
    keys.push(`email:${emailKey}`);
  }
  const names = [firstName, lastName, company].map(name => foldUmlauts(normalizeLine(name)));
  const [firstNameKey, lastNameKey, companyKey] = names;
  if (lastNameKey !== '' && (firstNameKey !== '' || companyKey !== '')) {
    keys.push(`name:${names.join('\n')}`);
  }
  return keys;
}

/**
 * Groups the leads of one event by duplicate key, in linear time.
 * @param getKeys lets the caller pass a memoized `getDuplicateKeys`
 */
export function createDuplicateIndex(leads, getKeys = getDuplicateKeys) {
  const leadsByKey = new Map();
  for (const lead of leads) {
    for (const key of getKeys(lead)) {
      const group = leadsByKey.get(key);
      if (group) {
        group.push(lead);
      } else {
        leadsByKey.set(key, [lead]);
      }
    }
  }
  return leadsByKey;
}

function isDismissedPair(lead, otherLead) {
  return lead.distinctLeadIds.includes(otherLead.id) || otherLead.distinctLeadIds.includes(lead.id);
}

/** Returns the first other lead of the index that is likely the same person, or null. */
export function findDuplicate(duplicateIndex, lead) {
  for (const key of getDuplicateKeys(lead)) {
    const duplicate = duplicateIndex
      .get(key)
      ?.find(otherLead => otherLead.id !== lead.id && !isDismissedPair(lead, otherLead));
    if (duplicate) {
      return duplicate;
    }
  }
  return null;
}
