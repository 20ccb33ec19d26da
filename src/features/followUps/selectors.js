import {getPendingAssigneeId} from '@fairjot/domain';
import {createSelector} from '@reduxjs/toolkit';
import {selectLeadsWithDeleted, selectMemberId} from '../../sync';

/** The leads of all events on this device whose open follow-up is assigned to the member. */
export const selectOwnFollowUpLeads = createSelector(
  [selectLeadsWithDeleted, selectMemberId],
  (leads, memberId) => leads.filter(lead => getPendingAssigneeId(lead) === memberId),
);

/** Counts the member's follow-ups that are due on or before `today`. */
export function selectDueFollowUpCount(state, today) {
  return selectOwnFollowUpLeads(state).filter(({dueDate}) => dueDate && dueDate <= today).length;
}
