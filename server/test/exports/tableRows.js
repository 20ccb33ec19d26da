import {writeCsv} from '../../src/exports/table/writeCsv.js';
import {writeExcel} from '../../src/exports/table/writeExcel.js';
import {parseCsv, parseExcel} from './parsers.js';
import {buildLead, runWriter} from './reportFactories.js';

export async function exportExcelRow(attributes, report) {
  const [row] = await parseExcel(await runWriter(writeExcel, [buildLead(attributes)], report));
  return row;
}

export async function exportCsvRow(attributes) {
  return parseCsv(await runWriter(writeCsv, [buildLead(attributes)]))[0];
}
