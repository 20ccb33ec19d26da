import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useSession} from './SessionContext';
import {selectIsOnline} from './state/outboxSelectors';
import {selectEventQuestions, selectIsGuideMissing} from './state/teamSelectors';

/**
 * Returns an event's guide, and loads it if the event is a past one. `isMissing` is true while this
 * device has never loaded it, and `error` then says why loading failed.
 */
export function useEventGuide(eventId) {
  const session = useSession();
  const isOnline = useSelector(selectIsOnline);
  const questions = useSelector(state => selectEventQuestions(state, eventId));
  const isMissing = useSelector(state => selectIsGuideMissing(state, eventId));
  const [failure, setFailure] = useState(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    session.loadEvent(eventId).catch(error => setFailure({eventId, retryCount, error}));
  }, [session, eventId, isOnline, retryCount]);

  const isFailureCurrent = failure?.eventId === eventId && failure.retryCount === retryCount;
  return {
    questions,
    isMissing,
    error: isMissing && isFailureCurrent ? failure.error : null,
    retryLoading: () => setRetryCount(count => count + 1),
  };
}
