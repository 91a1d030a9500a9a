import memoize from 'memoize-one';

import { compareStrings } from './collections';
import { hasReachedStatus } from './orderRules';
import { getFirstStartAt } from './workEntryRules';

/** The groups of unfinished orders, most urgent first. */
export const ORDER_GROUPS = ['today', 'inProgress', 'open'];

/** Sorts after every calendar date. */
const UNPLANNED_DATE = '9999';

function compareNewestFirst(first, second) {
  return (
    compareStrings(second.date, first.date) ||
    compareStrings(getFirstStartAt(second.timeLines) ?? '', getFirstStartAt(first.timeLines) ?? '')
  );
}

/** Lists the work entries that a user created, newest first. */
export const listOwnWorkEntries = memoize((workEntries, userId) =>
  [...workEntries.values()].filter((workEntry) => workEntry.createdBy === userId).sort(compareNewestFirst),
);

/** Lists the orders that are open or in progress, by planned date. */
export const listUnfinishedOrders = memoize((orders) =>
  [...orders.values()]
    .filter((order) => !hasReachedStatus(order, 'done'))
    .sort((first, second) => compareStrings(first.plannedDate ?? UNPLANNED_DATE, second.plannedDate ?? UNPLANNED_DATE)),
);

/** Returns the member of ORDER_GROUPS that an unfinished order belongs to. */
export function getOrderGroup({ plannedDate, status }, today) {
  if (plannedDate === today) {
    return 'today';
  }
  return status === 'in_progress' ? 'inProgress' : 'open';
}
