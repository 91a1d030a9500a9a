import fc from 'fast-check';

import { formatDecimalInput, getAmbiguousReadings, parseDecimalInput, sumDecimals } from './decimals';

describe('parseDecimalInput', () => {
  test.each([
    ['12,5', 'en', '12.5'],
    ['12.5', 'en', '12.5'],
    ['12,5', 'de', '12.5'],
    ['12.5', 'de', '12.5'],
    [' 7 ', 'de', '7'],
    ['3,', 'de', '3'],
    [',5', 'de', '0.5'],
    ['007.50', 'en', '7.5'],
    ['1,250', 'de', '1.25'],
    ['1.250', 'en', '1.25'],
    ['0.250', 'de', '0.25'],
    ['1234.250', 'de', '1234.25'],
  ])('reads %j in locale %s as %s', (text, locale, expected) => {
    expect(parseDecimalInput(text, locale)).toBe(expected);
  });

  test.each(['', ',', '1,2,5', '1.250,5', '-3', '1e3', '1 250', '12 l'])('refuses %j', (text) => {
    expect(parseDecimalInput(text, 'de')).toBeNull();
  });

  test.each([
    ['1.250', 'de'],
    ['1,250', 'en'],
  ])('refuses %j, which could be a thousand in locale %s', (text, locale) => {
    expect(parseDecimalInput(text, locale)).toBeNull();
  });
});

describe('getAmbiguousReadings', () => {
  test('spells both readings in the locale', () => {
    expect(getAmbiguousReadings('1.250', 'de')).toEqual({ decimalText: '1,250', integerText: '1250' });
  });

  test('is null for text with one reading', () => {
    expect(getAmbiguousReadings('1.25', 'de')).toBeNull();
  });
});

describe('formatDecimalInput', () => {
  test('uses the separator of the locale and drops trailing zeros', () => {
    expect(formatDecimalInput('1250.500', 'de')).toBe('1250,5');
  });

  test('returns text that parseDecimalInput reads back as the same value', () => {
    const property = fc.property(fc.nat(), fc.constantFrom('en', 'de', 'de-CH', 'fr'), (thousandths, locale) => {
      const decimal = String(thousandths / 1000);

      expect(parseDecimalInput(formatDecimalInput(decimal, locale), locale)).toBe(decimal);
    });

    fc.assert(property, { seed: 1, numRuns: 500, examples: [[1250, 'de']] });
  });
});

test('sumDecimals is exact', () => {
  expect(sumDecimals(['0.1', '0.2']).toFixed()).toBe('0.3');
});
