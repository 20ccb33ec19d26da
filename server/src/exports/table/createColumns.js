import {
  calculateScore,
  CODE_FIELDS,
  CONTACT_FIELDS,
  createLinkIndex,
  getDisplayName,
  GREETING_FIELDS,
  listAttachments,
  listDeliveredMails,
  listLinkedLeads,
} from '@fairjot/domain';
import {joinNonEmpty} from '../createFormatter.js';
import {groupAnswers, groupRatings} from '../leadRecords.js';
import {createPurposeColumns} from './createPurposeColumns.js';

/**
 * @typedef {object} Column
 * @property {string} header
 * @property {number} width in characters
 * @property {'phone' | 'day' | 'time'} [type] a `day` is `YYYY-MM-DD`, a `time` `YYYY-MM-DD HH:mm`
 * @property {(lead: object) => string | number | null | undefined} getValue
 */

const CONTACT_COLUMN_OPTIONS = {
  title: {width: 24},
  company: {width: 28},
  email: {width: 32},
  phone: {width: 20, type: 'phone'},
  mobile: {width: 20, type: 'phone'},
  website: {width: 28},
  street: {width: 24},
  postcode: {width: 12},
};

function createColumn(header, getValue, options) {
  return {header, getValue, width: 18, ...options};
}

function createConversationColumns(report, formatter) {
  const {labels} = formatter;
  const formatAnswer = answer =>
    answer?.type === 'scale' ? answer.value : answer && formatter.formatValue(answer.value);
  const formatNote = note =>
    `${formatter.getMemberName(note.authorId)}, ${formatter.formatTime(note.createdAt)}: ` +
    note.text;
  return [
    ...groupRatings(report, labels).map(({label, readingsByLead}) =>
      createColumn(label, lead => readingsByLead.get(lead)?.stars, {width: 15}),
    ),
    ...groupAnswers(report, labels).map(({label, readingsByLead}) =>
      createColumn(label, lead => formatAnswer(readingsByLead.get(lead)), {width: 30}),
    ),
    createColumn(labels.notes, lead => lead.notes.map(formatNote).join('\n\n'), {width: 60}),
  ];
}

function formatForwardRecipients({forwards}) {
  const addresses = forwards.filter(({status}) => status === 'sent').map(({toEmail}) => toEmail);
  return [...new Set(addresses)].join('; ');
}

/** @returns {Column[]} the columns that the Excel and CSV exports share */
export function createColumns(report, formatter) {
  const {labels, getConsent} = formatter;
  const createTimeColumn = (header, getInstants) =>
    createColumn(
      `${header} (${report.event.timeZone})`,
      lead => {
        const latestInstant = getInstants(lead).sort().at(-1);
        return latestInstant && formatter.formatSortableTime(latestInstant);
      },
      {type: 'time', width: 20},
    );
  const createOptionalColumn = (header, getValue, options) =>
    report.leads.some(getValue) ? [createColumn(header, getValue, options)] : [];
  const createCountColumn = (header, kind) =>
    createColumn(header, lead => listAttachments(lead, kind).length, {width: 12});
  const linkIndex = createLinkIndex(report.leads);
  const getLinkedNames = lead => listLinkedLeads(linkIndex, lead).map(getDisplayName).join(', ');
  const listSignatures = lead => getConsent(lead).signatures;
  const formatConsent = ({signerName, signedAt, consentTextSnapshot}) =>
    `${joinNonEmpty([signerName, formatter.formatTime(signedAt)], ', ')}: ${consentTextSnapshot}`;

  return [
    ...CONTACT_FIELDS.map(field =>
      createColumn(labels.fields[field], lead => lead[field], CONTACT_COLUMN_OPTIONS[field]),
    ),
    createColumn(labels.eventColumn, () => report.event.name, {width: 24}),
    createColumn(labels.owner, lead => formatter.getMemberName(lead.ownerId), {width: 20}),
    createTimeColumn(labels.capturedAt, lead => [lead.createdAt]),
    createColumn(labels.fields.favorite, lead => formatter.formatValue(lead.favorite), {width: 12}),
    createColumn(labels.scoreColumn, lead => calculateScore(lead.ratings, report.criteria), {
      width: 10,
    }),
    ...createConversationColumns(report, formatter),
    createColumn(labels.fields.nextStep, lead => lead.nextStep, {width: 30}),
    createColumn(labels.fields.assigneeId, formatter.getAssigneeName),
    createColumn(labels.fields.dueDate, lead => lead.dueDate, {type: 'day', width: 14}),
    createColumn(
      labels.followUpStatus,
      lead => labels.followUpStatuses[formatter.getFollowUpStatusToday(lead)],
    ),
    createColumn(labels.consent, lead => formatter.formatValue(getConsent(lead).isInForce)),
    createTimeColumn(labels.consentSignedAt, lead =>
      listSignatures(lead).map(signature => signature.signedAt),
    ),
    createColumn(labels.consentText, lead => listSignatures(lead).map(formatConsent).join('\n\n'), {
      width: 40,
    }),
    createColumn(labels.mailsSent, lead => listDeliveredMails(lead).length, {width: 14}),
    createTimeColumn(labels.lastMailSentAt, lead =>
      listDeliveredMails(lead).map(mail => mail.sentAt),
    ),
    createColumn(labels.leadId, lead => lead.id, {width: 38}),
    // Spreadsheets and scripts address the columns above by index, so add new ones only below.
    createTimeColumn(labels.optedOut, lead => [getConsent(lead).optedOutAt]),
    createColumn(labels.reviewed, lead => formatter.formatValue(lead.isReviewed), {width: 12}),
    createCountColumn(labels.photos, 'photo'),
    createCountColumn(labels.sketches, 'sketch'),
    createCountColumn(labels.voiceMemos, 'voice'),
    ...createOptionalColumn(labels.coCapturers, formatter.getCoCapturerNames, {width: 20}),
    ...createOptionalColumn(labels.phoneExtension, lead => lead.phoneExtension, {width: 12}),
    ...CODE_FIELDS.flatMap(field =>
      createOptionalColumn(labels.fields[field], lead => lead[field], {width: 28}),
    ),
    ...createOptionalColumn(labels.earlierValues, formatter.formatEarlierValues, {width: 40}),
    ...createOptionalColumn(labels.linkedLeads, getLinkedNames, {width: 28}),
    ...createPurposeColumns(report, formatter, {
      createColumn,
      createOptionalColumn,
      createTimeColumn,
    }),
    ...GREETING_FIELDS.flatMap(field =>
      createOptionalColumn(
        labels.fields[field],
        lead => lead[field] && formatter.formatFieldValue(field, lead[field]),
      ),
    ),
    ...createOptionalColumn(labels.forwardedTo, formatForwardRecipients, {width: 28}),
  ];
}
