import {isReportComplete, memoizeByLead} from '@fairjot/domain';
import {createSelector} from '@reduxjs/toolkit';
import {selectCriteria, selectEventQuestions} from './teamSelectors';

/** `(state, eventId)`: a memoized `isReportComplete` for the event's leads. */
export const selectCompletionCheck = createSelector(
  [selectEventQuestions, selectCriteria],
  (questions, criteria) => memoizeByLead(lead => isReportComplete(lead, {questions, criteria})),
);
