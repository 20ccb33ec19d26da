import {
  getDeviceSetting,
  setDeviceSetting,
  subscribeToDeviceSettings,
  subscribeToWindowEvents,
} from '../deviceSettings';
import {showSystemNotice} from './showSystemNotice';

/** Calls `listener` whenever a setting or one of `eventNames` changes the result of `getValue`. */
function subscribeToChanges(eventNames, getValue, listener) {
  let lastValue = getValue();
  function notifyIfChanged() {
    if (getValue() !== lastValue) {
      lastValue = getValue();
      listener(lastValue);
    }
  }
  const unsubscribeFromSettings = subscribeToDeviceSettings(notifyIfChanged);
  const unsubscribeFromEvents = subscribeToWindowEvents(eventNames, notifyIfChanged);
  return () => {
    unsubscribeFromSettings();
    unsubscribeFromEvents();
  };
}

const isConnected = () => navigator.onLine && getDeviceSetting('network') === 'online';
const isForeground = () => !document.hidden && getDeviceSetting('appState') === 'foreground';

export const connectivity = {
  subscribe(listener) {
    listener(isConnected());
    return subscribeToChanges(['online', 'offline'], isConnected, listener);
  },
};

export const lifecycle = {
  // A hidden tab keeps running.
  keepRunningUntil() {},
  subscribe: listener => subscribeToChanges(['visibilitychange'], isForeground, listener),
};

export const permissions = {
  checkPermission: async name => getDeviceSetting(name),
  async requestPermission(name) {
    if (getDeviceSetting(name) === 'undetermined') {
      setDeviceSetting(name, 'granted');
    }
    return getDeviceSetting(name);
  },
  openSettings: async () => showSystemNotice('The phone opens: Settings'),
};

export const locale = {
  getLanguage: () => (navigator.language.startsWith('de') ? 'de' : 'en'),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
