import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {
  changeSession,
  createSchool,
  listNotifications,
  listSessions,
  markSession,
} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';
import {
  assignCoach,
  createTeamWithSeries,
  deactivateCoach,
  listSessionCoachNames,
} from '../support/teamFixtures.js';

const server = await setUpTestServer();
const FIRST_TWO_WEEKS = {to: '2027-03-14'};
let school, daniel, nurul, parent, sessions;

beforeEach(async () => {
  ({school, daniel, nurul, parent, sessions} = await createTeamWithSeries(server));
});

function cancelSession(session) {
  return changeSession(school.owner, session, 'cancel', {reason: 'Lightning'});
}

async function restoreFirstSession() {
  const [session] = await listSessions(school);
  return changeSession(school.owner, session, 'restore');
}

function leaveSchool(coach) {
  return coach.post(`${school.path}/leave`, {});
}

function reactivateCoach(coach) {
  return school.owner.post(`/memberships/${coach.membership.id}/reactivate`, {});
}

test("a deactivated coach's next request gives 403", async () => {
  await deactivateCoach(school, daniel);

  await assert.rejects(daniel.get(school.path), {status: 403, code: 'MEMBERSHIP_DEACTIVATED'});
});

test('future sessions go to the Owner by default', async () => {
  await deactivateCoach(school, daniel);

  assert.deepEqual(await listSessionCoachNames(school, FIRST_TWO_WEEKS), ['Mei Tan', 'Mei Tan']);
});

test('a past session keeps the deactivated coach', async () => {
  server.clock.setInstant('2027-03-02T09:00:00+08:00');

  await deactivateCoach(school, daniel, nurul);

  assert.deepEqual(await listSessionCoachNames(school, FIRST_TWO_WEEKS), [
    'Daniel Ong',
    'Nurul Huda',
  ]);
});

test('sessions generated after the handover go to the replacement', async () => {
  await deactivateCoach(school, daniel, nurul);
  server.clock.setInstant('2027-03-08T09:00:00+08:00');

  await server.runJob('extendSeries');

  assert.deepEqual(await listSessionCoachNames(school, {from: '2027-05-24'}), ['Nurul Huda']);
});

test('an arranged substitute stays, and substitutes for the replacement', async () => {
  await assignCoach(school, sessions[0], nurul);

  await deactivateCoach(school, daniel);

  const [{coachName, regularCoachName}] = await listSessions(school);
  assert.deepEqual([coachName, regularCoachName], ['Nurul Huda', 'Mei Tan']);
});

test('deactivating a substitute keeps the regular coach of their session', async () => {
  await assignCoach(school, sessions[0], nurul);

  await deactivateCoach(school, nurul);

  const [{coachName, regularCoachName}] = await listSessions(school);
  assert.deepEqual([coachName, regularCoachName], ['Mei Tan', 'Daniel Ong']);
});

test('a restored future session has the replacement', async () => {
  await cancelSession(sessions[0]);
  await deactivateCoach(school, daniel, nurul);

  assert.equal((await restoreFirstSession()).coachName, 'Nurul Huda');
});

test('a restored past session of a deactivated coach goes to the Owner', async () => {
  await cancelSession(sessions[0]);
  server.clock.setInstant('2027-03-02T09:00:00+08:00');
  await deactivateCoach(school, daniel, nurul);

  assert.equal((await restoreFirstSession()).coachName, 'Mei Tan');
});

test('a future session that is unmarked after the handover is flagged as uncovered', async () => {
  const excusedSession = await markSession(school.owner, sessions[1], 'EXCUSED');
  await deactivateCoach(school, daniel);

  const session = await markSession(school.owner, excusedSession, null);

  assert.equal(session.isUncovered, true);
});

test('a handover gives the parent and both coaches one notice each', async () => {
  await deactivateCoach(school, daniel, nurul);

  for (const client of [parent, daniel, nurul]) {
    assert.equal((await listNotifications(client, 'COACH_CHANGED')).length, 1);
  }
});

test('refuses the coach as their own replacement', async () => {
  await assert.rejects(deactivateCoach(school, daniel, daniel), {
    status: 400,
    fieldNames: ['replacementMembershipId'],
  });
});

test('refuses a replacement from another business', async () => {
  const otherSchool = await createSchool(server);

  await assert.rejects(deactivateCoach(school, daniel, otherSchool.owner), {status: 404});
});

test('refuses to deactivate the Owner', async () => {
  await assert.rejects(deactivateCoach(school, school.owner, nurul), {code: 'OWNER_MEMBERSHIP'});
});

test('an assignment that races a deactivation leaves no session with that coach', async () => {
  await Promise.allSettled([
    ...sessions.slice(0, 4).map(session => assignCoach(school, session, nurul)),
    deactivateCoach(school, nurul),
  ]);

  assert.equal((await listSessionCoachNames(school)).includes('Nurul Huda'), false);
});

test('a reactivated coach has access again', async () => {
  await deactivateCoach(school, daniel);

  await reactivateCoach(daniel);

  assert.equal((await daniel.get(school.path)).name, 'Test Swim');
});

test('a coach who leaves no longer has the business', async () => {
  await leaveSchool(daniel);

  assert.deepEqual((await daniel.get('/me')).memberships, []);
});

test('a coach who leaves is still named on the session that they taught', async () => {
  await markSession(daniel, sessions[0], 'ATTENDED');

  await leaveSchool(daniel);

  assert.deepEqual(await listSessionCoachNames(school, FIRST_TWO_WEEKS), ['Daniel Ong', 'Mei Tan']);
});

test('the Owner gets one notice when a coach leaves', async () => {
  await leaveSchool(daniel);

  const {items} = await school.owner.get('/notifications');
  assert.deepEqual(
    items.map(notice => notice.payload.title),
    ['Daniel Ong left Test Swim'],
  );
});

test('refuses to reactivate a coach who left', async () => {
  await leaveSchool(daniel);

  await assert.rejects(reactivateCoach(daniel), {code: 'COACH_LEFT'});
});

test('a coach who left can accept a new invitation', async () => {
  await leaveSchool(daniel);
  const {id} = await school.owner.post(`${school.path}/memberships`, {email: daniel.user.email});

  await daniel.post(`/invitations/${id}/answer`, {isAccepted: true});

  assert.equal((await daniel.get(school.path)).name, 'Test Swim');
});

test('the Owner cannot leave', async () => {
  await assert.rejects(leaveSchool(school.owner), {code: 'OWNER_MEMBERSHIP'});
});
