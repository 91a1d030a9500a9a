import Big from 'big.js';
import memoize from 'memoize-one';

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^([1-9]\d{0,2})([.,])(\d{3})$/;

export const getDecimalSeparator = memoize((locale) =>
  new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.',
);

/** Returns both unambiguous spellings of text that could be a thousand in locale ("1.250" in German), or null. */
export function getAmbiguousReadings(text, locale) {
  const [, integerDigits, separator, fractionDigits] = THOUSANDS_PATTERN.exec(text.trim()) ?? [];
  const decimalSeparator = getDecimalSeparator(locale);
  if (separator === undefined || separator === decimalSeparator) {
    return null;
  }
  return {
    decimalText: `${integerDigits}${decimalSeparator}${fractionDigits}`,
    integerText: `${integerDigits}${fractionDigits}`,
  };
}

/** Returns typed text as a decimal string, or null if it is empty, negative, malformed or ambiguous. */
export function parseDecimalInput(text, locale) {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText) || getAmbiguousReadings(trimmedText, locale)) {
    return null;
  }
  return new Big(trimmedText.replace(',', '.')).toFixed();
}

/** Returns the input text that parseDecimalInput reads back as decimal: no grouping and no trailing zeros. */
export function formatDecimalInput(decimal, locale) {
  return new Big(decimal).toFixed().replace('.', getDecimalSeparator(locale));
}

/** Returns the exact sum of decimal strings or Big values, as a Big. */
export function sumDecimals(decimals) {
  return decimals.reduce((sum, decimal) => sum.plus(decimal), new Big(0));
}
