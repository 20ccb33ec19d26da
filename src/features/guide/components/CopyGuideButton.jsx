import {copyQuestions} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {Button, ConfirmSheet, SelectSheet} from '../../../design-system';
import {CalendarDays, Copy} from '../../../design-system/icons';
import {selectEventQuestions} from '../../../sync';
import {selectEventsWithGuide} from '../../events';
import {useGuideRequest} from '../useGuideRequest';

/** Replaces the guide of `eventId` with a copy of another event's. Asks first if it has one. */
export default function CopyGuideButton({eventId, hasQuestions}) {
  const {t} = useTranslation('guide');
  const store = useStore();
  const sourceEvents = useSelector(selectEventsWithGuide).filter(({id}) => id !== eventId);
  const {isSaving, submitGuide} = useGuideRequest(eventId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pendingSourceId, setPendingSourceId] = useState(null);
  const pendingSource = sourceEvents.find(({id}) => id === pendingSourceId);

  function copyGuide(sourceId) {
    setPendingSourceId(null);
    const sourceQuestions = selectEventQuestions(store.getState(), sourceId);
    submitGuide(copyQuestions(sourceQuestions, createUuid), t('copy.done'));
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
        onPress={() => setIsPickerOpen(true)}
      />
      <SelectSheet
        isOpen={isPickerOpen}
        title={t('copy.action')}
        options={sourceEvents.map(({id, name}) => ({value: id, label: name, icon: CalendarDays}))}
        onSelect={hasQuestions ? setPendingSourceId : copyGuide}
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
