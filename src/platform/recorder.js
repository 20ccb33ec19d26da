import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {createSound} from 'react-native-nitro-sound';
import {convertPathToUri} from './fileUris';
import {lifecycle} from './lifecycle';
import {createTemporaryPath} from './temporaryFiles';

// Both platforms default to AAC in an MPEG-4 container.
const AUDIO_SETTINGS = {AudioChannels: 1, AudioSamplingRate: 44100, AudioEncodingBitRate: 64000};
const PROGRESS_INTERVAL_SECONDS = 0.1;
const PROGRESS_TIMEOUT_MS = 2000;
const SILENCE_DECIBELS = -60;

function convertDecibelsToLevel(decibels = SILENCE_DECIBELS) {
  return Math.min(Math.max(1 - decibels / SILENCE_DECIBELS, 0), 1);
}

/** Starts one recording and returns its idempotent stop function. */
async function openRecording({onProgress, onInterrupted}) {
  const sound = createSound();
  const path = createTemporaryPath('m4a');
  let durationMs = 0;
  let progressTimer;
  let resultPromise = null;

  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  await sound.startRecorder(path, AUDIO_SETTINGS, true);

  // An automatic screen lock would send the app to the background in the middle of a memo.
  activateKeepAwake();
  // Neither platform gives a background app the microphone.
  const unsubscribe = lifecycle.subscribe(isForeground => {
    if (!isForeground) {
      handleInterruption();
    }
  });
  restartProgressTimer();
  sound.addRecordBackListener(({currentPosition, currentMetering}) => {
    // Events that were queued before the stop still arrive.
    if (!resultPromise) {
      durationMs = Math.round(currentPosition);
      restartProgressTimer();
      onProgress?.({durationMs, level: convertDecibelsToLevel(currentMetering)});
    }
  });

  // When a call takes the microphone on iOS, the only signal is that progress events end.
  function restartProgressTimer() {
    clearTimeout(progressTimer);
    progressTimer = setTimeout(handleInterruption, PROGRESS_TIMEOUT_MS);
  }

  async function finalizeFile() {
    clearTimeout(progressTimer);
    unsubscribe();
    deactivateKeepAwake();
    sound.removeRecordBackListener();
    await sound.stopRecorder();
    return {uri: convertPathToUri(path), mimeType: 'audio/mp4', durationMs};
  }

  function stopRecording() {
    resultPromise ??= finalizeFile();
    return resultPromise;
  }

  function handleInterruption() {
    // A failure reaches the caller through its own stopRecording call.
    stopRecording().catch(() => {});
    onInterrupted?.();
  }

  return stopRecording;
}

/** After `onInterrupted`, `stopRecording` resolves to what was recorded until then. */
export function createRecorder() {
  let recordingPromise = null;

  return {
    async startRecording(listeners) {
      recordingPromise = openRecording(listeners);
      await recordingPromise;
    },

    async stopRecording() {
      if (!recordingPromise) {
        throw new Error('stopRecording was called before startRecording');
      }
      const stopRecording = await recordingPromise;
      return stopRecording();
    },
  };
}
