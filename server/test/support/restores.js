import {compactLead} from '@fairjot/domain';
import {Team} from '../../src/models/index.js';
import {markTeamRestored} from '../../src/services/recovery/restores.js';
import {createSession} from '../../src/services/sessions.js';
import {requestAs} from './api.js';

/** Declares the team's present state a restored backup, and signs `members` in again. */
export async function markRestored(team, members) {
  await markTeamRestored(await Team.findByPk(team.id));
  for (const member of members) {
    Object.assign(member, await createSession(member.id));
  }
}

export function postCopies(member, leads, restoreId = null) {
  return requestAs(member)
    .post('/recovery/leads')
    .send({restoreId, leads: leads.map(compactLead)});
}
