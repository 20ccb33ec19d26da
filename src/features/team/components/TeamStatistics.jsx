import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from '../../../design-system';
import {Target} from '../../../design-system/icons';
import {useFocusedSelector} from '../../../hooks';
import {selectIsAdmin} from '../../../sync';
import {FollowUpSummaryCard} from '../../followUps';
import {selectTeamStatistics} from '../selectors';
import DailyChartCard from './DailyChartCard';
import EmptyChartsCard from './EmptyChartsCard';
import MetricChips from './MetricChips';
import RankingCard from './RankingCard';
import TeamTargetCard from './TeamTargetCard';

/** The Members view of the Team tab. */
export default function TeamStatistics({metric, onMetricChange, onEditTargets}) {
  const {t} = useTranslation('team');
  const isAdmin = useSelector(selectIsAdmin);
  const statistics = useFocusedSelector(state => selectTeamStatistics(state, metric));
  const {count, goal, dailySeries, memberRows, today} = statistics;
  const hasTargets = goal !== null || memberRows.some(row => row.goal !== null);
  return (
    <>
      <MetricChips value={metric} onChange={onMetricChange} />
      <TeamTargetCard metric={metric} statistics={statistics} />
      {isAdmin && !hasTargets && (
        <Banner
          tone="neutral"
          icon={Target}
          message={t('targets.prompt')}
          onPress={onEditTargets}
        />
      )}
      <RankingCard metric={metric} memberRows={memberRows} />
      {count === 0 ? (
        <EmptyChartsCard metric={metric} />
      ) : (
        <DailyChartCard metric={metric} series={dailySeries} today={today} />
      )}
      <FollowUpSummaryCard />
    </>
  );
}
