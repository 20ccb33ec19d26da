import {combineFields} from './combineFields.js';
import {extractFields} from './fields/extractFields.js';
import {assembleLines} from './ocr/assembleLines.js';
import {parseContactCode} from './qr/parseContactCode.js';

/** Runs the stages that need only text: turns the result of scanCard into lead fields. */
export function interpretScan({lineReadings, codeTexts}) {
  const printed = extractFields(assembleLines(lineReadings));
  return combineFields(printed, codeTexts.map(parseContactCode).find(Boolean));
}
