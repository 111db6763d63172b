import {addMinutes} from '@otterlane/domain/dates';

export function hasMarks(session) {
  return session.students.some(student => student.outcome !== null);
}

/** True until every student is marked or the session is cancelled. */
export function needsMarks({status}) {
  return status === 'SCHEDULED' || status === 'RESCHEDULED';
}

/** True until a session or a booking has ended. */
export function isUpcoming({startsAt, durationMin}) {
  return addMinutes(startsAt, durationMin) > new Date().toISOString();
}
