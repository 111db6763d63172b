import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {
  changeSession,
  createFamily,
  createSchool,
  createSession,
  createStudent,
} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
let school, student, parent;

beforeEach(async () => {
  school = await createSchool(server);
  ({student, parent} = await createFamily(school));
});

async function getPreview() {
  const {items} = await school.owner.get(`${school.path}/renewals`);
  return items.find(preview => preview.studentId === student.id);
}

test("a preview names the student's siblings", async () => {
  await createStudent(school, {name: 'Lucas Lim', parentEmail: parent.user.email});

  assert.deepEqual((await getPreview()).siblingNames, ['Lucas Lim']);
});

test('a future session is upcoming', async () => {
  await createSession(school, [student]);

  assert.equal((await getPreview()).hasUpcomingSession, true);
});

test('a past session is not upcoming', async () => {
  await createSession(school, [student], {startsAt: '2027-02-22T16:00:00+08:00'});

  assert.equal((await getPreview()).hasUpcomingSession, false);
});

test('a cancelled session is not upcoming', async () => {
  const session = await createSession(school, [student]);

  await changeSession(school.owner, session, 'cancel', {reason: 'Rain'});

  assert.equal((await getPreview()).hasUpcomingSession, false);
});
