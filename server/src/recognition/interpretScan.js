import {normalizeUrl} from '@fairjot/domain';
import {combineFields} from './combineFields.js';
import {extractFields} from './fields/extractFields.js';
import {assembleLines} from './ocr/assembleLines.js';
import {addCodeFields, isPrintedId} from './qr/interpretBadgeCodes.js';
import {parseContactCode} from './qr/parseContactCode.js';
import {readGreetingFields} from './readGreetingFields.js';

const hasValue = contact => Object.values(contact ?? {}).some(Boolean);

/** Turns the printed `lines` and the texts of the codes into lead fields. */
export function interpretLines(lines, codeTexts) {
  const codes = codeTexts.map(text => ({text, contact: parseContactCode(text)}));
  const contact = codes.find(code => hasValue(code.contact))?.contact;
  const otherTexts = codes.filter(code => !hasValue(code.contact)).map(({text}) => text);
  const textLines = lines.filter(line => !isPrintedId(line.text, otherTexts));
  const printed = extractFields(textLines);
  const {fields, uncertainFields} = combineFields(printed, contact);
  const greetingFields = readGreetingFields(fields, {
    lines: textLines,
    printedName: printed.name,
    codeContact: contact,
  });
  const profile = contact?.profileUrl && {profileUrl: normalizeUrl(contact.profileUrl)};
  return {
    fields: addCodeFields({...fields, ...greetingFields, ...profile}, otherTexts),
    uncertainFields,
  };
}

/** Runs the stages that need only text: turns the result of scanCard into lead fields. */
export function interpretScan({lineReadings, codeTexts}) {
  return interpretLines(assembleLines(lineReadings), codeTexts);
}
