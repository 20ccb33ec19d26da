import {readBlob} from './blobs';

const audio = new Audio();

// MediaRecorder writes no duration into its file, so `audio.duration` can be Infinity.
async function readDurationMs(uri) {
  const blob = await readBlob(uri);
  const audioContext = new OfflineAudioContext({length: 1, sampleRate: 8000});
  const {duration} = await audioContext.decodeAudioData(await blob.arrayBuffer());
  return duration * 1000;
}

export const player = {
  async startPlayback(uri, {onProgress, onEnd} = {}) {
    const durationMs = await readDurationMs(uri);
    audio.src = uri;
    audio.ontimeupdate = () => onProgress?.({positionMs: audio.currentTime * 1000, durationMs});
    audio.onended = () => onEnd?.();
    await audio.play();
  },
  pausePlayback: async () => audio.pause(),
  resumePlayback: () => audio.play(),
  async seekPlayback(positionMs) {
    audio.currentTime = positionMs / 1000;
  },
  async stopPlayback() {
    audio.ontimeupdate = null;
    audio.onended = null;
    audio.pause();
  },
};
