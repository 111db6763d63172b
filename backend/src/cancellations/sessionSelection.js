import {createNotFoundError} from '../http/ApiError.js';
import {lockSchedule, lockSessions} from '../scheduling/sessionLocksSql.js';
import {listSessionRecords} from '../scheduling/sessionRecordsSql.js';
import {findCoach} from '../team/coachesSql.js';
import {
  countAffectedRecords,
  findUnknownSessionId,
  listCancellableSessions,
} from './selectionSql.js';

async function assertSelectionIdsExist(database, {business}, selection) {
  const {coachMembershipId} = selection;
  if (coachMembershipId && !(await findCoach(database, business.id, coachMembershipId))) {
    throw createNotFoundError('coachMembershipId', coachMembershipId);
  }
  for (const field of ['excludedSessionIds', 'markedSessionIds']) {
    const unknownId = await findUnknownSessionId(database, business.id, selection[field]);
    if (unknownId) {
      throw createNotFoundError(field, unknownId);
    }
  }
}

async function resolveSelection(database, context, selection) {
  const excludedIds = new Set(selection.excludedSessionIds);
  const markedIds = new Set(selection.markedSessionIds);
  const isSelected = ({id, isMarked}) => (isMarked ? markedIds.has(id) : !excludedIds.has(id));
  const sessions = await listCancellableSessions(database, context, selection);
  return {
    sessionIds: sessions.filter(isSelected).map(session => session.id),
    skippedMarkedCount: sessions.filter(session => session.isMarked && !isSelected(session)).length,
    selectedMarkedCount: sessions.filter(session => session.isMarked && isSelected(session)).length,
  };
}

/** Returns the selected `sessionIds`, and counts what cancelling them would affect. */
export async function previewSelection(database, context, selection) {
  await assertSelectionIdsExist(database, context, selection);
  const resolved = await resolveSelection(database, context, selection);
  const counts = await countAffectedRecords(database, resolved.sessionIds);
  return {...resolved, ...counts, sessionCount: resolved.sessionIds.length};
}

/** Locks the schedule and the selected sessions, and returns their records in time order. */
export async function lockSelection(transaction, context, selection) {
  await lockSchedule(transaction, context.business.id);
  await assertSelectionIdsExist(transaction, context, selection);
  const candidates = await listCancellableSessions(transaction, context, selection);
  const candidateIds = candidates.map(session => session.id);
  await lockSessions(transaction, candidateIds);

  // Attendance does not take the schedule lock, so `isMarked` is reliable only from here on.
  const {sessionIds} = await resolveSelection(transaction, context, selection);
  return listSessionRecords(transaction, sessionIds);
}
