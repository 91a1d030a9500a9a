import { useMemo } from 'react';

import { useWorkspace } from '@context/WorkspaceContext';
import { AppError } from '@domain/AppError';
import { createAccountApi } from '@services/api/accountApi';

async function rejectSampleRequest({ url }) {
  throw new AppError('common:connection.sample', `url=${url} is not available in sample mode`);
}

function createSyncingAccountApi({ apiClient, replica, syncEngine }) {
  const accountApi = createAccountApi(apiClient);

  /** The server can link only a staff record that it already has. */
  async function pushUnconfirmedStaff(staffId) {
    if (staffId && !replica.getConfirmedRecord('staff', staffId)) {
      await syncEngine.syncNow();
    }
  }

  return {
    ...accountApi,
    async createInvitation(invitation) {
      await pushUnconfirmedStaff(invitation.staffId);
      await accountApi.createInvitation(invitation);
    },
    async updateMember(membershipId, update) {
      await pushUnconfirmedStaff(update.staffId);
      await accountApi.updateMember(membershipId, update);
      await syncEngine.syncNow();
    },
    async removeMember(membershipId) {
      await accountApi.removeMember(membershipId);
      await syncEngine.syncNow();
    },
  };
}

/** Returns the account calls. A call that changes a membership resolves after the sync that pulls the change. */
export function useAccountApi() {
  const workspace = useWorkspace();

  return useMemo(
    () =>
      workspace.isSampleMode ? createAccountApi({ request: rejectSampleRequest }) : createSyncingAccountApi(workspace),
    [workspace],
  );
}
