const BASE_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd' };
const TRANSLITERATIONS = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

/** Returns text in lower case, without accents and with single spaces. */
export function normalizeText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđ]/g, (letter) => BASE_LETTERS[letter])
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns normalized text with umlauts spelled out: "Müller" becomes "mueller". */
export function transliterateText(text) {
  const composedText = text.normalize('NFC').toLowerCase();
  return normalizeText(composedText.replace(/[äöüøå]/g, (letter) => TRANSLITERATIONS[letter]));
}

/** Returns the string that a search matcher tests. It holds both spellings of texts, which may include null. */
export function buildSearchText(texts) {
  const joinedText = texts.join(' ');
  return `${normalizeText(joinedText)} ${transliterateText(joinedText)}`;
}

/** Returns a predicate that is true for a search text containing every word of query, in either spelling. */
export function createSearchMatcher(query) {
  const words = normalizeText(query).split(' ');
  const transliteratedWords = transliterateText(query).split(' ');
  return (searchText) =>
    words.every((word, index) => searchText.includes(word) || searchText.includes(transliteratedWords[index]));
}
