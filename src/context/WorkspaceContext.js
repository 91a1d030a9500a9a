import { createContext, use } from 'react';

export const WorkspaceContext = createContext(null);

/** @returns {import('@stores/workspace').Workspace | null} The open workspace; null before sign-in. */
export function useWorkspace() {
  return use(WorkspaceContext);
}
