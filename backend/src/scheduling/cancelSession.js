import {discardMarks} from '../attendance/discardMarks.js';
import {endSeries} from '../cancellations/seriesCountsSql.js';
import {saveSessionChanges} from './saveSessionChanges.js';
import {assertDiscardConfirmed, assertSessionNotCancelled} from './sessionAssertions.js';
import {lockSessionScope} from './sessionScope.js';
import {findSessionView} from './sessionViewsSql.js';

/**
 * Cancels locked session records, and removes their marks. The optional `notesById` maps a session
 * id to extra text for its line in the notice.
 */
export async function cancelSessionRecords(transaction, context, sessions, reason, notesById) {
  const markedSessions = sessions.filter(session => session.markedStudentIds.length > 0);
  await discardMarks(transaction, context, markedSessions);
  const changes = sessions.map(session => ({
    before: session,
    after: {...session, cancelledAt: context.now, cancelReason: reason},
    note: notesById?.get(session.id),
  }));
  await saveSessionChanges(transaction, context, 'CANCELLED', changes);
}

/** With THIS_AND_FOLLOWING, also cancels the later sessions and ends the series. */
export async function cancelSession(transaction, context, sessionId, input) {
  const sessionScope = await lockSessionScope(transaction, context, sessionId, input);
  const {selected, following, isSeriesChange} = sessionScope;
  assertSessionNotCancelled(selected);
  const sessions = [selected, ...following.filter(session => !session.cancelledAt)];
  const markedSession = sessions.find(session => session.markedStudentIds.length > 0);
  if (markedSession) {
    assertDiscardConfirmed(markedSession, input.discardMarks);
  }

  await cancelSessionRecords(transaction, context, sessions, input.reason);
  if (isSeriesChange) {
    await endSeries(transaction, selected.seriesId, selected.startsAt);
  }
  return findSessionView(transaction, context, sessionId);
}
