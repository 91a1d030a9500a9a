import Big from 'big.js';

import { compareStrings } from '@domain/collections';

const DECIMAL_ATTRIBUTES = new Set([
  'areaHa',
  'quantity',
  'pricePerUnit',
  'costPerHour',
  'billPerHour',
  'purchasePrice',
  'salePrice',
]);
const RATE_MAP_ATTRIBUTES = new Set(['billingRates', 'costRates']);
const INSTANT_ATTRIBUTES = new Set(['startAt', 'endAt', 'pausedAt']);

/** Returns the id of a list element, which is a line or itself an id. */
export function getElementId(element) {
  return element.id ?? element;
}

function sortById(elements) {
  return [...elements].sort((first, second) => compareStrings(getElementId(first), getElementId(second)));
}

function isEqualList(first, second) {
  const sortedSecond = sortById(second);
  return (
    first.length === second.length &&
    sortById(first).every((element, index) => isEqualElement(element, sortedSecond[index]))
  );
}

function isEqualRateMap(first, second) {
  return Object.keys({ ...first, ...second }).every((id) => isEqualValue('pricePerUnit', first[id], second[id]));
}

/** Compares by value: the server returns 12.5 as 12.50, 08:00:00.000Z as 08:00:00Z, and a list in any order. */
function isEqualValue(attributeName, first = null, second = null) {
  if (first === second || first === null || second === null) {
    return first === second;
  }
  if (DECIMAL_ATTRIBUTES.has(attributeName)) {
    return new Big(first).eq(second);
  }
  if (INSTANT_ATTRIBUTES.has(attributeName)) {
    return Date.parse(first) === Date.parse(second);
  }
  if (RATE_MAP_ATTRIBUTES.has(attributeName)) {
    return isEqualRateMap(first, second);
  }
  if (attributeName === 'boundary') {
    return JSON.stringify(first.coordinates) === JSON.stringify(second.coordinates);
  }
  return Array.isArray(first) && isEqualList(first, second);
}

/** Returns whether two records or lines agree in attributeNames, by default in every attribute. */
export function hasEqualValues(first, second, attributeNames = Object.keys({ ...first, ...second })) {
  return attributeNames.every((name) => isEqualValue(name, first[name], second[name]));
}

/** Compares two lines or ids. Either is null if its list lacks it. */
export function isEqualElement(first, second) {
  return first === second || (Boolean(first?.id && second?.id) && hasEqualValues(first, second));
}

/** Returns the attributes of values that differ from those of record. */
export function pickChangedValues(values, record) {
  return Object.fromEntries(Object.entries(values).filter(([name, value]) => !isEqualValue(name, value, record[name])));
}

/** Returns the named attributes of record, with null for a missing one. */
export function pickValues(record, attributeNames) {
  return Object.fromEntries(attributeNames.map((name) => [name, record[name] ?? null]));
}
