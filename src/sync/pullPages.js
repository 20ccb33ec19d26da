function startPrefetch(fetchPage, cursor) {
  const request = fetchPage(cursor);
  // A failure surfaces when the page is awaited, and is irrelevant if the page is discarded.
  request.catch(() => {});
  return request;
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
    const nextCursors = page.hasMore ? [page.cursor, ...page.prefetchCursors] : [];
    prefetchesByCursor = new Map(
      nextCursors.map(nextCursor => [
        nextCursor,
        prefetchesByCursor.get(nextCursor) ?? startPrefetch(fetchPage, nextCursor),
      ]),
    );
    await storePage(page);
    cursor = page.cursor;
    // A prefetched page can be older than the page before it, so it cannot prove the end.
    isComplete = !page.hasMore && !prefetch;
  }
}
