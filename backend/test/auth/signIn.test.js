import assert from 'node:assert/strict';
import {test} from 'node:test';

import {extractSignInCode} from '../../../dev/fakeMailer.js';
import {createUniqueEmail, createUser} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function requestCode(email) {
  await server.anonymous.post('/auth/code', {email});
  await server.drainJobs();
  return extractSignInCode(server.mailer.emails.at(-1));
}

function verifyCode(email, code) {
  return server.anonymous.post('/auth/verify', {email, code});
}

async function submitWrongCodes(email, code, attemptCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await assert.rejects(verifyCode(email, wrongCode), {status: 401, code: 'INVALID_CODE'});
  }
}

test('signs in with the emailed code and a normalised email', async () => {
  const code = await requestCode(' Mei.Tan@Example.com ');

  const {user} = await verifyCode('MEI.TAN@example.com', code);

  assert.equal(user.email, 'mei.tan@example.com');
});

test('refuses a code that was already used', async () => {
  const email = createUniqueEmail();
  const code = await requestCode(email);
  await verifyCode(email, code);

  await assert.rejects(verifyCode(email, code), {status: 401});
});

test('refuses a code after 10 minutes', async () => {
  const email = createUniqueEmail();
  const code = await requestCode(email);

  server.clock.setInstant('2027-03-01T09:10:00+08:00');

  await assert.rejects(verifyCode(email, code), {status: 401});
});

test('locks the email after five wrong codes', async () => {
  const email = createUniqueEmail();
  const code = await requestCode(email);

  await submitWrongCodes(email, code, 5);

  await assert.rejects(verifyCode(email, code), {status: 429, code: 'EMAIL_LOCKED'});
});

test('keeps the count of wrong codes across a resend', async () => {
  const email = createUniqueEmail();
  await submitWrongCodes(email, await requestCode(email), 4);
  const code = await requestCode(email);

  await submitWrongCodes(email, code, 1);

  await assert.rejects(verifyCode(email, code), {status: 429});
});

test('unlocks the email after five minutes', async () => {
  const email = createUniqueEmail();
  await submitWrongCodes(email, await requestCode(email), 5);

  server.clock.setInstant('2027-03-01T09:05:00+08:00');
  const {user} = await verifyCode(email, await requestCode(email));

  assert.equal(user.email, email);
});

test('refuses a ninth code request for one email within 15 minutes', async () => {
  const email = createUniqueEmail();
  for (let requestCount = 0; requestCount < 8; requestCount += 1) {
    await requestCode(email);
  }

  await assert.rejects(requestCode(email), {status: 429, code: 'RATE_LIMITED'});
});

test('stores no plain code in the job row', async () => {
  await server.anonymous.post('/auth/code', {email: createUniqueEmail()});
  const {rows} = await server.databasePool.query(
    'SELECT payload FROM graphile_worker._private_jobs',
  );

  await server.drainJobs();

  const code = extractSignInCode(server.mailer.emails.at(-1));
  assert.equal(rows.length, 1);
  assert.equal(JSON.stringify(rows).includes(code), false);
});

test('revokes the token at sign-out', async () => {
  const client = await createUser(server);

  await client.post('/auth/sign-out');

  await assert.rejects(client.get('/me'), {status: 401});
});

test('expires a token after 90 idle days', async () => {
  const client = await createUser(server);

  server.clock.setInstant('2027-05-30T09:00:00+08:00');

  await assert.rejects(client.get('/me'), {status: 401});
});

test('keeps a token that is in use past 90 days', async () => {
  const client = await createUser(server);
  server.clock.setInstant('2027-05-01T09:00:00+08:00');
  await client.get('/me');

  server.clock.setInstant('2027-07-01T09:00:00+08:00');

  assert.equal((await client.get('/me')).user.id, client.user.id);
});
