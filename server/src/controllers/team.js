import * as team from '../services/team.js';
import {parseCriteria, parseTeamChanges} from '../validation/team.js';
import {getBaseRevision} from './getBaseRevision.js';
import {createTeamEtag, sendTeamSnapshot} from './sendTeamSnapshot.js';

export async function getTeam(req, res) {
  const eventIds = req.query.eventIds?.split(',') ?? [];
  const etag = createTeamEtag(req.member.teamRevision, req.member.id, eventIds);
  // req.fresh is always false with the `Cache-Control: no-cache` that mobile HTTP stacks add.
  if (req.get('If-None-Match')?.includes(etag)) {
    res.set('ETag', etag).status(304).end();
  } else {
    await sendTeamSnapshot(req.member, res, eventIds);
  }
}

export async function updateTeam(req, res) {
  await team.updateTeam(getBaseRevision(req), parseTeamChanges(req.body));
  await sendTeamSnapshot(req.member, res);
}

export async function regenerateInviteCode({member}, res) {
  await team.regenerateInviteCode(member.teamId);
  await sendTeamSnapshot(member, res);
}

export async function replaceCriteria(req, res) {
  await team.replaceCriteria(getBaseRevision(req), parseCriteria(req.body.criteria));
  await sendTeamSnapshot(req.member, res);
}
