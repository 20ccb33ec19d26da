import {Criterion} from '../models/index.js';
import {changeTeam} from './changeTeam.js';
import {getUploadedMedia} from './getUploadedMedia.js';
import {generateInviteCode} from './inviteCodes.js';
import {scheduleMediaDeletion} from './media/mediaDeletion.js';

const MEDIA_KINDS_BY_FIELD = {logoId: 'logo', startImageId: 'startImage'};

export function updateTeam(teamId, changes) {
  return changeTeam(teamId, async ({team, transaction}) => {
    for (const [field, kind] of Object.entries(MEDIA_KINDS_BY_FIELD)) {
      const [oldMediaId, newMediaId] = [team[field], changes[field]];
      if (newMediaId === undefined || newMediaId === oldMediaId) {
        continue;
      }
      if (newMediaId) {
        await getUploadedMedia({teamId, mediaId: newMediaId, kind, field}, transaction);
      }
      if (oldMediaId) {
        await scheduleMediaDeletion(teamId, [oldMediaId], {deleteAt: new Date(), transaction});
      }
    }
    await team.update(changes, {transaction});
  });
}

export function regenerateInviteCode(teamId) {
  return changeTeam(teamId, async ({team, transaction}) => {
    await team.update({inviteCode: await generateInviteCode({transaction})}, {transaction});
  });
}

export function replaceCriteria(teamId, criteria) {
  return changeTeam(teamId, async ({transaction}) => {
    await Criterion.destroy({where: {teamId}, transaction});
    await Criterion.bulkCreate(
      criteria.map(criterion => ({...criterion, teamId})),
      {transaction},
    );
  });
}
