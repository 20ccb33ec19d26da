import {findAssignee, getDisplayName, hasFollowUp, LIMITS, NO_FOLLOW_UP} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {object, string} from 'yup';
import {Button, DiscardChangesSheet, Sheet, useToast} from '../../../design-system';
import {createParagraphsSchema, SubmitButton, useRequestForm} from '../../../forms';
import {selectMemberId, selectMembers, useSession} from '../../../sync';
import FollowUpFields from './FollowUpFields';

const schema = object({
  nextStep: createParagraphsSchema(LIMITS.nextStepLength, {isOptional: true}),
  assigneeId: string().nullable(),
  dueDate: string().nullable(),
});

/** `lead` is the lead as it was when the sheet opened. */
function FollowUpForm({lead, isOpen, onClose}) {
  const {t} = useTranslation('followUps');
  const session = useSession();
  const toast = useToast();
  const members = useSelector(selectMembers);
  const memberId = useSelector(selectMemberId);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const defaultValues = {
    nextStep: lead.nextStep,
    assigneeId: hasFollowUp(lead) ? (findAssignee(lead, members)?.id ?? null) : memberId,
    dueDate: lead.dueDate,
  };

  async function saveFollowUp(values) {
    const fields = {...values, isFollowUpDone: false};
    const isChanged = hasFollowUp(values)
      ? Object.keys(defaultValues).some(name => values[name] !== defaultValues[name])
      : hasFollowUp(lead);
    if (isChanged) {
      await session.saveChanges([
        {op: 'lead.update', leadId: lead.id, version: lead.version, payload: {fields}},
      ]);
      toast.showSuccess(t(hasFollowUp(values) ? 'followUpSaved' : 'followUpRemoved'));
    }
    onClose();
  }

  const form = useRequestForm({schema, defaultValues, onSubmit: saveFollowUp});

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
        onClose={() => (form.isDirty ? setIsConfirmingDiscard(true) : onClose())}>
        <FollowUpFields control={form.control} eventId={lead.eventId} />
        <SubmitButton form={form} label={t('save')} />
        {hasFollowUp(lead) && (
          <Button variant="text" label={t('removeFollowUp')} onPress={removeFollowUp} />
        )}
      </Sheet>
      <DiscardChangesSheet
        isOpen={isOpen && isConfirmingDiscard}
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

/** Starts a new form on each opening, from the lead as it is at that moment. */
export default function FollowUpSheet({lead, isOpen, onClose}) {
  const [opening, setOpening] = useState({isOpen: false, lead: null, count: 0});
  if (isOpen !== opening.isOpen) {
    setOpening(isOpen ? {isOpen, lead, count: opening.count + 1} : {...opening, isOpen});
  }
  return (
    opening.lead && (
      <FollowUpForm key={opening.count} lead={opening.lead} isOpen={isOpen} onClose={onClose} />
    )
  );
}
