import {detectLocale} from '../detectLocale.js';
import {getMedian} from '../statistics.js';
import {jobTitles} from '../vocabulary/index.js';
import {extractContactDetails} from './contactDetails.js';
import {extractAddress} from './extractAddress.js';
import {extractCompany} from './extractCompany.js';
import {extractInternetFields, listDomainNames} from './extractInternetFields.js';
import {extractName} from './extractName.js';
import {extractTitle, splitAroundTitle} from './extractTitle.js';
import {choosePhoneNumbers} from './choosePhoneNumbers.js';
import {attachLabels, splitSegments} from './segments.js';
import {isConfirmed} from './uncertainty.js';

const ADDRESS_FIELDS = ['street', 'city', 'postcode'];

/** Finds the name, the company and the title, each among what the earlier ones left. */
function extractIdentity(segments, context) {
  const omitSegments = (...results) =>
    segments.filter(segment => !results.some(result => result?.segments.includes(segment)));
  const name = extractName(segments, context);
  // A line with a title word is kept from the company, but any other line goes to it first.
  const titleSegments = omitSegments(name).filter(segment => jobTitles.occursIn(segment.text));
  const company = extractCompany(omitSegments(name, extractTitle(titleSegments, name?.segment)), {
    ...context,
    name,
  });
  return {name, company, title: extractTitle(omitSegments(name, company), name?.segment)};
}

/** Fills the gaps of `address` from the single readings, which sometimes beat their merger. */
function completeAddress(address, lines) {
  if (ADDRESS_FIELDS.every(field => address[field])) {
    return address;
  }
  const alternatives = [0, 1, 2].map(index => {
    const readLines = lines.map(line => ({...line, text: line.readings[index] ?? line.text}));
    return extractAddress(extractContactDetails(readLines).remainingLines.flatMap(splitSegments))
      .fields;
  });
  const countValues = fields => ADDRESS_FIELDS.filter(field => fields[field]).length;
  return (
    alternatives.find(other => countValues(other) > Math.max(1, countValues(address))) ?? address
  );
}

/**
 * Extracts the lead fields from recognized lines.
 * @param {{text, readings: string[], confidence, left, right, top, bottom, height}[]} lines
 * @returns {{fields: object, uncertainFields: string[]}} Absent fields are undefined.
 */
export function extractFields(lines) {
  const {language, region} = detectLocale(lines.map(line => line.text).join('\n'));
  const details = extractContactDetails(attachLabels(lines));
  const address = extractAddress(details.remainingLines.flatMap(splitSegments));
  const {name, company, title} = extractIdentity(
    address.remainingSegments.flatMap(splitAroundTitle),
    {
      language,
      localPart: details.email?.[0].localPart ?? '',
      domainNames: listDomainNames(details),
      addressSegment: address.firstSegment,
      textHeight: getMedian(lines.map(line => line.height)),
    },
  );
  const printedCompany = company?.segments.length > 0 ? company.company : '';
  const printedText = [name?.firstName, name?.lastName, printedCompany, address.fields.city].join(
    ' ',
  );

  const fields = {
    firstName: name?.firstName,
    lastName: name?.lastName,
    title: title?.title,
    company: company?.company,
    ...extractInternetFields(details, {name, printedText}),
    ...choosePhoneNumbers(details.numbers, region),
    ...completeAddress(address.fields, lines),
  };
  const sources = {firstName: name, lastName: name, title, company};
  const isUncertain = field =>
    sources[field]?.isCertain === false || !isConfirmed(field, fields[field], lines);
  return {
    fields,
    uncertainFields: Object.keys(fields).filter(field => fields[field] && isUncertain(field)),
  };
}
