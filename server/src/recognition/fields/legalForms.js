import {applyReplacements, foldText, splitTokens} from '../text.js';
import {legalForms} from '../vocabulary/index.js';

const MISREAD_FORMS = [
  [/(?<=[ ,.])L[il1]d\b/g, 'Ltd'],
  [/(?<=[ ,.])[l1|]nc\b/g, 'Inc'],
  [/(?<= )[GC6](?:m|rn)[bh6](?:H|ll|Il|II)\b/g, 'GmbH'],
];

export const repairLegalForms = text => applyReplacements(text, MISREAD_FORMS);

/** Tells whether `text` has a legal form after at least one other word. */
export function hasLegalForm(text) {
  const tokens = splitTokens(text.replaceAll(',', ' '));
  return tokens.some((token, start) =>
    [1, 2, 3, 4].some(length => {
      const form = tokens.slice(start, start + length).join(' ');
      const isLast = start + length === tokens.length;
      // Two-letter forms are also ordinary words, so they need their capitals or dots.
      const isDistinct =
        foldText(form).length > 2 || (isLast && /[A-Z].*[A-Z]|[./]|eG|Oy|Co/.test(form));
      return (
        start > 0 && isDistinct && legalForms.has(form) && (isLast || /mbh|ltd|inc|llc/i.test(form))
      );
    }),
  );
}
