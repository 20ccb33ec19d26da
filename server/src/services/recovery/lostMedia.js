// A recovered lead's files get rows without content. Like any missing file, each is then uploaded
// by whichever device holds it.
import {randomUUID} from 'node:crypto';
import {Media} from '../../models/index.js';
import {MEDIA_KINDS} from '../media/mediaKinds.js';

/** Returns the files that `copies` name as uploaded and for which the team has no row. */
export async function findLostMediaIds(teamId, copies, transaction) {
  const ids = new Set(copies.flatMap(copy => copy.uploadedMediaIds ?? []));
  const where = {teamId, id: [...ids]};
  const rows = await Media.findAll({attributes: ['id'], where, raw: true, transaction});
  rows.forEach(({id}) => ids.delete(id));
  return ids;
}

function createRow(teamId, lead, id) {
  const kind = lead.attachments.find(attachment => attachment.id === id)?.kind ?? 'card';
  return {
    teamId,
    id,
    leadId: lead.id,
    kind,
    mimeType: 'application/octet-stream',
    sizeBytes: 0,
    fileId: randomUUID(),
    hasThumbnail: MEDIA_KINDS.get(kind).type === 'image',
  };
}

/** Inserts a row for each of `lostMediaIds` that a lead now references. Returns their file ids. */
export async function insertLostMedia({teamId, leads, lostMediaIds}, transaction) {
  const rows = leads.flatMap(lead =>
    (lead.uploadedMediaIds ?? [])
      .filter(id => lostMediaIds.has(id))
      .map(id => createRow(teamId, lead, id)),
  );
  await Media.bulkCreate(rows, {ignoreDuplicates: true, transaction});
  return rows.map(row => row.fileId);
}
