// The bullets of a one-line address are small, so they vanish or come out as other characters.
import {applyReplacements} from '../text.js';
import {legalForms} from '../vocabulary/index.js';
import {countries} from './countries.js';
import {hasLegalForm} from './legalForms.js';
import {isNumberLabel} from './phoneLabels.js';

// D-01067, 61-200, 111 34, 1016 GV
const POSTCODE = String.raw`(?:[A-Z]{1,2}[ -])?(?:\d{4,5}|\d\d-\d{3}|\d{3} \d\d|\d{4} ?[A-Z]{2})`;
// 12, 12-14, 12 a
const HOUSE_NUMBER = String.raw`\d{1,3}(?:[-/]\d{1,3})?(?: ?[a-d])?`;
// 01067 Dresden, CA 94305, M1 2FJ, EC1A 7JQ
const HAS_POSTCODE = new RegExp(
  String.raw`(?<![\d+])${POSTCODE} \p{Lu}\p{L}|\b[A-Z]{2} \d{5}\b|\d \d[A-Z]{2}\b|[A-Z] \d[A-Z]{2}\b`,
  'u',
);
// Hafenweg 12 e 01067 Dresden
const STREET_AND_CITY = new RegExp(
  String.raw`(\p{L}{2,40})(\.? ?${HOUSE_NUMBER})(?: ?[-–./+·:] ?| [eoIl1] | )(${POSTCODE} )(\p{Lu}\p{L}{1,40})`,
  'gu',
);
const MISREAD_BULLETS = [
  // Probe GmbH + Hafenweg, but not "0351 / 555012"
  / [+/] (?=[\p{Lu}\d]|ul\.)(?<!\d . (?=\d))/gu,
  // Hafenweg I 01067
  / [Il] (?=\d)/g,
  // Probe GmbH e Hafenweg
  /(?<=mbH|AG|KG|Inc\.|Ltd\.?|\d) e (?=[\p{Lu}\d])/gu,
  // Probe GmbH -Hafenweg
  / -(?=[\p{L}\d])/gu,
  // Probe GmbH- Hafenweg
  /(?<=[\p{L}\d.])- (?=[\p{Lu}\d]|ul\.)/gu,
].map(pattern => [pattern, ' | ']);
const SPACING_REPAIRS = [
  // 01067Dresden
  [/(?<=(?:^|\D)\d{4,5})(?=\p{Lu}\p{Ll}{2})/gu, ' '],
  // Salem, OR97301
  [/(?<=, ?[A-Z]{2})(?=\d{5}\b)/g, ' '],
  // D - 01067 Dresden
  [/(?<![\p{L}\d])(D|A|CH|F|DE|AT) ?[-–] ?(?=\d{4,5} \p{Lu})/gu, '$1-'],
  // 61 - 200 Poznań, but not the house number in "Polna 61 - 200 Poznań" or a phone number
  [/(?<=^|[,|:·•] ?|\p{L} \d{1,3}\p{L}? )(\d\d) ?[-–] ?(\d{3})(?= \p{Lu}\p{L})/gu, '$1-$2'],
  // Panipat-132103
  [/(?<=\p{Ll}{3}) ?- ?(?=\d{6}\b)/gu, ' '],
];
// A space or hyphen ahead of a word that can start a street.
const WORD_GAP = /\.?[ -](?=[\p{Lu}\d]|ul\.)/gu;
// " Hafenweg 12", " 12 Mill Road"
const STREET_START = /^[^|,]{2,40}\d|^.{1,2}\d/;

/** Marks the end of a company name that runs into a street: "Probe GmbH Hafenweg 12". */
function separateCompany(text) {
  const gap = [...text.matchAll(WORD_GAP)].findLast(({index}) => {
    const head = text.slice(0, index).split('|').at(-1);
    const isBeforeStreet = STREET_START.test(text.slice(index));
    return (
      isBeforeStreet &&
      !/\d/.test(head) &&
      hasLegalForm(head) &&
      legalForms.has(head.split(' ').at(-1))
    );
  });
  if (!gap) {
    return text;
  }
  const end = gap.index + gap[0].length - 1;
  return `${text.slice(0, end)} | ${text.slice(end + 1)}`;
}

/** Puts a bar between the company, the street and the city of a line that has a postcode. */
export function separateAddressParts(rawText) {
  const text = applyReplacements(rawText, SPACING_REPAIRS);
  if (!HAS_POSTCODE.test(text)) {
    return text;
  }
  const separated = text.replace(STREET_AND_CITY, (match, street, houseNumber, postcode, city) =>
    isNumberLabel(street) || isNumberLabel(city) || countries.has(city)
      ? match
      : `${street}${houseNumber} | ${postcode}${city}`,
  );
  return separateCompany(applyReplacements(separated, MISREAD_BULLETS));
}
