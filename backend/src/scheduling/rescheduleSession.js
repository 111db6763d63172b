import {updateRecord} from '../database/updateRecord.js';
import {listConflicts} from './conflictsSql.js';
import {recordLocationUse} from './locationsSql.js';
import {planReschedule} from './planReschedule.js';
import {saveSessionChanges} from './saveSessionChanges.js';
import {lockSessionScope, readSessionScope} from './sessionScope.js';
import {findSessionView} from './sessionViewsSql.js';

export async function previewReschedule(database, context, sessionId, input) {
  const sessionScope = await readSessionScope(database, context, sessionId, input);
  const {changes} = await planReschedule(database, context, sessionScope, input);
  const sessions = changes.map(change => change.after);
  return {sessions, conflicts: await listConflicts(database, context, sessions)};
}

export async function rescheduleSession(transaction, context, sessionId, input) {
  const sessionScope = await lockSessionScope(transaction, context, sessionId, input);
  const {changes, seriesChanges} = await planReschedule(transaction, context, sessionScope, input);

  await saveSessionChanges(transaction, context, 'RESCHEDULED', changes);
  if (seriesChanges) {
    await updateRecord(transaction, 'series', sessionScope.selected.seriesId, seriesChanges);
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
