import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  EmptyState,
  ErrorState,
  Header,
  Screen,
  SkeletonList,
  spacing,
  Text,
} from '../../../design-system';
import {SearchX} from '../../../design-system/icons';
import {useCurrentTime, useRefresh} from '../../../hooks';
import {useErrorMessage} from '../../../i18n';
import {
  selectCurrentEventId,
  selectEventById,
  selectIsEventPulled,
  selectIsOnline,
  useEventGuide,
  useSession,
} from '../../../sync';
import LeadList from '../components/LeadList';
import LeadSearchBar from '../components/LeadSearchBar';
import LeadsPlaceholder from '../components/LeadsPlaceholder';
import NoMatchingLeads from '../components/NoMatchingLeads';
import SortButton from '../components/SortButton';
import {useVisibleLeads} from '../hooks/useVisibleLeads';
import SelectButton from '../multiSelection/SelectButton';
import SelectionActions from '../multiSelection/SelectionActions';
import SelectionHeader from '../multiSelection/SelectionHeader';
import {useMultiSelection} from '../multiSelection/useMultiSelection';

function ResultsScreen({title, eventId, filters}) {
  const {t} = useTranslation('leads');
  const {refreshControl} = useRefresh();
  const now = useCurrentTime();
  const [query, setQuery] = useState('');
  const [sortOrder, setSortOrder] = useState('newest');
  const selection = useMultiSelection();
  const eventName = useSelector(state => selectEventById(state, eventId)?.name);
  const {filteredCount, visibleLeads, search} = useVisibleLeads(eventId, {
    query,
    filters,
    sortOrder,
  });

  if (filteredCount === 0) {
    return (
      <Screen header={<Header title={title} />}>
        <EmptyState icon={SearchX} title={t('list.noResultsTitle')} message={eventName} />
      </Screen>
    );
  }

  const selectionProps = selection.checkedIds && {eventId, selection, visibleLeads};
  const actions = (
    <>
      <SelectButton onPress={selection.startSelection} />
      <SortButton sortOrder={sortOrder} onChange={setSortOrder} />
    </>
  );
  return (
    <Screen
      header={
        selectionProps ? (
          <SelectionHeader {...selectionProps} />
        ) : (
          <Header title={title} actions={actions} />
        )
      }
      footer={selectionProps && <SelectionActions {...selectionProps} />}
      isScrollable={false}
      isPadded={false}>
      <LeadList
        // The key returns to the first row when the order changes.
        key={sortOrder}
        eventId={eventId}
        leads={visibleLeads}
        search={search}
        now={now}
        selection={selection}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View style={styles.controls}>
            <LeadSearchBar leadCount={filteredCount} query={query} onChange={setQuery} />
            <Text variant="label" color="textSecondary" numberOfLines={1}>
              {eventName}
            </Text>
          </View>
        }
        ListEmptyComponent={<NoMatchingLeads onShowAll={() => setQuery('')} />}
      />
    </Screen>
  );
}

/** The leads behind a figure. Showing another event does not change the current one. */
export default function FilteredLeadsScreen({route}) {
  const {title, filters} = route.params;
  const session = useSession();
  const getErrorMessage = useErrorMessage();
  const eventId = useSelector(state => route.params.eventId ?? selectCurrentEventId(state));
  const isPulled = useSelector(state => selectIsEventPulled(state, eventId));
  const isOnline = useSelector(selectIsOnline);
  const guide = useEventGuide(eventId);

  useEffect(() => {
    session.pullEvent(eventId);
  }, [session, eventId, isOnline]);

  if (!isPulled || guide.isMissing) {
    const guideState = guide.error ? (
      <ErrorState message={getErrorMessage(guide.error)} onRetry={guide.retryLoading} />
    ) : (
      <SkeletonList rowCount={6} />
    );
    return (
      <Screen header={<Header title={title} />}>
        {isPulled ? (
          guideState
        ) : (
          <LeadsPlaceholder
            eventId={eventId}
            canCapture={false}
            onRetry={() => session.pullEvent(eventId)}
          />
        )}
      </Screen>
    );
  }

  return <ResultsScreen title={title} eventId={eventId} filters={filters} />;
}

const styles = StyleSheet.create({
  controls: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
