import {listUniqueValues} from '@otterlane/domain/collections';
import {MAX_STUDENTS_PER_SESSION} from '@otterlane/domain/limits';

import {discardMarks} from '../attendance/discardMarks.js';
import {updateRecord} from '../database/updateRecord.js';
import {createConflictError, createFieldError, createNotFoundError} from '../http/ApiError.js';
import {assertActiveStudents} from '../students/studentAssertions.js';
import {listConflicts} from './conflictsSql.js';
import {listAffectedBookings, notifyRosterChange} from './notifyRosterChange.js';
import {addToRosters, removeFromRosters} from './rosterSql.js';
import {findSeries, removeStudentFromSeries} from './seriesSql.js';
import {assertDiscardConfirmed, assertSessionNotCancelled} from './sessionAssertions.js';
import {lockSessionScope} from './sessionScope.js';
import {findSessionView} from './sessionViewsSql.js';

function assertRosterHasSpace({studentIds}) {
  if (studentIds.length >= MAX_STUDENTS_PER_SESSION) {
    const message = `a session has at most ${MAX_STUDENTS_PER_SESSION} students`;
    throw createFieldError('ROSTER_FULL', 'studentId', message);
  }
}

export async function addSessionStudent(transaction, context, sessionId, input) {
  const {studentId} = input;
  const sessionScope = await lockSessionScope(transaction, context, sessionId, input);
  const {selected, following, isSeriesChange} = sessionScope;
  assertSessionNotCancelled(selected);
  await assertActiveStudents(transaction, context, [studentId], 'studentId');

  const sessions = [selected, ...following].filter(
    ({studentIds}) => !studentIds.includes(studentId),
  );
  const sessionIds = sessions.map(session => session.id);
  sessions.forEach(assertRosterHasSpace);
  await addToRosters(transaction, sessionIds, studentId);
  if (isSeriesChange) {
    const series = await findSeries(transaction, selected.seriesId);
    assertRosterHasSpace(series);
    const studentIds = listUniqueValues([...series.studentIds, studentId]);
    await updateRecord(transaction, 'series', series.id, {studentIds});
  }

  const bookings = sessions
    .filter(session => !session.cancelledAt)
    .map(session => ({...session, studentIds: [studentId]}));
  await notifyRosterChange(transaction, context, 'STUDENT_ADDED', bookings);
  return {
    ...(await findSessionView(transaction, context, sessionId)),
    conflicts: await listConflicts(transaction, context, bookings),
  };
}

export async function removeSessionStudent(transaction, context, sessionId, input) {
  const {studentId} = input;
  const sessionScope = await lockSessionScope(transaction, context, sessionId, input);
  const {selected, following, isSeriesChange} = sessionScope;
  if (!selected.studentIds.includes(studentId)) {
    throw createNotFoundError('studentId', studentId);
  }
  if (selected.studentIds.length === 1) {
    const message = `student ${studentId} is the only student: cancel the session instead`;
    throw createConflictError('LAST_STUDENT', message);
  }
  if (selected.markedStudentIds.includes(studentId)) {
    assertDiscardConfirmed(selected, input.discardMarks);
    await discardMarks(transaction, context, [{...selected, markedStudentIds: [studentId]}]);
  }

  const unmarkedFollowing = following.filter(
    session =>
      session.studentIds.includes(studentId) && !session.markedStudentIds.includes(studentId),
  );
  const sessions = [selected, ...unmarkedFollowing];
  const sessionIds = sessions.map(session => session.id);
  await removeFromRosters(transaction, sessionIds, studentId);
  if (isSeriesChange) {
    const {businessId, seriesId} = selected;
    await removeStudentFromSeries(transaction, {businessId, seriesId, studentId});
  }

  const bookings = listAffectedBookings(sessions, id => id === studentId);
  await notifyRosterChange(transaction, context, 'STUDENT_REMOVED', bookings);
  return findSessionView(transaction, context, sessionId);
}
