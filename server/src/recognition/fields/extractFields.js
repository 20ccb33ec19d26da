import {detectLocale} from '../detectLocale.js';
import {getMedian} from '../statistics.js';
import {foldText, getSimilarity, splitWords} from '../text.js';
import {jobTitles, roleMailboxes} from '../vocabulary/index.js';
import {reconcileHost, reconcileLocalPart} from './crossCheck.js';
import {extractAddress} from './extractAddress.js';
import {extractCompany} from './extractCompany.js';
import {extractName} from './extractName.js';
import {extractTitle, splitTitleAndCompany} from './extractTitle.js';
import {
  findEmails,
  findWebsites,
  isMailProvider,
  parseHost,
  tightenAddresses,
} from './internetAddresses.js';
import {choosePhoneNumbers, findPhoneNumbers} from './phoneNumbers.js';
import {attachLabels, eraseSpans, splitSegments} from './segments.js';

const MIN_READING_SIMILARITY = 0.6;
const MIN_CERTAIN_CONFIDENCE = 70;

/** Finds the addresses of one reading, and returns the line without them. */
function takeInternetAddresses(line, text) {
  const tightened = {...line, text: tightenAddresses(text)};
  const emails = findEmails(tightened.text);
  const withoutEmails = eraseSpans(tightened, emails);
  const websites = findWebsites(withoutEmails.text);
  return {emails, websites, rest: eraseSpans(withoutEmails, websites)};
}

/** Takes the emails, websites and numbers out of `line`. Each address is a list of its readings. */
function takeContactDetails(line) {
  const results = [line.text, ...line.readings].map(text => takeInternetAddresses(line, text));
  const main =
    results.find(result => result.emails.length > 0) ??
    results.find(result => result.websites.length > 0) ??
    results[0];
  const getKey = address => `${address.localPart ?? ''}${address.host}`.toLowerCase();
  const collectReadings = kind =>
    main[kind].map(address => {
      const others = results.slice(1).flatMap(result => result[kind]);
      const isSame = other =>
        getSimilarity(getKey(address), getKey(other)) >=
        (main[kind].length > 1 ? 0.85 : MIN_READING_SIMILARITY);
      return [address, ...others.filter(isSame)];
    });
  const numbers = findPhoneNumbers(main.rest.text);
  return {
    emails: collectReadings('emails'),
    websites: collectReadings('websites'),
    numbers,
    rest: eraseSpans(main.rest, numbers),
  };
}

/** A value is confirmed when two readings of a confident line contain it. */
function isConfirmed(value, lines) {
  const keys = value
    .replace(/^https?:\/\//, '')
    .split(' ')
    .map(foldText);
  return keys.every(key =>
    lines.some(
      line =>
        line.confidence >= MIN_CERTAIN_CONFIDENCE &&
        line.readings.filter(reading => foldText(reading).includes(key)).length >= 2,
    ),
  );
}

/**
 * Extracts the lead fields from recognized lines.
 * @param {{text, readings: string[], confidence, left, right, top, bottom, height}[]} lines
 * @returns {{fields: object, uncertainFields: string[]}} Absent fields are undefined.
 */
export function extractFields(lines) {
  const {language, region} = detectLocale(lines.map(line => line.text).join('\n'));
  const details = attachLabels(lines).map(takeContactDetails);
  const emails = details.flatMap(detail => detail.emails);
  const email = emails.find(([{localPart}]) => !roleMailboxes.has(localPart)) ?? emails[0];
  const websites = details.flatMap(detail => detail.websites).filter(([{isSocial}]) => !isSocial);
  const website = websites.find(([{isExplicit}]) => isExplicit) ?? websites[0];
  const [emailHosts, websiteHosts] = [email, website].map(
    readings => readings?.map(({host}) => host) ?? [],
  );
  const domainNames = [websiteHosts[0], emailHosts[0]]
    .filter(host => host && !isMailProvider(host))
    .map(host => parseHost(host).name);

  const allSegments = details.flatMap(detail => splitSegments(detail.rest));
  const address = extractAddress(allSegments);
  const segments = address.remainingSegments.flatMap(splitTitleAndCompany);
  const omitSegments = (...results) =>
    segments.filter(segment => !results.some(result => result?.segments.includes(segment)));
  const name = extractName(segments, {
    localPart: email?.[0].localPart ?? '',
    domainNames,
    language,
  });
  const likelyTitle = extractTitle(
    omitSegments(name).filter(segment => jobTitles.occursIn(segment.text)),
    name?.segment,
  );
  const company = extractCompany(omitSegments(name, likelyTitle), {
    domainNames,
    name,
    addressSegment: address.firstSegment,
    textHeight: getMedian(lines.map(line => line.height)),
  });
  const title = extractTitle(omitSegments(name, company), name?.segment);

  const words = splitWords(
    [
      name?.firstName,
      name?.lastName,
      company?.segments.length ? company.company : '',
      address.fields.city,
    ].join(' '),
  );
  const fields = {
    firstName: name?.firstName,
    lastName: name?.lastName,
    title: title?.title,
    company: company?.company,
    email:
      email &&
      `${reconcileLocalPart(
        email.map(({localPart}) => localPart),
        name,
      )}@${reconcileHost(emailHosts, websiteHosts, words)}`,
    ...choosePhoneNumbers(
      details.flatMap(detail => detail.numbers),
      region,
    ),
    website:
      website &&
      website[0].scheme + reconcileHost(websiteHosts, emailHosts, words) + website[0].path,
    ...address.fields,
  };
  const sources = {firstName: name, lastName: name, title, company};
  const uncertainFields = Object.keys(fields).filter(
    field =>
      fields[field] && (sources[field]?.isCertain === false || !isConfirmed(fields[field], lines)),
  );
  return {fields, uncertainFields};
}
