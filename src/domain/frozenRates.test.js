import {
  buildProduct,
  buildQuantityLine,
  buildStaff,
  buildTaskTemplate,
  buildTimeLine,
  buildWorkEntry,
} from '@tests/support/factories';

import { indexById } from './collections';
import { freezeRates, hasOutdatedRates } from './frozenRates';
import { calculateWorkEntryTotals } from './pricing';

const workEntry = buildWorkEntry({
  timeLines: [buildTimeLine({ resourceId: 'staff' })],
  quantityLines: [buildQuantityLine({ productId: 'product' })],
});

function buildLookups(pricePerUnit) {
  return {
    taskTemplate: buildTaskTemplate({ id: 'task', pricePerUnit }),
    staffById: indexById([buildStaff({ id: 'staff', costPerHour: '20', billPerHour: '30' })]),
    machinesById: new Map(),
    productsById: indexById([buildProduct({ id: 'product', purchasePrice: '1.4', salePrice: '1.75' })]),
  };
}

describe('freezeRates', () => {
  test('stores the rate of every record that prices the entry', () => {
    expect(freezeRates(workEntry, buildLookups('50'))).toEqual({
      billingRates: { task: '50', staff: '30', product: '1.75' },
      costRates: { staff: '20', product: '1.4' },
    });
  });

  test('keeps frozen rates and adds the missing ones', () => {
    const reopenedEntry = { ...workEntry, billingRates: { task: '45' }, costRates: {} };

    expect(freezeRates(reopenedEntry, buildLookups('50')).billingRates).toMatchObject({ task: '45', staff: '30' });
  });

  test('makes a price rise apply to new work only', () => {
    const newEntry = buildWorkEntry({ areaHa: '10' });
    const acceptedEntry = { ...newEntry, ...freezeRates(newEntry, buildLookups('50')) };

    const totalsList = [acceptedEntry, newEntry].map((entry) => calculateWorkEntryTotals(entry, buildLookups('55')));

    expect(totalsList.map(({ revenue }) => revenue.toFixed(2))).toEqual(['500.00', '550.00']);
  });
});

test.each([
  [{ task: '45' }, true],
  [{ task: '50.0000' }, false],
  [{ removedMachine: '45' }, false],
  [null, false],
])('hasOutdatedRates with billingRates %j at a price of 50 is %s', (billingRates, expected) => {
  expect(hasOutdatedRates({ ...workEntry, billingRates }, buildLookups('50'))).toBe(expected);
});
