import Big from 'big.js';
import Papa from 'papaparse';

import { getDecimalSeparator } from './decimals';

// Excel reads a CSV file as UTF-8 only if it starts with this mark.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;
// A spreadsheet would convert the field names "007", "12/3" and "1e5" to a number or a date.
const NUMERIC_PATTERN = /^[\s(.,]*\d[\d\s().,:/%e+-]*$/i;

// The escapeFormulae option of papaparse would also turn the amount "-18,40" into text.
function escapeText(text) {
  return FORMULA_PATTERN.test(text) || NUMERIC_PATTERN.test(text) ? `'${text}` : text;
}

function formatCell(cell, decimalSeparator) {
  if (cell === null) {
    return '';
  }
  if (typeof cell === 'string') {
    return escapeText(cell);
  }
  return cell.type === 'number' ? cell.text.replace('.', decimalSeparator) : cell.text;
}

/** Returns a cell that a spreadsheet reads as a number. Without decimalPlaces, value keeps all of its digits. */
export function createNumberCell(value, decimalPlaces) {
  return { type: 'number', text: new Big(value).toFixed(decimalPlaces) };
}

/** Returns a cell that a spreadsheet reads as a date. Excel accepts YYYY-MM-DD in every locale. */
export function createDateCell(calendarDate) {
  return { type: 'date', text: calendarDate };
}

/**
 * Returns rows as CSV text with the delimiter and the decimal separator that Excel expects in locale. A cell is a
 * string, which stays text, a number cell, a date cell or null.
 */
export function formatCsv(rows, locale) {
  const decimalSeparator = getDecimalSeparator(locale);
  // Swiss German has a decimal point and still separates by semicolon.
  const delimiter = decimalSeparator === ',' || locale.startsWith('de') ? ';' : ',';
  const textRows = rows.map((row) => row.map((cell) => formatCell(cell, decimalSeparator)));
  return BYTE_ORDER_MARK + Papa.unparse(textRows, { delimiter });
}
