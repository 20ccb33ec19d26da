import {createMemberVCard} from '@fairjot/domain';
import {config} from '../../config/index.js';
import {LOGO_CONTENT_ID, renderMail} from '../../mail/renderMail.js';
import {Member, Team} from '../../models/index.js';
import {loadBrand} from './loadBrand.js';
import {createDocumentLink, createOptOutLink} from './mailLinks.js';
import {hashAddress} from './optOuts.js';

/** Replies to the mail of a member who has left go to the team's longest-serving admin. */
async function findReplyRecipient(teamId, senderId) {
  const where = {teamId, active: true};
  return (
    (await Member.findOne({where: {...where, id: senderId}})) ??
    Member.findOne({where: {...where, role: 'admin'}, order: ['joinedAt']})
  );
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

function createLogoAttachment({content}) {
  return {cid: LOGO_CONTENT_ID, filename: 'logo.png', contentType: 'image/png', content};
}

function createCardAttachment(member, team) {
  return {
    filename: `${member.displayName.replace(/[/\\]/g, '-')}.vcf`,
    contentType: 'text/vcard; charset=utf-8',
    content: createMemberVCard(member, team),
  };
}

/** Returns the nodemailer message for a lead's mail record. */
export async function composeMessage(teamId, mail, materials) {
  const team = await Team.findByPk(teamId, {rejectOnEmpty: true});
  const brand = await loadBrand(team);
  const member = await findReplyRecipient(teamId, mail.sentBy);
  const isSenderActive = member.id === mail.sentBy;
  const language = mail.language ?? team.language;
  const links = await Promise.all(
    materials.map(material => createMaterialLink(material, language)),
  );
  const optOutUrl = await createOptOutLink(
    teamId,
    await hashAddress(teamId, mail.toEmail),
    language,
  );
  const {body} = mail;
  const subject = mail.subject || team.name;
  return {
    messageId: `<${mail.id}@${config.mailFrom.split('@')[1]}>`,
    from: {
      name: isSenderActive ? `${member.displayName} | ${team.name}` : team.name,
      address: config.mailFrom,
    },
    replyTo: {name: member.displayName, address: member.email},
    to: {address: mail.toEmail},
    subject,
    ...renderMail({brand, language, subject, body, links, optOutUrl}),
    attachments: [
      brand.logo && createLogoAttachment(brand.logo),
      mail.hasSenderCard && isSenderActive && createCardAttachment(member, team),
    ].filter(Boolean),
    list: {unsubscribe: optOutUrl},
    headers: {'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click'},
  };
}
