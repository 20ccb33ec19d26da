// Codes break the vCard grammar in ways that a strict parser such as ical.js refuses.
import {isUtf8} from 'node:buffer';
import iconv from 'iconv-lite';
import {splitUnescaped, unescapeValue} from './escapes.js';

const PROPERTY_NAMES =
  'VERSION|FN|N|ORG|TITLE|ROLE|EMAIL|TEL|URL|ADR|NOTE|BDAY|NICKNAME|LABEL|PHOTO|PRODID|REV|UID|X-[A-Za-z-]{1,30}';
// `EMAIL:`, `TEL;TYPE=CELL:`, `item1.URL:`
const PROPERTY_START = String.raw`(?:item\d{1,3}\.)?(?:${PROPERTY_NAMES})(?:;[^:\s]{1,80})?:`;
const INDENTED_PROPERTY = new RegExp(String.raw`^\s+${PROPERTY_START}`, 'i');
// A space, or the characters `\n` or `\r\n`, before a property of a card that has no line breaks.
const INLINE_SEPARATOR = new RegExp(String.raw`(?:\s|(?:\\r)?\\n)(?=${PROPERTY_START})`);
// `BEGIN:VCARDVERSION:3.0`, the start of a card whose line breaks were removed
const UNSEPARATED_START = /^BEGIN:VCARD(?=[A-Z])/;
// `TEL;TYPE="voice,cell":tel:+49…` splits at the first colon outside quotes.
const HEADER_AND_VALUE = /^((?:[^:"]|"[^"]*")+):(.*)$/s;
// `=C3=BC`
const ENCODED_BYTES = /(?:=[0-9a-f]{2})+/gi;
// `END:VCARD`, with the escaped line break of a one-line card before it
const CARD_END = /(?:(?:\\r)?\\n)?END ?: ?VCARD/i;

const isQuotedPrintable = header => /quoted-printable/i.test(header);

function splitLines(text) {
  if (UNSEPARATED_START.test(text)) {
    const properties = text.replace(UNSEPARATED_START, '');
    return properties.replace(new RegExp(PROPERTY_START, 'g'), '\n$&').split('\n');
  }
  return text.split(/[\r\n]/.test(text) ? /\r\n|\r|\n/ : INLINE_SEPARATOR);
}

/** Joins folded lines, and the soft line breaks of quoted-printable values. */
function splitLogicalLines(text) {
  const lines = [];
  for (const line of splitLines(text)) {
    const previousLine = lines.at(-1) ?? '';
    const isFolded = lines.length > 0 && /^[ \t]/.test(line) && !INDENTED_PROPERTY.test(line);
    const continuation = isFolded ? line.slice(1) : line;
    if (previousLine.endsWith('=') && isQuotedPrintable(previousLine.split(':')[0])) {
      // A space after a soft line break is text, unless it interrupts a run of encoded bytes.
      const isInsideBytes = /=[0-9a-f]{2}=$/i.test(previousLine) && continuation.startsWith('=');
      lines[lines.length - 1] = previousLine.slice(0, -1) + (isInsideBytes ? continuation : line);
    } else if (isFolded) {
      lines[lines.length - 1] += continuation;
    } else {
      lines.push(line.trimStart());
    }
  }
  return lines;
}

/** Without a CHARSET parameter, phones write UTF-8 and Outlook writes Windows-1252. */
function decodeQuotedPrintable(value, header) {
  const declaredCharset = /charset=([\w-]+)/i.exec(header)?.[1];
  const isDeclared = declaredCharset && iconv.encodingExists(declaredCharset);
  return value.replace(ENCODED_BYTES, encodedBytes => {
    const bytes = Buffer.from(encodedBytes.replaceAll('=', ''), 'hex');
    const defaultCharset = isUtf8(bytes) ? 'utf-8' : 'windows-1252';
    return iconv.decode(bytes, isDeclared ? declaredCharset : defaultCharset);
  });
}

function parseProperty(line) {
  const [, header, value] = HEADER_AND_VALUE.exec(line) ?? [];
  if (!header) {
    return [];
  }
  const [qualifiedName, ...parameters] = header.toUpperCase().split(/[;,="]/);
  const [name, group] = qualifiedName.trim().split('.').reverse();
  const components = splitUnescaped(value, ';').map(component =>
    unescapeValue(isQuotedPrintable(header) ? decodeQuotedPrintable(component, header) : component),
  );
  return [{group, name, parameters, components, value: components.join(';')}];
}

/**
 * Returns the non-empty properties of the first vCard in `text`, with names and parameters in
 * upper case.
 * @returns {{group?: string, name: string, parameters: string[], components: string[], value: string}[]}
 */
export function parseVCardProperties(text) {
  const [firstCard] = text.split(CARD_END);
  return splitLogicalLines(firstCard)
    .flatMap(parseProperty)
    .filter(property => property.components.some(Boolean));
}
