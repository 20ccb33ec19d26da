import {randomBytes} from 'node:crypto';
import {Op} from 'sequelize';
import {config} from '../../config/index.js';
import {logger} from '../../config/logger.js';
import {ExportRefusal} from '../../exports/ExportRefusal.js';
import {EXPORT_LINK_MINUTES, EXPORT_LINK_TEXTS} from '../../mail/exportLinkTexts.js';
import {Export, Member} from '../../models/index.js';
import {describeSmtpError, mailTransport} from '../mailTransport.js';
import {computeHmac} from '../tokens.js';

export const LINK_LIFETIME_MS = EXPORT_LINK_MINUTES * 60_000;

const hashToken = token => computeHmac('export-link', token);

/** Returns the member if export links may go to them, and otherwise null. */
export function findLinkRecipient(memberId) {
  return Member.findOne({
    where: {id: memberId, active: true, role: 'admin', isEmailConfirmed: true},
  });
}

/** Mails the link of a written file to the admin who requested it. */
export async function sendExportLink({id, memberId, language, fileName}) {
  const token = randomBytes(32).toString('base64url');
  const [updatedCount] = await Export.update(
    {linkHash: hashToken(token), expiresAt: new Date(Date.now() + LINK_LIFETIME_MS)},
    {where: {id, status: 'running'}},
  );
  const recipient = await findLinkRecipient(memberId);
  if (updatedCount === 0 || !recipient) {
    throw new ExportRefusal('EXPORT_INTERRUPTED', `Export ${id} or its admin is gone`);
  }
  const {subject, body} = EXPORT_LINK_TEXTS[language];
  try {
    await mailTransport.sendMail({
      from: {name: 'Fairjot', address: config.mailFrom},
      to: {address: recipient.email},
      subject,
      text: body({fileName, url: `${config.publicUrl}/api/v1/export-links/${token}`}),
    });
  } catch (error) {
    logger.warn({exportId: id, smtpError: describeSmtpError(error)}, 'Mailing a link failed');
    throw new ExportRefusal('EXPORT_MAIL_FAILED', `The link of export ${id} was not sent`);
  }
}

/** Returns the export of a link that is unused and has not ended, or null. */
export function findLinkedExport(token) {
  return Export.findOne({
    attributes: {exclude: ['leadIds']},
    where: {linkHash: hashToken(token), status: 'done', expiresAt: {[Op.gt]: new Date()}},
  });
}

/** Ends the link. Resolves to true for only one of several concurrent calls. */
export async function consumeLink({id, linkHash}) {
  const [updatedCount] = await Export.update({linkHash: null}, {where: {id, linkHash}});
  return updatedCount === 1;
}
