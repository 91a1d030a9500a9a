import { getSyncItemsByRecordId } from '@domain/syncStates';
import { TABLES } from '@domain/tables';

import { hasEqualValues } from './attributeValues';
import { applySyncItems } from './syncItems';

function isSameRecord(first, second) {
  return first === second || (first?.version === second?.version && hasEqualValues(first, second));
}

/**
 * Maintains the records that screens see: the sync queue applied over the confirmed records, without deleted ones.
 * A record or a table's Map is replaced only when its content changes.
 */
export function createVisibleRecords(workspaceStorage, identity) {
  /** @type {import('@domain/tables').Records} */
  let records = Object.fromEntries(TABLES.map((table) => [table, new Map()]));

  function refreshRecords(table, recordIds) {
    const confirmedRecords = workspaceStorage.getConfirmedRecords(table);
    const itemsByRecordId = getSyncItemsByRecordId(workspaceStorage.getSyncItems());
    let changedTable = null;
    for (const recordId of recordIds) {
      const record = applySyncItems(confirmedRecords.get(recordId), itemsByRecordId.get(recordId) ?? [], identity);
      const visibleRecord = record?.deletedAt ? undefined : record;
      if (!isSameRecord(visibleRecord, records[table].get(recordId))) {
        changedTable ??= new Map(records[table]);
        if (visibleRecord) {
          changedTable.set(recordId, visibleRecord);
        } else {
          changedTable.delete(recordId);
        }
      }
    }
    if (changedTable) {
      records = { ...records, [table]: changedTable };
    }
  }

  function listQueuedIds(table) {
    return workspaceStorage
      .getSyncItems()
      .filter((syncItem) => syncItem.table === table)
      .map(({ recordId }) => recordId);
  }

  /** Fills a table that is still empty. It compares no record, which makes it faster than refreshTable. */
  function loadTable(table) {
    const recordsById = new Map();
    workspaceStorage.getConfirmedRecords(table).forEach((record) => {
      if (!record.deletedAt) {
        recordsById.set(record.id, record);
      }
    });
    records = { ...records, [table]: recordsById };
    refreshRecords(table, listQueuedIds(table));
  }

  function refreshTable(table) {
    const confirmedIds = workspaceStorage.getConfirmedRecords(table).keys();
    refreshRecords(table, [...confirmedIds, ...listQueuedIds(table), ...records[table].keys()]);
  }

  /** @param {import('@services/storage/workspaceStorage').StorageUpdate[]} updates Committed updates. */
  function refreshUpdatedRecords(updates) {
    const changedItems = updates.flatMap(({ savedItems = [], removedItems = [] }) => [...savedItems, ...removedItems]);
    for (const table of TABLES) {
      const confirmedIds = updates.flatMap((update) => update.confirmedRecords?.[table] ?? []).map(({ id }) => id);
      const queuedIds = changedItems.filter((syncItem) => syncItem.table === table).map(({ recordId }) => recordId);
      refreshRecords(table, [...confirmedIds, ...queuedIds]);
    }
  }

  return { getRecords: () => records, loadTable, refreshTable, refreshUpdatedRecords };
}
