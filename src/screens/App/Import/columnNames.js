const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns the letters by which a spreadsheet names a column: A to Z, then AA. */
function formatColumnLetters(columnIndex) {
  const prefixIndex = Math.floor(columnIndex / LETTERS.length) - 1;
  return (prefixIndex < 0 ? '' : formatColumnLetters(prefixIndex)) + LETTERS[columnIndex % LETTERS.length];
}

export function formatColumnName(t, source, columnIndex) {
  return source.headers[columnIndex] || t('imports:columns.unnamed', { letters: formatColumnLetters(columnIndex) });
}
