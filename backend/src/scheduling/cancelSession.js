import {discardMarks} from '../attendance/discardMarks.js';
import {updateRecord} from '../database/updateRecord.js';
import {saveSessionChanges} from './saveSessionChanges.js';
import {assertDiscardConfirmed, assertSessionNotCancelled} from './sessionAssertions.js';
import {isUnmarkedAndActive, lockSessionScope} from './sessionScope.js';
import {findSessionView} from './sessionViewsSql.js';

/** Cancels locked session records, and removes their marks. */
export async function cancelSessionRecords(transaction, context, sessions, reason) {
  const markedSessions = sessions.filter(session => session.markedStudentIds.length > 0);
  await discardMarks(transaction, context, markedSessions);
  const changes = sessions.map(session => ({
    before: session,
    after: {...session, cancelledAt: context.now, cancelReason: reason},
  }));
  await saveSessionChanges(transaction, context, 'CANCELLED', changes);
}

/** With THIS_AND_FOLLOWING, also cancels the later unmarked sessions and ends the series. */
export async function cancelSession(transaction, context, sessionId, input) {
  const sessionScope = await lockSessionScope(transaction, context, sessionId, input);
  const {selected, following, isSeriesChange} = sessionScope;
  assertSessionNotCancelled(selected);
  if (selected.markedStudentIds.length > 0) {
    assertDiscardConfirmed(selected, input.discardMarks);
  }

  const sessions = [selected, ...following.filter(isUnmarkedAndActive)];
  await cancelSessionRecords(transaction, context, sessions, input.reason);
  if (isSeriesChange) {
    await updateRecord(transaction, 'series', selected.seriesId, {isFinished: true});
  }
  return findSessionView(transaction, context, sessionId);
}
