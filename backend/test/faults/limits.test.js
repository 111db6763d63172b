import assert from 'node:assert/strict';
import {once} from 'node:events';
import http from 'node:http';
import {json} from 'node:stream/consumers';
import {test} from 'node:test';

import {
  createPackage,
  createSchool,
  createSession,
  createStudent,
  listSessions,
} from '../support/fixtures.js';
import {createDraft} from '../support/invoiceFixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
const school = await createSchool(server);
const student = await createStudent(school);
const ITEM = {description: 'Lesson', qty: 1, unitPriceCents: 100};

/** Sends headers that declare a body of `byteCount` bytes, and none of that body. */
async function declareBody(path, contentType, byteCount) {
  const request = http.request(`${server.url}${school.path}${path}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${school.owner.token}`,
      'content-type': contentType,
      'content-length': byteCount,
    },
  });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  const {message} = await json(response);
  request.destroy();
  return {status: response.statusCode, message};
}

const CASES = {
  '20,001 CSV rows': {
    sendRequest: () =>
      school.owner.post(`${school.path}/student-imports`, `Name\n${'Ava\n'.repeat(20001)}`, {
        'content-type': 'text/csv',
      }),
    message: /body: expected at most 20000 rows$/,
  },
  '51 students in a session': {
    sendRequest: () => createSession(school, Array(51).fill(student)),
    message: /studentIds: expected at most 50 items$/,
  },
  '101 invoice items': {
    sendRequest: () => createDraft(school, student, {items: Array(101).fill(ITEM)}),
    message: /items: expected at most 100 items$/,
  },
  'an invoice total of S$200,001': {
    sendRequest: () =>
      createDraft(school, student, {items: [ITEM, {...ITEM, unitPriceCents: 20000000}]}),
    message: /items: expected at most 20000000 cents/,
  },
  '1,001 lessons in a package': {
    sendRequest: () => createPackage(school, student, {lessonsBought: 1001}),
    message: /lessonsBought: .*<=1000$/,
  },
  'a duration of 4 minutes': {
    sendRequest: () => createSession(school, [student], {durationMin: 4}),
    message: /durationMin: .*>=5$/,
  },
  'a duration of 481 minutes': {
    sendRequest: () => createSession(school, [student], {durationMin: 481}),
    message: /durationMin: .*<=480$/,
  },
  'a name of 121 characters': {
    sendRequest: () => createStudent(school, {name: 'a'.repeat(121)}),
    message: /name: .*<=120 characters$/,
  },
  'notes of 2,001 characters': {
    sendRequest: () => createStudent(school, {notes: 'a'.repeat(2001)}),
    message: /notes: .*<=2000 characters$/,
  },
  'a calendar range of 121 days': {
    sendRequest: () => listSessions(school, {from: '2027-03-01', to: '2027-06-29'}),
    message: /to: expected at most 120 days$/,
  },
  'a page size of 201': {
    sendRequest: () => school.owner.get(`${school.path}/students?limit=201`),
    message: /limit: .*<=200$/,
  },
};

for (const [description, {sendRequest, message}] of Object.entries(CASES)) {
  test(`refuses ${description}, and names the field and the limit`, async () => {
    await assert.rejects(sendRequest(), {status: 400, message});
  });
}

test('refuses a body over 1 MB without reading it', async () => {
  const response = await declareBody('/students', 'application/json', 1048577);

  assert.deepEqual(response, {status: 413, message: 'body: expected at most 1048576 bytes'});
});

test('refuses a CSV file over 5 MB without reading it', async () => {
  const response = await declareBody('/student-imports', 'text/csv', 5242881);

  assert.deepEqual(response, {status: 413, message: 'body: expected at most 5242880 bytes'});
});

test('refuses a long array without validating its elements', async () => {
  const request = createDraft(school, student, {items: Array(300000).fill({})});

  await assert.rejects(request, {status: 400, fieldNames: ['items']});
});
