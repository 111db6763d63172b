import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {createSchool, createSession, createStudent, markSession} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
const DUE_INSTANT = '2027-03-02T16:45:00+08:00';
let school;
let session;

beforeEach(async () => {
  school = await createSchool(server);
  session = await createSession(school, [await createStudent(school)]);
});

function enableAutoMarking() {
  return school.owner.patch(school.path, {autoMarkAttendance: true});
}

async function runAutoMarkingAt(instant) {
  server.clock.setInstant(instant);
  await server.runJob('autoMarkSessions');
  return (await school.owner.get(`/sessions/${session.id}`)).students[0].outcome;
}

test('is off by default', async () => {
  assert.equal(await runAutoMarkingAt(DUE_INSTANT), null);
});

test('marks Attended 24 hours after the session ends', async () => {
  await enableAutoMarking();

  assert.equal(await runAutoMarkingAt('2027-03-02T16:44:00+08:00'), null);
  assert.equal(await runAutoMarkingAt(DUE_INSTANT), 'ATTENDED');
});

test('skips a session that ended before it was turned on', async () => {
  server.clock.setInstant('2027-03-01T17:00:00+08:00');
  await enableAutoMarking();

  assert.equal(await runAutoMarkingAt(DUE_INSTANT), null);
});

test('skips a student whose parent reported an absence', async () => {
  await enableAutoMarking();
  await server.databasePool.query(
    'UPDATE session_students SET absence_reported_at = now() WHERE session_id = $1',
    [session.id],
  );

  assert.equal(await runAutoMarkingAt(DUE_INSTANT), null);
});

test('does not mark again after an undo', async () => {
  await enableAutoMarking();
  await runAutoMarkingAt(DUE_INSTANT);

  await markSession(school.owner, session, null);

  assert.equal(await runAutoMarkingAt(DUE_INSTANT), null);
});

test("a person's mark replaces an automatic one without a conflict", async () => {
  await enableAutoMarking();
  await runAutoMarkingAt(DUE_INSTANT);

  const marked = await markSession(school.owner, session, 'EXCUSED');

  assert.equal(marked.students[0].outcome, 'EXCUSED');
});
