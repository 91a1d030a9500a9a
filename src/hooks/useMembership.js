import { useWorkspace } from '@context/WorkspaceContext';
import { canViewCosts, isOwner } from '@domain/permissions';

import { useCompany, useRecordsSelector } from './useRecords';

export function useMembership() {
  return useRecordsSelector(useWorkspace().selectMembership);
}

export function useIsOwner() {
  return isOwner(useMembership());
}

export function useCanViewCosts() {
  return canViewCosts(useMembership(), useCompany());
}
