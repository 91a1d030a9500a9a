import { buildSearchText, createSearchMatcher } from './textSearch';

test.each([
  ['ölm', 'Ölmühle Talstadt'],
  ['MÜHLE', 'Ölmühle Talstadt'],
  ['olmuhle', 'Ölmühle Talstadt'],
  ['  talstadt   öl ', 'Ölmühle Talstadt'],
  ['mueller', 'Müller'],
  ['Müller', 'Mueller'],
  ['grosse', 'Große Wiese'],
  ['mollegard', 'Møllegård'],
  ['', 'Müller'],
])('query "%s" matches "%s"', (query, text) => {
  expect(createSearchMatcher(query)(buildSearchText([text]))).toBe(true);
});

test('a query does not match when one of its words is missing', () => {
  expect(createSearchMatcher('müller oberau')(buildSearchText(['Müller', 'Talstadt']))).toBe(false);
});

test('a null text is not searchable as "null"', () => {
  expect(createSearchMatcher('null')(buildSearchText(['Müller', null]))).toBe(false);
});
