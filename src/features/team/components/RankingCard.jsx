import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Card, SectionHeader} from '../../../design-system';
import {useFormatters} from '../../../i18n';
import {selectMemberId} from '../../../sync';
import BarChart from '../charts/BarChart';
import {useRowName} from '../hooks/useRowName';
import CollapsibleRows from './CollapsibleRows';

export default function RankingCard({metric, rows}) {
  const {t} = useTranslation('team');
  const {formatNumber} = useFormatters();
  const memberId = useSelector(selectMemberId);
  const getRowName = useRowName();
  const maxCount = Math.max(...rows.map(row => row.count));

  function createBar(row) {
    const {member, count, rank} = row;
    const label = getRowName(row);
    const result = `${label}, ${formatNumber(count)} ${t(`${metric}.unit`, {count})}`;
    return {
      key: member?.id ?? 'former',
      rank,
      label,
      value: count,
      description: rank === null ? result : `${t('rank', {rank})}: ${result}`,
      isEmphasized: member?.id === memberId,
    };
  }

  return (
    <Card>
      <SectionHeader title={t('ranking')} detail={t(`${metric}.name`)} />
      <CollapsibleRows
        rows={rows}
        renderRows={visibleRows => (
          <BarChart bars={visibleRows.map(createBar)} maxValue={maxCount} />
        )}
      />
    </Card>
  );
}
