import {applyReplacements, foldText, splitTokens} from '../text.js';
import {legalForms} from '../vocabulary/index.js';

const MISREAD_FORMS = [
  // Lid, Itd, 1td
  [/(?<=[ ,.])(?:L[il1]d|[I1|]td)\b/g, 'Ltd'],
  // lnc
  [/(?<=[ ,.])[l1|]nc\b/g, 'Inc'],
  // CmbH, GrnbH, Gmbll
  [/(?<= )[GC6](?:m|rn)[bh6](?:H|ll|Il|II)\b/g, 'GmbH'],
  // Sp. z 0.0.
  [/(?<=\bsp\.? ?)z ?[o0]\. ?[o0]\b/gi, 'z o.o'],
  // AÖR
  [/(?<= )A[OÖo]R$/g, 'AöR'],
  // Särl, sárl
  [/(?<= [Ss])[aäáâ](?=rl\b)/g, 'à'],
];
const TOKEN_COUNTS = [1, 2, 3, 4];
// Two-letter forms are also ordinary words, so they need their capitals or dots: AG, e.K., Oy
const DISTINCT_SHORT_FORM = /[A-Z].*[A-Z]|[./]|eG|Oy|Co/;
// The forms that other words may follow: Probe GmbH Dresden
const INNER_FORM = /mbh|ltd|inc|llc/i;

export const repairLegalForms = text => applyReplacements(text, MISREAD_FORMS);

/** Tells whether `text` has a legal form after at least one other word. */
export function hasLegalForm(text) {
  const tokens = splitTokens(text.replaceAll(',', ' '));
  const isFormAt = (start, tokenCount) => {
    const form = tokens.slice(start, start + tokenCount).join(' ');
    const isLast = start + tokenCount === tokens.length;
    const isDistinct = foldText(form).length > 2 || DISTINCT_SHORT_FORM.test(form);
    return legalForms.has(form) && (isLast ? isDistinct : INNER_FORM.test(form));
  };
  return tokens.some(
    (token, start) => start > 0 && TOKEN_COUNTS.some(tokenCount => isFormAt(start, tokenCount)),
  );
}
