import * as team from '../services/team.js';
import {parseCriteria, parseTeamChanges} from '../validation/team.js';
import {createTeamEtag, sendTeamSnapshot} from './sendTeamSnapshot.js';

export async function getTeam(req, res) {
  const etag = createTeamEtag(req.member.teamRevision, req.member.id);
  // req.fresh is always false with the `Cache-Control: no-cache` that mobile HTTP stacks add.
  if (req.get('If-None-Match')?.includes(etag)) {
    res.set('ETag', etag).status(304).end();
  } else {
    await sendTeamSnapshot(req.member, res);
  }
}

export async function updateTeam({member, body}, res) {
  await team.updateTeam(member.teamId, parseTeamChanges(body));
  await sendTeamSnapshot(member, res);
}

export async function regenerateInviteCode({member}, res) {
  await team.regenerateInviteCode(member.teamId);
  await sendTeamSnapshot(member, res);
}

export async function replaceCriteria({member, body}, res) {
  await team.replaceCriteria(member.teamId, parseCriteria(body.criteria));
  await sendTeamSnapshot(member, res);
}
