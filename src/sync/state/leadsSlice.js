import {createSlice, original} from '@reduxjs/toolkit';

/** Holds leads and tombstones as the server confirmed them. Pending changes are in the outbox. */
const leadsSlice = createSlice({
  name: 'leads',
  initialState: {byId: {}, pulledEventIds: [], isLoading: false},
  reducers: {
    leadsStored(state, {payload: leads}) {
      if (leads.length === 0) {
        return;
      }
      // Immer neither tracks a plain copy nor descends into a frozen object, which keeps this
      // cheap with thousands of leads.
      const leadsById = {...original(state).byId};
      for (const lead of leads) {
        leadsById[lead.id] = Object.freeze(lead);
      }
      state.byId = Object.freeze(leadsById);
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
