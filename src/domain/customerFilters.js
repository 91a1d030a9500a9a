import memoize from 'memoize-one';

import { sortByName } from './collections';
import { findCustomerIdsWithinRadius, hasPosition } from './customerDistances';
import { createCustomerMatcher } from './customerSearch';
import { getTaskTemplateIdsByCustomerId } from './customerTaskTemplates';
import { getTowns } from './customerTowns';
import { METERS_PER_KILOMETER } from './radius';
import { normalizeText } from './textSearch';

/**
 * @typedef {object} CustomerFilters A customer must satisfy every criterion that is set.
 * @property {string} query
 * @property {string[]} taskTemplateIds One of them is enough.
 * @property {string | null} town
 * @property {number | null} radiusKm Has no effect without a position.
 * @property {boolean} isArchived Selects the archived customers instead of the others.
 *
 * @typedef {{ locale: string, position: import('./geometry').Position | null }} FilterContext
 */

/** @type {CustomerFilters} */
export const EMPTY_FILTERS = { query: '', taskTemplateIds: [], town: null, radiusKm: null, isArchived: false };

const getSortedCustomers = memoize((customers, locale) => sortByName(customers.values(), locale));

function listPredicates({ customers, fields, orders, taskTemplates }, filters, position) {
  const { query, taskTemplateIds, town, radiusKm, isArchived } = filters;
  const predicates = [(customer) => customer.archived === isArchived];
  if (town !== null) {
    const spellings = getTowns(customers).get(normalizeText(town))?.spellings ?? [];
    predicates.push((customer) => spellings.includes(customer.town));
  }
  if (radiusKm !== null && position) {
    const nearbyIds = findCustomerIdsWithinRadius(customers, fields, position, radiusKm * METERS_PER_KILOMETER);
    predicates.push((customer) => nearbyIds.has(customer.id));
  }
  if (taskTemplateIds.length > 0) {
    const idsByCustomerId = getTaskTemplateIdsByCustomerId(orders, taskTemplates);
    predicates.push((customer) => taskTemplateIds.some((id) => idsByCustomerId.get(customer.id)?.has(id)));
  }
  if (query.trim() !== '') {
    predicates.push(createCustomerMatcher(query));
  }
  return predicates;
}

/**
 * Returns the matching customers in the A–Z order of the locale.
 *
 * @param {CustomerFilters} filters
 * @param {FilterContext} context
 */
export function filterCustomers(records, filters, { locale, position }) {
  return listPredicates(records, filters, position).reduce(
    (customers, predicate) => customers.filter(predicate),
    getSortedCustomers(records.customers, locale),
  );
}

/** Returns how many customers the radius excludes only because they have no yard pin and no field. */
function countCustomersWithoutPosition(records, filters, context) {
  if (filters.radiusKm === null || !context.position) {
    return 0;
  }
  const customers = filterCustomers(records, { ...filters, radiusKm: null }, context);
  return customers.filter((customer) => !hasPosition(customer, records.fields)).length;
}

/** Returns the matching customers, with the counts that the list shows about the others. */
export function buildCustomerList(records, filters, context) {
  return {
    customers: filterCustomers(records, filters, context),
    totalCount: filterCustomers(records, { ...EMPTY_FILTERS, isArchived: filters.isArchived }, context).length,
    archivedMatchCount: filterCustomers(records, { ...filters, isArchived: true }, context).length,
    withoutPositionCount: countCustomersWithoutPosition(records, filters, context),
  };
}

/** Returns whether a criterion other than the query is set. */
export function hasActiveFilters({ taskTemplateIds, town, radiusKm, isArchived }) {
  return taskTemplateIds.length > 0 || town !== null || radiusKm !== null || isArchived;
}
