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

async function createMaterialLink({teamId, kind, title, url, mediaId, sizeBytes}) {
  const isDocument = kind === 'document';
  return {
    title,
    isDocument,
    sizeBytes,
    url: isDocument ? await createDocumentLink(teamId, mediaId) : url,
  };
}

function createLogoAttachment({content}) {
  return {cid: LOGO_CONTENT_ID, filename: 'logo.png', contentType: 'image/png', content};
}

/** Returns the nodemailer message for a lead's mail record. */
export async function composeMessage(teamId, mail, materials) {
  const team = await Team.findByPk(teamId, {rejectOnEmpty: true});
  const brand = await loadBrand(team);
  const member = await findReplyRecipient(teamId, mail.sentBy);
  const links = await Promise.all(materials.map(createMaterialLink));
  const optOutUrl = await createOptOutLink(teamId, await hashAddress(teamId, mail.toEmail));
  const {body} = mail;
  const subject = mail.subject || team.name;
  return {
    messageId: `<${mail.id}@${config.mailFrom.split('@')[1]}>`,
    from: {
      name: member.id === mail.sentBy ? `${member.displayName} | ${team.name}` : team.name,
      address: config.mailFrom,
    },
    replyTo: {name: member.displayName, address: member.email},
    to: {address: mail.toEmail},
    subject,
    ...renderMail({brand, language: team.language, subject, body, links, optOutUrl}),
    attachments: brand.logo ? [createLogoAttachment(brand.logo)] : [],
    list: {unsubscribe: optOutUrl},
    headers: {'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click'},
  };
}
