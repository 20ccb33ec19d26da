import {randomUUID} from 'node:crypto';
import {
  canDeleteNote,
  findUnresolvedMailFailure,
  listAttachments,
  listMails,
} from '@fairjot/domain';
import {listLeads, listRecordTargets} from './targets';

const PURPOSE = {id: randomUUID(), channel: 'email', name: 'Email', text: 'Send me news'};

/** Saves a change that attaches a new image as `id`. */
export async function saveImage({device, journal}, change, {id, isCard}) {
  const {leadId} = change;
  const number = journal.createNumber();
  const file = await device.createImageFile(number);
  await device.session.saveChanges([{...change, file}]);
  journal.entries.push({leadId, field: 'file', value: id});
  journal.files.push({id, leadId, number, isCard});
}

function saveCardImage(context, op) {
  const id = randomUUID();
  const change = {op, leadId: context.lead.id, payload: {cardImageId: id}};
  return saveImage(context, change, {id, isCard: true});
}

function saveOperation({device, lead}, op, payload) {
  return device.session.saveChanges([{op, leadId: lead.id, payload}]);
}

async function saveMail(context, op, content) {
  const mailId = randomUUID();
  await saveOperation(context, op, {...content, mailId, toEmail: `${mailId}@visitor.example`});
  context.journal.entries.push({leadId: context.lead.id, field: 'mail', value: mailId});
  context.journal.contentsById.set(mailId, content);
  return mailId;
}

function sendMail(context, materialIds) {
  const template = {templateId: randomUUID(), templateName: 'Thanks', subject: 'Hi', body: 'Hi'};
  const language = context.choose(['en', 'de']);
  return saveMail(context, 'mail.send', {...template, materialIds, language, hasSenderCard: true});
}

function addSignature(context) {
  const {lead, journal, choose} = context;
  const id = randomUUID();
  const content = {
    signerName: 'Alex Probe',
    consentTextSnapshot: `Consent ${journal.createNumber()}`,
    language: choose(['en', 'de']),
    purposes: [{...PURPOSE, isTicked: choose([true, false])}],
    privacyUrl: 'https://exhibitor.example/privacy',
    isDoubleOptIn: choose([true, false]),
  };
  journal.contentsById.set(id, content);
  const payload = {attachmentId: id, kind: 'signature', ...content};
  return saveImage(context, {op: 'attachment.add', leadId: lead.id, payload}, {id, isCard: false});
}

async function withdrawConsent(context) {
  const {lead, journal, choose} = context;
  const withdrawalId = randomUUID();
  const content = {
    purposeIds: choose([null, [PURPOSE.id]]),
    signatureIds: listAttachments(lead, 'signature').map(({id}) => id),
  };
  await saveOperation(context, 'consent.withdraw', {withdrawalId, ...content});
  journal.contentsById.set(withdrawalId, content);
  journal.entries.push({leadId: lead.id, field: 'withdrawal', value: withdrawalId});
}

export const RECORD_ACTIONS = {
  addNote: {
    weight: 2,
    listTargets: listLeads(),
    async run(context) {
      const text = `Note ${context.journal.createNumber()}`;
      await saveOperation(context, 'note.add', {noteId: randomUUID(), text});
      context.journal.entries.push({leadId: context.lead.id, field: 'note', value: text});
    },
  },
  deleteNote: {
    weight: 1,
    listTargets: listRecordTargets((lead, actor) =>
      lead.notes.filter(note => canDeleteNote(note, actor)),
    ),
    run(context) {
      const {lead, record, journal} = context;
      journal.replacements.push({leadId: lead.id, field: 'note', value: record.text});
      return saveOperation(context, 'note.delete', {noteId: record.id});
    },
  },
  addSketch: {
    weight: 1,
    listTargets: listLeads(),
    run(context) {
      const id = randomUUID();
      const payload = {attachmentId: id, kind: 'sketch'};
      const change = {op: 'attachment.add', leadId: context.lead.id, payload};
      return saveImage(context, change, {id, isCard: false});
    },
  },
  addSignature: {weight: 2, listTargets: listLeads(), run: addSignature},
  withdrawConsent: {weight: 2, listTargets: listLeads(), run: withdrawConsent},
  // An owner's right to delete a colleague's file can end with a merge, which makes a refusal.
  deleteAttachment: {
    weight: 1,
    listTargets: listRecordTargets((lead, {memberId, isAdmin}) =>
      lead.attachments.filter(({createdBy}) => isAdmin || createdBy === memberId),
    ),
    run(context) {
      const {lead, record, journal} = context;
      journal.replacements.push({leadId: lead.id, field: 'file', value: record.id});
      return saveOperation(context, 'attachment.delete', {attachmentId: record.id});
    },
  },
  retakeCard: {
    weight: 2,
    listTargets: listLeads(),
    run: context => saveCardImage(context, 'cardImage.set'),
  },
  addCardBack: {
    weight: 1,
    listTargets: listLeads(lead => lead.cardImageId),
    run: context => saveCardImage(context, 'cardImage.add'),
  },
  retryRecognition: {
    weight: 10,
    listTargets: listLeads(lead => lead.ocrStatus === 'failed'),
    run: context => saveOperation(context, 'recognition.retry'),
  },
  sendMail: {weight: 1, listTargets: listLeads(), run: context => sendMail(context, [])},
  sendMailWithMissingMaterial: {
    weight: 1,
    listTargets: listLeads(),
    async run(context) {
      context.journal.undeliverableMailIds.push(await sendMail(context, [randomUUID()]));
    },
  },
  forwardToUnlistedRecipient: {
    weight: 1,
    listTargets: listLeads(),
    run(context) {
      const content = {recipientId: randomUUID(), recipientName: 'Kim', message: 'Please call'};
      return saveMail(context, 'mail.forward', content);
    },
  },
  cancelMail: {
    weight: 5,
    listTargets: listRecordTargets(lead =>
      listMails(lead).filter(mail => mail.status === 'queued'),
    ),
    run(context) {
      const {lead, record, journal} = context;
      journal.undeliverableMailIds.push(record.id);
      // A mail that is still in the outbox is removed from it.
      journal.replacements.push({leadId: lead.id, field: 'mail', value: record.id});
      return saveOperation(context, 'mail.cancel', {mailId: record.id});
    },
  },
  dismissMailFailure: {
    weight: 20,
    listTargets: listRecordTargets(lead => [findUnresolvedMailFailure(lead)].filter(Boolean)),
    run: context => saveOperation(context, 'mail.dismiss', {mailId: context.record.id}),
  },
};
