import {findAssignee, getDisplayName, hasFollowUp, NO_FOLLOW_UP} from '@fairjot/domain';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';
import {Banner, Button, DiscardChangesSheet, Sheet, useToast} from '../../../design-system';
import {SubmitButton, useRequestForm} from '../../../forms';
import {useDraft} from '../../../hooks';
import {useErrorMessage} from '../../../i18n';
import {selectMemberId, selectMembers, useSession} from '../../../sync';
import {followUpSchema, getFollowUpValues} from '../followUpForm';
import FollowUpFields from './FollowUpFields';

/** `lead` is the lead as it was when the sheet opened. */
function FollowUpForm({lead, refusedEdit, isOpen, onClose}) {
  const {t} = useTranslation('followUps');
  const session = useSession();
  const toast = useToast();
  const members = useSelector(selectMembers);
  const memberId = useSelector(selectMemberId);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const getErrorMessage = useErrorMessage();
  const draft = useDraft('followUp', lead.id);
  const {restoredDraft} = draft;
  const origin = refusedEdit?.origin ?? {
    id: draft.targetId,
    version: (restoredDraft ?? lead).version,
  };

  const savedValues = getFollowUpValues(lead, members, memberId);

  const {nextStep, assigneeId, dueDate} = {
    ...savedValues,
    ...refusedEdit?.values,
    ...restoredDraft?.values,
  };
  const defaultValues = {
    nextStep,
    assigneeId: findAssignee({assigneeId}, members)?.id ?? null,
    dueDate,
  };

  function closeSheet() {
    draft.deleteDraft();
    onClose();
  }

  async function saveFollowUp(values) {
    // A refused Done is sent again only with the follow-up that was completed.
    const isFollowUpDone =
      refusedEdit?.values.isFollowUpDone === true && shallowEqual(values, defaultValues);
    const fields = {...values, isFollowUpDone};
    const isChanged = hasFollowUp(values) ? !shallowEqual(values, savedValues) : hasFollowUp(lead);
    if (isChanged || refusedEdit) {
      const changes = [
        {op: 'lead.update', leadId: origin.id, version: origin.version, payload: {fields}},
      ];
      await (refusedEdit
        ? session.saveCorrection(refusedEdit.itemId, changes)
        : session.saveChanges(changes));
      toast.showSuccess(t(hasFollowUp(values) ? 'followUpSaved' : 'followUpRemoved'), {
        position: 'bottom',
      });
    }
    closeSheet();
  }

  const form = useRequestForm({schema: followUpSchema, defaultValues, onSubmit: saveFollowUp});

  const {watch} = form;
  useEffect(() => {
    const subscription = watch((values, {type}) => {
      if (type === 'change') {
        draft.saveDraft({values, version: origin.version});
      }
    });
    return subscription.unsubscribe;
  }, [watch, draft, origin.version]);

  function removeFollowUp() {
    form.reset(NO_FOLLOW_UP, {keepDefaultValues: true});
    form.submitForm();
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        title={t('title')}
        message={getDisplayName(lead)}
        onClose={() =>
          form.isDirty || restoredDraft ? setIsConfirmingDiscard(true) : closeSheet()
        }>
        {restoredDraft && <Banner tone="neutral" message={t('draftRestored')} />}
        {refusedEdit && <Banner message={getErrorMessage(refusedEdit.errorCode)} />}
        <FollowUpFields control={form.control} eventId={lead.eventId} />
        <SubmitButton form={form} label={t('save')} />
        {hasFollowUp(lead) && (
          <Button variant="text" label={t('removeFollowUp')} onPress={removeFollowUp} />
        )}
      </Sheet>
      <DiscardChangesSheet
        isOpen={isOpen && isConfirmingDiscard}
        onConfirm={closeSheet}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

/**
 * Starts a new form on each opening, from the lead as it is at that moment. With `refusedEdit`, the
 * form shows its values, and Save replaces the failed outbox item.
 */
export default function FollowUpSheet({lead, isOpen, ...formProps}) {
  const [opening, setOpening] = useState({isOpen: false, lead: null, count: 0});
  if (isOpen !== opening.isOpen) {
    setOpening(isOpen ? {isOpen, lead, count: opening.count + 1} : {...opening, isOpen});
  }
  return (
    opening.lead && (
      <FollowUpForm key={opening.count} lead={opening.lead} isOpen={isOpen} {...formProps} />
    )
  );
}
