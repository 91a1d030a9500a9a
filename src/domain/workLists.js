import memoize from 'memoize-one';

import { compareStrings, findByIds } from './collections';
import { selectOrders } from './orderList';
import { hasOrderParents, isUnfinished } from './orderRules';
import { buildSearchText, createSearchMatcher } from './textSearch';
import { getFirstStartAt } from './workEntryRules';
import { isCounted } from './workEntryState';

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
export function listCountedWorkEntries(workEntries, userId) {
  return sortUnlessUnchanged(
    [...workEntries.values()].filter((workEntry) => workEntry.createdBy === userId && isCounted(workEntry)),
  );
}

/** Lists the orders that are open or in progress, of customerId or, if it is null, of all customers. */
export function listUnfinishedOrders(records, customerId) {
  return selectOrders(records, customerId).filter(isUnfinished);
}

/** Returns the orders whose customer, town, task or fields match query. */
export function searchOrders({ customers, fields, taskTemplates }, orders, query) {
  if (query === '') {
    return orders;
  }
  const matchesQuery = createSearchMatcher(query);
  return orders.filter(({ customerId, taskTemplateId, fieldIds }) => {
    const customer = customers.get(customerId);
    const names = [customer, taskTemplates.get(taskTemplateId), ...findByIds(fields, fieldIds)].map(({ name }) => name);
    return matchesQuery(buildSearchText([...names, customer.town]));
  });
}

const listOrdersOfDate = memoize((orders, date) => [...orders.values()].filter((order) => order.plannedDate === date));

/** Lists the unfinished orders that are planned for date. */
export function listPlannedOrders(records, date) {
  return listOrdersOfDate(records.orders, date).filter(
    (order) => isUnfinished(order) && hasOrderParents(records, order),
  );
}
