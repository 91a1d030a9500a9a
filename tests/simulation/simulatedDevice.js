import { createMemoryStorage } from '@tests/support/memoryStorage';
import { openSyncDevice } from '@tests/support/syncDevice';

import { createFaultyAdapter } from './faultyNetwork';
import { createFaultyStorage } from './faultyStorage';

/** Returns a device whose `app` runs the real replica and sync engine over a faulty storage and network. */
export async function openSimulatedDevice({ name, server, membership, createId, ...faultHooks }) {
  const durableStorage = createMemoryStorage();
  const faultyAdapter = createFaultyAdapter(server, faultHooks);
  const device = { name, app: null, isSyncing: false };
  const heldRequests = [];
  let faultyStorage = null;
  let lastRequest = null;

  /** The engine's retry timer follows the wall clock. Holding its request until the next sync keeps steps in order. */
  async function httpAdapter(config) {
    if (!device.isSyncing) {
      await new Promise((resolve) => heldRequests.push(resolve));
      throw new Error('the request started outside a step');
    }
    lastRequest = faultyAdapter(config);
    return lastRequest;
  }

  async function restartIfCrashed() {
    while (faultyStorage === null || faultyStorage.state.hasCrashed) {
      device.app?.syncEngine.stop();
      faultyStorage = createFaultyStorage(durableStorage, faultHooks);
      const opening = openSyncDevice({ server, membership, createId, httpAdapter, storage: faultyStorage.storage });
      device.app = await Promise.race([opening, faultyStorage.crash]);
      await device.app?.replica.loadWorkEntries();
    }
  }

  async function sync() {
    device.isSyncing = true;
    heldRequests.splice(0).forEach((release) => release());
    await Promise.race([device.app.sync(), faultyStorage.crash]);
    await Promise.allSettled([lastRequest]);
    device.isSyncing = false;
  }

  /** Runs a write of the user, and resolves to whether it was stored. A crash can follow the storing. */
  async function attemptWrite(write) {
    const { state, crash } = faultyStorage;
    const previousCallCount = state.storedCallCount;
    try {
      await Promise.race([write(), crash]);
      return !state.hasCrashed || state.storedCallCount > previousCallCount;
    } catch (error) {
      if (error.code !== 'storage_write_failed') {
        throw error;
      }
      return false;
    }
  }

  await restartIfCrashed();
  return Object.assign(device, {
    sync,
    attemptWrite,
    restartIfCrashed,
    hasCrashed: () => faultyStorage.state.hasCrashed,
  });
}
