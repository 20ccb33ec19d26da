import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';
import {fileURLToPath} from 'node:url';
import {ATTENDEE_LIMITS} from '@fairjot/domain';
import {HttpError} from '../errors/HttpError.js';
import {AttendeeFileError} from './AttendeeFileError.js';

const SCRIPT_PATH = fileURLToPath(new URL('readerProcess.js', import.meta.url));
const MAX_HEAP_MEGABYTES = 220;
const TIMEOUT_MS = 60_000;

/**
 * Runs `readAttendees` in a process of its own, so that parsing never blocks the caller, and a
 * file that exhausts the memory or the time ends only that process.
 */
export async function readInChildProcess(content, options) {
  if (content.length > ATTENDEE_LIMITS.fileBytes) {
    throw new HttpError(413, 'FILE_TOO_LARGE', `file exceeds ${ATTENDEE_LIMITS.fileBytes} bytes`);
  }
  const child = spawn(
    process.execPath,
    [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`, SCRIPT_PATH, JSON.stringify(options)],
    {env: {}, timeout: TIMEOUT_MS, killSignal: 'SIGKILL'},
  );
  // A child that ends before it has read its input is reported by its exit status.
  child.stdin.on('error', () => {}).end(content);
  const entries = [];
  const result = {};
  const lines = createInterface({input: child.stdout});
  lines.on('line', line => {
    // A child that is killed can leave an incomplete line.
    if (!child.killed && line.endsWith('}')) {
      const {entries: lineEntries = [], ...properties} = JSON.parse(line);
      entries.push(...lineEntries);
      Object.assign(result, properties);
    }
  });
  const [errorOutput, [exitCode, signal]] = await Promise.all([
    text(child.stderr),
    once(child, 'close'),
  ]);

  if (signal) {
    const message = `reading the file exceeded ${MAX_HEAP_MEGABYTES} MB or ${TIMEOUT_MS} ms`;
    throw new AttendeeFileError('WORKBOOK_TOO_LARGE', message);
  }
  if (exitCode !== 0) {
    throw new Error(`The reader process exited with code ${exitCode}: ${errorOutput}`);
  }
  if (result.error) {
    throw new AttendeeFileError(result.error.code, result.error.message);
  }
  return {...result.summary, entries};
}
