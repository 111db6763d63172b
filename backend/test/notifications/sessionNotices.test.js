import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {addChild} from '../support/familyFixtures.js';
import {
  changeSession,
  createCoach,
  createFamily,
  createSchool,
  createSeries,
  createSession,
  createStudent,
  listNotifications,
  listSessions,
} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';
import {createCoachSession, createTeam} from '../support/teamFixtures.js';

const server = await setUpTestServer();
let school;
let parent;
let coach;
let session;

beforeEach(async () => {
  school = await createSchool(server);
  coach = await createCoach(school, {permissions: {manageSchedule: true}});
  const family = await createFamily(school);
  parent = family.parent;
  const students = [family.student, await createStudent(school, {name: 'Ben Koh'})];
  await createSeries(school, students, {coachMembershipId: coach.membership.id});
  [session] = await listSessions(school);
});

function moveSession(scope) {
  return changeSession(school.owner, session, 'reschedule', {
    startsAt: '2027-03-01T17:00:00+08:00',
    scope,
  });
}

test("a parent's notice names the school, their own child and both times", async () => {
  await moveSession('THIS_ONLY');

  const [{payload}] = await listNotifications(parent, 'RESCHEDULED');
  assert.equal(payload.title, 'Lesson moved for Ava Lim at Test Swim');
  assert.equal(payload.body, 'Mon 1 Mar, 5:00 pm at Bishan Pool (was Mon 1 Mar, 4:00 pm)');
});

test('a move of eight sessions gives a parent one notice', async () => {
  await moveSession('THIS_AND_FOLLOWING');

  assert.equal((await listNotifications(parent, 'RESCHEDULED')).length, 1);
});

test('a cancellation is emailed with its reason', async () => {
  await changeSession(school.owner, session, 'cancel', {reason: 'Lightning'});

  await server.drainJobs();

  const emails = server.mailer.listEmailsTo(parent.user.email);
  assert.equal(emails.filter(email => email.text.includes('Reason: Lightning')).length, 1);
});

test('a notice is passed to the push gateway', async () => {
  await moveSession('THIS_ONLY');

  await server.drainJobs();

  const sends = server.pushGateway.sends.filter(send => send.userId === parent.user.id);
  assert.deepEqual(
    sends.map(send => send.payload.type),
    ['RESCHEDULED'],
  );
});

test('a coach is told when someone else moves their session', async () => {
  await moveSession('THIS_ONLY');

  assert.equal((await listNotifications(coach, 'RESCHEDULED')).length, 1);
});

test('a coach is not told of their own cancellation', async () => {
  await changeSession(coach, session, 'cancel', {reason: 'Unwell'});

  assert.deepEqual(await listNotifications(coach, 'CANCELLED'), []);
});

test('archiving a student tells the coach whose lesson it removes', async () => {
  const {school, daniel, student} = await createTeam(server);
  await createCoachSession(school, daniel, [student], '16:00');

  await school.owner.post(`/students/${student.id}/archive`, {});

  assert.equal((await listNotifications(daniel, 'STUDENT_REMOVED')).length, 1);
});

test('a coach who teaches their own child gets one notice of a move', async () => {
  const school = await createSchool(server);
  const coach = await createCoach(school);
  const session = await createCoachSession(school, coach, [await addChild(school, coach)], '16:00');

  await changeSession(school.owner, session, 'reschedule', {
    startsAt: '2027-03-02T16:00:00+08:00',
    scope: 'THIS_ONLY',
  });

  assert.equal((await listNotifications(coach, 'RESCHEDULED')).length, 1);
});

test("an inbox row opens a linked child while a sibling's invitation is pending", async () => {
  const school = await createSchool(server);
  const {student, parent} = await createFamily(school, {name: 'Zoe Lim'});
  const sibling = await createStudent(school, {parentEmail: parent.user.email});
  const session = await createSession(school, [student, sibling]);

  await changeSession(school.owner, session, 'cancel', {reason: 'Lightning'});

  const [notice] = await listNotifications(parent, 'CANCELLED');
  assert.equal((await parent.get(`/students/${notice.payload.studentId}`)).name, 'Zoe Lim');
});
