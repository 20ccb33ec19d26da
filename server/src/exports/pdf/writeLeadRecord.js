import {
  getPrimaryCardPhoto,
  listAttachments,
  listLeadAddresses,
  PERSON_FIELDS,
  readAnswers,
} from '@fairjot/domain';
import {createFormatter} from '../createFormatter.js';
import {getRatedScore} from '../leadRecords.js';
import {
  formatAuthor,
  writeAnswers,
  writeEarlierValues,
  writeFollowUp,
  writeNotes,
  writeRatings,
  writeRows,
  writeSignatures,
} from './leadSections.js';
import {startRecord} from './startRecord.js';
import {writeImages} from './writeImages.js';

const IMAGE_LAYOUT = {columnCount: 2, maxHeight: 220, quality: 82};

function listRecordRows(lead, {event, criteria, getOptOutTime}, formatter) {
  const {labels} = formatter;
  const {withdrawnAt} = formatter.getConsent(lead);
  const optOutLines = listLeadAddresses(lead)
    .filter(getOptOutTime)
    .map(address => `${address}, ${formatter.formatTime(getOptOutTime(address))}`);
  return [
    [labels.event, event.name],
    [labels.owner, formatter.getMemberName(lead.ownerId)],
    [labels.coCapturers, formatter.getCoCapturerNames(lead)],
    [labels.capturedAt, formatter.formatTime(lead.createdAt)],
    [labels.updatedAt, formatter.formatTime(lead.updatedAt)],
    [labels.deletedAt, lead.deletedAt && formatter.formatTime(lead.deletedAt)],
    [labels.fields.favorite, formatter.formatValue(lead.favorite)],
    [labels.score, String(getRatedScore(lead, criteria) ?? labels.notRated)],
    [labels.reviewed, formatter.formatValue(lead.isReviewed)],
    [labels.optedOut, optOutLines.join('\n')],
    [labels.consentWithdrawn, withdrawnAt && formatter.formatTime(withdrawnAt)],
    [labels.leadId, lead.id],
  ].filter(([, value]) => value);
}

function* writeMails(writer, lead, {materials}, formatter) {
  const {labels} = writer;
  const getMaterialTitle = id =>
    materials.find(material => material.id === id)?.title ?? labels.removedMaterial;
  if (lead.sentMails.length > 0) {
    writer.writeHeading(labels.mails);
  }
  for (const mail of lead.sentMails) {
    const time = formatter.formatTime(mail.sentAt ?? mail.createdAt);
    const rows = [
      [labels.subject, mail.subject],
      [labels.recipient, mail.toEmail],
      [labels.sender, formatter.getMemberName(mail.sentBy)],
      [labels.status, `${labels.mailStatuses[mail.status]}, ${time}`],
      [
        labels.doubleOptIn,
        mail.confirmedAt && labels.confirmedOn(formatter.formatTime(mail.confirmedAt)),
      ],
      [labels.materials, mail.materialIds.map(getMaterialTitle).join('\n')],
      [labels.message, mail.body],
    ];
    rows.filter(([, value]) => value).forEach(([label, value]) => writer.writeRow(label, value));
    writer.y += 8;
    yield writer.takeBytes();
  }
}

function listForwardRows(lead, formatter) {
  return lead.forwards.map(
    ({sentBy, sentAt, createdAt, recipientName, toEmail, status, message}) => [
      formatAuthor(formatter, sentBy, sentAt ?? createdAt),
      `${recipientName}, ${toEmail} (${formatter.labels.mailStatuses[status]})\n${message}`.trim(),
    ],
  );
}

function listVoiceMemoRows(lead, formatter) {
  return listAttachments(lead, 'voice').map(({createdBy, createdAt, durationSec}) => {
    const seconds = Math.round(durationSec);
    const duration = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
    return [
      formatAuthor(formatter, createdBy, createdAt),
      formatter.labels.voiceMemoLength(duration),
    ];
  });
}

function listWithdrawalRows(lead, formatter) {
  const {purposes} = formatter.getConsent(lead);
  const formatPurposes = purposeIds =>
    purposes
      .filter(({id}) => purposeIds.includes(id))
      .map(formatter.getPurposeLabel)
      .join(', ');
  return lead.consentWithdrawals.map(({purposeIds, createdBy, createdAt}) => [
    formatAuthor(formatter, createdBy, createdAt),
    purposeIds ? formatPurposes(purposeIds) : formatter.labels.wholeConsent,
  ]);
}

/** Writes everything that is held on the report's only lead, for a GDPR access request. */
export async function* writeLeadRecord(report, {readMedia}) {
  const [lead] = report.leads;
  const formatter = createFormatter(report);
  const {labels} = formatter;
  const name = formatter.getLeadName(lead);
  const contactRows = formatter.listFieldRows(lead, PERSON_FIELDS);
  const cards = lead.cardImageId ? [getPrimaryCardPhoto(lead)] : [];

  const writer = await startRecord({report, formatter, name}, readMedia);
  yield* writeRows(writer, labels.contact, contactRows);
  yield* writeRows(writer, labels.record, listRecordRows(lead, report, formatter));
  yield* writeFollowUp(writer, lead, formatter);
  writeRatings(writer, lead, report);
  yield* writeAnswers(writer, readAnswers(lead.answers, report.questions).readings, formatter);
  yield* writeNotes(writer, lead, formatter);
  yield* writeEarlierValues(writer, lead, formatter);
  yield* writeMails(writer, lead, report, formatter);
  yield* writeRows(writer, labels.forwards, listForwardRows(lead, formatter));
  yield* writeRows(writer, labels.voiceMemos, listVoiceMemoRows(lead, formatter));
  yield* writeSignatures(writer, lead, formatter, readMedia);
  yield* writeRows(writer, labels.withdrawals, listWithdrawalRows(lead, formatter));
  for (const [heading, attachments] of [
    [labels.businessCard, cards],
    [labels.photos, listAttachments(lead, 'photo')],
    [labels.sketches, listAttachments(lead, 'sketch')],
  ]) {
    yield* writeImages(writer, {heading, attachments, layout: IMAGE_LAYOUT}, formatter, readMedia);
  }
  yield* writer.finish();
}
