import { buildQuantityLine, buildRecords, buildTimeLine } from '@tests/support/factories';
import { buildRecordingWorkspace, buildWorkerEntry, diesel } from '@tests/support/recordingWorkspace';

import { listQuantityRows, listStartableResources, listTimeRows } from './prefilledLines';

const records = buildRecords(buildRecordingWorkspace());
const machineLine = buildTimeLine({ kind: 'machine', resourceId: 'tractor' });

test('listStartableResources prefers the resources that already have time to the default ones', () => {
  expect(listStartableResources(records, buildWorkerEntry({ timeLines: [machineLine, machineLine] }))).toEqual([
    { kind: 'machine', resourceId: 'tractor' },
  ]);
});

describe('listTimeRows', () => {
  test('lists staff before machines, each resource once', () => {
    const prefilledResources = [machineLine, { kind: 'staff', resourceId: 'driver' }];

    expect(listTimeRows(buildWorkerEntry({ timeLines: [machineLine] }), prefilledResources, 'full')).toEqual([
      { kind: 'staff', resourceId: 'driver', timeLines: [] },
      { kind: 'machine', resourceId: 'tractor', timeLines: [machineLine] },
    ]);
  });

  test('shows only the open line of a machine at level basic', () => {
    const openLine = { ...machineLine, endAt: null };

    const rows = listTimeRows(buildWorkerEntry({ timeLines: [machineLine, openLine] }), [], 'basic');

    expect(rows).toMatchObject([{ timeLines: [openLine] }]);
  });
});

describe('listQuantityRows', () => {
  test('has an empty line for an unused default product', () => {
    expect(listQuantityRows(records, buildWorkerEntry(), 'consumable')).toMatchObject([
      { productId: diesel.id, quantity: '0', unit: 'l' },
    ]);
  });

  test('keeps a default product first once it has a line', () => {
    const [otherLine, dieselLine] = [buildQuantityLine(), buildQuantityLine({ productId: diesel.id })];
    const workEntry = buildWorkerEntry({ quantityLines: [otherLine, dieselLine] });

    expect(listQuantityRows(records, workEntry, 'consumable')).toEqual([dieselLine, otherLine]);
  });
});
