import { buildSearchText, createSearchMatcher } from './textSearch';

const PHONE_QUERY_PATTERN = /^[\d\s+()/.-]+$/;

// Records are immutable, so an entry is valid for as long as its customer exists.
const searchKeysByCustomer = new WeakMap();

function extractDigits(text) {
  return text.replace(/\D/g, '');
}

function getSearchKeys(customer) {
  let searchKeys = searchKeysByCustomer.get(customer);
  if (!searchKeys) {
    const phoneDigits = extractDigits(customer.phone ?? '');
    const text = buildSearchText([customer.name, customer.contactName, customer.town, phoneDigits]);
    searchKeys = { text, phoneDigits };
    searchKeysByCustomer.set(customer, searchKeys);
  }
  return searchKeys;
}

/**
 * Returns a predicate for the customers whose name, contact, town and phone contain every word of query. A phone
 * number also matches without its separators and leading zeros, so "0171 39" finds "+49 171 3920".
 */
export function createCustomerMatcher(query) {
  const matchesText = createSearchMatcher(query);
  const queryDigits = PHONE_QUERY_PATTERN.test(query) ? extractDigits(query).replace(/^0+/, '') : '';
  return (customer) => {
    const { text, phoneDigits } = getSearchKeys(customer);
    return (queryDigits !== '' && phoneDigits.includes(queryDigits)) || matchesText(text);
  };
}
