import {getDuplicateKeys} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useStore} from 'react-redux';
import {useSession} from '../../../sync';
import {selectDuplicate} from '../../duplicates';
import {createTransferChanges} from '../duplicateTransfer';

/**
 * The ways to store a `useLeadForm` form. Each save resolves to true once it is on disk, and
 * otherwise sets `error` and leaves the form as it is.
 */
export function useLeadSaving({lead, isNew, form}) {
  const {t} = useTranslation('leads');
  const session = useSession();
  const store = useStore();
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState(null);

  async function saveChanges(createChanges) {
    setIsSaving(true);
    setError(null);
    try {
      const changes = await createChanges();
      if (changes.length > 0) {
        await session.saveChanges(changes);
      }
      return true;
    } catch (saveError) {
      setError(saveError);
      return false;
    } finally {
      setIsSaving(false);
    }
  }

  function createFieldChanges(fields) {
    if (isNew) {
      return [{op: 'lead.create', leadId: lead.id, payload: {eventId: lead.eventId, fields}}];
    }
    const {id: leadId, version} = form.editOrigin;
    const hasFields = Object.keys(fields).length > 0;
    return hasFields ? [{op: 'lead.update', leadId, version, payload: {fields}}] : [];
  }

  function formatNote(values) {
    const lines = values.map(([field, value]) => `${t(`fields.${field}`)}: ${value}`);
    return [t('duplicate.noteHeading'), ...lines].join('\n');
  }

  return {
    isSaving,
    error,

    /** An edit of a reviewed lead is checked only when it changes who the lead is. */
    findDuplicate() {
      const changedLead = {...lead, ...form.getChanges()};
      const isSamePerson = shallowEqual(getDuplicateKeys(lead), getDuplicateKeys(changedLead));
      return lead.isReviewed && isSamePerson
        ? null
        : selectDuplicate(store.getState(), changedLead);
    },

    saveReviewed() {
      const isReviewOpen = !lead.isReviewed || lead.uncertainFields.length > 0;
      const fields = {...form.getChanges(), ...(isReviewOpen && {isReviewed: true})};
      return saveChanges(() => createFieldChanges(fields));
    },

    saveUnreviewed: () => saveChanges(() => createFieldChanges(form.getChanges())),

    transferEntry: duplicate =>
      saveChanges(async () => {
        const {cardImageId: id} = lead;
        const cardUri = id && (await session.loadMedia({id, kind: 'card'}));
        const entry = {lead, typedValues: form.getChanges(), cardUri};
        return createTransferChanges(duplicate, entry, formatNote);
      }),
  };
}
