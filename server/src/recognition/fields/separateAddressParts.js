// The bullets of a one-line address are small, so they vanish or come out as other characters.
import {faxLabels, legalForms, mobileLabels, phoneLabels} from '../vocabulary/index.js';
import {countries} from './countries.js';
import {hasLegalForm} from './legalForms.js';

const POSTCODE = String.raw`(?:[A-Z]{1,2}[ -])?(?:\d{4,5}|\d\d-\d{3}|\d{3} \d\d|\d{4} ?[A-Z]{2})`;
const HOUSE_NUMBER = String.raw`\d{1,3}(?:[-/]\d{1,3})?(?: ?[a-d])?`;
const HAS_POSTCODE = new RegExp(
  String.raw`(?<![\d+])${POSTCODE} \p{Lu}\p{L}|\b[A-Z]{2} \d{5}\b|\d \d[A-Z]{2}\b|[A-Z] \d[A-Z]{2}\b`,
  'u',
);
const STREET_AND_CITY = new RegExp(
  String.raw`(\p{L}{2,40})(\.? ?${HOUSE_NUMBER})(?: ?[-–./+·:] ?| [eoIl1] | )(${POSTCODE} )(\p{Lu}\p{L}{1,40})`,
  'gu',
);
const MISREAD_BULLET =
  / [+/] (?=[\p{Lu}\d]|ul\.)(?<!\d . (?=\d))| [Il] (?=\d)|(?<=(?:mbH|AG|KG|Inc\.|Ltd\.?|\d)) e (?=[\p{Lu}\d])| -(?=[\p{L}\d])|(?<=[\p{L}\d.])- (?=[\p{Lu}\d]|ul\.)/gu;

const isNumberLabel = word =>
  [faxLabels, mobileLabels, phoneLabels].some(labels => labels.has(word));

function restoreSpaces(text) {
  return text
    .replace(/(?<=(?:^|\D)\d{4,5})(?=\p{Lu}\p{Ll}{2})|(?<=, ?[A-Z]{2})(?=\d{5}\b)/gu, ' ')
    .replace(/(?<![\p{L}\d])(D|A|CH|F|DE|AT) ?[-–] ?(?=\d{4,5} \p{Lu})/gu, '$1-');
}

/** Marks the end of a company name that runs into a street: "Probe GmbH Hafenweg 12". */
function separateCompany(text) {
  const gap = [...text.matchAll(/\.?[ -](?=[\p{Lu}\d]|ul\.)/gu)].findLast(({index}) => {
    const head = text.slice(0, index).split('|').at(-1);
    const isBeforeStreet = /^[^|,]{2,40}\d|^.{1,2}\d/.test(text.slice(index));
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
  const text = restoreSpaces(rawText);
  if (!HAS_POSTCODE.test(text)) {
    return text;
  }
  const separated = text.replace(STREET_AND_CITY, (match, street, houseNumber, postcode, city) =>
    isNumberLabel(street) || isNumberLabel(city) || countries.has(city)
      ? match
      : `${street}${houseNumber} | ${postcode}${city}`,
  );
  return separateCompany(separated.replace(MISREAD_BULLET, ' | '));
}
