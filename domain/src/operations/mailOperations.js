import {updateSentMail} from '../lead.js';
import {normalizeLine, normalizeParagraphs} from '../text.js';

function findMail(lead, mailId) {
  return lead.sentMails.find(mail => mail.id === mailId);
}

/** The record holds the text as previewed, so the mail does not depend on its template. */
export function queueMail(lead, {payload}, context) {
  if (findMail(lead, payload.mailId)) {
    return lead;
  }
  const mail = {
    id: payload.mailId,
    templateId: payload.templateId,
    templateName: payload.templateName,
    materialIds: [...new Set(payload.materialIds)],
    toEmail: payload.toEmail,
    subject: normalizeLine(payload.subject),
    body: normalizeParagraphs(payload.body),
    ...(payload.language && {language: payload.language}),
    ...(payload.hasSenderCard && {hasSenderCard: true}),
    status: lead.deleted ? 'failed' : 'queued',
    error: lead.deleted ? 'LEAD_DELETED' : null,
    providerId: null,
    sentAt: null,
    sentBy: context.memberId,
    createdAt: context.actionTime,
  };
  return {...lead, sentMails: [...lead.sentMails, mail]};
}

/** Has no effect once the mail has been handed to SMTP. */
export function cancelMail(lead, {payload: {mailId}}) {
  return findMail(lead, mailId)?.status === 'queued'
    ? updateSentMail(lead, mailId, {status: 'cancelled', error: null})
    : lead;
}

/** Takes a failure's mark off the lead. The history keeps the failure. */
export function dismissMailFailure(lead, {payload: {mailId}}) {
  const mail = findMail(lead, mailId);
  return mail?.status === 'failed' && !mail.isDismissed
    ? updateSentMail(lead, mailId, {isDismissed: true})
    : lead;
}
