// Turns the values of a code's properties into lead fields, for every format alike.
import {isValidUrl, normalizeUrl, splitPhoneExtension} from '@fairjot/domain';
import {choosePhoneNumbers} from '../fields/choosePhoneNumbers.js';
import {parseAddressText} from '../fields/extractAddress.js';
import {isSocialProfile} from '../fields/hosts.js';
import {hasLegalForm} from '../fields/legalForms.js';
import {interpretHonorifics, parsePersonName} from '../fields/parsePersonName.js';
import {splitTokens} from '../text.js';
import {
  addressUnits,
  degrees,
  firstNames,
  honorifics,
  jobTitles,
  legalForms,
} from '../vocabulary/index.js';

// `alex@probe.example`, `https://probe.example`, `Stand 12`
const NON_NAME_CHARACTER = /[@/:\d]/;
// `01067`, `01-067`
const NUMERIC_POSTCODE = /^\d[\d -]{2,}\d$/;
// `TYPE=CELL`, `X-ABLabel:Mobile`
const MOBILE_TYPE = /cell|mobil|handy|iphone/i;
// `TYPE=workfax`
const NON_VOICE_TYPE = /fax|pager/i;

const hasDigit = text => /\d/.test(text);
const joinNonEmpty = (texts, separator) => texts.filter(Boolean).join(separator);

/** Returns `Probe` for `Probe Jr.`, but keeps `Ma`, which is a name as well as a degree. */
function removeNameSuffix(text) {
  const tokens = splitTokens(text);
  return tokens.length > 1 && isNameSuffix(tokens.at(-1))
    ? tokens.slice(0, -1).join(' ').replace(/,$/, '')
    : text;
}

function isNameSuffix(text) {
  return degrees.has(text) && !/^(?!Jr|Sr)\p{Lu}\p{Ll}+$/u.test(text);
}

function removeHonorifics(text) {
  const isHonorific = token => token.endsWith('.') && honorifics.has(token);
  return splitTokens(text)
    .filter(token => !isHonorific(token))
    .join(' ');
}

/** Splits `Alex Probe`, `Alex Probe, PhD`, `Alex Probe, CEO` or `Prueba Rivas, Elena`. */
function splitFullName(fullName) {
  const [firstSegment, secondSegment] = fullName
    .split(',')
    .map(segment => segment.trim())
    .filter(segment => !isNameSuffix(segment));
  const isFollowedByTitle = () => firstSegment.includes(' ') && jobTitles.occursIn(secondSegment);
  if (secondSegment && !isFollowedByTitle()) {
    return {firstName: removeHonorifics(secondSegment), lastName: removeNameSuffix(firstSegment)};
  }
  return parsePersonName(firstSegment ?? '') ?? {lastName: firstSegment};
}

/** Returns `Alex Probe` for `Alex Probe, Nordlicht GmbH`, but keeps `Alex Probe, Inc.` whole. */
function removeAffiliation(text) {
  const [person, affiliation = ''] = text.split(',');
  const [personTokens, affiliationTokens] = [person, affiliation].map(splitTokens);
  const isPerson =
    personTokens.length > 1 && firstNames.has(personTokens[0]) && !hasLegalForm(person);
  const isAffiliation =
    affiliationTokens.length > 0 &&
    !firstNames.has(affiliationTokens[0]) &&
    !legalForms.has(affiliation);
  return isPerson && isAffiliation ? person : text;
}

/**
 * Generators put the whole name into either component, and a company or an address into both.
 * @returns {{firstName?: string, lastName?: string, company?: string}}
 */
function splitName({firstName, lastName, fullName}) {
  const hasBothComponents = Boolean(firstName && lastName);
  const text = hasBothComponents
    ? `${firstName} ${lastName}`
    : removeAffiliation(fullName || firstName || lastName || '');
  if (!text || NON_NAME_CHARACTER.test(text)) {
    return hasBothComponents && fullName ? splitName({fullName}) : {};
  }
  if (hasLegalForm(text)) {
    return {company: text};
  }
  if (hasBothComponents) {
    // `N:Brandt;Alex Brandt` and `N:Alex Brandt;Alex Brandt` repeat the last name.
    return firstName.includes(' ') && ` ${firstName}`.endsWith(` ${lastName}`)
      ? splitName({fullName: firstName})
      : {firstName: removeHonorifics(firstName), lastName: removeNameSuffix(lastName)};
  }
  if (text === firstName && splitTokens(text).length === 1) {
    return {firstName};
  }
  const name = splitFullName(text);
  return {firstName: name.firstName, lastName: name.lastName};
}

/** Adds the honorifics, which stand in `prefix` or in any part of the name. "Herr" can be a name. */
export function interpretName({prefix, firstName, lastName, fullName}) {
  const name = splitName({firstName, lastName, fullName});
  const listTokens = (...texts) => splitTokens(joinNonEmpty(texts, ' ').replaceAll(',', ' '));
  const lastNameTokens = listTokens(name.lastName);
  const honorificTokens = listTokens(prefix, firstName, lastName, fullName?.split(',')[0]).filter(
    // `MS` behind a name is a degree.
    token => !lastNameTokens.includes(token) && !/^M\.?S\.?$/.test(token),
  );
  const values = name.lastName ? Object.entries(interpretHonorifics(honorificTokens)) : [];
  return {...name, ...Object.fromEntries(values.filter(([, value]) => value))};
}

/** Puts `Suite 4` behind the street, in whichever component it stands. */
function joinStreet(street, extendedAddress) {
  const isSwapped = addressUnits.has(splitTokens(street)[0] ?? '');
  return joinNonEmpty(isSwapped ? [extendedAddress, street] : [street, extendedAddress], ', ');
}

/** Moves the components of `street;city;postcode;country` to their indexes in the standard. */
function alignAddressComponents(components) {
  const isPostcode = (text = '') => NUMERIC_POSTCODE.test(text);
  const lacksLeadingComponents = Boolean(components[0]) && isPostcode(components[2]);
  const paddedComponents = lacksLeadingComponents ? ['', '', ...components] : components;
  const [box, extendedAddress, street, city, region, postcode = '', country] = paddedComponents;
  return isPostcode(region) && !hasDigit(postcode)
    ? [box, extendedAddress, street, city, '', region, country || postcode]
    : paddedComponents;
}

/** Takes the seven components of a vCard or MeCard address. Misplaced ones are read as text. */
export function interpretAddress(components) {
  const [box = '', extendedAddress = '', street = '', city = '', region, postcode = '', country] =
    alignAddressComponents(components);
  const fullStreet = joinStreet(street, extendedAddress) || box;
  const isValidCity = city !== '' && !/^\d|\d{4}/.test(city);
  if (isValidCity && (postcode === '' || hasDigit(postcode))) {
    return {street: fullStreet, city, postcode, country};
  }
  const locality = hasDigit(city) ? [city, postcode, region] : [postcode, city];
  const address = parseAddressText(joinNonEmpty([fullStreet, joinNonEmpty(locality, ' ')], ', '));
  const hasLocality = locality.some(Boolean);
  return {
    street: hasLocality ? fullStreet : address.street,
    city: address.city,
    postcode: address.postcode ?? (hasDigit(postcode) ? postcode : undefined),
    country: country || address.country,
  };
}

/** @param {{text: string, type?: string}[]} numbers `type` holds the code's types and label */
export function interpretNumbers(numbers, region) {
  const voiceNumbers = numbers
    .filter(({text, type = ''}) => text && !NON_VOICE_TYPE.test(type))
    .map(({text, type = ''}) => {
      const {phone, phoneExtension} = splitPhoneExtension(text.replace(/^tel:/i, ''));
      return {
        text: phone,
        extension: phoneExtension && ` x${phoneExtension}`,
        kind: MOBILE_TYPE.test(type) ? 'mobile' : undefined,
        label: type,
        isFromCode: true,
      };
    });
  return choosePhoneNumbers(voiceNumbers, region);
}

/** A profile on a social network is not the company's site. */
export function interpretUrls(urls) {
  const validUrls = urls.filter(url => isValidUrl(normalizeUrl(url)));
  return {
    website: validUrls.find(url => !isSocialProfile(url)),
    profileUrl: validUrls.find(isSocialProfile),
  };
}
