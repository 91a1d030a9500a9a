import { getSyncItemsByRecordId } from '@domain/syncStates';

import { listChildItems } from './dependencies';
import { replaceReferences } from './references';
import { isCreate, renewSyncItem } from './syncItems';

/** Without its create a record does not exist, so the record's later items are discarded with it. */
function listOwnItems(syncItems, syncItem) {
  return isCreate(syncItem) ? getSyncItemsByRecordId(syncItems).get(syncItem.recordId) : [syncItem];
}

/** Returns the queue update that removes syncItem, its children and their children. */
export function discardWithChildren(syncItems, syncItem) {
  const removedItems = new Set([syncItem]);
  // The iteration also visits the items that it adds.
  for (const removedItem of removedItems) {
    const dependentItems = [...listOwnItems(syncItems, removedItem), ...listChildItems(syncItems, removedItem)];
    dependentItems.forEach((dependentItem) => removedItems.add(dependentItem));
  }
  return { removedItems: [...removedItems] };
}

/** Returns the queue update that removes a create and moves its children to the record newParentId. */
export function discardAndMoveChildren(syncItems, syncItem, { newParentId, createId }) {
  const savedItems = listChildItems(syncItems, syncItem).map((childItem) => ({
    ...renewSyncItem(childItem, createId),
    payload: replaceReferences(childItem.payload, syncItem.recordId, newParentId),
    baseValues: replaceReferences(childItem.baseValues, syncItem.recordId, newParentId),
  }));
  return { savedItems, removedItems: listOwnItems(syncItems, syncItem) };
}
