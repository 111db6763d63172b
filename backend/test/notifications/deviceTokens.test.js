import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, test} from 'node:test';

import {createUser} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
let client;
let token;
let deviceToken;

beforeEach(async () => {
  client = await createUser(server);
  token = randomUUID();
  deviceToken = await client.post('/device-tokens', {token, platform: 'IOS'});
  await server.drainJobs();
});

test('a registered token reaches the push gateway', () => {
  assert.equal(server.pushGateway.tokens.has(token), true);
});

test('an unregistered token leaves the push gateway', async () => {
  await client.post('/device-tokens/unregister', {token});

  await server.drainJobs();

  assert.equal(server.pushGateway.tokens.has(token), false);
});

test("a user cannot unregister another user's token", async () => {
  const otherClient = await createUser(server);

  await otherClient.post('/device-tokens/unregister', {token});

  await server.drainJobs();
  assert.equal(server.pushGateway.tokens.has(token), true);
});

test('a token moves to the next user who registers it', async () => {
  const nextClient = await createUser(server);

  const movedToken = await nextClient.post('/device-tokens', {token, platform: 'IOS'});

  assert.deepEqual(movedToken, {...deviceToken, userId: nextClient.user.id});
});

test('an oversized token and an unknown platform are refused by name', async () => {
  await assert.rejects(client.post('/device-tokens', {token: 'a'.repeat(513), platform: 'WEB'}), {
    status: 400,
    fieldNames: ['token', 'platform'],
  });
});
