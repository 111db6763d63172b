import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {
  changeSession,
  createCoach,
  createPackage,
  createSchool,
  createSession,
  createStudent,
  markSession,
} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
let school;
let session;

beforeEach(async () => {
  school = await createSchool(server);
  const students = [await createStudent(school), await createStudent(school, {name: 'Ben Koh'})];
  session = await createSession(school, students);
});

function moveSession(sessionToMove) {
  const input = {startsAt: '2027-03-02T16:00:00+08:00', scope: 'THIS_ONLY'};
  return changeSession(school.owner, sessionToMove, 'reschedule', input);
}

test('a session stays SCHEDULED while a student is unmarked', async () => {
  const firstStudentOnly = {...session, students: [session.students[0]]};

  const marked = await markSession(school.owner, firstStudentOnly, 'ATTENDED');

  assert.equal(marked.status, 'SCHEDULED');
});

test('a session is COMPLETED once every student has an outcome', async () => {
  const marked = await markSession(school.owner, session, 'ATTENDED');

  assert.equal(marked.status, 'COMPLETED');
});

test('a mark does not increase the version', async () => {
  const marked = await markSession(school.owner, session, 'ATTENDED');

  assert.equal(marked.version, 1);
});

test('undoing the marks of a moved session makes it RESCHEDULED again', async () => {
  const marked = await markSession(school.owner, await moveSession(session), 'ATTENDED');

  const unmarked = await markSession(school.owner, marked, null);

  assert.equal(unmarked.status, 'RESCHEDULED');
});

test('refuses a mark with a stale version', async () => {
  await moveSession(session);

  await assert.rejects(markSession(school.owner, session, 'ATTENDED'), {
    status: 409,
    code: 'VERSION_MISMATCH',
  });
});

test("refuses a mark that would overwrite an outcome that the caller hasn't seen", async () => {
  await markSession(school.owner, session, 'EXCUSED');

  await assert.rejects(markSession(school.owner, session, 'ATTENDED'), {
    status: 409,
    code: 'OUTCOME_CONFLICT',
  });
});

test('a repeated mark deducts once', async () => {
  await markSession(school.owner, session, 'ATTENDED');

  const repeated = await markSession(school.owner, session, 'ATTENDED');

  assert.equal(repeated.students[0].owedLessons, 1);
});

test('refuses to mark a cancelled session', async () => {
  const cancelled = await changeSession(school.owner, session, 'cancel', {reason: 'Rain'});

  await assert.rejects(markSession(school.owner, cancelled, 'ATTENDED'), {
    status: 409,
    code: 'SESSION_CANCELLED',
  });
});

test('refuses to move a marked session', async () => {
  await markSession(school.owner, session, 'ATTENDED');

  await assert.rejects(moveSession(session), {status: 409, code: 'SESSION_MARKED'});
});

test('refuses to mark a student who is not on the roster', async () => {
  const otherRoster = {...session, students: [await createStudent(school)]};

  await assert.rejects(markSession(school.owner, otherRoster, 'ATTENDED'), {status: 404});
});

test('lists a session as unmarked only after it has ended', async () => {
  const pastSession = await createSession(school, session.students, {
    startsAt: '2027-02-28T16:00:00+08:00',
  });

  const {items} = await school.owner.get(`${school.path}/unmarked-sessions`);

  assert.deepEqual(
    items.map(({id}) => id),
    [pastSession.id],
  );
});

test('a coach without viewStudents gets no balances on the roster', async () => {
  const coach = await createCoach(school);
  const ownSession = await createSession(school, session.students, {
    coachMembershipId: coach.membership.id,
  });

  const marked = await markSession(coach, ownSession, 'ATTENDED');

  assert.equal(marked.students[0].remainingCredits, undefined);
});

test('a mark names the package that paid for it', async () => {
  const school = await createSchool(server);
  const student = await createStudent(school);
  const creditPackage = await createPackage(school, student);

  const session = await markSession(
    school.owner,
    await createSession(school, [student]),
    'ATTENDED',
  );

  assert.equal(session.students[0].creditPackageId, creditPackage.id);
});
