import {LIMITS} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {usePlatform} from '../../../contexts';
import {Button, SegmentedControl} from '../../../design-system';
import {Layers} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routes';
import {selectCurrentEvent, selectLeadById, useSession} from '../../../sync';
import {AttendeeSearchButton} from '../../attendees';
import CardScanner from '../components/CardScanner';

function countUnreviewedLeads(state, leadIds, eventId) {
  return leadIds
    .map(leadId => selectLeadById(state, leadId))
    .filter(lead => lead?.eventId === eventId && !lead.isReviewed && !lead.deleted).length;
}

export default function ScanScreen({navigation}) {
  const {t} = useTranslation('scan');
  const session = useSession();
  const {haptics} = usePlatform();
  const event = useSelector(selectCurrentEvent);
  const [mode, setMode] = useState('single');
  const [batchLeadIds, setBatchLeadIds] = useState([]);
  const batchCount = useSelector(state => countUnreviewedLeads(state, batchLeadIds, event?.id));
  const isBatchCapture = mode === 'batchCapture';

  // The lead exists before anybody has read the card, so the photo cannot get lost.
  async function createScan(file) {
    const leadId = createUuid();
    const payload = {eventId: event.id, cardImageId: createUuid(), fields: {}};
    await session.saveChanges([{op: 'lead.create', leadId, payload, file}]);
    if (isBatchCapture) {
      haptics.playHaptic('success');
      setBatchLeadIds(leadIds => [...leadIds, leadId]);
    } else {
      navigation.navigate(ROUTES.LEAD_EDIT, {leadId});
    }
  }

  const batchCounter = isBatchCapture && batchCount > 0 && (
    <Button
      size="small"
      aria-live="polite"
      icon={Layers}
      label={t('batchCount', {count: batchCount})}
      onPress={() => navigation.navigate(ROUTES.LEADS, {filter: 'toReview'})}
    />
  );

  return (
    <CardScanner
      title={t('tabs.scan')}
      subtitle={event?.name}
      hint={t(isBatchCapture ? 'batchHint' : 'hint')}
      status={batchCounter}
      hasEventNotice
      renderAction={variant => <AttendeeSearchButton variant={variant} />}
      modeControl={
        <SegmentedControl
          variant="media"
          label={t('mode.label')}
          options={[
            {value: 'single', label: t('mode.single')},
            {value: 'batchCapture', label: t('mode.batch')},
          ]}
          value={mode}
          onChange={setMode}
          style={styles.modes}
        />
      }
      galleryLimit={isBatchCapture ? LIMITS.photosPerSelection : 1}
      onCard={createScan}
      onManualEntry={() => navigation.navigate(ROUTES.LEAD_EDIT)}
    />
  );
}

const styles = StyleSheet.create({
  modes: {alignSelf: 'center', width: 240},
});
