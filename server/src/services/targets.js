import {createNotFoundError} from '../errors/HttpError.js';
import {Member, Target} from '../models/index.js';
import {changeTeamRevision} from './changeTeam.js';
import {getTeamEvent} from './getTeamEvent.js';

function getTargetKey({memberId, metric}) {
  return `${memberId} ${metric}`;
}

async function assertMembersExist(teamId, targets, transaction) {
  const members = await Member.findAll({attributes: ['id'], where: {teamId}, transaction});
  const memberIds = new Set(members.map(member => member.id));
  const unknownTarget = targets.find(({memberId}) => memberId !== null && !memberIds.has(memberId));
  if (unknownTarget) {
    throw createNotFoundError('Member', unknownTarget.memberId);
  }
}

/** Sets the listed targets, removes those whose goal is null, and leaves the others. */
export function saveTargets({teamId, revision}, eventId, targets) {
  return changeTeamRevision({teamId, revision}, async ({transaction}) => {
    await getTeamEvent(teamId, eventId, transaction);
    await assertMembersExist(teamId, targets, transaction);

    const listedKeys = new Set(targets.map(getTargetKey));
    const storedTargets = await Target.findAll({where: {eventId}, transaction});
    const replacedTargets = storedTargets.filter(target => listedKeys.has(getTargetKey(target)));
    await Target.destroy({where: {id: replacedTargets.map(target => target.id)}, transaction});
    await Target.bulkCreate(
      targets.filter(target => target.goal !== null).map(target => ({...target, eventId})),
      {transaction},
    );
  });
}
