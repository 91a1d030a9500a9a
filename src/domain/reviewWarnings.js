import Big from 'big.js';

import { listCharges } from './charges';
import { findByIds, groupBy } from './collections';
import { calculateOrderProgress } from './orderTotals';
import { getPricingLookups } from './pricing';
import { convertQuantity } from './quantities';
import { findResource, isLongerThanDay, isLongOvernight, sumDistinctMinutes } from './timeLines';
import { findOverlaps } from './timeOverlaps';
import { getAreaExcessPercent, sumAreas } from './workedArea';

// Travel and set-up make staff time somewhat longer than machine time, so both thresholds must be passed.
const STAFF_TIME_RATIO = 1.5;
const STAFF_TIME_EXCESS_MINUTES = 30;

function findAreaWarnings(type, areaHa, fields) {
  const percent = getAreaExcessPercent(areaHa, fields);
  return percent === null ? [] : [{ type, areaHa, percent, fieldsAreaHa: sumAreas(fields), fieldCount: fields.length }];
}

function findEntryAndOrderAreaWarnings(records, workEntry, order) {
  const entryWarnings = findAreaWarnings('entryArea', workEntry.areaHa, findByIds(records.fields, workEntry.fieldIds));
  const { fields, workedAreaHa } = calculateOrderProgress(records, order);
  const isAlreadyReported = entryWarnings.length > 0 && workedAreaHa.eq(workEntry.areaHa);
  if (isAlreadyReported || new Big(workEntry.areaHa).eq(0)) {
    return entryWarnings;
  }
  return [...entryWarnings, ...findAreaWarnings('orderArea', workedAreaHa, fields)];
}

function listResourceNames(records, timeLines) {
  return [...new Set(timeLines.map((timeLine) => findResource(records, timeLine)?.name))].filter(Boolean);
}

/** Returns one warning per other work entry, because the staff and the machines usually overlap together. */
function buildOverlapWarnings(records, overlaps) {
  return [...groupBy(overlaps, (overlap) => overlap.otherWorkEntry)].map(([otherWorkEntry, group]) => ({
    type: 'overlap',
    otherWorkEntry,
    resourceNames: listResourceNames(
      records,
      group.map((overlap) => overlap.timeLine),
    ),
    minutes: Math.max(...group.map((overlap) => overlap.minutes)),
  }));
}

function findLongLineWarnings(records, { timeLines }) {
  const type = timeLines.some(isLongerThanDay) ? 'longLine' : 'overnightLine';
  const longLines = timeLines.filter(type === 'longLine' ? isLongerThanDay : isLongOvernight);
  return longLines.length === 0 ? [] : [{ type, resourceNames: listResourceNames(records, longLines) }];
}

function findTaskChargeWarnings(workEntry, lookups) {
  const [{ quantity, billingRate, record: taskTemplate }] = listCharges(workEntry, lookups);
  return [
    ...(new Big(quantity).eq(0) ? [{ type: 'zeroUnits', taskTemplate }] : []),
    ...(new Big(billingRate).eq(0) ? [{ type: 'missingPrice', taskTemplate }] : []),
  ];
}

function findDuplicateQuantityWarnings({ products }, { quantityLines }) {
  const groups = groupBy(
    quantityLines.filter((line) => products.has(line.productId)),
    (line) => `${line.productId} ${convertQuantity(line, products.get(line.productId).unit)}`,
  );
  return [...groups.values()]
    .filter((lines) => lines.length > 1)
    .map(([line]) => ({ type: 'duplicateQuantity', quantityLine: line, product: products.get(line.productId) }));
}

/** An hourly task bills its machine time, so a machine timer that was started late loses revenue. */
function findStaffTimeWarnings({ timeLines }, { unitBasis }) {
  if (unitBasis !== 'hour') {
    return [];
  }
  const staffMinutes = sumDistinctMinutes(timeLines.filter((timeLine) => timeLine.kind === 'staff'));
  const machineMinutes = sumDistinctMinutes(timeLines.filter((timeLine) => timeLine.kind === 'machine'));
  const thresholdMinutes = Math.max(machineMinutes * STAFF_TIME_RATIO, machineMinutes + STAFF_TIME_EXCESS_MINUTES);
  return machineMinutes > 0 && staffMinutes > thresholdMinutes
    ? [{ type: 'staffTime', staffMinutes, machineMinutes }]
    : [];
}

function listWarnings(records, workEntry, overlaps) {
  const order = records.orders.get(workEntry.orderId);
  const lookups = getPricingLookups(records, workEntry);
  return [
    ...(order.status === 'invoiced' ? [{ type: 'invoicedOrder' }] : []),
    ...(workEntry.reviewNote ? [{ type: 'resubmitted' }] : []),
    ...findEntryAndOrderAreaWarnings(records, workEntry, order),
    ...buildOverlapWarnings(records, overlaps),
    ...findLongLineWarnings(records, workEntry),
    ...findTaskChargeWarnings(workEntry, lookups),
    ...findDuplicateQuantityWarnings(records, workEntry),
    ...findStaffTimeWarnings(workEntry, lookups.taskTemplate),
  ];
}

/**
 * Returns a Map from the id of each of workEntries to its warnings, `{ type, ...details }`. Their orders and task
 * templates must be in records. One call scans the workspace once, so pass a whole list.
 */
export function findReviewWarnings(records, workEntries) {
  const overlaps = findOverlaps(workEntries, records.workEntries.values());
  const overlapsByWorkEntryId = groupBy(overlaps, (overlap) => overlap.workEntry.id);
  return new Map(
    workEntries.map((workEntry) => [
      workEntry.id,
      listWarnings(records, workEntry, overlapsByWorkEntryId.get(workEntry.id) ?? []),
    ]),
  );
}
