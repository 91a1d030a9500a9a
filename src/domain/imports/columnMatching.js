import { transliterateText } from '../textSearch';

function splitWords(text) {
  return transliterateText(text).split(/[\s!-/:-@[-`{-~‘’‚“”„–]+/);
}

/** Returns a key that ignores case, accents, spaces and punctuation: "E-Mail" and "email" have the same key. */
export function buildTextKey(text) {
  return splitWords(text).join('');
}

/**
 * Returns the index in headers of each role's column, or null. No column gets two roles. A keyword that is the whole
 * header wins over one that is a word of it; after that, the earlier role and the earlier keyword win.
 *
 * @param {string[]} headers
 * @param {Record<string, string[]>} keywordsByRole Keywords in the form that buildTextKey returns.
 * @param {(role: string, columnIndex: number) => boolean} [isEligible]
 */
export function matchColumns(headers, keywordsByRole, isEligible = () => true) {
  const wordLists = headers.map(splitWords);
  const wholeHeaderLists = wordLists.map((words) => [words.join('')]);
  const columns = {};

  function findColumn(role, candidateLists) {
    const assignedIndexes = Object.values(columns);
    const indexes = keywordsByRole[role].map((keyword) =>
      candidateLists.findIndex(
        (candidates, index) =>
          candidates.includes(keyword) && !assignedIndexes.includes(index) && isEligible(role, index),
      ),
    );
    return indexes.find((index) => index !== -1) ?? null;
  }

  for (const candidateLists of [wholeHeaderLists, wordLists]) {
    for (const role of Object.keys(keywordsByRole)) {
      columns[role] ??= findColumn(role, candidateLists);
    }
  }
  return columns;
}
