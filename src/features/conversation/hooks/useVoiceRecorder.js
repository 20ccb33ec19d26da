import {LIMITS} from '@fairjot/domain';
import {useRef, useState} from 'react';
import {usePlatform} from '../../../contexts';
import {useTemporaryFileCleanup} from '../../../hooks';
import {resampleLevels} from '../levels';
import {useBackgroundEffect, useUnmountEffect} from './useLifecycleEffects';

const METER_LEVEL_COUNT = 36;
const MAX_DURATION_MS = LIMITS.voiceMemoSeconds * 1000;
const INITIAL_PROGRESS = {durationMs: 0, recentLevels: Array(METER_LEVEL_COUNT).fill(0)};

/**
 * Records one memo. `status` is 'idle', 'recording', 'saving', 'unsaved' (storing failed and can be
 * repeated) or 'saved'.
 *
 * @param {(details: object, file: object) => Promise<boolean>} options.saveMemo
 * @param {() => boolean} options.isLeadStored false once the lead or the account has been erased
 * @param {(reason: 'stopped' | 'limit' | 'interrupted') => void} options.onSaved
 * @param {() => void} options.onError called when the recorder fails to start or to stop
 */
export function useVoiceRecorder({saveMemo, isLeadStored, onSaved, onError}) {
  const {recorder, lifecycle} = usePlatform();
  const deleteTemporaryFiles = useTemporaryFileCleanup();
  const [status, setStatus] = useState('idle');
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  // The recorder's callbacks outlive the render that created them, so they share state by ref.
  const recordingRef = useRef(null);

  function resetRecorder() {
    recordingRef.current = null;
    setProgress(INITIAL_PROGRESS);
    setStatus('idle');
  }

  /** Stops the recorder once. Resolves to its file, or to null if it failed. */
  function getRecordedFile(recording) {
    recording.filePromise ??= recorder.stopRecording().catch(() => null);
    return recording.filePromise;
  }

  async function storeRecording(recording, reason) {
    setStatus('saving');
    const recordedFile = await getRecordedFile(recording);
    if (!recordedFile) {
      resetRecorder();
      onError();
      return true;
    }
    const {durationMs, ...file} = recordedFile;
    const details = {
      kind: 'voice',
      durationSec: Math.min(Math.max(Math.round(durationMs / 1000), 1), LIMITS.voiceMemoSeconds),
      levels: resampleLevels(recording.levels, LIMITS.voiceLevelCount),
    };
    if (!(await saveMemo(details, file))) {
      recording.savePromise = null;
      setStatus('unsaved');
      return false;
    }
    recordingRef.current = null;
    await deleteTemporaryFiles([file.uri]);
    onSaved(reason);
    setStatus('saved');
    return true;
  }

  /** Stops and stores the recording. Resolves to false if a recording remains unsaved. */
  async function saveRecording(reason = 'stopped') {
    const recording = recordingRef.current;
    if (!recording) {
      return true;
    }
    recording.savePromise ??= storeRecording(recording, reason);
    return recording.savePromise;
  }

  function handleProgress(recording, {durationMs, level}) {
    if (recording.filePromise) {
      return;
    }
    const percent = Math.round(level * 100);
    recording.levels.push(percent);
    setProgress(({recentLevels}) => ({
      durationMs: Math.min(durationMs, MAX_DURATION_MS),
      recentLevels: [...recentLevels.slice(1), percent],
    }));
    if (durationMs >= MAX_DURATION_MS) {
      saveRecording('limit');
    }
  }

  async function startRecording() {
    if (recordingRef.current) {
      return;
    }
    const recording = {levels: [], filePromise: null, savePromise: null};
    recordingRef.current = recording;
    setStatus('recording');
    try {
      await recorder.startRecording({
        onProgress: event => handleProgress(recording, event),
        onInterrupted: () => saveRecording('interrupted'),
      });
    } catch {
      resetRecorder();
      onError();
    }
  }

  async function discardRecording() {
    const recording = recordingRef.current;
    if (!recording || recording.savePromise) {
      return;
    }
    resetRecorder();
    const file = await getRecordedFile(recording);
    await deleteTemporaryFiles(file ? [file.uri] : []);
  }

  // An MPEG-4 recording is unreadable until it is stopped, and the system ends background apps.
  useBackgroundEffect(() => lifecycle.keepRunningUntil(saveRecording('interrupted')));
  // An expired session removes the screen without navigation, and so without its leave guard.
  useUnmountEffect(() =>
    status === 'recording' && isLeadStored() ? saveRecording('interrupted') : discardRecording(),
  );

  return {status, ...progress, startRecording, saveRecording, discardRecording};
}
