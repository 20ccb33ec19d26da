import {enqueueJob} from './jobQueue.js';

function getQueuedMailIds(lead) {
  return (lead?.sentMails ?? []).filter(mail => mail.status === 'queued').map(mail => mail.id);
}

/** Called by the lead writer, inside its transaction. A merge re-enqueues under the survivor. */
export async function enqueueQueuedMails({teamId, changes, transaction}) {
  for (const {before, after} of changes) {
    const knownMailIds = getQueuedMailIds(before);
    for (const mailId of getQueuedMailIds(after).filter(id => !knownMailIds.includes(id))) {
      await enqueueJob('sendMail', {teamId, leadId: after.id, mailId}, {transaction});
    }
  }
}
