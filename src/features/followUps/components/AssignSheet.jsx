import {planAssignments} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {SkippedLeadsNotice, withFreshState} from '../../../components';
import {DiscardChangesSheet, Sheet, useToast} from '../../../design-system';
import {SubmitButton, useRequestForm} from '../../../forms';
import {selectMemberId, useSession} from '../../../sync';
import {followUpSchema} from '../followUpForm';
import FollowUpFields from './FollowUpFields';

/** Assigns the follow-ups of one event's `leads`. An empty step or date keeps each lead's own. */
function AssignSheet({leads, isOpen, onClose, onSaved}) {
  const {t} = useTranslation('forwarding');
  const session = useSession();
  const toast = useToast();
  const memberId = useSelector(selectMemberId);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {includedLeads, skippedCounts} = planAssignments(leads);
  const count = includedLeads.length;

  async function assignLeads({nextStep, assigneeId, dueDate}) {
    await session.saveChanges(
      includedLeads.map(lead => {
        const fields = {
          nextStep: nextStep || lead.nextStep,
          assigneeId,
          dueDate: dueDate ?? lead.dueDate,
          isFollowUpDone: false,
        };
        return {op: 'lead.update', leadId: lead.id, payload: {fields}};
      }),
    );
    toast.showSuccess(t('assignment.saved', {count}));
    onSaved();
  }

  const form = useRequestForm({
    schema: followUpSchema,
    defaultValues: {nextStep: '', assigneeId: memberId, dueDate: null},
    onSubmit: assignLeads,
  });

  return (
    <>
      <Sheet
        isOpen={isOpen}
        title={t('assignment.title', {count: leads.length})}
        message={t('assignment.hint')}
        onClose={() => (form.isDirty ? setIsConfirmingDiscard(true) : onClose())}>
        <FollowUpFields control={form.control} eventId={leads[0].eventId} />
        <SkippedLeadsNotice counts={skippedCounts} />
        <SubmitButton form={form} label={t('save')} isDisabled={count === 0} />
      </Sheet>
      <DiscardChangesSheet
        isOpen={isOpen && isConfirmingDiscard}
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

export default withFreshState(AssignSheet);
