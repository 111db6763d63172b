import {restoreSessionRecords} from '../scheduling/restoreSession.js';
import {lockSchedule, lockSessions} from '../scheduling/sessionLocksSql.js';
import {insertSessions, listSessionRecords} from '../scheduling/sessionRecordsSql.js';
import {listRosterStudentIds, updateCancellationSource} from './cancelledSessionsSql.js';
import {deleteClosure, matchClosedSessions} from './closuresSql.js';
import {getClosureRecord} from './getClosure.js';
import {planClosureRestoration} from './planClosureRestoration.js';
import {revertPackageExtensions} from './revertPackageExtensions.js';
import {deleteSkippedOccurrences} from './skippedOccurrencesSql.js';

/** A student with a session that stays cancelled keeps their extension. */
async function restoreClosedSessions(transaction, context, closure) {
  const source = {closureId: closure.id};
  const plan = await planClosureRestoration(transaction, context, closure);

  // Skipped dates are stored as sessions of the closure, so that both kinds share one notice.
  const skippedIds = plan.skippedSessions.map(session => session.id);
  await insertSessions(transaction, context.business.id, plan.skippedSessions);
  await updateCancellationSource(transaction, skippedIds, source);
  await deleteSkippedOccurrences(transaction, skippedIds);

  await lockSessions(transaction, plan.cancelledIds);
  const sessions = await listSessionRecords(transaction, [...plan.cancelledIds, ...skippedIds]);
  await restoreSessionRecords(transaction, context, sessions);

  const exemptIds = await listRosterStudentIds(transaction, matchClosedSessions(context, closure));
  const keptExtensionCount = await revertPackageExtensions(transaction, context, source, exemptIds);
  return {restoredCount: sessions.length, keptExtensionCount};
}

export async function removeClosure(transaction, context, closureId, {restoreSessions}) {
  await lockSchedule(transaction, context.business.id);
  const closure = await getClosureRecord(transaction, closureId);
  const restoration = restoreSessions
    ? await restoreClosedSessions(transaction, context, closure)
    : {restoredCount: 0, keptExtensionCount: 0};
  await deleteClosure(transaction, closureId);
  return restoration;
}
