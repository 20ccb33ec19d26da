// `lead_addresses` holds the HMAC of each lead's current address, so that a lookup decrypts only
// the matches. An erased or merged-away lead has no row.
import {QueryTypes} from 'sequelize';
import {sequelize} from '../../config/database.js';
import {hashAddress} from '../mail/optOuts.js';
import {getTeamKey} from '../teamKeys.js';
import {decryptLead} from './leadDocuments.js';

const MAX_EVENT_COUNT = 10;

const getIndexedAddress = lead => (lead && !lead.erased ? lead.email : '');

/** `changes` is a list of `{before, after}` whose lead rows are already written. */
export async function updateAddressIndex({teamId, changes, transaction}) {
  const leads = changes
    .filter(({before, after}) => getIndexedAddress(before) !== getIndexedAddress(after))
    .map(({after}) => after);
  if (leads.length === 0) {
    return;
  }
  const hashes = [];
  for (const address of leads.map(getIndexedAddress)) {
    hashes.push(address ? await hashAddress(teamId, address, {transaction}) : null);
  }
  await sequelize.query(
    `WITH changed AS (SELECT * FROM unnest($1::uuid[], $2::text[]) AS entry (id, hash)),
       removed AS (DELETE FROM lead_addresses USING changed WHERE lead_id = id AND hash IS NULL)
     INSERT INTO lead_addresses (lead_id, address_hash)
     SELECT id, hash FROM changed WHERE hash IS NOT NULL
     ON CONFLICT (lead_id) DO UPDATE SET address_hash = excluded.address_hash`,
    {bind: [leads.map(lead => lead.id), hashes], transaction},
  );
}

export async function listLeadIdsOfAddress(teamId, addressHash) {
  const rows = await sequelize.query(
    `SELECT id FROM lead_addresses JOIN leads ON id = lead_id
     WHERE address_hash = $1 AND team_id = $2`,
    {bind: [addressHash, teamId], type: QueryTypes.SELECT},
  );
  return rows.map(row => row.id);
}

/** Returns one capture of `address` per event other than `eventId`, the latest event first. */
export async function findEncounters(teamId, {address, eventId}) {
  const rows = await sequelize.query(
    `SELECT DISTINCT ON (events.start_date, events.id)
            leads.id, schema_version AS "schemaVersion", document
     FROM lead_addresses JOIN leads ON leads.id = lead_id JOIN events ON events.id = event_id
     WHERE address_hash = $1 AND leads.team_id = $2 AND event_id <> $3 AND deleted_at IS NULL
     ORDER BY events.start_date DESC, events.id, leads.id
     LIMIT ${MAX_EVENT_COUNT}`,
    {bind: [await hashAddress(teamId, address), teamId, eventId], type: QueryTypes.SELECT},
  );
  const teamKey = await getTeamKey(teamId);
  return rows
    .map(row => decryptLead(teamKey, row))
    .map(lead => ({eventId: lead.eventId, ownerId: lead.ownerId, createdAt: lead.createdAt}));
}
