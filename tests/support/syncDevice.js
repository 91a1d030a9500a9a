import { randomUUID } from 'node:crypto';

import { createPhotoRepository } from '@repositories/photoRepository';
import { createSyncQueueRepository } from '@repositories/syncQueueRepository';
import { createApiClient } from '@services/api/apiClient';
import { openReplica } from '@sync/replica';
import { createSyncEngine } from '@sync/syncEngine';

import { createMemoryPhotoStorage } from './memoryPhotoStorage';
import { createMemoryStorage } from './memoryStorage';

/**
 * Opens a device without screens or triggers: the real replica, API client and sync engine, signed in as membership.
 * The caller must close it.
 *
 * @param {object} options Other attributes go to openReplica and createApiClient.
 * @param {{ apiUrl: string, httpAdapter?: Function, createCredentials: Function }} options.server
 * @param {object} options.membership
 */
export async function openSyncDevice({ server, membership, ...options }) {
  const context = {
    apiUrl: server.apiUrl,
    httpAdapter: server.httpAdapter,
    credentials: await server.createCredentials(membership),
    storage: createMemoryStorage(),
    photoStorage: createMemoryPhotoStorage(),
    identity: membership,
    getMembership: () => membership,
    createId: randomUUID,
    getNow: () => new Date(),
    ...options,
  };

  async function openModules() {
    const replica = await openReplica(context);
    const apiClient = createApiClient(context);
    return {
      replica,
      apiClient,
      syncEngine: createSyncEngine({ ...context, replica, apiClient }),
      syncQueueRepository: createSyncQueueRepository({ ...context, replica }),
      photoRepository: createPhotoRepository({ ...context, replica }),
    };
  }

  const device = {
    ...(await openModules()),
    membership,
    storage: context.storage,
    photoStorage: context.photoStorage,
    sync: () => device.syncEngine.syncNow(),
    getSyncItems: () => device.replica.getSyncItems(),
    getRecord: (table, recordId) => device.replica.getRecords()[table].get(recordId),
    upsert: (table, recordId, payload) => device.replica.write(() => [{ table, recordId, op: 'upsert', payload }]),
    create: (table, ...records) =>
      device.replica.write(() => records.map((payload) => ({ table, recordId: payload.id, op: 'upsert', payload }))),
    remove: (table, recordId) => device.replica.write(() => [{ table, recordId, op: 'delete' }]),

    async close() {
      device.syncEngine.stop();
      await device.replica.close();
    },

    /** Discards everything but the stored data, as an app restart does. */
    async restart() {
      await device.close();
      Object.assign(device, await openModules());
      await device.replica.loadWorkEntries();
    },
  };
  return device;
}
