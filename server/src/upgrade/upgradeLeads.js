import {upgradeLead} from '@fairjot/domain';
import {sequelize} from '../config/database.js';
import {Event, Lead, Member, Question} from '../models/index.js';
import {decryptBuffer} from '../services/encryption.js';
import {encryptLead, SCHEMA_VERSION} from '../services/leads/leadDocuments.js';
import {getTeamKey} from '../services/teamKeys.js';

const BATCH_LEAD_COUNT = 100;
const OUTDATED = {schemaVersion: 1};

async function loadUpgradeContext({id: eventId, teamId}) {
  return {
    questions: await Question.findAll({where: {eventId}, order: ['order'], raw: true}),
    members: await Member.findAll({attributes: ['id', 'displayName'], where: {teamId}, raw: true}),
  };
}

function upgradeDocument({id, document}, teamKey, context) {
  try {
    return upgradeLead(JSON.parse(decryptBuffer(teamKey, document, id)), context);
  } catch (error) {
    throw new Error(`The document of lead ${id} cannot be upgraded`, {cause: error});
  }
}

/**
 * Gives each lead its next version and sequence number, so that cursors stay valid and every device
 * pulls the server's result. It bypasses the lead writer, since an upgrade has no side effects.
 */
async function upgradeBatch({eventId, teamKey, context, batchLeadCount}, transaction) {
  const event = await Event.findByPk(eventId, {lock: transaction.LOCK.NO_KEY_UPDATE, transaction});
  const rows = await Lead.findAll({
    attributes: ['id', 'document'],
    where: {eventId, ...OUTDATED},
    order: ['sequenceNumber'],
    limit: batchLeadCount,
    raw: true,
    transaction,
  });
  for (const [index, row] of rows.entries()) {
    const lead = upgradeDocument(row, teamKey, context);
    const version = lead.version + 1;
    const values = {
      version,
      sequenceNumber: event.sequenceNumber + index + 1,
      schemaVersion: SCHEMA_VERSION,
      document: encryptLead(teamKey, {...lead, version}),
    };
    await Lead.update(values, {where: {id: row.id}, transaction});
  }
  await event.update({sequenceNumber: event.sequenceNumber + rows.length}, {transaction});
  return rows.length;
}

/**
 * Converts every lead document of format version 1, and resolves to their count. Each batch is one
 * transaction, so a repeated call continues where an interrupted one stopped.
 */
export async function upgradeLeads(batchLeadCount = BATCH_LEAD_COUNT) {
  let leadCount = 0;
  for (const event of await Event.findAll({attributes: ['id', 'teamId'], order: ['id']})) {
    const teamKey = await getTeamKey(event.teamId);
    const context = await loadUpgradeContext(event);
    const batch = {eventId: event.id, teamKey, context, batchLeadCount};
    let rowCount;
    do {
      rowCount = await sequelize.transaction(transaction => upgradeBatch(batch, transaction));
      leadCount += rowCount;
    } while (rowCount === batchLeadCount);
  }
  return leadCount;
}
