import memoize from 'memoize-one';

import { groupBy } from './collections';

function getBucketKey(id) {
  return id.slice(0, 2);
}

// A table's Map is replaced whenever one of its records changes, so its identity is the cache key.

export const getFieldsByCustomerId = memoize((fields) => groupBy(fields.values(), (field) => field.customerId));

export const getOrdersByCustomerId = memoize((orders) => groupBy(orders.values(), (order) => order.customerId));

/**
 * Returns `{ get(orderId) }`. Each saved keystroke replaces workEntries and most screens look up few orders, so entries
 * are first split into buckets by the start of their orderId, and a bucket is grouped when it is first read.
 */
export const getWorkEntriesByOrderId = memoize((workEntries) => {
  const buckets = groupBy(workEntries.values(), ({ orderId }) => getBucketKey(orderId));
  const indexesByBucketKey = {};
  return {
    get(orderId) {
      const bucketKey = getBucketKey(orderId);
      indexesByBucketKey[bucketKey] ??= groupBy(buckets.get(bucketKey) ?? [], (workEntry) => workEntry.orderId);
      return indexesByBucketKey[bucketKey].get(orderId);
    },
  };
});

export const getWorkEntriesByStatus = memoize((workEntries) =>
  groupBy(workEntries.values(), (workEntry) => workEntry.status),
);
