import {changeSession, createStudent} from './fixtures.js';

/** Adds a student for an existing `parent`, who accepts the invitation. */
export async function addChild(school, parent, studentFields) {
  const student = await createStudent(school, {parentEmail: parent.user.email, ...studentFields});
  await parent.post(`/invitations/${student.parentLinks[0].id}/answer`, {isAccepted: true});
  return student;
}

export function addParentLink(school, student, email) {
  return school.owner.post(`/students/${student.id}/parent-links`, {email});
}

export function moveSession(school, session, startsAt, fields) {
  return changeSession(school.owner, session, 'reschedule', {
    startsAt,
    scope: 'THIS_ONLY',
    ...fields,
  });
}

export function reportAbsence({parent, student}, session, note) {
  const path = `/students/${student.id}/sessions/${session.id}/report-absence`;
  return parent.post(path, {startsAt: session.startsAt, note});
}

export function withdrawAbsence({parent, student}, session) {
  return parent.post(`/students/${student.id}/sessions/${session.id}/withdraw-absence`, {});
}
