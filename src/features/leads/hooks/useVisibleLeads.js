import {createLeadFilter, createLeadSearch, hasActiveFilter} from '@fairjot/domain';
import {useEffect, useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useFocusedSelector} from '../../../hooks';
import {selectEventLeads} from '../../../sync';
import {getToday} from '../../followUps';
import {searchLeads, sortLeads} from '../listQuery';
import {selectFilterContext, selectSearchTextGetter} from '../listSelectors';

const INDEX_CHUNK_SIZE = 100;
const INDEX_CHUNK_DELAY_MS = 10;

/** Builds the search texts in short tasks, so that the first keystroke does not build them all. */
function useSearchIndexing(leads, getSearchTexts) {
  useEffect(() => {
    let timer;
    function scheduleChunk(startIndex) {
      if (startIndex < leads.length) {
        timer = setTimeout(() => {
          leads.slice(startIndex, startIndex + INDEX_CHUNK_SIZE).forEach(getSearchTexts);
          scheduleChunk(startIndex + INDEX_CHUNK_SIZE);
        }, INDEX_CHUNK_DELAY_MS);
      }
    }
    scheduleChunk(0);
    return () => clearTimeout(timer);
  }, [leads, getSearchTexts]);
}

/**
 * Sorts, filters and searches the event's leads. A keystroke repeats only the last step.
 * `search` is null without a query.
 */
export function useVisibleLeads(eventId, {query, filters, sortOrder}) {
  const leads = useFocusedSelector(state => selectEventLeads(state, eventId));
  const context = useSelector(state => selectFilterContext(state, eventId));
  const getSearchTexts = useSelector(state => selectSearchTextGetter(state, eventId));
  const today = filters.followUp && getToday();
  useSearchIndexing(leads, getSearchTexts);

  const sortedLeads = useMemo(
    () => sortLeads(leads, sortOrder, context.criteria),
    [leads, sortOrder, context],
  );
  const filteredLeads = useMemo(
    () =>
      hasActiveFilter(filters)
        ? sortedLeads.filter(createLeadFilter(filters, {...context, today}))
        : sortedLeads,
    [sortedLeads, filters, context, today],
  );
  const search = useMemo(() => (query.trim() === '' ? null : createLeadSearch(query)), [query]);
  const visibleLeads = useMemo(
    () => (search ? searchLeads(filteredLeads, search, getSearchTexts) : filteredLeads),
    [filteredLeads, search, getSearchTexts],
  );
  return {leadCount: leads.length, filteredCount: filteredLeads.length, visibleLeads, search};
}
