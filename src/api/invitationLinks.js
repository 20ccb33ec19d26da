import {INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH} from '@fairjot/domain';
import {parseServerOrigin} from './serverAddress';

const CODE_FRAGMENT = `#([${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}})\\b`;
// A messenger or mail server may add a query to the link.
const WEB_LINK_PATTERN = new RegExp(`(https?://[^\\s/]+)/join/?(?:\\?[^\\s#]*)?${CODE_FRAGMENT}`);
// The server's page at the web link opens this one.
const APP_LINK_PATTERN = new RegExp(`^fairjot://join/?\\?server=([^\\s#&]+)${CODE_FRAGMENT}`);

/** @typedef {{serverOrigin: string, inviteCode: string}} Invitation */

/** A browser sends no fragment, so the code reaches no log and no link preview. */
export function createInvitationLink({serverOrigin, inviteCode}) {
  return `${serverOrigin}/join#${inviteCode}`;
}

/** Returns the `Invitation` of an app link or of a text that contains a web link, or null. */
export function parseInvitation(text) {
  const match = text.match(APP_LINK_PATTERN) ?? text.match(WEB_LINK_PATTERN);
  const serverOrigin = match && parseServerOrigin(match[1]);
  return serverOrigin && {serverOrigin, inviteCode: match[2]};
}
