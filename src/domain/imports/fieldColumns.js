import memoize from 'memoize-one';

import { findAreaError } from '../boundaries';
import { groupBy } from '../collections';
import { estimateAreaAndCentroid } from '../geometry';
import { FIELD_KEYWORDS } from './columnKeywords';
import { buildTextKey, matchColumns } from './columnMatching';

export const FIELD_ROLES = ['name', 'customer'];

const SAMPLE_ROW_COUNT = 50;
const MAX_COLUMN_COUNT = 256;

const NOTICE_CODES_BY_SERVER_CODE = {
  missing_geometry: 'missingGeometry',
  malformed_geometry: 'tooFewVertices',
  coordinates_out_of_range: 'outOfRange',
  too_many_vertices: 'tooManyVertices',
  invalid_topology: 'selfIntersection',
};

const getActiveCustomersByNameKey = memoize((customersById) =>
  groupBy(
    [...customersById.values()].filter((customer) => !customer.archived),
    (customer) => buildTextKey(customer.name),
  ),
);

/** Returns the active customers whose name is customerText, ignoring case, accents and punctuation. */
export function findCustomersByName(customersById, customerText) {
  return (customerText && getActiveCustomersByNameKey(customersById).get(buildTextKey(customerText))) || [];
}

/** Returns the index of the column whose values name the most customers, or null if none does. */
function findCustomerColumn(headers, rows, customersById) {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const matchCounts = headers.map(
    (_, index) => sampleRows.filter((row) => findCustomersByName(customersById, row.cells[index]).length > 0).length,
  );
  // A single field named after its farm does not make the name column a customer column.
  const columnIndex = matchCounts.indexOf(Math.max(Math.ceil(sampleRows.length / 2), ...matchCounts));
  return columnIndex === -1 ? null : columnIndex;
}

/** Returns the attributes that follow from a feature's boundary, and the notice code that refuses it, if any. */
function measureFeature({ boundary, error }) {
  if (error) {
    return { boundaryAttributes: { boundary: null }, errorCode: NOTICE_CODES_BY_SERVER_CODE[error.code] };
  }
  // The server has checked the topology but not the area. The repository calculates the area that is stored.
  const boundaryAttributes = { boundary, ...estimateAreaAndCentroid(boundary) };
  return { boundaryAttributes, errorCode: findAreaError(boundaryAttributes.areaHa) };
}

/**
 * Returns a source per layer. Its last column holds the name of the layer, because a folder or a file is often named
 * after its customer.
 *
 * @param {import('@services/api/schema').components['schemas']['ImportLayer'][]} layers
 * @param {{ customersById: import('../tables').Records['customers'], layerNameHeader: string }} context
 * @returns {import('./importRows').Source[]}
 */
export function buildFieldSources(layers, { customersById, layerNameHeader }) {
  return layers.map(({ name, features }, index) => {
    const allAttributeNames = new Set(features.flatMap((feature) => Object.keys(feature.attributes)));
    const attributeNames = [...allAttributeNames].slice(0, MAX_COLUMN_COUNT);
    const headers = [...attributeNames, layerNameHeader];
    const rows = features.map((feature, featureIndex) => ({
      rowNumber: featureIndex + 1,
      cells: [...attributeNames.map((attributeName) => feature.attributes[attributeName] ?? ''), name],
      ...measureFeature(feature),
    }));
    const columns = matchColumns(attributeNames, FIELD_KEYWORDS);
    columns.customer = findCustomerColumn(headers, rows, customersById) ?? columns.customer;
    return { index, name, headers, rows, columns, isSelected: true };
  });
}
