import {applyReplacements, foldText} from '../text.js';
import {addressLabels, otherLabels} from '../vocabulary/index.js';
import {findBelow, findRight, sliceBox} from './geometry.js';
import {repairLegalForms} from './legalForms.js';
import {isNumberLabel} from './phoneLabels.js';

const MAX_LABEL_GAP = 9;
const MAX_LABEL_LENGTH = 13;
const SEGMENT_SEPARATOR = new RegExp(
  [
    // Probe GmbH • Hafenweg
    /[|•·●■▪»«›]+/,
    // What a bullet is misread as: Probe GmbH * Hafenweg
    / [*=°©®¢~_:;!\\]+(?= )/,
    // Probe GmbH - Hafenweg
    / [-–—.]+(?= )/,
    // Probe GmbH // Hafenweg
    / \/\/(?= )/,
    // A bar read as a letter: Probe GmbH I Hafenweg
    / [Il](?= (?!d\b)[\p{L}\d]{2}| [TFM] )/u,
    // Hafenweg 12 + Dresden, but not "Probe + Partner"
    / \+(?= \d)|(?<=\d|\.) \+(?= )/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'gu',
);
// German company law puts the register and the directors into the small print.
const IMPRINT =
  /^(amtsgericht|registergericht|handelsregister|sitz\b|(geschäftsführ\S+|vorstand|aufsichtsrat\S*): )/i;
// Address: 12 Mill Road
const LABELLED_VALUE = /^([\p{L} .-]{1,28}): ?(.+)$/u;
// Anschrift Hafenweg 12, but not "Office Park 12"
const ADDRESS_WITHOUT_COLON = /^(add?ress?e?|\p{L}*anschrift)\.? (.{3,80}\d.*|\d.+)$/iu;
const STRAY_SIGNS = [
  [/[™®©]/g, ''],
  // At the start, all but "(" and "#".
  [/^[^\p{L}\p{N}(#]+/u, ''],
  // At the end, all but those of "Inc.", "(Sieg)" and a text that continues.
  [/[^\p{L}\p{N}.)+&,-]{1,20}$/u, ''],
];

const isLabel = text => isNumberLabel(text) || addressLabels.has(text) || otherLabels.has(text);

/** Tells whether `text` is only a label, or several: "Fax", "Phone/Mobile:". */
const isOnlyLabel = text =>
  !/\d/.test(text) &&
  text.split('/').every(part => part.length <= MAX_LABEL_LENGTH && isLabel(part));

/** Finds the value of a label that stands alone: on its right, or else below it. */
function findLabelledLine(label, lines) {
  const line = findRight(label, lines, MAX_LABEL_GAP);
  if (line) {
    return /[\d@.]/.test(line.text) ? line : undefined;
  }
  const below = findBelow(label, lines);
  return below && label.text.length > 2 && /^[\d+(][^\p{L}]+$/u.test(below.text)
    ? below
    : undefined;
}

/** Prefixes each value with the label that stands in a column or a row of its own. */
export function attachLabels(lines) {
  const labelsByLine = new Map(
    lines
      .filter(line => isOnlyLabel(line.text))
      .map(label => [findLabelledLine(label, lines), label])
      .filter(([line]) => line),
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

/** Removes the label and stray signs from `segment`, and sets `isAddress` by the label. */
function cleanSegment(segment) {
  const text = segment.text.trim();
  const [, label = '', value] = LABELLED_VALUE.exec(text) ?? ADDRESS_WITHOUT_COLON.exec(text) ?? [];
  return {
    ...segment,
    text: applyReplacements(repairLegalForms(isLabel(label) ? value : text), STRAY_SIGNS).trim(),
    isAddress: addressLabels.has(label),
  };
}

/** Splits `line` at bullets, bars and dashes into the values that it lists. */
export function splitSegments(line) {
  const separators = [...line.text.matchAll(SEGMENT_SEPARATOR)];
  const starts = [0, ...separators.map(match => match.index + match[0].length)];
  const ends = [...separators.map(match => match.index), line.text.length];
  return starts
    .map((start, index) => sliceBox(line, start, ends[index]))
    .map(cleanSegment)
    .filter(({text}) => foldText(text).length >= 2 && !IMPRINT.test(text) && !isOnlyLabel(text));
}
