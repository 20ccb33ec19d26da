import {AppState} from 'react-native';

/** Replaces AppState's events with a function that emits one. */
export function mockAppState() {
  const listeners = new Set();
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  return state => [...listeners].forEach(listener => listener(state));
}
