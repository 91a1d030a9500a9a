import { useMemo } from 'react';

import { useWorkspace } from '@context/WorkspaceContext';

/** Returns the repository that createRepository builds for the open workspace. */
export function useRepository(createRepository) {
  const { repositoryContext } = useWorkspace();
  return useMemo(() => createRepository(repositoryContext), [createRepository, repositoryContext]);
}
