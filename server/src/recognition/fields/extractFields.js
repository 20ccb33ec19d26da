import {detectLocale} from '../detectLocale.js';
import {getMedian} from '../statistics.js';
import {foldText, splitWords} from '../text.js';
import {jobTitles} from '../vocabulary/index.js';
import {extractContactDetails} from './contactDetails.js';
import {reconcileHost, reconcileLocalPart} from './crossCheck.js';
import {extractAddress} from './extractAddress.js';
import {extractCompany} from './extractCompany.js';
import {extractName} from './extractName.js';
import {extractTitle, splitTitleAndCompany} from './extractTitle.js';
import {isMailProvider, parseHost} from './hosts.js';
import {choosePhoneNumbers} from './phoneNumbers.js';
import {attachLabels, splitSegments} from './segments.js';

const MIN_CERTAIN_CONFIDENCE = 70;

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
  const {email, website, numbers, remainingLines} = extractContactDetails(attachLabels(lines));
  const [emailHosts, websiteHosts] = [email, website].map(
    readings => readings?.map(({host}) => host) ?? [],
  );
  const domainNames = [websiteHosts[0], emailHosts[0]]
    .filter(host => host && !isMailProvider(host))
    .map(host => parseHost(host).name);

  const allSegments = remainingLines.flatMap(splitSegments);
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
    ...choosePhoneNumbers(numbers, region),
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
