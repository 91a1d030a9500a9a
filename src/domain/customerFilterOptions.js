import memoize from 'memoize-one';

import { findByIds, groupBy, sortByName } from './collections';
import { filterCustomers } from './customerFilters';
import { getTaskTemplateIdsByCustomerId } from './customerTaskTemplates';
import { getTowns } from './customerTowns';

// An option's customerCount is the size of the result if that option replaces the current one of its kind.

function countCustomersByTaskTemplateId(taskTemplateIdSets) {
  const counts = new Map();
  for (const taskTemplateIds of taskTemplateIdSets) {
    taskTemplateIds?.forEach((id) => counts.set(id, (counts.get(id) ?? 0) + 1));
  }
  return counts;
}

const getUsedTaskTemplateIds = memoize((idsByCustomerId) => [
  ...countCustomersByTaskTemplateId(idsByCustomerId.values()).keys(),
]);

/** Returns `{ id, name, customerCount }` of each task template that has an order, A–Z. */
export function listTaskTemplateOptions(records, filters, context) {
  const idsByCustomerId = getTaskTemplateIdsByCustomerId(records.orders, records.taskTemplates);
  const customers = filterCustomers(records, { ...filters, taskTemplateIds: [] }, context);
  const counts = countCustomersByTaskTemplateId(customers.map((customer) => idsByCustomerId.get(customer.id)));
  const taskTemplates = findByIds(records.taskTemplates, getUsedTaskTemplateIds(idsByCustomerId));
  const options = taskTemplates.map(({ id, name }) => ({ id, name, customerCount: counts.get(id) ?? 0 }));
  return sortByName(options, context.locale);
}

/** Returns `{ name, customerCount }` of each town, A–Z. */
export function listTownOptions(records, filters, context) {
  const customers = filterCustomers(records, { ...filters, town: null, radiusKm: null }, context);
  const customersBySpelling = groupBy(customers, (customer) => customer.town);
  const options = Array.from(getTowns(records.customers).values(), ({ name, spellings }) => ({
    name,
    customerCount: findByIds(customersBySpelling, spellings).flat().length,
  }));
  return sortByName(options, context.locale);
}
