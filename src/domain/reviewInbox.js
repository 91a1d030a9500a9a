import memoize from 'memoize-one';

import { compareStrings } from './collections';
import { selectUninvoicedOrders } from './orderList';
import { getOrderWorkEntriesWithStatus, hasOrderParents } from './orderRules';
import { getWorkEntriesByStatus } from './recordIndexes';
import { findReviewWarnings } from './reviewWarnings';

function sortByLatestUpdate(workEntries) {
  return workEntries.sort((first, second) => compareStrings(second.updatedAt, first.updatedAt));
}

/** Returns the work entries that await review, newest first, except those whose order has not arrived. */
export const selectSubmittedWorkEntries = memoize((records) => {
  const workEntries = getWorkEntriesByStatus(records.workEntries).get('submitted') ?? [];
  return sortByLatestUpdate(
    workEntries.filter(
      ({ orderId }) => records.orders.has(orderId) && hasOrderParents(records, records.orders.get(orderId)),
    ),
  );
});

/** Returns the accepted work entries whose order is not invoiced, newest first. */
export const selectReopenableWorkEntries = memoize((records) =>
  sortByLatestUpdate(
    selectUninvoicedOrders(records).flatMap((order) => getOrderWorkEntriesWithStatus(records, order.id, 'accepted')),
  ),
);

/** Returns a Map from the id of each work entry that awaits review to its warnings. */
export const getWarningsByWorkEntryId = memoize((records) =>
  findReviewWarnings(records, selectSubmittedWorkEntries(records)),
);

export function selectWorkEntriesWithoutWarnings(records) {
  const warningsByWorkEntryId = getWarningsByWorkEntryId(records);
  return selectSubmittedWorkEntries(records).filter(({ id }) => warningsByWorkEntryId.get(id).length === 0);
}

/** Returns the work entry to review after workEntryId, wrapping around at the end, or undefined if there is none. */
export function findNextWorkEntry(records, workEntryId) {
  const workEntries = selectSubmittedWorkEntries(records);
  const index = workEntries.findIndex(({ id }) => id === workEntryId);
  return workEntries[index + 1] ?? workEntries.find(({ id }) => id !== workEntryId);
}
