/**
 * @typedef {object} Source One sheet or layer of an import file, as a table.
 * @property {number} index
 * @property {string} name
 * @property {string[]} headers Empty if the sheet has no header row.
 * @property {{ rowNumber: number, cells: string[] }[]} rows
 * @property {Record<string, number | null>} columns The column index of each role.
 * @property {boolean} isSelected
 *
 * @typedef {object} ImportRow One customer or field of the preview.
 * @property {string} id Unique within the file.
 * @property {string} sourceName
 * @property {number} rowNumber
 * @property {string[]} cells
 * @property {object} attributes What the repository receives.
 * @property {'ready' | 'unassigned' | 'duplicate' | 'invalid'} status Only a ready row can be saved.
 * @property {{ code: string, parameters?: object } | null} notice The reason for status, or a warning on a ready row.
 */

const PLACEHOLDER_PATTERN = /^([-–—?.]+|n\/a|#?N\/A|#NV|NULL|null|NaN|k\. ?A\.)$/;

/** Returns the text of a cell on one line. It is empty if columnIndex is null or the cell holds a placeholder. */
export function readCell({ cells }, columnIndex) {
  const cell = cells[columnIndex];
  return !cell || PLACEHOLDER_PATTERN.test(cell) ? '' : cell.normalize('NFC').replace(/\s+/g, ' ');
}

/** @returns {ImportRow} */
export function createImportRow(source, { rowNumber, cells }, attributes) {
  const id = `${source.index}:${rowNumber}`;
  return { id, sourceName: source.name, rowNumber, cells, attributes, status: 'ready', notice: null };
}

export function addNotice(row, status, code, parameters) {
  return { ...row, status, notice: { code, parameters } };
}

/** Returns `{ index, header, example }` for each column of source that has a header or a value. */
export function listColumns({ headers, rows }) {
  const columnCount = rows.reduce((count, row) => Math.max(count, row.cells.length), headers.length);
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    header: headers[index] ?? '',
    example: rows.find((row) => row.cells[index])?.cells[index] ?? '',
  })).filter((column) => column.header || column.example);
}

/**
 * Marks each row that repeats one of records or an earlier row.
 *
 * @param {ImportRow[]} rows
 * @param {object[]} records
 * @param {(candidates: object[]) => (attributes: object) => object[]} createMatchFinder Indexes candidates, and
 *   returns a function that lists those which describe the same customer or field as attributes.
 */
export function markDuplicates(rows, records, createMatchFinder) {
  const validRows = rows.filter((row) => row.status !== 'invalid');
  const findInWorkspace = createMatchFinder(records);
  const findInFile = createMatchFinder(validRows.map((row) => row.attributes));
  const keptRowsByAttributes = new Map();

  return rows.map((row) => {
    if (row.status === 'invalid') {
      return row;
    }
    const [record] = findInWorkspace(row.attributes);
    if (record) {
      return addNotice(row, 'duplicate', record.archived ? 'archived' : 'inWorkspace', { name: record.name });
    }
    const keptRow = keptRowsByAttributes.get(
      findInFile(row.attributes).find((match) => keptRowsByAttributes.has(match)),
    );
    if (keptRow) {
      const code = keptRow.sourceName === row.sourceName ? 'inSameSource' : 'inOtherSource';
      const { sourceName, rowNumber, attributes } = keptRow;
      return addNotice(row, 'duplicate', code, { sourceName, rowNumber, name: attributes.name });
    }
    keptRowsByAttributes.set(row.attributes, row);
    return row;
  });
}

/** Returns the rows of each filter of the preview. `selected` holds the rows that an import saves. */
export function groupRows(rows, deselectedRowIds) {
  const readyRows = rows.filter((row) => row.status === 'ready');
  return {
    all: rows,
    ready: readyRows,
    selected: readyRows.filter((row) => !deselectedRowIds.has(row.id)),
    problems: rows.filter((row) => (row.status === 'ready' ? row.notice !== null : row.status !== 'duplicate')),
    duplicates: rows.filter((row) => row.status === 'duplicate'),
  };
}
