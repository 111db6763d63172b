import {randomUUID} from 'node:crypto';

import {assertParticipants} from './assertParticipants.js';
import {listConflicts} from './conflictsSql.js';
import {recordLocationUse} from './locationsSql.js';
import {notifyNewSessions} from './notifyRosterChange.js';
import {lockSchedule} from './sessionLocksSql.js';
import {insertSessions} from './sessionRecordsSql.js';
import {findSessionView} from './sessionViewsSql.js';

export async function previewSession(database, context, input) {
  await assertParticipants(database, context, input);
  const sessions = [{id: randomUUID(), ...input}];
  return {sessions, conflicts: await listConflicts(database, context, sessions)};
}

export async function createSession(transaction, context, input) {
  await lockSchedule(transaction, context.business.id);
  const {sessions, conflicts} = await previewSession(transaction, context, input);
  await insertSessions(transaction, context.business.id, sessions);
  await notifyNewSessions(transaction, context, sessions);
  await recordLocationUse(transaction, context, input.location);
  return {...(await findSessionView(transaction, context, sessions[0].id)), conflicts};
}
