import { useMemo } from 'react';

import { listDrafts } from '@domain/workEntryRules';
import { listCountedWorkEntries, sortNewestFirst } from '@domain/workLists';
import { useMembership } from '@hooks/useMembership';
import { useTable } from '@hooks/useRecords';

/** Returns the user's `drafts` and `countedEntries`, each newest first. */
export function useOwnWorkEntries() {
  const { userId } = useMembership();
  const workEntries = useTable('workEntries');

  return useMemo(
    () => ({
      drafts: sortNewestFirst(listDrafts(workEntries, userId)),
      countedEntries: listCountedWorkEntries(workEntries, userId),
    }),
    [workEntries, userId],
  );
}
