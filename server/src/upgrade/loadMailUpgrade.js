import {inferSenderNames, removeSenderNames} from '../mail/senderNames.js';
import {decryptBuffer} from '../services/encryption.js';
import {readLeadRows} from '../services/leads/readLeadRows.js';
import {listSenderTemplates} from '../services/mail/senderRemoval.js';

/** A damaged document counts as having no mails. Its own upgrade reports it. */
function readMails({id, document}, teamKey) {
  try {
    return JSON.parse(decryptBuffer(teamKey, document, id)).sentMails ?? [];
  } catch {
    return [];
  }
}

/**
 * Format version 1 left a deleted account's name in its mails, and kept no other record of it. One
 * mail that still matches its template reveals the name for all mails of that sender.
 *
 * @returns {Promise<(lead: object) => object>} removes these names from a lead of the team
 */
export async function loadMailUpgrade({teamId, teamKey, members}) {
  const templates = await listSenderTemplates(teamId);
  const memberIds = new Set(members.flatMap(({id, previousIds}) => [id, ...previousIds]));
  const namesBySenderId = new Map();
  for await (const rows of readLeadRows(teamId)) {
    const mails = rows
      .filter(row => row.schemaVersion === 1)
      .flatMap(row => readMails(row, teamKey));
    for (const mail of mails.filter(({sentBy}) => !memberIds.has(sentBy))) {
      const names = [
        ...(namesBySenderId.get(mail.sentBy) ?? []),
        ...inferSenderNames(mail, templates),
      ];
      namesBySenderId.set(mail.sentBy, [...new Set(names)]);
    }
  }
  return lead => (lead.erased ? lead : removeSenderNames(lead, namesBySenderId, templates));
}
