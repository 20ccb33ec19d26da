import {inferSenderNames, removeSenderNames} from '../../mail/senderNames.js';
import {MailTemplate} from '../../models/index.js';
import {decryptBuffer, encryptBuffer} from '../encryption.js';
import {enqueueJob} from '../jobQueue.js';
import {decryptLead} from '../leads/leadDocuments.js';
import {readLeadRows} from '../leads/readLeadRows.js';
import {writeLeads} from '../leads/leadWriter.js';
import {listDeletedSenderIds, recordDeletedSender} from '../recovery/deletedSenders.js';
import {TEAM_DEFAULTS} from '../teamDefaults.js';
import {getTeamKey} from '../teamKeys.js';

const BATCH_LEAD_COUNT = 100;
const REPETITION_DELAY_MS = 60_000;

/** Includes the default templates, since a team may have edited its copy after sending it. */
export async function listSenderTemplates(teamId) {
  const defaultTemplates = Object.values(TEAM_DEFAULTS).map(({template}) => template);
  return [...(await MailTemplate.findAll({where: {teamId}, raw: true})), ...defaultTemplates];
}

export async function removeSenderFromMails({teamId, memberId, encryptedNames}) {
  const templates = await listSenderTemplates(teamId);
  const names = new Set();
  const leadIds = [];
  for await (const rows of readLeadRows(teamId)) {
    const teamKey = await getTeamKey(teamId);
    for (const {id, sentMails = [], forwards = []} of rows.map(row => decryptLead(teamKey, row))) {
      const mails = sentMails.filter(mail => mail.sentBy === memberId);
      // A rename before format version 2 left no record of the previous name.
      mails.flatMap(mail => inferSenderNames(mail, templates)).forEach(name => names.add(name));
      if (mails.length > 0 || forwards.some(forward => forward.sentBy === memberId)) {
        leadIds.push(id);
      }
    }
  }
  if (leadIds.length === 0) {
    return;
  }

  const encrypted = Buffer.from(encryptedNames, 'base64');
  const knownNames = JSON.parse(decryptBuffer(await getTeamKey(teamId), encrypted, memberId));
  const namesBySenderId = new Map([[memberId, [...knownNames, ...names]]]);
  for (let start = 0; start < leadIds.length; start += BATCH_LEAD_COUNT) {
    const scope = {teamId, leadIds: leadIds.slice(start, start + BATCH_LEAD_COUNT)};
    await writeLeads(scope, workspace => {
      for (const lead of workspace.listLeads().filter(({erased}) => !erased)) {
        workspace.setLead(removeSenderNames(lead, namesBySenderId, templates));
      }
    });
  }
}

/** The server has no record of these names, so a mail that matches its template must reveal them. */
export async function removeDeletedSendersFromCopies(teamId, copies) {
  const senderIds = await listDeletedSenderIds(teamId);
  const templates = await listSenderTemplates(teamId);
  const mails = copies.flatMap(copy => copy.sentMails ?? []);
  const inferNames = senderId =>
    mails
      .filter(mail => mail.sentBy === senderId)
      .flatMap(mail => inferSenderNames(mail, templates));
  const namesBySenderId = new Map(senderIds.map(id => [id, inferNames(id)]));
  return copies.map(copy =>
    copy.erased ? copy : removeSenderNames(copy, namesBySenderId, templates),
  );
}

/**
 * Removes the member's names from their mails once `transaction` has committed. A job repeats it,
 * in case this process dies or a push of that member was still in progress.
 */
export async function scheduleSenderRemoval(member, transaction) {
  const {id: memberId, teamId, displayName, previousNames} = member;
  const teamKey = await getTeamKey(teamId, {transaction});
  const names = Buffer.from(JSON.stringify([displayName, ...previousNames]));
  const encryptedNames = encryptBuffer(teamKey, names, memberId).toString('base64');
  const payload = {teamId, memberId, encryptedNames};
  await recordDeletedSender(member, transaction);
  const runAt = new Date(Date.now() + REPETITION_DELAY_MS);
  await enqueueJob('removeSenderFromMails', payload, {runAt, transaction});
  transaction.afterCommit(() => removeSenderFromMails(payload));
}
