const MIME_TYPE = 'audio/webm';
const PROGRESS_INTERVAL_MS = 100;

let stopActiveRecording = null;

function createLevelMeter(stream) {
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  return {
    getLevel() {
      analyser.getFloatTimeDomainData(samples);
      return Math.min(1, Math.max(...samples.map(Math.abs)));
    },
    close: () => audioContext.close(),
  };
}

export const recorder = {
  async startRecording({onProgress, onInterrupted} = {}) {
    const stream = await navigator.mediaDevices.getUserMedia({audio: true});
    const [track] = stream.getAudioTracks();
    const mediaRecorder = new MediaRecorder(stream, {mimeType: MIME_TYPE});
    const recordedBlob = new Promise(resolve => {
      mediaRecorder.addEventListener('dataavailable', event => resolve(event.data));
    });
    const levelMeter = createLevelMeter(stream);

    mediaRecorder.start();
    const startTime = performance.now();
    const getDurationMs = () => Math.round(performance.now() - startTime);
    const progressTimer = setInterval(
      () => onProgress?.({durationMs: getDurationMs(), level: levelMeter.getLevel()}),
      PROGRESS_INTERVAL_MS,
    );
    track.addEventListener('ended', () => onInterrupted?.());

    stopActiveRecording = async () => {
      const durationMs = getDurationMs();
      clearInterval(progressTimer);
      mediaRecorder.stop();
      track.stop();
      await levelMeter.close();
      return {uri: URL.createObjectURL(await recordedBlob), mimeType: MIME_TYPE, durationMs};
    };
  },

  async stopRecording() {
    if (!stopActiveRecording) {
      throw new Error('stopRecording was called without an active recording');
    }
    const stop = stopActiveRecording;
    stopActiveRecording = null;
    return stop();
  },
};
