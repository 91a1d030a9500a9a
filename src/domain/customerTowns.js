import memoize from 'memoize-one';

import { groupBy } from './collections';
import { normalizeText } from './textSearch';

/**
 * Returns a Map from normalized town to `{ name, spellings }`. Spellings that differ only in case, accents or spaces
 * are one town, whose name is the most frequent spelling.
 */
export const getTowns = memoize((customers) => {
  const customersBySpelling = groupBy(customers.values(), (customer) => customer.town);
  const spellingsByFrequency = [...customersBySpelling.keys()].sort(
    (first, second) => customersBySpelling.get(second).length - customersBySpelling.get(first).length,
  );
  return new Map(
    Array.from(groupBy(spellingsByFrequency, normalizeText), ([key, spellings]) => [
      key,
      { name: spellings[0], spellings },
    ]),
  );
});
