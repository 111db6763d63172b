import assert from 'node:assert/strict';
import {test} from 'node:test';

import {readConfig} from '../../src/config.js';
import {createApp} from '../../src/createApp.js';
import {createSchool, createStudent} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

function postStudentWithKey(school, name) {
  return school.owner.post(`${school.path}/students`, {name}, {'idempotency-key': 'key-1'});
}

test('concurrent requests with one idempotency key create one record', async () => {
  const school = await createSchool(server);

  const responses = await Promise.all([1, 2, 3].map(() => postStudentWithKey(school, 'Ava')));

  const {items} = await school.owner.get(`${school.path}/students`);
  assert.equal(items.length, 1);
  assert.deepEqual(new Set(responses.map(student => student.id)), new Set([items[0].id]));
});

test('refuses an idempotency key with a different body', async () => {
  const school = await createSchool(server);
  await postStudentWithKey(school, 'Ava');

  await assert.rejects(postStudentWithKey(school, 'Ben'), {status: 409});
});

test('names each invalid field in a 400', async () => {
  const request = createStudent(await createSchool(server), {name: ' ', parentEmail: 'grace'});

  await assert.rejects(request, {status: 400, fieldNames: ['name', 'parentEmail']});
});

test('refuses a NUL character in text', async () => {
  const request = createStudent(await createSchool(server), {notes: 'a\0b'});

  await assert.rejects(request, {status: 400, fieldNames: ['notes']});
});

test('refuses a malformed id', async () => {
  const {owner} = await createSchool(server);

  await assert.rejects(owner.get('/students/1'), {status: 400, fieldNames: ['studentId']});
});

test('refuses to register a route without an access rule', async () => {
  const app = createApp(server);

  assert.throws(() => app.get('/unguarded', () => ({})), /declares no config.access rule/);
});

test('names each missing environment variable', () => {
  const environment = {
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'a@example.com',
    PUBLIC_URL: 'http://localhost',
  };

  assert.throws(() => readConfig(environment), /DATABASE_URL is not set; AUTH_SECRET is not set$/);
});
