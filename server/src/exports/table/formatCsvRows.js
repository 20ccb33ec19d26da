import {hasPhoneCharacters} from '@fairjot/domain';
import {stringify} from 'csv-stringify/sync';

export const BYTE_ORDER_MARK = '\ufeff';

// OWASP's list for CSV injection, with the full-width forms.
const FORMULA_CHARACTERS = '=+\\-@\uff1d\uff0b\uff0d\uff20';
const FORMULA_START = new RegExp(`^[${FORMULA_CHARACTERS}\t\r]`);
const BEFORE_FORMULA = `(?="*[${FORMULA_CHARACTERS}])`;
const INNER_SEPARATORS_BY_DELIMITER = {
  ',': new RegExp(`[;\r\n]${BEFORE_FORMULA}`, 'g'),
  ';': new RegExp(`[,\r\n]${BEFORE_FORMULA}`, 'g'),
};

/**
 * A leading space keeps a spreadsheet from evaluating text such as `=2+3`, and unlike an apostrophe
 * it does not show in a CRM. A phone number stays unchanged: digits cannot call a function.
 */
function escapeLeadingFormula(text, column) {
  const isPhoneNumber = column.type === 'phone' && hasPhoneCharacters(text);
  return FORMULA_START.test(text) && !isPhoneNumber ? ` ${text}` : text;
}

/**
 * A spreadsheet that expects the other delimiter, as a German Excel does for a file with commas,
 * ignores the quotes. That delimiter and each line break inside `text` then start a cell.
 */
function escapeInnerFormulas(text, delimiter) {
  return text.replace(INNER_SEPARATORS_BY_DELIMITER[delimiter], '$& ');
}

/** Changes nothing in a value that is escaped already. */
export function escapeFormulas(value, column, delimiter) {
  return typeof value === 'string'
    ? escapeLeadingFormula(escapeInnerFormulas(value, delimiter), column)
    : value;
}

/** @param {{type?: string}[]} columns in the order of each row's values */
export function formatCsvRows(rows, columns, delimiter) {
  return stringify(
    rows.map(row => row.map((value, index) => escapeFormulas(value, columns[index], delimiter))),
    {delimiter, record_delimiter: 'windows', quoted_string: true},
  );
}
