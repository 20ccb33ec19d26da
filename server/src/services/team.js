import {listConsentErrors} from '@fairjot/domain';
import {Criterion, RetentionNotice} from '../models/index.js';
import {assertNoErrors} from '../validation/fields.js';
import {changeTeam, changeTeamRevision} from './changeTeam.js';
import {renameConsentSettings} from './consentSettings.js';
import {getUploadedMedia} from './getUploadedMedia.js';
import {generateInviteCode} from './inviteCodes.js';
import {scheduleMediaDeletion} from './media/mediaDeletion.js';

const MEDIA_KINDS_BY_FIELD = {logoId: 'logo', startImageId: 'startImage'};

export function updateTeam({teamId, revision}, changes) {
  return changeTeamRevision({teamId, revision}, async ({team, transaction}) => {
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
    if (changes.retentionDays !== undefined && changes.retentionDays !== team.retentionDays) {
      await RetentionNotice.destroy({where: {teamId}, transaction});
    }
    const values = {...renameConsentSettings(team, changes.name ?? team.name), ...changes};
    assertNoErrors(listConsentErrors(values));
    await team.update(values, {transaction});
  });
}

export function regenerateInviteCode(teamId) {
  return changeTeam(teamId, async ({team, transaction}) => {
    await team.update({inviteCode: await generateInviteCode({transaction})}, {transaction});
  });
}

export function replaceCriteria({teamId, revision}, criteria) {
  return changeTeamRevision({teamId, revision}, async ({transaction}) => {
    await Criterion.destroy({where: {teamId}, transaction});
    await Criterion.bulkCreate(
      criteria.map(criterion => ({...criterion, teamId})),
      {transaction},
    );
  });
}
