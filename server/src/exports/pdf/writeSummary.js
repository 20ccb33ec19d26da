import {getFullName} from '@fairjot/domain';
import {getRatedScore} from '../leadRecords.js';
import {CONTENT_WIDTH, PAGE} from './createTheme.js';
import {drawStar} from './graphics.js';
import {listAnswerCharts, listKeyFigures, listOverviewCharts} from './summarizeLeads.js';
import {getLineHeight} from './text.js';

const TILES_PER_ROW = 3;
const TILE_GAP = 10;
const TILE_HEIGHT = 60;
const CHART_GAP = 28;
const CHART_WIDTH = (CONTENT_WIDTH - CHART_GAP) / 2;
const BAR_LABEL_WIDTH = 120;
const BAR_WIDTH = CHART_WIDTH - BAR_LABEL_WIDTH - 36;
const BAR_GAP = 3;
const TOP_LEAD_COUNT = 5;
const TOP_LEAD_ROW_HEIGHT = 20;

export function writeKeyFigures(writer, figures) {
  const {document, colors, styles, labels} = writer;
  const width = (CONTENT_WIDTH - (TILES_PER_ROW - 1) * TILE_GAP) / TILES_PER_ROW;
  figures.forEach(({label, value}, index) => {
    const x = PAGE.left + (index % TILES_PER_ROW) * (width + TILE_GAP);
    const y = writer.y + Math.floor(index / TILES_PER_ROW) * (TILE_HEIGHT + TILE_GAP);
    document.roundedRect(x, y, width, TILE_HEIGHT, 8).fill(colors.tint);
    const text = value?.toLocaleString(labels.locale) ?? '–';
    writer.drawLine(text, styles.figure, {x: x + 12, y: y + 5});
    writer.drawLine(label, styles.label, {x: x + 12, y: y + 37, width: width - 20});
  });
  writer.y += Math.ceil(figures.length / TILES_PER_ROW) * (TILE_HEIGHT + TILE_GAP) + 12;
}

function drawChart(writer, {titleLines, bars}, x) {
  const {document, colors, styles, labels} = writer;
  const maxCount = Math.max(...bars.map(bar => bar.count));
  const barX = x + BAR_LABEL_WIDTH + 6;
  let {y} = writer;
  for (const line of titleLines) {
    writer.drawLine(line, styles.heading, {x, y});
    y += getLineHeight(styles.heading);
  }
  y += 4;
  for (const {labelLines, count, height} of bars) {
    labelLines.forEach((line, index) => {
      const lineY = y + index * getLineHeight(styles.body);
      writer.drawLine(line, styles.body, {x, y: lineY, width: BAR_LABEL_WIDTH});
    });
    document.roundedRect(barX, y + 3.5, BAR_WIDTH, 6, 3).fill(colors.tint);
    if (count > 0) {
      const width = Math.max(6, (BAR_WIDTH * count) / maxCount);
      document.roundedRect(barX, y + 3.5, width, 6, 3).fill(colors.accent);
    }
    const countText = count.toLocaleString(labels.locale);
    writer.drawLine(countText, styles.strong, {x: x + CHART_WIDTH, y, align: 'right'});
    y += height;
  }
}

/** A label gets two lines. The second one takes the rest, and is truncated when it is drawn. */
function layOutBar(writer, {label, count}) {
  const {body} = writer.styles;
  const [firstLine, ...otherLines] = writer.wrapText(label, body, BAR_LABEL_WIDTH);
  const labelLines = otherLines.length > 0 ? [firstLine, otherLines.join(' ')] : [firstLine];
  return {labelLines, count, height: labelLines.length * getLineHeight(body) + BAR_GAP};
}

/** Groups the charts in rows of two, and measures each row. */
function layOutCharts(writer, charts) {
  const {heading} = writer.styles;
  const measuredCharts = charts.map(chart => {
    const titleLines = writer.wrapText(chart.title, heading, CHART_WIDTH);
    const bars = chart.bars.map(bar => layOutBar(writer, bar));
    const titleHeight = titleLines.length * getLineHeight(heading) + 4;
    const height = bars.reduce((sum, bar) => sum + bar.height, titleHeight);
    return {titleLines, bars, height};
  });
  return Array.from({length: Math.ceil(charts.length / 2)}, (_, rowIndex) => {
    const rowCharts = measuredCharts.slice(2 * rowIndex, 2 * rowIndex + 2);
    return {charts: rowCharts, height: Math.max(...rowCharts.map(chart => chart.height))};
  });
}

function writeChartRows(writer, rows) {
  for (const {charts, height} of rows) {
    writer.reserveHeight(height);
    charts.forEach((chart, index) =>
      drawChart(writer, chart, PAGE.left + index * (CHART_WIDTH + CHART_GAP)),
    );
    writer.y += height + 16;
  }
}

export function writeCharts(writer, charts) {
  writeChartRows(writer, layOutCharts(writer, charts));
}

function writeTopLeads(writer, rankedLeads, criteria, formatter) {
  const {colors, styles, labels} = writer;
  const topLeads = rankedLeads
    .slice(0, TOP_LEAD_COUNT)
    .filter(lead => getRatedScore(lead, criteria) !== null);
  if (topLeads.length === 0) {
    return;
  }
  writer.writeHeading(labels.topLeads, topLeads.length * TOP_LEAD_ROW_HEIGHT);
  for (const lead of topLeads) {
    const company = getFullName(lead) === '' ? '' : lead.company;
    const score = String(getRatedScore(lead, criteria));
    writer.drawLine(formatter.getLeadName(lead), styles.strong, {width: 135});
    writer.drawLine(company, styles.body, {x: PAGE.left + 145, width: 150});
    writer.drawLine(lead.nextStep, styles.label, {x: PAGE.left + 305, width: 150});
    if (lead.favorite) {
      drawStar(writer, PAGE.right - 34, writer.y + 1.5, 10, colors.star);
    }
    writer.drawLine(score, styles.strong, {x: PAGE.right, align: 'right'});
    writer.y += TOP_LEAD_ROW_HEIGHT;
    writer.drawRule(writer.y - 4);
  }
  writer.y += 16;
}

export function writeTitle(writer, title, contentHeight) {
  writer.reserveHeight(32 + contentHeight);
  writer.document.outline.addItem(title);
  writer.writeParagraph(title, writer.styles.title);
  writer.y += 10;
}

export function writeAnswerCharts(writer, report, formatter) {
  const rows = layOutCharts(writer, listAnswerCharts(report, formatter));
  if (rows.length > 0) {
    writeTitle(writer, writer.labels.guideResults, rows[0].height);
    writeChartRows(writer, rows);
  }
}

/** `rankedLeads` are the report's leads, highest score first. */
export function writeSummary(writer, report, rankedLeads, formatter) {
  writeKeyFigures(writer, listKeyFigures(report, formatter));
  // Only admins can request a report.
  writeCharts(writer, listOverviewCharts(report, formatter, {isAdmin: true}));
  writeTopLeads(writer, rankedLeads, report.criteria, formatter);
  writeAnswerCharts(writer, report, formatter);
}
