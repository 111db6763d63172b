import {useState} from 'react';

import {queryClient} from '../api/queryClient';
import {getSessionsQuery} from '../api/sessions';
import {useIsOnline} from './useIsOnline';
import {useWorkspace} from './useWorkspace';

/**
 * Returns `[coachMembershipId, selectCoach]` for the sessions from `from` to `to`. The default is
 * null, for all coaches, or the user while offline with only their own sessions in the cache.
 */
export function useCoachFilter({from, to}) {
  const {business, membership} = useWorkspace();
  const isOnline = useIsOnline();
  const [selectedId, selectCoach] = useState(undefined);

  function isCached(coachMembershipId) {
    const {queryKey} = getSessionsQuery(business.id, {from, to, coachMembershipId});
    return queryClient.getQueryData(queryKey) !== undefined;
  }

  const defaultId = !isOnline && !isCached(null) && isCached(membership.id) ? membership.id : null;
  return [selectedId === undefined ? defaultId : selectedId, selectCoach];
}
