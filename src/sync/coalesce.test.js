import { buildTimeLine } from '@tests/support/factories';
import { createSyncFixture } from '@tests/support/syncFixture';

test('a second edit coalesces into the unsent item and keeps the earliest base', async () => {
  const { ownerDevice, customer } = await createSyncFixture();

  await ownerDevice.upsert('customers', customer.id, { phone: '200' });
  await ownerDevice.upsert('customers', customer.id, { phone: '300', street: 'Birkenweg 4' });

  expect(ownerDevice.getSyncItems()).toMatchObject([
    { payload: { phone: '300', street: 'Birkenweg 4' }, baseValues: { phone: '100', street: null } },
  ]);
});

test('a coalesced item gets a new id', async () => {
  const { ownerDevice, customer } = await createSyncFixture();
  await ownerDevice.upsert('customers', customer.id, { phone: '200' });
  const [{ id: firstId }] = ownerDevice.getSyncItems();

  await ownerDevice.upsert('customers', customer.id, { phone: '300' });

  expect(ownerDevice.getSyncItems()[0].id).not.toBe(firstId);
});

test('adding a line and removing it again leaves no item', async () => {
  const { ownerDevice, workEntry } = await createSyncFixture();

  await ownerDevice.upsert('workEntries', workEntry.id, { timeLines: [...workEntry.timeLines, buildTimeLine()] });
  await ownerDevice.upsert('workEntries', workEntry.id, { timeLines: workEntry.timeLines });

  expect(ownerDevice.getSyncItems()).toEqual([]);
});

test('deleting an unsent create leaves no item', async () => {
  const { ownerDevice, buildNewOrder } = await createSyncFixture();
  const order = buildNewOrder();

  await ownerDevice.create('orders', order);
  await ownerDevice.remove('orders', order.id);

  expect(ownerDevice.getSyncItems()).toEqual([]);
});

test('a delete replaces an unsent edit and keeps its base', async () => {
  const { ownerDevice, customer } = await createSyncFixture();

  await ownerDevice.upsert('customers', customer.id, { phone: '200' });
  await ownerDevice.remove('customers', customer.id);

  expect(ownerDevice.getSyncItems()).toMatchObject([{ op: 'delete', baseValues: { phone: '100' } }]);
});

test('an item that was sent before a restart takes no further edit', async () => {
  const { server, ownerDevice, customer } = await createSyncFixture();
  server.stubRoute('POST /sync/push', () => ({ status: 504 }));
  await ownerDevice.upsert('customers', customer.id, { phone: '200' });
  await ownerDevice.sync();
  await ownerDevice.restart();

  await ownerDevice.upsert('customers', customer.id, { phone: '300' });

  expect(ownerDevice.getSyncItems().map(({ payload }) => payload)).toEqual([{ phone: '200' }, { phone: '300' }]);
});

test('accepting and reopening are items of their own', async () => {
  const { ownerDevice, workEntry } = await createSyncFixture();

  for (const payload of [{ notes: 'Wet' }, { status: 'accepted' }, { status: 'submitted' }, { notes: 'Dry' }]) {
    await ownerDevice.upsert('workEntries', workEntry.id, payload);
  }

  expect(ownerDevice.getSyncItems().map(({ kind }) => kind)).toEqual(['update', 'accept', 'reopen', 'update']);
});
