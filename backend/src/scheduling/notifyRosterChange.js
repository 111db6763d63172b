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

/** Tells the coach of those that are still to come. Parents hear of them from their reminders. */
export async function notifyNewSessions(transaction, context, sessions) {
  const changes = sessions
    .filter(
      ({startsAt, coachMembershipId}) =>
        startsAt > context.now && coachMembershipId !== context.membership.id,
    )
    .map(session => ({before: session, after: session}));
  if (changes.length > 0) {
    await notifySessionChanges(transaction, context, 'STUDENT_ADDED', changes, {isStaffOnly: true});
  }
}
