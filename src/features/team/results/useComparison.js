import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useFocusedSelector} from '../../../hooks';
import {selectAreLeadsLoading, selectIsOnline, useSession} from '../../../sync';
import {selectComparison, selectEarlierEvents} from './selectors';

/** Loads the leads of the chosen earlier event, which is the most recent one at first. */
export function useComparison() {
  const session = useSession();
  const isOnline = useSelector(selectIsOnline);
  const areLeadsLoading = useSelector(selectAreLeadsLoading);
  const events = useSelector(selectEarlierEvents);
  const [chosenEventId, chooseEvent] = useState(null);
  const [retryCount, setRetryCount] = useState(0);
  const [finishedPullKey, setFinishedPullKey] = useState(null);
  const event = events.find(({id}) => id === chosenEventId) ?? events[0];
  const eventId = event?.id;
  const summary = useFocusedSelector(state => selectComparison(state, eventId));
  const pullKey = `${eventId} ${isOnline} ${retryCount}`;

  useEffect(() => {
    let isCurrent = true;
    if (eventId) {
      session.pullEvent(eventId).then(() => isCurrent && setFinishedPullKey(pullKey));
    }
    return () => {
      isCurrent = false;
    };
  }, [session, eventId, pullKey]);

  return {
    events,
    event,
    summary,
    isLoading: areLeadsLoading || (isOnline && finishedPullKey !== pullKey),
    chooseEvent,
    retryLoading: () => setRetryCount(count => count + 1),
  };
}
