import assert from 'node:assert/strict';
import {test} from 'node:test';

import {createSchool} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

test('makes the creator the active Owner', async () => {
  const {membership} = (await createSchool(server)).owner;

  assert.deepEqual([membership.role, membership.status], ['OWNER', 'ACTIVE']);
});

test('stores a typed mobile proxy in PayNow form', async () => {
  const {business} = await createSchool(server, {payNowType: 'MOBILE', payNowProxy: '9123 4567'});

  assert.equal(business.payNowProxy, '+6591234567');
});

test('refuses a change of proxy type without a matching proxy', async () => {
  const school = await createSchool(server);

  const request = school.owner.patch(school.path, {payNowType: 'MOBILE'});

  await assert.rejects(request, {status: 400, fieldNames: ['payNowProxy']});
});

test('refuses an unknown timezone', async () => {
  await assert.rejects(createSchool(server, {timezone: 'Asia/Bishan'}), {fieldNames: ['timezone']});
});

test('an update keeps the fields that it omits', async () => {
  const school = await createSchool(server);
  await school.owner.patch(school.path, {phone: '6123 4567'});

  const business = await school.owner.patch(school.path, {name: 'New Swim'});

  assert.deepEqual([business.name, business.phone], ['New Swim', '6123 4567']);
});
