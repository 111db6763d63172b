import {createNotFoundError} from '../http/ApiError.js';
import {assertSessionVersion} from './sessionAssertions.js';
import {lockSchedule, lockSessions} from './sessionLocksSql.js';
import {listFollowingSessionIds, listSessionRecords} from './sessionRecordsSql.js';

export async function listScopeSessionIds(database, {now}, sessionId, scope) {
  return scope === 'THIS_AND_FOLLOWING'
    ? [sessionId, ...(await listFollowingSessionIds(database, sessionId, now))]
    : [sessionId];
}

async function loadSessionScope(database, sessionIds, {version, scope}) {
  const [selected, ...following] = await listSessionRecords(database, sessionIds);
  if (selected?.id !== sessionIds[0]) {
    throw createNotFoundError('sessionId', sessionIds[0]);
  }
  assertSessionVersion(selected, version);
  const isSeriesChange = scope === 'THIS_AND_FOLLOWING' && selected.seriesId !== null;
  return {selected, following, isSeriesChange};
}

/**
 * Checks `input.version`, and returns the `selected` session's record with the future records that
 * `input.scope` adds as `following`. `isSeriesChange` is true when the series must change too.
 */
export async function readSessionScope(database, context, sessionId, input) {
  const sessionIds = await listScopeSessionIds(database, context, sessionId, input.scope);
  return loadSessionScope(database, sessionIds, input);
}

/** Does the same as readSessionScope, after locking the schedule and the sessions. */
export async function lockSessionScope(transaction, context, sessionId, input) {
  await lockSchedule(transaction, context.business.id);
  const sessionIds = await listScopeSessionIds(transaction, context, sessionId, input.scope);
  await lockSessions(transaction, sessionIds);
  return loadSessionScope(transaction, sessionIds, input);
}

/** The caller holds the schedule lock. */
export async function lockSessionRecords(transaction, sessionIds) {
  await lockSessions(transaction, sessionIds);
  return listSessionRecords(transaction, sessionIds);
}

export function isUnmarkedAndActive(session) {
  return session.markedStudentIds.length === 0 && session.status !== 'CANCELLED';
}
