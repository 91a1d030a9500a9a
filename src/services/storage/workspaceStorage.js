import { AppError } from '@domain/AppError';
import { TABLES } from '@domain/tables';

import { readValues, removeKeys, writeEntries } from './batchedStorage';
import { createShardedTable } from './shardedTable';
import { loadStoredQueue } from './storedQueue';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';
const SYNC_STATE_KEY = 'syncState';
const RECORD_KEY_PREFIX = 'records:';

/**
 * @typedef {object} SyncState
 * @property {string | null} cursor
 * @property {boolean} isDownloaded Whether a pull has ever reached its last page.
 * @property {string | null} lastSyncAt
 * @property {number} generation The set of confirmed records in use.
 * @property {number} pullGeneration The set that receives records. It is ahead of generation during a reset.
 * @property {{ table: string, recordId: string, deliveredAt: string }[]} deliveries Newest first.
 *
 * @typedef {object} StorageUpdate
 * @property {Record<string, object[]>} [confirmedRecords] By table.
 * @property {object[]} [savedItems]
 * @property {object[]} [removedItems]
 * @property {Partial<SyncState>} [syncState]
 */

/** @type {SyncState} */
const INITIAL_SYNC_STATE = {
  cursor: null,
  isDownloaded: false,
  lastSyncAt: null,
  generation: 0,
  pullGeneration: 0,
  deliveries: [],
};

async function checkFormatVersion(storage) {
  const [storedVersion] = await readValues(storage, [FORMAT_VERSION_KEY]);
  if (storedVersion === null) {
    await writeEntries(storage, [[FORMAT_VERSION_KEY, String(FORMAT_VERSION)]]);
  } else if (storedVersion > FORMAT_VERSION) {
    throw new AppError('storage_format_unsupported', `formatVersion=${storedVersion} is above ${FORMAT_VERSION}`);
  }
}

/** Opens the storage database of one workspace. The caller runs loadTables and commitUpdate one at a time. */
export async function openWorkspaceStorage(storage) {
  await checkFormatVersion(storage);
  const storedKeys = await storage.getAllKeys();
  const [storedSyncState] = await readValues(storage, [SYNC_STATE_KEY]);
  const queue = await loadStoredQueue(storage, storedKeys);
  const tablesByGeneration = new Map();
  let syncState = storedSyncState ?? INITIAL_SYNC_STATE;

  function getLiveGenerations() {
    return new Set([syncState.generation, syncState.pullGeneration]);
  }

  function getTables(generation) {
    if (!tablesByGeneration.has(generation)) {
      const createEntry = (table) => [
        table,
        createShardedTable(storage, `${RECORD_KEY_PREFIX}${generation}:${table}:`),
      ];
      tablesByGeneration.set(generation, Object.fromEntries(TABLES.map(createEntry)));
    }
    return tablesByGeneration.get(generation);
  }

  async function removeObsoleteGenerations(keys) {
    const liveGenerations = getLiveGenerations();
    const isObsolete = (generation) => !liveGenerations.has(generation);
    [...tablesByGeneration.keys()].filter(isObsolete).forEach((generation) => tablesByGeneration.delete(generation));
    const isObsoleteKey = (key) => key.startsWith(RECORD_KEY_PREFIX) && isObsolete(Number(key.split(':')[1]));
    await removeKeys(storage, keys.filter(isObsoleteKey));
  }

  /** Never rejects: nothing reads an obsolete key, and the next start removes what this call could not. */
  async function collectGarbage(obsoleteKeys, getRecordKeys) {
    try {
      await removeKeys(storage, obsoleteKeys);
      await removeObsoleteGenerations(await getRecordKeys());
    } catch (error) {
      console.warn('Removing obsolete storage keys failed', error);
    }
  }

  async function loadTables(tables) {
    for (const generation of getLiveGenerations()) {
      await Promise.all(tables.map((table) => getTables(generation)[table].loadShards(storedKeys)));
    }
  }

  /**
   * Stores update, and applies it in memory only if that succeeds. An update that needs several storage calls stores
   * records first: without the new cursor and queue, they are merely received again.
   *
   * @param {StorageUpdate} update
   */
  async function commitUpdate({ confirmedRecords = {}, savedItems = [], removedItems = [], syncState: stateChanges }) {
    const nextState = { ...syncState, ...stateChanges };
    const tables = getTables(nextState.pullGeneration);
    const writes = Object.entries(confirmedRecords).map(([table, records]) => tables[table].prepareWrite(records));
    if (savedItems.length > 0 || removedItems.length > 0) {
      writes.push(queue.prepareWrite(savedItems, removedItems));
    }
    const stateEntries = stateChanges ? [[SYNC_STATE_KEY, JSON.stringify(nextState)]] : [];
    try {
      await writeEntries(storage, [...writes.flatMap(({ entries }) => entries), ...stateEntries]);
    } catch (error) {
      throw new AppError('storage_write_failed', `storage.setMany failed: ${error.message}`);
    }

    const hasGenerationChanged = nextState.generation !== syncState.generation;
    syncState = nextState;
    writes.forEach(({ apply }) => apply());
    const obsoleteKeys = writes.flatMap((write) => write.obsoleteKeys ?? []);
    await collectGarbage(obsoleteKeys, () => (hasGenerationChanged ? storage.getAllKeys() : []));
  }

  await collectGarbage(queue.obsoleteKeys, () => storedKeys);

  return {
    getSyncState: () => syncState,
    getSyncItems: queue.getSyncItems,
    /** Returns the live Map from id to confirmed record, deleted records included. */
    getConfirmedRecords: (table, generation = syncState.generation) => getTables(generation)[table].recordsById,
    loadTables,
    commitUpdate,
  };
}
