import {createCoalescedTask} from '../scheduling';
import {selectIsLeadErased} from '../state/leadSelectors';
import {draftsRestored, restoredDraftsRemoved} from '../state/sessionSlice';

const DRAFT_KEY_PREFIX = 'draft:';

/**
 * @typedef {object} Draft The unsaved input of one form.
 * @property {'newLead' | 'colleague' | 'contact' | 'note' | 'followUp' | 'mail' | 'forward' | 'voiceMemo'} form
 * @property {string} targetId a lead's id (the first person's for `colleague`), or the event's
 *   id for `newLead`
 * @property {number} [version] the lead's version that the input is based on
 * @property {object} values
 */

export function isDraftKey(key) {
  return key.startsWith(DRAFT_KEY_PREFIX);
}

function getDraftKey({form, targetId}) {
  return `${DRAFT_KEY_PREFIX}${form}:${targetId}`;
}

/**
 * Keeps drafts in the encrypted storage. They change on every keystroke, so the Redux store only
 * lists those that an earlier session left.
 */
export function createDraftStore({storage, store}) {
  const draftsByKey = new Map();
  const changedKeys = new Set();
  let isClosed = false;

  // A key stays in `changedKeys` after a storage error, and the next write repeats it.
  const writeChangedDrafts = createCoalescedTask(async () => {
    for (const key of [...changedKeys]) {
      const draft = draftsByKey.get(key);
      await (draft ? storage.writeEntries({[key]: draft}) : storage.removeEntries([key]));
      if (draftsByKey.get(key) === draft) {
        changedKeys.delete(key);
      }
    }
  });

  async function deleteDrafts(matchesDraft) {
    const keys = [...draftsByKey.values()].filter(matchesDraft).map(getDraftKey);
    if (isClosed || keys.length === 0) {
      return;
    }
    for (const key of keys) {
      draftsByKey.delete(key);
      changedKeys.add(key);
    }
    store.dispatch(restoredDraftsRemoved(keys));
    await writeChangedDrafts();
  }

  return {
    listDrafts: () => [...draftsByKey.values()],
    deleteDrafts,

    async loadDrafts() {
      const entries = Object.entries(await storage.readEntries(isDraftKey));
      entries.forEach(([key, draft]) => draftsByKey.set(key, draft));
      store.dispatch(
        draftsRestored(entries.map(([key, {form, targetId}]) => ({key, form, targetId}))),
      );
    },

    /** @param {Draft} draft */
    async saveDraft(draft) {
      if (!isClosed && !selectIsLeadErased(store.getState(), draft.targetId)) {
        draftsByKey.set(getDraftKey(draft), draft);
        changedKeys.add(getDraftKey(draft));
        await writeChangedDrafts();
      }
    },

    /** Resolves once no draft can be written to the storage any more. */
    async close() {
      if (!isClosed) {
        isClosed = true;
        await writeChangedDrafts().catch(() => {});
      }
    },
  };
}
