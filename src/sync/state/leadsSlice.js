import {createSlice} from '@reduxjs/toolkit';

/** Holds leads and tombstones as the server confirmed them. Pending changes are in the outbox. */
const leadsSlice = createSlice({
  name: 'leads',
  initialState: {byId: {}, pulledEventIds: []},
  reducers: {
    leadsStored(state, {payload: leads}) {
      for (const lead of leads) {
        // Immer does not descend into a frozen object, which keeps a large page cheap.
        state.byId[lead.id] = Object.freeze(lead);
      }
    },
    eventPulled(state, {payload: eventId}) {
      if (!state.pulledEventIds.includes(eventId)) {
        state.pulledEventIds.push(eventId);
      }
    },
  },
});

export const {leadsStored, eventPulled} = leadsSlice.actions;
export default leadsSlice.reducer;
