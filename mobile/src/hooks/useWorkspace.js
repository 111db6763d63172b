import {createContext, useContext} from 'react';

export const WorkspaceContext = createContext(null);

/**
 * Returns `{account, membership, business, today, hasPermission(name)}`. `account` is the response
 * of GET /me. `membership` and `business` are undefined outside a business.
 */
export function useWorkspace() {
  return useContext(WorkspaceContext);
}
