import {GREETING_FIELDS} from '@fairjot/domain';
import {joinNonEmpty} from '../createFormatter.js';
import {getAnswerLabel, getRatedScore, listCountedAnswers} from '../leadRecords.js';

const formatRows = rows =>
  rows
    .filter(([, text]) => text !== '')
    .map(row => row.join(': '))
    .join('\n');

/** Returns the lead's whole consent on one line. */
export function describeConsent(lead, formatter) {
  const {labels} = formatter;
  const signature = formatter.getConsent(lead).signatures.at(-1);
  return [
    ...formatter.listWarnings(lead),
    signature
      ? `${labels.consentSignedAt}: ${formatter.formatTime(signature.signedAt)}`
      : `${labels.consent}: ${labels.no}`,
    ...formatter.listPurposeRows(lead).map(row => row.join(': ')),
  ].join(' · ');
}

/** Returns what a CRM has no standard field for. */
export function describeLead(lead, {event, questions, criteria}, formatter) {
  const {labels} = formatter;
  const paragraphs = [
    `${event.name}\n${formatter.formatCapture(lead)}`,
    formatRows([
      ...formatter.listFieldRows(lead, [...GREETING_FIELDS, 'profileUrl']),
      [labels.phoneExtension, lead.phoneExtension],
      [labels.score, getRatedScore(lead, criteria) ?? ''],
      ...formatter.listFollowUpFields(lead),
    ]),
    formatRows(
      listCountedAnswers(lead, questions).map(answer => [
        getAnswerLabel(answer, labels),
        formatter.formatValue(answer.value),
      ]),
    ),
    ...lead.notes.map(note => note.text),
  ];
  return joinNonEmpty(paragraphs, '\n\n');
}
