import {CHOICE_FIELDS, createVCard} from '@fairjot/domain';
import {createFormatter, joinNonEmpty, omitEarlierBadgeCodes} from './createFormatter.js';
import {splitIntoBatches} from './splitIntoBatches.js';

function createNote(lead, event, formatter) {
  const {labels} = formatter;
  const earlierValues = formatter.formatEarlierValues(omitEarlierBadgeCodes(lead));
  const greetingLines = formatter.listFieldRows(lead, CHOICE_FIELDS).map(row => row.join(': '));
  const followUpLines = formatter.listFollowUpFields(lead).map(field => field.join(': '));
  const purposeLines = formatter.listPurposeRows(lead).map(row => row.join(': '));
  const paragraphs = [
    formatter.listWarnings(lead).join('\n'),
    `${event.name}\n${formatter.formatCapture(lead)}`,
    greetingLines.join('\n'),
    followUpLines.join('\n'),
    purposeLines.length > 0 && [labels.consent, ...purposeLines].join('\n'),
    ...lead.notes.map(note => note.text),
    earlierValues && `${labels.earlierValues}\n${earlierValues}`,
  ];
  return joinNonEmpty(paragraphs, '\n\n');
}

function createLeadVCard(lead, {event}, formatter) {
  const isOptedOut = formatter.getConsent(lead).status === 'optedOut';
  return createVCard(lead, {
    fallbackName: formatter.getLeadName(lead),
    category: isOptedOut ? formatter.labels.optedOutCategory : '',
    note: createNote(lead, event, formatter),
    uid: lead.id,
  });
}

/** Writes one vCard 3.0 per lead. */
export function* writeVCards(report, {onProgress}) {
  const {leads} = report;
  const formatter = createFormatter(report);
  for (const indexes of splitIntoBatches(leads.length, onProgress)) {
    yield indexes.map(index => createLeadVCard(leads[index], report, formatter)).join('');
  }
}
