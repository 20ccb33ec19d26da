import {useState} from 'react';
import {selectLeadById, useSession} from '../sync';

// The form still holds the input, and its Save reports a storage error.
const ignoreError = () => {};

function openDraft({drafts, store}, form, targetId) {
  // The draft of a lead that was merged away belongs to the survivor.
  const getCurrentId = draft =>
    selectLeadById(store.getState(), draft.targetId)?.id ?? draft.targetId;
  const restoredDraft =
    drafts.listDrafts().find(draft => draft.form === form && getCurrentId(draft) === targetId) ??
    null;
  const identity = {form, targetId: restoredDraft?.targetId ?? targetId};
  const matchesDraft = draft => draft.form === form && draft.targetId === identity.targetId;

  return {
    restoredDraft,
    targetId: identity.targetId,
    saveDraft: content => drafts.saveDraft({...identity, ...content}).catch(ignoreError),
    deleteDraft: () => drafts.deleteDrafts(matchesDraft).catch(ignoreError),
  };
}

/**
 * Keeps a form's input across a restart or an expired session. `restoredDraft` is the `Draft` that
 * existed on mounting, or null. Call `saveDraft({values, version})` on each change, and
 * `deleteDraft()` once the input is saved or discarded. The result is stable.
 */
export function useDraft(form, targetId) {
  const session = useSession();
  const [draft] = useState(() => openDraft(session, form, targetId));
  return draft;
}
