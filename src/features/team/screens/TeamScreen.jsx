import {useScrollToTop} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner, IconButton, LargeHeader, Screen, SegmentedControl} from '../../../design-system';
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
import StatisticsPlaceholder from '../components/StatisticsPlaceholder';
import TeamStatistics from '../components/TeamStatistics';
import EventResults from '../results/EventResults';
import {selectDayNumber} from '../selectors';

const VIEWS = ['members', 'results'];

export default function TeamScreen({navigation}) {
  const {t} = useTranslation('team');
  const event = useSelector(selectCurrentEvent);
  const isAdmin = useSelector(selectIsAdmin);
  const isOnlyMember = useSelector(state => selectActiveMembers(state).length === 1);
  const isPulled = useSelector(state => selectIsEventPulled(state, event?.id));
  const {isRefreshing, refreshLeads, refreshControl} = useRefresh();
  const dayNumber = useSelector(state => event && selectDayNumber(state));
  const [view, setView] = useState('members');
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
          subtitle={dayNumber ? t('eventDay', {event: event.name, day: dayNumber}) : event?.name}
          actions={isAdmin && adminActions}
        />
      }
      scrollRef={scrollRef}
      refreshControl={refreshControl}>
      <SyncBanner />
      <SegmentedControl
        label={t('view')}
        options={VIEWS.map(name => ({value: name, label: t(`${name}.title`)}))}
        value={view}
        onChange={setView}
      />
      {view === 'members' && isAdmin && isOnlyMember && (
        <Banner tone="neutral" icon={UserPlus} message={t('invite.prompt')} onPress={openInvite} />
      )}
      {!isPulled && <StatisticsPlaceholder isRetrying={isRefreshing} onRetry={refreshLeads} />}
      {isPulled && view === 'members' && (
        <TeamStatistics key={event.id} metric={metric} onMetricChange={setMetric} />
      )}
      {isPulled && view === 'results' && <EventResults key={event.id} eventId={event.id} />}
      <InviteSheet isOpen={isInviteOpen} onClose={() => setIsInviteOpen(false)} />
    </Screen>
  );
}
