import {isUpcoming} from '../sessionState';
import {usePagedQuery} from './useApiQuery';

/** A usePagedQuery of sessions from today, without those that have ended. */
export function useUpcomingSessionsQuery(queryDefinition) {
  const query = usePagedQuery(queryDefinition);
  return {...query, data: query.data?.filter(isUpcoming)};
}
