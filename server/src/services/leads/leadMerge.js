import {canDeleteLead, createTombstone, LIMITS, mergeLeads} from '@fairjot/domain';
import {createNotFoundError, createValidationError, HttpError} from '../../errors/HttpError.js';
import {exceedsLeadSize} from './leadSize.js';
import {writeLeads} from './leadWriter.js';

function getExistingLead(workspace, leadId) {
  const lead = workspace.getLead(leadId);
  if (!lead) {
    throw createNotFoundError('Lead', leadId);
  }
  return lead;
}

function assertMergeable(survivor, source, member) {
  if (survivor.eventId !== source.eventId) {
    throw createValidationError('sourceLeadId', 'must name a lead of the same event');
  }
  const erasedLead = [survivor, source].find(lead => lead.erased);
  if (erasedLead) {
    throw new HttpError(409, 'LEAD_ERASED', `Lead ${erasedLead.id} has been erased or merged`);
  }
  const deletedLead = [survivor, source].find(lead => lead.deleted);
  if (deletedLead) {
    throw new HttpError(409, 'LEAD_DELETED', `Lead ${deletedLead.id} has been deleted`);
  }
  if (!canDeleteLead(source, {memberId: member.id, isAdmin: member.role === 'admin'})) {
    throw new HttpError(403, 'FORBIDDEN', `Member ${member.id} may not delete lead ${source.id}`);
  }
}

/** Merges the source lead into the survivor, and returns the survivor, then the tombstones. */
export async function mergeLeadPair(member, {survivorId, sourceLeadId, sourceFields}) {
  if (survivorId === sourceLeadId) {
    throw createValidationError('sourceLeadId', 'must differ from the id of the surviving lead');
  }
  const scope = {teamId: member.teamId, leadIds: [survivorId, sourceLeadId]};
  const committedWorkspace = await writeLeads(scope, workspace => {
    const survivor = getExistingLead(workspace, survivorId);
    const source = getExistingLead(workspace, sourceLeadId);
    // A retry, or a teammate's merge in either direction, has already made them one lead.
    if (workspace.getSurvivor(survivorId) === workspace.getSurvivor(sourceLeadId)) {
      return;
    }
    assertMergeable(survivor, source, member);
    const context = {memberId: member.id, timestamp: workspace.timestamp};
    const mergedLead = mergeLeads(survivor, source, sourceFields, context);
    if (exceedsLeadSize(mergedLead)) {
      throw new HttpError(
        409,
        'LEAD_TOO_LARGE',
        `Lead ${survivorId} would exceed ${LIMITS.leadBytes} bytes`,
      );
    }
    workspace.setLead(mergedLead);
    workspace.setLead(createTombstone(source, survivorId));
  });
  const finalLead = committedWorkspace.getSurvivor(survivorId);
  return [finalLead, ...committedWorkspace.listLeads().filter(lead => lead !== finalLead)];
}
