import { listParentCreates } from './dependencies';
import { findPriceError, listPriceSourceIds } from './pricePreconditions';
import { rebaseItem } from './rebase';
import { listReferencedIds } from './references';
import { isUpload } from './syncItems';

/** Below the server's 500, so that the items of a batch and the sync state fit in one atomic storage call. */
export const MAX_BATCH_ITEM_COUNT = 400;

/** In UTF-16 code units, each at most 3 bytes, which keeps a push under the server's 5 MB. */
const MAX_BATCH_LENGTH = 1_000_000;

/**
 * Decides, for each item in queue order, whether it may join the batch. A blocked item waits for the user, and holds
 * back only its own record. A deferred item waits for this batch, and also holds back the items of related records:
 * an order must not be invoiced before its entry's acceptance, or a field deleted before its last reference.
 */
function createScheduler({ syncItems, records, getConfirmedRecord }) {
  const blockedIds = new Set();
  const scheduledIds = new Set();
  const deferredIds = new Set();
  const deferredParentIds = new Set();

  function admitItem(syncItem) {
    const { table, recordId, payload } = syncItem;
    const parentCreates = listParentCreates(syncItems, syncItem);
    const isParentBlocked = parentCreates.some((parentCreate) => !scheduledIds.has(parentCreate.recordId));
    if (blockedIds.has(recordId) || syncItem.status === 'failed' || isParentBlocked) {
      blockedIds.add(recordId);
      return false;
    }
    const parentIds = [payload, getConfirmedRecord(table, recordId) ?? {}].flatMap(listReferencedIds);
    const isRelatedDeferred = deferredParentIds.has(recordId) || parentIds.some((id) => deferredIds.has(id));
    const isAwaitingPrice = listPriceSourceIds(syncItem, records).some((id) => scheduledIds.has(id));
    if (scheduledIds.has(recordId) || parentCreates.length > 0 || isRelatedDeferred || isAwaitingPrice) {
      scheduledIds.add(recordId);
      deferredIds.add(recordId);
      parentIds.forEach((id) => deferredParentIds.add(id));
      return false;
    }
    return true;
  }

  return {
    admitItem,
    markBatched: ({ recordId }) => scheduledIds.add(recordId),
    markBlocked: ({ recordId }) => blockedIds.add(recordId),
  };
}

/** @returns {import('./rebase').RebasedItem} */
function prepareItem(syncItem, context) {
  const confirmedRecord = context.getConfirmedRecord(syncItem.table, syncItem.recordId);
  const rebasedItem = syncItem.sentAt === null ? rebaseItem(syncItem, confirmedRecord, context.records) : syncItem;
  const priceError = rebasedItem?.status === 'pending' && findPriceError(rebasedItem, context);
  return priceError ? { ...syncItem, status: 'failed', lastError: priceError } : rebasedItem;
}

/**
 * Returns the next `batch` to push, with the queue update that must be stored before it is sent.
 *
 * @param {import('./replica').TransactionContext} context
 */
export function prepareBatch(context) {
  const { syncItems, getNow } = context;
  const scheduler = createScheduler(context);
  const sentAt = getNow().toISOString();
  const update = { batch: [], savedItems: [], removedItems: [] };
  let batchLength = 0;

  for (const syncItem of syncItems) {
    if (isUpload(syncItem) || !scheduler.admitItem(syncItem)) {
      continue;
    }
    const preparedItem = prepareItem(syncItem, context);
    if (preparedItem === null) {
      update.removedItems.push(syncItem);
    } else if (preparedItem.status === 'pending') {
      batchLength += JSON.stringify(preparedItem.payload).length;
      const isOverLength = batchLength > MAX_BATCH_LENGTH && update.batch.length > 0;
      if (isOverLength || update.batch.length === MAX_BATCH_ITEM_COUNT) {
        break;
      }
      scheduler.markBatched(syncItem);
      update.batch.push(preparedItem);
      if (syncItem.sentAt === null) {
        update.savedItems.push({ ...preparedItem, sentAt });
      }
    } else {
      scheduler.markBlocked(syncItem);
      if (preparedItem.status !== syncItem.status) {
        update.savedItems.push(preparedItem);
      }
    }
  }
  return update;
}
