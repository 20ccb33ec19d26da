import {waitUntil} from './waitUntil.mjs';

/** A mail has `subject`, `text`, `html`, `from`, `headers` and `attachments`. */
export async function listMails(inboxUrl, address) {
  const response = await fetch(`${inboxUrl}/api/email`);
  const mails = await response.json();
  return mails.filter(mail => mail.to.some(recipient => recipient.address === address));
}

/**
 * Waits for the team's mail to `address`, and presses the button of the page that its link opens.
 * @param {'opt-in' | 'opt-out' | 'invitations'} purpose
 */
export async function confirmMailLink(inboxUrl, {teamId, address, purpose}) {
  const url = await waitUntil(`${address} has a link for ${purpose}`, async () =>
    (await listMails(inboxUrl, address))
      .flatMap(mail => mail.text.split(/\s/))
      .find(word => word.includes(`/mail/${purpose}/${teamId}.`)),
  );
  const response = await fetch(url, {method: 'POST'});
  if (!response.ok) {
    throw new Error(`POST ${url} answered ${response.status}`);
  }
}
