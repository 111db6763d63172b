import assert from 'node:assert/strict';
import {test} from 'node:test';

import {
  createFamily,
  createSchool,
  createStudent,
  createUniqueEmail,
  createUser,
  getStudent,
} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function inviteExistingUser() {
  const school = await createSchool(server);
  const parent = await createUser(server);
  const student = await createStudent(school, {parentEmail: parent.user.email});
  return {school, parent, student, answerPath: `/invitations/${student.parentLinks[0].id}/answer`};
}

test('emails an invitation that links to the invitation page', async () => {
  const parentEmail = createUniqueEmail();
  const student = await createStudent(await createSchool(server), {parentEmail});

  await server.drainJobs();

  const [email] = server.mailer.listEmailsTo(parentEmail);
  assert.equal(email.subject, 'Test Swim invited you to Otterlane');
  assert.ok(email.text.includes(`/invitations/${student.parentLinks[0].id}`));
});

test('the invitation page opens the app with the invited email', async () => {
  const student = await createStudent(await createSchool(server), {parentEmail: 'a+b@example.com'});

  const page = await server.anonymous.get(`/invitations/${student.parentLinks[0].id}`);

  assert.ok(page.includes('href="otterlane://invitation?email=a%2Bb%40example.com"'));
});

test('the invitation page shows markup in a business name as text', async () => {
  const school = await createSchool(server, {name: '<b>Swim</b>'});
  const student = await createStudent(school, {parentEmail: createUniqueEmail()});

  const page = await server.anonymous.get(`/invitations/${student.parentLinks[0].id}`);

  assert.ok(page.includes('Join &lt;b&gt;Swim&lt;/b&gt; on Otterlane'));
});

test("links the child at the parent's first sign-in", async () => {
  const {student, parent} = await createFamily(await createSchool(server));

  const {children} = await parent.get('/me');

  assert.deepEqual(
    children.map(child => child.id),
    [student.id],
  );
});

test("hides an existing user's name from the business until they accept", async () => {
  const {school, student} = await inviteExistingUser();

  const [link] = (await getStudent(school, student)).parentLinks;

  assert.deepEqual([link.status, link.parentName, link.parentUserId], ['PENDING', null, null]);
});

test('links the child when an existing user accepts', async () => {
  const {parent, answerPath} = await inviteExistingUser();

  const account = await parent.post(answerPath, {isAccepted: true});

  assert.deepEqual(
    account.children.map(child => child.name),
    ['Ava Lim'],
  );
});

test('removes the link when an existing user declines', async () => {
  const {school, parent, student, answerPath} = await inviteExistingUser();

  await parent.post(answerPath, {isAccepted: false});

  assert.deepEqual((await getStudent(school, student)).parentLinks, []);
});

test("refuses an answer to another email's invitation", async () => {
  const {answerPath} = await inviteExistingUser();
  const otherUser = await createUser(server);

  await assert.rejects(otherUser.post(answerPath, {isAccepted: true}), {status: 404});
});
