import {updateRecord} from '../database/updateRecord.js';
import {createConflictError} from '../http/ApiError.js';
import {restoreSessionRecords} from '../scheduling/restoreSession.js';
import {lockSchedule} from '../scheduling/sessionLocksSql.js';
import {lockSessionRecords} from '../scheduling/sessionScope.js';
import {listUndoableSessionIds, matchBulkCancelledSessions} from './bulkCancellationsSql.js';
import {listRosterStudentIds} from './cancelledSessionsSql.js';
import {revertPackageExtensions} from './revertPackageExtensions.js';

/** A student with a session that stays cancelled keeps their extension. */
export async function undoBulkCancellation(transaction, context, bulkCancellationId) {
  await lockSchedule(transaction, context.business.id);
  const sessionIds = await listUndoableSessionIds(transaction, context, bulkCancellationId);
  if (sessionIds.length === 0) {
    const message = `bulk cancellation ${bulkCancellationId} has no restorable session`;
    throw createConflictError('NOTHING_TO_RESTORE', message);
  }
  const sessions = await lockSessionRecords(transaction, sessionIds);
  await restoreSessionRecords(transaction, context, sessions);
  await updateRecord(transaction, 'bulk_cancellations', bulkCancellationId, {
    undoneAt: context.now,
  });

  const keptExtensionCount = await revertPackageExtensions(
    transaction,
    context,
    {bulkCancellationId},
    await listRosterStudentIds(transaction, matchBulkCancelledSessions(bulkCancellationId)),
  );
  return {restoredCount: sessions.length, keptExtensionCount};
}
