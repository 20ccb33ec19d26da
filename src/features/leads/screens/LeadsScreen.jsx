import {useScrollToTop} from '@react-navigation/native';
import {memo, useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {EventNotice} from '../../../components';
import {Screen, SearchBar, spacing} from '../../../design-system';
import {useCurrentTime, useFocusedSelector, useRefresh} from '../../../hooks';
import {useFormatters} from '../../../i18n';
import {selectCurrentEvent, selectEventLeads} from '../../../sync';
import {OwnMailFailureBanner} from '../../mail';
import {SyncBanner} from '../../syncStatus';
import {OwnTargetCard} from '../../team';
import LeadFilterBar from '../components/LeadFilterBar';
import LeadList from '../components/LeadList';
import LeadsHeader from '../components/LeadsHeader';
import LeadsPlaceholder from '../components/LeadsPlaceholder';
import NoMatchingLeads from '../components/NoMatchingLeads';
import {useVisibleLeads} from '../hooks/useVisibleLeads';
import {NO_FILTERS} from '../listQuery';

// The list header renders on every keystroke and filter change. These parts skip that render.
const StatusCards = memo(function StatusCards() {
  return (
    <>
      <SyncBanner />
      <EventNotice />
      <OwnMailFailureBanner />
      <OwnTargetCard />
    </>
  );
});

const LeadSearchBar = memo(function LeadSearchBar({leadCount, query, onChange}) {
  const {t} = useTranslation('leads');
  const {formatNumber} = useFormatters();
  return (
    <SearchBar
      label={t('list.search')}
      placeholder={t('list.searchPlaceholder', {
        count: leadCount,
        formattedCount: formatNumber(leadCount),
      })}
      value={query}
      onChangeText={onChange}
    />
  );
});

function EventLeads({event, navigation, route}) {
  const {isRefreshing, refreshLeads, refreshControl} = useRefresh();
  const now = useCurrentTime();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sortOrder, setSortOrder] = useState('newest');
  const leads = useFocusedSelector(state => selectEventLeads(state, event.id));
  const unreviewedCount = useMemo(() => leads.filter(lead => !lead.isReviewed).length, [leads]);
  const visibleLeads = useVisibleLeads(leads, {query, filters, sortOrder});

  const resetList = useCallback(newFilters => {
    setQuery('');
    setFilters(newFilters);
    listRef.current?.scrollToTop();
  }, []);

  const changeSortOrder = useCallback(newSortOrder => {
    setSortOrder(newSortOrder);
    listRef.current?.scrollToTop();
  }, []);

  const requestedFilter = route.params?.filter;
  useEffect(() => {
    if (requestedFilter) {
      resetList({...NO_FILTERS, [requestedFilter]: true});
      navigation.setParams({filter: undefined});
    }
  }, [requestedFilter, resetList, navigation]);

  const header = (
    <LeadsHeader
      event={event}
      now={now}
      sortOrder={sortOrder}
      onSortOrderChange={changeSortOrder}
    />
  );

  if (leads.length === 0) {
    return (
      <Screen header={header} refreshControl={refreshControl}>
        <SyncBanner />
        <EventNotice />
        <LeadsPlaceholder eventId={event.id} isRetrying={isRefreshing} onRetry={refreshLeads} />
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false} isPadded={false}>
      <LeadList
        ref={listRef}
        leads={visibleLeads}
        now={now}
        isReviewList={filters.toReview}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View style={styles.controls}>
            <StatusCards />
            <View style={styles.search}>
              <LeadSearchBar leadCount={leads.length} query={query} onChange={setQuery} />
              <LeadFilterBar
                filters={filters}
                unreviewedCount={unreviewedCount}
                onChange={setFilters}
              />
            </View>
          </View>
        }
        ListEmptyComponent={
          <NoMatchingLeads
            isReviewDone={filters.toReview && unreviewedCount === 0}
            onShowAll={() => resetList(NO_FILTERS)}
          />
        }
      />
    </Screen>
  );
}

export default function LeadsScreen(props) {
  const event = useSelector(selectCurrentEvent);
  // The key resets the search and the filters when the event changes.
  return event && <EventLeads key={event.id} event={event} {...props} />;
}

const styles = StyleSheet.create({
  controls: {gap: 10, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  search: {gap: 6, paddingBottom: spacing.xxs},
});
