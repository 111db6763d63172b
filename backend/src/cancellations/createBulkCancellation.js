import {createConflictError} from '../http/ApiError.js';
import {insertBulkCancellation} from './bulkCancellationsSql.js';
import {cancelSelectedSessions} from './cancelSelectedSessions.js';
import {getBulkCancellation} from './getBulkCancellation.js';
import {lockSelection} from './sessionSelection.js';

export async function createBulkCancellation(transaction, context, input) {
  const sessions = await lockSelection(transaction, context, input);
  if (sessions.length === 0) {
    const message = `no session is selected from ${input.startsAt} to ${input.endsAt}`;
    throw createConflictError('NOTHING_TO_CANCEL', message);
  }

  const sessionIds = sessions.map(session => session.id);
  const {id} = await insertBulkCancellation(transaction, context, input, sessionIds);
  await cancelSelectedSessions(transaction, context, sessions, {
    source: {bulkCancellationId: id},
    reason: input.reason,
    extensionDays: input.extensionDays,
  });
  return getBulkCancellation(transaction, context, id);
}
