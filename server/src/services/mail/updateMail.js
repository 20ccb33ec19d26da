import {listMails, updateSentMail} from '@fairjot/domain';
import {updateLead} from '../leads/leadWriter.js';

/**
 * Applies the result of `getChanges(mail, lead, {transaction, timestamp})` to a mail record, under
 * the lock of the lead's event. Resolves to the changed record, or to null when `getChanges`
 * returns null or the lead is erased.
 */
export async function updateMail({teamId, leadId, mailId}, getChanges) {
  let changedMail = null;
  await updateLead(teamId, leadId, async (lead, context) => {
    const mail = listMails(lead).find(({id}) => id === mailId);
    const changes = mail && (await getChanges(mail, lead, context));
    if (!changes) {
      return lead;
    }
    changedMail = {...mail, ...changes};
    return updateSentMail(lead, mailId, changes);
  });
  return changedMail;
}
