import {findBulkCancellation, listUndoableSessionIds} from './bulkCancellationsSql.js';
import {summarizePackageExtensions} from './packageExtensionsSql.js';
import {listCancellableSessions} from './selectionSql.js';

export async function getBulkCancellation(database, context, bulkCancellationId) {
  const bulkCancellation = await findBulkCancellation(database, bulkCancellationId);
  const undoableIds = await listUndoableSessionIds(database, context, bulkCancellationId);
  const activeSessions = await listCancellableSessions(database, context, bulkCancellation);
  return {
    ...bulkCancellation,
    ...(await summarizePackageExtensions(database, {bulkCancellationId})),
    restorableCount: undoableIds.length,
    isPartial: activeSessions.some(session => !session.isMarked),
  };
}
