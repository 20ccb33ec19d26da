// The form of a lead in API responses, in the database and in the device's storage:
//
//   {
//     id, eventId, createdAt, updatedAt, version: 3,
//     lastName: 'Probe',                        // Properties with an empty value are omitted.
//     memberIds: ['<uuid>', '<uuid>'],
//     ownerId: 0,                               // A member is an index into memberIds.
//     answers: [{questionId, value: true, answeredBy: 1, …}],
//     writers: [{memberId: 1, deviceId, versions: {lastName: 2, 'answers[0]': 3}}],
//   }
//
// All other code handles whole leads, as `createLead` builds them.
import {createLead} from './lead.js';
import {getAnswerField, getRatingField} from './leadFields.js';

const EMPTY_LEAD = createLead({});
const MEMBER_PROPERTIES = ['ownerId', 'assigneeId', 'cardAddedBy'];
export const AUTHOR_PROPERTY_BY_LIST = Object.freeze({
  answers: 'answeredBy',
  notes: 'authorId',
  earlierValues: 'memberId',
  attachments: 'createdBy',
  consentWithdrawals: 'createdBy',
  consentRefusals: 'createdBy',
  sentMails: 'sentBy',
  forwards: 'sentBy',
  writers: 'memberId',
});
const MEMBER_PROPERTY_BY_LIST = Object.entries(AUTHOR_PROPERTY_BY_LIST);

function isEmptyValue(property, value) {
  const emptyValue = EMPTY_LEAD[property];
  return Array.isArray(emptyValue) ? value.length === 0 : value === emptyValue;
}

/** Replaces each member reference of `target` with `convertMember`. It copies the records. */
function convertMembers(target, convertMember) {
  const convertReference = reference => (reference === null ? null : convertMember(reference));
  for (const property of MEMBER_PROPERTIES) {
    if (property in target) {
      target[property] = convertReference(target[property]);
    }
  }
  if (target.coCapturerIds?.length > 0) {
    target.coCapturerIds = target.coCapturerIds.map(convertReference);
  }
  for (const [list, property] of MEMBER_PROPERTY_BY_LIST) {
    if (target[list]?.length > 0) {
      target[list] = target[list].map(record => ({
        ...record,
        [property]: convertReference(record[property]),
      }));
    }
  }
}

/** Returns `[field, alias]` pairs. An alias such as `answers[0]` avoids repeating a record's id. */
function listFieldAliases({answers, ratings}) {
  return [
    ...answers.map(({questionId}, index) => [getAnswerField(questionId), `answers[${index}]`]),
    ...ratings.map(({criterionId}, index) => [getRatingField(criterionId), `ratings[${index}]`]),
  ];
}

function groupWritesByWriter(lead) {
  const aliasesByField = new Map(listFieldAliases(lead));
  const writers = [];
  for (const [field, {version, memberId, deviceId}] of Object.entries(lead.fieldWrites)) {
    let writer = writers.find(other => other.memberId === memberId && other.deviceId === deviceId);
    if (!writer) {
      writer = {memberId, deviceId, versions: {}};
      writers.push(writer);
    }
    writer.versions[aliasesByField.get(field) ?? field] = version;
  }
  return writers;
}

function indexWritesByField({writers, memberIds}, lead) {
  const fieldsByAlias = new Map(listFieldAliases(lead).map(([field, alias]) => [alias, field]));
  const fieldWrites = {};
  for (const {memberId: memberIndex, deviceId, versions} of writers) {
    const memberId = memberIds[memberIndex] ?? null;
    for (const [key, version] of Object.entries(versions)) {
      fieldWrites[fieldsByAlias.get(key) ?? key] = {version, deviceId, memberId};
    }
  }
  return fieldWrites;
}

/** Returns the compact form of a whole lead. A tombstone has only one form. */
export function compactLead(lead) {
  if (lead.erased) {
    return lead;
  }
  const memberIds = [];
  function getMemberIndex(memberId) {
    if (!memberIds.includes(memberId)) {
      memberIds.push(memberId);
    }
    return memberIds.indexOf(memberId);
  }

  const compact = {memberIds};
  for (const property of Object.keys(lead)) {
    if (property !== 'fieldWrites' && !isEmptyValue(property, lead[property])) {
      compact[property] = lead[property];
    }
  }
  if (Object.keys(lead.fieldWrites).length > 0) {
    compact.writers = groupWritesByWriter(lead);
  }
  convertMembers(compact, getMemberIndex);
  return compact;
}

/** Reverses `compactLead`. */
export function expandLead(compact) {
  if (compact.erased) {
    return compact;
  }
  const lead = createLead(compact);
  for (const property of Object.keys(compact)) {
    if (property !== 'memberIds' && property !== 'writers') {
      lead[property] = compact[property];
    }
  }
  convertMembers(lead, index => compact.memberIds[index]);
  if (compact.writers) {
    lead.fieldWrites = indexWritesByField(compact, lead);
  }
  return lead;
}
