import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectEvents, selectIsOnline, useSession} from '../../../sync';

/** @typedef {import('../../../api/schema').components['schemas']['Encounter']} Encounter */

/**
 * Asks the server at which other events the team has met the lead's address. The result is empty
 * until it answers, and a failed request is repeated when the connection returns.
 * @returns {(Encounter & {eventName: string})[]}
 */
export function useEncounters({email, eventId}) {
  const {api} = useSession();
  const isOnline = useSelector(selectIsOnline);
  const events = useSelector(selectEvents);
  const [result, setResult] = useState(null);
  const isLoaded = result?.email === email && result.eventId === eventId;
  const shouldLoad = email !== '' && events.length > 1 && isOnline && !isLoaded;

  useEffect(() => {
    if (!shouldLoad) {
      return undefined;
    }
    let isCurrent = true;
    api.post('/encounter-search', {email, eventId}).then(
      ({data}) => isCurrent && setResult({email, eventId, encounters: data.encounters}),
      // The lead is complete without this hint, and the sync status reports a failing server.
      () => {},
    );
    return () => {
      isCurrent = false;
    };
  }, [api, email, eventId, shouldLoad]);

  return (isLoaded ? result.encounters : []).flatMap(encounter => {
    const event = events.find(({id}) => id === encounter.eventId);
    return event ? {...encounter, eventName: event.name} : [];
  });
}
