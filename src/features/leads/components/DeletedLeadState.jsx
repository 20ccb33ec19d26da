import {canDeleteLead} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState} from '../../../design-system';
import {RotateCcw, Trash2} from '../../../design-system/icons';
import {useLeadName} from '../../../hooks';
import {selectActor} from '../../../sync';
import {useLeadActions} from '../hooks/useLeadActions';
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
