import {readFileSync} from 'node:fs';
import {getReadableColor, getTextColorOn, mixColors} from '@fairjot/domain';

const WHITE = '#FFFFFF';
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function readTemplate(fileName) {
  return readFileSync(new URL(`./templates/${fileName}`, import.meta.url), 'utf8');
}

/** `accent` is readable on `tint` and on white, and `onPrimary` on `primary`, for any color. */
export function createColors(primaryColor) {
  const tint = mixColors(primaryColor, '#F7F7F9', 0.92);
  return {
    primary: primaryColor,
    onPrimary: getTextColorOn(primaryColor),
    accent: getReadableColor(primaryColor, tint),
    tint,
    surface: WHITE,
    background: '#F4F4F7',
    border: '#E2E2EA',
    text: '#12131C',
    secondaryText: '#565C72',
  };
}

/** Mustache cannot turn line ends into `<br>`, and Outlook ignores `white-space: pre-line`. */
export function splitLines(text) {
  return text === '' ? [] : text.split('\n');
}

export function describeDocument(sizeBytes, language) {
  const [unit, value, maximumFractionDigits] =
    sizeBytes >= MEGABYTE
      ? ['megabyte', sizeBytes / MEGABYTE, 1]
      : ['kilobyte', Math.ceil(sizeBytes / KILOBYTE), 0];
  return `PDF · ${value.toLocaleString(language, {style: 'unit', unit, maximumFractionDigits})}`;
}
