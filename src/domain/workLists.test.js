import { buildRecords } from '@tests/support/factories';
import { buildRecordingWorkspace, buildWorkerEntry, order } from '@tests/support/recordingWorkspace';
import { buildTimeLineBetween } from '@tests/support/timeLineFactories';

import { listPlannedOrders, searchOrders, sortNewestFirst } from './workLists';

test('sortNewestFirst orders by date, then by first start', () => {
  const workEntries = [
    buildWorkerEntry({ id: 'morning', timeLines: [buildTimeLineBetween('08:00', '09:00')] }),
    buildWorkerEntry({ id: 'nextDay', date: '2026-07-15' }),
    buildWorkerEntry({ id: 'evening', timeLines: [buildTimeLineBetween('18:00', '19:00')] }),
  ];

  expect(sortNewestFirst(workEntries).map(({ id }) => id)).toEqual(['nextDay', 'evening', 'morning']);
});

test.each([
  ['an order in progress', { status: 'in_progress' }, 1],
  ['a done order', { status: 'done' }, 0],
  ['an order of another day', { plannedDate: '2026-07-15' }, 0],
  ['an order whose customer is missing', { customerId: 'unknown' }, 0],
])('listPlannedOrders of %s with %j has length %d', (_, attributes, expected) => {
  const records = buildRecords(
    buildRecordingWorkspace({ orders: [{ ...order, plannedDate: '2026-07-14', ...attributes }] }),
  );

  expect(listPlannedOrders(records, '2026-07-14')).toHaveLength(expected);
});

test.each(['birken', 'talstadt', 'baling', 'meadow'])('searchOrders finds an order by "%s"', (query) => {
  expect(searchOrders(buildRecords(buildRecordingWorkspace()), [order], query)).toEqual([order]);
});
