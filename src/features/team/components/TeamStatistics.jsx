import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Card, EmptyState} from '../../../design-system';
import {ChartLine, ScanLine} from '../../../design-system/icons';
import {useFocusedSelector} from '../../../hooks';
import {ROUTES} from '../../../navigation/routes';
import {selectIsAdmin} from '../../../sync';
import {FollowUpSummaryCard} from '../../followUps';
import {selectTeamStatistics} from '../selectors';
import DailyChartCard from './DailyChartCard';
import MemberProgressCard from './MemberProgressCard';
import RankingCard from './RankingCard';
import TeamTargetCard from './TeamTargetCard';

function EmptyChartsCard({metric}) {
  const {t} = useTranslation('team');
  const navigation = useNavigation();
  const action =
    metric === 'leads'
      ? {label: t('leads:scanCard'), icon: ScanLine, route: ROUTES.SCAN}
      : {label: t('openLeads'), route: ROUTES.LEADS};
  return (
    <Card isPadded={false}>
      <EmptyState
        icon={ChartLine}
        title={t(`${metric}.emptyTitle`)}
        message={t(`${metric}.emptyMessage`)}
        action={{
          label: action.label,
          icon: action.icon,
          variant: 'secondary',
          onPress: () => navigation.navigate(action.route),
        }}
      />
    </Card>
  );
}

/** The cards of the Team tab for one metric. */
export default function TeamStatistics({metric, onEditTargets}) {
  const navigation = useNavigation();
  const isAdmin = useSelector(selectIsAdmin);
  const statistics = useFocusedSelector(state => selectTeamStatistics(state, metric));
  const {count, dailySeries, memberRows, today} = statistics;
  return (
    <>
      <TeamTargetCard
        metric={metric}
        statistics={statistics}
        onEdit={isAdmin ? onEditTargets : undefined}
      />
      <MemberProgressCard
        metric={metric}
        rows={memberRows}
        onManage={isAdmin ? () => navigation.navigate(ROUTES.MEMBERS) : undefined}
      />
      {count === 0 ? (
        <EmptyChartsCard metric={metric} />
      ) : (
        <>
          <DailyChartCard metric={metric} series={dailySeries} today={today} />
          <RankingCard metric={metric} rows={memberRows} />
        </>
      )}
      <FollowUpSummaryCard />
    </>
  );
}
