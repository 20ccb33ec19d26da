const METHOD_NAMES = [
  'setSubscriptionDuration',
  'startRecorder',
  'stopRecorder',
  'addRecordBackListener',
  'removeRecordBackListener',
  'startPlayer',
  'stopPlayer',
  'pausePlayer',
  'resumePlayer',
  'seekToPlayer',
  'addPlayBackListener',
  'removePlayBackListener',
  'addPlaybackEndListener',
  'removePlaybackEndListener',
];

/** The methods of react-native-nitro-sound's `Sound` that the adapters call. */
export function createSoundMock() {
  return Object.fromEntries(METHOD_NAMES.map(name => [name, jest.fn()]));
}
