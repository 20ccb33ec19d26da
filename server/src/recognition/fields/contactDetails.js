import {foldText, getSimilarity} from '../text.js';
import {mailProviders, roleMailboxes} from '../vocabulary/index.js';
import {parseHost} from './hosts.js';
import {findEmails, findWebsites} from './internetAddresses.js';
import {findPhoneNumbers} from './phoneNumbers.js';
import {repairInternetAddresses} from './repairInternetAddresses.js';
import {eraseSpans} from './segments.js';
import {separateAddressParts} from './separateAddressParts.js';

const MIN_READING_SIMILARITY = 0.6;
// Two addresses on one line often share their domain.
const MIN_READING_SIMILARITY_AMONG_SEVERAL = 0.85;
// @alexprobe
const SOCIAL_HANDLE = /(?<![\p{L}\d])@[\w.]{2,40}/gu;
// The most frequent misreading of a small at sign is "e": infoeprobe.example
const MAILBOX_BEFORE_E = /^(info|kontakt|contact|office|mail|hello)e(.{3,60}\..{2,12})$/;
const LONG_PROVIDER_NAMES = mailProviders.entries.filter(name => name.length >= 5);

function parseReading(line, text) {
  const repaired = {...line, text: repairInternetAddresses(text)};
  const emails = findEmails(repaired.text);
  const withoutEmails = eraseSpans(repaired, emails);
  const websites = findWebsites(withoutEmails.text);
  const rest = eraseSpans(withoutEmails, websites);
  return {
    emails,
    websites,
    rest: {...rest, text: rest.text.replace(SOCIAL_HANDLE, handle => '|'.repeat(handle.length))},
  };
}

/** Takes the emails, websites and numbers out of `line`. Each address is a list of its readings. */
function parseLine(line) {
  const [merged, ...readings] = [line.text, ...line.readings].map(text => parseReading(line, text));
  const findReading = kind => [merged, ...readings].find(reading => reading[kind].length > 0);
  const main = findReading('emails') ?? findReading('websites') ?? merged;
  const getKey = ({localPart = '', host}) => foldText(localPart + host);
  const collectReadings = kind =>
    main[kind].map(address => {
      const minSimilarity =
        main[kind].length > 1 ? MIN_READING_SIMILARITY_AMONG_SEVERAL : MIN_READING_SIMILARITY;
      const isSame = other =>
        getKey(other).endsWith(getKey(address)) ||
        getSimilarity(getKey(address), getKey(other)) >= minSimilarity;
      const others = readings.flatMap(reading => reading[kind]).filter(isSame);
      return others.length > 0 ? [address, ...others] : [address];
    });
  const rest = {...main.rest, text: separateAddressParts(main.rest.text)};
  const numbers = findPhoneNumbers(rest.text);
  return {
    emails: collectReadings('emails'),
    websites: collectReadings('websites'),
    numbers: numbers.map(number => ({...number, line})),
    rest: eraseSpans(rest, numbers),
  };
}

/** Returns the email that `host` is, if its at sign was read as a letter ahead of a known domain. */
function parseMisreadEmail(rawHost, websiteDomain) {
  const host = rawHost.toLowerCase();
  const suffix = host.slice(host.lastIndexOf('.'));
  const domain = [websiteDomain, ...LONG_PROVIDER_NAMES.map(name => name + suffix)].find(
    other => other && host.endsWith(other) && /^.{2,}[^.]$/.test(host.slice(0, -other.length)),
  );
  if (domain) {
    return {localPart: host.slice(0, -domain.length - 1), host: domain};
  }
  const [, localPart, rest] = MAILBOX_BEFORE_E.exec(host) ?? [];
  return localPart && {localPart, host: rest};
}

function chooseWebsite(websites) {
  return (
    websites.find(([{isExplicit}]) => isExplicit) ??
    websites.toSorted((first, second) => first[0].host.length - second[0].host.length)[0]
  );
}

/** Looks for an email among the bare domains. Returns {email, website}. */
function recoverEmail(websites) {
  const website = chooseWebsite(websites);
  const domain = website && parseHost(website[0].host).domain;
  const parseReadings = readings =>
    readings.map(({host}) => parseMisreadEmail(host, domain)).filter(Boolean);
  const misread = websites.find(other => !other[0].isExplicit && parseReadings(other).length > 0);
  return {
    email: misread && parseReadings(misread),
    website: chooseWebsite(websites.filter(other => other !== misread)),
  };
}

/**
 * Takes the email, the website and the phone numbers out of `lines`.
 * @returns {{email?: object[], website?: object[], numbers: object[], remainingLines: object[]}}
 *   `email` and `website` list the readings of one address.
 */
export function extractContactDetails(lines) {
  const details = lines.map(parseLine);
  const emails = details.flatMap(detail => detail.emails);
  const websites = details.flatMap(detail => detail.websites).filter(([{isSocial}]) => !isSocial);
  const email = emails.find(([{localPart}]) => !roleMailboxes.has(localPart)) ?? emails[0];
  return {
    ...(email ? {email, website: chooseWebsite(websites)} : recoverEmail(websites)),
    numbers: details.flatMap(detail => detail.numbers),
    remainingLines: details.map(detail => detail.rest),
  };
}
