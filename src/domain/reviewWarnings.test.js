import { buildQuantityLine } from '@tests/support/factories';
import { diesel, longMeadow, millField } from '@tests/support/recordingWorkspace';
import {
  buildAcceptedEntry,
  buildBalerLine,
  buildStaffLine,
  buildReviewRecords,
  buildSubmittedEntry,
  mowing,
  mowingOrder,
} from '@tests/support/reviewWorkspace';

import { findReviewWarnings } from './reviewWarnings';

const BOTH_FIELD_IDS = [longMeadow.id, millField.id];

function findWarnings(attributes, { otherWorkEntries = [], ...overrides } = {}) {
  const workEntry = buildSubmittedEntry(attributes);
  const records = buildReviewRecords({ workEntries: [workEntry, ...otherWorkEntries], ...overrides });
  return findReviewWarnings(records, [workEntry]).get(workEntry.id);
}

test('flags an entry on an invoiced order', () => {
  expect(findWarnings({}, { orderStatus: 'invoiced' })).toEqual([{ type: 'invoicedOrder' }]);
});

test('flags an entry that was returned before', () => {
  expect(findWarnings({ reviewNote: 'Diesel is missing' })).toEqual([{ type: 'resubmitted' }]);
});

describe('area', () => {
  test('exactly 110 % raises no warning', () => {
    expect(findWarnings({ fieldIds: BOTH_FIELD_IDS, areaHa: '11' })).toEqual([]);
  });

  test('an entry over 110 % raises one warning, although its order is over too', () => {
    expect(findWarnings({ fieldIds: BOTH_FIELD_IDS, areaHa: '11.4' })).toMatchObject([
      { type: 'entryArea', percent: 14 },
    ]);
  });

  test('entries that are over 110 % only together raise the order warning', () => {
    const otherWorkEntries = [buildAcceptedEntry({ areaHa: '10' })];

    expect(findWarnings({ areaHa: '5' }, { otherWorkEntries })).toMatchObject([{ type: 'orderArea', percent: 50 }]);
  });

  test('a draft does not count towards the order', () => {
    expect(findWarnings({}, { otherWorkEntries: [buildSubmittedEntry({ status: 'draft', areaHa: '10' })] })).toEqual(
      [],
    );
  });

  test('a worked field that the order did not plan adds to its area', () => {
    const orders = [{ ...mowingOrder, fieldIds: [millField.id] }];

    expect(findWarnings({ fieldIds: BOTH_FIELD_IDS, areaHa: '10' }, { orders })).toEqual([]);
  });

  test('work without fields raises no warning', () => {
    expect(findWarnings({ areaHa: '500' }, { orders: [{ ...mowingOrder, fieldIds: [] }] })).toEqual([]);
  });
});

describe('time', () => {
  test('a driver and a machine that overlap the same entry raise one warning', () => {
    const timeLines = [buildStaffLine('08:00', '12:00'), buildBalerLine('08:00', '12:00')];
    const otherWorkEntry = buildAcceptedEntry({
      timeLines: [buildStaffLine('11:00', '13:00'), buildBalerLine('11:30', '13:00')],
    });

    expect(findWarnings({ timeLines }, { otherWorkEntries: [otherWorkEntry] })).toEqual([
      { type: 'overlap', minutes: 60, resourceNames: ['Driver 1', 'Round baler'], otherWorkEntry },
    ]);
  });

  test.each([
    ['18:00', '2026-07-15T06:01', ['overnightLine']],
    ['18:00', '2026-07-15T06:00', []],
    ['05:00', '2026-07-14T23:00', []],
  ])('a line from %s to %s raises %j', (startTime, localEnd, expectedTypes) => {
    const timeLines = [{ ...buildStaffLine(startTime, startTime), endAt: new Date(localEnd).toISOString() }];

    expect(findWarnings({ timeLines }).map(({ type }) => type)).toEqual(expectedTypes);
  });

  test('a line over 24 hours raises a warning', () => {
    const timeLines = [{ ...buildStaffLine('08:00', '09:00'), endAt: '2026-07-15T06:01:00Z' }];

    expect(findWarnings({ timeLines })).toEqual([{ type: 'longLine', resourceNames: ['Driver 1'] }]);
  });

  test.each([
    ['hour', '12:00', '10:00', ['staffTime']],
    ['hour', '11:00', '10:00', []],
    ['hour', '08:40', '08:15', []],
    ['hour', '12:00', '08:00', []],
    ['ha', '12:00', '10:00', []],
  ])(
    'unitBasis=%s with staff from 08:00 to %s and a machine to %s raises %j',
    (unitBasis, staffEnd, machineEnd, expectedTypes) => {
      const timeLines = [buildStaffLine('08:00', staffEnd), buildBalerLine('08:00', machineEnd)];

      const warnings = findWarnings({ timeLines }, { taskTemplates: [{ ...mowing, unitBasis }] });

      expect(warnings.map(({ type }) => type)).toEqual(expectedTypes);
    },
  );
});

describe('billing', () => {
  const unpricedTemplates = [{ ...mowing, pricePerUnit: '0' }];

  test.each(['ha', 'hour', 'piece', 'tonne'])('zero billed units of unitBasis=%s raise a warning', (unitBasis) => {
    expect(findWarnings({ areaHa: '0' }, { taskTemplates: [{ ...mowing, unitBasis }] })).toMatchObject([
      { type: 'zeroUnits' },
    ]);
  });

  test('a task template without a price raises a warning', () => {
    expect(findWarnings({}, { taskTemplates: unpricedTemplates })).toMatchObject([{ type: 'missingPrice' }]);
  });

  test('a frozen price counts as a price', () => {
    expect(findWarnings({ billingRates: { [mowing.id]: '50' } }, { taskTemplates: unpricedTemplates })).toEqual([]);
  });

  test.each([
    ['40.000', 'l', ['duplicateQuantity']],
    ['0.04', 'm3', ['duplicateQuantity']],
    ['41', 'l', []],
  ])('40 l and %s %s of one product raise %j', (quantity, unit, expectedTypes) => {
    const quantityLines = [
      buildQuantityLine({ productId: diesel.id, quantity: '40' }),
      buildQuantityLine({ productId: diesel.id, quantity, unit }),
    ];

    expect(findWarnings({ quantityLines }).map(({ type }) => type)).toEqual(expectedTypes);
  });
});
