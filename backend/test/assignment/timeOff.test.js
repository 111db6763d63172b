import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {
  changeSession,
  createSchool,
  createSession,
  createStudent,
  listNotifications,
  markSession,
} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';
import {
  buildTimeOffInput,
  createCoachSession,
  createTeam,
  createTimeOff,
  listSessionCoachNames,
} from '../support/teamFixtures.js';

const server = await setUpTestServer();
let school, daniel, nurul, parent, student, sessions;

beforeEach(async () => {
  ({school, daniel, nurul, parent, student} = await createTeam(server));
  sessions = [
    await createCoachSession(school, daniel, [student], '10:00'),
    await createCoachSession(school, daniel, [student], '16:00'),
  ];
});

async function listAffectedSessions() {
  const preview = await school.owner.post(
    `${school.path}/time-off/preview`,
    buildTimeOffInput(daniel),
  );
  return preview.sessions;
}

function coverSessions(coveredSessions, substitute = nurul) {
  const assignments = coveredSessions.map(({id, version}) => ({
    sessionId: id,
    version,
    coachMembershipId: substitute.membership.id,
  }));
  return createTimeOff(school, daniel, {assignments});
}

async function listTimeOffDates() {
  const {items} = await school.owner.get(`${school.path}/time-off`);
  return items.map(({startDate, endDate}) => [startDate, endDate]);
}

test('the preview proposes a coach who is free for each session', async () => {
  await createCoachSession(school, school.owner, [student], '10:00');
  await createCoachSession(school, nurul, [student], '16:00');

  const proposedIds = (await listAffectedSessions()).map(session => session.proposedCoachId);

  assert.deepEqual(proposedIds, [nurul.membership.id, school.owner.membership.id]);
});

test('the preview leaves out completed and cancelled sessions', async () => {
  await markSession(daniel, sessions[0], 'ATTENDED');
  await changeSession(school.owner, sessions[1], 'cancel', {reason: 'Haze'});

  assert.deepEqual(await listAffectedSessions(), []);
});

test('a session that has ended needs no cover', async () => {
  server.clock.setInstant('2027-03-01T12:00:00+08:00');

  const {uncoveredCount} = await createTimeOff(school, daniel);

  assert.equal(uncoveredCount, 1);
});

test('saving assigns the substitutes', async () => {
  await coverSessions(sessions);

  assert.deepEqual(await listSessionCoachNames(school), ['Nurul Huda', 'Nurul Huda']);
});

test('covering a day gives the parent and both coaches one notice each', async () => {
  await coverSessions(sessions);

  for (const client of [parent, daniel, nurul]) {
    assert.equal((await listNotifications(client, 'COACH_CHANGED')).length, 1);
  }
});

test('a session without an assignment is listed as uncovered', async () => {
  await coverSessions([sessions[0]]);

  const {items} = await school.owner.get(`${school.path}/uncovered-sessions`);

  assert.deepEqual(
    items.map(({id, isUncovered}) => [id, isUncovered]),
    [[sessions[1].id, true]],
  );
});

test('the summary counts uncovered sessions and gives the first start', async () => {
  await createTimeOff(school, daniel);

  assert.deepEqual(await school.owner.get(`${school.path}/uncovered-summary`), {
    sessionCount: 2,
    firstStartsAt: '2027-03-01T02:00:00.000Z',
  });
});

test('one stale assignment saves nothing', async () => {
  const staleSession = {...sessions[1], version: 0};

  await assert.rejects(coverSessions([sessions[0], staleSession]), {code: 'VERSION_MISMATCH'});

  assert.deepEqual(await listSessionCoachNames(school), ['Daniel Ong', 'Daniel Ong']);
  assert.deepEqual(await listTimeOffDates(), []);
});

test('refuses the absent coach as the substitute', async () => {
  await assert.rejects(coverSessions(sessions, daniel), {code: 'SAME_COACH'});
});

test("refuses another coach's session", async () => {
  const session = await createSession(school, [student]);

  await assert.rejects(coverSessions([session]), {fieldNames: ['assignments.sessionId']});
});

test('refuses a session of another business', async () => {
  const otherSchool = await createSchool(server);
  const session = await createSession(otherSchool, [await createStudent(otherSchool)]);

  await assert.rejects(coverSessions([session]), {status: 404});
});

test('refuses two assignments for one session', async () => {
  await assert.rejects(coverSessions([sessions[0], sessions[0]]), {fieldNames: ['assignments']});
});

test('refuses time off of 121 days', async () => {
  await assert.rejects(createTimeOff(school, daniel, {endDate: '2027-06-29'}), {
    fieldNames: ['endDate'],
  });
});

test('refuses time off that has ended', async () => {
  const dates = {startDate: '2027-02-28', endDate: '2027-02-28'};

  await assert.rejects(createTimeOff(school, daniel, dates), {code: 'TIME_OFF_ENDED'});
});

test('overlapping time off merges into one range', async () => {
  await createTimeOff(school, daniel, {endDate: '2027-03-03'});

  await createTimeOff(school, daniel, {startDate: '2027-03-03', endDate: '2027-03-05'});

  assert.deepEqual(await listTimeOffDates(), [['2027-03-01', '2027-03-05']]);
});

test('removing time off keeps the substitutes by default', async () => {
  const {id} = await coverSessions(sessions);

  await school.owner.post(`/time-off/${id}/remove`, {});

  assert.deepEqual(await listSessionCoachNames(school), ['Nurul Huda', 'Nurul Huda']);
});

test('removing time off with returnSessions gives the sessions back', async () => {
  const {id} = await coverSessions(sessions);

  await school.owner.post(`/time-off/${id}/remove`, {returnSessions: true});

  assert.deepEqual(await listSessionCoachNames(school), ['Daniel Ong', 'Daniel Ong']);
});
