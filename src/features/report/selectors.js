import {createLinkIndex, isReportComplete, listLinkedLeads, memoizeByLead} from '@fairjot/domain';
import {createSelector} from '@reduxjs/toolkit';
import {selectCriteria, selectEventLeads, selectEventQuestions} from '../../sync';

/** `(state, eventId)`: a memoized `isReportComplete` for the event's leads. */
export const selectCompletionCheck = createSelector(
  [selectEventQuestions, selectCriteria],
  (questions, criteria) => memoizeByLead(lead => isReportComplete(lead, {questions, criteria})),
);

const selectLinkIndex = createSelector([selectEventLeads], createLinkIndex);

/** `(state, lead)`: the leads from the same conversation, without the deleted ones. */
export const selectLinkedLeads = createSelector(
  [(state, lead) => selectLinkIndex(state, lead.eventId), (state, lead) => lead],
  listLinkedLeads,
);
