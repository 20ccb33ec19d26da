/** @typedef {{memberId: string, isAdmin: boolean}} Actor */

/** Also decides who may restore a lead or merge it away. */
export function canDeleteLead(lead, actor) {
  return actor.isAdmin || lead.ownerId === actor.memberId;
}

export function canDeleteNote(note, actor) {
  return actor.isAdmin || note.authorId === actor.memberId;
}

export function canDeleteAttachment(lead, attachment, actor) {
  return attachment.createdBy === actor.memberId || canDeleteLead(lead, actor);
}
