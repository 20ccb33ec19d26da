import {createSelector} from '@reduxjs/toolkit';

/** Returns the Set of the ids of the leads that a restored server has not taken back yet. */
export const selectUnrecoveredLeadIds = createSelector(
  [state => state.recovery.leadIds],
  leadIds => new Set(leadIds),
);
