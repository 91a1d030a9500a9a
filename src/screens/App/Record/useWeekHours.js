import { useDeferredValue, useMemo } from 'react';

import { calculateWeekHours } from '@domain/workedHours';
import { useMembership } from '@hooks/useMembership';
import { useTable } from '@hooks/useRecords';

/** Returns the user's hours in a week. It scans every entry, so it follows a change after the urgent render. */
export function useWeekHours(weekStartDate) {
  const { staffId } = useMembership();
  const workEntries = useDeferredValue(useTable('workEntries'));

  return useMemo(
    () => calculateWeekHours(workEntries.values(), staffId, weekStartDate),
    [workEntries, staffId, weekStartDate],
  );
}
