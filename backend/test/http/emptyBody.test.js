import assert from 'node:assert/strict';
import {test} from 'node:test';

import {createSchool, createStudent, createUser} from '../support/fixtures.js';
import {createDraft} from '../support/invoiceFixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
const school = await createSchool(server);

test('a DELETE accepts an empty JSON body', async () => {
  const client = await createUser(server);

  const {status} = await client.sendRequest('DELETE', '/me', '');

  assert.equal(status, 204);
});

test('a POST without fields accepts an empty JSON body', async () => {
  const draft = await createDraft(school, await createStudent(school));

  const invoice = await school.owner.post(`/invoices/${draft.id}/send`, '');

  assert.equal(invoice.status, 'SENT');
});

test('an empty JSON body names each required field', async () => {
  const request = school.owner.post(`${school.path}/students`, '');

  await assert.rejects(request, {status: 400, fieldNames: ['name']});
});

test('a JSON body with a __proto__ key is refused', async () => {
  const request = school.owner.post(`${school.path}/students`, '{"name": "Ava", "__proto__": {}}');

  await assert.rejects(request, {status: 400});
});
