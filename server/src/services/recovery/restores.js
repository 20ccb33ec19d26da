import {randomUUID} from 'node:crypto';
import {createBaseline, EMPTY_BASELINE} from '@fairjot/domain';
import {sequelize} from '../../config/database.js';
import {HttpError} from '../../errors/HttpError.js';
import {ApiToken, Event, Member, RetentionNotice, Session, Team} from '../../models/index.js';
import {changeTeam} from '../changeTeam.js';
import {deleteExports} from '../exports/exportRemoval.js';
import {changeFeedEpoch} from '../feed/feedSequence.js';
import {pauseRecipients} from '../forwarding/recipients.js';
import {decryptLead} from '../leads/leadDocuments.js';
import {readLeadRows} from '../leads/readLeadRows.js';
import {getTeamKey} from '../teamKeys.js';
import {createBaselineRow, hashText, saveBaselineRows} from './baselines.js';

async function recordBaselines({id: teamId, restoreId}) {
  const history = {teamKey: await getTeamKey(teamId), historyId: restoreId ?? teamId};
  const createRow = lead => {
    const {erased, version} = lead;
    const baseline = erased ? {...EMPTY_BASELINE, version} : createBaseline(lead, hashText);
    return createBaselineRow(history, lead, baseline);
  };
  for await (const rows of readLeadRows(teamId)) {
    await saveBaselineRows(rows.map(row => createRow(decryptLead(history.teamKey, row))));
  }
}

/** Starts a new history of the team. It must precede every write to the restored leads. */
export async function markTeamRestored(team) {
  await recordBaselines(team);
  await changeTeam(team.id, async ({transaction}) => {
    await Team.update(
      {restoreId: randomUUID(), restoredAt: new Date()},
      {where: {id: team.id}, transaction},
    );
    // Devices hold cursors beyond the restored sequence numbers. A new epoch forces a full pull.
    await Event.update(
      {epoch: sequelize.fn('gen_random_uuid')},
      {where: {teamId: team.id}, transaction},
    );
    await changeFeedEpoch(team.id, transaction);
    // The backup can hold tokens that were revoked after it was taken.
    await ApiToken.destroy({where: {teamId: team.id}, transaction});
    // It can hold export links that were used later.
    await deleteExports({teamId: team.id}, transaction);
    // It can hold recipients who were removed or unsubscribed later, and who still have their links.
    await pauseRecipients(team.id, transaction);
    // An admin may have extended the retention period after the backup, so erasure needs a new notice.
    await RetentionNotice.destroy({where: {teamId: team.id}, transaction});
    // The backup can hold sessions that were ended after it was taken. A device also learns of the
    // restore at its next sign-in, and so before it sends anything.
    const members = await Member.findAll({where: {teamId: team.id}, raw: true, transaction});
    await Session.destroy({where: {memberId: members.map(({id}) => id)}, transaction});
  });
}

/**
 * Returns the id of the history from which a device's copies stem.
 * @param {string | null} copyRestoreId the team's `restoreId` when the device received them
 * @throws {HttpError} NOT_RESTORED unless `mark-restored` has replaced that history
 */
export async function getLostHistoryId(teamId, copyRestoreId) {
  const {restoreId} = await Team.findByPk(teamId, {attributes: ['restoreId'], raw: true});
  if (restoreId === null || restoreId === copyRestoreId) {
    throw new HttpError(409, 'NOT_RESTORED', `No restore has followed restoreId ${copyRestoreId}`);
  }
  return copyRestoreId ?? teamId;
}
