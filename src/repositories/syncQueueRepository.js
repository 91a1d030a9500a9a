import { AppError } from '@domain/AppError';
import { freezeRates } from '@domain/frozenRates';
import { getPricingLookups } from '@domain/pricing';
import { applyResolution, describeConflict } from '@sync/conflicts';
import { listChildItems } from '@sync/dependencies';
import { discardAndMoveChildren, discardWithChildren } from '@sync/discard';
import { renewSyncItem } from '@sync/syncItems';

/** Returns the failed or conflicting item syncItemId. A pending item may be in flight, so the user cannot change it. */
function getBlockedItem(syncItems, syncItemId) {
  const syncItem = syncItems.find(({ id }) => id === syncItemId);
  if (!syncItem || syncItem.status === 'pending') {
    throw new AppError('sync:errors.itemChanged', `sync item id=${syncItemId} is neither failed nor in conflict`);
  }
  return syncItem;
}

/** The changed entry can use staff, machines or products whose rates the outdated acceptance lacks. */
function refreezeRates(acceptItem, workEntry, records) {
  const rates = freezeRates(workEntry, getPricingLookups(records, workEntry));
  return { ...acceptItem, payload: { ...acceptItem.payload, ...rates } };
}

/** The user's decisions about failed and conflicting items. To edit a failed item, edit its record. */
export function createSyncQueueRepository({ replica, createId }) {
  /** @returns {import('@sync/conflicts').Conflict | null} */
  function getConflict(syncItem) {
    return describeConflict(syncItem, replica.getConfirmedRecord(syncItem.table, syncItem.recordId));
  }

  /** The item keeps its id, so it is not applied twice if an earlier attempt did reach the server. */
  function retryItem(syncItemId) {
    return replica.runUserTransaction(({ syncItems }) => ({
      savedItems: [{ ...getBlockedItem(syncItems, syncItemId), status: 'pending' }],
    }));
  }

  /**
   * Removes an item from the queue. For a create with child items, `children` must say where they go.
   *
   * @param {string} syncItemId
   * @param {{ newParentId: string } | { shouldDiscard: true }} [children]
   */
  function discardItem(syncItemId, { newParentId, shouldDiscard } = {}) {
    return replica.runUserTransaction(({ syncItems, records }) => {
      const syncItem = getBlockedItem(syncItems, syncItemId);
      if (shouldDiscard || listChildItems(syncItems, syncItem).length === 0) {
        return discardWithChildren(syncItems, syncItem, createId);
      }
      if (newParentId === syncItem.recordId || !records[syncItem.table].has(newParentId)) {
        const message = `sync item id=${syncItemId} has children, and newParentId=${newParentId} cannot take them`;
        throw new AppError('sync:errors.hasChildren', message);
      }
      return discardAndMoveChildren(syncItems, syncItem, { newParentId, createId });
    });
  }

  /**
   * @param {import('@sync/conflicts').Conflict} conflict The description that the user saw.
   * @param {import('@sync/merge').Resolution} resolution
   */
  function resolveConflict(conflict, resolution) {
    return replica.runUserTransaction(({ syncItems, records }) => {
      const syncItem = getBlockedItem(syncItems, conflict.syncItem.id);
      if (resolution !== 'theirs' && !conflict.canKeepMine) {
        throw new AppError('forbidden', `a conflict of type=${conflict.type} has canKeepMine=false`);
      }
      const resolvedItem = applyResolution(conflict, resolution);
      if (resolvedItem === null) {
        return discardWithChildren(syncItems, syncItem, createId);
      }
      const isAcceptance = syncItem.kind === 'accept';
      const savedItem = isAcceptance ? refreezeRates(resolvedItem, conflict.theirRecord, records) : resolvedItem;
      return { savedItems: [renewSyncItem(savedItem, createId)] };
    });
  }

  return { getConflict, retryItem, discardItem, resolveConflict };
}
