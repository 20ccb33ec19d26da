import {detectLocale} from '../detectLocale.js';
import {getQuantile} from '../statistics.js';
import {choosePhoneNumbers} from './choosePhoneNumbers.js';
import {extractContactDetails} from './contactDetails.js';
import {extractAddress} from './extractAddress.js';
import {extractCompany} from './extractCompany.js';
import {extractInternetFields, listDomainNames} from './extractInternetFields.js';
import {extractName} from './extractName.js';
import {extractTitle} from './extractTitle.js';
import {isMailProvider} from './hosts.js';
import {joinWrappedEmails} from './joinWrappedEmails.js';
import {attachLabels, splitSegments} from './segments.js';
import {splitAroundTitle} from './splitAroundTitle.js';
import {listUncertainFields} from './uncertainty.js';

const ADDRESS_FIELDS = ['street', 'city', 'postcode'];
const BODY_TEXT_QUANTILE = 0.45;
const READING_INDEXES = [0, 1, 2];

/** Finds the name, the company and the title, each among what the earlier ones left. */
function extractIdentity(unsplitSegments, cardContext) {
  const segments = unsplitSegments.flatMap(segment =>
    splitAroundTitle(segment, unsplitSegments, cardContext),
  );
  const omitSegments = (...results) =>
    segments.filter(segment => !results.some(result => result?.segments.includes(segment)));
  const name = extractName(segments, cardContext);
  const context = {...cardContext, name};
  // A line with a title word is kept from the company, but any other line goes to it first.
  const listedTitle = extractTitle(omitSegments(name), {...context, requiresTitleWord: true});

  const company = extractCompany(omitSegments(name, listedTitle), context);
  return {name, company, title: extractTitle(omitSegments(name, company), context)};
}

/** Fills the gaps of `address` from the single readings, which sometimes beat their merger. */
function completeAddress(address, lines) {
  if (ADDRESS_FIELDS.every(field => address[field])) {
    return address;
  }
  const alternatives = READING_INDEXES.map(index => {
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
 * @param {ReturnType<typeof import('../ocr/assembleLines.js').assembleLines>} printedLines
 * @returns {{fields: object, name?: object, uncertainFields: string[]}} Absent fields are
 *   undefined. `name` is the result of `extractName`.
 */
export function extractFields(printedLines) {
  const lines = joinWrappedEmails(printedLines);
  const {language, region} = detectLocale(lines.map(line => line.text).join('\n'));
  const details = extractContactDetails(attachLabels(lines));
  const address = extractAddress(details.remainingLines.flatMap(splitSegments));
  const {name, company, title} = extractIdentity(address.remainingSegments, {
    language,
    localPart: details.email?.[0].localPart ?? '',
    domainNames: listDomainNames(details),
    hasMailProvider: details.email !== undefined && isMailProvider(details.email[0].host),
    addressSegment: address.firstSegment,
    textHeight: getQuantile(
      lines.map(line => line.height),
      BODY_TEXT_QUANTILE,
    ),
    isBadge: !details.email && details.numbers.length === 0 && !address.fields.street,
  });
  const printedCompany = company?.segments.length > 0 ? company.company : '';
  const printedValues = [name?.firstName, name?.lastName, printedCompany, address.fields.city];

  const fields = {
    firstName: name?.firstName,
    lastName: name?.lastName,
    title: title?.title,
    company: company?.company,
    ...extractInternetFields(details, {name, printedText: printedValues.join(' ')}),
    ...choosePhoneNumbers(details.numbers, region),
    ...completeAddress(address.fields, lines),
  };
  const sources = {firstName: name, lastName: name, title, company, city: address};
  return {fields, name, uncertainFields: listUncertainFields(fields, {sources, lines, region})};
}
