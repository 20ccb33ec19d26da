import {expect} from '@playwright/test';

/** Reads the SMTP inbox, which all tests of a run share. So each test uses its own addresses. */
export function createInbox(inboxUrl) {
  /** A mail has `subject`, `text`, `html`, `from`, `headers` and `attachments`. */
  async function listMails(address) {
    const response = await fetch(`${inboxUrl}/api/email`);
    const mails = await response.json();
    return mails.filter(mail => mail.to.some(recipient => recipient.address === address));
  }

  return {
    listMails,
    /** Returns the newest mail to `address`. */
    async waitForMail(address) {
      await expect.poll(() => listMails(address), `a mail to ${address}`).not.toHaveLength(0);
      return (await listMails(address)).at(-1);
    },
  };
}
