import { buildOrder, buildRecords, buildTaskTemplate, buildWorkEntry } from '@tests/support/factories';

import { calculateSeasonTotals } from './seasonTotals';

const SEASON_RANGE = { startDate: '2026-07-01', endDate: '2027-06-30' };

const taskTemplate = buildTaskTemplate({ pricePerUnit: '50' });
const order = buildOrder({ taskTemplateId: taskTemplate.id });
const records = buildRecords({ taskTemplates: [taskTemplate], orders: [order] });

function calculateForDates(dates, status = 'submitted') {
  const workEntries = dates.map((date) => buildWorkEntry({ orderId: order.id, areaHa: '2', date, status }));
  return calculateSeasonTotals(records, workEntries, SEASON_RANGE);
}

test('sums the revenue of each month, starting with the first month of the season', () => {
  const { months } = calculateForDates(['2026-07-01', '2026-07-31', '2027-01-09']);

  expect(months.map(({ revenue }) => revenue.toNumber())).toEqual([200, 0, 0, 0, 0, 0, 100, 0, 0, 0, 0, 0]);
});

test('continues the months into the next year', () => {
  expect(calculateForDates([]).months.map(({ monthNumber }) => monthNumber)).toEqual([
    7, 8, 9, 10, 11, 12, 1, 2, 3, 4, 5, 6,
  ]);
});

test('leaves out entries outside the season', () => {
  const { totals } = calculateForDates(['2026-06-30', '2027-06-30', '2027-07-01']);

  expect(totals.revenue.toFixed(2)).toBe('100.00');
});

test('leaves out drafts', () => {
  expect(calculateForDates(['2026-08-01'], 'draft').totals.revenue.toFixed(2)).toBe('0.00');
});
