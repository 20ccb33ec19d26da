import {Criterion, RetentionNotice} from '../models/index.js';
import {changeTeam, changeTeamRevision} from './changeTeam.js';
import {getUploadedMedia} from './getUploadedMedia.js';
import {generateInviteCode} from './inviteCodes.js';
import {scheduleMediaDeletion} from './media/mediaDeletion.js';
import {TEAM_DEFAULTS} from './teamDefaults.js';

const MEDIA_KINDS_BY_FIELD = {logoId: 'logo', startImageId: 'startImage'};

/** A default consent text follows the team's name. One that an admin has edited stays. */
function getRenamedConsentText({name, consentText}, newName) {
  const defaults = Object.values(TEAM_DEFAULTS).find(
    ({createConsentText}) => createConsentText(name) === consentText,
  );
  return defaults?.createConsentText(newName) ?? consentText;
}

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
    const consentText = getRenamedConsentText(team, changes.name ?? team.name);
    await team.update({consentText, ...changes}, {transaction});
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
