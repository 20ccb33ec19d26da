import {setImmediate} from 'node:timers/promises';
import {expandLead} from '@fairjot/domain';
import {createNotFoundError} from '../../errors/HttpError.js';
import {Lead} from '../../models/index.js';
import {prepareQuery} from '../preparedQueries.js';
import {getTeamKey} from '../teamKeys.js';
import {decryptCompactLead, decryptLead} from './leadDocuments.js';

export const MAX_PAGE_LEAD_COUNT = 1000;
// A page ends with the lead that crosses this size.
export const MAX_PAGE_BYTES = 2 * 1024 * 1024;
// With the next page, a device then has three requests in flight.
const MAX_PREFETCH_CURSOR_COUNT = 2;
// Of the event loop. A request takes one turn per query, so each turn must be short.
const LEAD_COUNT_PER_TURN = 10;

// The limit is a subquery, which makes the planner read the index in order: with outdated
// statistics and a constant limit it sorts all remaining leads for every page.
function buildPageSql(eventIdSql, startSql) {
  return `SELECT * FROM (
            SELECT id, sequence_number, schema_version, document,
                   sum(octet_length(document)) OVER (ORDER BY sequence_number ROWS UNBOUNDED PRECEDING)
                     - octet_length(document) AS preceding_bytes
            FROM leads WHERE event_id = ${eventIdSql} AND sequence_number > ${startSql}
            ORDER BY sequence_number LIMIT (SELECT ${MAX_PAGE_LEAD_COUNT})
          ) AS candidates WHERE preceding_bytes < ${MAX_PAGE_BYTES}`;
}

// One statement, so that the event and its leads come from the same snapshot. A cursor ahead of
// the event's sequence number stems from a database state that a restore has replaced.
const queryPageRows = prepareQuery(
  'leadPage',
  `SELECT events.epoch, events.sequence_number AS "eventSequenceNumber", start.is_valid AS "isValid",
          page.id, page.sequence_number AS "sequenceNumber",
          page.schema_version AS "schemaVersion", page.document
   FROM events
   CROSS JOIN LATERAL (
     SELECT events.epoch::text = $3 AND events.sequence_number >= $4 AS is_valid
   ) AS start
   LEFT JOIN LATERAL (
     ${buildPageSql('events.id', 'CASE WHEN start.is_valid THEN $4 ELSE 0 END')}
   ) AS page ON true
   WHERE events.team_id = $1 AND events.id = $2
   ORDER BY page.sequence_number`,
);

const queryPageEnd = prepareQuery(
  'leadPageEnd',
  `SELECT max(sequence_number) AS "sequenceNumber" FROM (${buildPageSql('$1', '$2')}) AS page`,
);

function formatCursor(epoch, sequenceNumber) {
  return `${epoch}.${sequenceNumber}`;
}

function parseCursor(cursor) {
  const [epoch = '', sequenceNumber = 0] = cursor ? cursor.split('.') : [];
  return {epoch, sequenceNumber: Number(sequenceNumber)};
}

/**
 * Returns the cursors at which the pages after `lastRow` end, except that of the final page. A
 * device requests those pages at once, so the database, the API and the device work in parallel.
 */
async function listPrefetchCursors(eventId, lastRow) {
  const cursors = [];
  let {sequenceNumber} = lastRow;
  while (cursors.length < MAX_PREFETCH_CURSOR_COUNT) {
    [{sequenceNumber}] = await queryPageEnd(eventId, sequenceNumber);
    if (sequenceNumber === null || sequenceNumber >= lastRow.eventSequenceNumber) {
      break;
    }
    cursors.push(formatCursor(lastRow.epoch, sequenceNumber));
  }
  return cursors;
}

async function readEncryptedPage(teamId, eventId, since) {
  const start = parseCursor(since);
  const rows = await queryPageRows(teamId, eventId, start.epoch, start.sequenceNumber);
  if (rows.length === 0) {
    throw createNotFoundError('Event', eventId);
  }
  const {epoch, eventSequenceNumber, isValid, sequenceNumber} = rows.at(-1);
  const lastSequenceNumber = sequenceNumber ?? eventSequenceNumber;
  return {
    rows: rows.filter(row => row.id),
    cursor: formatCursor(epoch, lastSequenceNumber),
    hasMore: lastSequenceNumber < eventSequenceNumber,
    isReset: Boolean(since) && !isValid,
  };
}

/** Returns the compact leads and tombstones that changed after `since`, oldest change first. */
export async function readLeadPage(teamId, eventId, since) {
  const {rows, cursor, hasMore, isReset} = await readEncryptedPage(teamId, eventId, since);
  const teamKey = await getTeamKey(teamId);
  return {
    leads: rows.map(row => decryptCompactLead(teamKey, row)),
    cursor,
    prefetchCursors: hasMore ? await listPrefetchCursors(eventId, rows.at(-1)) : [],
    hasMore,
    isReset,
  };
}

/**
 * Yields the event's leads, without deleted leads and tombstones, in no fixed order. Their
 * `fieldWrites` are empty: only a write needs them, and they are the largest part of a typical lead.
 * The event loop runs after every few leads, so that a large event delays no other request.
 */
export async function* readEventLeads(teamId, eventId) {
  const teamKey = await getTeamKey(teamId);
  // A lead that changes during the iteration appears again on a later page.
  const yieldedLeadIds = new Set();
  let page = {hasMore: true};
  while (page.hasMore) {
    page = await readEncryptedPage(teamId, eventId, page.cursor);
    for (const [index, row] of page.rows.entries()) {
      if (index % LEAD_COUNT_PER_TURN === 0) {
        await setImmediate();
      }
      const {writers, ...compactLead} = decryptCompactLead(teamKey, row);
      const lead = expandLead(compactLead);
      if (!lead.erased && !lead.deleted && !yieldedLeadIds.has(lead.id)) {
        yieldedLeadIds.add(lead.id);
        yield lead;
      }
    }
  }
}

/** Returns the lead or tombstone, or null when the team has none with this id. */
export async function findLead(teamId, leadId, {transaction} = {}) {
  const attributes = ['id', 'schemaVersion', 'document'];
  const row = await Lead.findOne({attributes, where: {id: leadId, teamId}, raw: true, transaction});
  return row && decryptLead(await getTeamKey(teamId, {transaction}), row);
}
