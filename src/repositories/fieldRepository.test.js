import { buildBoundary } from '@domain/boundaries';
import { getFieldValues } from '@domain/schemas/fieldSchema';
import {
  buildCustomer,
  buildField,
  buildMembership,
  buildOrder,
  buildWorkEntry,
  SQUARE_CORNERS,
} from '@tests/support/factories';
import { createRepositoryContext } from '@tests/support/repositoryContext';

import { createFieldRepository } from './fieldRepository';

const [A, B, C, D] = SQUARE_CORNERS;
const customer = buildCustomer();
const field = buildField({ customerId: customer.id });
const values = getFieldValues(field);

async function setUpRepository({ role = 'owner', ...records } = {}) {
  const context = await createRepositoryContext({
    records: { customers: [customer], fields: [field], ...records },
    membership: buildMembership({ role }),
  });
  return {
    repository: createFieldRepository(context),
    getField: (fieldId) => context.replica.getRecords().fields.get(fieldId),
    listPayloads: () => context.replica.getSyncItems().map(({ payload }) => payload),
  };
}

describe('createField', () => {
  test('computes the area and the centroid from the boundary', async () => {
    const { repository, getField } = await setUpRepository();

    const fieldId = await repository.createField(values);

    expect(getField(fieldId)).toMatchObject({
      areaHa: '1.00',
      areaSource: 'computed',
      centroidLat: expect.closeTo(field.centroidLat, 6),
    });
  });

  test.each([
    ['validation:required', { name: ' ' }],
    ['map:errors.customerRequired', { customerId: null }],
    ['map:boundaryErrors.selfIntersection', { boundary: buildBoundary([A, C, B, D]) }],
    ['map:errors.positionRequired', { boundary: null, manualAreaHa: '2' }],
    ['map:errors.areaRequired', { boundary: null, pinPosition: { lat: 52, lng: 10 } }],
    ['map:errors.areaZero', { manualAreaHa: '0.00' }],
  ])('rejects with %s and queues nothing', async (expectedMessage, invalidValues) => {
    const { repository, listPayloads } = await setUpRepository();

    await expect(repository.createField({ ...values, ...invalidValues })).rejects.toThrow(expectedMessage);

    expect(listPayloads()).toEqual([]);
  });

  test('rejects a customer that does not exist', async () => {
    const { repository } = await setUpRepository({ customers: [] });

    await expect(repository.createField(values)).rejects.toMatchObject({ code: 'map:errors.customerMissing' });
  });
});

describe('createFields', () => {
  const importedValues = { customerId: customer.id, boundary: field.boundary };

  test('returns the ids in the order of its argument', async () => {
    const { repository, getField } = await setUpRepository();

    const fieldIds = await repository.createFields(['North', 'South'].map((name) => ({ ...importedValues, name })));

    expect(fieldIds.map((fieldId) => getField(fieldId).name)).toEqual(['North', 'South']);
  });

  test('stores no field if one is invalid', async () => {
    const { repository, listPayloads } = await setUpRepository();

    await expect(repository.createFields(['North', ''].map((name) => ({ ...importedValues, name })))).rejects.toThrow();

    expect(listPayloads()).toEqual([]);
  });
});

describe('updateField', () => {
  test('queues only the name of a renamed field', async () => {
    const { repository, listPayloads } = await setUpRepository();

    await repository.updateField(field, { ...values, name: 'Short Meadow' });

    expect(listPayloads()).toEqual([{ name: 'Short Meadow' }]);
  });

  describe('with a manual area', () => {
    const manualField = { ...field, areaHa: '0.90', areaSource: 'manual' };

    test('keeps it when the boundary changes', async () => {
      const { repository, getField } = await setUpRepository({ fields: [manualField] });
      const boundary = buildBoundary([A, B, C]);

      await repository.updateField(manualField, { ...getFieldValues(manualField), boundary });

      expect(getField(field.id)).toMatchObject({ boundary, areaHa: '0.90' });
    });

    test('returns to the computed area when it is cleared', async () => {
      const { repository, getField } = await setUpRepository({ fields: [manualField] });

      await repository.updateField(manualField, { ...values, manualAreaHa: null });

      expect(getField(field.id)).toMatchObject({ areaHa: '1.00', areaSource: 'computed' });
    });
  });

  test('does not bring back a deleted field', async () => {
    const { repository } = await setUpRepository({ fields: [] });

    await expect(repository.updateField(field, values)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('deleteField', () => {
  test('removes an unused field', async () => {
    const { repository, getField } = await setUpRepository();

    await repository.deleteField(field.id);

    expect(getField(field.id)).toBeUndefined();
  });

  test.each([
    ['an order', { orders: [buildOrder({ fieldIds: [field.id], status: 'invoiced' })] }],
    ['a work entry', { workEntries: [buildWorkEntry({ fieldIds: [field.id] })] }],
  ])('rejects a field that %s uses', async (_description, records) => {
    const { repository } = await setUpRepository(records);

    await expect(repository.deleteField(field.id)).rejects.toMatchObject({ code: 'map:errors.fieldInUse' });
  });
});

test.each([
  ['createField', [values]],
  ['createFields', [[values]]],
  ['updateField', [field, values]],
  ['deleteField', [field.id]],
])('%s rejects a worker', async (methodName, methodArguments) => {
  const { repository } = await setUpRepository({ role: 'worker' });

  await expect(repository[methodName](...methodArguments)).rejects.toMatchObject({ code: 'forbidden' });
});
