import NetInfo from '@react-native-community/netinfo';

export function createConnectivity(apiUrl) {
  // By default the library polls a Google host. Sync requests already show whether the API is
  // reachable, so the probe is off; its URL is replaced too, so that nothing can reach that host.
  NetInfo.configure({
    reachabilityShouldRun: () => false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.status === 200,
  });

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
