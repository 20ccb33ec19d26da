import {useEffect, useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectCriteria, selectMemberId} from '../../../sync';
import {filterLeads, getCachedSearchText, searchLeads, sortLeads} from '../listQuery';

const INDEX_CHUNK_SIZE = 250;
const INDEX_CHUNK_DELAY_MS = 20;

/** Builds the search texts in short tasks, so that the first keystroke does not build them all. */
function useSearchIndexing(leads) {
  useEffect(() => {
    let timer;
    function scheduleChunk(startIndex) {
      if (startIndex < leads.length) {
        timer = setTimeout(() => {
          leads.slice(startIndex, startIndex + INDEX_CHUNK_SIZE).forEach(getCachedSearchText);
          scheduleChunk(startIndex + INDEX_CHUNK_SIZE);
        }, INDEX_CHUNK_DELAY_MS);
      }
    }
    scheduleChunk(0);
    return () => clearTimeout(timer);
  }, [leads]);
}

/** Sorts, filters and searches `leads`. A keystroke repeats only the last step. */
export function useVisibleLeads(leads, {query, filters, sortOrder}) {
  const memberId = useSelector(selectMemberId);
  const criteria = useSelector(selectCriteria);
  useSearchIndexing(leads);

  const sortedLeads = useMemo(
    () => sortLeads(leads, sortOrder, criteria),
    [leads, sortOrder, criteria],
  );
  const filteredLeads = useMemo(
    () => filterLeads(sortedLeads, filters, {memberId, criteria}),
    [sortedLeads, filters, memberId, criteria],
  );
  return useMemo(() => searchLeads(filteredLeads, query), [filteredLeads, query]);
}
