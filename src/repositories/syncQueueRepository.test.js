import { createSyncFixture } from '@tests/support/syncFixture';

/** The worker's new order has failed, and the new entry on it waits. The server would now take both. */
async function createFixtureWithFailedCreate() {
  const fixture = await createSyncFixture();
  const { server, workerDevice } = fixture;
  const failedOrder = fixture.buildNewOrder();
  const childEntry = fixture.buildNewEntry({ orderId: failedOrder.id });
  await workerDevice.create('orders', failedOrder);
  await workerDevice.create('workEntries', childEntry);
  server.rejectItems(() => 'invalid_item');
  await workerDevice.sync();
  server.rejectItems(() => null);
  const [failedItem, childItem] = workerDevice.getSyncItems();
  return { ...fixture, ...workerDevice.syncQueueRepository, failedOrder, childEntry, failedItem, childItem };
}

test('the record of a failed item stays readable', async () => {
  const { workerDevice, failedOrder } = await createFixtureWithFailedCreate();

  expect(workerDevice.getRecord('orders', failedOrder.id).customerId).toBe(failedOrder.customerId);
});

test('retryItem sends the failed item and the items behind it', async () => {
  const { server, workerDevice, retryItem, failedItem, childEntry } = await createFixtureWithFailedCreate();

  await retryItem(failedItem.id);
  await workerDevice.sync();

  expect(server.getRecord(childEntry.id)).not.toBeNull();
});

test('editing the record of a failed item sends one corrected item', async () => {
  const { server, workerDevice, failedOrder } = await createFixtureWithFailedCreate();

  await workerDevice.upsert('orders', failedOrder.id, { notes: 'Corrected' });
  await workerDevice.sync();

  expect(server.getRecord(failedOrder.id)).toMatchObject({ notes: 'Corrected', version: 1 });
});

describe('discardItem', () => {
  test('shows the confirmed record again', async () => {
    const { server, ownerDevice, customer } = await createSyncFixture();
    server.rejectItems(() => 'forbidden');
    await ownerDevice.upsert('customers', customer.id, { phone: '200' });
    await ownerDevice.sync();

    await ownerDevice.syncQueueRepository.discardItem(ownerDevice.getSyncItems()[0].id);

    expect(ownerDevice.getRecord('customers', customer.id)).toEqual(customer);
  });

  test('sends a later edit of the discarded value without a conflict', async () => {
    const { server, ownerDevice, customer } = await createSyncFixture();
    server.rejectItems(({ payload }) => payload.phone === '200' && 'invalid_item');
    server.stubRoute('POST /sync/push', async (request, respond) => {
      await ownerDevice.upsert('customers', customer.id, { phone: '300' });
      return respond(request);
    });
    await ownerDevice.upsert('customers', customer.id, { phone: '200' });
    await ownerDevice.sync();

    await ownerDevice.syncQueueRepository.discardItem(ownerDevice.getSyncItems()[0].id);
    await ownerDevice.sync();

    expect(server.getRecord(customer.id).phone).toBe('300');
  });

  test('refuses a pending item', async () => {
    const { discardItem, childItem } = await createFixtureWithFailedCreate();

    await expect(discardItem(childItem.id)).rejects.toMatchObject({ code: 'sync:errors.itemChanged' });
  });

  test('refuses a create until it is told where the children go', async () => {
    const { discardItem, failedItem } = await createFixtureWithFailedCreate();

    await expect(discardItem(failedItem.id)).rejects.toMatchObject({ code: 'sync:errors.hasChildren' });
  });

  test('moves the children to newParentId', async () => {
    const { server, workerDevice, discardItem, failedItem, childEntry, order } = await createFixtureWithFailedCreate();

    await discardItem(failedItem.id, { newParentId: order.id });
    await workerDevice.sync();

    expect(server.getRecord(childEntry.id).orderId).toBe(order.id);
  });

  test('discards the children with shouldDiscard', async () => {
    const { workerDevice, discardItem, failedItem } = await createFixtureWithFailedCreate();

    await discardItem(failedItem.id, { shouldDiscard: true });

    expect(workerDevice.getSyncItems()).toEqual([]);
  });
});
