import { findBoundaryError } from '@domain/boundaries';
import { getSeasonRange, isDateInRange, convertToCalendarDate } from '@domain/calendarDates';
import { CUSTOMER_STATUSES, getCustomerStatusById } from '@domain/customerStatus';
import { findFieldsWithinRadius } from '@domain/fieldIndex';
import { convertToPosition, findFieldAtPosition } from '@domain/geometry';
import { calculateTotals } from '@domain/pricing';
import { findOverlaps } from '@domain/timeOverlaps';
import { hasOpenTimer } from '@domain/timers';
import { buildRecords } from '@tests/support/factories';

import { SAMPLE_POSITION } from './samplePosition';
import { generateSampleWorkspace } from './sampleWorkspace';

const NOW = new Date(2026, 6, 14, 10, 0);
const { records, membership } = generateSampleWorkspace({ now: NOW, language: 'en' });

function getStatuses(recordArray) {
  return new Set(recordArray.map((record) => record.status));
}

test('is equal for equal arguments', () => {
  expect(generateSampleWorkspace({ now: NOW, language: 'en' }).records).toEqual(records);
});

test('has 35 customers and 120 fields', () => {
  expect([records.customers.length, records.fields.length]).toEqual([35, 120]);
});

test('gives every record its own id', () => {
  const ids = Object.values(records).flatMap((recordArray) => recordArray.map((record) => record.id));

  expect(new Set(ids).size).toBe(ids.length);
});

test('names the master data and fields in the given language', () => {
  const { taskTemplates, machines, fields } = generateSampleWorkspace({ now: NOW, language: 'de' }).records;

  expect([taskTemplates[0].name, machines[0].name, fields[0].name]).toEqual([
    'Mähen',
    'Schlepper 130 PS',
    'Lange Wiese',
  ]);
});

test('uses only phone numbers and email domains reserved for fiction', () => {
  for (const { phone, email } of records.customers) {
    expect(`${phone} ${email}`).toMatch(/^\+49 171 3920 0\d\d (null|\S+\.example)$/);
  }
});

test('has only valid boundaries', () => {
  expect(records.fields.filter((field) => findBoundaryError(field.boundary))).toEqual([]);
});

test('has no field with a vertex in or on another field', () => {
  const { fields } = buildRecords(records);
  const positions = records.fields.flatMap((field) => field.boundary.coordinates[0].map(convertToPosition));

  expect(positions.filter((position) => findFieldsWithinRadius(fields, position, 1).length > 1)).toEqual([]);
});

test('puts SAMPLE_POSITION in a field with an open order planned today', () => {
  const field = findFieldAtPosition(records.fields, SAMPLE_POSITION);

  expect(records.orders.filter((order) => order.fieldIds.includes(field.id))).toContainEqual(
    expect.objectContaining({ status: 'open', plannedDate: '2026-07-14' }),
  );
});

test('gives the evaluator a draft and a returned entry', () => {
  const drafts = records.workEntries.filter((workEntry) => workEntry.status === 'draft');

  expect(drafts).toMatchObject([
    { createdBy: membership.userId, reviewNote: null },
    { createdBy: membership.userId, reviewNote: expect.any(String) },
  ]);
});

test('has no open timer', () => {
  expect(records.workEntries.filter(hasOpenTimer)).toEqual([]);
});

test('freezes the rates of exactly the accepted entries', () => {
  const frozenEntries = records.workEntries.filter((workEntry) => workEntry.billingRates && workEntry.costRates);

  expect(frozenEntries).toEqual(records.workEntries.filter((workEntry) => workEntry.status === 'accepted'));
});

test('has an overall margin near 25 %', () => {
  const { revenue, margin } = calculateTotals(buildRecords(records), records.workEntries);

  expect(margin.div(revenue).toNumber()).toBeCloseTo(0.25, 1);
});

describe.each([new Date(2027, 0, 1, 0, 5), new Date(2026, 2, 30, 6, 0), new Date(2026, 6, 1, 23, 55)])(
  'generated at %s',
  (now) => {
    const { companies, customers, orders, workEntries } = generateSampleWorkspace({ now, language: 'en' }).records;

    test('has orders in every status', () => {
      expect(getStatuses(orders)).toEqual(new Set(['open', 'in_progress', 'done', 'invoiced']));
    });

    test('has entries in every status', () => {
      expect(getStatuses(workEntries)).toEqual(new Set(['draft', 'submitted', 'accepted']));
    });

    test('has customers in every status', () => {
      const tables = buildRecords({ customers, orders });
      const statuses = getCustomerStatusById(tables.customers, tables.orders).values();

      expect(new Set(statuses)).toEqual(new Set(CUSTOMER_STATUSES));
    });

    test('records no work in the future', () => {
      const futureEntries = workEntries.filter(
        ({ date, timeLines }) =>
          date > convertToCalendarDate(now) || timeLines.some(({ endAt }) => new Date(endAt) > now),
      );

      expect(futureEntries).toEqual([]);
    });

    test('has no overlapping time of one person or machine', () => {
      expect(findOverlaps(workEntries, workEntries)).toEqual([]);
    });

    test('has entries in the current season', () => {
      const seasonRange = getSeasonRange(now, companies[0].seasonStartMonth);

      expect(workEntries.filter(({ date }) => isDateInRange(date, seasonRange)).length).toBeGreaterThan(50);
    });
  },
);
