import {findForwardTo, LIMITS, planForwards} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {object} from 'yup';
import {SkippedLeadsNotice, withFreshState} from '../../../components';
import {
  Banner,
  DiscardChangesSheet,
  FormTextField,
  OptionRow,
  Sheet,
  spacing,
  useToast,
} from '../../../design-system';
import {CloudOff, Forward} from '../../../design-system/icons';
import {createParagraphsSchema, SubmitButton, useRequestForm} from '../../../forms';
import {useDraft, useLeadName} from '../../../hooks';
import {useFormatters} from '../../../i18n';
import {selectIsOnline, useSession} from '../../../sync';
import {selectConfirmedRecipients} from '../selectors';

const forwardSchema = object({
  message: createParagraphsSchema(LIMITS.forwardMessageLength, {isOptional: true}),
});

function EarlierForwardNotice({lead, recipient}) {
  const {t} = useTranslation('forwarding');
  const {formatDateTime} = useFormatters();
  const forward = findForwardTo(lead, recipient);
  const values = forward && {name: recipient.name, time: formatDateTime(forward.createdAt)};
  return forward && <Banner message={t('sheet.alreadyForwarded', values)} />;
}

/**
 * Queues one mail per lead. `previousForward` presets the recipient and the message. A typed
 * message is a draft of the first lead, and names the others.
 */
function ForwardSheet({leads, previousForward, isOpen, onClose, onSaved}) {
  const {t} = useTranslation('forwarding');
  const session = useSession();
  const toast = useToast();
  const getLeadName = useLeadName();
  const isOnline = useSelector(selectIsOnline);
  const recipients = useSelector(selectConfirmedRecipients);
  const {restoredDraft, saveDraft, deleteDraft} = useDraft('forward', leads[0].id);
  const initialValues = restoredDraft?.values ?? previousForward;
  const [recipientId, setRecipientId] = useState(
    initialValues?.recipientId ?? (recipients.length === 1 ? recipients[0].id : null),
  );
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const recipient = recipients.find(({id}) => id === recipientId);
  const {includedLeads, skippedCounts} = planForwards(leads, recipient);
  const count = includedLeads.length;

  function closeSheet() {
    deleteDraft();
    onClose();
  }

  async function queueForwards({message}) {
    const payload = {recipientId, recipientName: recipient.name, toEmail: recipient.email, message};
    await session.saveChanges(
      includedLeads.map(lead => ({
        op: 'mail.forward',
        leadId: lead.id,
        payload: {...payload, mailId: createUuid()},
      })),
    );
    const values = {count, name: recipient.name};
    toast.showSuccess(t(isOnline ? 'sheet.handedOver' : 'mail:compose.queued', values), {
      position: 'bottom',
    });
    closeSheet();
    onSaved?.();
  }

  const form = useRequestForm({
    schema: forwardSchema,
    defaultValues: {message: initialValues?.message ?? ''},
    onSubmit: queueForwards,
  });
  const hasUnsavedInput = form.isDirty || restoredDraft !== null;

  function updateDraft(changes) {
    const leadIds = leads.map(({id}) => id);
    const values = {message: form.getValues('message'), recipientId, leadIds, ...changes};
    return values.message.trim() ? saveDraft({values}) : deleteDraft();
  }

  function selectRecipient(id) {
    setRecipientId(id);
    if (hasUnsavedInput) {
      updateDraft({recipientId: id});
    }
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        title={t('sheet.title', {count: leads.length})}
        message={leads.length === 1 ? getLeadName(leads[0]) : t('sheet.oneMailEach')}
        onClose={() => (hasUnsavedInput ? setIsConfirmingDiscard(true) : closeSheet())}>
        {restoredDraft && <Banner tone="neutral" message={t('common:draftRestored')} />}
        <View role="radiogroup" aria-label={t('sheet.recipient')} style={styles.recipients}>
          {recipients.map(({id, name, email}) => (
            <OptionRow
              key={id}
              label={name}
              description={email}
              isSelected={id === recipientId}
              onPress={() => selectRecipient(id)}
            />
          ))}
        </View>
        {recipients.length === 0 && <Banner message={t('sheet.noRecipients')} />}
        <FormTextField
          control={form.control}
          name="message"
          multiline
          label={t('sheet.message')}
          hint={t('sheet.contents', {days: LIMITS.forwardLinkDays})}
          inputStyle={styles.message}
          onChangeText={message => updateDraft({message})}
        />
        {!form.isSubmitting && (
          <>
            {leads.length === 1 && recipient && (
              <EarlierForwardNotice lead={leads[0]} recipient={recipient} />
            )}
            <SkippedLeadsNotice counts={skippedCounts} />
          </>
        )}
        {!isOnline && <Banner icon={CloudOff} message={t('sheet.offline')} />}
        <SubmitButton
          form={form}
          icon={Forward}
          label={t('sheet.submit', {count: count || leads.length})}
          isDisabled={!recipient || count === 0}
        />
      </Sheet>
      <DiscardChangesSheet
        isOpen={isOpen && isConfirmingDiscard}
        onConfirm={closeSheet}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

export default withFreshState(ForwardSheet);

const styles = StyleSheet.create({
  recipients: {gap: spacing.sm},
  message: {minHeight: 72},
});
