import {getSessionQuery} from '../api/sessions';
import {findListedSession} from '../offline/sessionCache';
import {useApiQuery} from './useApiQuery';

/** Until a newer copy has loaded, `data` comes from a cached list, so a session opens offline. */
export function useSessionQuery(sessionId) {
  const query = useApiQuery(getSessionQuery(sessionId));
  return {...query, data: findListedSession(sessionId, query.dataUpdatedAt) ?? query.data};
}
