import {createTombstone} from '@fairjot/domain';
import {act, screen, waitFor} from '@testing-library/react-native';
import {createFakePlatform} from '../../../../dev/testing/createFakePlatform';
import {receiveLead} from '../../../app/testing/leadChanges';
import {pressControl} from '../../../app/testing/userActions';
import {fillStorage, renderLeadScreen} from '../testing/renderLeadScreen';
import VoiceMemoScreen from './VoiceMemoScreen';

async function startRecording() {
  const context = await renderLeadScreen(VoiceMemoScreen);
  await pressControl('Start recording');
  const [listeners] = context.platform.recorder.startRecording.mock.lastCall;
  await act(async () => listeners.onProgress({durationMs: 3000, level: 0.5}));
  return {...context, listeners};
}

test('asks for the microphone only when recording starts', async () => {
  const {platform} = await renderLeadScreen(VoiceMemoScreen);
  expect(platform.permissions.requestPermission).not.toHaveBeenCalled();
  await pressControl('Start recording');
  expect(platform.permissions.requestPermission).toHaveBeenCalledWith('microphone');
});

test('links to the settings when the microphone is denied', async () => {
  const platform = createFakePlatform({permissions: {microphone: 'denied'}});
  await renderLeadScreen(VoiceMemoScreen, {platform});
  await pressControl('Open settings');
  expect(platform.permissions.openSettings).toHaveBeenCalled();
});

test('shows the elapsed time', async () => {
  await startRecording();
  expect(screen.getByRole('timer')).toHaveTextContent('0:03');
});

test.each([
  ['Stop is pressed', () => pressControl('Stop and save')],
  ['the screen is closed', () => pressControl('Close')],
  ['a call interrupts', ({listeners}) => act(async () => listeners.onInterrupted())],
  [
    'the app moves to the background and the recorder reports it',
    ({platform, listeners}) =>
      act(async () => {
        platform.controls.setForeground(false);
        listeners.onInterrupted();
      }),
  ],
])('saves one memo and closes when %s', async (_, endRecording) => {
  const context = await startRecording();
  await endRecording(context);
  expect(context.getLead().attachments).toMatchObject([
    {kind: 'voice', durationSec: 3, levels: Array(64).fill(50)},
  ]);
  expect(context.getCurrentRoute().name).toBe('Previous');
});

test('keeps the app running in the background until the memo is stored', async () => {
  const {platform, getLead} = await startRecording();
  const attachments = await act(async () => {
    platform.controls.setForeground(false);
    await platform.controls.waitForBackgroundWork();
    return getLead().attachments;
  });
  expect(attachments).toHaveLength(1);
});

test('saves the memo when the session expires', async () => {
  const {session, getLead} = await startRecording();
  await session.close();
  screen.unmount();
  await waitFor(() => expect(getLead().attachments).toMatchObject([{durationSec: 3}]));
});

test.each([
  ['the lead is erased', ({session, getLead}) => receiveLead(session, createTombstone(getLead()))],
  ['the account is deleted', ({session}) => session.deleteAllData()],
])('stops the recorder and saves nothing when %s', async (_, eraseData) => {
  const context = await startRecording();
  const saveChanges = jest.spyOn(context.session, 'saveChanges');
  await eraseData(context);
  await act(async () => screen.unmount());
  expect(context.platform.recorder.stopRecording).toHaveBeenCalledTimes(1);
  expect(saveChanges).not.toHaveBeenCalled();
});

test('stops at 5 minutes', async () => {
  const {platform, listeners, getLead} = await startRecording();
  const uri = platform.controls.createTemporaryFile();
  platform.recorder.stopRecording.mockResolvedValue({
    uri,
    mimeType: 'audio/mp4',
    durationMs: 300_700,
  });
  await act(async () => listeners.onProgress({durationMs: 300_000, level: 0}));
  expect(getLead().attachments).toMatchObject([{durationSec: 300}]);
});

test('keeps the recording for another try when storage is full', async () => {
  const {platform, getLead} = await startRecording();
  fillStorage(platform);
  await pressControl('Stop and save');
  platform.controls.setStorageWriteError(null);
  await pressControl('Save again');
  expect(getLead().attachments).toHaveLength(1);
  expect(platform.recorder.stopRecording).toHaveBeenCalledTimes(1);
});

test('releases the microphone and saves nothing on a discard', async () => {
  const {platform, getLead} = await startRecording();
  await pressControl('Discard recording');
  await pressControl('Discard');
  expect(platform.recorder.stopRecording).toHaveBeenCalled();
  expect(getLead().attachments).toEqual([]);
});

test('reports a recorder that does not start', async () => {
  const {platform} = await renderLeadScreen(VoiceMemoScreen);
  platform.recorder.startRecording.mockRejectedValue(new Error('The microphone is busy'));
  await pressControl('Start recording');
  expect(screen.getByText(/The recording didn’t work/)).toBeOnTheScreen();
});
