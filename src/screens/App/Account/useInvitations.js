import { useEffect } from 'react';

import { useWorkspace } from '@context/WorkspaceContext';
import { useAccountApi } from '@hooks/useAccountApi';
import { useServerData } from '@hooks/useServerData';

/** The pending invitations, as useServerData returns them. They reload when a pull shows that someone has joined. */
export function useInvitations() {
  const { recordsStore } = useWorkspace();
  const result = useServerData(useAccountApi().listInvitations);
  const { reload } = result;

  useEffect(
    () =>
      recordsStore.subscribe((state, previousState) => {
        if (state.records.memberships.size > previousState.records.memberships.size) {
          reload();
        }
      }),
    [recordsStore, reload],
  );

  return result;
}
