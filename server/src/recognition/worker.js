// The tasks that run on the pool's threads: everything that loops over pixels.
import {cropLine} from './layout/cropLine.js';
import {measureWords} from './layout/measureWords.js';
import {createOcrEngine} from './ocr/engine.js';

export {analyzeLayout} from './layout/analyzeLayout.js';
export {decodeBarcodes} from './qr/decodeBarcodes.js';

const engine = await createOcrEngine({preloadedLanguages: ['eng', 'deu']});

/** Returns the words of `line`, with their positions and sizes in the line's frame. */
export function readLine({image, line, rendering, language}) {
  const cropped = cropLine(image, line, rendering);
  if (!cropped) {
    return [];
  }
  const {crop, getLineX, scale} = cropped;
  return measureWords(crop, engine.readWords(crop, language)).map(word => ({
    ...word,
    left: getLineX(word.left),
    right: getLineX(word.right - 1),
    height: scale * word.height,
    strokeWidth: scale * word.strokeWidth,
  }));
}

/** Runs only after this module has loaded, so a failure to load surfaces at start-up. */
export const confirmReady = () => true;
