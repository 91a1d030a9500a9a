import memoize from 'memoize-one';

/** Returns a Map from key to the items with that key, in iteration order. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns the records with the given ids, skipping each id that recordsById lacks. */
export function findByIds(recordsById, ids) {
  return ids.map((id) => recordsById.get(id)).filter(Boolean);
}

export const getCollator = memoize((locale) => new Intl.Collator(locale, { numeric: true }));

export function sortByName(records, locale) {
  const { compare } = getCollator(locale);
  return [...records].sort((first, second) => compare(first.name, second.name));
}

/** Orders two strings by code unit, which is chronological for calendar dates. */
export function compareStrings(first, second) {
  return Number(first > second) - Number(first < second);
}

/** Returns items without item if it is present, and with item appended otherwise. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
