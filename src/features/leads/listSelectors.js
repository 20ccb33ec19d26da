import {createLeadFilter, getSearchTexts, memoizeByLead} from '@fairjot/domain';
import {createSelector} from '@reduxjs/toolkit';
import {
  selectCompletionCheck,
  selectCriteria,
  selectEventById,
  selectEventLeads,
  selectEventQuestions,
  selectMemberId,
  selectMembers,
} from '../../sync';
import {selectHasChecklist} from '../report';

/** The filter that each tile of the Leads tab applies. */
export const TILE_FILTERS = Object.freeze({
  toReview: {toReview: true},
  incomplete: {report: 'incomplete'},
  mailFailed: {mailFailed: true},
});

/** `(state, eventId)`: a memoized `getSearchTexts` for the event's leads. */
export const selectSearchTextGetter = createSelector([selectEventQuestions], questions =>
  memoizeByLead(lead => getSearchTexts(lead, questions)),
);

/** `(state, eventId)`: the context of `createLeadFilter`, without `today`. */
export const selectFilterContext = createSelector(
  [
    selectMemberId,
    selectMembers,
    selectEventQuestions,
    selectCriteria,
    (state, eventId) => selectEventById(state, eventId)?.timeZone,
    selectCompletionCheck,
  ],
  (memberId, members, questions, criteria, timeZone, isComplete) => ({
    memberId,
    members,
    questions,
    criteria,
    timeZone,
    isComplete,
  }),
);

/** `(state, eventId)`: returns `isMarkedIncomplete(lead)`. Without a checklist, no lead is marked. */
export const selectIncompleteMarkCheck = createSelector(
  [selectHasChecklist, selectCompletionCheck],
  (hasChecklist, isComplete) => lead => hasChecklist && !isComplete(lead),
);

/** `(state, eventId)`: the number of leads that each of `TILE_FILTERS` matches. */
export const selectTileCounts = createSelector(
  [selectEventLeads, selectFilterContext],
  (leads, context) =>
    Object.fromEntries(
      Object.entries(TILE_FILTERS).map(([name, filters]) => [
        name,
        leads.filter(createLeadFilter(filters, context)).length,
      ]),
    ),
);
