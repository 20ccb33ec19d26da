import {canDiscardScan, getContactFieldError} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {
  Banner,
  Button,
  DiscardChangesSheet,
  Header,
  IconButton,
  Row,
  Screen,
  spacing,
  useLeaveGuard,
  useToast,
} from '../../../design-system';
import {Camera} from '../../../design-system/icons';
import {useDraft} from '../../../hooks';
import {useErrorMessage} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import {selectActor, selectLeadById} from '../../../sync';
import {AttendeeCard} from '../../attendees';
import {CardSuggestions} from '../../earlierValues';
import {useMisaddressedMailPrompt} from '../../mail';
import {useLeadActions} from '../hooks/useLeadActions';
import {useLeadForm} from '../hooks/useLeadForm';
import {useLeadSaving} from '../hooks/useLeadSaving';
import {useNextUnreviewedLeadId} from '../hooks/useNextUnreviewedLeadId';
import ContactFields from './ContactFields';
import DuplicateWarningSheet from './DuplicateWarningSheet';
import LeaveScanSheet from './LeaveScanSheet';
import RecognitionCard from './RecognitionCard';

function getDraftIdentity(lead, isNew, colleagueId) {
  if (!isNew) {
    return ['contact', lead.id];
  }
  return colleagueId ? ['colleague', colleagueId] : ['newLead', lead.eventId];
}

/** Returns null once the lead is deleted, erased or merged away. */
function selectLiveLead(state, leadId) {
  const lead = selectLeadById(state, leadId);
  return lead?.id === leadId && !lead.deleted ? lead : null;
}

/** The form for a stored `lead`, or for an empty one that Save creates when `isNew` is true. */
export default function LeadEditor({lead, isNew = false, route}) {
  const {t} = useTranslation('leads');
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const {showSuccess, showInfo} = useToast();
  const {discardScan} = useLeadActions();
  const actor = useSelector(selectActor);
  const {colleagueId, focusField, refusedEdit} = route.params ?? {};

  const draft = useDraft(...getDraftIdentity(lead, isNew, colleagueId));
  const form = useLeadForm({lead, draft, refusedEdit});
  const saving = useLeadSaving({lead, isNew, form, draft, refusedEdit});
  const {checkQueuedMails, queuedMailSheet} = useMisaddressedMailPrompt(lead);
  // Saving marks the lead as reviewed, which must not change the screen while it closes.
  const [isFirstReview] = useState(!lead.isReviewed);
  const [warning, setWarning] = useState(null);
  const duplicate = useSelector(state => warning && selectLiveLead(state, warning.duplicateId));
  const nextLeadId = useNextUnreviewedLeadId(lead, route.params?.isReviewingBatch);

  const isOwnScan =
    !isNew && !lead.deleted && lead.ownerId === actor.memberId && canDiscardScan(lead, actor);
  const guard = useLeaveGuard(isOwnScan || form.hasUnsavedInput);
  const mergeRoles = duplicate && saving.getMergeRoles(duplicate);

  const openRetake = () => navigation.navigate(ROUTES.CARD_RETAKE, {leadId: lead.id});
  const openCardBack = () =>
    navigation.navigate(ROUTES.CARD_RETAKE, {leadId: lead.id, side: 'back'});
  const openScan = () => navigation.popTo(ROUTES.TABS, {screen: ROUTES.SCAN});
  const openNextLead = () =>
    navigation.replace(ROUTES.LEAD_EDIT, {leadId: nextLeadId, isReviewingBatch: true});
  // A colleague opens above the first person's Lead detail, which popTo would reuse.
  const openDetail = leadId =>
    colleagueId
      ? navigation.replace(ROUTES.LEAD_DETAIL, {leadId})
      : navigation.popTo(ROUTES.LEAD_DETAIL, {leadId});
  const closeForm = () =>
    isFirstReview && !focusField && !refusedEdit ? openDetail(lead.id) : navigation.goBack();

  // The toast covers neither the name on Lead detail nor the shutter of the next scan.
  const leadDestination = {onSaved: closeForm, toastPosition: 'bottom'};
  const nextCardDestination = {onSaved: nextLeadId ? openNextLead : openScan, toastPosition: 'top'};

  async function saveLead({onSaved, toastPosition}) {
    setWarning(null);
    if (await saving.saveReviewed()) {
      showSuccess(t('form.saved'), {position: toastPosition});
      guard.allowLeave();
      checkQueuedMails(onSaved);
    }
  }

  const createSubmitHandler = destination =>
    form.handleSubmit(async () => {
      const duplicateId = saving.findDuplicate()?.id;
      if (duplicateId) {
        setWarning({duplicateId, destination});
      } else {
        await saveLead(destination);
      }
    });

  async function openDuplicate() {
    setWarning(null);
    if (!mergeRoles) {
      navigation.push(ROUTES.LEAD_DETAIL, {leadId: duplicate.id});
    } else if (await saving.saveAndMerge(mergeRoles)) {
      showSuccess(t('duplicate.merged'), {position: 'bottom'});
      guard.allowLeave();
      navigation.popTo(ROUTES.LEAD_DETAIL, {leadId: mergeRoles.survivor.id});
    }
  }

  async function keepScan() {
    // A scan may wait without a name, but not with a malformed value.
    const invalidFields = Object.entries(form.getChanges())
      .filter(([field, value]) => getContactFieldError(field, value))
      .map(([field]) => field);
    if (invalidFields.length === 0 && (await saving.saveUnreviewed())) {
      showInfo(t('leave.kept'));
      guard.confirmLeave();
    } else {
      guard.cancelLeave();
      await form.trigger(invalidFields);
    }
  }

  function leaveAndDiscardInput() {
    draft.deleteDraft();
    guard.confirmLeave();
  }

  function leaveAndDiscardScan() {
    leaveAndDiscardInput();
    discardScan(lead);
  }

  const storedLeadTitle = t(isFirstReview ? 'form.reviewTitle' : 'form.editTitle');
  const header = (
    <Header
      leading="close"
      title={isNew ? t('form.newTitle') : storedLeadTitle}
      actions={
        lead.cardImageId && (
          <IconButton icon={Camera} label={t('menu.retakeCard')} onPress={openRetake} />
        )
      }
    />
  );
  const footer = (
    <>
      {saving.error && <Banner tone="danger" message={getErrorMessage(saving.error)} />}
      <Row align="stretch">
        {isFirstReview && (
          <Button
            variant="secondary"
            label={t(nextLeadId ? 'form.saveAndCheck' : 'form.saveAndScan')}
            isDisabled={saving.isSaving}
            onPress={createSubmitHandler(nextCardDestination)}
            style={styles.button}
          />
        )}
        <Button
          label={t('save')}
          isLoading={saving.isSaving}
          onPress={createSubmitHandler(leadDestination)}
          style={styles.button}
        />
      </Row>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {lead.deleted && <Banner message={t('form.deleted')} />}
      {draft.restoredDraft && <Banner tone="neutral" message={t('draftRestored')} />}
      {refusedEdit && <Banner message={getErrorMessage(refusedEdit.errorCode)} />}
      {lead.cardImageId && (
        <RecognitionCard
          lead={lead}
          uncertainCount={form.uncertainFields.length}
          onRetake={openRetake}
          onAddBack={openCardBack}
        />
      )}
      <AttendeeCard lead={lead} filledFields={form.listedFields} />
      <CardSuggestions lead={lead} hiddenFields={form.editedFields} />
      <ContactFields lead={lead} form={form} focusField={focusField} />
      <DuplicateWarningSheet
        lead={lead}
        duplicate={duplicate}
        isMergeable={Boolean(mergeRoles)}
        onOpenExisting={openDuplicate}
        onSaveAnyway={() => saveLead(warning.destination)}
        onClose={() => setWarning(null)}
      />
      {queuedMailSheet}
      <LeaveScanSheet
        isOpen={guard.isBlocking && isOwnScan}
        onKeep={keepScan}
        onDiscard={leaveAndDiscardScan}
        onClose={guard.cancelLeave}
      />
      <DiscardChangesSheet
        isOpen={guard.isBlocking && !isOwnScan}
        onConfirm={leaveAndDiscardInput}
        onClose={guard.cancelLeave}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1, paddingHorizontal: spacing.sm},
});
