import {NEUTRAL_BRAND, renderPage} from '../mail/renderPage.js';
import {TEXTS} from '../mail/texts.js';
import {verifyLinkToken} from '../services/mail/mailLinks.js';

/** For a link that names no language. Prefers the browser's to `defaultLanguage`. */
function chooseLanguage(req, defaultLanguage) {
  return req.acceptsLanguages(defaultLanguage, ...Object.keys(TEXTS)) || defaultLanguage;
}

/** Sets `req.mailLink` to `{team, claims, language}`, or answers an invalid link with a page. */
export function verifyMailLink(purpose) {
  return async (req, res, next) => {
    const link = await verifyLinkToken(purpose, req.params.token);
    const language = link?.language ?? chooseLanguage(req, link?.team.language ?? 'en');
    if (link) {
      req.mailLink = {...link, language};
      next();
    } else {
      const content = TEXTS[language].pages.invalid();
      res
        .status(404)
        .send(renderPage({brand: NEUTRAL_BRAND, language, icon: 'warning', ...content}));
    }
  };
}
