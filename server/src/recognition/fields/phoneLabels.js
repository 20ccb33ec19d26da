import {foldText, getEditDistance, splitWords} from '../text.js';
import {
  addressUnits,
  faxLabels,
  identifierLabels,
  mobileLabels,
  phoneLabels,
} from '../vocabulary/index.js';

const MAX_LABEL_WORD_COUNT = 3;
// The sign in "Tel/Fax" and "Phone & Mobile"
const LABEL_CONJUNCTION = /[/&+]/;
const MISREAD_LABELS = [
  {kind: 'fax', spellings: ['telefax', 'fax']},
  {kind: 'mobile', spellings: ['mobil', 'mobile', 'cell']},
];
// Shorter labels must keep their length when misread: "Fax" as "Eax", but not as "Flax".
const MIN_VARIABLE_LABEL_LENGTH = 5;

export const isNumberLabel = text =>
  [faxLabels, mobileLabels, phoneLabels].some(labels => labels.has(text));

function classifyWord(word) {
  if (identifierLabels.has(word) || (addressUnits.has(word) && !phoneLabels.has(word))) {
    return 'identifier';
  }
  if (faxLabels.has(word)) {
    return 'fax';
  }
  if (mobileLabels.has(word)) {
    return 'mobile';
  }
  if (phoneLabels.has(word)) {
    return 'phone';
  }
  const isMisread = label =>
    (label.length >= MIN_VARIABLE_LABEL_LENGTH || label.length === word.length) &&
    getEditDistance(foldText(word), label) === 1;
  return MISREAD_LABELS.find(({spellings}) => spellings.some(isMisread))?.kind;
}

/** Returns 'phone', 'mobile', 'phoneAndMobile', 'fax', 'identifier' or undefined. */
export function classifyLabel(label) {
  const words = splitWords(label).slice(-MAX_LABEL_WORD_COUNT);
  // A single letter is a label only right before the number.
  const kinds = words
    .filter((word, index) => word.length > 1 || index === words.length - 1)
    .map(classifyWord);
  if (kinds.includes('phone') && LABEL_CONJUNCTION.test(label)) {
    return kinds.includes('mobile') ? 'phoneAndMobile' : 'phone';
  }
  // In "3rd Floor Tel" the last word decides, but in "Mobile Phone" the first does.
  return ['fax', 'mobile'].find(kind => kinds.includes(kind)) ?? kinds.findLast(Boolean);
}

/** Returns the length of the end of `label` that consists of label words. */
export function getLabelLength(label) {
  const firstLabelWord = [...label.matchAll(/\p{L}+/gu)].find(
    match => ![undefined, 'identifier'].includes(classifyWord(match[0])),
  );
  return firstLabelWord ? label.length - firstLabelWord.index : 0;
}
