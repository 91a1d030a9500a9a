import Papa from 'papaparse';

import { createDateCell, createNumberCell, formatCsv } from './csv';

function readBackRow(cells, locale = 'en') {
  return Papa.parse(formatCsv([cells], locale), { delimiter: locale === 'en' ? ',' : ';' }).data[0];
}

test.each([
  ['en-GB', '\uFEFFÖlmühle,1284.50'],
  ['de-DE', '\uFEFFÖlmühle;1284,50'],
  ['de-CH', '\uFEFFÖlmühle;1284.50'],
])('writes a byte order mark and the separators of locale %s', (locale, expectedText) => {
  expect(formatCsv([['Ölmühle', createNumberCell('1284.5', 2)]], locale)).toBe(expectedText);
});

test.each(['=1+1', '+49 171', '-2+3', '@SUM(A1)', ' =1+1', '\t=1', '=1+1\nsecond line'])(
  'escapes the formula %j',
  (text) => {
    expect(readBackRow([text])).toEqual([`'${text}`]);
  },
);

test.each(['007', '12/3', '1-2', '1.5', '1e5'])('escapes the name %j, which looks like a number or a date', (text) => {
  expect(readBackRow([text])).toEqual([`'${text}`]);
});

test.each(['en', 'de'])('keeps delimiters, quotes and line breaks inside their cell in locale %s', (locale) => {
  const cells = ['Meyer; Söhne, "Nord"', 'first\nsecond', '01067 Dresden'];

  expect(readBackRow(cells, locale)).toEqual(cells);
});

test.each([
  ['en', '-18.40'],
  ['de', '-18,40'],
])('keeps a negative amount a number in locale %s', (locale, expectedText) => {
  expect(readBackRow([createNumberCell('-18.4', 2)], locale)).toEqual([expectedText]);
});

test('rounds a number cell half up', () => {
  expect(readBackRow([createNumberCell('66.875', 2)])).toEqual(['66.88']);
});

test('writes a small number without an exponent', () => {
  expect(readBackRow([createNumberCell('0.0000001')])).toEqual(['0.0000001']);
});

test('does not escape a date cell', () => {
  expect(readBackRow([createDateCell('2026-07-14')], 'de')).toEqual(['2026-07-14']);
});
