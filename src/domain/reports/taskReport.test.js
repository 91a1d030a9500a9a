import { buildOrder, buildTaskTemplate } from '@tests/support/factories';
import { customer, workerStaff } from '@tests/support/recordingWorkspace';
import {
  buildAcceptedEntry,
  buildStaffLine,
  buildReviewRecords,
  buildSubmittedEntry,
  mowing,
  mowingOrder,
} from '@tests/support/reviewWorkspace';

import { buildTaskReport } from './taskReport';

const JULY = { startDate: '2026-07-01', endDate: '2026-07-31' };
const timedEntry = buildAcceptedEntry({ timeLines: [buildStaffLine('08:00', '09:30')] });

function buildReport(overrides) {
  return buildTaskReport(buildReviewRecords(overrides), JULY);
}

function listRevenuesWithSecondTemplate(attributes) {
  const taskTemplate = buildTaskTemplate(attributes);
  const order = buildOrder({ customerId: customer.id, taskTemplateId: taskTemplate.id });
  const { rows } = buildReport({
    taskTemplates: [mowing, taskTemplate],
    orders: [mowingOrder, order],
    workEntries: [buildAcceptedEntry(), buildSubmittedEntry({ orderId: order.id })],
  });
  return rows.map((row) => `${row.taskTemplate.name} ${row.revenue}`);
}

test('totals revenue, cost and margin', () => {
  const { revenue, cost, margin } = buildReport({ workEntries: [timedEntry] });

  expect([revenue, cost, margin].map(String)).toEqual(['100', '30', '70']);
});

test('sorts task templates by falling revenue', () => {
  expect(listRevenuesWithSecondTemplate({ name: 'Sowing', pricePerUnit: '70' })).toEqual(['Sowing 140', 'Mowing 100']);
});

test('counts a phone-added copy with its parent', () => {
  expect(listRevenuesWithSecondTemplate({ name: 'Mowing verges', parentId: mowing.id })).toEqual(['Mowing 200']);
});

test.each([{ status: 'draft' }, { date: '2026-08-01' }])('leaves out an entry with %j', (attributes) => {
  expect(buildReport({ workEntries: [buildAcceptedEntry(attributes)] }).rows).toEqual([]);
});

test('has no margin while costs have not been pulled', () => {
  expect(buildReport({ staff: [{ ...workerStaff, costPerHour: null }], workEntries: [timedEntry] }).margin).toBeNull();
});
