import {createMemberVCard, sanitizeFileName} from '@fairjot/domain';
import {config} from '../../config/index.js';
import {OPT_IN_TEXTS} from '../../mail/optInTexts.js';
import {Member, Team} from '../../models/index.js';
import {createBrandedMessage} from './createBrandedMessage.js';
import {createDocumentLink, createOptInLink, createOptOutLink} from './mailLinks.js';
import {hashAddress} from './optOuts.js';

/** Replies to the mail of a member who has left go to the team's longest-serving admin. */
export async function findReplyRecipient(teamId, senderId) {
  const where = {teamId, active: true};
  return (
    (await Member.findOne({where: {...where, id: senderId}})) ??
    Member.findOne({where: {...where, role: 'admin'}, order: ['joinedAt']})
  );
}

/** `member` is the result of `findReplyRecipient`. */
export function createSenderHeaders(team, mail, member) {
  return {
    messageId: `<${mail.id}@${config.mailFrom.split('@')[1]}>`,
    from: {
      name: member.id === mail.sentBy ? `${member.displayName} | ${team.name}` : team.name,
      address: config.mailFrom,
    },
    replyTo: {name: member.displayName, address: member.email},
  };
}

async function createMaterialLink({teamId, kind, title, url, mediaId, sizeBytes}, language) {
  const isDocument = kind === 'document';
  return {
    title,
    isDocument,
    sizeBytes,
    url: isDocument ? await createDocumentLink(teamId, mediaId, language) : url,
  };
}

async function createOptInRequest(team, ids, language) {
  const {request, confirm} = OPT_IN_TEXTS[language];
  return {
    text: request(team.name),
    label: confirm,
    url: await createOptInLink(team.id, ids, language),
  };
}

function createCardAttachment(member, team) {
  return {
    filename: `${sanitizeFileName(member.displayName)}.vcf`,
    contentType: 'text/vcard; charset=utf-8',
    content: createMemberVCard(member, team),
  };
}

/** Returns the nodemailer message for a lead's mail record. */
export async function composeMessage(teamId, lead, mail, materials) {
  const team = await Team.findByPk(teamId, {rejectOnEmpty: true});
  const member = await findReplyRecipient(teamId, mail.sentBy);
  const isSenderActive = member.id === mail.sentBy;
  const language = mail.language ?? team.language;
  const links = await Promise.all(
    materials.map(material => createMaterialLink(material, language)),
  );
  const addressHash = await hashAddress(teamId, mail.toEmail);
  const optOutUrl = await createOptOutLink(teamId, addressHash, language);
  const optIn =
    mail.optInSignatureId &&
    (await createOptInRequest(team, {leadId: lead.id, mailId: mail.id, addressHash}, language));
  const {body} = mail;
  const subject = mail.subject || team.name;
  const content = {language, subject, body, links, optIn, optOutUrl};
  const message = await createBrandedMessage(team, mail.toEmail, content);
  const cards = mail.hasSenderCard && isSenderActive ? [createCardAttachment(member, team)] : [];
  return {
    ...message,
    ...createSenderHeaders(team, mail, member),
    attachments: [...message.attachments, ...cards],
  };
}
