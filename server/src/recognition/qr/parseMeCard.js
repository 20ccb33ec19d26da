import {parseAddressText} from '../fields/extractAddress.js';
import {parsePersonName} from '../fields/parsePersonName.js';
import {isMobileNumber} from '../fields/choosePhoneNumbers.js';
import {splitUnescaped, unescapeValue} from './escapes.js';

const ADDRESS_COMPONENT_COUNT = 7;

function parseName(value = '') {
  const [lastName, firstName] = splitUnescaped(value, ',').map(part => unescapeValue(part));
  return firstName === undefined
    ? (parsePersonName(lastName) ?? {lastName})
    : {firstName, lastName};
}

/** The format has seven components, but most generators write the address as free text. */
function parseAddress(value = '') {
  const components = splitUnescaped(value, ',').map(part => unescapeValue(part));
  if (components.length !== ADDRESS_COMPONENT_COUNT) {
    return parseAddressText(unescapeValue(value));
  }
  const [, , street, city, , postcode, country] = components;
  return {street, city, postcode, country};
}

/** Returns the lead fields in a MeCard. Absent fields are undefined or empty. */
export function parseMeCard(text) {
  const properties = splitUnescaped(text.replace(/^MECARD:/i, ''), ';').map(property => {
    const [name, ...valueParts] = property.split(':');
    return {name: name.trim().toUpperCase(), value: valueParts.join(':')};
  });
  const findValue = name => properties.find(property => property.name === name)?.value;
  const numbers = properties
    .filter(({name}) => name === 'TEL')
    .map(({value}) => unescapeValue(value));
  const {firstName, lastName} = parseName(findValue('N'));
  return {
    firstName,
    lastName,
    title: unescapeValue(findValue('TITLE')),
    company: unescapeValue(findValue('ORG')),
    email: unescapeValue(findValue('EMAIL')),
    phone: numbers.find(number => !isMobileNumber(number)),
    mobile: numbers.find(number => isMobileNumber(number)),
    website: unescapeValue(findValue('URL')),
    ...parseAddress(findValue('ADR')),
  };
}
