import {isNewScan, listMails} from './lead.js';

/** @typedef {{memberId: string, isAdmin: boolean}} Actor */

/** Also decides who may restore a lead or merge it away. */
export function canDeleteLead(lead, actor) {
  return actor.isAdmin || lead.ownerId === actor.memberId;
}

/** A scan can be discarded until it is reviewed, or another member has worked on it. */
export function canDiscardScan(lead, actor) {
  const contributorIds = [
    ...Object.values(lead.fieldWrites).map(write => write.memberId),
    ...lead.earlierValues.map(earlierValue => earlierValue.memberId),
    ...lead.notes.map(note => note.authorId),
    ...lead.attachments.map(attachment => attachment.createdBy),
    ...lead.consentWithdrawals.map(withdrawal => withdrawal.createdBy),
    ...listMails(lead).map(mail => mail.sentBy),
    lead.cardAddedBy,
  ];
  return (
    canDeleteLead(lead, actor) &&
    isNewScan(lead) &&
    contributorIds.every(memberId => memberId === null || memberId === actor.memberId)
  );
}

export function canDeleteNote(note, actor) {
  return actor.isAdmin || note.authorId === actor.memberId;
}

export function canDeleteAttachment(lead, attachment, actor) {
  return attachment.createdBy === actor.memberId || canDeleteLead(lead, actor);
}

/** Members always see their own figures. This decides on those of the others. */
export function canSeeMemberFigures({memberFiguresAudience}, actor) {
  return (
    memberFiguresAudience === 'everyone' || (memberFiguresAudience === 'admins' && actor.isAdmin)
  );
}

/** Admins set the targets, so they see them even if nobody sees the progress. */
export function canSeeTarget({memberId}, team, actor) {
  return (
    actor.isAdmin || [null, actor.memberId].includes(memberId) || canSeeMemberFigures(team, actor)
  );
}
