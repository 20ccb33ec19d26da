import {
  chooseMergeRoles,
  createColleagueChanges,
  createMergeChange,
  getDefaultSourceFields,
  getDuplicateKeys,
} from '@fairjot/domain';
import {useState} from 'react';
import {shallowEqual, useSelector, useStore} from 'react-redux';
import {
  selectActor,
  selectAreLeadsLoading,
  selectEventQuestions,
  selectLeadById,
  useSession,
} from '../../../sync';
import {selectDuplicate} from '../../duplicates';

/**
 * The ways to store a `useLeadForm` form. Each save resolves to true once it is on disk, and
 * otherwise sets `error` and leaves the form as it is.
 */
export function useLeadSaving({lead, isNew, form, draft, refusedEdit}) {
  const session = useSession();
  const store = useStore();
  const areLeadsLoading = useSelector(selectAreLeadsLoading);
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState(null);

  async function saveChanges(changes) {
    setIsSaving(true);
    setError(null);
    try {
      if (refusedEdit) {
        await session.saveCorrection(refusedEdit.itemId, changes);
      } else if (changes.length > 0) {
        await session.saveChanges(changes);
      }
      // The next screen does not wait for this second write.
      draft.deleteDraft();
      return true;
    } catch (saveError) {
      setError(saveError);
      return false;
    } finally {
      setIsSaving(false);
    }
  }

  function createEditChanges() {
    const fields = form.getChanges();
    const {id: leadId, version} = form.editOrigin;
    const hasFields = Object.keys(fields).length > 0;
    return hasFields ? [{op: 'lead.update', leadId, version, payload: {fields}}] : [];
  }

  /** A lead that is entered as a colleague names the first one, and shows its company. */
  function createNewLeadChanges() {
    const {
      id: leadId,
      eventId,
      company,
      conversationIds: [colleagueId],
    } = lead;
    const fields = {...(colleagueId && {company}), ...form.getChanges(), isReviewed: true};
    const creation = {op: 'lead.create', leadId, payload: {eventId, fields}};
    const state = store.getState();
    const colleague = colleagueId && selectLeadById(state, colleagueId);
    return colleague
      ? createColleagueChanges(colleague, creation, selectEventQuestions(state, eventId))
      : [creation];
  }

  /** The edits start from the first keystroke. The review covers what the form shows now. */
  function createReviewedChanges() {
    const {id: leadId, version} = lead;
    if (isNew) {
      return createNewLeadChanges();
    }
    const review = {op: 'lead.update', leadId, version, payload: {fields: {isReviewed: true}}};
    return lead.isReviewed ? createEditChanges() : [...createEditChanges(), review];
  }

  return {
    // Right after a start, Save waits until `findDuplicate` can see every lead of the event.
    isSaving: isSaving || areLeadsLoading,
    error,

    /** An edit of a reviewed lead is checked only when it changes who the lead is. */
    findDuplicate() {
      const changedLead = {...lead, ...form.getChanges()};
      const isSamePerson = shallowEqual(getDuplicateKeys(lead), getDuplicateKeys(changedLead));
      return lead.isReviewed && isSamePerson
        ? null
        : selectDuplicate(store.getState(), changedLead);
    },

    saveReviewed: () => saveChanges(createReviewedChanges()),
    saveUnreviewed: () => saveChanges(createEditChanges()),

    /** Returns the `{survivor, source}` of "Open existing", or null if it merges nothing. */
    getMergeRoles(duplicate) {
      const enteredLead = {...lead, ...form.getChanges(), recognizedFields: []};
      if (isNew) {
        return {survivor: duplicate, source: enteredLead};
      }
      // A merge cannot be undone, so a reviewed lead takes the way through "Compare and merge".
      return lead.isReviewed
        ? null
        : chooseMergeRoles(duplicate, enteredLead, selectActor(store.getState()));
    },

    saveAndMerge({survivor, source}) {
      const merge = createMergeChange(survivor, source, getDefaultSourceFields(survivor, source));
      return saveChanges([...createReviewedChanges(), merge]);
    },
  };
}
