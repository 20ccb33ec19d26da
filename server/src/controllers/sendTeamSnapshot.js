import {readTeamSnapshot} from '../services/teamSnapshot.js';

/** Includes the member and the requested events, because the snapshot differs with both. */
export function createTeamEtag(revision, memberId, eventIds) {
  return `"${[revision, memberId, ...eventIds].join('.')}"`;
}

/** `eventIds` names the past events whose guides and targets the snapshot includes. */
export async function sendTeamSnapshot(member, res, eventIds = []) {
  const {snapshot} = await readTeamSnapshot(member, eventIds);
  res.set('ETag', createTeamEtag(snapshot.revision, member.id, eventIds)).json(snapshot);
}
