import {readTeamSnapshot} from '../services/teamSnapshot.js';

/** Includes the member, because members of one team get different snapshots. */
export function createTeamEtag(revision, memberId) {
  return `"${revision}.${memberId}"`;
}

export async function sendTeamSnapshot(member, res) {
  const {revision, snapshot} = await readTeamSnapshot(member);
  res.set('ETag', createTeamEtag(revision, member.id)).json(snapshot);
}
