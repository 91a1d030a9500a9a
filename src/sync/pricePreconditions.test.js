import { buildTaskTemplate } from '@tests/support/factories';
import { createSyncFixture, syncWithFailingPush } from '@tests/support/syncFixture';

/** The owner accepts an entry of 10 ha and marks its order invoiced, without syncing. */
async function invoiceOffline() {
  const fixture = await createSyncFixture();
  const { server, ownerDevice, order, workEntry } = fixture;
  server.upsertRecord('workEntries', workEntry.id, { areaHa: '10' });
  server.upsertRecord('orders', order.id, { status: 'done' });
  await ownerDevice.sync();
  await ownerDevice.upsert('workEntries', workEntry.id, { status: 'accepted' });
  await ownerDevice.upsert('orders', order.id, { status: 'invoiced' });
  return fixture;
}

test('an order is invoiced after the acceptance of its entry', async () => {
  const { server, ownerDevice, order } = await invoiceOffline();

  await ownerDevice.sync();

  expect(server.getRecord(order.id).status).toBe('invoiced');
});

describe('when the worker changed the entry meanwhile', () => {
  async function syncAfterChange() {
    const fixture = await invoiceOffline();
    fixture.server.upsertRecord('workEntries', fixture.workEntry.id, { areaHa: '100' });
    await fixture.ownerDevice.sync();
    return fixture;
  }

  test('the entry is not shown as accepted', async () => {
    const { ownerDevice, workEntry } = await syncAfterChange();

    expect(ownerDevice.getRecord('workEntries', workEntry.id).status).toBe('submitted');
  });

  test('the order is not invoiced', async () => {
    const { server, order } = await syncAfterChange();

    expect(server.getRecord(order.id).status).toBe('done');
  });
});

describe('when another device accepted more work meanwhile', () => {
  async function syncAfterAcceptance() {
    const fixture = await invoiceOffline();
    const otherEntry = fixture.buildNewEntry({ areaHa: '2', status: 'accepted' });
    fixture.server.upsertRecord('workEntries', otherEntry.id, otherEntry);
    await fixture.ownerDevice.sync();
    return fixture;
  }

  test('the item fails with the reason', async () => {
    const { ownerDevice } = await syncAfterAcceptance();

    expect(ownerDevice.getSyncItems()).toMatchObject([{ lastError: { code: 'invoice_amount_changed' } }]);
  });

  test('the order can be marked again', async () => {
    const { server, ownerDevice, order } = await syncAfterAcceptance();

    await ownerDevice.upsert('orders', order.id, { status: 'invoiced' });
    await ownerDevice.sync();

    expect(server.getRecord(order.id).status).toBe('invoiced');
  });
});

test("a change of an order's task stays behind the reopening that allows it", async () => {
  const { ownerDevice, order, workEntry } = await invoiceOffline();
  await ownerDevice.sync();

  await ownerDevice.upsert('orders', order.id, { status: 'done' });
  await ownerDevice.upsert('workEntries', workEntry.id, { status: 'submitted' });
  await ownerDevice.upsert('orders', order.id, { taskTemplateId: buildTaskTemplate().id });

  expect(ownerDevice.getSyncItems().map(({ kind }) => kind)).toEqual(['update', 'reopen', 'update']);
});

test('an invoice that is sent again is checked against the current amount', async () => {
  const { server, ownerDevice, order, buildNewEntry } = await createSyncFixture();
  await ownerDevice.upsert('orders', order.id, { status: 'invoiced' });
  await syncWithFailingPush(server, ownerDevice);
  const otherEntry = buildNewEntry({ areaHa: '2', status: 'accepted' });
  server.upsertRecord('workEntries', otherEntry.id, otherEntry);

  await ownerDevice.sync();

  expect(ownerDevice.getSyncItems()).toMatchObject([{ lastError: { code: 'invoice_amount_changed' } }]);
});

test('an invoice stays behind the move of a corrected entry to a new order', async () => {
  const { ownerDevice, order, workEntry, buildNewOrder } = await createSyncFixture();
  const newOrder = buildNewOrder();
  await ownerDevice.upsert('workEntries', workEntry.id, { areaHa: '3' });
  await ownerDevice.create('orders', newOrder);
  await ownerDevice.upsert('workEntries', workEntry.id, { orderId: newOrder.id });
  await ownerDevice.upsert('orders', order.id, { status: 'invoiced' });

  await ownerDevice.sync();

  expect(ownerDevice.replica.getSyncState().deliveries[0].recordId).toBe(order.id);
});

describe("an acceptance and a change of the order's task", () => {
  async function createTaskFixture() {
    const fixture = await createSyncFixture();
    const { ownerDevice, workEntry } = fixture;
    const otherTemplate = buildTaskTemplate();
    await ownerDevice.create('taskTemplates', otherTemplate);
    await ownerDevice.sync();
    const acceptAtPriceOf = ({ id, pricePerUnit }) =>
      ownerDevice.upsert('workEntries', workEntry.id, { status: 'accepted', billingRates: { [id]: pricePerUnit } });
    return { ...fixture, otherTemplate, acceptAtPriceOf };
  }

  async function acceptWhileTaskChanges() {
    const fixture = await createTaskFixture();
    await fixture.acceptAtPriceOf(fixture.taskTemplate);
    fixture.server.upsertRecord('orders', fixture.order.id, { taskTemplateId: fixture.otherTemplate.id });
    await fixture.ownerDevice.sync();
    return fixture;
  }

  test('fails with the reason if another device changed the task', async () => {
    const { ownerDevice } = await acceptWhileTaskChanges();

    expect(ownerDevice.getSyncItems()).toMatchObject([{ lastError: { code: 'order_task_changed' } }]);
  });

  test('can be repeated at the new price', async () => {
    const { server, ownerDevice, workEntry, otherTemplate, acceptAtPriceOf } = await acceptWhileTaskChanges();

    await acceptAtPriceOf(otherTemplate);
    await ownerDevice.sync();

    expect(server.getRecord(workEntry.id).status).toBe('accepted');
  });

  test('succeeds if this device changed the task first', async () => {
    const { server, ownerDevice, order, workEntry, otherTemplate, acceptAtPriceOf } = await createTaskFixture();
    await ownerDevice.upsert('orders', order.id, { taskTemplateId: otherTemplate.id });
    await acceptAtPriceOf(otherTemplate);

    await ownerDevice.sync();

    expect(server.getRecord(workEntry.id).status).toBe('accepted');
  });
});
