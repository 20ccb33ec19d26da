import {config} from '../../config/index.js';
import {LOGO_CONTENT_ID, renderMail} from '../../mail/renderMail.js';
import {loadBrand} from './loadBrand.js';

function createLogoAttachment({content}) {
  return {cid: LOGO_CONTENT_ID, filename: 'logo.png', contentType: 'image/png', content};
}

/** Returns a nodemailer message from the team. `content` goes to `renderMail`. */
export async function createBrandedMessage(team, address, content) {
  const brand = await loadBrand(team);
  const {subject, optOutUrl} = content;
  return {
    from: {name: team.name, address: config.mailFrom},
    to: {address},
    subject,
    ...renderMail({brand, language: team.language, links: [], ...content}),
    attachments: brand.logo ? [createLogoAttachment(brand.logo)] : [],
    ...(optOutUrl && {
      list: {unsubscribe: optOutUrl},
      headers: {'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click'},
    }),
  };
}
