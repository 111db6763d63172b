import assert from 'node:assert/strict';
import {test} from 'node:test';

import {reportAbsence} from '../support/familyFixtures.js';
import {
  changeSession,
  createCoach,
  createFamily,
  createSchool,
  createSession,
  getStudent,
  listNotifications,
} from '../support/fixtures.js';
import {listTablesContaining} from '../support/listTablesContaining.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

test("deleting a parent named May keeps the word may in a student's notes", async () => {
  const school = await createSchool(server);
  const {student, parent} = await createFamily(school, {notes: 'Asthma: may need her inhaler'});
  await parent.patch('/me', {name: 'May'});

  await parent.delete('/me');

  assert.equal((await getStudent(school, student)).notes, 'Asthma: may need her inhaler');
});

test('erasing a coach named May keeps the notices of lessons in May', async () => {
  const school = await createSchool(server);
  const coach = await createCoach(school, {name: 'May'});
  const {student, parent} = await createFamily(school);
  const session = await createSession(school, [student], {startsAt: '2027-05-03T16:00:00+08:00'});
  await changeSession(school.owner, session, 'cancel', {reason: 'Pool repairs'});
  await coach.delete('/me');

  server.clock.setInstant('2027-03-30T09:00:00+08:00');
  await server.runJob('eraseDeletedRecords');

  assert.equal((await listNotifications(parent, 'CANCELLED')).length, 1);
});

test("erasure removes a parent's name from the coach's absence notice", async () => {
  const school = await createSchool(server);
  const family = await createFamily(school);
  await family.parent.patch('/me', {name: 'Priya Raman'});
  await reportAbsence(family, await createSession(school, [family.student]), 'Fever. Priya Raman');
  await family.parent.delete('/me');

  server.clock.setInstant('2027-03-30T09:00:00+08:00');
  await server.runJob('eraseDeletedRecords');

  assert.deepEqual(await listTablesContaining(server.databasePool, 'Priya Raman'), []);
});
