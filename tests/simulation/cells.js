// A cell is one attribute or one line of a record, and the unit in which the oracle tracks edits. Every value that the
// simulation writes is a new integer, so a value identifies the edit that wrote it. None of this uses src/sync.

const START_TIMESTAMP = Date.parse('2026-07-14T06:00:00Z');
const MS_PER_MINUTE = 60_000;

export const EDITED_ATTRIBUTES = {
  customers: ['phone', 'street', 'contactName'],
  orders: ['notes'],
  workEntries: ['notes', 'areaHa'],
};

export const LINE_LISTS = {
  timeLines: {
    encodeValue: (value) => ({
      startAt: new Date(START_TIMESTAMP).toISOString(),
      endAt: new Date(START_TIMESTAMP + value * MS_PER_MINUTE).toISOString(),
    }),
    decodeValue: (line) => (Date.parse(line.endAt) - START_TIMESTAMP) / MS_PER_MINUTE,
  },
  quantityLines: {
    encodeValue: (value) => ({ quantity: String(value) }),
    decodeValue: (line) => Number(line.quantity),
  },
};

/** The value that a cell takes when a device removes its line. */
export function getRemovalValue(deviceName, key) {
  return `${key} removed by ${deviceName}`;
}

/** A conflict names a line's merge unit; the line is the cell. */
export function getCellKey(difference) {
  return difference.key.split('.').slice(0, 2).join('.');
}

export function isRemoval(value) {
  return typeof value === 'string';
}

/** Returns the cells of record that hold a value, as an object from key to integer. */
export function readCells(table, record) {
  const attributeCells = EDITED_ATTRIBUTES[table].map((name) => [name, Number(record[name])]);
  const lineCells = Object.entries(LINE_LISTS).flatMap(([listName, { decodeValue }]) =>
    (record[listName] ?? []).map((line) => [`${listName}.${line.id}`, decodeValue(line)]),
  );
  return Object.fromEntries([...attributeCells, ...lineCells].filter(([, value]) => value > 0));
}
