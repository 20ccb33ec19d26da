import {createSlice} from '@reduxjs/toolkit';

/** Holds one event's visitor list. `loadedEventId` names the event whose copy was last looked up. */
const attendeesSlice = createSlice({
  name: 'attendees',
  initialState: {loadedEventId: null, catalog: null, download: null},
  reducers: {
    catalogLoaded(state, {payload: {eventId, catalog}}) {
      state.loadedEventId = eventId;
      state.catalog = catalog;
    },
    downloadAdvanced(state, {payload: {revision, attendeeCount}}) {
      state.download = {revision, attendeeCount};
    },
  },
});

export const {catalogLoaded, downloadAdvanced} = attendeesSlice.actions;
export default attendeesSlice.reducer;
