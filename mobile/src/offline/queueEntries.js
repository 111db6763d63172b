// An entry of the attendance queue is one request to mark a session:
// - id: its idempotency key
// - session: the session as the user saw it, which a review compares with `currentSession`
// - timezone: the business's
// - marks: `{studentId, outcome, previousOutcome}`
// - status: PENDING, CONFLICT (with `currentSession`) or REJECTED (with `errorCode`)
import {nanoid} from 'nanoid/non-secure';

export function createEntry(session, timezone, marks) {
  return {id: nanoid(), session, timezone, marks, status: 'PENDING'};
}

/** Returns the session's entries that may yet be saved. */
export function listSessionEntries(entries, sessionId) {
  return entries.filter(entry => entry.session.id === sessionId && entry.status !== 'REJECTED');
}

/** Returns the conflicts and rejections, which wait for the user. */
export function listRefusedEntries(entries) {
  return entries.filter(entry => entry.status !== 'PENDING');
}

export function hasNewRefusal(entries, previousEntries) {
  return listRefusedEntries(entries).length > listRefusedEntries(previousEntries).length;
}

/** Returns the oldest pending entry whose session has no conflict and is not deferred. */
export function findSendableEntry(entries, deferredSessionIds) {
  const conflicts = entries.filter(entry => entry.status === 'CONFLICT');
  const blockedIds = [...deferredSessionIds, ...conflicts.map(entry => entry.session.id)];
  return entries.find(
    entry => entry.status === 'PENDING' && !blockedIds.includes(entry.session.id),
  );
}

export function findRosterStudent(session, studentId) {
  return session.students.find(student => student.id === studentId);
}

/** Returns `{studentId, name, outcome}` for each student's last mark in one session's entries. */
export function listFinalMarks(sessionEntries) {
  const marksByStudentId = new Map();
  for (const {session, marks} of sessionEntries) {
    for (const {studentId, outcome} of marks) {
      const {name} = findRosterStudent(session, studentId);
      marksByStudentId.set(studentId, {studentId, name, outcome});
    }
  }
  return [...marksByStudentId.values()];
}

/** Returns the final marks whose outcome `currentSession` does not already have. */
export function listUnsavedMarks(sessionEntries, currentSession) {
  return listFinalMarks(sessionEntries).filter(
    ({studentId, outcome}) =>
      outcome !== (findRosterStudent(currentSession, studentId)?.outcome ?? null),
  );
}

/** Returns the unsaved marks that `currentSession` can accept, as marks of a request against it. */
export function rebaseMarks(sessionEntries, currentSession) {
  if (currentSession.status === 'CANCELLED') {
    return [];
  }
  return listUnsavedMarks(sessionEntries, currentSession).flatMap(({studentId, outcome}) => {
    const student = findRosterStudent(currentSession, studentId);
    return student ? [{studentId, outcome, previousOutcome: student.outcome}] : [];
  });
}

function getSessionStatus(session, students) {
  if (students.every(student => student.outcome !== null)) {
    return 'COMPLETED';
  }
  return session.originalStartsAt ? 'RESCHEDULED' : 'SCHEDULED';
}

/**
 * Returns the session as it will be once its entries are saved, except for the balances, which
 * only the server computes. Each student with a queued mark has a `syncStatus`.
 */
export function applyQueuedMarks(session, sessionEntries) {
  if (sessionEntries.length === 0 || session.status === 'CANCELLED') {
    return session;
  }
  const finalMarks = listFinalMarks(sessionEntries);
  // A conflict is always on the oldest entry, and holds back the later ones.
  const syncStatus = sessionEntries[0].status;
  const students = session.students.map(student => {
    const mark = finalMarks.find(({studentId}) => studentId === student.id);
    return mark ? {...student, outcome: mark.outcome, isAutoMarked: false, syncStatus} : student;
  });
  return {...session, students, status: getSessionStatus(session, students)};
}

/** Counts each student once per session, however often their mark was changed. */
export function countMarks(entries) {
  const markKeys = entries.flatMap(({session, marks}) =>
    marks.map(mark => `${session.id}:${mark.studentId}`),
  );
  return new Set(markKeys).size;
}
