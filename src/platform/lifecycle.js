import {AppState} from 'react-native';

// iOS is 'inactive' behind permission dialogs and Control Center, while the app keeps running.
const isForegroundState = state => state !== 'background';

export const lifecycle = {
  /** Calls `listener(isForeground)` on each change. */
  subscribe(listener) {
    let lastValue = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = isForegroundState(state);
      if (isForeground !== lastValue) {
        lastValue = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
