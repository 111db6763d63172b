import {createConflictError} from '../http/ApiError.js';

export function assertSessionVersion(session, version) {
  if (session.version !== version) {
    const message = `session version mismatch: expected ${session.version}, received ${version}`;
    throw createConflictError('VERSION_MISMATCH', message);
  }
}

export function assertSessionNotCancelled(session) {
  if (session.status === 'CANCELLED') {
    throw createConflictError('SESSION_CANCELLED', `session ${session.id} is cancelled`);
  }
}

export function assertDiscardConfirmed(session, discardMarks) {
  if (!discardMarks) {
    const message = `session ${session.id} has marks: pass discardMarks to remove them`;
    throw createConflictError('SESSION_MARKED', message);
  }
}

/** A completed session keeps the coach who taught it. */
export function assertSessionAssignable(session) {
  assertSessionNotCancelled(session);
  if (session.status === 'COMPLETED') {
    throw createConflictError('SESSION_COMPLETED', `session ${session.id} is completed`);
  }
}
