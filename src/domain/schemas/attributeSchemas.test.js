import { areaSchema, nameSchema, noteSchema, rateSchema } from './attributeSchemas';

test('a name of spaces is missing', () => {
  expect(nameSchema.isValidSync('  ')).toBe(false);
});

test.each([
  [200, true],
  [201, false],
])('a name of length=%i has isValid=%s', (length, isValid) => {
  expect(nameSchema.isValidSync('a'.repeat(length))).toBe(isValid);
});

test('an empty note becomes null', () => {
  expect(noteSchema.cast(' ')).toBeNull();
});

test.each(['NaN', '-1', '1.005', '1000000'])('the area %s is invalid', (areaHa) => {
  expect(areaSchema.isValidSync(areaHa)).toBe(false);
});

test('trailing zeros do not count as decimal places', () => {
  expect(areaSchema.isValidSync('1.5000')).toBe(true);
});

test('an empty rate becomes 0', () => {
  expect(rateSchema.validateSync(null)).toBe('0');
});
