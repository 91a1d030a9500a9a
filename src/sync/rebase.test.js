import { createSyncFixture } from '@tests/support/syncFixture';

describe('an order step', () => {
  test.each([
    ['ownerDevice', 'in_progress', 'done'],
    ['workerDevice', 'in_progress', 'in_progress'],
    ['workerDevice', 'done', 'invoiced'],
  ])('of the %s to %s is dropped when the order is already %s', async (deviceName, myStatus, theirStatus) => {
    const { server, order, [deviceName]: device } = await createSyncFixture();
    const expectedOrder = server.upsertRecord('orders', order.id, { status: theirStatus });
    await device.upsert('orders', order.id, { status: myStatus });

    await device.sync();

    expect(device.getSyncItems()).toEqual([]);
    expect(server.getRecord(order.id)).toBe(expectedOrder);
  });

  test('of a worker is sent when the order has moved less far', async () => {
    const { server, workerDevice, order } = await createSyncFixture();
    server.upsertRecord('orders', order.id, { status: 'in_progress' });
    await workerDevice.upsert('orders', order.id, { status: 'in_progress' });
    await workerDevice.upsert('orders', order.id, { status: 'done' });

    await workerDevice.sync();

    expect(server.getRecord(order.id).status).toBe('done');
  });

  test('that accompanies an entry does not conflict with the deletion of the order', async () => {
    const { server, workerDevice, order, buildNewEntry } = await createSyncFixture();
    server.deleteRecord('orders', order.id);
    await workerDevice.create('workEntries', buildNewEntry());
    await workerDevice.upsert('orders', order.id, { status: 'in_progress' });

    await workerDevice.sync();

    expect(workerDevice.getSyncItems()).toEqual([]);
  });
});

describe('an acceptance', () => {
  test("is sent after the owner's own correction, which the server returns in its own notation", async () => {
    const { server, ownerDevice, workEntry } = await createSyncFixture();
    const timeLines = [{ ...workEntry.timeLines[0], endAt: '2026-07-14T08:00:00.000Z' }];
    await ownerDevice.upsert('workEntries', workEntry.id, { areaHa: '12.5', timeLines });
    await ownerDevice.upsert('workEntries', workEntry.id, { status: 'accepted' });

    await ownerDevice.sync();

    expect(server.getRecord(workEntry.id)).toMatchObject({ areaHa: '12.50', status: 'accepted' });
  });

  test('conflicts with any change that the owner has not seen', async () => {
    const { server, ownerDevice, workEntry } = await createSyncFixture();
    server.upsertRecord('workEntries', workEntry.id, { areaHa: '99' });
    await ownerDevice.upsert('workEntries', workEntry.id, { status: 'accepted' });

    await ownerDevice.sync();

    expect(ownerDevice.getSyncItems()).toMatchObject([{ status: 'conflict', sentAt: null }]);
  });

  test('is dropped when another owner has accepted the entry', async () => {
    const { server, ownerDevice, workEntry } = await createSyncFixture();
    server.upsertRecord('workEntries', workEntry.id, { status: 'accepted', billingRates: {} });
    await ownerDevice.upsert('workEntries', workEntry.id, { status: 'accepted' });

    await ownerDevice.sync();

    expect(ownerDevice.getSyncItems()).toEqual([]);
  });
});

describe('an edit of an entry that was accepted meanwhile', () => {
  async function loseEditToAcceptance() {
    const { server, workerDevice, workEntry } = await createSyncFixture();
    const acceptedEntry = server.upsertRecord('workEntries', workEntry.id, { status: 'accepted' });
    await workerDevice.upsert('workEntries', workEntry.id, { areaHa: '5' });
    await workerDevice.sync();
    return { workerDevice, acceptedEntry };
  }

  test('fails with work_entry_accepted', async () => {
    const { workerDevice } = await loseEditToAcceptance();

    expect(workerDevice.getSyncItems()).toMatchObject([
      { status: 'failed', lastError: { code: 'work_entry_accepted' } },
    ]);
  });

  test('is not shown as part of the accepted entry', async () => {
    const { workerDevice, acceptedEntry } = await loseEditToAcceptance();

    expect(workerDevice.getRecord('workEntries', acceptedEntry.id)).toEqual(acceptedEntry);
  });
});

test('a delete of a record that is already deleted is dropped', async () => {
  const { server, ownerDevice, field } = await createSyncFixture();
  server.deleteRecord('fields', field.id);
  await ownerDevice.remove('fields', field.id);

  await ownerDevice.sync();

  expect(ownerDevice.getSyncItems()).toEqual([]);
});

test('a conflict ends by itself when the other side restores the base value', async () => {
  const { server, ownerDevice, customer } = await createSyncFixture();
  server.upsertRecord('customers', customer.id, { phone: '200' });
  await ownerDevice.upsert('customers', customer.id, { phone: '300' });
  await ownerDevice.sync();
  server.upsertRecord('customers', customer.id, { phone: '100' });

  await ownerDevice.sync();

  expect(server.getRecord(customer.id).phone).toBe('300');
});
