import { buildQuantityLine } from '@tests/support/factories';

import { convertQuantity, getCompatibleUnits, stepQuantity, sumMatchingProduction } from './quantities';

test.each([
  ['t', ['kg', 't']],
  ['l', ['l', 'm3']],
  ['bale', ['bale']],
  ['piece', ['piece']],
])('getCompatibleUnits of %s are %j', (unit, expected) => {
  expect(getCompatibleUnits(unit)).toEqual(expected);
});

describe('convertQuantity', () => {
  test.each([
    ['750', 'kg', 't', '0.75'],
    ['1.2', 't', 'kg', '1200'],
    ['0.001', 'l', 'm3', '0.000001'],
    ['18', 'm3', 'l', '18000'],
  ])('converts %s %s to %s', (quantity, unit, targetUnit, expected) => {
    expect(convertQuantity({ quantity, unit }, targetUnit).toFixed()).toBe(expected);
  });

  test('throws for an incompatible unit', () => {
    expect(() => convertQuantity({ quantity: '1', unit: 'l' }, 'kg')).toThrow('unit=l');
  });
});

describe('sumMatchingProduction', () => {
  const quantityLines = [
    buildQuantityLine({ kind: 'production', quantity: '2', unit: 't' }),
    buildQuantityLine({ kind: 'production', quantity: '500', unit: 'kg' }),
    buildQuantityLine({ kind: 'production', quantity: '84', unit: 'bale' }),
    buildQuantityLine({ kind: 'production', quantity: '6', unit: 'piece' }),
    buildQuantityLine({ kind: 'consumable', quantity: '9', unit: 't' }),
  ];

  test('sums t and kg for basis tonne', () => {
    expect(sumMatchingProduction(quantityLines, 'tonne').toFixed()).toBe('2.5');
  });

  test('sums piece and bale for basis piece', () => {
    expect(sumMatchingProduction(quantityLines, 'piece').toFixed()).toBe('90');
  });
});

test.each([
  ['38.5', 1, '39.5'],
  ['0.4', -1, '0'],
])('stepQuantity of %s by %d is %s', (quantity, step, expected) => {
  expect(stepQuantity(quantity, step)).toBe(expected);
});
