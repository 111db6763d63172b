import {DEFAULT_TIMEZONE} from '@otterlane/domain/dates';
import {hasPermission} from '@otterlane/domain/permissions';
import {useQuery} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';

import {LaunchScreen} from '../screens/auth/LaunchScreen';
import {ACCOUNT_QUERY} from '../src/api/account';
import {useToday} from '../src/hooks/useToday';
import {WorkspaceContext} from '../src/hooks/useWorkspace';
import {
  PARENT_WORKSPACE_ID,
  selectWorkspace,
  usePreferencesStore,
} from '../src/stores/preferencesStore';

function resolveWorkspaceId({memberships, children}, preferredId) {
  const isMember = memberships.some(membership => membership.businessId === preferredId);
  if (isMember || preferredId === PARENT_WORKSPACE_ID) {
    return preferredId;
  }
  const activeMembership = memberships.find(membership => membership.status === 'ACTIVE');
  const parentWorkspaceId = children.length > 0 ? PARENT_WORKSPACE_ID : undefined;
  return activeMembership?.businessId ?? parentWorkspaceId ?? memberships[0]?.businessId ?? null;
}

function LoadedWorkspaceProvider({account, children}) {
  const preferredId = usePreferencesStore(state => state.workspaceId);
  const workspaceId = resolveWorkspaceId(account, preferredId);
  const membership = account.memberships.find(({businessId}) => businessId === workspaceId);
  const timezone = (membership?.business ?? account.children[0])?.timezone ?? DEFAULT_TIMEZONE;
  const today = useToday(timezone);

  // Stores the first default, so that a later membership does not move the user elsewhere.
  useEffect(() => {
    if (preferredId === null) {
      selectWorkspace(workspaceId);
    }
  }, [preferredId, workspaceId]);

  const workspace = useMemo(
    () => ({
      account,
      workspaceId,
      membership,
      business: membership?.business,
      timezone,
      today,
      hasPermission: permission => hasPermission(membership, permission),
    }),
    [account, workspaceId, membership, timezone, today],
  );
  return <WorkspaceContext value={workspace}>{children}</WorkspaceContext>;
}

export function WorkspaceProvider({children}) {
  const accountQuery = useQuery(ACCOUNT_QUERY);
  return accountQuery.data ? (
    <LoadedWorkspaceProvider account={accountQuery.data}>{children}</LoadedWorkspaceProvider>
  ) : (
    <LaunchScreen query={accountQuery} />
  );
}
