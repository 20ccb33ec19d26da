import {useScrollToTop} from '@react-navigation/native';
import {memo, useCallback, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {EventNotice} from '../../../components';
import {Row, Screen, spacing} from '../../../design-system';
import {useCurrentTime, useRefresh} from '../../../hooks';
import {selectAreLeadsLoading, selectCurrentEvent} from '../../../sync';
import {AttendeeSearchButton} from '../../attendees';
import {OwnMailFailureBanner, TrialMailBanner} from '../../mail';
import {SyncBanner} from '../../syncStatus';
import DraftNotice from '../components/DraftNotice';
import LeadFilterBar from '../components/LeadFilterBar';
import LeadList from '../components/LeadList';
import LeadSearchBar from '../components/LeadSearchBar';
import LeadsHeader from '../components/LeadsHeader';
import LeadsPlaceholder from '../components/LeadsPlaceholder';
import LeadTiles, {findSelectedTile} from '../components/LeadTiles';
import LoadingRows from '../components/LoadingRows';
import NoMatchingLeads from '../components/NoMatchingLeads';
import {useVisibleLeads} from '../hooks/useVisibleLeads';
import {NO_FILTERS} from '../listQuery';
import {selectTileCounts, TILE_FILTERS} from '../listSelectors';
import SelectButton from '../multiSelection/SelectButton';
import SelectionActions from '../multiSelection/SelectionActions';
import SelectionHeader from '../multiSelection/SelectionHeader';
import {useMultiSelection} from '../multiSelection/useMultiSelection';

// The list header renders on every keystroke and filter change. This part skips that render.
const Notices = memo(function Notices() {
  const isLoading = useSelector(selectAreLeadsLoading);
  return (
    <>
      <SyncBanner />
      <EventNotice />
      <DraftNotice />
      <TrialMailBanner />
      {/* It would announce the failure of an older lead as new once that lead is loaded. */}
      {!isLoading && <OwnMailFailureBanner />}
    </>
  );
});

function EmptyResult({eventId, selectedTile, onShowAll}) {
  const count = useSelector(state => selectTileCounts(state, eventId)[selectedTile]);
  return <NoMatchingLeads completedTile={count === 0 && selectedTile} onShowAll={onShowAll} />;
}

function EventLeads({event, navigation, route}) {
  const {isRefreshing, refreshLeads, refreshControl} = useRefresh();
  const now = useCurrentTime();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sortOrder, setSortOrder] = useState('newest');
  const {leadCount, visibleLeads, search} = useVisibleLeads(event.id, {query, filters, sortOrder});
  const isLoading = useSelector(selectAreLeadsLoading);
  const selectedTile = findSelectedTile(filters);
  const selection = useMultiSelection();

  const resetList = useCallback(newFilters => {
    setQuery('');
    setFilters(newFilters);
    listRef.current?.scrollToTop();
  }, []);

  const changeSortOrder = useCallback(newSortOrder => {
    setSortOrder(newSortOrder);
    listRef.current?.scrollToTop();
  }, []);

  const requestedTile = route.params?.filter;
  useEffect(() => {
    if (requestedTile) {
      resetList(TILE_FILTERS[requestedTile]);
      navigation.setParams({filter: undefined});
    }
  }, [requestedTile, resetList, navigation]);

  const header = (
    <LeadsHeader
      event={event}
      now={now}
      sortOrder={sortOrder}
      onSortOrderChange={changeSortOrder}
    />
  );
  const tiles = <LeadTiles event={event} selectedName={selectedTile} onFiltersChange={resetList} />;

  if (leadCount === 0) {
    return (
      <Screen header={header} refreshControl={refreshControl}>
        <Notices />
        {/* Follow-ups from earlier events can be due before this one has a lead. */}
        <Row>
          <View style={styles.fill}>{tiles}</View>
          <AttendeeSearchButton />
        </Row>
        <LeadsPlaceholder eventId={event.id} isRetrying={isRefreshing} onRetry={refreshLeads} />
      </Screen>
    );
  }

  const selectionProps = selection.checkedIds && {eventId: event.id, selection, visibleLeads};
  return (
    <Screen
      header={selectionProps ? <SelectionHeader {...selectionProps} /> : header}
      footer={selectionProps && <SelectionActions {...selectionProps} />}
      isScrollable={false}
      isPadded={false}>
      <LeadList
        ref={listRef}
        eventId={event.id}
        leads={visibleLeads}
        search={search}
        now={now}
        isReviewList={filters.toReview}
        selection={selection}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View style={styles.controls}>
            <View style={styles.overview}>
              <Notices />
              <Row>
                <View style={styles.fill}>
                  <LeadSearchBar leadCount={leadCount} query={query} onChange={setQuery} />
                </View>
                {!selectionProps && <AttendeeSearchButton />}
                {!selectionProps && <SelectButton onPress={selection.startSelection} />}
              </Row>
              {tiles}
            </View>
            <LeadFilterBar eventId={event.id} filters={filters} onChange={setFilters} />
          </View>
        }
        ListFooterComponent={isLoading ? LoadingRows : null}
        ListEmptyComponent={
          isLoading ? null : (
            <EmptyResult
              eventId={event.id}
              selectedTile={selectedTile}
              onShowAll={() => resetList(NO_FILTERS)}
            />
          )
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
  controls: {gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs},
  fill: {flex: 1},
  overview: {gap: spacing.sm},
});
