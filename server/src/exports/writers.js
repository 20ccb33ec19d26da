import {writeContactArchive, writeEventArchive} from './archive/writeArchives.js';
import {writeCrmFile} from './crm/writeCrmFile.js';
import {writeLeadRecord} from './pdf/writeLeadRecord.js';
import {writeManagementSummary} from './pdf/writeManagementSummary.js';
import {writePdfReport} from './pdf/writePdfReport.js';
import {writeCsv} from './table/writeCsv.js';
import {writeExcel} from './table/writeExcel.js';
import {writeVCards} from './writeVCards.js';

/**
 * @typedef {object} Report what a writer turns into a file
 * @property {'en' | 'de'} language
 * @property {'all' | 'favorites' | 'minScore'} filter
 * @property {number | null} minScore
 * @property {string} createdAt
 * @property {object[]} leads in capture order
 * @property {(address: string) => string | null} getOptOutTime
 * @property {object} event
 * @property {object[]} questions of the event, in order
 * @property {object} team as in the team snapshot, like `members`, `criteria` and `materials`
 */

/**
 * Each writer is a generator of the file's chunks, and reads nothing but its arguments.
 * `contactArchive` takes a list of reports, one per lead or `listEntry`.
 *
 * @type {Record<string, (report: Report, options: {
 *   onProgress: (fraction: number) => void,
 *   readMedia: (mediaId: string) => Promise<{content: Buffer, mimeType: string} | null>,
 * }) => Iterable<string> | AsyncIterable<Buffer>>}
 */
export const WRITERS_BY_FORMAT = {
  xls: writeExcel,
  csv: writeCsv,
  crm: writeCrmFile,
  vcf: writeVCards,
  pdf: writePdfReport,
  summary: writeManagementSummary,
  zip: writeEventArchive,
  leadRecord: writeLeadRecord,
  contactArchive: writeContactArchive,
};
