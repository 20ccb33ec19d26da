import {createSound} from 'react-native-nitro-sound';
import {createPlayer} from './player';
import {createSoundMock} from './testing/createSoundMock';

jest.mock('react-native-nitro-sound', () => ({createSound: jest.fn()}));

async function startPlayback() {
  const sound = createSoundMock();
  createSound.mockReturnValue(sound);
  const listeners = {onProgress: jest.fn(), onEnd: jest.fn()};
  const player = createPlayer();
  await player.startPlayback('file:///app/memo.m4a', listeners);
  return {sound, player, ...listeners};
}

test('stops the previous sound before it starts the next', async () => {
  const {sound} = await startPlayback();
  expect(sound.stopPlayer.mock.invocationCallOrder[0]).toBeLessThan(
    sound.startPlayer.mock.invocationCallOrder[0],
  );
});

test('reports the position and duration', async () => {
  const {sound, onProgress} = await startPlayback();
  sound.addPlayBackListener.mock.lastCall[0]({currentPosition: 300, duration: 9000});
  expect(onProgress).toHaveBeenCalledWith({positionMs: 300, durationMs: 9000});
});

test('reports the end of the sound', async () => {
  const {sound, onEnd} = await startPlayback();
  sound.addPlaybackEndListener.mock.lastCall[0]({currentPosition: 9000, duration: 9000});
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('seeks in milliseconds', async () => {
  const {sound, player} = await startPlayback();
  await player.seekPlayback(4500);
  expect(sound.seekToPlayer).toHaveBeenCalledWith(4500);
});
