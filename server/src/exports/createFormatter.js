import {
  createDayFormatter,
  createFieldFormatter,
  findAssignee,
  getFieldValue,
  getFollowUpStatus,
  getFullName,
  getTitledName,
  hasFollowUp,
  listEarlierValues,
} from '@fairjot/domain';
import {createConsentFormatter} from './createConsentFormatter.js';
import {LABELS_BY_LANGUAGE} from './locales/index.js';

const DATE_OPTIONS = {dateStyle: 'medium'};
const DATE_TIME_OPTIONS = {dateStyle: 'medium', timeStyle: 'short'};

const MINUTE_MS = 60 * 1000;

/** Intl formatting is slow, and the timestamps of an event fall into few distinct minutes. */
function memoizeByMinute(dateTimeFormat) {
  const textsByMinute = new Map();
  return instant => {
    const minute = Math.floor(Date.parse(instant) / MINUTE_MS);
    if (!textsByMinute.has(minute)) {
      textsByMinute.set(minute, dateTimeFormat.format(minute * MINUTE_MS));
    }
    return textsByMinute.get(minute);
  };
}

export function joinNonEmpty(parts, separator) {
  return parts.filter(Boolean).join(separator);
}

export function formatAddress({street, postcode, city, country}, separator) {
  return joinNonEmpty([street, joinNonEmpty([postcode, city], ' '), country], separator);
}

/** Returns the person with their company, or whichever of the two the lead has. */
export function formatLeadLabel(lead) {
  return joinNonEmpty([getFullName(lead), lead.company], ', ');
}

/** A badge code can be an entry ticket, so only tables and a contact's own record hold it. */
export function omitEarlierBadgeCodes(lead) {
  return {...lead, earlierValues: lead.earlierValues.filter(({field}) => field !== 'badgeCode')};
}

/** Returns the functions that turn lead data into text in the export's language and time zone. */
export function createFormatter(report) {
  const {language, event, members, createdAt} = report;
  const labels = LABELS_BY_LANGUAGE[language];
  const {timeZone} = event;
  const namesByMemberId = new Map(members.map(member => [member.id, member.displayName]));
  const getDay = createDayFormatter(timeZone);
  const today = getDay(createdAt);

  // A calendar day (`YYYY-MM-DD`) parses as midnight UTC.
  const dayFormat = new Intl.DateTimeFormat(labels.locale, {...DATE_OPTIONS, timeZone: 'UTC'});
  const timeFormat = new Intl.DateTimeFormat(labels.locale, {...DATE_TIME_OPTIONS, timeZone});
  // The Swedish short format is `YYYY-MM-DD HH:mm`.
  const sortableTimeFormat = new Intl.DateTimeFormat('sv-SE', {
    dateStyle: 'short',
    timeStyle: 'short',
    timeZone,
  });

  const formatDay = memoizeByMinute(dayFormat);
  const formatTime = memoizeByMinute(timeFormat);
  const consentFormatter = createConsentFormatter(report, labels, formatTime);
  const getMemberName = memberId => namesByMemberId.get(memberId) ?? labels.formerMember;
  const getFollowUpStatusToday = lead => getFollowUpStatus(lead, today);

  const {formatFieldValue, formatValue, getFieldLabel} = createFieldFormatter({
    emptyValue: labels.emptyValue,
    yes: labels.yes,
    no: labels.no,
    done: labels.followUpStatuses.done,
    listSeparator: '; ',
    formatDay,
    formatStars: String,
    getChoiceLabel: (field, code) => labels.choices[field][code],
    getMemberName,
    getPropertyLabel: property => labels.fields[property],
  });

  /** Returns the values that a member can restore, as `[label, text]` pairs. */
  function listEarlierValueRows(lead) {
    return listEarlierValues(lead).map(({field, value, reason}) => [
      getFieldLabel(field, value, getFieldValue(lead, field)),
      `${formatFieldValue(field, value)} (${labels.earlierValueReasons[reason]})`,
    ]);
  }

  function formatEarlierValues(lead) {
    return listEarlierValueRows(lead)
      .map(row => row.join(': '))
      .join('\n');
  }

  const getCoCapturerNames = lead => lead.coCapturerIds.map(getMemberName).join(', ');

  /** Says who captured the lead and when, and who else did. */
  function formatCapture(lead) {
    const capture = labels.capturedBy(getMemberName(lead.ownerId), formatTime(lead.createdAt));
    const coCapturerNames = getCoCapturerNames(lead);
    return coCapturerNames ? `${capture} · ${labels.coCapturers}: ${coCapturerNames}` : capture;
  }

  /** Returns what a reader must know before using the lead's data, one line each. */
  function listWarnings(lead) {
    const {optedOutAt, withdrawnAt} = consentFormatter.getConsent(lead);
    return [
      withdrawnAt && labels.consentWithdrawnOn(formatTime(withdrawnAt)),
      optedOutAt && labels.optedOutOn(formatTime(optedOutAt)),
      !lead.isReviewed && labels.unreviewedScan,
    ].filter(Boolean);
  }

  /** Returns the lead's non-empty `fields` as `[label, text]` pairs. */
  function listFieldRows(lead, fields) {
    return fields
      .filter(field => lead[field] !== '')
      .map(field => [labels.fields[field], formatFieldValue(field, getFieldValue(lead, field))]);
  }

  function getAssigneeName(lead) {
    return hasFollowUp(lead) ? (findAssignee(lead, members)?.displayName ?? labels.unassigned) : '';
  }

  /** Returns the follow-up as `[label, text]` pairs, without the empty ones. */
  function listFollowUpFields(lead) {
    return [
      [labels.fields.nextStep, lead.nextStep],
      [labels.fields.assigneeId, getAssigneeName(lead)],
      [labels.fields.dueDate, lead.dueDate && formatDay(lead.dueDate)],
      [labels.status, labels.followUpStatuses[getFollowUpStatusToday(lead)]],
    ].filter(([, text]) => text);
  }

  return {
    ...consentFormatter,
    labels,
    formatCapture,
    formatCreationTime: () => labels.createdOn(formatTime(createdAt), timeZone),
    formatDay,
    formatDayRange: (first, last) => dayFormat.formatRange(new Date(first), new Date(last)),
    formatEarlierValues,
    formatFieldValue,
    formatSortableTime: memoizeByMinute(sortableTimeFormat),
    formatTime,
    formatValue,
    getAssigneeName,
    getCoCapturerNames,
    getDay,
    getFollowUpStatusToday,
    getLeadName: lead => getTitledName(lead) || lead.company || lead.email || labels.unnamedLead,
    getMemberName,
    listEarlierValueRows,
    listFieldRows,
    listFollowUpFields,
    listWarnings,
  };
}
