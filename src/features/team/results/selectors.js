import {
  calculateChangePercent,
  countAnswers,
  countByHour,
  countLeads,
  countScoreBands,
  createHourFormatter,
  createLeadFilter,
  listEarlierEvents,
  memoizeByLead,
  readAnswers,
  summarizeEvent,
} from '@fairjot/domain';
import {createSelector} from '@reduxjs/toolkit';
import {
  selectCompletionCheck,
  selectCriteria,
  selectCurrentEvent,
  selectCurrentEventId,
  selectCurrentLeads,
  selectEventById,
  selectEventLeads,
  selectEventQuestions,
  selectEvents,
  selectIsEventPulled,
} from '../../../sync';
import {selectDayNumber} from '../selectors';

const selectQuestions = state => selectEventQuestions(state, selectCurrentEventId(state));

const selectReadingsGetter = createSelector([selectQuestions], questions =>
  memoizeByLead(lead => readAnswers(lead.answers, questions).readings),
);

export const selectAnswerTallies = createSelector(
  [selectCurrentLeads, selectQuestions, selectReadingsGetter],
  countAnswers,
);

export const selectScoreBands = createSelector(
  [selectCurrentLeads, selectCriteria],
  countScoreBands,
);

export const selectCompleteFigure = createSelector(
  [selectCurrentLeads, state => selectCompletionCheck(state, selectCurrentEventId(state))],
  (leads, isComplete) => countLeads(leads, {report: 'complete'}, {isComplete}),
);

/** `(state, day)`: one figure per hour of `day`, or of all days together if `day` is null. */
export const selectHourFigures = createSelector(
  [selectCurrentLeads, state => selectCurrentEvent(state).timeZone, (state, day) => day],
  (leads, timeZone, day) => {
    const dayFilters = day ? {fromDay: day, toDay: day} : {};
    const dayLeads = leads.filter(createLeadFilter(dayFilters, {timeZone}));
    return countByHour(dayLeads, createHourFormatter(timeZone)).map(({filters, count}) => ({
      filters: {...dayFilters, ...filters},
      count,
    }));
  },
);

export const selectEarlierEvents = createSelector(
  [selectEvents, selectCurrentEvent],
  listEarlierEvents,
);

/** `(state, eventId)`: `toDate` ends with the day number that the current event has reached. */
export const selectEventSummary = createSelector(
  [selectEventLeads, selectEventById, selectCriteria, selectDayNumber],
  summarizeEvent,
);

/** `(state, eventId)`: the summary of an earlier event, or null until its leads are loaded. */
export const selectComparison = createSelector(
  [
    state => selectEventSummary(state, selectCurrentEventId(state)),
    (state, eventId) =>
      selectIsEventPulled(state, eventId) ? selectEventSummary(state, eventId) : null,
  ],
  (current, earlier) =>
    earlier && {
      ...earlier,
      changePercent: calculateChangePercent(current.toDate.count, earlier.toDate.count),
    },
);
