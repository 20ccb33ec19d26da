import {configureStore} from '@reduxjs/toolkit';
import attendees from './attendeesSlice';
import leads from './leadsSlice';
import outbox from './outboxSlice';
import recovery from './recoverySlice';
import session from './sessionSlice';
import team from './teamSlice';

export function createStore() {
  return configureStore({
    reducer: {attendees, leads, outbox, recovery, session, team},
    // Both development checks traverse every cached lead on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({immutableCheck: false, serializableCheck: false}),
    devTools: false,
  });
}
