import { ValidationError } from 'yup';

import { groupBy } from '../collections';
import { buildTextKey } from './columnMatching';
import { addNotice, createImportRow, markDuplicates, readCell } from './importRows';
import { customerSchema } from '../schemas/customerSchema';

// A spreadsheet that formats the column as numbers exports 31224 as "31.224" or "31,224".
const GROUPED_POSTCODE_PATTERN = /^(\d{1,2})[., '](\d{3})$/;
const POSTCODE_AND_TOWN_PATTERN = /^((?:[A-Z]{1,2}-)?\d{4,5}) (.+)$/;

function readAttributes(sourceRow, columns) {
  const readRole = (role) => readCell(sourceRow, columns[role]);
  const businessName = readRole('name');
  const personName = `${readRole('firstName')} ${readRole('lastName')}`.trim();
  const townText = readRole('town');
  const [, townPostcode = '', town = townText] = POSTCODE_AND_TOWN_PATTERN.exec(townText) ?? [];
  return {
    name: businessName || personName,
    contactName: readRole('contactName') || (businessName && personName),
    phone: readRole('phone') || readRole('mobile'),
    email: readRole('email'),
    street: `${readRole('street')} ${readRole('houseNumber')}`.trim(),
    postcode: readRole('postcode').replace(GROUPED_POSTCODE_PATTERN, '$1$2') || townPostcode,
    town,
  };
}

function listInvalidAttributes(attributes) {
  try {
    customerSchema.validateSync(attributes, { abortEarly: false, disableStackTrace: true });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return [...new Set(error.inner.map(({ path }) => path))];
  }
}

/** An invalid name or town refuses the row. Any other invalid attribute is left out, with a warning. */
function validateRow(row) {
  const { attributes } = row;
  if (!attributes.name || !attributes.town) {
    return addNotice(row, 'invalid', attributes.name ? 'missingTown' : 'missingName');
  }
  const invalidNames = listInvalidAttributes(attributes);
  if (invalidNames.length === 0) {
    return row;
  }
  if (invalidNames.includes('name') || invalidNames.includes('town')) {
    return addNotice(row, 'invalid', invalidNames.includes('name') ? 'longName' : 'longTown');
  }
  const validAttributes = { ...attributes, ...Object.fromEntries(invalidNames.map((name) => [name, ''])) };
  const values = invalidNames.map((name) => attributes[name]).join(', ');
  return addNotice({ ...row, attributes: validAttributes }, 'ready', 'droppedValues', { values });
}

/** A spreadsheet turns 01067 into 1067. Four digits are also a whole Austrian or Danish postcode, so it only warns. */
function warnOfShortPostcodes(rows) {
  const hasDigitCount = ({ attributes: { postcode } }, count) => postcode.length === count && /^\d+$/.test(postcode);
  if (!rows.some((row) => hasDigitCount(row, 5))) {
    return rows;
  }
  return rows.map((row) =>
    row.notice === null && hasDigitCount(row, 4)
      ? addNotice(row, 'ready', 'shortPostcode', { postcode: row.attributes.postcode })
      : row,
  );
}

function buildRow(source, sourceRow) {
  const row = validateRow(createImportRow(source, sourceRow, readAttributes(sourceRow, source.columns)));
  // An unquoted delimiter inside a cell shifts the rest of its row.
  const hasExtraCell = source.headers.length > 0 && sourceRow.cells.length > source.headers.length;
  return hasExtraCell && row.status === 'ready'
    ? addNotice(row, 'ready', 'extraCell', { value: sourceRow.cells.at(-1) })
    : row;
}

function buildStreetKey(street) {
  return buildTextKey(street).replace('strasse', 'str');
}

/** Two customers are the same if name and town agree, unless each has a street and those differ. */
function createCustomerMatchFinder(customers) {
  const buildKey = ({ name, town }) => `${buildTextKey(name)} ${buildTextKey(town)}`;
  const customersByKey = groupBy(customers, buildKey);
  return (customer) =>
    (customersByKey.get(buildKey(customer)) ?? []).filter(
      ({ street }) => !street || !customer.street || buildStreetKey(street) === buildStreetKey(customer.street),
    );
}

/**
 * Returns the preview rows of the selected sources.
 *
 * @param {import('./importRows').Source[]} sources
 * @param {import('../tables').Records['customers']} customersById
 */
export function buildCustomerRows(sources, customersById) {
  const rows = sources
    .filter((source) => source.isSelected)
    .flatMap((source) => warnOfShortPostcodes(source.rows.map((sourceRow) => buildRow(source, sourceRow))));
  return markDuplicates(rows, [...customersById.values()], createCustomerMatchFinder);
}
