import { buildCustomer } from '@tests/support/factories';
import { createFakeSyncServer } from '@tests/support/fakeSyncServer';
import { createSyncFixture } from '@tests/support/syncFixture';

const PULL_ROUTE = 'GET /sync/pull';

function createPagedFixture() {
  return createSyncFixture(async (records) => ({
    server: createFakeSyncServer({ records, pageSize: 1 }),
    memberships: records.memberships,
  }));
}

/** Runs a sync of device that gets one page and then a 503. */
async function pullOnePage(server, device) {
  const handlePull = jest.fn(() => ({ status: 503 })).mockImplementationOnce((request, respond) => respond(request));
  const restoreRoute = server.stubRoute(PULL_ROUTE, handlePull);
  await device.sync();
  restoreRoute();
}

test('a sync with no change is one request', async () => {
  const { server, ownerDevice } = await createSyncFixture();
  server.requests.length = 0;

  await ownerDevice.sync();

  expect(server.requests).toMatchObject([{ route: PULL_ROUTE }]);
});

test('the screens are not updated before the last page', async () => {
  const { server, ownerDevice, customer, order } = await createPagedFixture();
  server.upsertRecord('customers', customer.id, { phone: '200' });
  server.upsertRecord('orders', order.id, { notes: 'Wet' });

  await pullOnePage(server, ownerDevice);

  expect(ownerDevice.getRecord('customers', customer.id).phone).toBe('100');
});

test('an edit between two pages conflicts with a pulled change that the user could not see', async () => {
  const { server, ownerDevice, customer, order } = await createPagedFixture();
  server.upsertRecord('customers', customer.id, { phone: '200' });
  server.upsertRecord('orders', order.id, { notes: 'Wet' });
  await pullOnePage(server, ownerDevice);

  await ownerDevice.upsert('customers', customer.id, { phone: '300' });
  await ownerDevice.sync();

  expect(ownerDevice.getSyncItems()).toMatchObject([{ status: 'conflict' }]);
});

test('an interrupted first download does not count as downloaded', async () => {
  const { server, openDevice } = await createPagedFixture();
  const device = await openDevice();

  await pullOnePage(server, device);

  expect(device.replica.getIsDownloaded()).toBe(false);
});

test('an interrupted download continues after a restart', async () => {
  const { server, openDevice, ownerDevice } = await createPagedFixture();
  const device = await openDevice();
  await pullOnePage(server, device);
  await device.restart();

  await device.sync();

  const { pulledRecordCount: totalRecordCount } = ownerDevice.syncEngine.getStatus();
  expect(device.syncEngine.getStatus().pulledRecordCount).toBe(totalRecordCount - 1);
  expect(device.replica.getRecords()).toEqual(ownerDevice.replica.getRecords());
});

test('a pulled record does not replace a higher version', async () => {
  const { server, ownerDevice, customer } = await createSyncFixture();
  await ownerDevice.upsert('customers', customer.id, { phone: '200' });
  await ownerDevice.sync();
  const stalePage = { changes: { customers: [customer] }, cursor: 'stale', hasMore: false, reset: false };
  server.stubRoute(PULL_ROUTE, () => ({ status: 200, body: stalePage }));

  await ownerDevice.sync();

  expect(ownerDevice.getRecord('customers', customer.id).phone).toBe('200');
});

test('a pulled deletion hides the record', async () => {
  const { server, ownerDevice, field } = await createSyncFixture();
  server.deleteRecord('fields', field.id);

  await ownerDevice.sync();

  expect(ownerDevice.getRecord('fields', field.id)).toBeUndefined();
});

test("a pull while a form is open keeps the other device's change to another attribute", async () => {
  const { server, ownerDevice, customer } = await createSyncFixture();
  server.upsertRecord('customers', customer.id, { street: 'Birkenweg 4' });
  await ownerDevice.sync();

  await ownerDevice.replica.write(() => [
    {
      table: 'customers',
      recordId: customer.id,
      op: 'upsert',
      payload: { ...customer, phone: '200' },
      baseRecord: customer,
    },
  ]);
  await ownerDevice.sync();

  expect(server.getRecord(customer.id)).toMatchObject({ phone: '200', street: 'Birkenweg 4' });
});

describe('reset', () => {
  async function createResetFixture() {
    const fixture = await createPagedFixture();
    const { server, workerDevice } = fixture;
    const backup = server.createBackup();
    const leftoverCustomer = buildCustomer();
    server.upsertRecord('customers', leftoverCustomer.id, leftoverCustomer);
    await workerDevice.sync();
    server.restoreBackup(backup);
    return fixture;
  }

  test('keeps every record until its last page, also across a restart', async () => {
    const { server, workerDevice } = await createResetFixture();
    const expectedRecords = workerDevice.replica.getRecords();

    await pullOnePage(server, workerDevice);
    await workerDevice.restart();

    expect(workerDevice.replica.getRecords()).toEqual(expectedRecords);
  });

  test('removes leftover records after its last page, also across a restart', async () => {
    const { server, workerDevice, ownerDevice } = await createResetFixture();
    await pullOnePage(server, workerDevice);
    await workerDevice.restart();

    await workerDevice.sync();

    expect(workerDevice.replica.getRecords()).toEqual(ownerDevice.replica.getRecords());
  });

  test('keeps the queue', async () => {
    const { server, workerDevice, workEntry } = await createResetFixture();
    await workerDevice.upsert('workEntries', workEntry.id, { notes: 'Wet' });

    await workerDevice.sync();

    expect(server.getRecord(workEntry.id).notes).toBe('Wet');
  });
});
