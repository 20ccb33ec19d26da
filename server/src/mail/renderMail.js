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

function renderTableText({heading, rows}) {
  return [heading.toUpperCase(), ...rows.map(({label, value}) => `${label}: ${value}`)].join('\n');
}

function renderText({brand, body, tables, links, notice, optIn, optOutUrl, optOutLabel, texts}) {
  const footerLines = [
    brand.mailFooter || brand.name,
    brand.privacyUrl && `${texts.privacy}: ${brand.privacyUrl}`,
    optOutUrl && `${optOutLabel}: ${optOutUrl}`,
  ];
  const sections = [
    body,
    ...tables.map(renderTableText),
    ...links.map(link => `${link.title}\n${link.url}`),
    notice,
    optIn && `${optIn.text}\n${optIn.url}`,
    `-- \n${footerLines.filter(Boolean).join('\n\n')}`,
  ];
  return `${sections.filter(Boolean).join('\n\n')}\n`;
}

/**
 * Returns `{html, text}`.
 * @param {object} content `links` is a list of `{title, url, isDocument, sizeBytes}`, in which a
 *   `detail` replaces the size or host. `tables`, a list of `{heading, rows: [[label, value]]}`,
 *   `notice`, `optIn` (`{text, label, url}`), `optOutUrl` and `optOutLabel` are optional.
 */
export function renderMail(content) {
  const {brand, language, body, links, tables = []} = content;
  const texts = TEXTS[language];
  const describeLink = link =>
    link.isDocument ? describeDocument(link.sizeBytes, language) : getUrlHost(link.url);
  const data = {
    notice: links.some(link => link.isDocument) ? texts.linkExpiry : '',
    optOutLabel: texts.optOut,
    ...content,
    texts,
    colors: createColors(brand.primaryColor),
    logoContentId: LOGO_CONTENT_ID,
    bodyLines: createLines(body),
    footerLines: createLines(brand.mailFooter || brand.name),
    tables: tables
      .filter(({rows}) => rows.length > 0)
      .map(({heading, rows}) => ({
        heading,
        rows: rows.map(([label, value]) => ({label, value, valueLines: createLines(value)})),
      })),
    links: links.map(link => ({detail: describeLink(link), ...link})),
  };
  return {html: Mustache.render(HTML_TEMPLATE, data, PARTIALS), text: renderText(data)};
}
