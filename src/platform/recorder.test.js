import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {createSound} from 'react-native-nitro-sound';
import {createRecorder} from './recorder';
import {mockAppState} from './testing/appState';
import {createSoundMock} from './testing/createSoundMock';

jest.mock('@dr.pogodin/react-native-fs', () => require('./testing/fileSystemMock'));
jest.mock('react-native-nitro-sound', () => ({createSound: jest.fn()}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

async function startRecording() {
  const sound = createSoundMock();
  createSound.mockReturnValue(sound);
  const emitAppState = mockAppState();
  const listeners = {onProgress: jest.fn(), onInterrupted: jest.fn()};
  const recorder = createRecorder();
  await recorder.startRecording(listeners);
  const [emitProgress] = sound.addRecordBackListener.mock.lastCall;
  return {sound, recorder, emitProgress, emitAppState, ...listeners};
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('records mono at 64 kbit/s, with metering, to a plain path', async () => {
  const {sound} = await startRecording();
  expect(sound.startRecorder).toHaveBeenCalledWith(
    expect.stringMatching(/^\/app\/tmp\/.+\.m4a$/),
    expect.objectContaining({AudioChannels: 1, AudioEncodingBitRate: 64000}),
    true,
  );
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
])('reports %i dB as level %d', async (currentMetering, level) => {
  const {emitProgress, onProgress} = await startRecording();
  emitProgress({currentPosition: 100, currentMetering});
  expect(onProgress).toHaveBeenCalledWith({durationMs: 100, level});
});

test('keeps the recording when a call ends the progress events', async () => {
  const {recorder, emitProgress, onInterrupted} = await startRecording();
  emitProgress({currentPosition: 4200});
  await jest.advanceTimersByTimeAsync(2000);
  expect(onInterrupted).toHaveBeenCalledTimes(1);
  expect(await recorder.stopRecording()).toEqual({
    uri: expect.stringMatching(/^file:\/\/\/app\/tmp\/.+\.m4a$/),
    mimeType: 'audio/mp4',
    durationMs: 4200,
  });
});

test('reports no interruption while progress events arrive', async () => {
  const {emitProgress, onInterrupted} = await startRecording();
  jest.advanceTimersByTime(1500);
  emitProgress({currentPosition: 1500});
  jest.advanceTimersByTime(1500);
  expect(onInterrupted).not.toHaveBeenCalled();
});

test('finalizes the file as soon as the app enters the background', async () => {
  const {sound, emitAppState} = await startRecording();
  emitAppState('background');
  expect(sound.stopRecorder).toHaveBeenCalledTimes(1);
});

test('reports no interruption after a regular stop', async () => {
  const {recorder, emitProgress, emitAppState, onInterrupted} = await startRecording();
  await recorder.stopRecording();
  emitProgress({currentPosition: 100});
  emitAppState('background');
  jest.advanceTimersByTime(5000);
  expect(onInterrupted).not.toHaveBeenCalled();
});

test('keeps the screen on while recording', async () => {
  await startRecording();
  expect(activateKeepAwake).toHaveBeenCalled();
});

test('lets the screen lock again after the stop', async () => {
  const {recorder} = await startRecording();
  await recorder.stopRecording();
  expect(deactivateKeepAwake).toHaveBeenCalled();
});
