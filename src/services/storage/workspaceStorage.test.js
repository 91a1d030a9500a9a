import { buildCustomer, buildField } from '@tests/support/factories';
import { createMemoryStorage } from '@tests/support/memoryStorage';

import { openWorkspaceStorage } from './workspaceStorage';

async function openLoadedStorage(storage) {
  const workspaceStorage = await openWorkspaceStorage(storage);
  await workspaceStorage.loadTables(['customers', 'fields']);
  return workspaceStorage;
}

async function createFixture() {
  const storage = createMemoryStorage();
  return { storage, workspaceStorage: await openLoadedStorage(storage), reopen: () => openLoadedStorage(storage) };
}

function failSecondWrite(storage) {
  const { setMany } = storage;
  jest.spyOn(storage, 'setMany').mockImplementationOnce(setMany).mockRejectedValueOnce(new Error('disk full'));
}

function buildItems(itemCount) {
  return Array.from({ length: itemCount }, (_, index) => ({ id: `item-${index}` }));
}

function buildCustomers(customerCount, overrides) {
  return Array.from({ length: customerCount }, () => buildCustomer(overrides));
}

describe('format version', () => {
  test('refuses a newer format', async () => {
    const storage = createMemoryStorage();
    await storage.setMany({ formatVersion: '2' });

    await expect(openWorkspaceStorage(storage)).rejects.toMatchObject({ code: 'storage_format_unsupported' });
  });

  test('leaves the values of a newer format untouched', async () => {
    const storage = createMemoryStorage();
    const values = { formatVersion: '2', 'queue:0': 'null', 'records:7:customers:0': '[]' };
    await storage.setMany(values);

    await Promise.allSettled([openWorkspaceStorage(storage)]);

    expect(await storage.getMany(await storage.getAllKeys())).toEqual(values);
  });
});

describe('records', () => {
  test('loads the latest copy of a record', async () => {
    const { workspaceStorage, reopen } = await createFixture();
    const customers = buildCustomers(200);
    const changedCustomer = { ...customers[70], version: 2, phone: '200' };

    await workspaceStorage.commitUpdate({ confirmedRecords: { customers } });
    await workspaceStorage.commitUpdate({ confirmedRecords: { customers: [changedCustomer] } });

    expect([...(await reopen()).getConfirmedRecords('customers').values()]).toEqual(
      customers.with(70, changedCustomer),
    );
  });

  test('loads fields with and without a boundary as they were stored', async () => {
    const { workspaceStorage, reopen } = await createFixture();
    const fields = [buildField(), buildField({ boundary: null })];

    await workspaceStorage.commitUpdate({ confirmedRecords: { fields } });

    expect([...(await reopen()).getConfirmedRecords('fields').values()]).toEqual(fields);
  });

  test('keeps every value under 1 MB when records are large', async () => {
    const { storage, workspaceStorage } = await createFixture();

    await workspaceStorage.commitUpdate({
      confirmedRecords: { customers: buildCustomers(70, { name: '€'.repeat(40_000) }) },
    });

    const values = Object.values(await storage.getMany(await storage.getAllKeys()));
    expect(Math.max(...values.map((value) => Buffer.byteLength(value)))).toBeLessThan(1_000_000);
  });

  test('loses no record when growing records split their shard', async () => {
    const { workspaceStorage, reopen } = await createFixture();
    const customers = buildCustomers(70);
    const grownCustomers = customers.map((customer) => ({ ...customer, version: 2, name: 'x'.repeat(40_000) }));

    await workspaceStorage.commitUpdate({ confirmedRecords: { customers } });
    await workspaceStorage.commitUpdate({ confirmedRecords: { customers: grownCustomers } });

    const loadedCustomers = (await reopen()).getConfirmedRecords('customers');
    expect(customers.map(({ id }) => loadedCustomers.get(id).version)).toEqual(Array(70).fill(2));
  });

  test('removes the records of a replaced generation', async () => {
    const { storage, workspaceStorage } = await createFixture();
    await workspaceStorage.commitUpdate({ confirmedRecords: { customers: buildCustomers(1) } });

    await workspaceStorage.commitUpdate({ syncState: { generation: 1, pullGeneration: 1 } });

    expect(await storage.getAllKeys()).toEqual(['formatVersion', 'syncState']);
  });
});

describe('queue', () => {
  test('loads more items than one call takes, in order', async () => {
    const { workspaceStorage, reopen } = await createFixture();

    await workspaceStorage.commitUpdate({ savedItems: buildItems(1_200) });

    expect((await reopen()).getSyncItems()).toMatchObject(buildItems(1_200));
  });

  test('keeps none of the items when an append fails between two calls', async () => {
    const { storage, workspaceStorage, reopen } = await createFixture();
    failSecondWrite(storage);

    await Promise.allSettled([workspaceStorage.commitUpdate({ savedItems: buildItems(1_200) })]);
    await workspaceStorage.commitUpdate({ savedItems: [{ id: 'later' }] });

    expect((await reopen()).getSyncItems()).toEqual([{ id: 'later', sequence: 0 }]);
  });

  test('does not load a removed item when the app was killed before its key was removed', async () => {
    const { storage, workspaceStorage, reopen } = await createFixture();
    await workspaceStorage.commitUpdate({ savedItems: buildItems(1) });
    jest.spyOn(storage, 'removeMany').mockResolvedValueOnce();

    await workspaceStorage.commitUpdate({ removedItems: workspaceStorage.getSyncItems() });

    expect((await reopen()).getSyncItems()).toEqual([]);
  });
});
