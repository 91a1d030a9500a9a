import { MAX_NAME_LENGTH } from '@domain/limits';
import { buildCustomer, buildField, buildMembership, buildOrder } from '@tests/support/factories';
import { createRepositoryContext } from '@tests/support/repositoryContext';

import { createCustomerRepository } from './customerRepository';

const ATTRIBUTES = { name: 'de Wiese, Gut', town: 'bad münder' };

const customer = buildCustomer({ phone: '0171 3920011' });
const field = buildField({ customerId: customer.id });

async function openRepository({ records, role = 'owner', isSampleMode } = {}) {
  const context = await createRepositoryContext({
    records: { customers: [customer], ...records },
    membership: buildMembership({ role }),
  });
  return {
    repository: createCustomerRepository({ ...context, isSampleMode }),
    replica: context.replica,
    getCustomer: (customerId = customer.id) => context.replica.getRecords().customers.get(customerId),
  };
}

describe('createCustomer', () => {
  test('stores name and town as typed', async () => {
    const { repository, getCustomer } = await openRepository();

    expect(getCustomer(await repository.createCustomer(ATTRIBUTES))).toMatchObject(ATTRIBUTES);
  });

  test('stores a blank optional attribute as null', async () => {
    const { repository, getCustomer } = await openRepository();

    const customerId = await repository.createCustomer({ ...ATTRIBUTES, phone: ' ', email: '' });

    expect(getCustomer(customerId)).toMatchObject({ phone: null, email: null });
  });

  test.each([
    ['name', ' '],
    ['town', ''],
    ['email', 'hof.example'],
    ['street', 'a'.repeat(MAX_NAME_LENGTH + 1)],
    ['lat', 91],
  ])('rejects an invalid %s', async (path, value) => {
    const { repository } = await openRepository();

    await expect(repository.createCustomer({ ...ATTRIBUTES, [path]: value })).rejects.toMatchObject({ path });
  });
});

test('createCustomers queues nothing if one customer is invalid', async () => {
  const { repository, replica } = await openRepository();

  await expect(repository.createCustomers([ATTRIBUTES, { name: 'No town' }])).rejects.toThrow();

  expect(replica.getSyncItems()).toEqual([]);
});

describe('updateCustomer', () => {
  test('queues only the changed attributes', async () => {
    const { repository, replica } = await openRepository();

    await repository.updateCustomer(customer, { ...customer, street: '', town: 'Oberau' });

    expect(replica.getSyncItems().map(({ payload }) => payload)).toEqual([{ town: 'Oberau' }]);
  });

  test('keeps a change to another attribute made after baseRecord was read', async () => {
    const { repository, getCustomer } = await openRepository();
    await repository.updateCustomer(customer, { phone: '0171 3920042' });

    await repository.updateCustomer(customer, { ...customer, town: 'Oberau' });

    expect(getCustomer()).toMatchObject({ phone: '0171 3920042', town: 'Oberau' });
  });

  test('rejects a deleted customer', async () => {
    const { repository } = await openRepository({ records: { customers: [] } });

    await expect(repository.updateCustomer(customer, ATTRIBUTES)).rejects.toMatchObject({ code: 'not_found' });
  });
});

test('archiveCustomer sets archived', async () => {
  const { repository, getCustomer } = await openRepository();

  await repository.archiveCustomer(customer.id);

  expect(getCustomer().archived).toBe(true);
});

test('restoreCustomer clears archived', async () => {
  const { repository, getCustomer } = await openRepository({
    records: { customers: [{ ...customer, archived: true }] },
  });

  await repository.restoreCustomer(customer.id);

  expect(getCustomer().archived).toBe(false);
});

describe('deleteCustomer', () => {
  test('leaves the deletion of confirmed fields to the server', async () => {
    const { repository, replica } = await openRepository({ records: { fields: [field] } });

    await repository.deleteCustomer(customer.id);

    expect(replica.getSyncItems()).toMatchObject([{ table: 'customers', op: 'delete' }]);
  });

  test('deletes a field that the server has not confirmed', async () => {
    const { repository, replica } = await openRepository();
    await replica.write(() => [{ table: 'fields', recordId: field.id, op: 'upsert', payload: field }]);

    await repository.deleteCustomer(customer.id);

    expect(replica.getRecords().fields.size).toBe(0);
  });

  test('deletes the customer and its fields in sample mode', async () => {
    const { repository, replica } = await openRepository({ records: { fields: [field] }, isSampleMode: true });

    await repository.deleteCustomer(customer.id);

    const { customers, fields } = replica.getRecords();
    expect([customers.size, fields.size]).toEqual([0, 0]);
  });

  test.each([
    ['has an order', buildOrder({ customerId: customer.id })],
    ["has a field in another customer's order", buildOrder({ fieldIds: [field.id] })],
  ])('archives a customer that %s', async (_, order) => {
    const { repository, replica } = await openRepository({ records: { fields: [field], orders: [order] } });

    await repository.deleteCustomer(customer.id);

    expect(replica.getSyncItems()).toMatchObject([{ recordId: customer.id, payload: { archived: true } }]);
  });
});

test.each([
  ['createCustomer', [ATTRIBUTES]],
  ['updateCustomer', [customer, ATTRIBUTES]],
  ['archiveCustomer', [customer.id]],
  ['restoreCustomer', [customer.id]],
  ['deleteCustomer', [customer.id]],
])('%s rejects a worker', async (methodName, methodArguments) => {
  const { repository } = await openRepository({ role: 'worker' });

  await expect(repository[methodName](...methodArguments)).rejects.toMatchObject({ code: 'forbidden' });
});
