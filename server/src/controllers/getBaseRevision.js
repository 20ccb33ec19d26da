/** Returns the team revision that a request's body was derived from. */
export function getBaseRevision(req) {
  return {teamId: req.member.teamId, revision: req.get('Team-Revision')};
}
