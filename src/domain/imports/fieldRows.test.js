import { buildCustomer, buildField, SQUARE_CORNERS } from '@tests/support/factories';
import { buildPolygon, buildRing, buildSquareRing } from '@tests/support/fieldGeometry';
import { buildLayer, buildSquareBoundary } from '@tests/support/importFactories';

import { buildBoundary } from '../boundaries';
import { indexById } from '../collections';
import { calculateAreaHa } from '../geometry';
import { buildFieldSources } from './fieldColumns';
import { assignCustomers, buildFieldRows, listAffectedRowIds } from './fieldRows';

const [A, B, C, D] = SQUARE_CORNERS;
const oilMill = buildCustomer({ name: 'Ölmühle Weiher' });
const estate = buildCustomer({ name: 'Gut Erlenbach' });

function buildRows(layers, { fields = [], customers = [oilMill, estate], ...choices } = {}) {
  const customersById = indexById(customers);
  const sources = buildFieldSources(layers, { customersById, layerNameHeader: 'Layer name' });
  const rows = buildFieldRows(sources, {
    fieldsById: indexById(fields),
    defaultName: 'Field',
  });
  return assignCustomers(rows, { customersById, customerIdsByRowId: {}, defaultCustomerId: null, ...choices });
}

function buildAttributeRows(attributesList, options) {
  return buildRows([buildLayer(attributesList.map((attributes) => ({ attributes })))], options);
}

function listNames(attributesList) {
  return buildAttributeRows(attributesList).map((row) => row.attributes.name);
}

describe('names', () => {
  test.each(['name', 'FIELD_NAME', 'Schlagname', 'BEZEICHNUN', 'FB_FLIK'])('come from the attribute %s', (header) => {
    expect(listNames([{ crop: 'Rye', [header]: 'Long Meadow' }])).toEqual(['Long Meadow']);
  });

  test('do not come from the name of the customer', () => {
    expect(listNames([{ customer_name: 'Gut Erlenbach' }])).toEqual(['Field 1']);
  });

  test('are numbered where they repeat', () => {
    expect(listNames([{ name: 'Mill Field' }, { name: 'Mill Field' }])).toEqual(['Mill Field', 'Mill Field (2)']);
  });

  test('may repeat between customers', () => {
    const attributesList = ['A', 'B'].map((customer) => ({ name: 'Mill Field', customer }));

    expect(listNames(attributesList)).toEqual(['Mill Field', 'Mill Field']);
  });

  test('over 200 characters refuse the row', () => {
    expect(buildAttributeRows([{ name: 'n'.repeat(201) }])[0].notice.code).toBe('longName');
  });
});

describe('boundaries', () => {
  test('give an area within 0.01 % of the geodesic one, without holes', () => {
    const exterior = buildRing([
      [0, 0],
      [900, 50],
      [700, 800],
      [-100, 600],
    ]);
    const boundary = buildPolygon(exterior, buildSquareRing({ east: 200, north: 200 }));

    const [{ attributes }] = buildRows([buildLayer([{ boundary }])]);

    expect(Math.abs(attributes.areaHa / calculateAreaHa(boundary) - 1)).toBeLessThan(0.0001);
  });

  test('that the server refused make only their own row invalid', () => {
    const layer = buildLayer([{ error: { code: 'invalid_topology' } }, {}]);

    expect(buildRows([layer], { defaultCustomerId: estate.id })).toMatchObject([
      { status: 'invalid', notice: { code: 'selfIntersection' } },
      { status: 'ready' },
    ]);
  });

  test('that round to 0.00 ha are refused', () => {
    const boundary = buildBoundary([A, B, [10, 52.000001]]);

    expect(buildRows([buildLayer([{ boundary }])])[0].notice.code).toBe('tooSmall');
  });
});

describe('duplicates', () => {
  function isDuplicate(boundary, fields) {
    return buildRows([buildLayer([{ boundary }])], { fields })[0].status === 'duplicate';
  }

  test.each([
    ['the same boundary', buildSquareBoundary(), true],
    ['the reversed boundary', buildBoundary([D, C, B, A]), true],
    ['a boundary 1 m further east', buildSquareBoundary(1), true],
    ['the neighbouring square', buildSquareBoundary(100), false],
    ['a triangle with the same bounds', buildBoundary([A, B, C]), false],
  ])('compare %s to the workspace', (_, boundary, expectedResult) => {
    expect(isDuplicate(boundary, [buildField()])).toBe(expectedResult);
  });

  test('include a field that has since been given a manual area', () => {
    expect(isDuplicate(buildSquareBoundary(), [buildField({ areaHa: '0.80', areaSource: 'manual' })])).toBe(true);
  });

  test('include the same land in a second layer', () => {
    expect(buildRows([buildLayer([{}], 'Parcels'), buildLayer([{}], 'Blocks')])[1]).toMatchObject({
      status: 'duplicate',
      notice: { code: 'inOtherSource', parameters: { sourceName: 'Parcels' } },
    });
  });
});

describe('customers', () => {
  test('are found in any attribute, in either spelling', () => {
    expect(buildAttributeRows([{ NUTZER: 'OELMUEHLE WEIHER' }])[0].attributes.customerId).toBe(oilMill.id);
  });

  test('are found by the name of the layer', () => {
    expect(buildRows([buildLayer([{}], 'gut_erlenbach')])[0].attributes.customerId).toBe(estate.id);
  });

  test('fall back to the default only where no attribute names one', () => {
    const rows = buildAttributeRows([{ Kunde: oilMill.name }, {}], { defaultCustomerId: estate.id });

    expect(rows.map((row) => row.attributes.customerId)).toEqual([oilMill.id, estate.id]);
  });

  test('chosen for a row win over its attribute', () => {
    const rows = buildAttributeRows([{ Kunde: oilMill.name }], { customerIdsByRowId: { '0:1': estate.id } });

    expect(rows[0].attributes.customerId).toBe(estate.id);
  });

  test.each([
    ['unknown', [], 'unknownCustomer'],
    ['archived', [{ ...estate, archived: true }], 'unknownCustomer'],
    ['ambiguous', [estate, buildCustomer({ name: estate.name })], 'ambiguousCustomer'],
  ])('that are %s leave the row unassigned', (_, customers, code) => {
    expect(buildAttributeRows([{ Kunde: estate.name }], { customers })).toMatchObject([
      { status: 'unassigned', notice: { code } },
    ]);
  });

  test('are chosen for all rows with the same unmatched name', () => {
    const rows = buildAttributeRows([{ Kunde: 'Erlenbach' }, { Kunde: 'Weiher' }, { Kunde: 'Erlenbach' }]);

    expect(listAffectedRowIds(rows, rows[0])).toEqual([rows[0].id, rows[2].id]);
  });
});
