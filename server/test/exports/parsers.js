// Reads each format with a parser that shares no code with its writer.
import {execFileSync} from 'node:child_process';
import {parse} from 'csv-parse/sync';
import {strFromU8, unzipSync} from 'fflate';
import ICAL from 'ical.js';
import {readSheet} from 'read-excel-file/node';

export async function parseExcel(file) {
  const [headers, ...rows] = await readSheet(file, {trim: false});
  return rows.map(row => Object.fromEntries(headers.map((header, index) => [header, row[index]])));
}

export function readWorkbookPart(file, path) {
  return strFromU8(unzipSync(file)[path]);
}

export function parseCsv(file, delimiter = ',') {
  return parse(file, {bom: true, columns: true, delimiter});
}

export function parseVCards(file) {
  const parsed = ICAL.parse(file.toString());
  // ical.js returns a single component without the surrounding list.
  const components = parsed[0] === 'vcard' ? [parsed] : parsed;
  return components.map(component => new ICAL.Component(component));
}

function runPoppler(command, options, file) {
  return execFileSync(command, options, {input: file, encoding: 'utf8'});
}

/** Returns the text of all pages on one line, with single spaces. */
export function readPdfText(file) {
  return runPoppler('pdftotext', ['-raw', '-', '-'], file).replace(/\s+/g, ' ');
}

export function countPdfImages(file) {
  return runPoppler('pdfimages', ['-list', '-'], file).match(/ image /g)?.length ?? 0;
}

/** Returns each word's bounding box in points. */
export function listPdfWordBoxes(file) {
  const html = runPoppler('pdftotext', ['-bbox', '-', '-'], file);
  return [...html.matchAll(/xMax="([\d.]+)" yMax="([\d.]+)">([^<]*)/g)].map(match => ({
    right: Number(match[1]),
    bottom: Number(match[2]),
    text: match[3],
  }));
}

export function renderFirstPdfPage(file) {
  return execFileSync('pdftoppm', ['-png', '-r', '20', '-singlefile', '-'], {input: file});
}
