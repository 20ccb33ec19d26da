import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH} from '@fairjot/domain';
import {NEUTRAL_BRAND, renderPage} from '../mail/renderPage.js';
import {INVITATION_TEXTS} from './texts.js';

const CONTENT_TEMPLATE = readFileSync(new URL('./content.mustache', import.meta.url), 'utf8');

// Only the browser knows the fragment. The app parses the link in src/api/invitationLinks.js.
const SCRIPT = `
function showInvitation() {
  const code = location.hash.match(/^#([${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}})\\b/)?.[1];
  document.getElementById('invitation').hidden = !code;
  document.getElementById('incomplete').hidden = Boolean(code);
  document.getElementById('open').href = 'fairjot://join?server=' + location.origin + '#' + code;
  document.getElementById('server').textContent = location.host;
  document.getElementById('code').textContent = code;
}
addEventListener('hashchange', showInvitation);
showInvitation();
`;

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "frame-ancestors 'none'",
  'img-src data:',
  "style-src 'unsafe-inline'",
  `script-src 'sha256-${createHash('sha256').update(SCRIPT).digest('base64')}'`,
].join('; ');

/** The page behind every invitation link. The request has no invite code, so it names no team. */
export function showInvitationPage(req, res) {
  const language = req.acceptsLanguages(...Object.keys(INVITATION_TEXTS)) || 'en';
  const {title, message, ...texts} = INVITATION_TEXTS[language];
  const content = {...texts, script: SCRIPT, template: CONTENT_TEMPLATE};
  res.set('Content-Security-Policy', CONTENT_SECURITY_POLICY);
  res.send(renderPage({brand: NEUTRAL_BRAND, language, icon: 'mail', title, message, content}));
}
