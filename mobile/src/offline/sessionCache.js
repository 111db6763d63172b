import {notifyManager} from '@tanstack/react-query';

import {findListedItem} from '../api/findListedItem';
import {queryClient} from '../api/queryClient';
import {PREFETCH_QUERY_KEY} from './prefetchQueries';
import {findRosterStudent} from './queueEntries';

function matchPath(pathPattern) {
  return {predicate: query => pathPattern.test(query.queryKey[0])};
}

const SESSION_DETAILS = matchPath(/^\/sessions\/[^/]+$/);
const SESSION_LISTS = matchPath(/^\/businesses\/[^/]+\/(unmarked-)?sessions$/);
// A mark changes these in ways that its response does not describe.
const DERIVED_QUERIES = matchPath(/\/students(\/|$)|\/session-counts$/);

function listCachedQueries(filters) {
  return queryClient
    .getQueryCache()
    .findAll(filters)
    .filter(query => query.state.data !== undefined);
}

/** Returns the session from the newest cached list that has it and is newer than `updatedAfter`. */
export function findListedSession(sessionId, updatedAfter) {
  const isNewerList = query =>
    SESSION_LISTS.predicate(query) && query.state.dataUpdatedAt > updatedAfter;
  return findListedItem({predicate: isNewerList}, sessionId);
}

function mergeSession(cachedSession, session) {
  if (cachedSession.id === session.id) {
    // A repeated request returns its first response, which can be older than the cached session.
    return cachedSession.version > session.version ? cachedSession : session;
  }
  const students = cachedSession.students.map(student => {
    const source = findRosterStudent(session, student.id);
    return source?.remainingCredits === undefined
      ? student
      : {...student, remainingCredits: source.remainingCredits, owedLessons: source.owedLessons};
  });
  return {...cachedSession, students};
}

// setQueryData keeps the identity of each unchanged session, so its card does not render again.
function updateQueries(filters, getNewData) {
  for (const {queryKey, state} of listCachedQueries(filters)) {
    queryClient.setQueryData(queryKey, getNewData(state.data), {updatedAt: state.dataUpdatedAt});
  }
  queryClient.invalidateQueries({...filters, refetchType: 'none'});
}

function restartRequests(filters) {
  const queries = queryClient.getQueryCache().findAll({...filters, fetchStatus: 'fetching'});
  const fetchingQueries = {predicate: query => queries.includes(query)};
  queryClient
    .cancelQueries(fetchingQueries)
    .then(() => queryClient.refetchQueries(fetchingQueries));
}

/** Copies a marked session and its students' balances into the cached sessions. */
export async function storeSession(session) {
  // A response that is in flight may have been read before the mark was saved.
  restartRequests(SESSION_DETAILS);
  restartRequests(SESSION_LISTS);
  queryClient.cancelQueries(DERIVED_QUERIES);
  queryClient.cancelQueries({queryKey: PREFETCH_QUERY_KEY});

  updateQueries(SESSION_DETAILS, cachedSession => mergeSession(cachedSession, session));
  updateQueries(SESSION_LISTS, list => ({
    ...list,
    pages: list.pages.map(page => ({
      ...page,
      items: page.items.map(cachedSession => mergeSession(cachedSession, session)),
    })),
  }));
  queryClient.invalidateQueries(DERIVED_QUERIES);

  // Screens must have the saved mark before the queue drops the pending one, or it would flicker.
  await new Promise(resolve => notifyManager.schedule(resolve));
}
