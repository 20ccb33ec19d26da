import {DEFAULT_PRIMARY_COLOR} from '@fairjot/domain';
import Mustache from 'mustache';
import {createColors, readTemplate, splitLines} from './templateData.js';
import {TEXTS} from './texts.js';

const TEMPLATE = readTemplate('page.mustache');

/** The brand of a page whose link names no team. */
export const NEUTRAL_BRAND = {
  name: 'Fairjot',
  primaryColor: DEFAULT_PRIMARY_COLOR,
  mailFooter: '',
  privacyUrl: '',
  logo: null,
};

/**
 * Returns a page that makes no further requests.
 * @param {object} page `icon` is 'document', 'clock', 'mail', 'check' or 'warning'. `link` is a
 *   button of `{label, url}`, and `submitLabel` a button that posts to the page's own URL. `content`
 *   holds a Mustache `template` that follows the message, and its values. `quotes` are texts
 *   that are set off below the message.
 */
export function renderPage({
  brand,
  language,
  icon,
  title,
  message,
  quotes,
  link,
  submitLabel,
  content,
}) {
  const view = {
    brand,
    language,
    title,
    message,
    quotes,
    link,
    submitLabel,
    content,
    icons: {[icon]: true},
    texts: TEXTS[language],
    colors: createColors(brand.primaryColor),
    logoBase64: brand.logo?.content.toString('base64'),
    footerLines: splitLines(brand.mailFooter),
  };
  return Mustache.render(TEMPLATE, view, {content: content?.template});
}
