import {createFormatter} from '../createFormatter.js';
import {SUMMARY_LABELS_BY_LANGUAGE} from '../locales/managementSummary.js';
import {CONTENT_WIDTH, PAGE} from './createTheme.js';
import {writeBanner} from './graphics.js';
import {describeManagementFigures} from './managementFigures.js';
import {PageWriter} from './PageWriter.js';
import {listOverviewCharts} from './summarizeLeads.js';
import {getLineHeight} from './text.js';
import {writeAnswerCharts, writeCharts, writeKeyFigures} from './writeSummary.js';

const PROGRESS_HEIGHT = 8;
const COLUMN_CHART_HEIGHT = 56;
const MAX_COLUMN_SLOT_WIDTH = 60;
const COLUMN_GAP = 6;
const TABLE_COLUMN_WIDTH = 150;
const TABLE_ROW_HEIGHT = 20;

function writeHeadline(writer, {count, unit, goalFraction, change}) {
  const {document, colors, styles} = writer;
  const countStyle = {...styles.figure, size: 32};
  const unitX = PAGE.left + writer.measureText(count, countStyle) + 8;
  writer.drawLine(count, countStyle, {y: writer.y - 10});
  writer.drawLine(unit, styles.leadName, {x: unitX, y: writer.y + 10});
  writer.y += 38;
  if (goalFraction) {
    const drawBar = width =>
      document.roundedRect(PAGE.left, writer.y, width, PROGRESS_HEIGHT, PROGRESS_HEIGHT / 2);
    drawBar(CONTENT_WIDTH).fill(colors.tint);
    drawBar(Math.max(PROGRESS_HEIGHT, CONTENT_WIDTH * goalFraction)).fill(colors.accent);
    writer.y += PROGRESS_HEIGHT + 6;
  }
  if (change) {
    writer.writeParagraph(change, styles.strong);
  }
  writer.y += 12;
}

function writeChartTitle(writer, title, contentHeight) {
  writer.reserveHeight(getLineHeight(writer.styles.heading) + contentHeight);
  writer.writeParagraph(title, writer.styles.heading);
}

function writeColumnChart(writer, title, columns) {
  const {document, colors, styles, labels} = writer;
  const labelHeight = getLineHeight(styles.caption) + 2;
  writeChartTitle(writer, title, COLUMN_CHART_HEIGHT + 2 * labelHeight + 4);
  const baselineY = writer.y + 4 + labelHeight + COLUMN_CHART_HEIGHT;
  const maxCount = Math.max(...columns.map(column => column.count));
  const slotWidth = Math.min(CONTENT_WIDTH / columns.length, MAX_COLUMN_SLOT_WIDTH);
  const width = slotWidth - COLUMN_GAP;
  columns.forEach(({label, count}, index) => {
    const x = PAGE.left + (index + 0.5) * slotWidth;
    const height = Math.max(2, (COLUMN_CHART_HEIGHT * count) / maxCount);
    document.roundedRect(x - width / 2, baselineY - height, width, height, Math.min(3, height / 2));
    document.fill(count > 0 ? colors.accent : colors.tint);
    const countPosition = {x, y: baselineY - height - labelHeight, align: 'center'};
    writer.drawLine(count.toLocaleString(labels.locale), styles.strong, countPosition);
    writer.drawLine(label, styles.caption, {x, y: baselineY + 2, align: 'center'});
  });
  writer.y = baselineY + labelHeight + 16;
}

/** The first of `rows` is the header. */
function writeTable(writer, title, rows) {
  const {styles} = writer;
  writeChartTitle(writer, title, rows.length * TABLE_ROW_HEIGHT);
  rows.forEach(([label, ...cells], rowIndex) => {
    writer.drawLine(label, styles.body);
    cells.forEach((text, index) => {
      const x = PAGE.right - (cells.length - 1 - index) * (TABLE_COLUMN_WIDTH + 10);
      const style = rowIndex === 0 ? styles.label : styles.strong;
      writer.drawLine(text, style, {x, width: TABLE_COLUMN_WIDTH, align: 'right'});
    });
    writer.y += TABLE_ROW_HEIGHT;
    writer.drawRule(writer.y - 4);
  });
  writer.y += 16;
}

/** Writes an event's figures, and nothing that describes one visitor. */
export async function* writeManagementSummary(report, {readMedia}) {
  const {team, event, language} = report;
  const formatter = createFormatter(report);
  const {labels} = formatter;
  const texts = SUMMARY_LABELS_BY_LANGUAGE[language];
  const title = `${texts.title}: ${event.name}`;
  const footerText = `${formatter.formatCreationTime()} · ${texts.footer}`;
  const writer = new PageWriter({title, footerText, team, language, labels});
  const banner = {
    label: `${texts.title} · ${team.name}`,
    title: event.name,
    subtitle: formatter.formatDayRange(event.startDate, event.endDate),
    logoId: team.logoId,
  };
  const figures = describeManagementFigures(report, formatter);

  await writeBanner(writer, banner, readMedia);
  writeHeadline(writer, figures.headline);
  writeKeyFigures(writer, figures.tiles);
  // The summary is passed on to readers who are no admins.
  writeCharts(writer, listOverviewCharts(report, formatter, {isAdmin: false}));
  writeColumnChart(writer, texts.leadsPerHour, figures.hourColumns);
  if (figures.comparisonRows) {
    writeTable(writer, texts.comparison, figures.comparisonRows);
  }
  writeAnswerCharts(writer, report, formatter);
  yield* writer.finish();
}
