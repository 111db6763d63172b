import {createContext, useContext} from 'react';

export const WorkspaceContext = createContext(null);

/**
 * Returns `{account, workspaceId, membership, business, timezone, today, hasPermission(name)}`.
 * `account` is the response of GET /me. `membership` and `business` are undefined for a parent.
 */
export function useWorkspace() {
  return useContext(WorkspaceContext);
}
