import {hasPhoneCharacters} from '@fairjot/domain';
import {stringify} from 'csv-stringify/sync';

export const BYTE_ORDER_MARK = '\ufeff';

// OWASP's list for CSV injection, with the full-width forms.
const FORMULA_CHARACTERS = '=+\\-@\uff1d\uff0b\uff0d\uff20';
const FORMULA_START = new RegExp(`^[${FORMULA_CHARACTERS}\t\r]`);
const SEPARATOR_BEFORE_FORMULA = new RegExp(`[;\r\n](?="*[${FORMULA_CHARACTERS}])`, 'g');

/**
 * A leading space keeps a spreadsheet from evaluating text such as `=2+3`, and unlike an apostrophe
 * it does not show in a CRM. A phone number stays unchanged: digits cannot call a function.
 */
export function escapeFormula(value, column) {
  const isFormula = typeof value === 'string' && FORMULA_START.test(value);
  return isFormula && !(column.type === 'phone' && hasPhoneCharacters(value)) ? ` ${value}` : value;
}

/**
 * A spreadsheet that expects semicolons, such as a German Excel, ignores the quotes after a comma.
 * Each semicolon and line break inside `text` then starts a cell.
 */
export function escapeInnerFormulas(text) {
  return text.replace(SEPARATOR_BEFORE_FORMULA, '$& ');
}

/** @param {{type?: string}[]} columns in the order of each row's values */
export function formatCsvRows(rows, columns, delimiter) {
  return stringify(
    rows.map(row => row.map((value, index) => escapeFormula(value, columns[index]))),
    {delimiter, record_delimiter: 'windows', quoted_string: true},
  );
}
