import {addDays, createDayFormatter} from '@fairjot/domain';
import * as germanParser from 'chrono-node/de';
import * as englishParser from 'chrono-node/en';

const MAX_TEXT_LENGTH = 80;
const EXCEL_EPOCH = '1899-12-30';
const MINUTES_PER_DAY = 24 * 60;
const SERIAL_NUMBER = /^([3-6]\d{4}|0(?=[.,]\d{3}))([.,]\d+)?$/;
// Unlike 04.03.2027, these put the day first in some countries and the month in others.
const SLASHED_DATE = /(?:^|[^\d/:-])(\d{1,2})[/-](\d{1,2})(?:[/-]\d{2}|(?![\d:]))/;
const PARSERS = {dayFirst: [germanParser, englishParser.GB], monthFirst: [englishParser]};
const EVENT_MARGIN_DAYS = 7;

const padNumber = number => String(number).padStart(2, '0');
const formatTime = (hour, minute) => `${padNumber(hour)}:${padNumber(minute)}`;
const countDigits = text => text.replace(/\D/g, '').length;

/** Rewrites what chrono does not read: a spreadsheet's serial number, `10.30`, `4.3.` and `4.3.27`. */
function expandText(text, year) {
  const [, days, fraction = ''] = SERIAL_NUMBER.exec(text) ?? [];
  if (days === undefined) {
    return text
      .replace(/(^|\s)(\d{1,2})\.(\d\d)( Uhr)?$/i, '$1$2:$3')
      .replace(
        /(?<=^|\s)(\d{1,2}\.\d{1,2}\.)(\d\d)?(?=[\s,]|$)/,
        (_match, dayAndMonth, shortYear) => dayAndMonth + (shortYear ? `20${shortYear}` : year),
      );
  }
  const minutes = Math.round(Number(`0${fraction.replace(',', '.')}`) * MINUTES_PER_DAY);
  const date = days === '0' ? '' : addDays(EXCEL_EPOCH, Number(days));
  const time = minutes > 0 ? formatTime(Math.floor(minutes / 60), minutes % 60) : '';
  return `${date} ${time}`.trim();
}

function formatComponents(start, timeZone) {
  if (start.isCertain('timezoneOffset') && start.isCertain('day')) {
    const instant = start.date();
    return {
      meetingDate: createDayFormatter(timeZone)(instant.toISOString()),
      meetingTime: instant.toLocaleTimeString('de', {timeZone, timeStyle: 'short'}),
    };
  }
  const hasDate = start.isCertain('day') || start.isCertain('weekday');
  const date = ['year', 'month', 'day'].map(unit => padNumber(start.get(unit))).join('-');
  const time = start.isCertain('hour') ? formatTime(start.get('hour'), start.get('minute')) : '';
  // A spreadsheet appends midnight to a date without a time.
  return {meetingDate: hasDate ? date : '', meetingTime: time === '00:00' ? '' : time};
}

/** Returns null unless one reading accounts for every digit of `text`. */
function readMeeting(text, order, {startDate, timeZone}) {
  const expandedText = expandText(text, startDate.slice(0, 4));
  const referenceDate = new Date(`${startDate}T00:00`);
  const [result] = PARSERS[order]
    .flatMap(parser => parser.parse(expandedText, referenceDate, {forwardDate: true}))
    .filter(reading => countDigits(reading.text) === countDigits(expandedText))
    .sort((first, second) => second.text.length - first.text.length);
  return result ? formatComponents(result.start, timeZone) : null;
}

/** Returns the order that a number above 12 proves, or null if none or both are proven. */
function detectOrder(texts) {
  const matches = texts.map(text => SLASHED_DATE.exec(text)).filter(Boolean);
  const [isDayFirst, isMonthFirst] = [1, 2].map(group => matches.some(match => match[group] > 12));
  if (isDayFirst === isMonthFirst) {
    return null;
  }
  return isDayFirst ? 'dayFirst' : 'monthFirst';
}

function isNearEvent({meetingDate}, {startDate, endDate}) {
  return (
    endDate !== undefined &&
    meetingDate >= addDays(startDate, -EVENT_MARGIN_DAYS) &&
    meetingDate <= addDays(endDate, EVENT_MARGIN_DAYS)
  );
}

function parseMeeting(text, columnOrder, event) {
  const slashedOrders = columnOrder ? [columnOrder] : Object.keys(PARSERS);
  const orders = SLASHED_DATE.test(text) ? slashedOrders : ['dayFirst'];
  const readings = orders.map(order => readMeeting(text, order, event)).filter(Boolean);
  if (readings.length === 0) {
    return {error: 'INVALID_DATE'};
  }
  if (readings[0].meetingDate === readings.at(-1).meetingDate) {
    return readings[0];
  }
  const nearReadings = readings.filter(reading => isNearEvent(reading, event));
  return nearReadings.length === 1 ? nearReadings[0] : {error: 'AMBIGUOUS_DATE'};
}

/**
 * Returns a function from a cell to `{meetingDate, meetingTime}` or `{error}`. The other
 * `columnTexts`, or else the event's dates, decide whether 04/03 is in March or April.
 * @param {{startDate: string, endDate?: string, timeZone: string}} event
 */
export function createMeetingParser(columnTexts, event) {
  const columnOrder = detectOrder(columnTexts);
  const resultsByText = new Map();
  return text => {
    if (text.length > MAX_TEXT_LENGTH) {
      return {error: 'INVALID_DATE'};
    }
    if (!resultsByText.has(text)) {
      resultsByText.set(text, parseMeeting(text, columnOrder, event));
    }
    return resultsByText.get(text);
  };
}
