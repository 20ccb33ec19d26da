import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Badge, useTheme} from '../../../design-system';
import {CircleAlert, CloudCheck, GitCompareArrows, Smartphone} from '../../../design-system/icons';
import {selectLeadSyncState} from '../../../sync';

const APPEARANCES = {
  synced: {icon: CloudCheck, tone: 'neutral'},
  local: {icon: Smartphone, tone: 'warning'},
  conflict: {icon: GitCompareArrows, tone: 'danger'},
  failed: {icon: CircleAlert, tone: 'danger'},
};

// A recycled list row usually gets a lead in the same state.
const SyncStateBadge = memo(function SyncStateBadge({syncState, hasLabel}) {
  const {t} = useTranslation('sync');
  const {colors} = useTheme();
  const label = t(`badge.${syncState}`);

  return syncState === 'synced' && !hasLabel ? (
    <View accessible role="img" aria-label={label}>
      <CloudCheck size={18} color={colors.success} />
    </View>
  ) : (
    <Badge label={label} {...APPEARANCES[syncState]} />
  );
});

/** Without `hasLabel`, the usual state, synced, is only an icon. */
export default function SyncBadge({lead, hasLabel = false}) {
  const syncState = useSelector(state => selectLeadSyncState(state, lead));
  return <SyncStateBadge syncState={syncState} hasLabel={hasLabel} />;
}
