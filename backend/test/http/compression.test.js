import assert from 'node:assert/strict';
import {test} from 'node:test';
import {gzipSync} from 'node:zlib';

import {createSchool, createStudent} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
const school = await createSchool(server);
const student = await createStudent(school, {notes: 'a'.repeat(2000)});

async function getContentEncoding(path, acceptedEncodings) {
  const headers = {'accept-encoding': acceptedEncodings};
  const response = await school.owner.sendRequest('GET', path, undefined, headers);
  return response.headers.get('content-encoding');
}

test('compresses a response over 2 KB with gzip', async () => {
  assert.equal(await getContentEncoding(`/students/${student.id}`, 'br, gzip, deflate'), 'gzip');
});

test('does not compress a small response', async () => {
  assert.equal(await getContentEncoding('/health', 'gzip'), null);
});

test('does not compress for a client without gzip', async () => {
  assert.equal(await getContentEncoding(`/students/${student.id}`, 'identity'), null);
});

test('refuses a compressed request body', async () => {
  const body = gzipSync('{"name": "Ava Lim"}');

  const request = school.owner.post(`${school.path}/students`, body, {'content-encoding': 'gzip'});

  await assert.rejects(request, {status: 400});
});
