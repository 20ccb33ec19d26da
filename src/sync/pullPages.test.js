import {pullPages} from './pullPages';

const PAGES_BY_CURSOR = {
  start: {cursor: 'a', prefetchCursors: ['b'], hasMore: true},
  a: {cursor: 'b', prefetchCursors: [], hasMore: true},
  b: {cursor: 'c', prefetchCursors: [], hasMore: false},
  c: {cursor: 'c', prefetchCursors: [], hasMore: false},
};

/** Returns the steps in order. An Error in `pagesByCursor` fails the request for that cursor. */
async function recordPull(pagesByCursor, since = 'start') {
  const steps = [];
  await pullPages({
    since,
    async fetchPage(cursor) {
      steps.push(`fetch ${cursor}`);
      if (pagesByCursor[cursor] instanceof Error) {
        throw pagesByCursor[cursor];
      }
      return {...pagesByCursor[cursor], since: cursor};
    },
    storePage: page => steps.push(`store ${page.since}`),
  });
  return steps;
}

test('makes one request for a single page', async () => {
  expect(await recordPull(PAGES_BY_CURSOR, 'b')).toEqual(['fetch b', 'store b']);
});

test('requests the following pages before it stores the first', async () => {
  const steps = await recordPull(PAGES_BY_CURSOR);

  expect(steps.slice(0, 4)).toEqual(['fetch start', 'fetch a', 'fetch b', 'store start']);
});

test('confirms the end with a new request after the prefetched pages', async () => {
  const steps = await recordPull(PAGES_BY_CURSOR);

  expect(steps.slice(4)).toEqual(['store a', 'store b', 'fetch c', 'store c']);
});

test('discards a prefetched page that does not continue the page before it', async () => {
  const steps = await recordPull({...PAGES_BY_CURSOR, a: {...PAGES_BY_CURSOR.a, cursor: 'c'}});

  expect(steps).not.toContain('store b');
});

test('rejects when a required prefetch has failed', async () => {
  await expect(recordPull({...PAGES_BY_CURSOR, b: new Error('Timeout')})).rejects.toThrow(
    'Timeout',
  );
});
