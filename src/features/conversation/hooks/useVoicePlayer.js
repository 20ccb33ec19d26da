import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../../contexts';
import {useToast} from '../../../design-system';
import {useBackgroundEffect} from './useLifecycleEffects';

/** Plays one of `memos` at a time. `playback` is `{memoId, isPlaying, positionMs}` or null. */
export function useVoicePlayer(memos) {
  const {t} = useTranslation('conversation');
  const {player} = usePlatform();
  const {showError} = useToast();
  const isFocused = useIsFocused();
  const [playback, setPlayback] = useState(null);
  const isActive = isFocused && memos.some(memo => memo.id === playback?.memoId);

  const updatePlayback = (memoId, changes) =>
    setPlayback(current => (current?.memoId === memoId ? {...current, ...changes} : current));

  // Stops when the screen is covered or closed, and when the memo ends or is deleted.
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    return () => {
      setPlayback(null);
      // The player may already have released the file.
      player.stopPlayback().catch(() => {});
    };
  }, [isActive, player]);

  async function controlPlayer(runCommands) {
    try {
      await runCommands();
    } catch {
      setPlayback(null);
      showError(t('voice.playbackFailed'));
    }
  }

  function startPlayback(memoId, uri) {
    setPlayback({memoId, isPlaying: true, positionMs: 0});
    return player.startPlayback(uri, {
      onProgress: ({positionMs}) => updatePlayback(memoId, {positionMs}),
      onEnd: () => setPlayback(current => (current?.memoId === memoId ? null : current)),
    });
  }

  function togglePlayback(memoId, uri) {
    return controlPlayer(() => {
      if (playback?.memoId !== memoId) {
        return startPlayback(memoId, uri);
      }
      updatePlayback(memoId, {isPlaying: !playback.isPlaying});
      return playback.isPlaying ? player.pausePlayback() : player.resumePlayback();
    });
  }

  function seekPlayback(memoId, uri, positionMs) {
    return controlPlayer(async () => {
      if (playback?.memoId !== memoId) {
        await startPlayback(memoId, uri);
      }
      updatePlayback(memoId, {positionMs});
      await player.seekPlayback(positionMs);
    });
  }

  useBackgroundEffect(() => playback?.isPlaying && togglePlayback(playback.memoId));

  return {playback, togglePlayback, seekPlayback};
}
