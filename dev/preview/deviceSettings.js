const CHANGE_EVENT = 'devicesettingchange';

const DEFAULT_SETTINGS = {
  network: 'online',
  appState: 'foreground',
  camera: 'undetermined',
  microphone: 'undetermined',
  photos: 'undetermined',
  // 'unknown' is what Android reports after most shares.
  shareOutcome: 'shared',
  failingView: 'none',
};

/**
 * The simulated phone's system state. sessionStorage keeps it across a reload, and shares it
 * between the desktop panel and the app's iframe.
 */
export function getDeviceSetting(name) {
  return sessionStorage.getItem(name) ?? DEFAULT_SETTINGS[name];
}

export function setDeviceSetting(name, value) {
  sessionStorage.setItem(name, value);
  // The browser sends the storage event only to the other frames.
  window.dispatchEvent(new Event(CHANGE_EVENT));
}

export function subscribeToDeviceSettings(listener) {
  return subscribeToWindowEvents([CHANGE_EVENT, 'storage'], listener);
}

export function subscribeToWindowEvents(eventNames, listener) {
  eventNames.forEach(name => window.addEventListener(name, listener));
  return () => eventNames.forEach(name => window.removeEventListener(name, listener));
}
