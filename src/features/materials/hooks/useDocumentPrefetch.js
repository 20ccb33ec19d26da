import {useEffect} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {selectIsOnline, useSession} from '../../../sync';
import {
  CACHED_DOCUMENTS_PREFERENCE,
  selectCachedDocumentIds,
  selectDocumentMediaIds,
} from '../selectors';

export const PREFETCH_RETRY_DELAY_MS = 30_000;

async function cacheDocument(session, mediaId) {
  await session.loadMedia({id: mediaId, kind: 'document'});
  const state = session.store.getState();
  const cachedIds = selectCachedDocumentIds(state);
  if (!cachedIds.includes(mediaId)) {
    const currentIds = selectDocumentMediaIds(state);
    const ids = [...cachedIds, mediaId].filter(id => currentIds.includes(id));
    await session.savePreference(CACHED_DOCUMENTS_PREFERENCE, ids);
  }
}

/** Downloads the team's documents one at a time, which leaves bandwidth for leads and cards. */
export function useDocumentPrefetch() {
  const session = useSession();
  const isOnline = useSelector(selectIsOnline);
  const mediaIds = useSelector(selectDocumentMediaIds, shallowEqual);

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    let isCurrent = true;
    let retryTimer;

    async function cacheDocuments(ids) {
      const failedIds = [];
      for (const id of ids) {
        await cacheDocument(session, id).catch(() => failedIds.push(id));
        if (!isCurrent) {
          return;
        }
      }
      if (failedIds.length > 0) {
        retryTimer = setTimeout(() => cacheDocuments(failedIds), PREFETCH_RETRY_DELAY_MS);
      }
    }

    cacheDocuments(mediaIds);
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [session, isOnline, mediaIds]);
}
