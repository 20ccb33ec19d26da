import {
  calculateScore,
  CONTACT_FIELDS,
  getFieldValue,
  getPrimaryCardPhoto,
  listAttachments,
  readAnswers,
} from '@fairjot/domain';
import {createFormatter} from '../createFormatter.js';
import {CONTENT_WIDTH, PAGE} from './createTheme.js';
import {drawImage, loadImage, writeBanner} from './graphics.js';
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
import {COLUMN_GAP, PageWriter} from './PageWriter.js';

const IMAGE_BOX = {width: (CONTENT_WIDTH - COLUMN_GAP) / 2, height: 220};
const IMAGE_CAPTION_HEIGHT = 22;

function listRecordRows(lead, {event, criteria, optedOutAddresses}, formatter) {
  const {labels} = formatter;
  return [
    [labels.event, event.name],
    [labels.owner, formatter.getMemberName(lead.ownerId)],
    [labels.coCapturers, formatter.getCoCapturerNames(lead)],
    [labels.capturedAt, formatter.formatTime(lead.createdAt)],
    [labels.updatedAt, formatter.formatTime(lead.updatedAt)],
    [labels.deletedAt, lead.deletedAt && formatter.formatTime(lead.deletedAt)],
    [labels.fields.favorite, formatter.formatValue(lead.favorite)],
    [labels.score, String(calculateScore(lead.ratings, criteria))],
    [labels.optedOut, optedOutAddresses.join('\n')],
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
      [labels.materials, mail.materialIds.map(getMaterialTitle).join('\n')],
      [labels.message, mail.body],
    ];
    rows.filter(([, value]) => value).forEach(([label, value]) => writer.writeRow(label, value));
    writer.y += 8;
    yield writer.takeBytes();
  }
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

/** Writes the images in rows of two, and yields the document's bytes after each row. */
async function* writeImages(writer, heading, attachments, formatter, readMedia) {
  for (let index = 0; index < attachments.length; index += 2) {
    const rowAttachments = attachments.slice(index, index + 2);
    const images = await Promise.all(
      rowAttachments.map(({id}) => loadImage(readMedia, id, IMAGE_BOX, {quality: 82})),
    );
    const height = Math.max(...images.map(image => image.height)) + IMAGE_CAPTION_HEIGHT;
    if (index === 0) {
      writer.writeHeading(heading, height);
    }
    writer.reserveHeight(height);
    rowAttachments.forEach(({createdBy, createdAt}, columnIndex) => {
      const image = images[columnIndex];
      const x = PAGE.left + columnIndex * (IMAGE_BOX.width + COLUMN_GAP);
      const captionPosition = {x, y: writer.y + image.height + 5, width: IMAGE_BOX.width};
      drawImage(writer, image, x, writer.y + 2);
      const caption = formatAuthor(formatter, createdBy, createdAt);
      writer.drawLine(caption, writer.styles.caption, captionPosition);
    });
    writer.y += height;
    yield writer.takeBytes();
  }
}

/** Writes everything that is held on the report's only lead, for a GDPR access request. */
export async function* writeLeadRecord(report, {readMedia}) {
  const {team, event, language} = report;
  const [lead] = report.leads;
  const formatter = createFormatter(report);
  const {labels} = formatter;
  const name = formatter.getLeadName(lead);
  const createdOn = labels.createdOn(formatter.formatTime(report.createdAt), event.timeZone);
  const title = `${labels.recordTitle}: ${name}`;
  const footerText = `${createdOn} · ${team.name}`;
  const writer = new PageWriter({title, footerText, team, language, labels});
  const banner = {label: labels.recordTitle, title: name, subtitle: team.name, logoId: team.logoId};
  const contactRows = CONTACT_FIELDS.filter(field => lead[field] !== '').map(field => [
    labels.fields[field],
    getFieldValue(lead, field),
  ]);
  const cards = lead.cardImageId ? [getPrimaryCardPhoto(lead)] : [];

  await writeBanner(writer, banner, readMedia);
  writer.continuationTitle = name;
  yield* writeRows(writer, labels.contact, contactRows);
  yield* writeRows(writer, labels.record, listRecordRows(lead, report, formatter));
  yield* writeFollowUp(writer, lead, formatter);
  writeRatings(writer, lead, report);
  yield* writeAnswers(writer, readAnswers(lead.answers, report.questions).readings, formatter);
  yield* writeNotes(writer, lead, formatter);
  yield* writeEarlierValues(writer, lead, formatter);
  yield* writeMails(writer, lead, report, formatter);
  yield* writeRows(writer, labels.voiceMemos, listVoiceMemoRows(lead, formatter));
  yield* writeSignatures(writer, lead, formatter, readMedia);
  yield* writeImages(writer, labels.businessCard, cards, formatter, readMedia);
  yield* writeImages(writer, labels.photos, listAttachments(lead, 'photo'), formatter, readMedia);
  const sketches = listAttachments(lead, 'sketch');
  yield* writeImages(writer, labels.sketches, sketches, formatter, readMedia);
  yield* writer.finish();
}
