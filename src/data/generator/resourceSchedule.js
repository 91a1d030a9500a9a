const DAY_START_MINUTE = 6 * 60 + 30;
const DAY_END_MINUTE = 22 * 60;

/**
 * Returns a function that reserves durationMinutes for staff and machines, after their other work of that day, and
 * returns the local start time. If the day is full, it takes the nearest earlier day, so it never reaches the future.
 */
export function createResourceSchedule({ now, random }) {
  const endMinuteByResourceDay = new Map();

  return function reserveTimeSlot(resources, dayOffset, durationMinutes) {
    const keys = resources.map((resource) => `${resource.id}/${dayOffset}`);
    const availableMinute = Math.max(...keys.map((key) => endMinuteByResourceDay.get(key) ?? DAY_START_MINUTE));
    const startMinute = availableMinute + random.getInteger(15, 75);
    const endMinute = startMinute + durationMinutes;
    if (endMinute > DAY_END_MINUTE && availableMinute > DAY_START_MINUTE) {
      return reserveTimeSlot(resources, dayOffset - 1, durationMinutes);
    }
    keys.forEach((key) => endMinuteByResourceDay.set(key, endMinute));
    return new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, 0, startMinute);
  };
}
