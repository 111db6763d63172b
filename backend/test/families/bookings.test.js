import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {addChild, moveSession} from '../support/familyFixtures.js';
import {
  changeSession,
  createCoach,
  createFamily,
  createSchool,
  createSession,
  createStudent,
} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
let school, student, parent, session;

beforeEach(async () => {
  school = await createSchool(server);
  ({student, parent} = await createFamily(school));
  session = await createSession(school, [student]);
});

async function listStudentNames(client, queryString = '') {
  const {items} = await client.get(`/family/bookings?${queryString}`);
  return items.map(booking => booking.studentName);
}

test('merges the lessons of children at different schools in time order', async () => {
  const otherSchool = await createSchool(server);
  const sibling = await addChild(otherSchool, parent, {name: 'Lucas Lim'});
  await createSession(otherSchool, [sibling], {startsAt: '2027-03-01T10:00:00+08:00'});

  assert.deepEqual(await listStudentNames(parent), ['Lucas Lim', 'Ava Lim']);
});

test('filters by child', async () => {
  const sibling = await addChild(school, parent, {name: 'Lucas Lim'});
  await createSession(school, [sibling]);

  assert.deepEqual(await listStudentNames(parent, `studentId=${sibling.id}`), ['Lucas Lim']);
});

test("refuses to filter by another family's child", async () => {
  const otherFamily = await createFamily(school);

  await assert.rejects(listStudentNames(parent, `studentId=${otherFamily.student.id}`), {
    status: 404,
  });
});

test('a page boundary between siblings in one lesson loses neither', async () => {
  const sibling = await addChild(school, parent, {name: 'Lucas Lim'});
  await changeSession(school.owner, session, 'add-student', {
    studentId: sibling.id,
    scope: 'THIS_ONLY',
  });

  const firstPage = await parent.get('/family/bookings?limit=1');
  const laterNames = await listStudentNames(parent, `cursor=${firstPage.nextCursor}`);

  assert.deepEqual([firstPage.items[0].studentName, ...laterNames].sort(), [
    'Ava Lim',
    'Lucas Lim',
  ]);
});

test('keeps a cancelled lesson, with its reason', async () => {
  await changeSession(school.owner, session, 'cancel', {reason: 'Lightning'});

  const [booking] = (await parent.get('/family/bookings')).items;

  assert.deepEqual([booking.status, booking.cancelReason], ['CANCELLED', 'Lightning']);
});

test('names a substitute and the regular coach', async () => {
  const coachMembershipId = (await createCoach(school)).membership.id;
  await moveSession(school, session, session.startsAt, {coachMembershipId});

  const [booking] = (await parent.get('/family/bookings')).items;

  assert.deepEqual([booking.coachName, booking.regularCoachName], ['Daniel Ong', 'Mei Tan']);
});

test('an Owner who is also a parent gets only their own child', async () => {
  const ownChild = await addChild(school, school.owner, {name: 'Kai Tan'});
  await createSession(school, [ownChild, await createStudent(school)]);

  assert.deepEqual(await listStudentNames(school.owner), ['Kai Tan']);
});
