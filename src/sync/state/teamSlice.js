import {createSlice} from '@reduxjs/toolkit';

/** Holds the team configuration as `GET /team` returns it, or null before the first answer. */
const teamSlice = createSlice({
  name: 'team',
  initialState: {snapshot: null},
  reducers: {
    snapshotStored(state, {payload: snapshot}) {
      state.snapshot ??= snapshot;
      // An unchanged part keeps its identity, so that its selectors do not recompute.
      for (const [name, part] of Object.entries(snapshot)) {
        if (JSON.stringify(state.snapshot[name]) !== JSON.stringify(part)) {
          state.snapshot[name] = part;
        }
      }
    },
  },
});

export const {snapshotStored} = teamSlice.actions;
export default teamSlice.reducer;
