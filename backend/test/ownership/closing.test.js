import assert from 'node:assert/strict';
import {test} from 'node:test';

import {seedDemoSchool} from '../../../dev/demo/seedDemoSchool.js';
import {TEST_LOGINS} from '../../../dev/demo/testLogins.js';
import {addChild} from '../support/familyFixtures.js';
import {
  createCoach,
  createFamily,
  createSchool,
  createStudent,
  getStudent,
  listNotifications,
} from '../support/fixtures.js';
import {listTablesContaining} from '../support/listTablesContaining.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

function closeSchool(school, name = 'Test Swim') {
  return school.owner.post(`${school.path}/close`, {name});
}

function runErasureJob() {
  server.clock.setInstant('2027-03-30T09:00:00+08:00');
  return server.runJob('eraseDeletedRecords');
}

test("closing needs the business's name", async () => {
  const school = await createSchool(server);

  await assert.rejects(closeSchool(school, 'Other Swim'), {status: 400, fieldNames: ['name']});
});

test('closing notifies each parent and coach once', async () => {
  const school = await createSchool(server);
  const {parent} = await createFamily(school);
  const coach = await createCoach(school);

  await closeSchool(school);

  assert.equal((await listNotifications(parent, 'BUSINESS_CLOSED')).length, 1);
  assert.equal((await listNotifications(coach, 'BUSINESS_CLOSED')).length, 1);
});

test("a closed business's records are unknown ids at once", async () => {
  const school = await createSchool(server);
  const student = await createStudent(school);

  await closeSchool(school);

  await assert.rejects(getStudent(school, student), {status: 404});
});

test('within 30 days, no table has a closed business or its students', async () => {
  await seedDemoSchool(server.config.databaseUrl, server.clock.getCurrentInstant());
  const owner = await server.signIn(TEST_LOGINS.owner);
  const [{business}] = (await owner.get('/me')).memberships;
  await owner.post(`/businesses/${business.id}/close`, business, {'idempotency-key': 'close'});

  await runErasureJob();

  assert.deepEqual(await listTablesContaining(server.databasePool, business.id), []);
  assert.deepEqual(await listTablesContaining(server.databasePool, 'Ben Koh'), []);
});

test('erasure leaves an open business alone', async () => {
  const school = await createSchool(server);
  const student = await createStudent(school);

  await runErasureJob();

  assert.equal((await getStudent(school, student)).name, 'Ava Lim');
});

test('a coach who is also a parent gets one notice of a closed business', async () => {
  const school = await createSchool(server);
  const coach = await createCoach(school);
  await addChild(school, coach);

  await school.owner.post(`${school.path}/close`, {name: 'Test Swim'});

  assert.equal((await listNotifications(coach, 'BUSINESS_CLOSED')).length, 1);
});
