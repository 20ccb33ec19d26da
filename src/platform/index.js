import {version as appVersion} from '../../package.json';
import {accessibility} from './accessibility';
import {getBuiltInApiUrl} from './apiUrl';
import CameraView from './CameraView';
import {cipher} from './cipher';
import {createConnectivity} from './connectivity';
import DatePicker from './DatePicker';
import DrawingPad from './DrawingPad';
import {files} from './files';
import {haptics} from './haptics';
import {images} from './images';
import {keychain} from './keychain';
import {lifecycle} from './lifecycle';
import {links} from './links';
import {locale} from './locale';
import PdfViewer from './PdfViewer';
import {createPermissions} from './permissions';
import {pickers} from './pickers';
import {createPlayer} from './player';
import {createRecorder} from './recorder';
import {share} from './share';
import {splash} from './splash';
import {openStorage} from './storage';
import {deleteStaleTemporaryFiles} from './temporaryFiles';
import WebViewer from './WebViewer';

export {waitForBackgroundWork} from './lifecycle';

/** Creates the device adapters that `<App platform={...}>` receives on Android and iOS. */
export function createNativePlatform() {
  const apiUrl = getBuiltInApiUrl();
  deleteStaleTemporaryFiles().catch(error => {
    console.warn('Deleting stale temporary files failed', error);
  });

  return {
    apiUrl,
    appVersion,
    keychain,
    openStorage,
    cipher,
    files,
    images,
    CameraView,
    pickers,
    DatePicker,
    recorder: createRecorder(),
    player: createPlayer(),
    DrawingPad,
    PdfViewer,
    WebViewer,
    share,
    permissions: createPermissions(),
    connectivity: createConnectivity(),
    lifecycle,
    links,
    locale,
    splash,
    haptics,
    accessibility,
  };
}
