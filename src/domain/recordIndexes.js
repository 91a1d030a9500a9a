import memoize from 'memoize-one';

import { groupBy } from './collections';

// A table's Map is replaced whenever one of its records changes, so its identity is the cache key.

export const getFieldsByCustomerId = memoize((fields) => groupBy(fields.values(), (field) => field.customerId));

export const getOrdersByCustomerId = memoize((orders) => groupBy(orders.values(), (order) => order.customerId));

export const getWorkEntriesByOrderId = memoize((workEntries) =>
  groupBy(workEntries.values(), (workEntry) => workEntry.orderId),
);

export const getWorkEntriesByStatus = memoize((workEntries) =>
  groupBy(workEntries.values(), (workEntry) => workEntry.status),
);
