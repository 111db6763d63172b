import assert from 'node:assert/strict';
import {test} from 'node:test';

import {createCoach, createSchool, listNotifications} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

function offerTransfer(school, coach) {
  return school.owner.post(`${school.path}/transfer`, {membershipId: coach.membership.id});
}

function answerTransfer(school, coach, isAccepted) {
  return coach.post(`${school.path}/transfer/answer`, {isAccepted});
}

async function createOfferedSchool() {
  const school = await createSchool(server);
  const coach = await createCoach(school);
  await offerTransfer(school, coach);
  return {school, coach};
}

function listRoles(...clients) {
  return Promise.all(clients.map(async client => (await client.get('/me')).memberships[0].role));
}

test('an offer changes no role', async () => {
  const {school, coach} = await createOfferedSchool();

  assert.deepEqual(await listRoles(school.owner, coach), ['OWNER', 'COACH']);
});

test('accepting makes the coach the Owner, and the Owner a coach', async () => {
  const {school, coach} = await createOfferedSchool();

  await answerTransfer(school, coach, true);

  assert.deepEqual(await listRoles(school.owner, coach), ['COACH', 'OWNER']);
});

test('declining tells the Owner', async () => {
  const {school, coach} = await createOfferedSchool();

  await answerTransfer(school, coach, false);

  const [notice] = await listNotifications(school.owner, 'TRANSFER_ANSWERED');
  assert.equal(notice.payload.title, 'Daniel Ong declined to take over Test Swim');
});

test('a withdrawn offer cannot be accepted', async () => {
  const {school, coach} = await createOfferedSchool();

  await school.owner.post(`${school.path}/transfer/withdraw`, {});

  await assert.rejects(answerTransfer(school, coach, true), {code: 'TRANSFER_NOT_OFFERED'});
});

test('an offer to another coach replaces the first', async () => {
  const {school, coach} = await createOfferedSchool();

  await offerTransfer(school, await createCoach(school));

  await assert.rejects(answerTransfer(school, coach, true), {code: 'TRANSFER_NOT_OFFERED'});
});

test('an offer does not return with a reactivated coach', async () => {
  const {school, coach} = await createOfferedSchool();

  await school.owner.post(`/memberships/${coach.membership.id}/deactivate`, {});
  await school.owner.post(`/memberships/${coach.membership.id}/reactivate`, {});

  await assert.rejects(answerTransfer(school, coach, true), {code: 'TRANSFER_NOT_OFFERED'});
});

test('a coach of another business cannot be offered the business', async () => {
  const otherCoach = await createCoach(await createSchool(server));

  await assert.rejects(offerTransfer(await createSchool(server), otherCoach), {status: 404});
});

test('the previous Owner can delete their account', async () => {
  const {school, coach} = await createOfferedSchool();
  await answerTransfer(school, coach, true);

  const {status} = await school.owner.sendRequest('DELETE', '/me');

  assert.equal(status, 204);
});
