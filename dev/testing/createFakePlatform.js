import {createFakeViews} from './createFakeViews';
import {createMemoryPlatform} from './createMemoryPlatform';

/**
 * Every platform adapter, in memory, for Jest. The functions that stand for a user interface are
 * `jest.fn`s, so a test can assert a call or replace a result. Takes the options of
 * `createMemoryPlatform`, plus `permissions`, such as `{camera: 'denied'}`.
 */
export function createFakePlatform({permissions = {}, ...memoryOptions} = {}) {
  const memoryPlatform = createMemoryPlatform(memoryOptions);
  const {createTemporaryFile} = memoryPlatform.controls;
  const createImage = async () => ({uri: createTemporaryFile(), width: 1600, height: 1200});
  const takePhoto = jest.fn(createImage);
  const exportDrawing = jest.fn(createImage);

  const linkListeners = new Set();
  const permissionStatuses = {...permissions};
  const permissionRequestResults = {};
  const getPermissionStatus = name => permissionStatuses[name] ?? 'undetermined';

  return {
    ...memoryPlatform,
    ...createFakeViews({takePhoto, exportDrawing}),
    images: {resizeImage: jest.fn(createImage)},
    pickers: {
      pickImages: jest.fn(async () => [{uri: createTemporaryFile()}]),
      pickTable: jest.fn(async () => ({
        uri: createTemporaryFile(),
        name: 'Guests.csv',
        sizeBytes: 4200,
      })),
      pickPdfs: jest.fn(async () => [
        {uri: createTemporaryFile(), name: 'Brochure.pdf', sizeBytes: 120_000},
      ]),
    },
    recorder: {
      startRecording: createAsyncMock(),
      stopRecording: jest.fn(async () => ({
        uri: createTemporaryFile(),
        mimeType: 'audio/mp4',
        durationMs: 3000,
      })),
    },
    player: {
      startPlayback: createAsyncMock(),
      pausePlayback: createAsyncMock(),
      resumePlayback: createAsyncMock(),
      seekPlayback: createAsyncMock(),
      stopPlayback: createAsyncMock(),
    },
    share: {
      shareFile: jest.fn(async () => true),
      deleteSharedFiles: createAsyncMock(),
      shareTextFile: createAsyncMock(),
      shareText: createAsyncMock(),
      openUrl: createAsyncMock(),
    },
    permissions: {
      checkPermission: jest.fn(async name => getPermissionStatus(name)),
      requestPermission: jest.fn(async name => {
        if (getPermissionStatus(name) === 'undetermined') {
          permissionStatuses[name] = permissionRequestResults[name] ?? 'granted';
        }
        return getPermissionStatus(name);
      }),
      openSettings: createAsyncMock(),
    },
    links: {
      subscribe(listener) {
        linkListeners.add(listener);
        return () => linkListeners.delete(listener);
      },
    },
    splash: {hideSplash: createAsyncMock()},
    haptics: {playHaptic: jest.fn()},
    accessibility: {isScreenReaderEnabled: jest.fn(async () => false)},

    controls: {
      ...memoryPlatform.controls,
      /** The mock behind `CameraView`'s `ref.current.takePhoto()`. */
      takePhoto,
      /** The mock behind `DrawingPad`'s `ref.current.exportPng()`. */
      exportDrawing,
      /** Opens a `fairjot://` link. */
      openLink: url => linkListeners.forEach(listener => listener(url)),
      /** Changes a permission as the system settings do. */
      setPermission(name, status) {
        permissionStatuses[name] = status;
      },
      /** Sets the user's answer to the prompt of an undetermined permission (default 'granted'). */
      setPermissionRequestResult(name, status) {
        permissionRequestResults[name] = status;
      },
    },
  };
}

function createAsyncMock() {
  return jest.fn(async () => {});
}
