import {installOfflineSwitch} from './installOfflineSwitch';

const MAX_DEVICE_WIDTH = 600;

// A desktop window shows this same page in a phone-sized iframe, so that the app's window
// dimensions, modals and sheets have a phone's size. With `?tablet` the app fills the window.
const isTablet = new URLSearchParams(window.location.search).has('tablet');
if (window.innerWidth > MAX_DEVICE_WIDTH && !isTablet) {
  import('./renderDesktop');
} else {
  // Runs before the app's modules load, because socket.io keeps a reference to WebSocket.
  installOfflineSwitch();
  import('./renderApp');
}
