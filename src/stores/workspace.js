import { createStore } from 'zustand/vanilla';

import { createApiClient } from '@services/api/apiClient';
import { createPhotoResolver } from '@sync/photoResolver';
import { openReplica } from '@sync/replica';
import { createSyncEngine } from '@sync/syncEngine';
import { startSyncTriggers } from '@sync/triggers';

import { getDatabaseName, SAMPLE_DATABASE_NAME } from './workspaceDatabases';

/**
 * @typedef {object} Workspace An open replica and the stores that mirror it for the screens.
 * @property {string} databaseName
 * @property {boolean} isSampleMode
 * @property {import('zustand').StoreApi} recordsStore `{ records, isDownloaded, areWorkEntriesLoaded }`
 * @property {import('zustand').StoreApi} syncStatusStore `syncItems`, `deliveries` and the status of the sync engine.
 * @property {(records: import('@domain/tables').Records) => object} selectMembership Returns the user's membership.
 * @property {object} repositoryContext The argument of every repository factory.
 * @property {Awaited<ReturnType<typeof openReplica>>} replica
 * @property {ReturnType<typeof createPhotoResolver>} resolvePhotoUri
 * @property {ReturnType<typeof createApiClient> | null} apiClient Null in sample mode.
 * @property {ReturnType<typeof createSyncEngine> | null} syncEngine Null in sample mode.
 * @property {() => Promise<void>} close
 */

function getNow() {
  return new Date();
}

async function openLocalWorkspace(platform, { databaseName, membership, isSampleMode }) {
  const { createId } = platform;
  const recordsStore = createStore(() => ({}));
  const syncStatusStore = createStore(() => ({}));
  const photoStorage = platform.createPhotoStorage(databaseName);
  const replica = await openReplica({
    storage: platform.createStorage(databaseName),
    createId,
    getNow,
    identity: { userId: membership.userId, companyId: membership.companyId },
    isLocalOnly: isSampleMode,
    onRecordsChanged: publishRecords,
    onQueueChanged: publishQueue,
  });

  function publishRecords() {
    recordsStore.setState({
      records: replica.getRecords(),
      isDownloaded: isSampleMode || replica.getIsDownloaded(),
      areWorkEntriesLoaded: replica.getAreWorkEntriesLoaded(),
    });
  }

  function publishQueue() {
    syncStatusStore.setState({ syncItems: replica.getSyncItems(), deliveries: replica.getSyncState().deliveries });
  }

  function selectMembership(records) {
    return records.memberships.get(membership.id) ?? membership;
  }

  publishRecords();
  publishQueue();
  const getMembership = () => selectMembership(replica.getRecords());
  return {
    databaseName,
    isSampleMode,
    recordsStore,
    syncStatusStore,
    selectMembership,
    repositoryContext: { replica, photoStorage, createId, getNow, getMembership, isSampleMode },
    replica,
    resolvePhotoUri: createPhotoResolver({ photoStorage }),
    apiClient: null,
    syncEngine: null,
    close: replica.close,
  };
}

/** @returns {Promise<Workspace>} */
export function openSampleWorkspace(platform, membership) {
  return openLocalWorkspace(platform, { databaseName: SAMPLE_DATABASE_NAME, membership, isSampleMode: true });
}

/**
 * Opens the workspace of membership and starts syncing it. Neither callback is called after close.
 *
 * @returns {Promise<Workspace>}
 */
export async function openSyncedWorkspace(platform, { membership, credentials, onTokenRefreshed, onSessionExpired }) {
  const { apiUrl, httpAdapter, connectivity, subscribeToForeground, createWebSocket } = platform;
  const databaseName = getDatabaseName(membership);
  const localWorkspace = await openLocalWorkspace(platform, { databaseName, membership, isSampleMode: false });
  const { replica, photoStorage } = localWorkspace.repositoryContext;
  let isOpen = true;

  const apiClient = createApiClient({
    apiUrl,
    httpAdapter,
    credentials,
    onTokenRefreshed: (token) => isOpen && onTokenRefreshed(token),
    onSessionExpired: () => isOpen && onSessionExpired(),
  });
  const onStatusChanged = (syncStatus) => localWorkspace.syncStatusStore.setState(syncStatus);
  const syncEngine = createSyncEngine({ replica, apiClient, photoStorage, getNow, onStatusChanged });
  onStatusChanged(syncEngine.getStatus());
  const eventSources = { connectivity, subscribeToForeground, createWebSocket };
  const stopTriggers = startSyncTriggers({ syncEngine, replica, apiClient, ...eventSources });

  async function close() {
    isOpen = false;
    stopTriggers();
    syncEngine.stop();
    await replica.close();
  }

  const resolvePhotoUri = createPhotoResolver({ photoStorage, apiClient });
  return { ...localWorkspace, apiClient, syncEngine, resolvePhotoUri, close };
}
