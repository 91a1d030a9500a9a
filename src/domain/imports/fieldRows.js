import { calculateCircleBounds, getFieldBounds } from '../bounds';
import { calculateDistance } from '../distances';
import { findFieldsInBounds } from '../fieldIndex';
import { getFieldPosition } from '../geometry';
import { MAX_NAME_LENGTH } from '../limits';
import { findCustomersByName } from './fieldColumns';
import { addNotice, createImportRow, markDuplicates, readCell } from './importRows';

/** Covers rounding and the differences between datum transformations. */
const SAME_FIELD_TOLERANCE_METERS = 3;

function listReferencePositions(field) {
  const { west, south, east, north } = getFieldBounds(field);
  return [getFieldPosition(field), { lat: south, lng: west }, { lat: north, lng: east }];
}

/** Two fields have the same geometry if their centroids and their bounds agree, whatever their names and customers. */
function hasSameGeometry(first, second) {
  const secondPositions = listReferencePositions(second);
  return listReferencePositions(first).every(
    (position, index) => calculateDistance(position, secondPositions[index]) <= SAME_FIELD_TOLERANCE_METERS,
  );
}

function createFieldMatchFinder(fields) {
  const fieldsByIndex = new Map(fields.entries());
  return (field) =>
    findFieldsInBounds(fieldsByIndex, calculateCircleBounds(getFieldPosition(field), 0)).filter((candidate) =>
      hasSameGeometry(field, candidate),
    );
}

/** The parts of a multi-part field share a name. The returned function yields "Mill Field", then "Mill Field (2)". */
function createNameDeduplicator() {
  const occurrenceCounts = new Map();
  return (name, customerText) => {
    const key = `${customerText}\n${name}`;
    const occurrence = (occurrenceCounts.get(key) ?? 0) + 1;
    occurrenceCounts.set(key, occurrence);
    return occurrence === 1 ? name : `${name} (${occurrence})`;
  };
}

function buildSourceRows(source, defaultName, deduplicateName) {
  return source.rows.map((sourceRow) => {
    const customerText = readCell(sourceRow, source.columns.customer);
    const baseName = readCell(sourceRow, source.columns.name) || `${defaultName} ${sourceRow.rowNumber}`;
    const name = deduplicateName(baseName, customerText);
    const row = { ...createImportRow(source, sourceRow, { name, ...sourceRow.boundaryAttributes }), customerText };
    const errorCode = sourceRow.errorCode ?? (name.length > MAX_NAME_LENGTH ? 'longName' : null);
    return errorCode ? addNotice(row, 'invalid', errorCode) : row;
  });
}

/**
 * Returns the preview rows of the selected sources. They have a `customerText`, and no customer before assignCustomers.
 *
 * @param {import('./importRows').Source[]} sources
 * @param {{ fieldsById: import('../tables').Records['fields'], defaultName: string }} context
 */
export function buildFieldRows(sources, { fieldsById, defaultName }) {
  const deduplicateName = createNameDeduplicator();
  const rows = sources
    .filter((source) => source.isSelected)
    .flatMap((source) => buildSourceRows(source, defaultName, deduplicateName));
  return markDuplicates(rows, [...fieldsById.values()], createFieldMatchFinder);
}

/** Returns the ids of the rows that a customer chosen for row applies to: all that have the same unmatched text. */
export function listAffectedRowIds(rows, row) {
  if (row.status !== 'unassigned' || !row.customerText) {
    return [row.id];
  }
  return rows
    .filter(({ status, customerText }) => status === 'unassigned' && customerText === row.customerText)
    .map(({ id }) => id);
}

/** Gives each ready row the customer chosen for it, else the one that its text names, else the default. */
export function assignCustomers(rows, { customersById, customerIdsByRowId, defaultCustomerId }) {
  return rows.map((row) => {
    if (row.status !== 'ready') {
      return row;
    }
    const namedCustomers = findCustomersByName(customersById, row.customerText);
    const namedCustomerId = namedCustomers.length === 1 ? namedCustomers[0].id : null;
    const candidateIds = [customerIdsByRowId[row.id], namedCustomerId, defaultCustomerId];
    const customerId = candidateIds.find((id) => customersById.has(id));
    if (customerId) {
      return { ...row, attributes: { ...row.attributes, customerId } };
    }
    if (!row.customerText) {
      return { ...row, status: 'unassigned' };
    }
    const code = namedCustomers.length > 1 ? 'ambiguousCustomer' : 'unknownCustomer';
    return addNotice(row, 'unassigned', code, { name: row.customerText });
  });
}
