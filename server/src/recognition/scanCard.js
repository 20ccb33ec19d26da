import {Piscina} from 'piscina';
import sharp from 'sharp';
import {assembleLines} from './ocr/assembleLines.js';
import {readLines} from './ocr/readLines.js';
import {prepareImage} from './prepareImage.js';

// ZXing reads Code 128, Code 39 and PDF417 only within about 8° of the image's axes.
const RETRY_DEGREES = [15, -15, 30, -30, 45];

/** Starts the threads that run the tasks of worker.js, and keeps them warm. */
export function createWorkerPool(workerCount) {
  return new Piscina({
    filename: new URL('worker.js', import.meta.url).href,
    minThreads: workerCount,
    maxThreads: workerCount,
  });
}

async function rotateImage({pixels, width, height}, degrees) {
  const {data, info} = await sharp(pixels, {raw: {width, height, channels: 1}})
    .rotate(degrees, {background: 'white'})
    .toColorspace('b-w')
    .raw()
    .toBuffer({resolveWithObject: true});
  return {pixels: data, width: info.width, height: info.height};
}

async function decodeTiltedBarcodes(photo, pool) {
  for (const degrees of RETRY_DEGREES) {
    const codeTexts = await pool.run(await rotateImage(photo, degrees), {name: 'decodeBarcodes'});
    if (codeTexts.length > 0) {
      return codeTexts;
    }
  }
  return [];
}

/** Runs the stages that need pixels. Resolves to the readings of each line and the codes' texts. */
export async function scanCard(imageBuffer, pool) {
  const photo = await prepareImage(imageBuffer);
  const [{image, lines}, codeTexts] = await Promise.all([
    pool.run(photo, {name: 'analyzeLayout'}),
    pool.run(photo, {name: 'decodeBarcodes'}),
  ]);
  const readLine = task => pool.run({image, ...task}, {name: 'readLine'});
  const lineReadings = await readLines(lines, readLine);
  // A card that prints an email address is no badge, and skips the retries.
  const canHaveTiltedCode =
    codeTexts.length === 0 && !assembleLines(lineReadings).some(({text}) => text.includes('@'));
  return {
    lineReadings,
    codeTexts: canHaveTiltedCode ? await decodeTiltedBarcodes(photo, pool) : codeTexts,
  };
}
