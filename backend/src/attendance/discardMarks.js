import {lockStudents} from '../students/studentsSql.js';
import {listRosterMarks} from './attendanceSql.js';
import {saveMarks} from './saveMarks.js';

/** Removes the marks of each locked session's `markedStudentIds`, and returns their credits. */
export async function discardMarks(transaction, context, sessions) {
  if (sessions.length === 0) {
    return;
  }
  const sessionsById = new Map(sessions.map(session => [session.id, session]));
  const studentIds = sessions.flatMap(session => session.markedStudentIds);
  await lockStudents(transaction, studentIds);

  const storedMarks = await listRosterMarks(transaction, [...sessionsById.keys()]);
  const removedMarks = storedMarks
    .filter(mark => sessionsById.get(mark.sessionId).markedStudentIds.includes(mark.studentId))
    .map(mark => ({...mark, startsAt: sessionsById.get(mark.sessionId).startsAt, outcome: null}));
  await saveMarks(transaction, context, removedMarks);
}
