// Usage: node readerProcess.js OPTIONS_JSON < FILE
// Prints JSON lines: any number of `{entries}`, then `{summary}` or `{error}`.
import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {AttendeeFileError} from './AttendeeFileError.js';
import {readAttendees} from './readAttendees.js';

const ENTRIES_PER_LINE = 500;

async function* listMessages() {
  try {
    const options = JSON.parse(process.argv[2]);
    const {entries, ...summary} = await readAttendees(await buffer(process.stdin), options);
    for (let index = 0; index < entries.length; index += ENTRIES_PER_LINE) {
      yield {entries: entries.slice(index, index + ENTRIES_PER_LINE)};
    }
    yield {summary};
  } catch (error) {
    if (!(error instanceof AttendeeFileError)) {
      throw error;
    }
    yield {error: {code: error.code, message: error.message}};
  }
}

const lines = Readable.from(listMessages()).map(message => `${JSON.stringify(message)}\n`);
await pipeline(lines, process.stdout);
