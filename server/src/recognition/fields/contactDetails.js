import {foldText, getSimilarity} from '../text.js';
import {roleMailboxes} from '../vocabulary/index.js';
import {parseHost} from './hosts.js';
import {findEmails, findWebsites} from './internetAddresses.js';
import {findPhoneNumbers} from './phoneNumbers.js';
import {eraseSpans} from './segments.js';
import {separateAddressParts} from './separateAddressParts.js';
import {tightenAddresses} from './tightenAddresses.js';

const MIN_READING_SIMILARITY = 0.6;
const SOCIAL_HANDLE = /(?<![\p{L}\d])@[\w.]{2,40}/gu;

function parseReading(line, text) {
  const tightened = {...line, text: tightenAddresses(text)};
  const emails = findEmails(tightened.text);
  const withoutEmails = eraseSpans(tightened, emails);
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
      const minSimilarity = main[kind].length > 1 ? 0.85 : MIN_READING_SIMILARITY;
      const isSame = other => getSimilarity(getKey(address), getKey(other)) >= minSimilarity;
      const others = readings.flatMap(reading => reading[kind]).filter(isSame);
      return others.length > 0 ? [address, ...others] : [address];
    });
  const rest = {...main.rest, text: separateAddressParts(main.rest.text)};
  const numbers = findPhoneNumbers(rest.text);
  return {
    emails: collectReadings('emails'),
    websites: collectReadings('websites'),
    numbers,
    rest: eraseSpans(rest, numbers),
  };
}

/** Finds an email whose at sign was read as a letter, by the website's domain at its end. */
function recoverEmail(bareDomains, website) {
  const domain = website && parseHost(website[0].host).domain;
  const readings = bareDomains
    .flat()
    .map(({host}) => host.toLowerCase())
    .filter(host => host.endsWith(domain) && host.length > domain.length + 2)
    .map(host => ({localPart: host.slice(0, -domain.length - 1), host: domain}));
  return readings.length > 0 ? readings : undefined;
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
  const website =
    websites.find(([{isExplicit}]) => isExplicit) ??
    websites.toSorted((first, second) => first[0].host.length - second[0].host.length)[0];
  const bareDomains = websites.filter(other => other !== website && !other[0].isExplicit);
  return {
    email:
      emails.find(([{localPart}]) => !roleMailboxes.has(localPart)) ??
      emails[0] ??
      recoverEmail(bareDomains, website),
    website,
    numbers: details.flatMap(detail => detail.numbers),
    remainingLines: details.map(detail => detail.rest),
  };
}
