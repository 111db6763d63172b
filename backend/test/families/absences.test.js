import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {moveSession, reportAbsence, withdrawAbsence} from '../support/familyFixtures.js';
import {
  changeSession,
  createCoach,
  createFamily,
  createPackage,
  createSchool,
  createSession,
  createStudent,
  getStudent,
  listNotifications,
  markSession,
} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
let school, coach, family, session;

beforeEach(async () => {
  school = await createSchool(server);
  coach = await createCoach(school);
  family = await createFamily(school);
  const students = [family.student, await createStudent(school, {name: 'Ben Koh'})];
  session = await createSession(school, students, {coachMembershipId: coach.membership.id});
});

async function listRosterAbsences() {
  const {students} = await coach.get(`/sessions/${session.id}`);
  return students
    .filter(student => student.isAbsenceReported)
    .map(student => [student.name, student.absenceNote]);
}

test('shows a reported absence on the roster', async () => {
  await reportAbsence(family, session, 'Fever');

  assert.deepEqual(await listRosterAbsences(), [['Ava Lim', 'Fever']]);
});

test("notifies the lesson's coach", async () => {
  await reportAbsence(family, session, 'Fever');

  const [{payload}] = await listNotifications(coach, 'ABSENCE_REPORTED');
  assert.equal(payload.title, "Ava Lim can't attend a lesson at Test Swim");
  assert.equal(payload.body, 'Mon 1 Mar, 4:00 pm at Bishan Pool\nNote: Fever');
  assert.equal(payload.sessionId, session.id);
});

test('a repeated report sends no second notice', async () => {
  await reportAbsence(family, session);
  await reportAbsence(family, session);

  assert.equal((await listNotifications(coach, 'ABSENCE_REPORTED')).length, 1);
});

test('a report changes no credit', async () => {
  await createPackage(school, family.student);

  await reportAbsence(family, session);

  assert.equal((await getStudent(school, family.student)).remainingCredits, 10);
});

test('a mark that was queued before the report is still accepted', async () => {
  await reportAbsence(family, session);

  assert.equal((await markSession(coach, session, 'NO_SHOW')).status, 'COMPLETED');
});

test('automatic marking leaves the absent child unmarked', async () => {
  await school.owner.patch(school.path, {autoMarkAttendance: true});
  await reportAbsence(family, session);
  server.clock.setInstant('2027-03-02T17:00:00+08:00');

  await server.runJob('autoMarkSessions');

  const {students} = await coach.get(`/sessions/${session.id}`);
  assert.deepEqual(
    students.map(student => student.outcome),
    [null, 'ATTENDED'],
  );
});

test('withdrawing clears the roster', async () => {
  await reportAbsence(family, session, 'Fever');

  await withdrawAbsence(family, session);

  assert.deepEqual(await listRosterAbsences(), []);
});

test('withdrawing notifies the coach', async () => {
  await reportAbsence(family, session);

  await withdrawAbsence(family, session);

  const [{payload}] = await listNotifications(coach, 'ABSENCE_WITHDRAWN');
  assert.equal(payload.title, 'Ava Lim can attend after all at Test Swim');
});

test('a move within the day keeps the absence', async () => {
  await reportAbsence(family, session, 'Fever');

  await moveSession(school, session, '2027-03-01T18:00:00+08:00');

  assert.deepEqual(await listRosterAbsences(), [['Ava Lim', 'Fever']]);
});

test('a move to another day clears the absence', async () => {
  await reportAbsence(family, session, 'Fever');

  await moveSession(school, session, '2027-03-02T07:00:00+08:00');

  assert.deepEqual(await listRosterAbsences(), []);
});

test('refuses a report for a time that the lesson no longer has', async () => {
  await moveSession(school, session, '2027-03-02T16:00:00+08:00');

  await assert.rejects(reportAbsence(family, session), {code: 'SESSION_MOVED'});
});

test('refuses a report for a cancelled lesson', async () => {
  await changeSession(school.owner, session, 'cancel', {reason: 'Lightning'});

  await assert.rejects(reportAbsence(family, session), {code: 'SESSION_CANCELLED'});
});

test('refuses a report once the child is marked', async () => {
  await markSession(coach, session, 'NO_SHOW');

  await assert.rejects(reportAbsence(family, session), {code: 'STUDENT_MARKED'});
});

test('refuses a report once the lesson has ended', async () => {
  server.clock.setInstant('2027-03-01T16:45:00+08:00');

  await assert.rejects(reportAbsence(family, session), {code: 'SESSION_ENDED'});
});

test('refuses a report for a lesson that the child is not in', async () => {
  await assert.rejects(reportAbsence(await createFamily(school), session), {status: 404});
});

test('refuses a note of more than 200 characters', async () => {
  await assert.rejects(reportAbsence(family, session, 'x'.repeat(201)), {fieldNames: ['note']});
});
