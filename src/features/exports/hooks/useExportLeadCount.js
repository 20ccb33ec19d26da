import {matchesExportFilter} from '@fairjot/domain';
import {useEffect, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {
  selectCriteria,
  selectEventLeads,
  selectIsEventPulled,
  selectIsOnline,
  useSession,
} from '../../../sync';

/**
 * Counts the leads that an export would hold, and pulls the event so that the count is current.
 * `leadCount` is null until this device has the event's leads.
 */
export function useExportLeadCount({eventId, filter, minScore}) {
  const session = useSession();
  const isOnline = useSelector(selectIsOnline);
  const isPulled = useSelector(state => selectIsEventPulled(state, eventId));
  const leads = useSelector(state => selectEventLeads(state, eventId));
  const criteria = useSelector(selectCriteria);
  const [failedEventId, setFailedEventId] = useState(null);
  const hasPullFailed = failedEventId === eventId;

  useEffect(() => {
    if (isOnline && !hasPullFailed) {
      session.pullEvent(eventId).then(isSuccess => !isSuccess && setFailedEventId(eventId));
    }
  }, [session, eventId, isOnline, hasPullFailed]);

  const matchCount = useMemo(
    () => leads.filter(lead => matchesExportFilter(lead, {filter, minScore}, criteria)).length,
    [leads, filter, minScore, criteria],
  );
  return {
    leadCount: isPulled ? matchCount : null,
    hasCountFailed: !isPulled && hasPullFailed,
    retryCount: () => setFailedEventId(null),
  };
}
