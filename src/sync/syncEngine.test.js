import { createSyncFixture } from '@tests/support/syncFixture';

async function createFixtureWithEdit() {
  const fixture = await createSyncFixture();
  await fixture.ownerDevice.upsert('customers', fixture.customer.id, { phone: '200' });
  return fixture;
}

describe('after a 503 and a restart', () => {
  async function restartAfterServerError() {
    const { server, ownerDevice } = await createFixtureWithEdit();
    const restoreRoute = server.stubRoute('GET /sync/pull', () => ({ status: 503 }));
    await ownerDevice.sync();
    await ownerDevice.restart();
    restoreRoute();
    return ownerDevice;
  }

  test('attempts and lastError survive', async () => {
    const device = await restartAfterServerError();

    expect(device.getSyncItems()).toMatchObject([
      { status: 'pending', attempts: 1, lastError: { code: 'server_error' } },
    ]);
  });

  test('the queue drains once the server has recovered', async () => {
    const device = await restartAfterServerError();

    await device.sync();

    expect(device.getSyncItems()).toEqual([]);
  });
});

test('an item queued during a running cycle is sent with no further trigger', async () => {
  const { server, ownerDevice, order } = await createFixtureWithEdit();
  server.stubRoute('POST /sync/push', async (request, respond) => {
    await ownerDevice.upsert('orders', order.id, { notes: 'Wet' });
    return respond(request);
  });

  await ownerDevice.sync();

  expect(server.getRecord(order.id).notes).toBe('Wet');
});

test('several requests during a cycle cause one further cycle', async () => {
  const { server, ownerDevice } = await createSyncFixture();
  const restoreRoute = server.stubRoute('GET /sync/pull', (request, respond) => {
    restoreRoute();
    ownerDevice.syncEngine.requestSync();
    ownerDevice.syncEngine.requestSync();
    return respond(request);
  });
  server.requests.length = 0;

  await ownerDevice.sync();

  expect(server.requests).toHaveLength(2);
});

test('the status names the error of a failed cycle', async () => {
  const { server, ownerDevice } = await createSyncFixture();
  server.setIsReachable(false);

  await ownerDevice.sync();

  expect(ownerDevice.syncEngine.getStatus()).toMatchObject({ isSyncing: false, lastErrorCode: 'network_error' });
});

test.each([
  ['syncNow', 2],
  ['requestSync', 1],
])('offline, a further cycle started by %s leaves a queued item with attempts=%i', async (methodName, attempts) => {
  const { server, ownerDevice } = await createFixtureWithEdit();
  server.setIsReachable(false);
  await ownerDevice.syncEngine.requestSync();

  await ownerDevice.syncEngine[methodName]();

  expect(ownerDevice.getSyncItems()).toMatchObject([{ attempts }]);
});

test('lastSyncAt survives a restart', async () => {
  const { openDevice } = await createSyncFixture();
  const device = await openDevice({ getNow: () => new Date('2026-07-14T10:00:00Z') });
  await device.sync();

  await device.restart();

  expect(device.syncEngine.getStatus().lastSyncAt).toBe('2026-07-14T10:00:00.000Z');
});

test('an expired session leaves the items pending', async () => {
  const { server, ownerDevice } = await createFixtureWithEdit();
  server.revokeSessions();

  await ownerDevice.sync();

  expect(ownerDevice.getSyncItems()).toMatchObject([{ status: 'pending', lastError: { code: 'session_expired' } }]);
});

test('an item is not sent if its sentAt cannot be stored', async () => {
  const { server, ownerDevice, customer } = await createFixtureWithEdit();
  jest.spyOn(ownerDevice.storage, 'setMany').mockRejectedValue(new Error('disk full'));

  await ownerDevice.sync();

  expect(server.getRecord(customer.id).phone).toBe('100');
});

test('a reply that arrives after stop is dropped', async () => {
  const { server, ownerDevice } = await createFixtureWithEdit();
  server.stubRoute('POST /sync/push', async (request, respond) => {
    ownerDevice.syncEngine.stop();
    await ownerDevice.storage.clear();
    return respond(request);
  });

  await ownerDevice.sync();

  expect(await ownerDevice.storage.getAllKeys()).toEqual([]);
});
