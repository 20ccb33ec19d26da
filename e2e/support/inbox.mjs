import {expect} from '@playwright/test';
import {listMails} from '../../dev/stack/inbox.mjs';

/** Reads the SMTP inbox, which all tests of a run share. So each test uses its own addresses. */
export function createInbox(inboxUrl) {
  const listMailsTo = address => listMails(inboxUrl, address);

  return {
    listMails: listMailsTo,
    /** Returns the newest mail to `address`. */
    async waitForMail(address) {
      await expect.poll(() => listMailsTo(address), `a mail to ${address}`).not.toHaveLength(0);
      return (await listMailsTo(address)).at(-1);
    },
  };
}
