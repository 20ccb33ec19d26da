import {ATTACHMENT_KINDS, listAttachments} from '@fairjot/domain';
import {createFormatter, joinNonEmpty} from '../createFormatter.js';
import {writeAttendeeRecord} from '../pdf/writeAttendeeRecord.js';
import {writeLeadRecord} from '../pdf/writeLeadRecord.js';
import {writeExcel} from '../table/writeExcel.js';
import {writeZip} from './writeZip.js';

// 60 code points of up to 4 bytes and the id fit a file system's 255 bytes.
const MAX_NAME_LENGTH = 60;
const UNSAFE_CHARACTERS = /[\s/\\:*?"<>|.\p{Cc}]+/gu;
const EXTENSIONS_BY_MIME_TYPE = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'audio/mp4': 'm4a',
  'audio/webm': 'webm',
};

/** The start of the lead's id tells namesakes apart, and leads to the row in the workbook. */
function getDirectoryName(lead, {labels}) {
  const name = joinNonEmpty(
    [joinNonEmpty([lead.lastName, lead.firstName], ' '), lead.company],
    ', ',
  );
  const safeName = [...name.replace(UNSAFE_CHARACTERS, ' ')]
    .slice(0, MAX_NAME_LENGTH)
    .join('')
    .trim();
  return `${safeName || labels.unnamedLead} (${lead.id.slice(0, 8)})`;
}

/** Returns `{id, path}` for each of the lead's files. `path` has no extension. */
function listLeadFiles(lead, formatter) {
  const directoryName = getDirectoryName(lead, formatter);
  const cards = lead.cardImageId ? [{id: lead.cardImageId}] : [];
  const groups = [
    ['card', cards],
    ...ATTACHMENT_KINDS.map(kind => [kind, listAttachments(lead, kind)]),
  ];
  return groups.flatMap(([kind, files]) =>
    files.map(({id}, index) => ({
      id,
      path: `${directoryName}/${formatter.labels.fileNames[kind]} ${index + 1}`,
    })),
  );
}

/** Yields an entry for each stored file, and then one that lists the others, if there are any. */
async function* readFileEntries(files, labels, {onProgress, readMedia}) {
  const missingPaths = [];
  for (const [index, {id, path}] of files.entries()) {
    const media = await readMedia(id);
    if (media) {
      yield {path: `${path}.${EXTENSIONS_BY_MIME_TYPE[media.mimeType]}`, chunks: media.content};
    } else {
      missingPaths.push(path);
    }
    onProgress((index + 1) / files.length);
  }
  if (missingPaths.length > 0) {
    const text = [labels.missingFilesNote, '', ...missingPaths, ''].join('\r\n');
    yield {path: `${labels.missingFiles}.txt`, chunks: Buffer.from(text)};
  }
}

async function* readEventEntries(report, options) {
  const formatter = createFormatter(report);
  yield {path: `${formatter.labels.leads}.xlsx`, chunks: writeExcel(report)};
  const files = report.leads.flatMap(lead => listLeadFiles(lead, formatter));
  yield* readFileEntries(files, formatter.labels, options);
}

async function* readContactEntries(reports, options) {
  const formatter = createFormatter(reports[0]);
  const {labels} = formatter;
  for (const report of reports) {
    const {leads, listEntry} = report;
    const directoryName = getDirectoryName(listEntry?.attendee ?? leads[0], formatter);
    const [title, writeRecord] = listEntry
      ? [labels.listEntry.title, writeAttendeeRecord]
      : [labels.recordTitle, writeLeadRecord];
    yield {path: `${directoryName}/${title}.pdf`, chunks: writeRecord(report, options)};
  }
  const files = reports.flatMap(({leads}) => leads).flatMap(lead => listLeadFiles(lead, formatter));
  yield* readFileEntries(files, labels, options);
}

/** Writes the event's workbook, and one directory of files per lead. */
export function writeEventArchive(report, options) {
  return writeZip(readEventEntries(report, options));
}

/** Writes one directory per report, with the record of its list entry, or its lead and files. */
export function writeContactArchive(reports, options) {
  return writeZip(readContactEntries(reports, options));
}
