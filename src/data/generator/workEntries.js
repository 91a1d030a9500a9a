import { addMinutes } from 'date-fns/addMinutes';

import { convertToCalendarDate } from '@domain/calendarDates';
import { indexById } from '@domain/collections';
import { freezeRates } from '@domain/frozenRates';

import { TASKS } from './masterDataCatalogue';
import { createResourceSchedule } from './resourceSchedule';

/**
 * @typedef {object} EntryPlan
 * @property {'owner' | 'worker' | 'secondWorker'} author
 * @property {string} status
 * @property {number} dayOffset
 * @property {number} [areaRatio] The recorded area divided by the field's.
 * @property {number} [machineTimeRatio] The machines' time divided by the staff's.
 * @property {{ en: string, de: string }} [notes]
 * @property {{ en: string, de: string }} [reviewNote]
 */

const SETUP_MINUTES = 15;
const PAUSE_THRESHOLD_MINUTES = 240;
const PAUSE_MINUTES = 30;

export function buildTimeLine({ createId }, { kind, resource, startAt, durationMinutes }) {
  return {
    id: createId(),
    kind,
    resourceId: resource.id,
    startAt: startAt.toISOString(),
    endAt: addMinutes(startAt, durationMinutes).toISOString(),
    pauseMinutes: durationMinutes > PAUSE_THRESHOLD_MINUTES ? PAUSE_MINUTES : 0,
    pausedAt: null,
    pauseRemainderSeconds: 0,
  };
}

export function buildQuantityLine({ createId, random }, { id, kind, unit }, expectedQuantity) {
  const quantity = (expectedQuantity * random.getFloat(0.85, 1.15)).toFixed(unit === 't' ? 1 : 0);
  return { id: createId(), kind, productId: id, quantity, unit };
}

/** Returns a function that gives an accepted work entry of a task template its frozen rates. */
export function createRateFreezer(masterData) {
  const lookups = {
    staffById: indexById(Object.values(masterData.staff)),
    machinesById: indexById(Object.values(masterData.machines)),
    productsById: indexById(Object.values(masterData.products)),
  };
  return (workEntry, taskTemplate) =>
    workEntry.status === 'accepted'
      ? { ...workEntry, ...freezeRates(workEntry, { ...lookups, taskTemplate }) }
      : { ...workEntry, billingRates: null, costRates: null };
}

/** Returns a function from an EntryPlan to a work entry. No two of its entries overlap in a person or machine. */
export function createWorkEntryBuilder(context, masterData) {
  const { buildRecord, language, random } = context;
  const reserveTimeSlot = createResourceSchedule(context);
  const addFrozenRates = createRateFreezer(masterData);

  function buildTimeLines({ author, dayOffset, machineTimeRatio = 1 }, task, field) {
    const { assistant, haPerHour, machines: machineKeys } = TASKS[task];
    const staff = [author, assistant].filter(Boolean).map((key) => masterData.staff[key]);
    const machines = machineKeys.map((key) => masterData.machines[key]);
    const staffMinutes = SETUP_MINUTES + Math.round((field.areaHa / haPerHour) * 60 * random.getFloat(0.85, 1.15));
    const machineMinutes = Math.round(staffMinutes * machineTimeRatio);
    const startAt = reserveTimeSlot([...staff, ...machines], dayOffset, staffMinutes);
    const buildLines = (kind, resources, durationMinutes) =>
      resources.map((resource) => buildTimeLine(context, { kind, resource, startAt, durationMinutes }));
    return [...buildLines('staff', staff, staffMinutes), ...buildLines('machine', machines, machineMinutes)];
  }

  return function buildWorkEntry(plan, { order, task, field }) {
    const { author, status, areaRatio = 1, notes, reviewNote } = plan;
    const areaHa = field.areaHa * areaRatio;
    const timeLines = buildTimeLines(plan, task, field);
    const workEntry = buildRecord({
      orderId: order.id,
      createdBy: masterData.memberships[author].userId,
      fieldIds: [field.id],
      areaHa: areaHa.toFixed(2),
      date: convertToCalendarDate(timeLines[0].startAt),
      status,
      notes: notes?.[language] ?? null,
      photoIds: [],
      reviewNote: reviewNote?.[language] ?? null,
      timeLines,
      quantityLines: Object.entries(TASKS[task].quantitiesPerHa).map(([key, quantityPerHa]) =>
        buildQuantityLine(context, masterData.products[key], quantityPerHa * areaHa),
      ),
      updatedAt: timeLines[0].endAt,
    });
    return addFrozenRates(workEntry, masterData.taskTemplates[task]);
  };
}
