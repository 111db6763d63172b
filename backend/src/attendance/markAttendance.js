import {createConflictError, createNotFoundError} from '../http/ApiError.js';
import {assertSessionNotCancelled, assertSessionVersion} from '../scheduling/sessionAssertions.js';
import {lockSessions} from '../scheduling/sessionLocksSql.js';
import {findSessionView} from '../scheduling/sessionViewsSql.js';
import {lockStudents} from '../students/studentsSql.js';
import {listRosterMarks} from './attendanceSql.js';
import {saveMarks} from './saveMarks.js';

function isAutoMarked(storedMark) {
  return storedMark.outcome !== null && storedMark.recordedBy === null;
}

function assertNoOutcomeConflict(storedMark, {studentId, outcome, previousOutcome}) {
  if (!isAutoMarked(storedMark) && ![outcome, previousOutcome].includes(storedMark.outcome)) {
    const message = `previousOutcome of student ${studentId}: expected ${storedMark.outcome}, received ${previousOutcome}`;
    throw createConflictError('OUTCOME_CONFLICT', message);
  }
}

export async function markAttendance(transaction, context, sessionId, {version, marks}) {
  const [session] = await lockSessions(transaction, [sessionId]);
  if (!session) {
    throw createNotFoundError('sessionId', sessionId);
  }
  assertSessionNotCancelled(session);
  assertSessionVersion(session, version);

  const studentIds = marks.map(mark => mark.studentId);
  await lockStudents(transaction, studentIds);
  const storedMarks = await listRosterMarks(transaction, [sessionId]);

  const changedMarks = [];
  for (const mark of marks) {
    const storedMark = storedMarks.find(({studentId}) => studentId === mark.studentId);
    if (!storedMark) {
      throw createNotFoundError('marks.studentId', mark.studentId);
    }
    assertNoOutcomeConflict(storedMark, mark);
    if (storedMark.outcome !== mark.outcome || isAutoMarked(storedMark)) {
      changedMarks.push({...storedMark, startsAt: session.startsAt, outcome: mark.outcome});
    }
  }

  await saveMarks(transaction, context, changedMarks);
  return findSessionView(transaction, context, sessionId);
}
