import {getDeviceSetting, subscribeToDeviceSettings} from './deviceSettings';

function isBlocked(url) {
  const {protocol, host} = new URL(url, window.location.href);
  const isRemote = /^(http|ws)s?:$/.test(protocol) && host !== window.location.host;
  return isRemote && getDeviceSetting('network') === 'offline';
}

/**
 * Fails requests to other hosts while the `network` setting is 'offline'. Unlike the browser's
 * offline mode, it closes open sockets and lets the preview reload, as an installed app restarts.
 */
export function installOfflineSwitch() {
  const {fetch: originalFetch, WebSocket, XMLHttpRequest} = window;

  window.fetch = (resource, options) =>
    isBlocked(resource.url ?? resource)
      ? Promise.reject(new TypeError('Failed to fetch'))
      : originalFetch(resource, options);

  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method, url, ...options) {
      this.requestUrl = url;
      super.open(method, url, ...options);
    }

    send(body) {
      if (isBlocked(this.requestUrl)) {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      } else {
        super.send(body);
      }
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url, protocols) {
      super(url, protocols);
      const closeIfBlocked = () => isBlocked(url) && this.close();
      this.addEventListener('close', subscribeToDeviceSettings(closeIfBlocked));
      closeIfBlocked();
    }
  };
}
