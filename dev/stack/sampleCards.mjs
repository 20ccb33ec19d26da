import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

const CARD_DIRECTORY_URL = new URL('../preview/cards/', import.meta.url);
const labelsByName = JSON.parse(readFileSync(new URL('labels.json', CARD_DIRECTORY_URL), 'utf8'));

/** The preview camera's cards by name: the file's `path` and `content`, and the printed `fields`. */
export const SAMPLE_CARDS = Object.fromEntries(
  Object.entries(labelsByName).map(([name, fields]) => {
    const path = fileURLToPath(new URL(`${name}.jpg`, CARD_DIRECTORY_URL));
    return [name, {path, content: readFileSync(path), fields}];
  }),
);
