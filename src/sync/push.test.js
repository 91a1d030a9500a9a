import { buildCustomer } from '@tests/support/factories';
import { createSyncFixture } from '@tests/support/syncFixture';

import { getWaitingReason } from './dependencies';

const PUSH_ROUTE = 'POST /sync/push';

function listBatches(server) {
  return server.requests.filter(({ route }) => route === PUSH_ROUTE).map(({ body }) => body.items);
}

function listWaitingCodes(device) {
  return device.getSyncItems().map((syncItem) => getWaitingReason(device.getSyncItems(), syncItem)?.code ?? null);
}

test('an item whose reply was lost is applied once', async () => {
  const { server, ownerDevice, customer } = await createSyncFixture();
  const restoreRoute = server.stubRoute(PUSH_ROUTE, (request, respond) => ({ ...respond(request), status: 502 }));
  await ownerDevice.upsert('customers', customer.id, { phone: '200' });
  await ownerDevice.sync();
  restoreRoute();

  await ownerDevice.sync();

  expect(ownerDevice.getSyncItems()).toEqual([]);
  expect(server.getRecord(customer.id)).toMatchObject({ phone: '200', version: 2 });
});

test('a phone number edited again while its push is in flight ends as the second value on both sides', async () => {
  const { server, ownerDevice, customer } = await createSyncFixture();
  const restoreRoute = server.stubRoute(PUSH_ROUTE, async (request, respond) => {
    restoreRoute();
    await ownerDevice.upsert('customers', customer.id, { phone: '300' });
    return respond(request);
  });
  await ownerDevice.upsert('customers', customer.id, { phone: '200' });

  await ownerDevice.sync();

  expect([server.getRecord(customer.id).phone, ownerDevice.getRecord('customers', customer.id).phone]).toEqual([
    '300',
    '300',
  ]);
  expect(ownerDevice.getSyncItems()).toEqual([]);
});

test('a version conflict over another attribute is rebased and sent in the same cycle', async () => {
  const { server, ownerDevice, customer } = await createSyncFixture();
  const restoreRoute = server.stubRoute(PUSH_ROUTE, (request, respond) => {
    restoreRoute();
    server.upsertRecord('customers', customer.id, { street: 'Birkenweg 4' });
    return respond(request);
  });
  await ownerDevice.upsert('customers', customer.id, { phone: '200' });

  await ownerDevice.sync();

  expect(server.getRecord(customer.id)).toMatchObject({ phone: '200', street: 'Birkenweg 4' });
});

test('a confirmed item is listed as delivered', async () => {
  const { ownerDevice, customer } = await createSyncFixture();
  await ownerDevice.upsert('customers', customer.id, { phone: '200' });

  await ownerDevice.sync();

  expect(ownerDevice.replica.getSyncState().deliveries).toEqual([
    { table: 'customers', recordId: customer.id, deliveredAt: expect.any(String) },
  ]);
});

test.each([
  [408, 'pending'],
  [429, 'pending'],
  [500, 'pending'],
  [200, 'pending'],
  [400, 'failed'],
  [413, 'failed'],
])('an empty response with status %i leaves the item %s', async (statusCode, expectedStatus) => {
  const { server, ownerDevice, customer } = await createSyncFixture();
  server.stubRoute(PUSH_ROUTE, () => ({ status: statusCode }));
  await ownerDevice.upsert('customers', customer.id, { phone: '200' });

  await ownerDevice.sync();

  expect(ownerDevice.getSyncItems()).toMatchObject([{ status: expectedStatus, attempts: 1 }]);
});

describe('order of sending', () => {
  test("a child is sent only after its parent's create is confirmed", async () => {
    const { server, workerDevice, buildNewOrder, buildNewEntry } = await createSyncFixture();
    const order = buildNewOrder();
    await workerDevice.create('orders', order);
    await workerDevice.create('workEntries', buildNewEntry({ orderId: order.id }));

    await workerDevice.sync();

    expect(listBatches(server)).toMatchObject([[{ table: 'orders' }], [{ table: 'workEntries' }]]);
  });

  test('a child that was moved to a newer parent is still sent', async () => {
    const { server, workerDevice, buildNewOrder, buildNewEntry } = await createSyncFixture();
    const [workEntry, order] = [buildNewEntry(), buildNewOrder()];
    await workerDevice.create('workEntries', workEntry);
    await workerDevice.create('orders', order);
    await workerDevice.upsert('workEntries', workEntry.id, { orderId: order.id });

    await workerDevice.sync();

    expect(listBatches(server)).toMatchObject([[{ table: 'orders' }], [{ table: 'workEntries' }]]);
  });

  test('invoicing an order does not overtake the acceptance of its entry', async () => {
    const { server, ownerDevice, order, workEntry } = await createSyncFixture();
    await ownerDevice.upsert('orders', order.id, { status: 'done' });
    await ownerDevice.upsert('workEntries', workEntry.id, { notes: 'Wet' });
    await ownerDevice.upsert('workEntries', workEntry.id, { status: 'accepted' });
    await ownerDevice.upsert('orders', order.id, { status: 'invoiced' });

    await ownerDevice.sync();

    const sentStatuses = listBatches(server)
      .flat()
      .flatMap(({ payload }) => payload.status ?? []);
    expect(sentStatuses).toEqual(['done', 'accepted', 'invoiced']);
  });

  test('items wait behind a failed create and say why, while an unrelated item is sent', async () => {
    const { server, ownerDevice, customer, buildNewOrder, buildNewEntry } = await createSyncFixture();
    const order = buildNewOrder();
    server.rejectItems(({ table }) => table === 'orders' && 'forbidden');
    await ownerDevice.create('orders', order);
    await ownerDevice.create('workEntries', buildNewEntry({ orderId: order.id }));
    await ownerDevice.upsert('customers', customer.id, { phone: '200' });

    await ownerDevice.sync();

    expect(listWaitingCodes(ownerDevice)).toEqual([null, 'parent_unconfirmed']);
  });

  test("an item waits behind its record's conflict", async () => {
    const { server, ownerDevice, customer } = await createSyncFixture();
    server.upsertRecord('customers', customer.id, { phone: '200' });
    await ownerDevice.upsert('customers', customer.id, { phone: '300' });
    await ownerDevice.sync();

    await ownerDevice.upsert('customers', customer.id, { street: 'Birkenweg 4' });
    await ownerDevice.sync();

    expect(listWaitingCodes(ownerDevice)).toEqual([null, 'record_conflict']);
  });

  test("an item waits behind its record's failed item", async () => {
    const { server, ownerDevice, workEntry } = await createSyncFixture();
    server.rejectItems(({ payload }) => payload.notes && 'invalid_item');
    await ownerDevice.upsert('workEntries', workEntry.id, { notes: 'Wet' });
    await ownerDevice.upsert('workEntries', workEntry.id, { status: 'accepted' });

    await ownerDevice.sync();

    expect(listWaitingCodes(ownerDevice)).toEqual([null, 'record_failed']);
  });
});

describe('batches', () => {
  test('are cut by count', async () => {
    const { server, ownerDevice } = await createSyncFixture();
    await ownerDevice.create('customers', ...Array.from({ length: 900 }, () => buildCustomer()));

    await ownerDevice.sync();

    expect(listBatches(server).map((items) => items.length)).toEqual([400, 400, 100]);
  });

  test('are cut by bytes', async () => {
    const { server, ownerDevice, buildNewOrder } = await createSyncFixture();
    const orders = Array.from({ length: 200 }, () => buildNewOrder({ notes: '€'.repeat(10_000) }));
    await ownerDevice.create('orders', ...orders);

    await ownerDevice.sync();

    const byteCounts = listBatches(server).map((items) => Buffer.byteLength(JSON.stringify({ items })));
    expect(Math.max(...byteCounts)).toBeLessThan(5_000_000);
    expect(ownerDevice.getSyncItems()).toEqual([]);
  });
});
