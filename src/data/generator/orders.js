import { addCalendarDays, convertToCalendarDate } from '@domain/calendarDates';

import { createWorkEntryBuilder } from './workEntries';

/**
 * @typedef {object} OrderPlan An order in catalogue keys and in days relative to today.
 * @property {import('./farms').Farm} farm
 * @property {string} task
 * @property {string} [template] Defaults to task.
 * @property {string} status
 * @property {number | null} dayOffset Null leaves the order without a planned date.
 * @property {number} [firstFieldIndex]
 * @property {number} [fieldCount]
 * @property {{ en: string, de: string }} [notes]
 * @property {import('./workEntries').EntryPlan[]} [entries] Each works the order's field with the same index.
 */

function buildOrder({ buildRecord, language, now }, masterData, plan, fields) {
  const { farm, task, template = task, status, dayOffset, notes } = plan;
  return buildRecord({
    customerId: farm.customer.id,
    taskTemplateId: masterData.taskTemplates[template].id,
    fieldIds: fields.map((field) => field.id),
    plannedDate: dayOffset === null ? null : addCalendarDays(convertToCalendarDate(now), dayOffset),
    status,
    notes: notes?.[language] ?? null,
  });
}

/** Turns order plans into `{ orders, workEntries }`. Earlier plans get the earlier times of a day. */
export function buildOrders(context, masterData, orderPlans) {
  const buildWorkEntry = createWorkEntryBuilder(context, masterData);
  const orders = [];
  const workEntries = [];
  for (const plan of orderPlans) {
    const { farm, task, firstFieldIndex = 0, fieldCount = 1, entries = [] } = plan;
    const fields = farm.fields.slice(firstFieldIndex, firstFieldIndex + fieldCount);
    const order = buildOrder(context, masterData, plan, fields);
    orders.push(order);
    workEntries.push(...entries.map((entry, index) => buildWorkEntry(entry, { order, task, field: fields[index] })));
  }
  return { orders, workEntries };
}
