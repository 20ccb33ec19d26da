// pdfkit draws and wraps text in one font at a time, so text in several scripts is wrapped here.
import {LineBreaker} from 'linebreak';
import {getDocumentFont} from './documentFonts.js';
import {splitIntoFontRuns, splitIntoGraphemes} from './fonts.js';

/** @typedef {{size: number, color: string, isBold?: boolean}} TextStyle */

const LINE_HEIGHT_RATIO = 1.45;
const BASELINE_RATIO = 1.08;
const ELLIPSIS = '…';
// Longer than any line. It bounds the cost of shaping and segmenting text without spaces.
const MAX_WORD_PIECE = /[^]{1,200}/gu;

export function getLineHeight(style) {
  return style.size * LINE_HEIGHT_RATIO;
}

/** Selects the run's font and returns its text options. */
function selectFont(document, {family}, style) {
  const fontPath = style.isBold ? family.boldPath : family.regularPath;
  document.font(getDocumentFont(document, fontPath)).fontSize(style.size);
  // With `features`, pdfkit shapes the run as a whole instead of word by word.
  return family.isRightToLeft ? {features: []} : {};
}

function measureRun(document, run, style) {
  return document.widthOfString(run.text, selectFont(document, run, style));
}

export function measureText(document, text, style) {
  return splitIntoFontRuns(text).reduce((sum, run) => sum + measureRun(document, run, style), 0);
}

/** Splits at the break opportunities of the Unicode line breaking algorithm. */
function splitIntoWords(paragraph) {
  const breaker = new LineBreaker(paragraph);
  const words = [];
  let start = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    words.push(...(paragraph.slice(start, next.position).match(MAX_WORD_PIECE) ?? []));
    start = next.position;
  }
  return words;
}

function wrapParagraph(document, paragraph, style, width) {
  const lines = [];
  let line = '';
  let lineWidth = 0;
  function appendPiece(piece, pieceWidth) {
    if (line !== '' && lineWidth + pieceWidth > width) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += piece;
    lineWidth += pieceWidth;
  }
  for (const word of splitIntoWords(paragraph)) {
    const wordWidth = measureText(document, word, style);
    if (wordWidth <= width) {
      appendPiece(word, wordWidth);
    } else {
      splitIntoGraphemes(word).forEach(grapheme =>
        appendPiece(grapheme, measureText(document, grapheme, style)),
      );
    }
  }
  return [...lines, line.trimEnd()];
}

/** Returns the lines of `text` that fit `width`: at least one, which can be empty. */
export function wrapText(document, text, style, width) {
  return text
    .replaceAll('\t', '  ')
    .split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/)
    .flatMap(paragraph => wrapParagraph(document, paragraph, style, width));
}

/** Returns `text` as one line, shortened with an ellipsis when it exceeds `width`. */
export function truncateText(document, text, style, width) {
  const line = text.replace(/\s+/g, ' ');
  if (measureText(document, line, style) <= width) {
    return line;
  }
  const availableWidth = width - measureText(document, ELLIPSIS, style);
  let shortenedLine = '';
  let usedWidth = 0;
  for (const grapheme of splitIntoGraphemes(line)) {
    usedWidth += measureText(document, grapheme, style);
    if (usedWidth > availableWidth) {
      break;
    }
    shortenedLine += grapheme;
  }
  return shortenedLine.trimEnd() + ELLIPSIS;
}

/** Draws one line with its top at `y`. `align` says which point of the line `x` is. */
export function drawText(document, text, style, {x, y, align = 'left'}) {
  const offsetRatio = {left: 0, center: 0.5, right: 1}[align];
  const baselineY = y + style.size * BASELINE_RATIO;
  let runX = offsetRatio === 0 ? x : x - measureText(document, text, style) * offsetRatio;
  document.fillColor(style.color);
  for (const run of splitIntoFontRuns(text)) {
    const options = selectFont(document, run, style);
    document.text(run.text, runX, baselineY, {
      ...options,
      lineBreak: false,
      baseline: 'alphabetic',
    });
    runX += document.widthOfString(run.text, options);
  }
}
