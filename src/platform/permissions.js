import {Platform} from 'react-native';
import {PERMISSIONS, RESULTS, check, openSettings, request} from 'react-native-permissions';

function getSystemPermission(name) {
  const {IOS, ANDROID} = PERMISSIONS;
  return Platform.OS === 'ios'
    ? {camera: IOS.CAMERA, microphone: IOS.MICROPHONE}[name]
    : {camera: ANDROID.CAMERA, microphone: ANDROID.RECORD_AUDIO}[name];
}

// The system photo picker returns only what the user selects, so it needs no permission.
const isAlwaysGranted = name => name === 'photos';

export function createPermissions() {
  // The library's DENIED means "can be requested", and on Android `check` also returns it after a
  // permanent refusal. Refusals are kept for this run only: after a restart one request, which
  // returns at once without a dialog, finds a permanent refusal again.
  const refusedNames = new Set();

  return {
    async checkPermission(name) {
      if (isAlwaysGranted(name)) {
        return 'granted';
      }
      const result = await check(getSystemPermission(name));
      if (result === RESULTS.GRANTED) {
        return 'granted';
      }
      return result === RESULTS.DENIED && !refusedNames.has(name) ? 'undetermined' : 'denied';
    },

    async requestPermission(name) {
      if (isAlwaysGranted(name) || (await request(getSystemPermission(name))) === RESULTS.GRANTED) {
        return 'granted';
      }
      refusedNames.add(name);
      return 'denied';
    },

    async openSettings() {
      // Settings can switch a permission to "ask every time", which needs a new request.
      refusedNames.clear();
      await openSettings('application');
    },
  };
}
