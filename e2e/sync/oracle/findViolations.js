// Each function takes the result of `runScenario`, and returns what breaks one rule.
import {ATTENDEES} from '../attendeeList.mjs';
import {getCardFields} from '../images.mjs';
import {
  includesItem,
  listConfigurationItems,
  listCurrentValues,
  listLeadItems,
  listRecords,
} from './readItems';

const listSurvivors = leads => leads.filter(lead => !lead.erased);

/** Follows merges. Returns undefined if nothing is left of the lead. */
function findSurvivor(leads, leadId) {
  const lead = leads.find(({id}) => id === leadId);
  return lead?.erased ? findSurvivor(leads, lead.mergedIntoId) : lead;
}

function filterByLead(items, lead, leads) {
  return items.filter(({leadId}) => leadId && findSurvivor(leads, leadId) === lead);
}

/** Returns those of `items` that are not current, not restorable and not knowingly replaced. */
function filterLostItems(items, {journal, leads}) {
  return items.filter(item => {
    const lead = findSurvivor(leads, item.leadId);
    const replacements = filterByLead(journal.replacements, lead, leads);
    return !includesItem([...(lead ? listLeadItems(lead) : []), ...replacements], item);
  });
}

const isDeletedFile = (journal, {id}) =>
  includesItem(journal.replacements, {field: 'file', value: id});

function listCardValues(files) {
  return files
    .filter(file => file.isCard)
    .flatMap(({leadId, number}) =>
      Object.entries(getCardFields(number)).map(([field, value]) => ({leadId, field, value})),
    );
}

function findLostEntries(result) {
  const leadEntries = result.journal.entries.filter(entry => entry.leadId);
  return filterLostItems(leadEntries, result);
}

/** A discarded scan and a deleted photo need not be read. */
function findLostCardValues(result) {
  const {journal, leads} = result;
  const files = journal.files.filter(
    file => !isDeletedFile(journal, file) && !findSurvivor(leads, file.leadId)?.isDiscarded,
  );
  return filterLostItems(listCardValues(files), result);
}

export function findUnreadableFiles({journal, imageNumbersById}) {
  return journal.files.filter(
    file => !isDeletedFile(journal, file) && imageNumbersById[file.id] !== file.number,
  );
}

export function findLostConfiguration({journal, configuration}) {
  const items = [...listConfigurationItems(configuration), ...journal.replacements];
  return journal.entries.filter(entry => !entry.leadId && !includesItem(items, entry));
}

/** The purge destroys a deleted lead, so somebody must have removed each capture in it. */
function findUnrequestedDeletions({journal, leads}) {
  return journal.captureIds.filter(
    id =>
      findSurvivor(leads, id)?.deleted !== false &&
      !journal.removals.some(removal => removal.captureIds.includes(id)),
  );
}

/** Unlike a deletion, a discard covers only the entries that its user had on screen. */
function findUnseenDiscardedEntries({journal, leads}) {
  const deletedLeads = leads.filter(lead => lead.deleted);
  return deletedLeads.flatMap(lead => {
    const removals = journal.removals.filter(({captureIds}) =>
      captureIds.some(id => findSurvivor(leads, id) === lead),
    );
    if (removals.some(({op}) => op === 'lead.delete')) {
      return [];
    }
    const observedItems = [...removals.flatMap(({items}) => items), ...journal.replacements];
    return filterByLead(journal.entries, lead, leads).filter(
      entry => !includesItem(observedItems, entry),
    );
  });
}

/** Returns the visitor list's values for the badge codes among `items`. */
function listAttendeeValues(items) {
  return ATTENDEES.filter(({badgeCode}) =>
    includesItem(items, {field: 'badgeCode', value: badgeCode}),
  ).flatMap(attendee => Object.entries(attendee).map(([field, value]) => ({field, value})));
}

/** Finds, for example, a follow-up that combines one user's step with another's Done. */
function findInventedValues({journal, leads}) {
  const capturedItems = [...journal.entries, ...listCardValues(journal.files)];
  const knownItems = [...capturedItems, ...listAttendeeValues(capturedItems)];
  return listSurvivors(leads)
    .flatMap(listCurrentValues)
    .filter(item => !includesItem(knownItems, item));
}

/** No action clears a last name, so a listed person's lead has one. */
function findUncompletedLeads({leads}) {
  return listSurvivors(leads)
    .filter(lead => !lead.deleted && lead.lastName === '')
    .filter(lead => ATTENDEES.some(({badgeCode}) => badgeCode === lead.badgeCode));
}

/** A badge code is decoded, and so needs no review. */
function findUnseenReviewedValues({journal, leads}) {
  const cardValues = listCardValues(journal.files).filter(({field}) => field !== 'badgeCode');
  return listSurvivors(leads)
    .filter(lead => lead.isReviewed)
    .flatMap(listCurrentValues)
    .filter(item => includesItem(cardValues, item) && !includesItem(journal.confirmations, item));
}

function findMisattributedLeads({journal, leads}) {
  return listSurvivors(leads).filter(lead => {
    const capturerIds = journal.captureIds
      .filter(id => findSurvivor(leads, id) === lead)
      .map(id => journal.capturerIdsByLeadId.get(id));
    const namedIds = [lead.ownerId, ...lead.coCapturerIds];
    return lead.ownerId !== capturerIds[0] || capturerIds.some(id => !namedIds.includes(id));
  });
}

function findLostLinks({journal, leads}) {
  return journal.links.filter(leadIds => {
    const [firstIds, secondIds] = leadIds
      .map(id => findSurvivor(leads, id))
      .map(lead => [lead.id, ...lead.conversationIds]);
    return !firstIds.some(id => secondIds.includes(id));
  });
}

function findRepeatedRecords({leads}) {
  return listSurvivors(leads)
    .flatMap(listRecords)
    .filter((record, index, records) => includesItem(records.slice(0, index), record));
}

function findChangedRecords({journal, leads}) {
  const isChanged = record =>
    Object.entries(journal.contentsById.get(record.id) ?? {}).some(
      ([property, value]) => JSON.stringify(record[property]) !== JSON.stringify(value),
    );
  return listSurvivors(leads)
    .flatMap(lead =>
      [lead.attachments, lead.consentWithdrawals, lead.sentMails, lead.forwards].flat(),
    )
    .filter(isChanged);
}

/** Without either, an earlier signature that granted the purpose would count again. */
function findLostRefusals({journal, leads}) {
  const isRefusal = ({id}) => journal.contentsById.get(id)?.purposes[0].isTicked === false;
  return journal.files.filter(isRefusal).filter(({id, leadId}) => {
    const {attachments, consentRefusals} = findSurvivor(leads, leadId);
    return ![...attachments, ...consentRefusals].some(record => record.id === id);
  });
}

/** The server may also refuse a mail because its lead is deleted at the time. */
export function findUnsentMails({journal, leads}) {
  return listSurvivors(leads)
    .flatMap(lead => lead.sentMails)
    .filter(({status, error}) => status !== 'sent' && error !== 'LEAD_DELETED')
    .filter(({id}) => !journal.undeliverableMailIds.includes(id));
}

/** The rules that need only the `journal` and the `leads` of a result. */
export const LEAD_CHECKS = [
  ['each entry is current, restorable or knowingly replaced', findLostEntries],
  ['each card has been read, and its values kept likewise', findLostCardValues],
  ['a deleted lead holds only captures that somebody removed', findUnrequestedDeletions],
  ['a discarded scan holds only entries that its user saw', findUnseenDiscardedEntries],
  ['each current value was entered, read or listed as a whole', findInventedValues],
  ['the visitor list has completed each lead with a listed badge', findUncompletedLeads],
  ['a lead belongs to its first capturer, and names the others', findMisattributedLeads],
  ['colleagues are still linked', findLostLinks],
  ['a reviewed lead shows no card value that nobody saw', findUnseenReviewedValues],
  ['no note, file, mail or withdrawal exists twice', findRepeatedRecords],
  ['each signature, withdrawal and mail holds the content that was saved', findChangedRecords],
  ['a declined purpose has its signature, or the refusal that replaces it', findLostRefusals],
];
