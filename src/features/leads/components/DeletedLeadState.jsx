import {canDeleteLead} from '@fairjot/domain';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState} from '../../../design-system';
import {selectActor} from '../../../sync';
import {useLeadActions} from '../hooks/useLeadActions';
import {useLeadName} from '../hooks/useLeadName';
import {countRetentionDays} from '../leadText';

export default function DeletedLeadState({lead}) {
  const {t} = useTranslation('leads');
  const {restoreLead} = useLeadActions();
  const name = useLeadName()(lead);
  const isRestorable = canDeleteLead(lead, useSelector(selectActor));
  const daysLeft = t('recentlyDeleted.daysLeft', {count: countRetentionDays(lead)});

  return (
    <EmptyState
      icon={Trash2}
      tone="neutral"
      title={t('deleted.title', {name})}
      message={isRestorable ? t('deleted.message', {daysLeft}) : t('deleted.forbidden')}
      action={
        isRestorable && {label: t('restore'), icon: RotateCcw, onPress: () => restoreLead(lead)}
      }
    />
  );
}
