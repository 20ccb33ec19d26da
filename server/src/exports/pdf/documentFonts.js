// pdfkit's own layout cache keeps every distinct word of a document, at about 1 KB per character.
// Without any cache a report takes eight times as long, so pdfkit gets fonts with a bounded one.
import {openSync} from 'fontkit';
import {LRUCache} from 'lru-cache';

const MAX_CACHED_GLYPHS_PER_FONT = 20_000;

const fontsByDocument = new WeakMap();

/** pdfkit scales the positions of a run in place, so it must not receive the cached ones. */
function copyRun(run) {
  const positions = run.positions.map(({xAdvance, yAdvance, xOffset, yOffset}) => ({
    xAdvance,
    yAdvance,
    xOffset,
    yOffset,
  }));
  return Object.assign(Object.create(Object.getPrototypeOf(run)), run, {positions});
}

function openCachingFont(fontPath) {
  const font = openSync(fontPath);
  const runsByText = new LRUCache({
    maxSize: MAX_CACHED_GLYPHS_PER_FONT,
    sizeCalculation: run => run.glyphs.length + 1,
    memoMethod: text => font.layout(text),
  });
  const layout = (text, features) =>
    features ? font.layout(text, features) : copyRun(runsByText.memo(text));
  return Object.create(font, {layout: {value: layout}});
}

/** Returns the fontkit font for `document.font()`. It is released with the document. */
export function getDocumentFont(document, fontPath) {
  if (!fontsByDocument.has(document)) {
    fontsByDocument.set(document, new Map());
  }
  const fontsByPath = fontsByDocument.get(document);
  if (!fontsByPath.has(fontPath)) {
    fontsByPath.set(fontPath, openCachingFont(fontPath));
  }
  return fontsByPath.get(fontPath);
}
