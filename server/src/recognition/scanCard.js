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
  const photo = await prepareImage(imageBuffer);
  const [{image, lines}, codeTexts] = await Promise.all([
    pool.run(photo, {name: 'analyzeLayout'}),
    pool.run(photo, {name: 'decodeQrCodes'}),
  ]);
  const readLine = task => pool.run({image, ...task}, {name: 'readLine'});
  return {lineReadings: await readLines(lines, readLine), codeTexts};
}
