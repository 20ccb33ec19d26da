import {OperationError} from '@fairjot/domain';
import {Material, Member} from '../../models/index.js';

function getAssigneeIds({op, payload}) {
  const hasFields = op === 'lead.create' || op === 'lead.update';
  return hasFields && payload.fields.assigneeId ? [payload.fields.assigneeId] : [];
}

function getMaterialIds({op, payload}) {
  return op === 'mail.send' ? payload.materialIds : [];
}

async function findTeamRowIds(Model, teamId, ids) {
  if (ids.length === 0) {
    return new Set();
  }
  const rows = await Model.findAll({attributes: ['id'], where: {teamId, id: ids}, raw: true});
  return new Set(rows.map(row => row.id));
}

/** Looks up which of the members and materials that `operations` name belong to the team. */
export async function loadReferences(teamId, operations) {
  return {
    memberIds: await findTeamRowIds(Member, teamId, operations.flatMap(getAssigneeIds)),
    materialIds: await findTeamRowIds(Material, teamId, operations.flatMap(getMaterialIds)),
  };
}

/** Another team's id gets the same error as an id that does not exist. */
export function assertReferences(operation, {memberIds, materialIds}) {
  if (!getAssigneeIds(operation).every(id => memberIds.has(id))) {
    throw new OperationError('MEMBER_NOT_FOUND', 'assigneeId is not a team member', 'assigneeId');
  }
  if (!getMaterialIds(operation).every(id => materialIds.has(id))) {
    throw new OperationError('MATERIAL_NOT_FOUND', 'materialIds has an unknown id', 'materialIds');
  }
}
