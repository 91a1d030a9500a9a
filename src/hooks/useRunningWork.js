import { useShallow } from 'zustand/react/shallow';

import { listRunningWork } from '@domain/workEntryRules';

import { useMembership } from './useMembership';
import { useRecordsSelector } from './useRecords';

/** Returns the user's work entries that have a running or paused timer. */
export function useRunningWork() {
  const { userId } = useMembership();
  return useRecordsSelector(useShallow((records) => listRunningWork(records.workEntries, userId)));
}
