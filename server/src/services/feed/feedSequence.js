// The feed orders a team's leads by `feed_number`. The lead writer only clears it, and so never
// waits for a lock of the whole team. A feed request numbers the cleared leads under the lock of the
// team's `feeds` row, which makes the numbers commit in ascending order: a cursor skips none.
import {listLeadAddresses} from '@fairjot/domain';
import {selectRows, sequelize} from '../../config/database.js';
import {decryptLead} from '../leads/leadDocuments.js';
import {MAX_PAGE_BYTES} from '../leads/leadReader.js';
import {lockEvents, selectLeadRows} from '../leads/leadRows.js';
import {hashAddress} from '../mail/optOuts.js';
import {getTeamKey} from '../teamKeys.js';

const MAX_FEED_PAGE_LEAD_COUNT = 200;

// A subquery as the limit makes the planner read the index in order, even with outdated statistics.
const PAGE_LIMIT_SQL = `LIMIT (SELECT ${MAX_FEED_PAGE_LEAD_COUNT})`;

/** Returns the first leads and tombstones of `rows`, up to the one that crosses the page size. */
async function loadLeads(teamId, rows, transaction) {
  const teamKey = await getTeamKey(teamId, {transaction});
  const query = {leadIds: rows.map(row => row.id), requiredIds: [], maxBytes: MAX_PAGE_BYTES};
  return (await selectLeadRows(query, transaction))
    .filter(row => row.document)
    .map(row => decryptLead(teamKey, row));
}

/** Returns a Map from each address of the leads to its hash. */
export async function hashLeadAddresses(teamId, leads, transaction) {
  const hashesByAddress = new Map();
  for (const address of leads.filter(lead => !lead.erased).flatMap(listLeadAddresses)) {
    hashesByAddress.set(address, await hashAddress(teamId, address, {transaction}));
  }
  return hashesByAddress;
}

async function lockFeed(teamId, transaction) {
  const [feed] = await selectRows(
    `INSERT INTO feeds (team_id) VALUES ($1)
     ON CONFLICT (team_id) DO UPDATE SET team_id = excluded.team_id
     RETURNING epoch, sequence_number AS "sequenceNumber"`,
    [teamId],
    transaction,
  );
  return {...feed, sequenceNumber: Number(feed.sequenceNumber)};
}

/** An opt-out writes no lead, yet changes the consent of each lead that has or had its address. */
async function clearOptedOutLeads(teamId, transaction) {
  const optOuts = await selectRows(
    `UPDATE mail_opt_outs SET is_in_feed = true WHERE team_id = $1 AND NOT is_in_feed
     RETURNING address_hash AS hash`,
    [teamId],
    transaction,
  );
  if (optOuts.length === 0) {
    return;
  }
  // A hash is another one in each team.
  const rows = await selectRows(
    'SELECT id FROM leads WHERE feed_address_hashes && $1::text[]',
    [optOuts.map(({hash}) => hash)],
    transaction,
  );
  const leadIds = rows.map(row => row.id);
  // The writer locks the events before the leads, and the same order prevents a deadlock.
  await lockEvents({teamId, leadIds, eventIds: []}, transaction);
  await sequelize.query(
    'UPDATE leads SET feed_number = NULL, feed_address_hashes = NULL WHERE id = ANY($1::uuid[])',
    {bind: [leadIds], transaction},
  );
}

async function saveFeedNumbers(teamId, leads, lastNumber, transaction) {
  const hashesByAddress = await hashLeadAddresses(teamId, leads, transaction);
  const entries = leads.map((lead, index) => ({
    id: lead.id,
    number: lastNumber + index + 1,
    hashes: lead.erased ? null : listLeadAddresses(lead).map(item => hashesByAddress.get(item)),
  }));
  await sequelize.query(
    `WITH updated_feed AS (UPDATE feeds SET sequence_number = $2 WHERE team_id = $1)
     UPDATE leads SET feed_number = entry.number, feed_address_hashes = entry.hashes
     FROM json_to_recordset($3) AS entry (id uuid, number bigint, hashes text[])
     WHERE leads.id = ANY($4::uuid[]) AND leads.id = entry.id`,
    {
      bind: [teamId, lastNumber + leads.length, JSON.stringify(entries), leads.map(({id}) => id)],
      transaction,
    },
  );
}

/**
 * Numbers up to one page of changed leads. One that is being written waits for a later request.
 * @returns {Promise<{epoch: string, sequenceNumber: number, hasPendingLeads: boolean}>}
 */
export function advanceFeed(teamId) {
  return sequelize.transaction(async transaction => {
    const {epoch, sequenceNumber} = await lockFeed(teamId, transaction);
    await clearOptedOutLeads(teamId, transaction);
    const rows = await selectRows(
      `SELECT id FROM leads WHERE team_id = $1 AND feed_number IS NULL
       ORDER BY updated_at ${PAGE_LIMIT_SQL} FOR NO KEY UPDATE SKIP LOCKED`,
      [teamId],
      transaction,
    );
    const leads = await loadLeads(teamId, rows, transaction);
    if (leads.length > 0) {
      await saveFeedNumbers(teamId, leads, sequenceNumber, transaction);
    }
    const hasPendingLeads = rows.length === MAX_FEED_PAGE_LEAD_COUNT || leads.length < rows.length;
    return {epoch, sequenceNumber: sequenceNumber + leads.length, hasPendingLeads};
  });
}

/** Returns one page of the leads and tombstones after `startNumber`, and the number that ends it. */
export async function readNumberedLeads(teamId, startNumber) {
  const rows = await selectRows(
    `SELECT id, feed_number AS number FROM leads WHERE team_id = $1 AND feed_number > $2
     ORDER BY feed_number ${PAGE_LIMIT_SQL}`,
    [teamId, startNumber],
  );
  const leads = await loadLeads(teamId, rows);
  return {
    leads,
    endNumber: leads.length > 0 ? Number(rows[leads.length - 1].number) : startNumber,
    isPageFull: rows.length === MAX_FEED_PAGE_LEAD_COUNT || leads.length < rows.length,
  };
}

/** After a backup restore the numbers repeat, so every earlier cursor must be refused. */
export async function changeFeedEpoch(teamId, transaction) {
  await sequelize.query('UPDATE feeds SET epoch = gen_random_uuid() WHERE team_id = $1', {
    bind: [teamId],
    transaction,
  });
}
