import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { TASKS } from './masterDataCatalogue';

/** The days after this one belong to the current order plans. */
const LAST_DAY_OFFSET = -7;
const INVOICED_DAY_OFFSET = -30;
const DAYS_PER_YEAR = 365;
const MAX_FIELD_COUNT = 2;
const AUTHORS = ['worker', 'worker', 'secondWorker', 'secondWorker', 'owner'];

/** What a dairy, an arable and a mixed farm order, most usual first. A farm with more fields orders more of them. */
const TASKS_BY_FARM_TYPE = [
  ['baling', 'slurry', 'silage', 'hedgeCutting', 'mowing', 'threshing', 'liming'],
  ['threshing', 'sowing', 'ploughing', 'transport', 'liming', 'slurry', 'hedgeCutting'],
  ['mowing', 'mulching', 'ploughing', 'hedgeCutting', 'silage', 'transport', 'sowing'],
];

/** Returns the offset from now of the latest past occurrence of a random day in the task's months. */
function pickDayOffset({ now, random }, task) {
  const date = new Date(now.getFullYear(), random.pickItem(TASKS[task].months) - 1, random.getInteger(3, 22));
  let dayOffset = differenceInCalendarDays(date, now);
  while (dayOffset > LAST_DAY_OFFSET) {
    dayOffset -= DAYS_PER_YEAR;
  }
  return dayOffset;
}

function generateOrderPlan(context, farm, task) {
  const { random } = context;
  const dayOffset = pickDayOffset(context, task);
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
  return farms
    .filter((farm) => farm.fields.length > 0)
    .flatMap((farm, index) => {
      const tasks = TASKS_BY_FARM_TYPE[index % TASKS_BY_FARM_TYPE.length].slice(0, farm.fields.length + 1);
      return tasks.map((task) => generateOrderPlan(context, farm, task));
    });
}
