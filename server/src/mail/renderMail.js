import Mustache from 'mustache';
import {splitIntoLinks} from './splitIntoLinks.js';
import {createColors, describeDocument, readTemplate, splitLines} from './templateData.js';
import {TEXTS} from './texts.js';

export const LOGO_CONTENT_ID = 'logo@fairjot';

const HTML_TEMPLATE = readTemplate('mail.mustache');
const PARTIALS = {line: readTemplate('line.mustache').trim()};

function createLines(text) {
  return splitLines(text).map(line => ({segments: splitIntoLinks(line)}));
}

function getUrlHost(url) {
  return url.split(/[/?#]/)[2];
}

function renderText({brand, body, links, expiryNotice, optOutUrl, texts}) {
  const footerLines = [
    brand.mailFooter || brand.name,
    brand.privacyUrl && `${texts.privacy}: ${brand.privacyUrl}`,
    `${texts.optOut}: ${optOutUrl}`,
  ];
  const sections = [
    body,
    ...links.map(link => `${link.title}\n${link.url}`),
    expiryNotice,
    `-- \n${footerLines.filter(Boolean).join('\n\n')}`,
  ];
  return `${sections.filter(Boolean).join('\n\n')}\n`;
}

/**
 * Returns `{html, text}`.
 * @param {object} content `links` is a list of `{title, url, isDocument, sizeBytes}`
 */
export function renderMail(content) {
  const {brand, language, body, links} = content;
  const texts = TEXTS[language];
  const data = {
    ...content,
    texts,
    colors: createColors(brand.primaryColor),
    logoContentId: LOGO_CONTENT_ID,
    bodyLines: createLines(body),
    footerLines: createLines(brand.mailFooter || brand.name),
    expiryNotice: links.some(link => link.isDocument) ? texts.linkExpiry : '',
    links: links.map(link => ({
      ...link,
      detail: link.isDocument ? describeDocument(link.sizeBytes, language) : getUrlHost(link.url),
    })),
  };
  return {html: Mustache.render(HTML_TEMPLATE, data, PARTIALS), text: renderText(data)};
}
