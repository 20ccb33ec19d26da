import {createLinkIndex, listLinkedLeads} from '@fairjot/domain';
import {createSelector} from '@reduxjs/toolkit';
import {selectEventLeads, selectTeam} from '../../sync';

const selectLinkIndex = createSelector([selectEventLeads], createLinkIndex);

/** `(state, lead)`: the leads from the same conversation, without the deleted ones. */
export const selectLinkedLeads = createSelector(
  [(state, lead) => selectLinkIndex(state, lead.eventId), (state, lead) => lead],
  listLinkedLeads,
);

export function selectHasChecklist(state) {
  return selectTeam(state).hasChecklist;
}
