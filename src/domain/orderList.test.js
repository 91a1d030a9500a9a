import { buildCustomer, buildOrder } from '@tests/support/factories';
import { customer } from '@tests/support/recordingWorkspace';
import { buildReviewRecords, mowing, mowingOrder } from '@tests/support/reviewWorkspace';

import { buildOrderSections, countOrdersByStatus, selectMoveTargets, selectOrders } from './orderList';

const TODAY = '2026-07-14';

describe('selectOrders', () => {
  test('filters by customerId', () => {
    const otherCustomer = buildCustomer();
    const otherOrder = buildOrder({ customerId: otherCustomer.id, taskTemplateId: mowing.id });
    const records = buildReviewRecords({ customers: [customer, otherCustomer], orders: [mowingOrder, otherOrder] });

    expect(selectOrders(records, otherCustomer.id)).toEqual([otherOrder]);
  });

  test.each(['customers', 'taskTemplates'])('skips an order whose parent in %s has not arrived', (table) => {
    expect(selectOrders(buildReviewRecords({ [table]: [] }), null)).toEqual([]);
  });
});

describe('selectMoveTargets', () => {
  test('lists the orders of the same customer first', () => {
    const otherCustomer = buildCustomer();
    const otherOrder = buildOrder({ customerId: otherCustomer.id, taskTemplateId: mowing.id, plannedDate: TODAY });
    const siblingOrder = buildOrder({ customerId: customer.id, taskTemplateId: mowing.id });
    const records = buildReviewRecords({
      customers: [customer, otherCustomer],
      orders: [mowingOrder, otherOrder, siblingOrder],
    });

    expect(selectMoveTargets(records, mowingOrder)).toEqual([siblingOrder, otherOrder]);
  });

  test('leaves out an invoiced order', () => {
    expect(selectMoveTargets(buildReviewRecords({ orderStatus: 'invoiced' }), buildOrder())).toEqual([]);
  });
});

test('countOrdersByStatus includes statuses without an order', () => {
  const orders = ['open', 'open', 'done'].map((status) => buildOrder({ status }));

  expect(countOrdersByStatus(orders)).toEqual({ open: 2, in_progress: 0, done: 1, invoiced: 0 });
});

describe('buildOrderSections', () => {
  function sortPlannedDates(status, plannedDates) {
    const [section] = buildOrderSections(
      plannedDates.map((plannedDate) => buildOrder({ status, plannedDate })),
      TODAY,
    );
    return section.orders.map((order) => order.plannedDate);
  }

  test.each([
    ['open', TODAY, 'today'],
    ['done', TODAY, 'today'],
    ['in_progress', '2026-07-13', 'overdue'],
    ['open', '2026-07-15', 'upcoming'],
    ['open', null, 'unplanned'],
    ['done', '2026-07-13', 'finished'],
    ['invoiced', null, 'finished'],
  ])('puts status=%s with plannedDate=%s in section %s', (status, plannedDate, expectedKey) => {
    const order = buildOrder({ status, plannedDate });

    expect(buildOrderSections([order], TODAY)).toEqual([{ key: expectedKey, orders: [order] }]);
  });

  test('sorts upcoming orders by ascending date', () => {
    expect(sortPlannedDates('open', ['2026-08-02', '2026-07-20'])).toEqual(['2026-07-20', '2026-08-02']);
  });

  test('sorts finished orders by descending date, with undated ones last', () => {
    expect(sortPlannedDates('done', [null, '2026-05-02', '2026-07-01'])).toEqual(['2026-07-01', '2026-05-02', null]);
  });
});
