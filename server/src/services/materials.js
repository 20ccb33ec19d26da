import {LIMITS} from '@fairjot/domain';
import {col, fn} from 'sequelize';
import {MailTemplate, Material} from '../models/index.js';
import {changeTeam, changeTeamRevision} from './changeTeam.js';
import {getUploadedMedia} from './getUploadedMedia.js';
import {scheduleMediaDeletion} from './media/mediaDeletion.js';
import {assertQuotaAvailable} from './teamQuotas.js';

const DOCUMENT_LINK_LIFETIME_MS = LIMITS.documentLinkDays * 24 * 60 * 60 * 1000;

/** A mail sent a moment ago links to the file, so it stays until that link has expired. */
async function releaseDocument(teamId, mediaId, transaction) {
  if (mediaId && (await Material.count({where: {teamId, mediaId}, transaction})) === 0) {
    const deleteAt = new Date(Date.now() + DOCUMENT_LINK_LIFETIME_MS);
    await scheduleMediaDeletion(teamId, [mediaId], {deleteAt, transaction});
  }
}

export function saveMaterial({teamId, revision}, id, attributes) {
  return changeTeamRevision({teamId, revision}, async ({transaction}) => {
    const {mediaId} = attributes;
    const media =
      mediaId &&
      (await getUploadedMedia({teamId, mediaId, kind: 'document', field: 'mediaId'}, transaction));
    const values = {...attributes, sizeBytes: media?.sizeBytes ?? null};

    const material = await Material.findOne({where: {teamId, id}, transaction});
    if (material) {
      const previousMediaId = material.mediaId;
      await material.update(values, {transaction});
      await releaseDocument(teamId, previousMediaId, transaction);
    } else {
      await assertQuotaAvailable(Material, teamId, transaction);
      await Material.create({...values, teamId, id}, {transaction});
    }
  });
}

export function deleteMaterial(teamId, id) {
  return changeTeam(teamId, async ({transaction}) => {
    const material = await Material.findOne({where: {teamId, id}, transaction});
    if (material) {
      await material.destroy({transaction});
      await MailTemplate.update(
        {materialIds: fn('array_remove', col('material_ids'), id)},
        {where: {teamId}, transaction},
      );
      await releaseDocument(teamId, material.mediaId, transaction);
    }
  });
}
