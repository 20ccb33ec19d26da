import {Op} from 'sequelize';
import {PendingMail} from '../../models/index.js';
import {enqueueMailJob} from './mailQueue.js';
import {updateMail} from './updateMail.js';

function markUncertain(pendingMail) {
  return updateMail(pendingMail, mail =>
    mail.status === pendingMail.status ? {status: 'failed', error: 'DELIVERY_UNCERTAIN'} : null,
  );
}

/** graphile-worker keeps a killed worker's jobs locked for 4 hours, so this runs each minute. */
export async function recoverStaleMails() {
  const staleMails = await PendingMail.findAll({
    where: {waitReason: null, staleAt: {[Op.lte]: new Date()}},
  });
  for (const pendingMail of staleMails) {
    if (pendingMail.status === 'sending') {
      await markUncertain(pendingMail);
    } else {
      await enqueueMailJob({jobKey: `sendMail:${pendingMail.leadId}:${pendingMail.mailId}`});
    }
  }
}

/** A mail that is pending in a restored backup was probably sent after the backup was taken. */
export async function failPendingMails() {
  for (const pendingMail of await PendingMail.findAll()) {
    await markUncertain(pendingMail);
  }
}
