import {pipeline} from 'node:stream/promises';
import {EXPORT_FORMATS} from '../exports/formats.js';
import {readExportFile} from '../services/exports/exportFiles.js';

/** Rejects if the connection closes before the last byte is sent. */
export async function sendExportFile(res, exportRow) {
  res.attachment(exportRow.fileName).type(EXPORT_FORMATS[exportRow.format].mimeType);
  await pipeline(readExportFile(exportRow), res);
}
