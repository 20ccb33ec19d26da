// The pages behind a recipient's links. Mail scanners open every link, so a GET changes nothing.
import {HttpError} from '../errors/HttpError.js';
import {FORWARDING_TEXTS} from '../mail/forwardingTexts.js';
import {
  createFileName,
  createForwardPdf,
  findLinkLead,
} from '../services/forwarding/forwardedLeads.js';
import {findInvitedRecipient, findLinkRecipients} from '../services/forwarding/forwardingLinks.js';
import {setRecipientStatus} from '../services/forwarding/recipients.js';
import {countAttempt, limiters} from '../services/rateLimits.js';
import {sendBrandedPage} from './sendBrandedPage.js';

const PAGES = {
  invitation: {status: 200, icon: 'mail'},
  confirmed: {status: 200, icon: 'check'},
  invitationExpired: {status: 410, icon: 'clock'},
  unsubscription: {status: 200, icon: 'mail'},
  unsubscribed: {status: 200, icon: 'check'},
  leadUnavailable: {status: 410, icon: 'clock'},
  downloadLimit: {status: 429, icon: 'clock'},
};

function sendPage(res, mailLink, pageName, recipient) {
  const {team, language} = mailLink;
  const {status, icon} = PAGES[pageName];
  const content = FORWARDING_TEXTS[language].pages[pageName](team.name, recipient?.email);
  return sendBrandedPage(res.status(status), mailLink, {icon, ...content});
}

export async function showInvitation({mailLink}, res) {
  const recipient = await findInvitedRecipient(mailLink);
  if (!recipient) {
    await sendPage(res, mailLink, 'invitationExpired');
    return;
  }
  await sendPage(
    res,
    mailLink,
    recipient.status === 'confirmed' ? 'confirmed' : 'invitation',
    recipient,
  );
}

export async function confirmInvitation({mailLink}, res) {
  const recipient = await findInvitedRecipient(mailLink);
  if (recipient) {
    await setRecipientStatus(recipient, 'confirmed');
  }
  await sendPage(res, mailLink, recipient ? 'confirmed' : 'invitationExpired');
}

export async function showUnsubscription({mailLink}, res) {
  const recipients = await findLinkRecipients(mailLink, {status: 'confirmed'});
  await sendPage(res, mailLink, recipients.length > 0 ? 'unsubscription' : 'unsubscribed');
}

export async function confirmUnsubscription({mailLink}, res) {
  for (const recipient of await findLinkRecipients(mailLink)) {
    await setRecipientStatus(recipient, 'unsubscribed');
  }
  await sendPage(res, mailLink, 'unsubscribed');
}

async function consumeDownload({team, claims}) {
  try {
    await countAttempt(limiters.downloadsByForward, `${team.id} ${claims.mailId}`);
    return true;
  } catch (error) {
    if (error instanceof HttpError) {
      return false;
    }
    throw error;
  }
}

export async function downloadForwardedLead({mailLink}, res) {
  const lead = await findLinkLead(mailLink);
  if (!lead) {
    await sendPage(res, mailLink, 'leadUnavailable');
  } else if (await consumeDownload(mailLink)) {
    const pdf = await createForwardPdf(mailLink.team.id, lead, mailLink.language);
    res.attachment(createFileName(lead, 'pdf')).send(pdf);
  } else {
    await sendPage(res, mailLink, 'downloadLimit');
  }
}
