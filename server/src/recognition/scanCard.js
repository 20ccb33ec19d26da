import {Piscina} from 'piscina';
import {readLines} from './ocr/readLines.js';
import {prepareImage} from './prepareImage.js';

/** Starts the threads that run the tasks of worker.js, and keeps them warm. */
export function createWorkerPool(workerCount) {
  return new Piscina({
    filename: new URL('worker.js', import.meta.url).href,
    minThreads: workerCount,
    maxThreads: workerCount,
  });
}

/** Runs the stages that need pixels. Resolves to the readings of each line and the QR texts. */
export async function scanCard(imageBuffer, pool) {
  const image = await prepareImage(imageBuffer);
  const readLine = task => pool.run({image, ...task}, {name: 'readLine'});
  const [lineReadings, codeTexts] = await Promise.all([
    pool.run(image, {name: 'detectLines'}).then(lines => readLines(lines, readLine)),
    pool.run(image, {name: 'decodeQrCodes'}),
  ]);
  return {lineReadings, codeTexts};
}
