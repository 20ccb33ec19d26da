import NetInfo from '@react-native-community/netinfo';

export function createConnectivity() {
  // By default the library polls a Google host. Sync requests already show whether the API is
  // reachable, so the probe is off. A second `configure` would drop all listeners.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    /** Calls `listener(isConnected)` with the current value and then on each change. */
    subscribe(listener) {
      let lastValue;
      return NetInfo.addEventListener(state => {
        // An unknown state (null) counts as connected, so that sync attempts a request.
        const isConnected = state.isConnected !== false;
        if (isConnected !== lastValue) {
          lastValue = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
