import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { TASKS } from './masterDataCatalogue';

/** The days after this one belong to the current order plans. */
const LAST_DAY_OFFSET = -7;
const INVOICED_DAY_OFFSET = -30;
const DAYS_PER_YEAR = 365;
const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);
const MAX_FIELD_COUNT = 2;
const AUTHORS = ['worker', 'worker', 'secondWorker', 'secondWorker', 'owner'];

/** What each type of farm orders, most usual first. */
const TASKS_BY_FARM_TYPE = {
  dairy: ['baling', 'slurry', 'silage', 'mowing', 'hedgeCutting', 'mulching', 'liming'],
  arable: ['threshing', 'sowing', 'ploughing', 'transport', 'liming', 'slurry', 'mowing'],
  mixed: ['mowing', 'mulching', 'ploughing', 'hedgeCutting', 'silage', 'transport', 'sowing'],
};

/** Returns the offset from now of the latest past occurrence of a random day of month. */
function pickDayOffset({ now, random }, month) {
  const date = new Date(now.getFullYear(), month - 1, random.getInteger(3, 22));
  let dayOffset = differenceInCalendarDays(date, now);
  while (dayOffset > LAST_DAY_OFFSET) {
    dayOffset -= DAYS_PER_YEAR;
  }
  return dayOffset;
}

/** Returns `{ task, month }` pairs: one a month for a regular customer, and one per field for any other. */
function pickTasks(random, { farmType, isRegular, fields }) {
  const tasks = TASKS_BY_FARM_TYPE[farmType];
  if (!isRegular) {
    return tasks.slice(0, fields.length).map((task) => ({ task, month: random.pickItem(TASKS[task].months) }));
  }
  return MONTHS.map((month) => ({
    task: random.pickItem(tasks.filter((task) => TASKS[task].months.includes(month))),
    month,
  }));
}

function generateOrderPlan(context, farm, { task, month }) {
  const { random } = context;
  const dayOffset = pickDayOffset(context, month);
  const fieldCount = random.getInteger(1, Math.min(MAX_FIELD_COUNT, farm.fields.length));
  const author = random.pickItem(AUTHORS);
  return {
    farm,
    task,
    status: dayOffset <= INVOICED_DAY_OFFSET || farm.customer.archived ? 'invoiced' : 'done',
    dayOffset,
    firstFieldIndex: random.getInteger(0, farm.fields.length - fieldCount),
    fieldCount,
    entries: Array.from({ length: fieldCount }, (_, index) => ({
      author,
      status: 'accepted',
      dayOffset: dayOffset + index,
    })),
  };
}

/**
 * Returns twelve months of finished orders, each in a month that suits its task.
 *
 * @returns {import('./orders').OrderPlan[]}
 */
export function generatePastOrderPlans(context, farms) {
  return farms.flatMap((farm) =>
    pickTasks(context.random, farm).map((taskAndMonth) => generateOrderPlan(context, farm, taskAndMonth)),
  );
}
