import { useMemo } from 'react';

import { calculateWeekHours } from '@domain/workedHours';
import { useMembership } from '@hooks/useMembership';

import { useTimeSnapshot } from './useTimeSnapshot';

/** Returns the user's hours in a week. */
export function useWeekHours(weekStartDate) {
  const { staffId } = useMembership();
  const workEntries = useTimeSnapshot();

  return useMemo(
    () => calculateWeekHours(workEntries.values(), staffId, weekStartDate),
    [workEntries, staffId, weekStartDate],
  );
}
