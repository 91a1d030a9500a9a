import { CUSTOMER_KEYWORDS } from './columnKeywords';
import { buildTextKey, matchColumns } from './columnMatching';

/** The roles that a column of a customer list can have, in the order in which the preview shows them. */
export const CUSTOMER_ROLES = [
  'name',
  'town',
  'postcode',
  'street',
  'houseNumber',
  'contactName',
  'firstName',
  'lastName',
  'phone',
  'mobile',
  'email',
];

const SAMPLE_ROW_COUNT = 50;
const ALL_KEYWORDS = new Set(Object.values(CUSTOMER_KEYWORDS).flat());
const CUSTOMER_NUMBER_PATTERN = /^[A-Z]{0,2}[-.]?\d+$/;

function countRoles(cells) {
  // Matching words alone do not make a header: "Oak Farm, Mill Street, Market Town" is a customer.
  if (!cells.some((cell) => ALL_KEYWORDS.has(buildTextKey(cell)))) {
    return 0;
  }
  return Object.values(matchColumns(cells, CUSTOMER_KEYWORDS)).filter((index) => index !== null).length;
}

/** Returns the index of the first row that names the most roles, or -1 if no row names one. */
function findHeaderIndex(rows) {
  const roleCounts = rows.slice(0, SAMPLE_ROW_COUNT).map((row) => countRoles(row.cells));
  return roleCounts.indexOf(Math.max(1, ...roleCounts));
}

function containsCustomerNumbers(rows, columnIndex) {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const numberRows = sampleRows.filter((row) => CUSTOMER_NUMBER_PATTERN.test(row.cells[columnIndex] ?? ''));
  return numberRows.length > sampleRows.length / 2;
}

function matchCustomerColumns(headers, rows) {
  const columns = matchColumns(
    headers,
    CUSTOMER_KEYWORDS,
    (role, columnIndex) => role !== 'name' || !containsCustomerNumbers(rows, columnIndex),
  );
  const keys = headers.map(buildTextKey);
  // Beside "Vorname", "Name" is the last name.
  if (columns.firstName !== null && columns.lastName === null && keys[columns.name] === 'name') {
    columns.lastName = columns.name;
    columns.name = null;
  }
  // "Nr." is a house number only directly after the street.
  if (columns.street !== null && ['nr', 'no'].includes(keys[columns.street + 1])) {
    columns.houseNumber ??= columns.street + 1;
  }
  return columns;
}

/**
 * Finds the header of a sheet and matches its columns. Rows above the header, empty rows and repeats of the header
 * are left out.
 *
 * @param {import('@services/api/schema').components['schemas']['ImportSheet']} sheet
 * @returns {import('./importRows').Source}
 */
function buildCustomerSource(sheet, index) {
  const filledRows = sheet.rows
    .map((cells, rowIndex) => ({ rowNumber: rowIndex + 1, cells }))
    .filter((row) => row.cells.length > 0);
  const headerIndex = findHeaderIndex(filledRows);
  const headers = filledRows[headerIndex]?.cells ?? [];
  const rows = filledRows
    .slice(headerIndex + 1)
    .filter((row) => row.cells.some((cell, columnIndex) => cell !== headers[columnIndex]));
  return { index, name: sheet.name, headers, rows, columns: matchCustomerColumns(headers, rows) };
}

/** Returns the roles without which no row can be imported and that have no column. */
export function listMissingRoles(columns) {
  const requiredColumns = { name: columns.name ?? columns.lastName, town: columns.town };
  return Object.keys(requiredColumns).filter((role) => requiredColumns[role] === null);
}

/** Returns a source per sheet. The sheets that look like customer lists are selected, or else the first. */
export function buildCustomerSources(sheets) {
  const sources = sheets.map(buildCustomerSource);
  const completeSources = sources.filter((source) => listMissingRoles(source.columns).length === 0);
  const selectedSources = completeSources.length > 0 ? completeSources : [sources[0]];
  return sources.map((source) => ({ ...source, isSelected: selectedSources.includes(source) }));
}
