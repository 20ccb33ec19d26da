import {createSlice} from '@reduxjs/toolkit';

/** Holds the ids of the leads whose copies a restored server has not taken back yet. */
const recoverySlice = createSlice({
  name: 'recovery',
  initialState: {leadIds: []},
  reducers: {
    copiesChanged(state, {payload: leadIds}) {
      state.leadIds = [...new Set(leadIds)];
    },
  },
});

export const {copiesChanged} = recoverySlice.actions;
export default recoverySlice.reducer;
