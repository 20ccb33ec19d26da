function startPrefetch(fetchPage, cursor) {
  const request = fetchPage(cursor);
  // A failure surfaces when the page is awaited, and is irrelevant if the page is discarded.
  request.catch(() => {});
  return request;
}

/** Returns the requests for the pages after `page` by cursor. It reuses those that are running. */
function prefetchNextPages(page, runningRequests, fetchPage) {
  const cursors = page.hasMore ? [page.cursor, ...page.prefetchCursors] : [];
  return new Map(
    cursors.map(cursor => [
      cursor,
      runningRequests.get(cursor) ?? startPrefetch(fetchPage, cursor),
    ]),
  );
}

/**
 * Passes the pages after the cursor `since` to `storePage`, in order. The following pages
 * download meanwhile. One is used only if it starts at the cursor of the page before it.
 */
export async function pullPages({since, fetchPage, storePage}) {
  let cursor = since;
  let prefetchesByCursor = new Map();
  let isComplete = false;
  while (!isComplete) {
    const prefetch = prefetchesByCursor.get(cursor);
    const page = await (prefetch ?? fetchPage(cursor));
    prefetchesByCursor = prefetchNextPages(page, prefetchesByCursor, fetchPage);
    await storePage(page);
    cursor = page.cursor;
    // A prefetched page can be older than the page before it, so it cannot prove the end.
    isComplete = !page.hasMore && !prefetch;
  }
}
