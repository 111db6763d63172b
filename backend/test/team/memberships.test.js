import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {
  createCoach,
  createSchool,
  createSeries,
  createStudent,
  createUniqueEmail,
  createUser,
  markSession,
} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';
import {createCoachSession, deactivateCoach, updatePermissions} from '../support/teamFixtures.js';

const server = await setUpTestServer();
let school;

beforeEach(async () => {
  school = await createSchool(server);
});

function inviteCoach(email = createUniqueEmail()) {
  return school.owner.post(`${school.path}/memberships`, {email});
}

function getTeamPage(query = '') {
  return school.owner.get(`${school.path}/memberships?${query}`);
}

function listNames(page) {
  return page.items.map(member => member.name);
}

function listGrantedPermissions({permissions}) {
  return Object.keys(permissions).filter(name => permissions[name]);
}

test('a new coach has markAttendance only', async () => {
  assert.deepEqual(listGrantedPermissions(await inviteCoach()), ['markAttendance']);
});

test('inviting a member again names the email field', async () => {
  await assert.rejects(inviteCoach(school.owner.user.email), {status: 409, fieldNames: ['email']});
});

test('an invited user is listed by email until they accept', async () => {
  const {user} = await createUser(server);
  await inviteCoach(user.email);

  assert.deepEqual(listNames(await getTeamPage()), [user.email, 'Mei Tan']);
});

test('resending emails the invitation again', async () => {
  const email = createUniqueEmail();
  const {id} = await inviteCoach(email);

  await school.owner.post(`/memberships/${id}/resend`, {});

  await server.drainJobs();
  assert.equal(server.mailer.listEmailsTo(email).length, 2);
});

test('refuses a second resend within ten minutes', async () => {
  const {id} = await inviteCoach();
  await school.owner.post(`/memberships/${id}/resend`, {});
  server.clock.setInstant('2027-03-01T09:09:00+08:00');

  await assert.rejects(school.owner.post(`/memberships/${id}/resend`, {}), {status: 429});
});

test('a withdrawn invitation gives no membership at sign-in', async () => {
  const email = createUniqueEmail();
  const {id} = await inviteCoach(email);

  await school.owner.post(`/memberships/${id}/withdraw`, {});

  const client = await server.signIn(email);
  assert.deepEqual((await client.get('/me')).memberships, []);
});

test('refuses to withdraw an accepted invitation', async () => {
  const {membership} = await createCoach(school);

  await assert.rejects(school.owner.post(`/memberships/${membership.id}/withdraw`, {}), {
    code: 'MEMBERSHIP_STATUS_MISMATCH',
  });
});

test('a permission change keeps the permissions that it omits', async () => {
  const coach = await createCoach(school);

  const membership = await updatePermissions(school, coach, {viewReports: true});

  assert.deepEqual(listGrantedPermissions(membership), ['markAttendance', 'viewReports']);
});

test('a revoked permission gives 403 at the next request', async () => {
  const coach = await createCoach(school, {permissions: {viewStudents: true}});
  await coach.get(`${school.path}/students`);

  await updatePermissions(school, coach, {viewStudents: false});

  await assert.rejects(coach.get(`${school.path}/students`), {status: 403});
});

test("refuses to change the Owner's permissions", async () => {
  await assert.rejects(updatePermissions(school, school.owner, {viewReports: false}), {
    code: 'OWNER_MEMBERSHIP',
  });
});

test('the team list counts the sessions of this week', async () => {
  const coach = await createCoach(school);
  await createSeries(school, [await createStudent(school)], {
    coachMembershipId: coach.membership.id,
  });

  const {items} = await getTeamPage('search=daniel');

  assert.deepEqual(
    items.map(member => member.weekSessionCount),
    [2],
  );
});

test('the next page of the team list continues with deactivated coaches', async () => {
  await deactivateCoach(school, await createCoach(school, {name: 'Arjun Nair'}));
  await createCoach(school, {name: 'Nurul Huda'});
  const {nextCursor} = await getTeamPage('limit=2');

  assert.deepEqual(listNames(await getTeamPage(`limit=2&cursor=${nextCursor}`)), ['Arjun Nair']);
});

test('time taught counts completed sessions in the month of their local date', async () => {
  const coach = await createCoach(school);
  const students = [await createStudent(school)];
  await markSession(coach, await createCoachSession(school, coach, students, '07:00'), 'ATTENDED');
  await markSession(
    coach,
    await createCoachSession(school, coach, students, '23:00', '2027-02-28'),
    'ATTENDED',
  );
  await createCoachSession(school, coach, students, '08:00');

  const {taughtMinutes} = await school.owner.get(`/memberships/${coach.membership.id}`);

  assert.deepEqual(taughtMinutes, {thisWeek: 45, thisMonth: 45, lastMonth: 45});
});
