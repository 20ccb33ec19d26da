import {parsePersonName} from '../fields/parsePersonName.js';
import {splitUnescaped, unescapeValue} from './escapes.js';

const isQuotedPrintable = header => /quoted-printable/i.test(header);

/** Joins folded lines, and the soft line breaks of quoted-printable values. */
function unfoldLines(text) {
  const lines = [];
  for (const line of text.split(/\r\n|\r|\n/)) {
    const previous = lines.at(-1) ?? '';
    if (previous.endsWith('=') && isQuotedPrintable(previous.split(':')[0])) {
      lines[lines.length - 1] = previous.slice(0, -1) + line;
    } else if (lines.length > 0 && /^[ \t]/.test(line)) {
      lines[lines.length - 1] += line.slice(1);
    } else {
      lines.push(line);
    }
  }
  return lines;
}

function decodeQuotedPrintable(value, header) {
  const encoding = /charset=(iso-8859-1|windows-1252)/i.test(header) ? 'latin1' : 'utf8';
  return value.replace(/(?:=[0-9a-f]{2})+/gi, escapes =>
    Buffer.from(escapes.replaceAll('=', ''), 'hex').toString(encoding),
  );
}

function parseProperty(line) {
  const [, header, value] = /^((?:[^:"]|"[^"]*")+):(.*)$/s.exec(line) ?? [];
  if (!header) {
    return [];
  }
  const [name, ...parameters] = header.toUpperCase().split(/[;,="]/);
  const decode = part => (isQuotedPrintable(header) ? decodeQuotedPrintable(part, header) : part);
  const components = splitUnescaped(value, ';').map(part => unescapeValue(decode(part)));
  return [{name: name.split('.').at(-1), parameters, components, value: components.join(';')}];
}

/** Ranks work values before preferred ones, and private ones last. */
function getRank({parameters}) {
  const hasParameter = name => Number(parameters.includes(name));
  return 2 * hasParameter('WORK') + hasParameter('PREF') - 2 * hasParameter('HOME');
}

/** Some generators put the whole name into the first component of N, or write only FN. */
function parseName([lastName, firstName] = [], formattedName, company) {
  if (firstName) {
    return {firstName, lastName};
  }
  const fullName = formattedName ?? lastName;
  if (!fullName || fullName === company) {
    return {};
  }
  return parsePersonName(fullName) ?? {lastName: lastName ?? fullName};
}

/** Returns the lead fields in a vCard 2.1, 3.0 or 4.0. Absent fields are undefined or empty. */
export function parseVCard(text) {
  const [firstCard] = text.split(/^END:VCARD/im);
  const properties = unfoldLines(firstCard)
    .flatMap(parseProperty)
    .filter(property => property.components.some(Boolean))
    .sort((first, second) => getRank(second) - getRank(first));
  const findProperty = (name, isMatch = () => true) =>
    properties.find(property => property.name === name && isMatch(property.parameters));
  const findNumber = isMatch =>
    findProperty(
      'TEL',
      types => !types.includes('FAX') && !types.includes('PAGER') && isMatch(types),
    )?.components[0];

  const company = findProperty('ORG')?.components[0];
  const name = parseName(findProperty('N')?.components, findProperty('FN')?.value, company);
  const [, extendedAddress, street, city, , postcode, country] =
    findProperty('ADR')?.components ?? [];
  return {
    firstName: name.firstName,
    lastName: name.lastName,
    title: (findProperty('TITLE') ?? findProperty('ROLE'))?.value,
    company,
    email: findProperty('EMAIL')?.value,
    phone: findNumber(types => !types.includes('CELL')),
    mobile: findNumber(types => types.includes('CELL')),
    website: findProperty('URL')?.value,
    street: street || extendedAddress,
    city,
    postcode,
    country,
  };
}
