import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

function readSampleFile(fileName) {
  const path = fileURLToPath(new URL(`files/${fileName}`, import.meta.url));
  return {path, content: readFileSync(path)};
}

export const SAMPLE_PDF = readSampleFile('brochure.pdf');
export const SAMPLE_LOGO = readSampleFile('logo.png');
export const SAMPLE_SIGNATURE = readSampleFile('signature.png');

/** The cards of the first entries of `CONTACTS`, in the same order. */
export const CONTACT_CARDS = Array.from({length: 6}, (_, index) =>
  readSampleFile(`card-${index + 1}.jpg`),
);

/** The back of the first of `CONTACT_CARDS`. */
export const CARD_BACK = readSampleFile('card-1-back.jpg');
