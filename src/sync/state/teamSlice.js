import {createSlice} from '@reduxjs/toolkit';

/** Holds the team configuration as `GET /team` returns it, or null before the first response. */
const teamSlice = createSlice({
  name: 'team',
  initialState: {snapshot: null},
  reducers: {
    snapshotStored(state, {payload: snapshot}) {
      state.snapshot ??= snapshot;
      // An unchanged property keeps its identity, so that its selectors do not recompute.
      for (const [name, value] of Object.entries(snapshot)) {
        if (JSON.stringify(state.snapshot[name]) !== JSON.stringify(value)) {
          state.snapshot[name] = value;
        }
      }
    },
  },
});

export const {snapshotStored} = teamSlice.actions;
export default teamSlice.reducer;
