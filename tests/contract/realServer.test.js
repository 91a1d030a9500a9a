import { getAdapter } from 'axios';
import { setTimeout as sleep } from 'node:timers/promises';

import { runHistory } from '@tests/simulation/history';
import { buildTimeLine } from '@tests/support/factories';
import { SYNC_BACKENDS } from '@tests/support/syncBackends';
import { createSyncFixture } from '@tests/support/syncFixture';

const BACKLOG_ENTRY_COUNT = 1_000;
const MAX_CYCLE_COUNT = 10;

/** Aims the fault at the push's transaction. The expected outcome is the same wherever it lands. */
const FAULT_DELAY_MS = 100;

jest.setTimeout(180_000);

let backend;
beforeAll(async () => {
  backend = await SYNC_BACKENDS.real();
});
afterAll(() => backend.stop());

function createFixture() {
  return createSyncFixture(backend.seedCompany);
}

/** Returns the entries that a newly signed-in device downloads, without the seeded one. */
async function downloadNewEntries({ openDevice, workEntry }) {
  const device = await openDevice();
  await device.sync();
  return [...device.replica.getRecords().workEntries.values()].filter(({ id }) => id !== workEntry.id);
}

/** Repeats failed cycles, as the retry timer would. */
async function drainQueue(device) {
  for (let cycleCount = 0; cycleCount < MAX_CYCLE_COUNT && device.getSyncItems().length > 0; cycleCount += 1) {
    await device.sync();
  }
}

/** Returns an axios adapter that runs injectFault while the second push is in flight. */
function createInterruptingAdapter(injectFault) {
  let pushCount = 0;
  return async (config) => {
    const response = getAdapter('http')(config);
    if (config.url === '/sync/push') {
      pushCount += 1;
      await Promise.all([Promise.allSettled([response]), pushCount === 2 && sleep(FAULT_DELAY_MS).then(injectFault)]);
    }
    return response;
  };
}

test.each([
  ['killing the API', (apiServer) => apiServer.kill().then(() => apiServer.restart())],
  ['cutting the database connections', (apiServer) => apiServer.terminateConnections()],
])('%s in the middle of a 1,000-entry backlog loses and duplicates nothing', async (_, causeFault) => {
  const fixture = await createFixture();
  const injectFault = jest.fn(() => causeFault(backend.apiServer));
  const { membership } = fixture.workerDevice;
  const device = await fixture.openDevice({ membership, httpAdapter: createInterruptingAdapter(injectFault) });
  const buildEntry = () => fixture.buildNewEntry({ timeLines: [buildTimeLine({ resourceId: fixture.staff.id })] });
  const backlog = Array.from({ length: BACKLOG_ENTRY_COUNT }, buildEntry);
  await device.create('workEntries', ...backlog);

  await drainQueue(device);

  const summarizeWorkEntries = (workEntries) =>
    workEntries.map(({ id, version, timeLines }) => [id, version, timeLines.length]).sort();
  expect(injectFault).toHaveBeenCalledTimes(1);
  expect(device.getSyncItems()[0]).toBeUndefined();
  expect(summarizeWorkEntries(await downloadNewEntries(fixture))).toEqual(summarizeWorkEntries(backlog));
});

test('of three entries, the one that names an unknown order fails and the others arrive', async () => {
  const fixture = await createFixture();
  const { workerDevice, buildNewEntry, buildNewOrder } = fixture;
  const workEntries = [buildNewEntry(), buildNewEntry({ orderId: buildNewOrder().id }), buildNewEntry()];
  await workerDevice.create('workEntries', ...workEntries);

  await workerDevice.sync();

  expect(await downloadNewEntries(fixture)).toMatchObject([{ id: workEntries[0].id }, { id: workEntries[2].id }]);
  expect(workerDevice.getSyncItems()).toMatchObject([
    { recordId: workEntries[1].id, status: 'failed', lastError: { code: 'unknown_reference' } },
  ]);
});

test('an entry and its order step arrive on an order that the office deleted meanwhile', async () => {
  const { ownerDevice, workerDevice, buildNewEntry, buildNewOrder } = await createFixture();
  const order = buildNewOrder();
  await ownerDevice.create('orders', order);
  await ownerDevice.sync();
  await workerDevice.sync();
  await ownerDevice.remove('orders', order.id);
  await ownerDevice.sync();
  await workerDevice.create('workEntries', buildNewEntry({ orderId: order.id }));
  await workerDevice.upsert('orders', order.id, { status: 'in_progress' });

  await workerDevice.sync();

  expect(workerDevice.getSyncItems()).toEqual([]);
  expect(workerDevice.getRecord('orders', order.id).status).toBe('in_progress');
});

test('withdrawing shared costs removes them from the device of a worker', async () => {
  const { ownerDevice, workerDevice, staff } = await createFixture();
  const seenCosts = [];

  for (const shareCostsWithWorkers of [true, false]) {
    await ownerDevice.upsert('companies', ownerDevice.membership.companyId, { shareCostsWithWorkers });
    await ownerDevice.sync();
    await workerDevice.sync();
    seenCosts.push(workerDevice.getRecord('staff', staff.id).costPerHour);
  }

  expect(seenCosts).toEqual(['20.0000', null]);
});

test("after a restored backup, a worker's accepted entry and its order arrive again, once", async () => {
  const fixture = await createFixture();
  const { ownerDevice, workerDevice } = fixture;
  const order = fixture.buildNewOrder();
  const workEntry = fixture.buildNewEntry({ orderId: order.id });
  await backend.apiServer.createBackup();
  await workerDevice.create('orders', order);
  await workerDevice.create('workEntries', workEntry);
  await workerDevice.sync();
  await ownerDevice.sync();
  await ownerDevice.upsert('workEntries', workEntry.id, { status: 'accepted', billingRates: {}, costRates: {} });
  await ownerDevice.sync();
  await workerDevice.sync();
  await backend.apiServer.restoreBackup();
  await backend.apiServer.runCommand('increment-restore-epoch');

  await workerDevice.sync();
  await ownerDevice.sync();
  await workerDevice.sync();

  expect(await downloadNewEntries(fixture)).toMatchObject([
    { id: workEntry.id, orderId: order.id, status: 'submitted', version: 1 },
  ]);
});

test.each([1, 2, 3])('the three-device history of seed %i converges and loses nothing', async (seed) => {
  await expect(runHistory(backend, seed)).resolves.toBeUndefined();
});
