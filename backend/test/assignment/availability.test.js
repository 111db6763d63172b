import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {changeSession, createSchool, createStudent, markSession} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';
import {
  createCoachSession,
  createTeamWithSeries,
  createTimeOff,
  deactivateCoach,
} from '../support/teamFixtures.js';

const server = await setUpTestServer();
let school, daniel, nurul, student, sessions;

beforeEach(async () => {
  ({school, daniel, nurul, student, sessions} = await createTeamWithSeries(server));
});

async function listAvailability(startsAt, fields) {
  const input = {sessions: [{startsAt, durationMin: 45}], ...fields};
  return (await school.owner.post(`${school.path}/coach-availability`, input)).items;
}

function findCoach(coaches, {membership}) {
  return coaches.find(coach => coach.id === membership.id);
}

test('names the session that a busy coach teaches', async () => {
  const coaches = await listAvailability('2027-03-01T16:30:00+08:00');

  assert.deepEqual(findCoach(coaches, daniel).firstConflict, {
    type: 'COACH',
    date: '2027-03-01',
    sessionId: sessions[0].id,
    startsAt: '2027-03-01T08:00:00.000Z',
    location: 'Bishan Pool',
    studentNames: ['Ava Lim'],
  });
});

test('a cancelled session leaves its coach free', async () => {
  await changeSession(school.owner, sessions[0], 'cancel', {reason: 'Haze'});

  const coaches = await listAvailability('2027-03-01T16:00:00+08:00');

  assert.equal(findCoach(coaches, daniel).firstConflict, null);
});

test('a session does not conflict with itself', async () => {
  const {items} = await school.owner.get(`/sessions/${sessions[0].id}/coach-availability`);

  assert.equal(findCoach(items, daniel).firstConflict, null);
});

test('time off applies to the local date of an early session', async () => {
  await createTimeOff(school, nurul, {startDate: '2027-03-06', endDate: '2027-03-06'});

  const coaches = await listAvailability('2027-03-06T07:00:00+08:00');

  assert.equal(findCoach(coaches, nurul).firstConflict.type, 'TIME_OFF');
});

test('THIS_AND_FOLLOWING checks every generated date', async () => {
  await createTimeOff(school, nurul, {startDate: '2027-05-10', endDate: '2027-05-17'});

  const {items} = await school.owner.get(
    `/sessions/${sessions[0].id}/coach-availability?scope=THIS_AND_FOLLOWING`,
  );

  assert.deepEqual(findCoach(items, nurul).conflictDates, ['2027-05-10', '2027-05-17']);
});

test('a free coach who has taught the student comes first', async () => {
  await markSession(daniel, sessions[0], 'ATTENDED');

  const [coach] = await listAvailability('2027-03-02T10:00:00+08:00', {studentIds: [student.id]});

  assert.equal(coach.name, 'Daniel Ong');
});

test('the workload is that of the week of the session', async () => {
  await createCoachSession(school, daniel, [student], '10:00');

  const coaches = await listAvailability('2027-03-10T10:00:00+08:00');

  assert.equal(findCoach(coaches, daniel).weekSessionCount, 1);
});

test('leaves out a deactivated coach', async () => {
  await deactivateCoach(school, nurul);

  assert.equal(findCoach(await listAvailability('2027-03-02T10:00:00+08:00'), nurul), undefined);
});

test('refuses a student of another business', async () => {
  const {id} = await createStudent(await createSchool(server));

  await assert.rejects(listAvailability('2027-03-02T10:00:00+08:00', {studentIds: [id]}), {
    status: 404,
  });
});

test('replacements are the other coaches, with the fewest conflicts first', async () => {
  await createCoachSession(school, school.owner, [student], '16:00');

  const {items} = await school.owner.get(`/memberships/${daniel.membership.id}/replacements`);

  assert.deepEqual(
    items.map(coach => coach.name),
    ['Nurul Huda', 'Mei Tan'],
  );
});

test("a coach's workload counts their conflicting sessions", async () => {
  await createCoachSession(school, daniel, [student], '10:00');
  await createCoachSession(school, daniel, [student], '16:30');

  const {items} = await school.owner.get(
    `${school.path}/coach-workloads?from=2027-03-01&to=2027-03-01`,
  );

  const {sessionCount, conflictCount} = findCoach(items, daniel);
  assert.deepEqual({sessionCount, conflictCount}, {sessionCount: 3, conflictCount: 2});
});
