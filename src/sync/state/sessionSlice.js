import {createSlice} from '@reduxjs/toolkit';

const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    memberId: null,
    deviceId: null,
    preferences: {},
    isOnline: true,
    lastSyncedAt: null,
    syncErrorCode: null,
    restoredDrafts: [],
  },
  reducers: {
    sessionOpened(state, {payload: {memberId, deviceId, preferences}}) {
      Object.assign(state, {memberId, deviceId, preferences});
    },
    preferenceStored(state, {payload: {name, value}}) {
      state.preferences[name] = value;
    },
    draftsRestored(state, {payload: drafts}) {
      state.restoredDrafts = drafts;
    },
    restoredDraftsRemoved(state, {payload: keys}) {
      state.restoredDrafts = state.restoredDrafts.filter(({key}) => !keys.includes(key));
    },
    onlineStateChanged(state, {payload: isOnline}) {
      state.isOnline = isOnline;
    },
    syncSucceeded(state, {payload: timestamp}) {
      state.lastSyncedAt = timestamp;
      state.syncErrorCode = null;
    },
    syncFailed(state, {payload: errorCode}) {
      state.syncErrorCode = errorCode;
    },
  },
});

export const {
  sessionOpened,
  preferenceStored,
  draftsRestored,
  restoredDraftsRemoved,
  onlineStateChanged,
  syncSucceeded,
  syncFailed,
} = sessionSlice.actions;
export default sessionSlice.reducer;
