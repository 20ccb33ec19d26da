import {createRequire} from 'node:module';
import {openSync} from 'fontkit';

const require = createRequire(import.meta.url);

// In fallback order. The first covers Latin, Greek and Cyrillic; SC also covers Japanese.
const FAMILIES = [
  ['noto-sans', 'NotoSans'],
  ['noto-emoji', 'NotoEmoji'],
  ['noto-sans-arabic', 'NotoSansArabic', {isRightToLeft: true}],
  ['noto-sans-hebrew', 'NotoSansHebrew', {isRightToLeft: true}],
  ['noto-sans-thai', 'NotoSansThai'],
  ['noto-sans-sc', 'NotoSansSC'],
  ['noto-sans-kr', 'NotoSansKR'],
].map(([packageName, fileName, options]) => {
  const resolvePath = weight =>
    require.resolve(`@expo-google-fonts/${packageName}/${weight}/${fileName}_${weight}.ttf`);
  return {regularPath: resolvePath('400Regular'), boldPath: resolvePath('600SemiBold'), ...options};
});
const PRIMARY_FAMILY = FAMILIES[0];

const LATIN_TEXT = /^[\u0020-\u007e\u00a0-\u017f\u2013\u2014\u2018-\u201e\u2026\u20ac]*$/;
const IGNORABLE_CHARACTER = /\p{Default_Ignorable_Code_Point}/u;
const graphemeSegmenter = new Intl.Segmenter();
// A font file is read when the first character needs it.
const codePointsByFamily = new Map();

function coversCharacter(family, character) {
  if (!codePointsByFamily.has(family)) {
    codePointsByFamily.set(family, new Set(openSync(family.regularPath).characterSet));
  }
  return (
    codePointsByFamily.get(family).has(character.codePointAt(0)) ||
    IGNORABLE_CHARACTER.test(character)
  );
}

function findFamily(grapheme) {
  const characters = [...grapheme];
  return (
    FAMILIES.find(family => characters.every(character => coversCharacter(family, character))) ??
    PRIMARY_FAMILY
  );
}

export function splitIntoGraphemes(text) {
  return Array.from(graphemeSegmenter.segment(text), ({segment}) => segment);
}

/**
 * Splits `text` into `{family, text}` runs that one font family can draw. A space between two
 * right-to-left words joins their run, so that the words keep their order.
 */
export function splitIntoFontRuns(text) {
  if (LATIN_TEXT.test(text)) {
    return [{family: PRIMARY_FAMILY, text}];
  }
  const runs = [];
  for (const grapheme of splitIntoGraphemes(text)) {
    const family = findFamily(grapheme);
    if (runs.at(-1)?.family === family) {
      runs.at(-1).text += grapheme;
    } else if (
      family.isRightToLeft &&
      runs.at(-1)?.text === ' ' &&
      runs.at(-2)?.family === family
    ) {
      runs.pop();
      runs.at(-1).text += ` ${grapheme}`;
    } else {
      runs.push({family, text: grapheme});
    }
  }
  return runs;
}
