import {
  createDayFormatter,
  createFieldFormatter,
  findAssignee,
  getDisplayName,
  getFollowUpStatus,
  hasFollowUp,
} from '@fairjot/domain';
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

/** Returns the functions that turn lead data into text in the export's language and time zone. */
export function createFormatter({language, event, members, createdAt}) {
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
  const getMemberName = memberId => namesByMemberId.get(memberId) ?? labels.formerMember;
  const getFollowUpStatusToday = lead => getFollowUpStatus(lead, today);

  const {formatFieldValue, formatValue, getFieldLabel} = createFieldFormatter({
    emptyValue: labels.emptyValue,
    yes: labels.yes,
    no: labels.no,
    listSeparator: '; ',
    formatDay,
    formatStars: String,
    getMemberName,
    getPropertyLabel: property => labels.fields[property],
  });

  function formatNote(note) {
    if (note.kind === 'conflict') {
      const {field, winningValue, losingValue} = note.conflict;
      return labels.conflictNote(
        getFieldLabel(field, winningValue, losingValue),
        formatFieldValue(field, winningValue),
        formatFieldValue(field, losingValue),
      );
    }
    if (note.kind === 'merge') {
      const lines = note.discardedValues.map(
        ({field, value}) => `${getFieldLabel(field, value)}: ${formatFieldValue(field, value)}`,
      );
      return [labels.mergeNote, ...lines].join('\n');
    }
    return note.text;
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
    labels,
    formatDay,
    formatDayRange: (first, last) => dayFormat.formatRange(new Date(first), new Date(last)),
    formatNote,
    formatSortableTime: memoizeByMinute(sortableTimeFormat),
    formatTime,
    formatValue,
    getAssigneeName,
    getDay,
    getFollowUpStatusToday,
    getLeadName: lead => getDisplayName(lead) || lead.email || labels.unnamedLead,
    getMemberName,
    listFollowUpFields,
  };
}
