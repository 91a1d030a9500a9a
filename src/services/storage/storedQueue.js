import { readValues } from './batchedStorage';

const ITEM_KEY_PREFIX = 'queue:';
const NEXT_SEQUENCE_KEY = 'nextSequence';

/** No AsyncStorage call both sets and removes, so an item is removed by overwriting it. Its key is removed later. */
const TOMBSTONE = 'null';

function getItemKey({ sequence }) {
  return ITEM_KEY_PREFIX + sequence;
}

/**
 * Loads the sync queue, stored as one key per item and ordered by each item's `sequence`. An item counts only if its
 * sequence is below the stored nextSequence, which makes an append atomic even when it takes several storage calls.
 */
export async function loadStoredQueue(storage, storedKeys) {
  const itemKeys = storedKeys.filter((key) => key.startsWith(ITEM_KEY_PREFIX));
  const [storedNextSequence, ...storedItems] = await readValues(storage, [NEXT_SEQUENCE_KEY, ...itemKeys]);
  let nextSequence = storedNextSequence ?? 0;
  const isCommitted = (syncItem) => syncItem !== null && syncItem.sequence < nextSequence;
  let syncItems = storedItems.filter(isCommitted).sort((first, second) => first.sequence - second.sequence);

  /** A saved item replaces the item with its sequence, or is appended if it has none. */
  function prepareWrite(savedItems, removedItems) {
    const appendedItems = savedItems
      .filter(({ sequence }) => sequence === undefined)
      .map((syncItem, index) => ({ ...syncItem, sequence: nextSequence + index }));
    const replacingItems = savedItems.filter(({ sequence }) => sequence !== undefined);
    const obsoleteKeys = removedItems.map(getItemKey);
    return {
      entries: [
        ...[...appendedItems, ...replacingItems].map((syncItem) => [getItemKey(syncItem), JSON.stringify(syncItem)]),
        ...obsoleteKeys.map((key) => [key, TOMBSTONE]),
        [NEXT_SEQUENCE_KEY, String(nextSequence + appendedItems.length)],
      ],
      obsoleteKeys,
      apply() {
        const allItems = [...syncItems, ...replacingItems, ...appendedItems];
        const itemsBySequence = new Map(allItems.map((syncItem) => [syncItem.sequence, syncItem]));
        removedItems.forEach(({ sequence }) => itemsBySequence.delete(sequence));
        syncItems = [...itemsBySequence.values()];
        nextSequence += appendedItems.length;
      },
    };
  }

  return {
    obsoleteKeys: itemKeys.filter((_, index) => !isCommitted(storedItems[index])),
    getSyncItems: () => syncItems,
    prepareWrite,
  };
}
