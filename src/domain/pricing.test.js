import fc from 'fast-check';

import {
  buildMachine,
  buildOrder,
  buildProduct,
  buildQuantityLine,
  buildRecords,
  buildStaff,
  buildTaskTemplate,
  buildWorkEntry,
} from '@tests/support/factories';
import { buildTimeLineBetween, timeLineArbitrary } from '@tests/support/timeLineFactories';

import {
  calculateCostsByCategory,
  calculatePriceLines,
  calculateTotals,
  calculateWorkEntryTotals,
  getPricingLookups,
  sumTotals,
} from './pricing';

const staffLine = buildTimeLineBetween('08:00', '09:30', { resourceId: 'staff' });
const machineLine = buildTimeLineBetween('08:00', '09:30', { kind: 'machine', resourceId: 'machine' });
const consumableLine = buildQuantityLine({ productId: 'product', quantity: '750', unit: 'kg' });
const completeAttributes = { areaHa: '10', timeLines: [staffLine, machineLine], quantityLines: [consumableLine] };

function buildPricedRecords({ taskTemplate, staff } = {}) {
  return buildRecords({
    orders: [buildOrder({ id: 'order', taskTemplateId: 'task' })],
    taskTemplates: [buildTaskTemplate({ id: 'task', unitBasis: 'ha', pricePerUnit: '50', ...taskTemplate })],
    staff: [buildStaff({ id: 'staff', costPerHour: '20', billPerHour: '30', ...staff })],
    machines: [buildMachine({ id: 'machine', costPerHour: '25', billPerHour: '40' })],
    products: [buildProduct({ id: 'product', unit: 't', purchasePrice: '300', salePrice: '400' })],
  });
}

function buildSubmittedEntry(attributes) {
  return buildWorkEntry({ orderId: 'order', status: 'submitted', ...attributes });
}

function priceEntry(attributes, recordOverrides) {
  const workEntry = buildSubmittedEntry(attributes);
  return calculateWorkEntryTotals(workEntry, getPricingLookups(buildPricedRecords(recordOverrides), workEntry));
}

function formatAmounts(amounts) {
  return Object.fromEntries(Object.entries(amounts).map(([key, amount]) => [key, amount && amount.toFixed(2)]));
}

describe('calculateWorkEntryTotals', () => {
  const hourlyTask = { taskTemplate: { unitBasis: 'hour', pricePerUnit: '60' } };

  test('bills area and consumables, but not time, for basis ha', () => {
    expect(formatAmounts(priceEntry(completeAttributes))).toEqual({
      revenue: '800.00',
      cost: '292.50',
      margin: '507.50',
    });
  });

  test('adds the machine rate to an hourly price', () => {
    expect(priceEntry({ timeLines: [machineLine] }, hourlyTask).revenue.toFixed(2)).toBe('150.00');
  });

  test('bills an hourly price once and each line in full', () => {
    expect(priceEntry({ timeLines: [staffLine, machineLine] }, hourlyTask).revenue.toFixed(2)).toBe('195.00');
  });

  test.each([
    ['tonne', '2500', 'kg', '125.00'],
    ['piece', '84', 'bale', '4200.00'],
    ['piece', '84', 't', '0.00'],
  ])('bills basis %s for a production of %s %s', (unitBasis, quantity, unit, expected) => {
    const quantityLines = [buildQuantityLine({ kind: 'production', productId: 'product', quantity, unit })];

    expect(priceEntry({ quantityLines }, { taskTemplate: { unitBasis } }).revenue.toFixed(2)).toBe(expected);
  });

  test('converts a consumable to the unit of its product', () => {
    expect(priceEntry({ quantityLines: [consumableLine] }).revenue.toFixed(2)).toBe('300.00');
  });

  test('multiplies before dividing by 60', () => {
    const timeLines = [buildTimeLineBetween('08:00', '10:05', { resourceId: 'staff' })];

    expect(priceEntry({ timeLines }, { staff: { costPerHour: '32.10' } }).cost.toFixed(2)).toBe('66.88');
  });

  test('does not round the lines', () => {
    const timeLine = buildTimeLineBetween('08:00', '08:15', { resourceId: 'staff' });

    const { cost } = priceEntry({ timeLines: [timeLine, timeLine] }, { staff: { costPerHour: '32.50' } });

    expect(cost.toFixed(2)).toBe('16.25');
  });

  test('prefers frozen rates to current ones', () => {
    const frozenRates = {
      billingRates: { task: '1', product: '4' },
      costRates: { staff: '0', machine: '2', product: '0' },
    };

    expect(formatAmounts(priceEntry({ ...completeAttributes, ...frozenRates }))).toMatchObject({
      revenue: '13.00',
      cost: '3.00',
    });
  });

  test('has no cost and no margin when a cost rate is hidden', () => {
    const totals = priceEntry(completeAttributes, { staff: { costPerHour: null } });

    expect(formatAmounts(totals)).toEqual({ revenue: '800.00', cost: null, margin: null });
  });

  test.each([
    ['an open timer', { ...staffLine, endAt: null }],
    ['a line whose staff record is missing', { ...staffLine, resourceId: 'unknown' }],
  ])('has no cost for %s', (_, timeLine) => {
    expect(priceEntry({ timeLines: [timeLine] }).cost.toFixed(2)).toBe('0.00');
  });

  test('does not depend on the order of the lines', () => {
    const linesArbitrary = fc.array(
      fc.oneof(
        timeLineArbitrary.map((timeLine) => ({ ...timeLine, resourceId: timeLine.kind })),
        fc.nat().map((grams) => ({ ...consumableLine, quantity: String(grams / 1000) })),
      ),
    );
    const permutationsArbitrary = linesArbitrary.chain((lines) =>
      fc.tuple(fc.constant(lines), fc.shuffledSubarray(lines, { minLength: lines.length })),
    );
    function priceLines(lines) {
      const timeLines = lines.filter((line) => line.kind !== 'consumable');
      const quantityLines = lines.filter((line) => line.kind === 'consumable');
      return priceEntry({ timeLines, quantityLines }, hourlyTask);
    }
    const property = fc.property(permutationsArbitrary, ([lines, shuffledLines]) => {
      expect(priceLines(shuffledLines)).toEqual(priceLines(lines));
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('calculatePriceLines', () => {
  const workEntry = buildSubmittedEntry(completeAttributes);
  const priceLines = calculatePriceLines(workEntry, getPricingLookups(buildPricedRecords(), workEntry));

  test('has one line per task, time line and consumable', () => {
    expect(priceLines.map(({ category, revenue, cost }) => [category, revenue.toFixed(), cost.toFixed()])).toEqual([
      ['task', '500', '0'],
      ['staff', '0', '30'],
      ['machine', '0', '37.5'],
      ['consumable', '300', '225'],
    ]);
  });

  test('sums to the totals of the entry', () => {
    expect(sumTotals(priceLines)).toEqual(priceEntry(completeAttributes));
  });
});

test('calculateTotals skips drafts', () => {
  const workEntries = ['draft', 'submitted', 'accepted'].map((status) => buildSubmittedEntry({ status, areaHa: '1' }));

  expect(calculateTotals(buildPricedRecords(), workEntries).revenue.toFixed(2)).toBe('100.00');
});

test('calculateCostsByCategory splits the cost', () => {
  const costs = calculateCostsByCategory(buildPricedRecords(), [buildSubmittedEntry(completeAttributes)]);

  expect(formatAmounts(costs)).toEqual({ staff: '30.00', machine: '37.50', consumable: '225.00' });
});

describe('sumTotals', () => {
  test('is exact for amounts that are not finite decimals', () => {
    const timeLines = [buildTimeLineBetween('08:00', '08:01', { resourceId: 'staff' })];
    const totals = priceEntry({ timeLines }, { staff: { costPerHour: '32.30' } });

    expect(sumTotals([totals, totals, totals]).cost.toFixed()).toBe('1.615');
  });

  test('has no cost when one of the totals has none', () => {
    const hiddenTotals = priceEntry(completeAttributes, { staff: { costPerHour: null } });

    expect(sumTotals([priceEntry(completeAttributes), hiddenTotals]).cost).toBeNull();
  });
});
