import {createSlice, original} from '@reduxjs/toolkit';
import {replaceSortedLeads} from './sortedLeads';

/** Holds leads and tombstones as the server confirmed them. Pending changes are in the outbox. */
const leadsSlice = createSlice({
  name: 'leads',
  // `newestFirst` holds the leads of `byId` without the tombstones.
  initialState: {byId: new Map(), newestFirst: [], pulledEventIds: [], isLoading: false},
  reducers: {
    leadsStored(state, {payload: leads}) {
      if (leads.length === 0) {
        return;
      }
      // Immer neither tracks a plain copy nor descends into a frozen object, and a Map is copied
      // much faster than an object with thousands of keys.
      const {byId, newestFirst} = original(state);
      const changedLeadsById = new Map(leads.map(lead => [lead.id, Object.freeze(lead)]));
      const leadsById = new Map(byId);
      changedLeadsById.forEach((lead, id) => leadsById.set(id, lead));
      state.byId = Object.freeze(leadsById);
      state.newestFirst = Object.freeze(replaceSortedLeads(newestFirst, changedLeadsById));
    },
    loadingStateChanged(state, {payload: isLoading}) {
      state.isLoading = isLoading;
    },
    eventPulled(state, {payload: eventId}) {
      if (!state.pulledEventIds.includes(eventId)) {
        state.pulledEventIds.push(eventId);
      }
    },
  },
});

export const {leadsStored, loadingStateChanged, eventPulled} = leadsSlice.actions;
export default leadsSlice.reducer;
