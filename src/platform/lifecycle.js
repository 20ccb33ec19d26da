import {AppState} from 'react-native';

// iOS is 'inactive' behind permission dialogs and Control Center, while the app keeps running.
const isForegroundState = state => state !== 'background';

let backgroundWork = Promise.resolve();

/** The task of Android's BackgroundWorkService, which keeps the app running until it resolves. */
export const waitForBackgroundWork = () => backgroundWork;

export const lifecycle = {
  /**
   * Call it on leaving the foreground. Android runs the app until all `work` settles, for at most a
   * minute. On iOS, SceneDelegate.swift takes all the time that the system grants.
   */
  keepRunningUntil(work) {
    backgroundWork = Promise.allSettled([backgroundWork, work]);
  },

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
