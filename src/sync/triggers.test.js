import { createSyncFixture } from '@tests/support/syncFixture';

import { startSyncTriggers } from './triggers';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createSilentSocket() {
  return { close: jest.fn() };
}

/** Starts the owner's triggers. Without hasSocket, no socket message or close can cause a sync. */
async function startFixture({ hasSocket = false } = {}) {
  const fixture = await createSyncFixture();
  const { server, ownerDevice, customer } = fixture;
  const [subscribe, subscribeToForeground] = [jest.fn(() => jest.fn()), jest.fn(() => jest.fn())];
  const createWebSocket = hasSocket ? server.createWebSocket : createSilentSocket;
  server.requests.length = 0;
  const stopTriggers = startSyncTriggers({
    ...ownerDevice,
    connectivity: { subscribe },
    subscribeToForeground,
    createWebSocket,
  });
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...fixture,
    stopTriggers,
    reportConnectivity: subscribe.mock.calls[0][0],
    enterForeground: subscribeToForeground.mock.calls[0][0],
    changeServerPhone: (phone) => server.upsertRecord('customers', customer.id, { phone }),
    getDevicePhone: () => ownerDevice.getRecord('customers', customer.id).phone,
  };
}

test('the start triggers a sync', async () => {
  const { server } = await startFixture();

  expect(server.requests).toHaveLength(1);
});

test('a local write triggers a sync, even while connectivity reports no network', async () => {
  const { ownerDevice, customer, reportConnectivity } = await startFixture();
  reportConnectivity(false);

  await ownerDevice.upsert('customers', customer.id, { phone: '200' });
  await jest.advanceTimersByTimeAsync(0);

  expect(ownerDevice.getSyncItems()).toEqual([]);
});

test.each([
  ['a reconnect', ({ reportConnectivity }) => reportConnectivity(true)],
  ['entering the foreground', ({ enterForeground }) => enterForeground()],
  ['the five-minute interval', () => jest.advanceTimersByTime(5 * 60_000)],
])('%s triggers a sync', async (_, fireTrigger) => {
  const fixture = await startFixture();
  fixture.changeServerPhone('200');

  fireTrigger(fixture);
  await jest.advanceTimersByTimeAsync(0);

  expect(fixture.getDevicePhone()).toBe('200');
});

test('the queue drains within a minute when airplane mode ends and no connectivity event fires', async () => {
  const { server, ownerDevice, customer } = await startFixture();
  server.setIsReachable(false);
  await ownerDevice.upsert('customers', customer.id, { phone: '200' });
  await jest.advanceTimersByTimeAsync(11 * 60_000);

  server.setIsReachable(true);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(ownerDevice.getSyncItems()).toEqual([]);
});

test('nothing triggers a sync after the stop', async () => {
  const { server, ownerDevice, order, stopTriggers, changeServerPhone } = await startFixture({ hasSocket: true });
  server.requests.length = 0;

  stopTriggers();
  changeServerPhone('200');
  await ownerDevice.upsert('orders', order.id, { notes: 'Wet' });
  await jest.advanceTimersByTimeAsync(10 * 60_000);

  expect(server.requests).toEqual([]);
});

describe('the socket', () => {
  test('triggers a sync for an announced change', async () => {
    const { changeServerPhone, getDevicePhone } = await startFixture({ hasSocket: true });

    changeServerPhone('200');
    await jest.advanceTimersByTimeAsync(0);

    expect(getDevicePhone()).toBe('200');
  });

  test.each([
    ['its token expired', (server) => server.expireTokens()],
    ['an outage', (server) => server.setIsReachable(false)],
  ])('reconnects after %s', async (_, closeSocket) => {
    const { server, changeServerPhone, getDevicePhone } = await startFixture({ hasSocket: true });
    closeSocket(server);
    await jest.advanceTimersByTimeAsync(60_000);
    server.setIsReachable(true);
    await jest.advanceTimersByTimeAsync(60_000);

    changeServerPhone('200');
    await jest.advanceTimersByTimeAsync(0);

    expect(getDevicePhone()).toBe('200');
  });
});
