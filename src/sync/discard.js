import { getSyncItemsByRecordId } from '@domain/syncStates';

import { pickValues } from './attributeValues';
import { listChildItems } from './dependencies';
import { applyPatch, createPatch, revertPatch } from './patches';
import { replaceReferences } from './references';
import { isCreate, renewSyncItem } from './syncItems';

/** Without its create a record does not exist, so the record's later items are discarded with it. */
function listOwnItems(syncItems, syncItem) {
  return isCreate(syncItem) ? getSyncItemsByRecordId(syncItems).get(syncItem.recordId) : [syncItem];
}

/** Takes the values of discardedItem out of a later edit's base. The server never gets them, so they would conflict. */
function detachEdit(laterEdit, discardedItem) {
  const revertedValues = revertPatch(laterEdit.baseValues, discardedItem, 'theirs');
  const baseValues = pickValues(revertedValues, Object.keys(laterEdit.baseValues));
  return { ...laterEdit, ...createPatch(laterEdit.table, baseValues, applyPatch(baseValues, laterEdit)) };
}

/** Returns the queue update that removes syncItem, its children and their children. */
export function discardWithChildren(syncItems, syncItem, createId) {
  const removedItems = new Set([syncItem]);
  // The iteration also visits the items that it adds.
  for (const removedItem of removedItems) {
    const dependentItems = [...listOwnItems(syncItems, removedItem), ...listChildItems(syncItems, removedItem)];
    dependentItems.forEach((dependentItem) => removedItems.add(dependentItem));
  }
  const savedItems = getSyncItemsByRecordId(syncItems)
    .get(syncItem.recordId)
    .filter((laterItem) => laterItem.kind === 'update' && !removedItems.has(laterItem))
    .map((laterEdit) => renewSyncItem(detachEdit(laterEdit, syncItem), createId));
  return { savedItems, removedItems: [...removedItems] };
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
