import {updateCancellationSource} from '../cancellations/cancelledSessionsSql.js';
import {removeReplacementSessions} from '../cancellations/replacementSessions.js';
import {createConflictError} from '../http/ApiError.js';
import {saveSessionChanges} from './saveSessionChanges.js';
import {lockSessionScope} from './sessionScope.js';
import {findSessionView} from './sessionViewsSql.js';

/** Restores locked, cancelled session records, and removes any sessions that replaced them. */
export async function restoreSessionRecords(transaction, context, sessions) {
  const sessionIds = sessions.map(session => session.id);
  const closedSessions = sessions.filter(session => session.isCancelledByClosure);
  await updateCancellationSource(transaction, sessionIds, {});
  const notesById = await removeReplacementSessions(transaction, context, closedSessions);

  const changes = sessions.map(session => ({
    before: session,
    after: {...session, cancelledAt: null, cancelReason: null},
    note: notesById.get(session.id),
  }));
  await saveSessionChanges(transaction, context, 'RESTORED', changes);
}

export async function restoreSession(transaction, context, sessionId, input) {
  const {selected} = await lockSessionScope(transaction, context, sessionId, input);
  if (selected.status !== 'CANCELLED') {
    const message = `session status: expected CANCELLED, found ${selected.status}`;
    throw createConflictError('SESSION_NOT_CANCELLED', message);
  }
  await restoreSessionRecords(transaction, context, [selected]);
  return findSessionView(transaction, context, sessionId);
}
