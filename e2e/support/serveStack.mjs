// Keeps one test stack running, for Playwright runs with REUSE_STACK=1.
import {mkdir, rm, writeFile} from 'node:fs/promises';
import {runUntilInterrupted} from '../../dev/stack/runUntilInterrupted.mjs';
import {startTestStack} from '../../dev/stack/startTestStack.mjs';
import {STACK_FILE_URL} from './stackFile.mjs';

await runUntilInterrupted(async ({cleanup}) => {
  const {stop, ...stack} = await startTestStack({hasPreview: true});
  cleanup.add(stop);

  await mkdir(new URL('.', STACK_FILE_URL), {recursive: true});
  await writeFile(STACK_FILE_URL, JSON.stringify(stack));
  cleanup.add(() => rm(STACK_FILE_URL, {force: true}));
  console.log(`Test stack ready at ${stack.previewUrl} (pid ${process.pid}). Set REUSE_STACK=1.`);
});
