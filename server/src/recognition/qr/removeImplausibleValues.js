import {getFullName, isValidEmail} from '@fairjot/domain';
import {foldText, splitTokens} from '../text.js';
import {
  departments,
  firstNames,
  honorifics,
  jobTitles,
  roleMailboxes,
} from '../vocabulary/index.js';

const TEXT_FIELDS = ['firstName', 'lastName', 'title', 'company', 'street', 'city', 'country'];
// What a generator writes for an empty input: `undefined`, `N/A`, `-`. `Null` is a last name.
const PLACEHOLDER = /^(?:null|undefined|NULL|[Nn]\/[Aa]|[^\p{L}\p{N}]+)$/u;
// `Prüfer` after a wrong character set conversion: `Pr?fer`, `PrÃ¼fer`
const ENCODING_ERROR = /\p{L}\?{1,2}\p{L}|[ÃÅÄ][¡-¿ŸœŒ]/u;
// `https://probe.example`, `www.probe.example`
const WEB_ADDRESS = /^(?:https?:\/\/|www\.)/i;
// `+49 351 555012`
const PHONE_NUMBER = /^[+(]{0,2}\d[\d ()/.-]{6,}$/;
const NO_NAME = {firstName: '', lastName: ''};

function isPlausibleText(field, value) {
  // vCard's TITLE is the job title, but forms that label it "Title" get `Dr.` or `Mr`.
  const isHonorific = field === 'title' && honorifics.has(value) && !jobTitles.has(value);
  return (
    !isHonorific &&
    !isValidEmail(value) &&
    ![PLACEHOLDER, ENCODING_ERROR, WEB_ADDRESS, PHONE_NUMBER].some(pattern => pattern.test(value))
  );
}

/** Tells whether the name in a code is that of the company: `Nordlicht Systeme`. */
function isCompanyName(code, print) {
  const nameKey = foldText(getFullName(code));
  return (
    !firstNames.has(code.firstName) &&
    nameKey !== foldText(getFullName(print)) &&
    [code.company, print.company].some(company => foldText(company).startsWith(nameKey))
  );
}

/** Tells whether the name in a code is that of a function: `Sales Team`, `Kontakt`. */
function isRoleName(code) {
  const isRoleWord = word => roleMailboxes.has(word) || departments.has(word);
  return splitTokens(getFullName(code)).every(isRoleWord);
}

/** Tells whether the code files the printed first name as its last name: `N:Alex;Probe`. */
function isSwappedName(code, print) {
  return (
    foldText(code.lastName) === foldText(print.firstName) &&
    ['', foldText(print.lastName)].includes(foldText(code.firstName)) &&
    firstNames.has(code.lastName) &&
    !firstNames.has(code.firstName)
  );
}

/** Returns `code` with '' for each implausible value. `code` and `print` hold every lead field. */
export function removeImplausibleValues(code, print) {
  const implausibleFields = TEXT_FIELDS.filter(field => !isPlausibleText(field, code[field]));
  const values = {...code, ...Object.fromEntries(implausibleFields.map(field => [field, '']))};
  const isPerson =
    !isCompanyName(values, print) && !isRoleName(values) && !isSwappedName(values, print);
  return isPerson ? values : {...values, ...NO_NAME};
}
