// The `[label, text]` rows that the mail and the PDF of a forwarded lead share.
import {calculateScore, CHOICE_FIELDS, getTitledName, isRated} from '@fairjot/domain';
import {joinNonEmpty} from './createFormatter.js';

export function listContactRows(lead, {labels, listFieldRows}) {
  const cityLine = joinNonEmpty([lead.postcode, lead.city], ' ');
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
    [labels.address, joinNonEmpty([lead.street, cityLine, lead.country], '\n')],
    ...listFieldRows(lead, CHOICE_FIELDS),
  ].filter(([, text]) => text);
}

export function listCaptureRows(lead, {criteria}, formatter) {
  const {labels} = formatter;
  return [
    [labels.warnings, formatter.listWarnings(lead).join('\n')],
    [labels.owner, formatter.getMemberName(lead.ownerId)],
    [labels.coCapturers, formatter.getCoCapturerNames(lead)],
    [labels.capturedAt, formatter.formatTime(lead.createdAt)],
    [
      labels.score,
      isRated(lead.ratings, criteria) && `${calculateScore(lead.ratings, criteria)}/100`,
    ],
  ].filter(([, text]) => text);
}
