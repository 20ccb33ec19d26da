import {addDays, countDaysBetween} from './dates.js';
import {createLeadFilter} from './leadFilter.js';
import {getAnswerOptions, MAX_SCALE_VALUE} from './questions.js';
import {readAnswers} from './readAnswers.js';
import {HIGH_SCORE} from './score.js';

/**
 * @typedef {object} Figure
 * @property {number} count
 * @property {import('./leadFilter.js').LeadFilters} filters match exactly the counted leads
 */

const SCORE_BAND_FILTERS = [
  {minScore: HIGH_SCORE, maxScore: 100},
  {minScore: 50, maxScore: HIGH_SCORE - 1},
  {minScore: 25, maxScore: 49},
  {minScore: 0, maxScore: 24},
  {unrated: true},
];

/** @returns {Figure} `context` is that of `createLeadFilter`. */
export function countLeads(leads, filters, context) {
  return {filters, count: leads.filter(createLeadFilter(filters, context)).length};
}

/** @returns {Figure[]} the score bands in descending order, then the unrated leads */
export function countScoreBands(leads, criteria) {
  return SCORE_BAND_FILTERS.map(filters => countLeads(leads, filters, {criteria}));
}

/**
 * @param {(instant: string) => number} getHour a result of `createHourFormatter`
 * @returns {Figure[]} one for each hour from the earliest to the latest one with a capture
 */
export function countByHour(leads, getHour) {
  const figures = Array.from({length: 24}, (_, hour) => ({filters: {hour}, count: 0}));
  leads.forEach(lead => (figures[getHour(lead.createdAt)].count += 1));
  const hours = figures.filter(({count}) => count > 0).map(({filters}) => filters.hour);
  return hours.length === 0 ? [] : figures.slice(hours[0], hours[hours.length - 1] + 1);
}

function listChartOptions(question) {
  if (question.type !== 'scale') {
    return getAnswerOptions(question);
  }
  const values = Array.from({length: MAX_SCALE_VALUE}, (_, index) => MAX_SCALE_VALUE - index);
  return values.map(value => ({id: value, label: value}));
}

function createTally({text, type, isInGuide}, answer, options) {
  const createBar = ({id, label}) => ({
    label,
    count: 0,
    filters: {answer: {...answer, optionId: id}},
  });
  const barsByLabel = new Map(options.map(option => [option.label, createBar(option)]));
  return {text, type, isInGuide, count: 0, filters: {answer}, barsByLabel};
}

function addReading(tally, {type, value}) {
  tally.count += 1;
  for (const label of type === 'text' ? [] : [value].flat()) {
    if (!tally.barsByLabel.has(label)) {
      const filters = {answer: {...tally.filters.answer, optionLabel: label}};
      tally.barsByLabel.set(label, {label, count: 0, filters});
    }
    tally.barsByLabel.get(label).count += 1;
  }
}

/**
 * Counts the answers to each question of the guide, then those to each wording that only the leads
 * still hold. Withdrawn answers do not count. `getReadings` lets the caller memoize `readAnswers`.
 * @returns {(Figure & {key, text, type, isInGuide, bars: (Figure & {label})[]})[]} A text question
 *   has no bars. Options that the guide lacks come last.
 */
export function countAnswers(
  leads,
  questions,
  getReadings = lead => readAnswers(lead.answers, questions).readings,
) {
  const talliesByKey = new Map(
    questions.map(question => [
      question.id,
      createTally(
        {...question, isInGuide: true},
        {questionId: question.id},
        listChartOptions(question),
      ),
    ]),
  );
  for (const reading of leads.flatMap(lead => getReadings(lead))) {
    const {questionId, text, type, isInGuide, status} = reading;
    const key = isInGuide ? questionId : `${type} ${questionId} ${text}`;
    if (status === 'withdrawn') {
      continue;
    }
    if (!talliesByKey.has(key)) {
      const options = listChartOptions({type, options: []});
      talliesByKey.set(key, createTally(reading, {questionId, questionText: text}, options));
    }
    addReading(talliesByKey.get(key), reading);
  }
  return [...talliesByKey].map(([key, {barsByLabel, ...tally}]) => ({
    key,
    ...tally,
    bars: [...barsByLabel.values()],
  }));
}

/** Returns 1 on the event's first day, and null on a day outside the event. */
export function getEventDayNumber({startDate, endDate}, day) {
  return day < startDate || day > endDate ? null : countDaysBetween(startDate, day) + 1;
}

/** Returns the filters for the leads up to the end of day `dayNumber`, or for all if it is null. */
export function createDayLimitFilters({startDate}, dayNumber) {
  return dayNumber === null ? {} : {toDay: addDays(startDate, dayNumber - 1)};
}

/** Returns the events that began before `event`, the most recent one first. */
export function listEarlierEvents(events, event) {
  return events
    .filter(({startDate}) => startDate < event.startDate)
    .sort((first, second) => second.startDate.localeCompare(first.startDate));
}

/** Returns null if `baseCount` is 0. */
export function calculateChangePercent(count, baseCount) {
  return baseCount === 0 ? null : Math.round(((count - baseCount) * 100) / baseCount);
}

/** Returns null without a cost or without leads. */
export function calculateCostPerLead({cost}, leadCount) {
  return cost && leadCount > 0 ? cost / leadCount : null;
}

/** Returns an event's key figures. `toDate` ends with day `dayNumber`, unless that is null. */
export function summarizeEvent(leads, event, criteria, dayNumber) {
  const context = {criteria, timeZone: event.timeZone};
  return {
    event,
    total: {filters: {}, count: leads.length},
    toDate: countLeads(leads, createDayLimitFilters(event, dayNumber), context),
    highScore: countLeads(leads, {minScore: HIGH_SCORE}, context),
    costPerLead: calculateCostPerLead(event, leads.length),
  };
}
