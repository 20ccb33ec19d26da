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
  },
  reducers: {
    sessionOpened(state, {payload: {memberId, deviceId, preferences}}) {
      Object.assign(state, {memberId, deviceId, preferences});
    },
    preferenceStored(state, {payload: {name, value}}) {
      state.preferences[name] = value;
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

export const {sessionOpened, preferenceStored, onlineStateChanged, syncSucceeded, syncFailed} =
  sessionSlice.actions;
export default sessionSlice.reducer;
