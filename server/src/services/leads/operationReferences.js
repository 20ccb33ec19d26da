import {OperationError} from '@fairjot/domain';
import {Member} from '../../models/index.js';

function getAssigneeIds({op, payload}) {
  const hasFields = op === 'lead.create' || op === 'lead.update';
  return hasFields && payload.fields.assigneeId ? [payload.fields.assigneeId] : [];
}

/**
 * Looks up which of the members that `operations` name belong to the team. The mail job checks
 * materials, so that a mail with a removed one appears in the lead's history with that reason.
 */
export async function loadReferences(teamId, operations) {
  const ids = operations.flatMap(getAssigneeIds);
  const members =
    ids.length === 0
      ? []
      : await Member.findAll({attributes: ['id'], where: {teamId, id: ids}, raw: true});
  return {memberIds: new Set(members.map(member => member.id))};
}

/**
 * Another team's id gets the same error as an id that does not exist. The lead's current assignee
 * is not checked, so a follow-up can be completed after that member has left.
 */
export function assertReferences(operation, lead, {memberIds}) {
  const unknownId = getAssigneeIds(operation).find(
    id => id !== lead?.assigneeId && !memberIds.has(id),
  );
  if (unknownId) {
    const message = `assigneeId ${unknownId} is not a member of the team`;
    throw new OperationError('MEMBER_NOT_FOUND', message, 'assigneeId');
  }
}
