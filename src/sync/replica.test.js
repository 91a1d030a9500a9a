import { randomUUID } from 'node:crypto';

import { buildCustomer, buildField, buildMembership, buildTimeLine, buildWorkEntry } from '@tests/support/factories';
import { createMemoryStorage } from '@tests/support/memoryStorage';

import { openReplica } from './replica';

const identity = buildMembership();
const [customer, otherCustomer] = [buildCustomer({ phone: '100' }), buildCustomer()];
const workEntry = buildWorkEntry();

async function createFixture({ records, ...options } = {}) {
  const storage = createMemoryStorage();
  const reopenReplica = () =>
    openReplica({ storage, createId: randomUUID, getNow: () => new Date(), identity, ...options });
  const replica = await reopenReplica();
  await replica.seedRecords({ customers: [customer, otherCustomer], workEntries: [workEntry], ...records });
  const upsertRecord = (table, recordId, payload) => replica.write(() => [{ table, recordId, op: 'upsert', payload }]);
  return { storage, replica, reopenReplica, upsertRecord };
}

describe('write', () => {
  test('survives a restart', async () => {
    const { upsertRecord, reopenReplica } = await createFixture();

    await upsertRecord('customers', customer.id, { phone: '200' });

    expect((await reopenReplica()).getRecords().customers.get(customer.id).phone).toBe('200');
  });

  test('fills in the defaults of a create', async () => {
    const { replica, upsertRecord } = await createFixture();

    await upsertRecord('workEntries', 'new', { status: 'draft' });

    const expected = { id: 'new', version: 0, createdBy: identity.userId, timeLines: [], photoIds: [], notes: null };
    expect(replica.getRecords().workEntries.get('new')).toMatchObject(expected);
  });

  test('queues only the changed attributes that a device may set', async () => {
    const { replica, upsertRecord } = await createFixture();

    await upsertRecord('customers', customer.id, { ...customer, version: 9, phone: '200' });

    expect(replica.getSyncItems()[0].payload).toEqual({ phone: '200' });
  });

  test("strips a line's derived minutes", async () => {
    const { replica, upsertRecord } = await createFixture();
    const timeLine = buildTimeLine();

    await upsertRecord('workEntries', workEntry.id, { timeLines: [{ ...timeLine, minutes: 60 }] });

    expect(replica.getSyncItems()[0].payload).toEqual({ timeLines: [timeLine] });
  });

  test('queues nothing when no value changes', async () => {
    const { replica, upsertRecord } = await createFixture();

    await upsertRecord('workEntries', workEntry.id, { areaHa: '0.00' });

    expect(replica.getSyncItems()).toEqual([]);
  });

  test('shows each callback the earlier writes', async () => {
    const { replica } = await createFixture();
    const appendDigit = ({ customers }) => [
      {
        table: 'customers',
        recordId: customer.id,
        op: 'upsert',
        payload: { phone: `${customers.get(customer.id).phone}1` },
      },
    ];

    await Promise.all([replica.write(appendDigit), replica.write(appendDigit)]);

    expect(replica.getRecords().customers.get(customer.id).phone).toBe('10011');
  });

  test('rejects and shows nothing when the storage fails', async () => {
    const { storage, replica, upsertRecord } = await createFixture();
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));

    await expect(upsertRecord('customers', customer.id, { phone: '200' })).rejects.toMatchObject({
      code: 'storage_write_failed',
    });
    expect(replica.getRecords().customers.get(customer.id)).toBe(customer);
  });

  test('is one storage call under 10 kB, whatever the size of the workspace and the queue', async () => {
    const buildCustomers = () => Array.from({ length: 3_000 }, () => buildCustomer());
    const { storage, replica, upsertRecord } = await createFixture({
      records: { customers: [customer, ...buildCustomers()] },
    });
    await replica.write(() =>
      buildCustomers().map((payload) => ({ table: 'customers', recordId: payload.id, op: 'upsert', payload })),
    );
    const setMany = jest.spyOn(storage, 'setMany');

    await upsertRecord('customers', customer.id, { phone: '200' });

    expect(setMany).toHaveBeenCalledTimes(1);
    expect(JSON.stringify(setMany.mock.calls).length).toBeLessThan(10_000);
  });

  test('keeps the identity of the other records', async () => {
    const { replica, upsertRecord } = await createFixture();

    await upsertRecord('customers', customer.id, { phone: '200' });

    expect(replica.getRecords().customers.get(otherCustomer.id)).toBe(otherCustomer);
  });

  test('keeps the identity of the other tables', async () => {
    const { replica, upsertRecord } = await createFixture();
    const { workEntries } = replica.getRecords();

    await upsertRecord('customers', customer.id, { phone: '200' });

    expect(replica.getRecords().workEntries).toBe(workEntries);
  });

  test('is stored without a queue item when isLocalOnly is set', async () => {
    const { upsertRecord, reopenReplica } = await createFixture({ isLocalOnly: true });

    await upsertRecord('customers', customer.id, { phone: '200' });

    const replica = await reopenReplica();
    expect(replica.getRecords().customers.get(customer.id).phone).toBe('200');
    expect(replica.getSyncItems()).toEqual([]);
  });

  test('is refused after close', async () => {
    const { replica, upsertRecord } = await createFixture();

    await replica.close();

    await expect(upsertRecord('customers', customer.id, { phone: '200' })).rejects.toThrow('closed');
  });
});

describe('opening', () => {
  test('leaves work entries for loadWorkEntries', async () => {
    const replica = await (await createFixture()).reopenReplica();
    const countBeforeLoading = replica.getRecords().workEntries.size;

    await replica.loadWorkEntries();

    expect([countBeforeLoading, replica.getRecords().workEntries.size]).toEqual([0, 1]);
  });

  test('loads 3,000 boundaries of 40 vertices and an unsent entry from a storage that refuses values over 2 MB', async () => {
    const ring = Array.from({ length: 40 }, (_, index) => [10 + Math.cos(index) / 1e3, 52 + Math.sin(index) / 1e3]);
    const boundary = { type: 'Polygon', coordinates: [ring] };
    const fields = Array.from({ length: 3_000 }, () => buildField({ boundary }));
    const { upsertRecord, reopenReplica } = await createFixture({ records: { fields } });
    await upsertRecord('workEntries', 'unsent', { status: 'submitted' });

    const replica = await reopenReplica();
    await replica.loadWorkEntries();

    expect(replica.getRecords().fields.size).toBe(3_000);
    expect(replica.getRecords().workEntries.has('unsent')).toBe(true);
  });
});
