import { useDeferredValue } from 'react';

import { getTimeSnapshot } from '@domain/timeSnapshot';
import { useTable } from '@hooks/useRecords';

/** Returns the work entries for a scan of all time lines. It is deferred, so a timer button does not wait for the scan. */
export function useTimeSnapshot() {
  return getTimeSnapshot(useDeferredValue(useTable('workEntries')));
}
