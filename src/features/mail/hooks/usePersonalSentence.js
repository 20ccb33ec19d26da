import {exceedsLength, LIMITS, normalizeParagraphs} from '@fairjot/domain';
import {useState} from 'react';
import {useDraft} from '../../../hooks';

/** The sentence that the sender adds to a mail. It stays as a draft until it is sent or cleared. */
export function usePersonalSentence(lead, resentMail) {
  const draft = useDraft('mail', lead.id);
  const [input, setInput] = useState(
    draft.restoredDraft?.values.text ?? resentMail?.personalSentence ?? '',
  );
  const text = normalizeParagraphs(input);

  function changeInput(newInput) {
    setInput(newInput);
    return newInput.trim() ? draft.saveDraft({values: {text: newInput}}) : draft.deleteDraft();
  }

  return {
    input,
    text,
    isTooLong: exceedsLength(text, LIMITS.personalSentenceLength),
    changeInput,
    deleteDraft: draft.deleteDraft,
  };
}
