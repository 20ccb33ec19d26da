import {useFocusedSelector} from '../../../hooks';
import {FollowUpSummaryCard} from '../../followUps';
import {selectTeamStatistics} from '../selectors';
import DailyChartCard from './DailyChartCard';
import EmptyChartsCard from './EmptyChartsCard';
import MetricChips from './MetricChips';
import RankingCard from './RankingCard';
import TeamTargetCard from './TeamTargetCard';

/** The Members view of the Team tab. */
export default function TeamStatistics({metric, onMetricChange}) {
  const statistics = useFocusedSelector(state => selectTeamStatistics(state, metric));
  const {count, dailySeries, memberRows, today} = statistics;
  return (
    <>
      <MetricChips value={metric} onChange={onMetricChange} />
      <TeamTargetCard metric={metric} statistics={statistics} />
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
