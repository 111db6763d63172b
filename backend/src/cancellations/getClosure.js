import {getInstantRange} from '@otterlane/domain/dates';

import {createNotFoundError} from '../http/ApiError.js';
import {findClosure} from './closuresSql.js';
import {summarizePackageExtensions} from './packageExtensionsSql.js';
import {planClosureRestoration} from './planClosureRestoration.js';
import {listCancellableSessions} from './selectionSql.js';

/** Throws 404 if another request removed the closure after the access check. */
export async function getClosureRecord(database, closureId) {
  const closure = await findClosure(database, closureId);
  if (!closure) {
    throw createNotFoundError('closureId', closureId);
  }
  return closure;
}

export async function getClosure(database, context, closureId) {
  const closure = await getClosureRecord(database, closureId);
  const {cancelledIds, skippedSessions} = await planClosureRestoration(database, context, closure);
  const activeSessions = await listCancellableSessions(database, context, {
    ...getInstantRange(closure.startDate, closure.endDate, context.business.timezone),
    location: closure.location,
  });
  return {
    ...closure,
    ...(await summarizePackageExtensions(database, {closureId})),
    restorableCount: cancelledIds.length + skippedSessions.length,
    isPartial: activeSessions.some(session => !session.isMarked),
  };
}
