import {useScrollToTop} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner, IconButton, LargeHeader, Screen} from '../../../design-system';
import {Target, UserPlus} from '../../../design-system/icons';
import {useRefresh} from '../../../hooks';
import {ROUTES} from '../../../navigation/routes';
import {
  selectActiveMembers,
  selectCurrentEvent,
  selectIsAdmin,
  selectIsEventPulled,
} from '../../../sync';
import {SyncBanner} from '../../syncStatus';
import InviteSheet from '../components/InviteSheet';
import MetricSwitch from '../components/MetricSwitch';
import StatisticsPlaceholder from '../components/StatisticsPlaceholder';
import TeamStatistics from '../components/TeamStatistics';

export default function TeamScreen({navigation}) {
  const {t} = useTranslation('team');
  const event = useSelector(selectCurrentEvent);
  const isAdmin = useSelector(selectIsAdmin);
  const isOnlyMember = useSelector(state => selectActiveMembers(state).length === 1);
  const isPulled = useSelector(state => selectIsEventPulled(state, event?.id));
  const {isRefreshing, refreshLeads, refreshControl} = useRefresh();
  const [metric, setMetric] = useState('leads');
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  const openTargets = () => navigation.navigate(ROUTES.TARGETS, {metric});
  const openInvite = () => setIsInviteOpen(true);
  const adminActions = (
    <>
      <IconButton icon={Target} label={t('targets.edit')} onPress={openTargets} />
      <IconButton icon={UserPlus} label={t('invite.title')} onPress={openInvite} />
    </>
  );

  return (
    <Screen
      header={
        <LargeHeader
          title={t('tabs.team')}
          subtitle={event?.name}
          actions={isAdmin && adminActions}
        />
      }
      scrollRef={scrollRef}
      refreshControl={refreshControl}>
      <SyncBanner />
      {isAdmin && isOnlyMember && (
        <Banner tone="neutral" icon={UserPlus} message={t('invite.prompt')} onPress={openInvite} />
      )}
      {isPulled ? (
        <>
          <MetricSwitch value={metric} onChange={setMetric} />
          <TeamStatistics key={event.id} metric={metric} onEditTargets={openTargets} />
        </>
      ) : (
        <StatisticsPlaceholder isRetrying={isRefreshing} onRetry={refreshLeads} />
      )}
      <InviteSheet isOpen={isInviteOpen} onClose={() => setIsInviteOpen(false)} />
    </Screen>
  );
}
