import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {listActiveDates} from '../support/cancellationFixtures.js';
import {
  changeSession,
  createSchool,
  createSeries,
  createStudent,
  getStudent,
  listSessions,
  markSession,
} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
let school;
let students;
let sessions;

beforeEach(async () => {
  school = await createSchool(server);
  students = [await createStudent(school), await createStudent(school, {name: 'Ben Koh'})];
  await createSeries(school, students, {occurrences: 3});
  sessions = await listSessions(school);
});

async function listRosterSizes() {
  return (await listSessions(school)).map(session => session.studentIds.length);
}

async function addNewStudent(session, scope) {
  const {id: studentId} = await createStudent(school, {name: 'Chloe Ng'});
  return changeSession(school.owner, session, 'add-student', {studentId, scope});
}

function removeStudent(session, student, fields) {
  const input = {studentId: student.id, scope: 'THIS_ONLY', ...fields};
  return changeSession(school.owner, session, 'remove-student', input);
}

test('refuses to cancel a marked session without discardMarks', async () => {
  await markSession(school.owner, sessions[0], 'ATTENDED');

  const request = changeSession(school.owner, sessions[0], 'cancel', {reason: 'Rain'});

  await assert.rejects(request, {status: 409, code: 'SESSION_MARKED'});
});

test('a restored session is unmarked', async () => {
  await markSession(school.owner, sessions[0], 'ATTENDED');
  const cancelled = await changeSession(school.owner, sessions[0], 'cancel', {
    reason: 'Rain',
    discardMarks: true,
  });

  const restored = await changeSession(school.owner, cancelled, 'restore');

  assert.deepEqual([restored.status, restored.students[0].outcome], ['SCHEDULED', null]);
});

test('adds a student to one session', async () => {
  await addNewStudent(sessions[1], 'THIS_ONLY');

  assert.deepEqual(await listRosterSizes(), [2, 3, 2]);
});

test('adds a student from one session on', async () => {
  await addNewStudent(sessions[1], 'THIS_AND_FOLLOWING');

  assert.deepEqual(await listRosterSizes(), [2, 3, 3]);
});

test('adding a student reopens a completed session', async () => {
  await markSession(school.owner, sessions[0], 'ATTENDED');

  const session = await addNewStudent(sessions[0], 'THIS_ONLY');

  assert.equal(session.status, 'SCHEDULED');
});

test('a one-session roster change carries over a series move', async () => {
  await addNewStudent(sessions[1], 'THIS_ONLY');

  await changeSession(school.owner, sessions[0], 'reschedule', {
    startsAt: '2027-03-01T17:00:00+08:00',
    scope: 'THIS_AND_FOLLOWING',
  });

  const [, moved] = await listSessions(school);
  assert.deepEqual([moved.startsAt, moved.studentIds.length], ['2027-03-03T09:00:00.000Z', 3]);
});

test('removes a student from one session on', async () => {
  await removeStudent(sessions[1], students[0], {scope: 'THIS_AND_FOLLOWING'});

  assert.deepEqual(await listRosterSizes(), [2, 1, 1]);
});

test('refuses to remove a marked student without discardMarks', async () => {
  await markSession(school.owner, sessions[0], 'ATTENDED');

  await assert.rejects(removeStudent(sessions[0], students[0]), {
    status: 409,
    code: 'SESSION_MARKED',
  });
});

test("removing a marked student discards only that student's mark", async () => {
  await markSession(school.owner, sessions[0], 'ATTENDED');

  await removeStudent(sessions[0], students[0], {discardMarks: true});

  assert.equal((await getStudent(school, students[0])).owedLessons, 0);
  assert.equal((await getStudent(school, students[1])).owedLessons, 1);
});

test('refuses to remove the last student', async () => {
  const session = await removeStudent(sessions[0], students[0]);

  await assert.rejects(removeStudent(session, students[1]), {status: 409, code: 'LAST_STUDENT'});
});

test('ending a series with discardMarks cancels a later session that has one excused student', async () => {
  const school = await createSchool(server);
  const students = [await createStudent(school), await createStudent(school, {name: 'Ben Goh'})];
  await createSeries(school, students, {weekdays: [1], occurrences: 3});
  const [first, , third] = await listSessions(school);
  await markSession(school.owner, {...third, students: [third.students[0]]}, 'EXCUSED');

  await changeSession(school.owner, first, 'cancel', {
    reason: 'Class ended',
    scope: 'THIS_AND_FOLLOWING',
    discardMarks: true,
  });

  assert.deepEqual(await listActiveDates(school), []);
});
