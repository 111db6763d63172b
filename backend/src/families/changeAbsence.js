// An absence changes neither credits nor the session's version. The coach decides the outcome.
import {formatInstant} from '@otterlane/domain/dateFormats';

import {createConflictError, createNotFoundError} from '../http/ApiError.js';
import {findStaffRecipient} from '../notifications/recipientsSql.js';
import {sendNotices} from '../notifications/sendNotices.js';
import {assertSessionNotCancelled} from '../scheduling/sessionAssertions.js';
import {lockSessions} from '../scheduling/sessionLocksSql.js';
import {findBooking, updateAbsence} from './bookingsSql.js';

async function lockOpenBooking(transaction, context, ids) {
  await lockSessions(transaction, [ids.sessionId]);
  const booking = await findBooking(transaction, context, ids);
  if (!booking) {
    throw createNotFoundError('sessionId', ids.sessionId);
  }
  assertSessionNotCancelled({id: booking.sessionId, status: booking.status});
  if (booking.outcome !== null) {
    const message = `student ${ids.studentId} already has the outcome ${booking.outcome}`;
    throw createConflictError('STUDENT_MARKED', message);
  }
  if (booking.endsAt <= context.now) {
    const message = `session ${ids.sessionId} ended at ${booking.endsAt}`;
    throw createConflictError('SESSION_ENDED', message);
  }
  return booking;
}

async function notifyCoach(transaction, context, booking) {
  const {business} = context;
  const {sessionId, studentName, startsAt, location, isAbsenceReported, absenceNote} = booking;
  const lines = [
    `${formatInstant(startsAt, business.timezone)} at ${location}`,
    absenceNote && `Note: ${absenceNote}`,
  ];
  const notice = {
    type: isAbsenceReported ? 'ABSENCE_REPORTED' : 'ABSENCE_WITHDRAWN',
    title: isAbsenceReported
      ? `${studentName} can't attend a lesson at ${business.name}`
      : `${studentName} can attend after all at ${business.name}`,
    body: lines.filter(Boolean).join('\n'),
    subject: {sessionId},
  };
  const recipient = await findStaffRecipient(transaction, business.id, booking.coachMembershipId);
  if (recipient) {
    await sendNotices(transaction, context, [{...notice, recipient}]);
  }
}

async function saveAbsence(transaction, context, booking, {isAbsenceReported, absenceNote}) {
  const savedBooking = {...booking, isAbsenceReported, absenceNote};
  if (isAbsenceReported !== booking.isAbsenceReported || absenceNote !== booking.absenceNote) {
    const reportedAt = isAbsenceReported ? context.now : null;
    await updateAbsence(transaction, booking, {reportedAt, note: absenceNote});
    await notifyCoach(transaction, context, savedBooking);
  }
  return savedBooking;
}

export async function reportAbsence(transaction, context, ids, {startsAt, note = null}) {
  const booking = await lockOpenBooking(transaction, context, ids);
  if (startsAt !== booking.startsAt) {
    const message = `session startsAt mismatch: expected ${booking.startsAt}, received ${startsAt}`;
    throw createConflictError('SESSION_MOVED', message);
  }
  return saveAbsence(transaction, context, booking, {isAbsenceReported: true, absenceNote: note});
}

export async function withdrawAbsence(transaction, context, ids) {
  const booking = await lockOpenBooking(transaction, context, ids);
  return saveAbsence(transaction, context, booking, {isAbsenceReported: false, absenceNote: null});
}
