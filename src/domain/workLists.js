import memoize from 'memoize-one';

import { compareStrings } from './collections';
import { hasReachedStatus } from './orderRules';
import { getFirstStartAt } from './workEntryRules';

/** The groups of unfinished orders, most urgent first. */
export const ORDER_GROUPS = ['today', 'inProgress', 'open'];

/** Sorts after every calendar date. */
const UNPLANNED_DATE = '9999';

function haveSameItems([first], [second]) {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

export function sortNewestFirst(workEntries) {
  return workEntries
    .map((workEntry) => ({ workEntry, sortKey: `${workEntry.date} ${getFirstStartAt(workEntry.timeLines) ?? ''}` }))
    .sort((first, second) => compareStrings(second.sortKey, first.sortKey))
    .map(({ workEntry }) => workEntry);
}

// Each keystroke in a draft replaces the table's Map, but leaves the submitted entries and their order as they are.
const sortUnlessUnchanged = memoize(sortNewestFirst, haveSameItems);

/** Lists the submitted and accepted entries that a user created, newest first. */
export function listSentWorkEntries(workEntries, userId) {
  return sortUnlessUnchanged(
    [...workEntries.values()].filter((workEntry) => workEntry.createdBy === userId && workEntry.status !== 'draft'),
  );
}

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
