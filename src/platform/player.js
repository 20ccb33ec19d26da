import {createSound} from 'react-native-nitro-sound';
import {convertUriToPath} from './fileUris';

const PROGRESS_INTERVAL_SECONDS = 0.1;

/** Plays one local file at a time. Starting another one stops the first. */
export function createPlayer() {
  const sound = createSound();
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);

  async function stopPlayback() {
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    await sound.stopPlayer();
  }

  return {
    async startPlayback(uri, {onProgress, onEnd}) {
      await stopPlayback();
      // iOS stops its progress timer unless the listener exists when playback starts.
      sound.addPlayBackListener(({currentPosition, duration}) => {
        onProgress?.({positionMs: currentPosition, durationMs: duration});
      });
      sound.addPlaybackEndListener(() => onEnd?.());
      await sound.startPlayer(convertUriToPath(uri));
    },

    async pausePlayback() {
      await sound.pausePlayer();
    },

    async resumePlayback() {
      await sound.resumePlayer();
    },

    async seekPlayback(positionMs) {
      await sound.seekToPlayer(positionMs);
    },

    stopPlayback,
  };
}
