import { AppError } from '@domain/AppError';
import { createMutex } from '@domain/mutex';
import { TABLES } from '@domain/tables';
import { openWorkspaceStorage } from '@services/storage/workspaceStorage';

import { confirmChanges, enqueueChanges } from './enqueue';
import { MEDIA_TABLE } from './syncItems';
import { createVisibleRecords } from './visibleRecords';

/**
 * @typedef {object} TransactionContext
 * @property {import('@domain/tables').Records} records
 * @property {import('./syncItems').SyncItem[]} syncItems
 * @property {import('@services/storage/workspaceStorage').SyncState} syncState
 * @property {(table: string, recordId: string) => object | undefined} getConfirmedRecord
 * @property {(table: string, generation?: number) => Map<string, object>} getConfirmedRecords
 * @property {{ userId: string, companyId: string }} identity
 * @property {'owner' | 'worker' | undefined} role
 * @property {() => string} createId
 * @property {() => Date} getNow
 */

const EAGER_TABLES = TABLES.filter((table) => table !== 'workEntries');

/**
 * Opens the device's copy of one workspace; see docs/architecture.md. At most one replica may be open on a storage
 * database. With isLocalOnly, a write changes the records directly and queues nothing.
 */
export async function openReplica(options) {
  const { storage, createId, getNow, identity, isLocalOnly = false, onRecordsChanged, onQueueChanged } = options;
  const workspaceStorage = await openWorkspaceStorage(storage);
  const { getSyncItems, getSyncState, getConfirmedRecords } = workspaceStorage;
  const { getRecords, loadTable, refreshTable, refreshUpdatedRecords } = createVisibleRecords(
    workspaceStorage,
    identity,
  );
  const runExclusively = createMutex();
  const writeListeners = new Set();
  const deferredUpdates = [];
  let areWorkEntriesLoaded = false;
  let isClosed = false;

  await workspaceStorage.loadTables(EAGER_TABLES);
  EAGER_TABLES.forEach(loadTable);

  async function runWhileOpen(operation) {
    if (isClosed) {
      throw new AppError('storage_write_failed', `the replica of userId=${identity.userId} is closed`);
    }
    return runExclusively(operation);
  }

  async function ensureWorkEntriesLoaded() {
    if (!areWorkEntriesLoaded) {
      await workspaceStorage.loadTables(['workEntries']);
      loadTable('workEntries');
      areWorkEntriesLoaded = true;
      onRecordsChanged?.(getRecords());
    }
  }

  function getConfirmedRecord(table, recordId) {
    return table === MEDIA_TABLE ? undefined : getConfirmedRecords(table).get(recordId);
  }

  /** @returns {TransactionContext} */
  function createContext() {
    const records = getRecords();
    const role = [...records.memberships.values()].find(({ userId }) => userId === identity.userId)?.role;
    const [syncItems, syncState] = [getSyncItems(), getSyncState()];
    return { records, syncItems, syncState, getConfirmedRecord, getConfirmedRecords, identity, role, createId, getNow };
  }

  function publishUpdate(update, previous) {
    if (update.isPulledPage) {
      deferredUpdates.push(update);
      return;
    }
    const pulledPages = update.isPullComplete ? deferredUpdates.splice(0) : [];
    if (getSyncState().generation === previous.syncState.generation) {
      refreshUpdatedRecords([...pulledPages, update]);
    } else {
      TABLES.forEach(refreshTable);
    }
    if (getRecords() !== previous.records || getSyncState().isDownloaded !== previous.syncState.isDownloaded) {
      onRecordsChanged?.(getRecords());
    }
    if (getSyncItems() !== previous.syncItems) {
      onQueueChanged?.(getSyncItems());
    }
  }

  /**
   * Stores the StorageUpdate that buildUpdate(context) returns, shows it, and resolves to it. Transactions run one at
   * a time. An update with `isPulledPage` is shown only with the next one that has `isPullComplete`.
   */
  function runTransaction(buildUpdate) {
    return runWhileOpen(async () => {
      await ensureWorkEntriesLoaded();
      const context = createContext();
      const update = buildUpdate(context);
      await workspaceStorage.commitUpdate(update);
      publishUpdate(update, context);
      return update;
    });
  }

  /** Runs a transaction on behalf of the user, which is a trigger for a sync. */
  async function runUserTransaction(buildUpdate) {
    await runTransaction(buildUpdate);
    writeListeners.forEach((listener) => listener());
  }

  return {
    getRecords,
    getSyncItems,
    getSyncState,
    getConfirmedRecord,
    getIsDownloaded: () => getSyncState().isDownloaded,
    getAreWorkEntriesLoaded: () => areWorkEntriesLoaded,
    loadWorkEntries: () => runWhileOpen(ensureWorkEntriesLoaded),
    runTransaction,
    runUserTransaction,

    /** @param {(records: import('@domain/tables').Records) => import('./enqueue').Change[]} buildChanges */
    write(buildChanges) {
      const buildUpdate = isLocalOnly ? confirmChanges : enqueueChanges;
      return runUserTransaction((context) => buildUpdate(buildChanges(context.records), context));
    },

    async seedRecords(recordArraysByTable) {
      await runTransaction(() => ({ confirmedRecords: recordArraysByTable, syncState: { isDownloaded: true } }));
    },

    subscribeToWrites(listener) {
      writeListeners.add(listener);
      return () => writeListeners.delete(listener);
    },

    /** Refuses further transactions, and resolves once the accepted ones are stored. */
    async close() {
      isClosed = true;
      await runExclusively(() => {});
    },
  };
}
