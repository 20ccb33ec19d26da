import {copyQuestions, OperationError} from '@fairjot/domain';
import isEqual from 'fast-deep-equal';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {Button, ConfirmSheet, SelectSheet, useToast} from '../../../design-system';
import {CalendarDays, Copy} from '../../../design-system/icons';
import {useErrorMessage} from '../../../i18n';
import {selectEventQuestions, useSession} from '../../../sync';
import {selectEventsWithGuide} from '../../events';
import {createGuideRequest, getQuestionValues} from '../api';

/** Replaces the guide of `eventId` with a copy of another event's. Asks first if it has one. */
export default function CopyGuideButton({eventId, questions}) {
  const {t} = useTranslation('guide');
  const session = useSession();
  const {showSuccess, showError} = useToast();
  const getErrorMessage = useErrorMessage();
  const sourceEvents = useSelector(selectEventsWithGuide).filter(({id}) => id !== eventId);
  const shownGuideRef = useRef(null);
  const lastCopyRef = useRef(null);
  const [isSaving, setIsSaving] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pendingSourceId, setPendingSourceId] = useState(null);
  const pendingSource = sourceEvents.find(({id}) => id === pendingSourceId);

  function openPicker() {
    shownGuideRef.current = questions.map(getQuestionValues);
    setIsPickerOpen(true);
  }

  /** Replaces only the guide that the admin has seen, or an own copy whose response was lost. */
  function createCopyRequest(state, sourceId) {
    const savedGuide = selectEventQuestions(state, eventId).map(getQuestionValues);
    const knownGuides = [shownGuideRef.current, lastCopyRef.current];
    if (!knownGuides.some(guide => isEqual(guide, savedGuide))) {
      throw new OperationError('GUIDE_CHANGED', `The guide of event ${eventId} has changed`);
    }
    lastCopyRef.current = copyQuestions(
      selectEventQuestions(state, sourceId),
      savedGuide,
      createUuid,
    );
    return createGuideRequest(eventId, lastCopyRef.current);
  }

  async function copyGuide(sourceId) {
    setPendingSourceId(null);
    setIsSaving(true);
    try {
      await session.loadEvent(sourceId);
      await session.saveConfiguration(state => createCopyRequest(state, sourceId));
      showSuccess(t('copy.done'));
    } catch (error) {
      showError(getErrorMessage(error));
    } finally {
      setIsSaving(false);
    }
  }

  if (sourceEvents.length === 0) {
    return null;
  }
  return (
    <>
      <Button
        variant="secondary"
        icon={Copy}
        label={t('copy.action')}
        isLoading={isSaving}
        onPress={openPicker}
      />
      <SelectSheet
        isOpen={isPickerOpen}
        title={t('copy.action')}
        options={sourceEvents.map(({id, name}) => ({value: id, label: name, icon: CalendarDays}))}
        onSelect={questions.length > 0 ? setPendingSourceId : copyGuide}
        onClose={() => setIsPickerOpen(false)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={Boolean(pendingSource)}
        title={t('copy.replaceTitle')}
        message={t('copy.replaceMessage', {name: pendingSource?.name})}
        confirmLabel={t('copy.replace')}
        onConfirm={() => copyGuide(pendingSourceId)}
        onClose={() => setPendingSourceId(null)}
      />
    </>
  );
}
