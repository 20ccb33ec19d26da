import {v4 as createUuid} from 'uuid';

// Leads are stored in pages: one entry per lead makes a cold start slow, and one entry per event
// exceeds the device's entry size limit and is rewritten whole on every change.
const PAGE_KEY_PREFIX = 'leads:';
const FIRST_PAGES_KEY_PREFIX = 'firstPages:';
// Enough rows to fill the list on a tablet.
const FIRST_LEAD_COUNT = 20;
const MAX_PAGE_LEAD_COUNT = 50;
const MAX_PAGE_CHARACTERS = 256 * 1024;

export function isPageKey(key, eventId = '') {
  return key.startsWith(`${PAGE_KEY_PREFIX}${eventId}`);
}

/** The entry of this key lists the pages that hold the event's newest leads. */
export function getFirstPagesKey(eventId) {
  return `${FIRST_PAGES_KEY_PREFIX}${eventId}`;
}

function createPageKey(eventId) {
  return `${PAGE_KEY_PREFIX}${eventId}:${createUuid()}`;
}

/** Halves `leads` until each page fits `MAX_PAGE_CHARACTERS`. Returns `[key, leads]` pairs. */
function splitPage(key, leads) {
  if (leads.length === 1 || JSON.stringify(leads).length <= MAX_PAGE_CHARACTERS) {
    return [[key, leads]];
  }
  const middleIndex = Math.ceil(leads.length / 2);
  return [
    ...splitPage(key, leads.slice(0, middleIndex)),
    ...splitPage(createPageKey(leads[0].eventId), leads.slice(middleIndex)),
  ];
}

const compareNewestFirst = (first, second) => second.time - first.time;

/** Returns `{key, time}` for each lead of the page that the list shows, newest first. */
function listCaptureTimes(key, leads) {
  return leads
    .filter(lead => !lead.erased && !lead.deleted)
    .map(lead => ({key, time: Date.parse(lead.createdAt)}))
    .sort(compareNewestFirst);
}

// A page keeps its identity until it is rewritten.
const captureTimesByPage = new WeakMap();

function findFirstPageKeys(pages) {
  const timesOfPages = pages.map(([key, leads]) => {
    if (!captureTimesByPage.has(leads)) {
      captureTimesByPage.set(leads, listCaptureTimes(key, leads).slice(0, FIRST_LEAD_COUNT));
    }
    return captureTimesByPage.get(leads);
  });
  // The newest N leads lie in the N pages whose newest lead is newest.
  const newestTimes = timesOfPages
    .filter(times => times.length > 0)
    .sort((first, second) => compareNewestFirst(first[0], second[0]))
    .slice(0, FIRST_LEAD_COUNT)
    .flat()
    .sort(compareNewestFirst)
    .slice(0, FIRST_LEAD_COUNT);
  return [...new Set(newestTimes.map(({key}) => key))];
}

/** Tracks which storage entry holds which compact lead. */
export function createLeadPageIndex() {
  const leadsByPageKey = new Map();
  const pageKeysByLeadId = new Map();

  function findAppendablePageKey(eventId) {
    for (const [key, leads] of leadsByPageKey) {
      if (leads.length < MAX_PAGE_LEAD_COUNT && isPageKey(key, eventId)) {
        return key;
      }
    }
    return createPageKey(eventId);
  }

  return {
    getEventIds: () => Array.from(leadsByPageKey.values(), ([lead]) => lead.eventId),

    /** Records `pages`, an object of lead lists by key, as stored. */
    recordPages(pages) {
      for (const [key, leads] of Object.entries(pages)) {
        leadsByPageKey.set(key, leads);
        leads.forEach(lead => pageKeysByLeadId.set(lead.id, key));
      }
    },

    /** Returns the `getFirstPagesKey` entries to write together with `changedPages`. */
    getFirstPagesEntries(changedPages) {
      const pages = [...new Map([...leadsByPageKey, ...Object.entries(changedPages)])];
      const eventIds = new Set(Object.values(changedPages).map(([lead]) => lead.eventId));
      return Object.fromEntries(
        Array.from(eventIds, eventId => [
          getFirstPagesKey(eventId),
          findFirstPageKeys(pages.filter(([, [lead]]) => lead.eventId === eventId)),
        ]),
      );
    },

    /** Returns the pages to write so that `changedLeads`, which have distinct ids, are stored. */
    getChangedPages(changedLeads) {
      const pages = new Map();
      const appendableKeysByEventId = new Map();
      const getPage = key => {
        if (!pages.has(key)) {
          pages.set(key, new Map(leadsByPageKey.get(key)?.map(lead => [lead.id, lead])));
        }
        return pages.get(key);
      };
      const getAppendableKey = eventId => {
        const key = appendableKeysByEventId.get(eventId) ?? findAppendablePageKey(eventId);
        const appendableKey =
          getPage(key).size < MAX_PAGE_LEAD_COUNT ? key : createPageKey(eventId);
        appendableKeysByEventId.set(eventId, appendableKey);
        return appendableKey;
      };

      for (const lead of changedLeads) {
        getPage(pageKeysByLeadId.get(lead.id) ?? getAppendableKey(lead.eventId)).set(lead.id, lead);
      }
      return Object.fromEntries(
        [...pages].flatMap(([key, leadsById]) => splitPage(key, [...leadsById.values()])),
      );
    },
  };
}
