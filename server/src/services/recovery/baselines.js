import {createHash} from 'node:crypto';
import {LeadBaseline} from '../../models/index.js';
import {decryptBuffer, encryptBuffer} from '../encryption.js';

const DIGEST_LENGTH = 12;

export function hashText(text) {
  return createHash('sha256').update(text).digest('base64url').slice(0, DIGEST_LENGTH);
}

/** A tombstone's row keeps no digests. */
export function createBaselineRow({teamKey, historyId}, lead, baseline) {
  const {version, versionsByMemberId} = baseline;
  const parts = lead.erased
    ? null
    : encryptBuffer(teamKey, Buffer.from(JSON.stringify(baseline.parts)), lead.id);
  return {leadId: lead.id, historyId, version, versionsByMemberId, parts};
}

/** Returns a Map from lead id to baseline. */
export async function findBaselines({teamKey, historyId}, leadIds, transaction) {
  const where = {historyId, leadId: leadIds};
  const rows = await LeadBaseline.findAll({where, raw: true, transaction});
  return new Map(
    rows.map(({leadId, version, versionsByMemberId, parts}) => [
      leadId,
      {
        version,
        versionsByMemberId,
        parts: parts ? JSON.parse(decryptBuffer(teamKey, parts, leadId)) : {},
      },
    ]),
  );
}

export async function saveBaselineRows(rows, transaction) {
  const updateOnDuplicate = ['version', 'versionsByMemberId', 'parts'];
  await LeadBaseline.bulkCreate(rows, {updateOnDuplicate, transaction});
}

export async function deleteBaselineDigests(leadIds, transaction) {
  await LeadBaseline.update({parts: null}, {where: {leadId: leadIds}, transaction});
}
