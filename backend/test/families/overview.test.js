import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {addChild, moveSession} from '../support/familyFixtures.js';
import {
  changeSession,
  createCoach,
  createFamily,
  createPackage,
  createSchool,
  createSeries,
  createSession,
  createStudent,
  listSessions,
  markSession,
} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
let school, student, parent;

beforeEach(async () => {
  school = await createSchool(server);
  ({student, parent} = await createFamily(school));
});

async function getFirstChild() {
  return (await parent.get('/family/overview')).children[0];
}

async function listChanges() {
  const {changes} = await parent.get('/family/overview');
  return changes.map(change => [change.type, change.sessionCount, change.startsAt]);
}

test('the next lesson skips a cancelled one', async () => {
  await createSeries(school, [student]);
  const [first] = await listSessions(school);
  await changeSession(school.owner, first, 'cancel', {reason: 'Lightning'});

  assert.equal((await getFirstChild()).nextBookings[0].startsAt, '2027-03-03T08:00:00.000Z');
});

test('a lesson in progress is still the next lesson', async () => {
  await createSeries(school, [student]);
  server.clock.setInstant('2027-03-01T16:44:00+08:00');

  assert.equal((await getFirstChild()).nextBookings[0].startsAt, '2027-03-01T08:00:00.000Z');
});

test('there is no next lesson once the last one has ended', async () => {
  await createSession(school, [student]);
  server.clock.setInstant('2027-03-01T16:45:00+08:00');

  assert.deepEqual((await getFirstChild()).nextBookings, []);
});

test('counts the credits that end on the earliest expiry', async () => {
  await createPackage(school, student, {lessonsBought: 4, expiresOn: '2027-03-31'});
  await createPackage(school, student, {lessonsBought: 10});
  await markSession(school.owner, await createSession(school, [student]), 'ATTENDED');

  const {remainingCredits, boughtCredits, expiringCredits, earliestExpiry} = await getFirstChild();

  assert.deepEqual(
    {remainingCredits, boughtCredits, expiringCredits, earliestExpiry},
    {remainingCredits: 13, boughtCredits: 14, expiringCredits: 3, earliestExpiry: '2027-03-31'},
  );
});

test("expires each child's credits in their own school's timezone", async () => {
  const sydneySchool = await createSchool(server, {timezone: 'Australia/Sydney'});
  const sibling = await addChild(sydneySchool, parent, {name: 'Lucas Lim'});
  await createPackage(school, student, {expiresOn: '2027-03-01'});
  await createPackage(sydneySchool, sibling, {expiresOn: '2027-03-01'});
  server.clock.setInstant('2027-03-01T23:00:00+08:00');

  const {children} = await parent.get('/family/overview');

  assert.deepEqual(
    children.map(child => [child.name, child.remainingCredits]),
    [
      ['Ava Lim', 10],
      ['Lucas Lim', 0],
    ],
  );
});

test('lists the child of the latest invitation first', async () => {
  server.clock.setInstant('2027-03-02T09:00:00+08:00');
  await addChild(school, parent, {name: 'Zoe Lim'});

  assert.equal((await getFirstChild()).name, 'Zoe Lim');
});

test('reports a moved series as one change', async () => {
  await createSeries(school, [student]);
  const [first] = await listSessions(school);
  await moveSession(school, first, '2027-03-01T17:00:00+08:00', {scope: 'THIS_AND_FOLLOWING'});

  assert.deepEqual(await listChanges(), [['RESCHEDULED', 8, '2027-03-01T09:00:00.000Z']]);
});

test('reports a change for 7 days and no longer', async () => {
  await moveSession(school, await createSession(school, [student]), '2027-03-20T16:00:00+08:00');

  server.clock.setInstant('2027-03-08T09:00:00+08:00');
  assert.equal((await listChanges()).length, 1);
  server.clock.setInstant('2027-03-08T09:01:00+08:00');
  assert.equal((await listChanges()).length, 0);
});

test('reports a restored lesson as restored, not cancelled', async () => {
  const session = await createSession(school, [student]);
  const cancelled = await changeSession(school.owner, session, 'cancel', {reason: 'Lightning'});
  await changeSession(school.owner, cancelled, 'restore');

  assert.deepEqual(await listChanges(), [['RESTORED', 1, '2027-03-01T08:00:00.000Z']]);
});

test('reports both the new time and the new coach of one lesson', async () => {
  const coachMembershipId = (await createCoach(school)).membership.id;
  const session = await createSession(school, [student]);
  await moveSession(school, session, '2027-03-01T17:00:00+08:00', {coachMembershipId});

  assert.deepEqual(await listChanges(), [
    ['RESCHEDULED', 1, '2027-03-01T09:00:00.000Z'],
    ['COACH_CHANGED', 1, '2027-03-01T09:00:00.000Z'],
  ]);
});

test('reports a new pool at the same time as an update', async () => {
  const session = await createSession(school, [student]);
  await moveSession(school, session, session.startsAt, {location: 'Toa Payoh Pool'});

  assert.deepEqual(await listChanges(), [['UPDATED', 1, '2027-03-01T08:00:00.000Z']]);
});

test('reports that the child was removed from a group lesson', async () => {
  const session = await createSession(school, [student, await createStudent(school)]);
  const input = {studentId: student.id, scope: 'THIS_ONLY'};
  await changeSession(school.owner, session, 'remove-student', input);

  assert.deepEqual(await listChanges(), [['STUDENT_REMOVED', 1, '2027-03-01T08:00:00.000Z']]);
});

test('reports nothing when another child joins the group', async () => {
  const session = await createSession(school, [student]);
  const input = {studentId: (await createStudent(school)).id, scope: 'THIS_ONLY'};
  await changeSession(school.owner, session, 'add-student', input);

  assert.deepEqual(await listChanges(), []);
});
