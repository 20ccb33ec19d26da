import {readAttendees} from '../../attendees/readAttendees.js';

/** Runs in the child process of importQueue.js. */
export async function processFile(content, {isPreview, scope, keepsAllRows, ...readerOptions}) {
  const file = await readAttendees(content, readerOptions);
  // Reading a workbook needs the most memory, so the database modules are loaded after it.
  const {importAttendees, previewImport} = await import('./attendeeImport.js');
  return (isPreview ? previewImport : importAttendees)(file, {scope, keepsAllRows});
}
