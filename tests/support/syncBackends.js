import { startApiServer } from './apiServer';
import { createFakeSyncServer } from './fakeSyncServer';

/**
 * @typedef {object} SyncBackend
 * @property {(records: object) => Promise<{ server: object, memberships: object[] }>} seedCompany Creates a company
 *   from record arrays by table, and returns what openSyncDevice takes. `records.memberships` is required.
 * @property {() => Promise<void>} stop
 */

async function startFakeBackend() {
  return {
    seedCompany: async (records) => ({
      // A small page makes most pulls take several.
      server: createFakeSyncServer({ records, pageSize: 4 }),
      memberships: records.memberships,
    }),
    stop: async () => {},
  };
}

async function startRealBackend() {
  const apiServer = await startApiServer();

  async function seedCompany(records) {
    const { accounts } = await apiServer.seedCompany({ records });
    return { server: { apiUrl: apiServer.apiUrl, createCredentials: (account) => account }, memberships: accounts };
  }

  return { apiServer, seedCompany, stop: apiServer.stop };
}

/** @type {Record<'fake' | 'real', () => Promise<SyncBackend>>} */
export const SYNC_BACKENDS = { fake: startFakeBackend, real: startRealBackend };
