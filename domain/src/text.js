// Control characters, soft hyphens, zero-width spaces and direction marks arrive with pasted text.
// Joiners (U+200C, U+200D) stay, because emoji and several scripts need them.
const INVISIBLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000e-\u001f\u007f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const NON_ASCII_CHARACTER = /[^ -~]/;
// Latin letters and signs are visible and composed, so text without a match needs only trimming.
const POSSIBLE_LINE_FAULT = /[^ -~\u00ae-\u017f]| {2}/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
// No combining mark lies below U+0300, and this test is much faster than the next one.
const POSSIBLE_MARK = /[\u0300-\uffff]/;
const OVERLONG_MARK_RUN = /(?:^|\P{M})\p{M}{40}/u;
const UNDECOMPOSED_LETTERS = {ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', '’': "'"};
const UMLAUT_SPELLINGS = {ä: 'ae', ö: 'oe', ü: 'ue'};

/**
 * Like `String#normalize`, which sorts each run of combining marks in quadratic time. No script
 * needs a run of 40 marks, so text that has one is returned unchanged.
 * @param {'NFC' | 'NFD'} form
 */
export function normalizeUnicode(text, form) {
  return POSSIBLE_MARK.test(text) && OVERLONG_MARK_RUN.test(text) ? text : text.normalize(form);
}

/** Returns `text` as one trimmed line without invisible characters. */
export function normalizeLine(text) {
  if (!POSSIBLE_LINE_FAULT.test(text)) {
    return text.trim();
  }
  const visibleText = text.replace(INVISIBLE_CHARACTERS, '');
  return normalizeUnicode(visibleText, 'NFC').replace(/\s+/g, ' ').trim();
}

/** Replaces the characters that file systems and the Content-Disposition header reserve. */
export function sanitizeFileName(fileName) {
  return fileName.replace(/[/\\:*?"<>|]/g, '-');
}

/** Returns `text` trimmed, with `\n` line ends and without invisible characters. */
export function normalizeParagraphs(text) {
  return text.replace(/\r\n?/g, '\n').replace(INVISIBLE_CHARACTERS, '').trim();
}

/** Counts code points, so that an emoji is not counted as two characters. */
export function countCharacters(text) {
  return Array.from(text).length;
}

export function exceedsLength(text, maxLength) {
  return text.length > maxLength && countCharacters(text) > maxLength;
}

/** Returns `text` in lowercase without accents: `Müller` becomes `muller`. */
export function foldAccents(text) {
  const lowercaseText = text.toLowerCase();
  if (!NON_ASCII_CHARACTER.test(lowercaseText)) {
    return lowercaseText;
  }
  return normalizeUnicode(lowercaseText, 'NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/[ßæœøłđı’]/g, letter => UNDECOMPOSED_LETTERS[letter]);
}

/** Like `foldAccents`, with umlauts spelled out: `Müller` becomes `mueller`. */
export function foldUmlauts(text) {
  return foldAccents(text.toLowerCase().replace(/[äöü]/g, letter => UMLAUT_SPELLINGS[letter]));
}
