import {getFollowUp, groupFollowUps} from '@fairjot/domain';
import {FlashList} from '@shopify/flash-list';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {
  Banner,
  EmptyState,
  Header,
  Screen,
  SkeletonList,
  spacing,
  Text,
} from '../../../design-system';
import {CircleCheck, CloudOff} from '../../../design-system/icons';
import {useFocusedSelector, useRefresh, useSaveChange, useUndoableChange} from '../../../hooks';
import {selectIsOnline, useSession} from '../../../sync';
import {getToday, selectOwnFollowUpLeads} from '../../followUps';
import FollowUpRow from '../components/FollowUpRow';
import {useOpenLead} from '../hooks/useOpenLead';

const KEEP_SCROLL_OFFSET = {disabled: true};

/** Returns a heading `{group, count}` before the `{lead, isFirst, isLast}` items of each group. */
function listItems(leads, today) {
  return groupFollowUps(leads, today).flatMap(({group, leads: groupLeads}) => [
    {group, count: groupLeads.length},
    ...groupLeads.map((lead, index) => ({
      lead,
      isFirst: index === 0,
      isLast: index === groupLeads.length - 1,
    })),
  ]);
}

/** A sync pulls the events in which the member has follow-ups. `status`: loading, current or failed. */
function useFollowUpPull() {
  const session = useSession();
  const isOnline = useSelector(selectIsOnline);
  const [status, setStatus] = useState('loading');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    session.syncNow().then(isSuccess => setStatus(isSuccess ? 'current' : 'failed'));
  }, [session, isOnline, retryCount]);

  function retryPull() {
    setStatus('loading');
    setRetryCount(retryCount + 1);
  }

  return {status: isOnline ? status : 'failed', retryPull};
}

function NoFollowUps({status, onRetry}) {
  const {t} = useTranslation('followUps');
  if (status === 'loading') {
    return <SkeletonList rowCount={4} />;
  }
  return status === 'current' ? (
    <EmptyState
      tone="success"
      icon={CircleCheck}
      title={t('mine.emptyTitle')}
      message={t('mine.emptyMessage')}
    />
  ) : (
    <EmptyState
      tone="warning"
      icon={CloudOff}
      title={t('mine.unknownTitle')}
      message={t('mine.outdated')}
      action={{label: t('retry'), variant: 'secondary', onPress: onRetry}}
    />
  );
}

/** The open follow-ups that are assigned to the member, from all events. */
export default function MyFollowUpsScreen() {
  const {t} = useTranslation('followUps');
  const saveChange = useSaveChange();
  const saveUndoableChange = useUndoableChange();
  const openLead = useOpenLead();
  const {refreshControl} = useRefresh();
  const {status, retryPull} = useFollowUpPull();
  const leads = useFocusedSelector(selectOwnFollowUpLeads);
  const today = getToday();
  const items = useMemo(() => listItems(leads, today), [leads, today]);
  const header = <Header title={t('leads:filters.myFollowUps')} />;

  function completeFollowUp(lead) {
    const createChange = isFollowUpDone => ({
      op: 'lead.update',
      leadId: lead.id,
      version: lead.version,
      payload: {fields: {...getFollowUp(lead), isFollowUpDone}},
    });
    saveUndoableChange(createChange(true), t('mine.completed'), () =>
      saveChange(createChange(false)),
    );
  }

  function renderItem({item}) {
    if (item.lead) {
      return (
        <FollowUpRow {...item} today={today} onOpen={openLead} onComplete={completeFollowUp} />
      );
    }
    const color = item.group === 'overdue' ? 'danger' : 'textSecondary';
    return (
      <Text role="heading" variant="label" color={color} style={styles.heading}>
        {t(`mine.groups.${item.group}`)} · {item.count}
      </Text>
    );
  }

  if (leads.length === 0) {
    return (
      <Screen header={header} refreshControl={refreshControl}>
        <NoFollowUps status={status} onRetry={retryPull} />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false} isPadded={false}>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.lead?.id ?? item.group}
        getItemType={item => (item.lead ? 'row' : 'heading')}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          status === 'failed' ? (
            <Banner
              tone="warning"
              icon={CloudOff}
              message={t('mine.outdated')}
              onPress={retryPull}
            />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  heading: {paddingTop: spacing.md, paddingBottom: spacing.sm},
});
