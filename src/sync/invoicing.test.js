import { buildTaskTemplate } from '@tests/support/factories';
import { createSyncFixture } from '@tests/support/syncFixture';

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
