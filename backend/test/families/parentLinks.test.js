import assert from 'node:assert/strict';
import {test} from 'node:test';

import {insertParentLink} from '../../src/students/parentLinksSql.js';
import {addChild, addParentLink, moveSession} from '../support/familyFixtures.js';
import {
  createFamily,
  createSchool,
  createSession,
  createStudent,
  createUniqueEmail,
  createUser,
  getStudent,
  listNotifications,
} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
const school = await createSchool(server);

function getLinkPath(student) {
  return `/students/${student.id}/parent-links/${student.parentLinks[0].id}`;
}

async function createUninvitedStudent(email) {
  const student = await createStudent(school);
  await insertParentLink(server.databasePool, student.id, email, server.clock.getCurrentInstant());
  return getStudent(school, student);
}

async function countEmails(address) {
  await server.drainJobs();
  return server.mailer.listEmailsTo(address).length;
}

async function listChildNames(parent) {
  return (await parent.get('/me')).children.map(child => child.name);
}

test('links a second parent at their first sign-in', async () => {
  const {student} = await createFamily(school);
  const email = createUniqueEmail();

  await addParentLink(school, student, email);

  assert.deepEqual(await listChildNames(await createUser(server, {email})), ['Ava Lim']);
});

test('refuses an email that the student already has, in any letter case', async () => {
  const {student, parent} = await createFamily(school);

  await assert.rejects(addParentLink(school, student, parent.user.email.toUpperCase()), {
    code: 'DUPLICATE_PARENT_EMAIL',
    fieldNames: ['email'],
  });
});

test('invites the corrected email', async () => {
  const student = await createStudent(school, {parentEmail: createUniqueEmail()});
  const email = createUniqueEmail();

  await school.owner.patch(getLinkPath(student), {email});

  assert.equal(await countEmails(email), 1);
});

test('the mistyped email gets no access after a correction', async () => {
  const mistypedEmail = createUniqueEmail();
  const student = await createStudent(school, {parentEmail: mistypedEmail});

  await school.owner.patch(getLinkPath(student), {email: createUniqueEmail()});

  assert.deepEqual(await listChildNames(await createUser(server, {email: mistypedEmail})), []);
});

test('the old invitation page does not show the corrected email', async () => {
  const student = await createStudent(school, {parentEmail: createUniqueEmail()});
  await school.owner.patch(getLinkPath(student), {email: createUniqueEmail('corrected')});

  const page = await server.anonymous.get(`/invitations/${student.parentLinks[0].id}`);

  assert.doesNotMatch(page, /corrected/);
});

test('refuses to correct the email of a linked parent', async () => {
  const {student} = await createFamily(school);

  await assert.rejects(school.owner.patch(getLinkPath(student), {email: createUniqueEmail()}), {
    code: 'PARENT_ALREADY_LINKED',
  });
});

test('correcting an uninvited link sends no email', async () => {
  const student = await createUninvitedStudent(createUniqueEmail());
  const email = createUniqueEmail();

  await school.owner.patch(getLinkPath(student), {email});

  assert.equal(await countEmails(email), 0);
});

test('an uninvited link gives no access', async () => {
  const email = createUniqueEmail();
  await createUninvitedStudent(email);

  assert.deepEqual(await listChildNames(await createUser(server, {email})), []);
});

test('an uninvited link gives access once it is sent', async () => {
  const email = createUniqueEmail();
  const student = await createUninvitedStudent(email);

  await school.owner.post(`${getLinkPath(student)}/invite`, {});

  assert.deepEqual(await listChildNames(await createUser(server, {email})), ['Ava Lim']);
});

test('resending emails the invitation again', async () => {
  const parentEmail = createUniqueEmail();
  const student = await createStudent(school, {parentEmail});

  await school.owner.post(`${getLinkPath(student)}/invite`, {});

  assert.equal(await countEmails(parentEmail), 2);
});

test('a revoked parent is refused at the next request', async () => {
  const {student, parent} = await createFamily(school);

  await school.owner.post(`${getLinkPath(student)}/revoke`, {});

  await assert.rejects(parent.get(`/students/${student.id}`), {status: 404});
});

test("revoking removes that child's notices from the parent's inbox, and keeps a sibling's", async () => {
  const {student, parent} = await createFamily(school);
  const sibling = await addChild(school, parent, {name: 'Lucas Lim'});
  await moveSession(school, await createSession(school, [student]), '2027-03-02T16:00:00+08:00');
  await moveSession(school, await createSession(school, [sibling]), '2027-03-03T16:00:00+08:00');

  await school.owner.post(`${getLinkPath(student)}/revoke`, {});

  const notices = await listNotifications(parent, 'RESCHEDULED');
  assert.deepEqual(
    notices.map(notice => notice.payload.studentId),
    [sibling.id],
  );
});

test('a retried revocation succeeds', async () => {
  const {student} = await createFamily(school);
  const request = [`${getLinkPath(student)}/revoke`, {}, {'idempotency-key': 'revoke-1'}];
  await school.owner.post(...request);

  const {parentLinks} = await school.owner.post(...request);

  assert.deepEqual(parentLinks, []);
});

test("refuses a link id of another business's student", async () => {
  const {student: otherStudent} = await createFamily(await createSchool(server));
  const ownStudent = await createStudent(school);
  const path = getLinkPath({id: ownStudent.id, parentLinks: otherStudent.parentLinks});

  await assert.rejects(school.owner.post(`${path}/revoke`, {}), {status: 404});
});

test('a parent who leaves a child removes only their own link', async () => {
  const {student, parent} = await createFamily(school);
  const secondEmail = createUniqueEmail();
  await addParentLink(school, student, secondEmail);

  await parent.post(`/students/${student.id}/leave`, {});

  const {parentLinks} = await getStudent(school, student);
  assert.deepEqual(
    parentLinks.map(link => link.inviteEmail),
    [secondEmail],
  );
});

test('tells the Owner when a parent leaves', async () => {
  const {student, parent} = await createFamily(school, {name: 'Ben Koh'});

  await parent.post(`/students/${student.id}/leave`, {});

  const [notice] = await listNotifications(school.owner, 'PARENT_LEFT');
  assert.equal(notice.payload.title, 'A parent stopped following Ben Koh at Test Swim');
});
