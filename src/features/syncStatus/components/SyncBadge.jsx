import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Badge, useTheme} from '../../../design-system';
import {selectLeadSyncState} from '../../../sync';

const APPEARANCES = {
  synced: {icon: CloudCheck, tone: 'success'},
  local: {icon: Smartphone, tone: 'warning'},
  conflict: {icon: GitCompareArrows, tone: 'danger'},
  failed: {icon: CircleAlert, tone: 'danger'},
};

/** Without `hasLabel`, the usual state, synced, is only an icon. */
export default function SyncBadge({lead, hasLabel = false}) {
  const {t} = useTranslation('sync');
  const {colors} = useTheme();
  const syncState = useSelector(state => selectLeadSyncState(state, lead));
  const label = t(`badge.${syncState}`);

  return syncState === 'synced' && !hasLabel ? (
    <View accessible role="img" aria-label={label}>
      <CloudCheck size={18} color={colors.success} />
    </View>
  ) : (
    <Badge label={label} {...APPEARANCES[syncState]} />
  );
}
