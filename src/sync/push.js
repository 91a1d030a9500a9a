import { indexById } from '@domain/collections';
import { ApiError, isRejection } from '@services/api/ApiError';
import { pushItems } from '@services/api/syncApi';

import { splitOffOpenTimers } from './openTimers';
import { prepareBatch } from './pushBatch';
import { addFailedAttempt, renewSyncItem } from './syncItems';

const MAX_DELIVERY_COUNT = 20;

function addDeliveries(deliveries, deliveredItems, deliveredAt) {
  const newestFirst = deliveredItems.map(({ table, recordId }) => ({ table, recordId, deliveredAt })).reverse();
  const deliveredIds = new Set(deliveredItems.map(({ recordId }) => recordId));
  return [...newestFirst, ...deliveries.filter(({ recordId }) => !deliveredIds.has(recordId))].slice(
    0,
    MAX_DELIVERY_COUNT,
  );
}

/** Returns the update that stores the results of a push. */
function applyResults(results, { syncItems, syncState, getConfirmedRecord, createId, getNow }) {
  const itemsById = indexById(syncItems);
  const update = { confirmedRecords: {}, savedItems: [], removedItems: [], isServerBehind: false };
  for (const result of results.filter(({ id }) => itemsById.has(id))) {
    const syncItem = itemsById.get(result.id);
    const { table, recordId } = syncItem;
    const confirmedVersion = getConfirmedRecord(table, recordId)?.version ?? 0;
    const serverVersion = result.record?.version ?? 0;
    if (serverVersion > confirmedVersion) {
      update.confirmedRecords[table] ??= [];
      update.confirmedRecords[table].push(result.record);
    }

    if (result.status === 'ok') {
      update.removedItems.push(syncItem);
    } else if (result.status === 'rejected') {
      update.savedItems.push(addFailedAttempt(syncItem, result.error, 'failed'));
    } else {
      update.savedItems.push(renewSyncItem(syncItem, createId));
      update.isServerBehind ||= serverVersion < confirmedVersion || !result.record;
    }
  }
  const deliveries = addDeliveries(syncState.deliveries, update.removedItems, getNow().toISOString());
  return { ...update, syncState: { deliveries } };
}

/** Resolves to the results of batch. A refusal of the whole request rejects each of its items. */
async function sendBatch(apiClient, batch, signal) {
  try {
    return await pushItems(apiClient, batch, signal);
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    return batch.map(({ id }) => ({ id, status: 'rejected', record: null, error }));
  }
}

/** Pushes batches until every remaining record item has failed, conflicts or waits. */
export async function pushQueue({ runTransaction, apiClient, signal }) {
  let hasProgressed = true;
  while (hasProgressed) {
    await runTransaction(splitOffOpenTimers);
    const { batch, savedItems, removedItems } = await runTransaction(prepareBatch);
    if (batch.length > 0) {
      const results = await sendBatch(apiClient, batch, signal);
      const { isServerBehind } = await runTransaction((context) => applyResults(results, context));
      // A backup was restored after this cycle's pull. Until the next pull resets, a rebase would conflict forever.
      if (isServerBehind) {
        throw new ApiError('server_error', 'a conflict returned a version below the confirmed version');
      }
    }
    hasProgressed = batch.length + savedItems.length + removedItems.length > 0;
  }
}
