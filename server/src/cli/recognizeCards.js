// Usage: recognize-cards FILE...
// Prints one JSON line per file. A file that cannot be read gets `error` and exit code 1.
import {readFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {createCardRecognizer} from '../recognition/index.js';

async function recognizeFile(recognizer, file) {
  // npm runs scripts in the package's directory, and keeps the caller's in INIT_CWD.
  const imageBuffer = await readFile(resolve(process.env.INIT_CWD ?? '.', file));
  const startTime = performance.now();
  const {fields, uncertainFields} = await recognizer.recognizeCard(imageBuffer);
  return {file, fields, uncertainFields, durationMs: Math.round(performance.now() - startTime)};
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run --silent --prefix server recognize-cards -- FILE...');
  process.exit(2);
}

const recognizer = await createCardRecognizer();
for (const file of files) {
  try {
    console.log(JSON.stringify(await recognizeFile(recognizer, file)));
  } catch ({code, message}) {
    console.log(JSON.stringify({file, error: {code, message}}));
    process.exitCode = 1;
  }
}
await recognizer.close();
