import {countLetters, foldText} from '../text.js';
import {faxLabels, mobileLabels, otherLabels, phoneLabels} from '../vocabulary/index.js';
import {findRight, sliceBox} from './geometry.js';
import {repairLegalForms} from './legalForms.js';

const MAX_LABEL_GAP = 9;
// Bullets and bars are read as any of these characters.
const SEGMENT_SEPARATOR =
  /[|•·●■▪»«›]+| [*=°©®¢~_:;!\\]+(?= )| [-–—.]+(?= )| \/\/(?= )| [Il](?= (?!d\b)[\p{L}\d]{2}| [TFM] )| \+(?= \d)|(?<=\d|\.) \+(?= )/gu;

// German company law puts the register and the directors into the small print.
const IMPRINT =
  /^(amtsgericht|registergericht|handelsregister|sitz\b|(geschäftsführ\S+|vorstand|aufsichtsrat\S*): )/i;

const isLabel = text =>
  [faxLabels, mobileLabels, otherLabels, phoneLabels].some(labels => labels.has(text));

/** Prefixes each value with the label that stands in a column of its own to its left. */
export function attachLabels(lines) {
  const labelsByLine = new Map(
    lines
      .filter(
        line => !line.text.trim().includes(' ') && line.text.length < 14 && isLabel(line.text),
      )
      .map(label => [findRight(label, lines, MAX_LABEL_GAP), label])
      .filter(([line]) => line && /[\d@.]/.test(line.text)),
  );
  const labels = new Set(labelsByLine.values());
  return lines
    .filter(line => !labels.has(line))
    .map(line => {
      const label = labelsByLine.get(line);
      return label ? {...line, text: `${label.text} ${line.text}`, left: label.left} : line;
    });
}

/** Overwrites `spans` of `line.text` with separators, which keeps all other offsets. */
export function eraseSpans(line, spans) {
  const text = spans.reduce(
    (rest, {start, end}) => rest.slice(0, start) + '|'.repeat(end - start) + rest.slice(end),
    line.text,
  );
  return {...line, text};
}

function cleanText(text) {
  const [, label, value] = /^([\p{L} .-]{1,28}): ?(.+)$/u.exec(text.trim()) ?? [];
  return repairLegalForms(label && isLabel(label) ? value : text)
    .replace(/[™®©]/g, '')
    .replace(/^[^\p{L}\p{N}(#]+/u, '')
    .replace(/[^\p{L}\p{N}.)+&,-]{1,20}$/u, '')
    .trim();
}

/** Splits `line` at bullets, bars and dashes into the values that it lists. */
export function splitSegments(line) {
  const separators = [...line.text.matchAll(SEGMENT_SEPARATOR)];
  const starts = [0, ...separators.map(match => match.index + match[0].length)];
  const ends = [...separators.map(match => match.index), line.text.length];
  return starts
    .map((start, index) => sliceBox(line, start, ends[index]))
    .map(segment => ({...segment, text: cleanText(segment.text)}))
    .filter(({text}) => foldText(text).length >= 2 && !IMPRINT.test(text))
    .filter(
      ({text}) => !isLabel(text) || countLetters(text) < foldText(text).length || text.length > 12,
    );
}
