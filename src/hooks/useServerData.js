import {useCallback, useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectIsOnline, useSession} from '../sync';

/**
 * Loads data that the device does not store, and again when the connection changes. `data` is null
 * until `loadData(api)` first resolves, and stays during a reload. `loadData` must be stable.
 */
export function useServerData(loadData) {
  const {api} = useSession();
  const isOnline = useSelector(selectIsOnline);
  const [state, setState] = useState({data: null, error: null});
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    loadData(api).then(
      data => isCurrent && setState({data, error: null}),
      error => isCurrent && setState(({data}) => ({data, error})),
    );
    return () => {
      isCurrent = false;
    };
  }, [api, loadData, isOnline, reloadCount]);

  const reload = useCallback(() => {
    setState(({data}) => ({data, error: null}));
    setReloadCount(count => count + 1);
  }, []);

  return {...state, reload};
}
