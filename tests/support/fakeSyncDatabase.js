import Big from 'big.js';

import { TABLES } from '@domain/tables';
import { buildCreatedRecord } from '@sync/recordAttributes';

function formatInstant(instant) {
  return instant && new Date(instant).toISOString().replace('.000Z', 'Z');
}

/** Rewrites decimals and instants as the real server does, so that a comparison by text fails here too. */
function normalizePayload(payload) {
  return JSON.parse(JSON.stringify(payload), (name, value) => {
    if (name === 'areaHa' || name === 'quantity') {
      return new Big(value).toFixed(name === 'areaHa' ? 2 : 3);
    }
    return ['startAt', 'endAt', 'pausedAt'].includes(name) ? formatInstant(value) : value;
  });
}

/**
 * The records of one company in memory. It implements versions, conflicts, replay and cursors, and none of the
 * server's validation or permissions.
 */
export function createFakeSyncDatabase({ records, pageSize, onCommit }) {
  // A row moves to the end of its Map when it changes, so rows are in counter order.
  let state = { rowsById: new Map(), appliedItemIds: new Set(), mediaIds: new Set(), counter: 0 };
  let restoreEpoch = 0;
  let lastTimestamp = 0;

  function storeRecord(table, record) {
    state.counter += 1;
    state.rowsById.delete(record.id);
    state.rowsById.set(record.id, { table, record, counter: state.counter });
    return record;
  }

  function getRecord(recordId) {
    return state.rowsById.get(recordId)?.record ?? null;
  }

  function applyItem({ table, recordId, op, payload }, membership) {
    lastTimestamp = Math.max(Date.now(), lastTimestamp + 1);
    const updatedAt = formatInstant(lastTimestamp);
    const record = getRecord(recordId) ?? buildCreatedRecord({ table, recordId }, membership);
    const metadata = { version: record.version + 1, updatedAt, deletedAt: op === 'delete' ? updatedAt : null };
    return storeRecord(table, { ...record, ...normalizePayload(payload), ...metadata });
  }

  function pushItem(item, membership, findRejection) {
    const record = getRecord(item.recordId);
    const result = { id: item.id, status: 'ok', record, error: null };
    if (state.appliedItemIds.has(item.id)) {
      return result;
    }
    if (record && record.version !== item.baseVersion) {
      return { ...result, status: 'conflict' };
    }
    const isMissing = !record && (item.baseVersion > 0 || item.op === 'delete');
    const code = isMissing ? 'not_found' : findRejection(item);
    if (code) {
      return { ...result, status: 'rejected', error: { code, message: `item id=${item.id} is rejected` } };
    }
    state.appliedItemIds.add(item.id);
    return { ...result, record: applyItem(item, membership) };
  }

  function push(items, membership, findRejection) {
    const previousCounter = state.counter;
    const results = items.map((item) => pushItem(item, membership, findRejection));
    if (state.counter > previousCounter) {
      onCommit();
    }
    return { results };
  }

  function pull(cursor) {
    const [epoch, counter] = (cursor ?? `${restoreEpoch}:0`).split(':').map(Number);
    const isValidCursor = epoch === restoreEpoch && counter <= state.counter;
    const rows = [...state.rowsById.values()].filter((row) => !isValidCursor || row.counter > counter);
    const pageRows = rows.slice(0, pageSize);
    const hasMore = rows.length > pageSize;
    const changes = Object.fromEntries(TABLES.map((table) => [table, []]));
    pageRows.forEach(({ table, record }) => changes[table].push(record));
    const nextCounter = hasMore ? pageRows.at(-1).counter : state.counter;
    return { changes, cursor: `${restoreEpoch}:${nextCounter}`, hasMore, reset: !isValidCursor };
  }

  function copyState({ rowsById, appliedItemIds, mediaIds, counter }) {
    return {
      rowsById: new Map(rowsById),
      appliedItemIds: new Set(appliedItemIds),
      mediaIds: new Set(mediaIds),
      counter,
    };
  }

  TABLES.forEach((table) => records[table]?.forEach((record) => storeRecord(table, record)));

  return {
    push,
    pull,
    applyItem,
    getRecord,
    listRecords: (table) => [...state.rowsById.values()].filter((row) => row.table === table).map((row) => row.record),
    addMedia: (photoId) => state.mediaIds.add(photoId),
    listMediaIds: () => [...state.mediaIds],
    createBackup: () => copyState(state),
    restoreBackup(backup) {
      state = copyState(backup);
      restoreEpoch += 1;
    },
  };
}
