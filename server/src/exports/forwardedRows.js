// The `[label, text]` rows that the mail and the PDF of a forwarded lead share.
import {CHOICE_FIELDS, getTitledName} from '@fairjot/domain';
import {formatAddress} from './createFormatter.js';
import {getRatedScore} from './leadRecords.js';

export function listContactRows(lead, {labels, listFieldRows}) {
  return [
    [labels.name, getTitledName(lead)],
    ...listFieldRows(lead, [
      'title',
      'company',
      'email',
      'phone',
      'mobile',
      'website',
      'profileUrl',
    ]),
    [labels.address, formatAddress(lead, '\n')],
    ...listFieldRows(lead, CHOICE_FIELDS),
  ].filter(([, text]) => text);
}

export function listCaptureRows(lead, {criteria}, formatter) {
  const {labels} = formatter;
  const score = getRatedScore(lead, criteria);
  return [
    [labels.warnings, formatter.listWarnings(lead).join('\n')],
    [labels.owner, formatter.getMemberName(lead.ownerId)],
    [labels.coCapturers, formatter.getCoCapturerNames(lead)],
    [labels.capturedAt, formatter.formatTime(lead.createdAt)],
    [labels.score, score !== null && `${score}/100`],
  ].filter(([, text]) => text);
}
