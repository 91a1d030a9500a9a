import { AppError } from '@domain/AppError';
import { ApiError } from '@services/api/ApiError';

import { createBackoff } from './backoff';
import { getWaitingReason } from './dependencies';
import { pullChanges } from './pull';
import { pushQueue } from './push';
import { MAX_BATCH_ITEM_COUNT } from './pushBatch';
import { addFailedAttempt } from './syncItems';
import { uploadPhotos } from './uploads';

/**
 * @typedef {object} SyncStatus
 * @property {boolean} isSyncing
 * @property {string | null} lastSyncAt When the last cycle without an error ended.
 * @property {string | null} lastErrorCode The error of the last cycle.
 * @property {number} pulledRecordCount The records received so far in the current or last cycle.
 */

/**
 * Returns the update that counts a failed request against the items that were due. Offline, every edit starts a cycle
 * that fails. Unless it is a retry, it counts only against new items, or each edit would rewrite the whole queue.
 */
function countFailedAttempt({ syncItems }, error, isRetry) {
  const countedItems = syncItems
    .filter((syncItem) => syncItem.status === 'pending' && getWaitingReason(syncItems, syncItem) === null)
    .slice(0, MAX_BATCH_ITEM_COUNT)
    .filter((syncItem) => isRetry || error.code !== 'network_error' || syncItem.lastError === null);
  return { savedItems: countedItems.map((syncItem) => addFailedAttempt(syncItem, error, 'pending')) };
}

function getErrorCode(error) {
  if (error instanceof AppError) {
    return error.code;
  }
  console.error('The sync cycle failed unexpectedly', error);
  return 'unexpected';
}

/** Runs sync cycles, one at a time: pull, push, upload photos. A failed cycle is retried with backoff. */
export function createSyncEngine({ replica, apiClient, photoStorage, getNow, onStatusChanged }) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const backoff = createBackoff(requestRetry);
  const dependencies = { replica, runTransaction, apiClient, photoStorage, signal };
  const { lastSyncAt } = replica.getSyncState();
  /** @type {SyncStatus} */
  let syncStatus = { isSyncing: false, lastSyncAt, lastErrorCode: null, pulledRecordCount: 0 };
  let isSyncRequested = false;
  let isRetryRequested = false;
  let runningCycles = null;

  function updateStatus(changes) {
    syncStatus = { ...syncStatus, ...changes };
    if (!signal.aborted) {
      onStatusChanged?.(syncStatus);
    }
  }

  /** Drops a reply that arrives after stop(). Its items stay queued, and the server answers their replay. */
  async function runTransaction(buildUpdate) {
    if (signal.aborted) {
      throw new AppError('sync_stopped', 'runTransaction was called after stop');
    }
    return replica.runTransaction(buildUpdate);
  }

  async function exchangeChanges(isRetry) {
    try {
      await pullChanges(dependencies, (pulledRecordCount) => updateStatus({ pulledRecordCount }));
      await pushQueue(dependencies);
      await uploadPhotos(dependencies, () => isSyncRequested);
    } catch (error) {
      if (error instanceof ApiError) {
        await runTransaction((context) => countFailedAttempt(context, error, isRetry));
      }
      throw error;
    }
  }

  async function runCycle(isRetry) {
    updateStatus({ isSyncing: true, pulledRecordCount: 0 });
    try {
      await exchangeChanges(isRetry);
      const syncState = { lastSyncAt: getNow().toISOString() };
      await runTransaction(() => ({ syncState }));
      backoff.reset();
      updateStatus({ ...syncState, lastErrorCode: null });
    } catch (error) {
      const lastErrorCode = getErrorCode(error);
      if (!signal.aborted && lastErrorCode !== 'session_expired') {
        backoff.scheduleRetry();
      }
      updateStatus({ lastErrorCode });
    }
  }

  async function runRequestedCycles() {
    while (isSyncRequested && !signal.aborted) {
      const isRetry = isRetryRequested;
      isSyncRequested = false;
      isRetryRequested = false;
      backoff.cancelRetry();
      await runCycle(isRetry);
    }
    runningCycles = null;
    updateStatus({ isSyncing: false });
  }

  /** Resolves when a cycle that started after this call has ended. Never rejects; see lastErrorCode. */
  function requestSync() {
    isSyncRequested = true;
    runningCycles ??= Promise.resolve().then(runRequestedCycles);
    return runningCycles;
  }

  function requestRetry() {
    isRetryRequested = true;
    return requestSync();
  }

  return {
    getStatus: () => syncStatus,
    requestSync,
    syncNow() {
      backoff.reset();
      return requestRetry();
    },
    stop() {
      abortController.abort();
      backoff.cancelRetry();
    },
  };
}
