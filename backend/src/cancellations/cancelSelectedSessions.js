import {listUniqueValues} from '@otterlane/domain/collections';
import {hasPermission} from '@otterlane/domain/permissions';

import {settleCredits} from '../credits/settleCredits.js';
import {createForbiddenError} from '../http/ApiError.js';
import {cancelSessionRecords} from '../scheduling/cancelSession.js';
import {lockStudents} from '../students/studentsSql.js';
import {updateCancellationSource} from './cancelledSessionsSql.js';
import {insertPackageExtensions, saveExpiryChanges} from './packageExtensionsSql.js';

/**
 * Cancels the records from lockSelection on behalf of `source`, and adds any `extensionDays` to the
 * expiry of their students' packages.
 */
export async function cancelSelectedSessions(transaction, context, sessions, options) {
  const {source, reason, extensionDays, notesById} = options;
  if (extensionDays && !hasPermission(context.membership, 'editStudents')) {
    throw createForbiddenError('extensionDays requires editStudents');
  }
  const sessionIds = sessions.map(session => session.id);
  const studentIds = listUniqueValues(sessions.flatMap(session => session.studentIds));

  // Discarding marks locks only the marked students. Locking all of them first keeps the id order.
  await lockStudents(transaction, studentIds);
  await cancelSessionRecords(transaction, context, sessions, reason, notesById);
  await updateCancellationSource(transaction, sessionIds, source);
  if (extensionDays) {
    const changes = await insertPackageExtensions(transaction, source, sessionIds, extensionDays);
    await saveExpiryChanges(transaction, changes, context.now);
    await settleCredits(transaction, context, studentIds);
  }
}
