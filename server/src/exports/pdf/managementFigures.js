// The figures of the Team tab's Results, as text. No function here returns a value of one lead.
import {
  calculateChangePercent,
  calculateProgress,
  countByHour,
  countLeads,
  createHourFormatter,
  getEventDayNumber,
  HIGH_SCORE,
  summarizeEvent,
} from '@fairjot/domain';
import {SUMMARY_LABELS_BY_LANGUAGE} from '../locales/managementSummary.js';
import {listKeyFigures} from './summarizeLeads.js';

const TILE_COUNT = 6;
const MIN_WHOLE_AMOUNT = 10;

function createNumberFormatters(locale) {
  return {
    formatCount: count => count.toLocaleString(locale),
    formatPercent: (percent, signDisplay) =>
      (percent / 100).toLocaleString(locale, {style: 'percent', signDisplay}),
    formatMoney: (amount, {currency}) =>
      amount?.toLocaleString(locale, {
        style: 'currency',
        currency,
        maximumFractionDigits: amount < MIN_WHOLE_AMOUNT ? 2 : 0,
      }) ?? '–',
  };
}

function describeChange({current, earlier, dayNumber, texts, formatPercent}) {
  const percent = earlier && calculateChangePercent(current.toDate.count, earlier.toDate.count);
  if (percent === null) {
    return null;
  }
  const describe = dayNumber ? texts.changeOnDay : texts.change;
  return describe(formatPercent(percent, 'exceptZero'), earlier.event.name, dayNumber);
}

function describeHeadline({goal}, context) {
  const {current, texts, formatCount, formatPercent} = context;
  const {count} = current.total;
  return {
    count: formatCount(count),
    unit: goal
      ? texts.ofGoal(formatCount(goal), formatPercent(calculateProgress(count, goal).percent))
      : texts.leadUnit(count),
    goalFraction: goal && Math.min(count / goal, 1),
    change: describeChange(context),
  };
}

/** The report's key figures fill the tiles that a team without criteria or a cost leaves. */
function listTiles(report, formatter, {current, texts, formatMoney, formatPercent}) {
  const {leads, event, criteria} = report;
  const {labels} = formatter;
  const completeCount = countLeads(leads, {report: 'complete'}, report).count;
  const {percent: completePercent} = calculateProgress(completeCount, leads.length);
  const figuresByLabel = new Map(listKeyFigures(report, formatter).map(item => [item.label, item]));
  const fillingLabels = [
    labels.consentsSigned,
    labels.mailsSent,
    labels.openFollowUps,
    labels.favorites,
    criteria.length > 0 && labels.averageScore,
  ];
  return [
    criteria.length > 0 && {label: texts.highScore(HIGH_SCORE), value: current.highScore.count},
    {label: texts.completeReports, value: formatPercent(completePercent)},
    event.cost && {label: texts.costPerLead, value: formatMoney(current.costPerLead, event)},
    ...fillingLabels.map(label => figuresByLabel.get(label)),
  ]
    .filter(Boolean)
    .slice(0, TILE_COUNT);
}

/** Returns the rows of a table with one column per event, or null without an earlier event. */
function listComparisonRows({criteria}, context) {
  const {current, earlier, dayNumber, texts, formatCount, formatMoney} = context;
  if (!earlier) {
    return null;
  }
  const hasCost = Boolean(current.event.cost || earlier.event.cost);
  return [
    ['', ({event}) => event.name],
    dayNumber && [texts.leadsByDay(dayNumber), ({toDate}) => formatCount(toDate.count)],
    [texts.allLeads, ({total}) => formatCount(total.count)],
    criteria.length > 0 && [texts.highScore(HIGH_SCORE), item => formatCount(item.highScore.count)],
    hasCost && [texts.cost, ({event}) => formatMoney(event.cost, event)],
    hasCost && [texts.costPerLead, ({costPerLead, event}) => formatMoney(costPerLead, event)],
  ]
    .filter(Boolean)
    .map(([label, getText]) => [label, getText(current), getText(earlier)]);
}

/** @param report a Report with the team's `goal` and the `earlier` event's `{event, leads}`, or null */
export function describeManagementFigures(report, formatter) {
  const {leads, event, criteria, language, createdAt, earlier} = report;
  const dayNumber = getEventDayNumber(event, formatter.getDay(createdAt));
  const context = {
    current: summarizeEvent(leads, event, criteria, dayNumber),
    earlier: earlier && summarizeEvent(earlier.leads, earlier.event, criteria, dayNumber),
    dayNumber,
    texts: SUMMARY_LABELS_BY_LANGUAGE[language],
    ...createNumberFormatters(formatter.labels.locale),
  };
  return {
    headline: describeHeadline(report, context),
    tiles: listTiles(report, formatter, context),
    hourColumns: countByHour(leads, createHourFormatter(event.timeZone)).map(item => ({
      label: `${item.filters.hour}:00`,
      count: item.count,
    })),
    comparisonRows: listComparisonRows(report, context),
  };
}
