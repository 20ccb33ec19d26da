import {getPendingAssigneeId, replaceMemberIds, upgradeLead} from '@fairjot/domain';
import {sequelize} from '../config/database.js';
import {Event, Lead, Member, Question, Team} from '../models/index.js';
import {decryptBuffer} from '../services/encryption.js';
import {reassignAppliedOperations} from '../services/leads/appliedOperations.js';
import {updateAddressIndex} from '../services/leads/encounters.js';
import {encryptLead, SCHEMA_VERSION} from '../services/leads/leadDocuments.js';
import {getTeamKey} from '../services/teamKeys.js';
import {loadMailUpgrade} from './loadMailUpgrade.js';

const BATCH_LEAD_COUNT = 100;
const OUTDATED = {schemaVersion: 1};

/** Returns `upgradeDocument(row, questions)` for the team's lead rows. */
async function createDocumentUpgrade(teamId, teamKey) {
  const attributes = ['id', 'previousIds'];
  const members = await Member.findAll({attributes, where: {teamId}, raw: true});
  const upgradeMails = await loadMailUpgrade({teamId, teamKey, members});
  return function upgradeDocument({id, document}, questions) {
    try {
      const lead = replaceMemberIds(JSON.parse(decryptBuffer(teamKey, document, id)), members);
      return upgradeMails(upgradeLead(lead, {questions}));
    } catch (error) {
      throw new Error(`The document of lead ${id} cannot be upgraded`, {cause: error});
    }
  };
}

/** Follows a tombstone's chain of merges. Both format versions store a tombstone alike. */
async function findSurvivor(lead, teamKey, transaction) {
  if (!lead.mergedIntoId) {
    return lead;
  }
  const {id, document} = await Lead.findByPk(lead.mergedIntoId, {raw: true, transaction});
  return findSurvivor(JSON.parse(decryptBuffer(teamKey, document, id)), teamKey, transaction);
}

/**
 * Gives each lead its next version and sequence number, so that cursors stay valid and every device
 * pulls the server's result. It bypasses the lead writer, since an upgrade has no side effects.
 */
async function upgradeBatch(batch, transaction) {
  const {eventId, teamKey, questions, upgradeDocument, batchLeadCount} = batch;
  const event = await Event.findByPk(eventId, {lock: transaction.LOCK.NO_KEY_UPDATE, transaction});
  const rows = await Lead.findAll({
    attributes: ['id', 'document'],
    where: {eventId, ...OUTDATED},
    order: ['sequenceNumber'],
    limit: batchLeadCount,
    raw: true,
    transaction,
  });
  const changes = [];
  for (const [index, row] of rows.entries()) {
    const lead = upgradeDocument(row, questions);
    const version = lead.version + 1;
    const values = {
      version,
      sequenceNumber: event.sequenceNumber + index + 1,
      pendingAssigneeId: getPendingAssigneeId(lead),
      ...(lead.erased && {receivedAt: null}),
      schemaVersion: SCHEMA_VERSION,
      document: encryptLead(teamKey, {...lead, version}),
    };
    await Lead.update(values, {where: {id: row.id}, transaction});
    changes.push({before: null, after: lead});
    if (lead.erased) {
      const survivor = await findSurvivor(lead, teamKey, transaction);
      await reassignAppliedOperations(lead.id, survivor, transaction);
    }
  }
  await updateAddressIndex({teamId: event.teamId, changes, transaction});
  await event.update({sequenceNumber: event.sequenceNumber + rows.length}, {transaction});
  return rows.length;
}

async function upgradeEventLeads(options) {
  const where = {eventId: options.eventId};
  const batch = {
    ...options,
    questions: await Question.findAll({where, order: ['order'], raw: true}),
  };
  let leadCount = 0;
  let rowCount;
  do {
    rowCount = await sequelize.transaction(transaction => upgradeBatch(batch, transaction));
    leadCount += rowCount;
  } while (rowCount === options.batchLeadCount);
  return leadCount;
}

/**
 * Converts every lead document of format version 1, and resolves to their count. Each batch is one
 * transaction, so a repeated call continues where an interrupted one stopped.
 */
export async function upgradeLeads(batchLeadCount = BATCH_LEAD_COUNT) {
  let leadCount = 0;
  for (const {id: teamId} of await Team.findAll({attributes: ['id'], order: ['id']})) {
    const teamKey = await getTeamKey(teamId);
    const upgradeDocument = await createDocumentUpgrade(teamId, teamKey);
    const events = await Event.findAll({attributes: ['id'], where: {teamId}, order: ['id']});
    for (const {id: eventId} of events) {
      leadCount += await upgradeEventLeads({eventId, teamKey, upgradeDocument, batchLeadCount});
    }
  }
  return leadCount;
}
