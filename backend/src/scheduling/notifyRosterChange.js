import {notifySessionChanges} from './notifySessionChanges.js';

/** Reduces each session that will take place to those of its students who pass `isAffected`. */
export function listAffectedBookings(sessions, isAffected) {
  return sessions
    .filter(session => !session.cancelledAt)
    .map(session => ({...session, studentIds: session.studentIds.filter(isAffected)}))
    .filter(booking => booking.studentIds.length > 0);
}

/** `type` is STUDENT_ADDED or STUDENT_REMOVED. */
export async function notifyRosterChange(transaction, context, type, bookings) {
  if (bookings.length > 0) {
    const changes = bookings.map(booking => ({before: booking, after: booking}));
    await notifySessionChanges(transaction, context, type, changes);
  }
}
