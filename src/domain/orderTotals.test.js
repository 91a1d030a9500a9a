import Big from 'big.js';

import { longMeadow, millField } from '@tests/support/recordingWorkspace';
import {
  buildAcceptedEntry,
  buildReviewRecords,
  buildSubmittedEntry,
  mowingOrder,
} from '@tests/support/reviewWorkspace';

import {
  calculateInvoiceAmount,
  calculateMarginPercent,
  calculateOrderProgress,
  calculateOrderTotals,
} from './orderTotals';

const draft = buildSubmittedEntry({ status: 'draft', fieldIds: [longMeadow.id] });
const records = buildReviewRecords({
  workEntries: [draft, buildSubmittedEntry({ fieldIds: [millField.id] }), buildAcceptedEntry({ areaHa: '3' })],
});

describe('calculateOrderTotals', () => {
  test('sums the entries that are not drafts', () => {
    expect(calculateOrderTotals(records, mowingOrder).revenue.toFixed(2)).toBe('250.00');
  });

  test('returns null for an order with only drafts', () => {
    expect(calculateOrderTotals(buildReviewRecords({ workEntries: [draft] }), mowingOrder)).toBeNull();
  });
});

test('calculateInvoiceAmount sums only accepted entries', () => {
  expect(calculateInvoiceAmount(records, mowingOrder).toFixed(2)).toBe('150.00');
});

test.each([
  ['1284', '412.60', 32],
  ['246', '-18.40', -7],
  ['0', '-50', null],
])('calculateMarginPercent of revenue=%s and margin=%s is %s', (revenue, margin, expectedPercent) => {
  expect(calculateMarginPercent({ revenue: new Big(revenue), margin: new Big(margin) })).toBe(expectedPercent);
});

describe('calculateOrderProgress', () => {
  test('does not count the field of a draft as worked', () => {
    expect(calculateOrderProgress(records, mowingOrder).workedFieldIds).toEqual(new Set([millField.id]));
  });

  test('includes a worked field that the order did not plan', () => {
    const order = { ...mowingOrder, fieldIds: [longMeadow.id] };

    expect(calculateOrderProgress(records, order).fields).toEqual([longMeadow, millField]);
  });
});
