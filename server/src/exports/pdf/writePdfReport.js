import {
  CHOICE_FIELDS,
  calculateScore,
  getFullName,
  listAttachments,
  listDeliveredMails,
  getFieldValue,
} from '@fairjot/domain';
import {
  createFormatter,
  formatAddress,
  joinNonEmpty,
  omitEarlierBadgeCodes,
} from '../createFormatter.js';
import {getRatedScore, listCountedAnswers} from '../leadRecords.js';
import {CONTENT_WIDTH, PAGE} from './createTheme.js';
import {drawStar, loadImage, writeBanner, writeBesideImage} from './graphics.js';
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
import {getLineHeight} from './text.js';
import {writeImages} from './writeImages.js';
import {writeSummary, writeTitle} from './writeSummary.js';

const CARD_BOX = {width: 190, height: 124};
const IMAGE_LAYOUT = {columnCount: 3, maxHeight: 130};
const HEADER_PADDING = 12;
const SCORE_BADGE = {height: 20, padding: 11};
// Holds the widest score badge and the star.
const MARKS_WIDTH = 124;
// A lead starts on a page only when this much of its details fits below its header.
const MIN_DETAILS_HEIGHT = 200;
const FIRST_LEAD_HEIGHT = 400;

/** Highest score first, then favorites, then in capture order. */
function rankLeads({leads, criteria}) {
  const getScore = lead => calculateScore(lead.ratings, criteria);
  return leads.toSorted(
    (first, second) => getScore(second) - getScore(first) || second.favorite - first.favorite,
  );
}

function drawScoreAndFavorite(writer, score, isFavorite, y) {
  const {document, colors, styles, labels} = writer;
  let x = PAGE.right - HEADER_PADDING;
  if (score !== null) {
    const {height, padding} = SCORE_BADGE;
    const text = `${labels.score} ${score}`;
    const width = writer.measureText(text, styles.badge) + 2 * padding;
    x -= width;
    document.roundedRect(x, y, width, height, height / 2).fill(colors.primary);
    const position = {x: x + width / 2, y: y + 3.4, align: 'center'};
    writer.drawLine(text, styles.badge, position);
  }
  if (isFavorite) {
    drawStar(writer, x - 22, y + 2, 16, colors.star);
  }
}

function writeLeadHeader(writer, lead, {criteria}, formatter) {
  const {document, colors, styles} = writer;
  const textWidth = CONTENT_WIDTH - 2 * HEADER_PADDING - MARKS_WIDTH;
  const position = joinNonEmpty([lead.title, getFullName(lead) && lead.company], ' · ');
  const choiceTexts = formatter.listFieldRows(lead, CHOICE_FIELDS).map(row => row.join(': '));
  const lines = [
    [formatter.getLeadName(lead), styles.leadName],
    [position, styles.body],
    [choiceTexts.join(' · '), styles.caption],
    [formatter.formatCapture(lead), styles.caption],
    ...formatter.listWarnings(lead).map(warning => [warning, styles.warning]),
  ]
    .filter(([text]) => text !== '')
    .flatMap(([text, style]) => writer.wrapText(text, style, textWidth).map(line => [line, style]));
  const height = lines.reduce((sum, [, style]) => sum + getLineHeight(style), 0) + 16;

  writer.reserveHeight(height + MIN_DETAILS_HEIGHT);
  document.roundedRect(PAGE.left, writer.y, CONTENT_WIDTH, height, 8).fill(colors.tint);
  const badgeY = writer.y + (height - SCORE_BADGE.height) / 2;
  drawScoreAndFavorite(writer, getRatedScore(lead, criteria), lead.favorite, badgeY);
  writer.y += 7;
  for (const [line, style] of lines) {
    writer.drawLine(line, style, {x: PAGE.left + HEADER_PADDING});
    writer.y += getLineHeight(style);
  }
  writer.y += 17;
}

async function writeContact(writer, lead, readMedia) {
  const {labels} = writer;
  const rows = [
    ...['email', 'phone', 'mobile', 'website', 'profileUrl'].map(field => [
      labels.fields[field],
      getFieldValue(lead, field),
    ]),
    [labels.address, formatAddress(lead, '\n')],
  ].filter(([, value]) => value !== '');
  const writeContactRows = right =>
    rows.forEach(([label, value]) => writer.writeRow(label, value, {labelWidth: 46, right}));

  if (!lead.cardImageId) {
    writeContactRows(PAGE.right);
    return;
  }
  const card = await loadImage(readMedia, lead.cardImageId, CARD_BOX);
  const cardX = PAGE.right - card.width;
  writeBesideImage(writer, card, cardX, () => writeContactRows(cardX - COLUMN_GAP));
}

async function* writeLead(writer, lead, report, formatter, readMedia) {
  const name = formatter.getLeadName(lead);
  writeLeadHeader(writer, lead, report, formatter);
  writer.document.outline.addItem(name);
  writer.continuationTitle = name;

  await writeContact(writer, lead, readMedia);
  yield* writeFollowUp(writer, lead, formatter);
  writeRatings(writer, lead, report);
  yield* writeAnswers(writer, listCountedAnswers(lead, report.questions), formatter);
  yield* writeNotes(writer, lead, formatter);
  yield* writeEarlierValues(writer, omitEarlierBadgeCodes(lead), formatter);
  const mailRows = listDeliveredMails(lead).map(mail => [
    formatAuthor(formatter, mail.sentBy, mail.sentAt),
    mail.subject,
  ]);
  yield* writeRows(writer, writer.labels.mailsSent, mailRows);
  yield* writeSignatures(writer, lead, formatter, readMedia);
  for (const [heading, attachments] of [
    [writer.labels.photos, listAttachments(lead, 'photo')],
    [writer.labels.sketches, listAttachments(lead, 'sketch')],
  ]) {
    yield* writeImages(writer, {heading, attachments, layout: IMAGE_LAYOUT}, formatter, readMedia);
  }

  writer.continuationTitle = null;
  writer.y += 22;
}

/** Writes the branded report: a summary, then every lead. */
export async function* writePdfReport(report, {onProgress, readMedia}) {
  const {team, event, language} = report;
  const formatter = createFormatter(report);
  const {labels} = formatter;
  const writer = new PageWriter({
    title: `${labels.reportTitle}: ${event.name}`,
    footerText: `${formatter.formatCreationTime()} · ${team.name} · ${event.name}`,
    team,
    language,
    labels,
  });
  const eventDays = formatter.formatDayRange(event.startDate, event.endDate);
  const banner = {
    label: `${labels.reportTitle} · ${team.name}`,
    title: event.name,
    subtitle: `${eventDays} · ${labels.filters[report.filter](report.minScore)}`,
    logoId: team.logoId,
  };
  const rankedLeads = rankLeads(report);

  await writeBanner(writer, banner, readMedia);
  writeSummary(writer, report, rankedLeads, formatter);
  writeTitle(writer, labels.leadsByScore, FIRST_LEAD_HEIGHT);
  for (const [index, lead] of rankedLeads.entries()) {
    yield* writeLead(writer, lead, report, formatter, readMedia);
    onProgress((index + 1) / rankedLeads.length);
    yield writer.takeBytes();
  }
  yield* writer.finish();
}
