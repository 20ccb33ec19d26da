// The sections that the report and the single-lead record share. An empty section writes nothing.
// A section that can be long is a generator, which yields the document's bytes after each row.
import {MAX_STARS, readRatings} from '@fairjot/domain';
import {joinNonEmpty} from '../createFormatter.js';
import {getRatingLabel, listAnswerRows} from '../leadRecords.js';
import {PAGE} from './createTheme.js';
import {drawStar, loadImage, writeBesideImage} from './graphics.js';
import {COLUMN_GAP, LABEL_WIDTH} from './PageWriter.js';

const VALUE_X = PAGE.left + LABEL_WIDTH + COLUMN_GAP;
const SIGNATURE_BOX = {width: LABEL_WIDTH, height: 64};
const SIGNATURE_GAP = 4;
const STAR_SIZE = 10;

export function* writeRows(writer, heading, rows) {
  if (rows.length > 0) {
    writer.writeHeading(heading, 40);
  }
  for (const [label, value] of rows) {
    writer.writeRow(label, value);
    yield writer.takeBytes();
  }
}

export function formatAuthor(formatter, memberId, instant) {
  return `${formatter.getMemberName(memberId)}, ${formatter.formatTime(instant)}`;
}

export function writeRatings(writer, lead, {criteria}) {
  const {colors, labels, styles} = writer;
  if (lead.ratings.length === 0) {
    return;
  }
  writer.writeHeading(labels.ratings);
  for (const rating of readRatings(lead.ratings, criteria)) {
    const {stars} = rating;
    // Reserves as much as `writeRow` can, so that it starts on the page of the stars.
    writer.reserveHeight(40);
    for (let index = 0; index < MAX_STARS; index++) {
      const color = index < stars ? colors.star : colors.border;
      drawStar(writer, VALUE_X + index * (STAR_SIZE + 2), writer.y + 1.5, STAR_SIZE, color);
    }
    const textX = VALUE_X + MAX_STARS * (STAR_SIZE + 2) + 4;
    writer.drawLine(`${stars}/${MAX_STARS}`, styles.label, {x: textX});
    writer.writeRow(getRatingLabel(rating, labels), '');
  }
}

export function* writeAnswers(writer, readings, formatter) {
  yield* writeRows(writer, writer.labels.answers, listAnswerRows(readings, formatter));
}

export function* writeFollowUp(writer, lead, formatter) {
  yield* writeRows(writer, writer.labels.followUp, formatter.listFollowUpFields(lead));
}

export function* writeNotes(writer, lead, formatter) {
  const rows = lead.notes.map(note => [
    formatAuthor(formatter, note.authorId, note.createdAt),
    note.text,
  ]);
  yield* writeRows(writer, writer.labels.notes, rows);
}

export function* writeEarlierValues(writer, lead, formatter) {
  yield* writeRows(writer, writer.labels.earlierValues, formatter.listEarlierValueRows(lead));
}

export async function* writeSignatures(writer, lead, formatter, readMedia) {
  const {signatures} = formatter.getConsent(lead);
  const purposeRows = formatter.listPurposeRows(lead);
  if (signatures.length > 0 || purposeRows.length > 0) {
    writer.writeHeading(writer.labels.consent, SIGNATURE_BOX.height + 2);
  }
  purposeRows.forEach(([label, text]) => writer.writeRow(label, text));
  for (const signature of signatures) {
    const {id, signerName, signedAt, consentTextSnapshot} = signature;
    const text = joinNonEmpty(
      [consentTextSnapshot, formatter.formatShownPurposes(signature)],
      '\n',
    );
    const image = await loadImage(readMedia, id, SIGNATURE_BOX);
    writer.y += SIGNATURE_GAP;
    writer.reserveHeight(image.height + 2);
    writeBesideImage(writer, image, PAGE.left, () => {
      const caption = joinNonEmpty([signerName, formatter.formatTime(signedAt)], ', ');
      writer.writeParagraph(caption, writer.styles.strong, {x: VALUE_X});
      writer.writeParagraph(text, writer.styles.body, {x: VALUE_X});
    });
    yield writer.takeBytes();
  }
}
