import {fork} from 'node:child_process';
import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {ATTENDEE_LIMITS} from '@fairjot/domain';
import {HttpError} from '../errors/HttpError.js';
import {AttendeeFileError} from './AttendeeFileError.js';

const MAX_HEAP_MEGABYTES = 200;
const V8_OPTIONS = [
  `--max-old-space-size=${MAX_HEAP_MEGABYTES}`,
  '--max-semi-space-size=4',
  // Leaves the other cores to the API.
  '--single-threaded-gc',
];
// With these, glibc returns a workbook's 16 KB inflation buffers to the system once they are freed.
const ALLOCATOR_VARIABLES = {MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: '16000'};
const TIMEOUT_MS = 240_000;

/**
 * Resolves to the result of `task(content, options)`, called in a process of its own. So a large
 * file never blocks the caller, its memory is returned at once, and exhausting it ends only the child.
 *
 * @param {{moduleUrl: URL, exportName: string}} task
 */
export async function runFileTask({moduleUrl, exportName}, content, options) {
  if (content.length > ATTENDEE_LIMITS.fileBytes) {
    throw new HttpError(413, 'FILE_TOO_LARGE', `file exceeds ${ATTENDEE_LIMITS.fileBytes} bytes`);
  }
  const child = fork(
    new URL('fileTaskProcess.js', import.meta.url),
    [moduleUrl.href, exportName, JSON.stringify(options)],
    {
      execArgv: V8_OPTIONS,
      env: {...process.env, ...ALLOCATOR_VARIABLES},
      stdio: ['pipe', 'inherit', 'pipe', 'ipc'],
      timeout: TIMEOUT_MS,
    },
  );
  // A child that ends before it has read its input is reported by its exit status.
  child.stdin.on('error', () => {}).end(content);
  let outcome = null;
  child.once('message', message => (outcome = message));
  const [errorOutput, [exitCode, signal]] = await Promise.all([
    text(child.stderr),
    once(child, 'close'),
  ]);

  if (outcome?.error) {
    const {status, code, message, field} = outcome.error;
    throw new HttpError(status, code, message, {field});
  }
  // V8 aborts when the heap is full.
  if (signal === 'SIGABRT') {
    const message = `file has too many cells for ${MAX_HEAP_MEGABYTES} MB of memory`;
    throw new AttendeeFileError('TOO_MANY_CELLS', message);
  }
  if (!outcome) {
    throw new Error(`${exportName} ended with ${signal ?? exitCode}: ${errorOutput}`);
  }
  return outcome.result;
}
