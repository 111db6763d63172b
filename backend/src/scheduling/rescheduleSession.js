import {deleteSessions} from '../cancellations/seriesCountsSql.js';
import {deleteSkippedOccurrences} from '../cancellations/skippedOccurrencesSql.js';
import {updateRecord} from '../database/updateRecord.js';
import {listConflicts} from './conflictsSql.js';
import {saveGenerationPlans} from './generateSessions.js';
import {recordLocationUse} from './locationsSql.js';
import {planReschedule} from './planReschedule.js';
import {saveSessionChanges} from './saveSessionChanges.js';
import {updateSessionRecords} from './sessionRecordsSql.js';
import {lockSessionScope, readSessionScope} from './sessionScope.js';
import {findSessionView} from './sessionViewsSql.js';

export async function previewReschedule(database, context, sessionId, input) {
  const sessionScope = await readSessionScope(database, context, sessionId, input);
  const {changes} = await planReschedule(database, context, sessionScope, input);
  const sessions = changes.map(change => change.after);
  return {sessions, conflicts: await listConflicts(database, context, sessions)};
}

async function saveSeriesPlan(transaction, context, seriesId, plan) {
  await updateRecord(transaction, 'series', seriesId, plan.seriesChanges);
  await updateSessionRecords(transaction, context, plan.closedSessions);
  await deleteSessions(transaction, plan.removedIds);
  const addedSessions = await saveGenerationPlans(transaction, context, plan.generationPlans);
  const addedIds = addedSessions.map(session => session.id);
  await deleteSkippedOccurrences(transaction, addedIds);
}

export async function rescheduleSession(transaction, context, sessionId, input) {
  const sessionScope = await lockSessionScope(transaction, context, sessionId, input);
  const {changes, ...seriesPlan} = await planReschedule(transaction, context, sessionScope, input);

  await saveSessionChanges(transaction, context, 'RESCHEDULED', changes);
  if (sessionScope.isSeriesChange) {
    await saveSeriesPlan(transaction, context, sessionScope.selected.seriesId, seriesPlan);
  }
  if (input.location) {
    await recordLocationUse(transaction, context, input.location);
  }

  const sessions = changes.map(change => change.after);
  return {
    ...(await findSessionView(transaction, context, sessionId)),
    conflicts: await listConflicts(transaction, context, sessions),
  };
}
