import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {createSchool, createStudent, listNotifications, markSession} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';
import {
  assignCoach,
  createCoachSession,
  createTeamWithSeries,
  deactivateCoach,
  listSessionCoachNames,
} from '../support/teamFixtures.js';

const server = await setUpTestServer();
const FIRST_THREE_WEEKS = {to: '2027-03-21'};
let school, daniel, nurul, parent, sessions;

beforeEach(async () => {
  ({school, daniel, nurul, parent, sessions} = await createTeamWithSeries(server));
});

test('THIS_ONLY changes one session', async () => {
  await assignCoach(school, sessions[1], nurul);

  assert.deepEqual(await listSessionCoachNames(school, FIRST_THREE_WEEKS), [
    'Daniel Ong',
    'Nurul Huda',
    'Daniel Ong',
  ]);
});

test('a substituted session names its regular coach', async () => {
  const session = await assignCoach(school, sessions[0], nurul);

  assert.equal(session.regularCoachName, 'Daniel Ong');
});

test('a change of coach leaves the session SCHEDULED with a new version', async () => {
  const {status, version} = await assignCoach(school, sessions[0], nurul);

  assert.deepEqual([status, version], ['SCHEDULED', 2]);
});

test('the session records who changed its coach and when', async () => {
  const {coachChangedByName, coachChangedAt} = await assignCoach(school, sessions[0], nurul);

  assert.deepEqual([coachChangedByName, coachChangedAt], ['Mei Tan', '2027-03-01T01:00:00.000Z']);
});

test('assigning the regular coach again ends the substitution', async () => {
  const substitutedSession = await assignCoach(school, sessions[0], nurul);

  const session = await assignCoach(school, substitutedSession, daniel);

  assert.equal(session.regularCoachMembershipId, null);
});

test('assigning the current coach sends no notice', async () => {
  await assignCoach(school, sessions[0], daniel);

  assert.deepEqual(await listNotifications(parent, 'COACH_CHANGED'), []);
});

test('THIS_AND_FOLLOWING leaves earlier sessions alone', async () => {
  await assignCoach(school, sessions[1], nurul, 'THIS_AND_FOLLOWING');

  assert.deepEqual(await listSessionCoachNames(school, FIRST_THREE_WEEKS), [
    'Daniel Ong',
    'Nurul Huda',
    'Nurul Huda',
  ]);
});

test('THIS_AND_FOLLOWING applies to sessions that are generated later', async () => {
  await assignCoach(school, sessions[1], nurul, 'THIS_AND_FOLLOWING');
  server.clock.setInstant('2027-03-08T09:00:00+08:00');

  await server.runJob('extendSeries');

  assert.deepEqual(await listSessionCoachNames(school, {from: '2027-05-24'}), ['Nurul Huda']);
});

test('THIS_AND_FOLLOWING skips a completed session', async () => {
  await markSession(daniel, sessions[1], 'ATTENDED');

  await assignCoach(school, sessions[0], nurul, 'THIS_AND_FOLLOWING');

  assert.deepEqual(await listSessionCoachNames(school, FIRST_THREE_WEEKS), [
    'Nurul Huda',
    'Daniel Ong',
    'Nurul Huda',
  ]);
});

test('THIS_AND_FOLLOWING keeps a substitute who is already arranged', async () => {
  await assignCoach(school, sessions[1], school.owner);

  await assignCoach(school, sessions[0], nurul, 'THIS_AND_FOLLOWING');

  assert.deepEqual(await listSessionCoachNames(school, FIRST_THREE_WEEKS), [
    'Nurul Huda',
    'Mei Tan',
    'Nurul Huda',
  ]);
});

test('a conflict on a later date is reported and does not block', async () => {
  const students = [await createStudent(school, {name: 'Ben Koh'})];
  await createCoachSession(school, nurul, students, '16:30', '2027-03-15');

  const {conflicts} = await assignCoach(school, sessions[0], nurul, 'THIS_AND_FOLLOWING');

  assert.deepEqual(
    conflicts.map(({type, date}) => [type, date]),
    [['COACH', '2027-03-15']],
  );
});

test('a change of twelve sessions gives the parent and both coaches one notice each', async () => {
  await assignCoach(school, sessions[0], nurul, 'THIS_AND_FOLLOWING');

  for (const client of [parent, daniel, nurul]) {
    assert.equal((await listNotifications(client, 'COACH_CHANGED')).length, 1);
  }
});

test("the parent's notice names both coaches", async () => {
  await assignCoach(school, sessions[0], nurul);

  const [{payload}] = await listNotifications(parent, 'COACH_CHANGED');
  assert.equal(
    payload.body,
    'Mon 1 Mar, 4:00 pm at Bishan Pool with Nurul Huda instead of Daniel Ong',
  );
});

test("the new coach's notice has the session as its subject", async () => {
  await assignCoach(school, sessions[0], nurul);

  const [{payload}] = await listNotifications(nurul, 'COACH_CHANGED');
  assert.equal(payload.sessionId, sessions[0].id);
});

test("the previous coach's notice has the date as its subject", async () => {
  await assignCoach(school, sessions[1], nurul);

  const [{payload}] = await listNotifications(daniel, 'COACH_CHANGED');
  assert.deepEqual([payload.sessionId, payload.date], [undefined, '2027-03-08']);
});

test('refuses to change the coach of a completed session', async () => {
  await markSession(daniel, sessions[0], 'ATTENDED');

  await assert.rejects(assignCoach(school, sessions[0], nurul), {code: 'SESSION_COMPLETED'});
});

test('refuses a stale version', async () => {
  await assignCoach(school, sessions[0], nurul);

  await assert.rejects(assignCoach(school, sessions[0], school.owner), {code: 'VERSION_MISMATCH'});
});

test('refuses a deactivated coach', async () => {
  await deactivateCoach(school, nurul);

  await assert.rejects(assignCoach(school, sessions[0], nurul), {
    code: 'COACH_NOT_ACTIVE',
    fieldNames: ['coachMembershipId'],
  });
});

test('refuses a coach from another business', async () => {
  const otherSchool = await createSchool(server);

  await assert.rejects(assignCoach(school, sessions[0], otherSchool.owner), {status: 404});
});
