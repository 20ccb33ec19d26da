import {version} from '../../package.json';
import CameraView from './adapters/CameraView';
import {cipher} from './adapters/cipher';
import DatePicker from './adapters/DatePicker';
import DrawingPad from './adapters/DrawingPad';
import {files} from './adapters/files';
import {images} from './adapters/images';
import {links} from './adapters/links';
import PdfViewer from './adapters/PdfViewer';
import {pickers} from './adapters/pickers';
import {player} from './adapters/player';
import {recorder} from './adapters/recorder';
import {share} from './adapters/share';
import {keychain, openStorage} from './adapters/storage';
import {connectivity, lifecycle, locale, permissions} from './adapters/system';
import WebViewer from './adapters/WebViewer';
import withSimulatedFailure from './adapters/withSimulatedFailure';

/** The browser counterpart of `createNativePlatform` in src/platform. */
export function createBrowserPlatform({apiUrl}) {
  return {
    apiUrl,
    appVersion: version,
    keychain,
    openStorage,
    cipher,
    files,
    images,
    pickers,
    recorder,
    player,
    share,
    permissions,
    connectivity,
    lifecycle,
    links,
    locale,
    CameraView: withSimulatedFailure('camera', CameraView),
    DatePicker,
    DrawingPad,
    PdfViewer,
    WebViewer: withSimulatedFailure('webViewer', WebViewer),
    // A browser has neither a launch screen nor a haptic engine.
    splash: {async hideSplash() {}},
    haptics: {playHaptic() {}},
    // A page cannot detect a screen reader.
    accessibility: {isScreenReaderEnabled: async () => false},
  };
}
