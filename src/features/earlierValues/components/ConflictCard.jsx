import {getFieldValue} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {GitCompareArrows} from '../../../design-system/icons';
import {useFieldFormatter, useMemberName} from '../../../hooks';
import {useResolution} from '../useResolution';
import ChoiceCard from './ChoiceCard';
import ValueRow from './ValueRow';

/** Lets the user keep a field's current value or restore the one that it replaced. */
export default function ConflictCard({lead, conflict}) {
  const {t} = useTranslation('earlierValues');
  const resolveValues = useResolution(lead);
  const getMemberName = useMemberName();
  const {getFieldLabel, formatFieldValue} = useFieldFormatter();
  const {field, value, memberId} = conflict;
  const currentValue = getFieldValue(lead, field);

  return (
    <ChoiceCard
      icon={GitCompareArrows}
      tone="danger"
      title={getFieldLabel(field, value, currentValue)}
      message={t('conflict.message')}>
      <ValueRow
        caption={t('conflict.current')}
        value={formatFieldValue(field, currentValue)}
        actionLabel={t('conflict.keep')}
        onChoose={() => resolveValues([conflict], 'keep')}
      />
      <ValueRow
        caption={t('conflict.replaced', {name: getMemberName(memberId)})}
        value={formatFieldValue(field, value)}
        actionLabel={t('restore')}
        onChoose={() => resolveValues([conflict], 'restore')}
      />
    </ChoiceCard>
  );
}
