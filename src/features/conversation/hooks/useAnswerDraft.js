import {createAnswerPayload, exceedsLength, LIMITS, normalizeParagraphs} from '@fairjot/domain';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useBackgroundEffect} from './useLifecycleEffects';

const TYPING_DEBOUNCE_MS = 1000;

function createPayload({question, input}) {
  const value = question.type === 'text' ? normalizeParagraphs(input) || null : input;
  return createAnswerPayload(question, value);
}

function isTooLong({value}) {
  return typeof value === 'string' && exceedsLength(value, LIMITS.answerLength);
}

/**
 * Holds the input of the current question until it is stored: a choice at once, and text after a
 * pause in typing. `saveAnswer(payload, version)` resolves to true on success. `version` is the
 * lead's, so that text typed over a teammate's concurrent answer is detected as a conflict.
 */
export function useAnswerDraft({answers, version, saveAnswer}) {
  const [draft, setDraft] = useState(null);
  const [savedDraft, setSavedDraft] = useState(null);
  const lastSaveRef = useRef(null);
  const isUnsaved = draft !== null && draft !== savedDraft;
  const payload = draft && createPayload(draft);

  async function storeDraft(newDraft) {
    const isSaved = await saveAnswer(createPayload(newDraft), newDraft.version);
    if (!isSaved) {
      lastSaveRef.current = null;
    } else if (newDraft.question.type === 'text') {
      // The draft stays, because the stored value is trimmed and would move the cursor.
      setSavedDraft(newDraft);
    } else {
      setDraft(current => (current === newDraft ? null : current));
    }
    return isSaved;
  }

  async function saveDraft(newDraft = draft) {
    if (newDraft === null) {
      return true;
    }
    if (isTooLong(createPayload(newDraft))) {
      return false;
    }
    if (lastSaveRef.current?.draft !== newDraft) {
      lastSaveRef.current = {draft: newDraft, result: storeDraft(newDraft)};
    }
    return lastSaveRef.current.result;
  }

  function changeInput(question, input) {
    const newDraft = {question, input, version: draft?.version ?? version};
    setDraft(newDraft);
    if (question.type !== 'text') {
      saveDraft(newDraft);
    }
  }

  /** Resolves to false, and keeps the draft, if it cannot be stored. */
  async function closeDraft() {
    const isSaved = await saveDraft();
    if (isSaved) {
      setDraft(current => (current === draft ? null : current));
    }
    return isSaved;
  }

  const handleTypingPause = useEffectEvent(() => saveDraft());
  useEffect(() => {
    if (draft?.question.type !== 'text') {
      return undefined;
    }
    const timer = setTimeout(() => handleTypingPause(), TYPING_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  useBackgroundEffect(() => saveDraft());

  const otherAnswers = answers.filter(answer => answer.questionId !== payload?.questionId);
  return {
    draft,
    /** The stored answers with the draft applied. */
    answers: payload && payload.value !== null ? [...otherAnswers, payload] : otherAnswers,
    isUnsaved,
    isTooLong: payload !== null && isTooLong(payload),
    changeInput,
    closeDraft,
  };
}
