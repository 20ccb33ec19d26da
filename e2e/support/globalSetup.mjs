import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import {buildPreview} from '../../dev/stack/preview.mjs';
import {startTestStack} from '../../dev/stack/startTestStack.mjs';
import {STACK_FILE_URL} from './stackFile.mjs';

async function reuseRunningStack() {
  if (!existsSync(STACK_FILE_URL)) {
    throw new Error('REUSE_STACK is set, but `npm run e2e:stack` is not running.');
  }
  const stack = JSON.parse(await readFile(STACK_FILE_URL, 'utf8'));
  await buildPreview(stack);
  return stack;
}

export default async function setUpStack() {
  const {stop, ...stack} = process.env.REUSE_STACK
    ? await reuseRunningStack()
    : await startTestStack({hasPreview: true});
  // Playwright's worker processes inherit the environment.
  process.env.TEST_STACK = JSON.stringify(stack);
  return stop;
}
