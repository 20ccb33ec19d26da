import {listMails, updateSentMail} from '../lead.js';
import {normalizeLine, normalizeParagraphs} from '../text.js';

function findMail(lead, mailId) {
  return listMails(lead).find(mail => mail.id === mailId);
}

function createDeliveryState(lead, context) {
  return {
    status: lead.deleted ? 'failed' : 'queued',
    error: lead.deleted ? 'LEAD_DELETED' : null,
    providerId: null,
    sentAt: null,
    sentBy: context.memberId,
    createdAt: context.actionTime,
  };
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
    ...(payload.personalSentence && {personalSentence: payload.personalSentence}),
    ...(payload.senderDetails?.length > 0 && {senderDetails: payload.senderDetails}),
    ...createDeliveryState(lead, context),
  };
  return {...lead, sentMails: [...lead.sentMails, mail]};
}

/** The record keeps the recipient's name and address, as proof of whom the lead was disclosed to. */
export function queueForward(lead, {payload}, context) {
  if (findMail(lead, payload.mailId)) {
    return lead;
  }
  const forward = {
    id: payload.mailId,
    recipientId: payload.recipientId,
    recipientName: normalizeLine(payload.recipientName),
    toEmail: payload.toEmail,
    message: normalizeParagraphs(payload.message),
    ...createDeliveryState(lead, context),
  };
  return {...lead, forwards: [...lead.forwards, forward]};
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
