import assert from 'node:assert/strict';
import {test} from 'node:test';

import {
  createCoach,
  createFamily,
  createSchool,
  createSession,
  createStudent,
  createUser,
  getStudent,
  listNotifications,
  markSession,
} from '../support/fixtures.js';
import {changeInvoice, createSentInvoice} from '../support/invoiceFixtures.js';
import {listTablesContaining} from '../support/listTablesContaining.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
const IDEMPOTENCY_HEADER = {'idempotency-key': 'stored-response'};

function runErasureJob() {
  server.clock.setInstant('2027-03-30T09:00:00+08:00');
  return server.runJob('eraseDeletedRecords');
}

async function assertErased(...texts) {
  for (const text of texts) {
    assert.deepEqual(await listTablesContaining(server.databasePool, text), [], text);
  }
}

test('an Owner cannot delete their account', async () => {
  const school = await createSchool(server);

  await assert.rejects(school.owner.delete('/me'), {status: 409, code: 'OWNS_BUSINESS'});
});

test('deletion revokes the tokens of every phone at once', async () => {
  const firstPhone = await createUser(server);
  const secondPhone = await server.signIn(firstPhone.user.email);

  await firstPhone.delete('/me');

  await assert.rejects(secondPhone.get('/me'), {status: 401});
});

test("deletion removes a parent's links at once", async () => {
  const school = await createSchool(server);
  const {parent, student} = await createFamily(school);

  await parent.delete('/me');

  assert.deepEqual((await getStudent(school, student)).parentLinks, []);
});

test("a deleted coach's future session goes to the Owner", async () => {
  const school = await createSchool(server);
  const coach = await createCoach(school);
  const coachMembershipId = coach.membership.id;
  const session = await createSession(school, [await createStudent(school)], {coachMembershipId});

  await coach.delete('/me');

  assert.equal((await school.owner.get(`/sessions/${session.id}`)).coachName, 'Mei Tan');
});

test("a deleted coach's completed session no longer names them", async () => {
  const school = await createSchool(server);
  const coach = await createCoach(school);
  const coachMembershipId = coach.membership.id;
  const session = await createSession(school, [await createStudent(school)], {coachMembershipId});
  await markSession(coach, session, 'ATTENDED');

  await coach.delete('/me');

  assert.equal((await school.owner.get(`/sessions/${session.id}`)).coachName, 'Former coach');
});

test("after erasure, no table has a parent's name or email", async () => {
  const school = await createSchool(server);
  const {parent, student} = await createFamily(school);
  const {name, email} = await parent.patch('/me', {name: "Perpetua O'Hara"}, IDEMPOTENCY_HEADER);
  await school.owner.patch(`/students/${student.id}`, {notes: `Call ${name}`}, IDEMPOTENCY_HEADER);
  const payment = {paymentMethod: 'PAYNOW', paymentRef: name.toUpperCase()};
  await changeInvoice(school.owner, await createSentInvoice(school, student), 'mark-paid', payment);
  await server.anonymous.post('/auth/code', {email});

  await parent.delete('/me');
  await runErasureJob();

  await assertErased(name, email);
});

test("after erasure, no table has a coach's name or email", async () => {
  const school = await createSchool(server);
  const coach = await createCoach(school, {name: 'Ignatius "Iggy" Wee'});
  const session = await createSession(school, [(await createFamily(school)).student]);
  const assignment = {version: 1, coachMembershipId: coach.membership.id, scope: 'THIS_ONLY'};
  await school.owner.post(`/sessions/${session.id}/assign-coach`, assignment, IDEMPOTENCY_HEADER);
  await server.runJob('sendReminders');

  await coach.delete('/me');
  await runErasureJob();

  await assertErased('Ignatius', coach.user.email);
});

test("after erasure, no table has the name or email of a closed business's Owner", async () => {
  const school = await createSchool(server, {name: 'Swim with Zelda Quek'});
  const {name, email} = await school.owner.patch('/me', {name: 'Zelda Quek'});
  await createSentInvoice(school, (await createFamily(school)).student);
  await school.owner.post(`${school.path}/close`, {name: 'swim with zelda quek'});

  await school.owner.delete('/me');
  await runErasureJob();

  await assertErased(name, email);
});

test("an issued invoice stays after its parent's erasure", async () => {
  const school = await createSchool(server);
  const {parent, student} = await createFamily(school);
  const invoice = await createSentInvoice(school, student);

  await parent.delete('/me');
  await runErasureJob();

  assert.equal((await school.owner.get(`/invoices/${invoice.id}`)).totalCents, 8000);
});

test('erasure leaves alone a new account with the same email', async () => {
  const deletedUser = await createUser(server);
  await deletedUser.delete('/me');
  server.clock.setInstant('2027-03-02T09:00:00+08:00');
  const newUser = await createUser(server, {email: deletedUser.user.email});
  await createStudent(await createSchool(server), {parentEmail: newUser.user.email});

  await runErasureJob();

  assert.equal((await listNotifications(newUser, 'INVITE')).length, 1);
});

test('a coach with a transfer offer from a closed business can delete their account', async () => {
  const school = await createSchool(server);
  const coach = await createCoach(school);
  await school.owner.post(`${school.path}/transfer`, {membershipId: coach.membership.id});
  await school.owner.post(`${school.path}/close`, {name: 'Test Swim'});

  await coach.delete('/me');

  await assert.rejects(coach.get('/me'), {status: 401});
});

test('two coaches of the same two schools can delete their accounts concurrently', async () => {
  for (let attempt = 0; attempt < 15; attempt += 1) {
    server.clock.setInstant('2027-03-01T09:00:00+08:00');
    const schools = [await createSchool(server), await createSchool(server)];
    const coaches = [await createCoach(schools[0]), await createCoach(schools[1])];
    server.clock.setInstant('2027-03-01T09:30:00+08:00');
    for (const [index, coach] of coaches.entries()) {
      const {owner, path} = schools[1 - index];
      const {id} = await owner.post(`${path}/memberships`, {email: coach.user.email});
      await coach.post(`/invitations/${id}/answer`, {isAccepted: true});
    }

    await assert.doesNotReject(Promise.all(coaches.map(coach => coach.delete('/me'))));
  }
});

test("the Owner is told when a student's parent deletes their account", async () => {
  const school = await createSchool(server);
  const {parent} = await createFamily(school);

  await parent.delete('/me');

  const [notice] = await listNotifications(school.owner, 'PARENT_LEFT');
  assert.equal(notice.payload.title, 'A parent stopped following Ava Lim at Test Swim');
});
