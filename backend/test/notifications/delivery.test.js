import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {
  changeSession,
  createFamily,
  createSchool,
  createSession,
  listNotifications,
} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const REMINDER_TITLE = 'Lesson reminder for Ava Lim at Test Swim';

const server = await setUpTestServer({config: {logLevel: 'silent'}});
let school;
let student;
let parent;

// Each test starts with one reminder whose email and push jobs are queued.
beforeEach(async () => {
  school = await createSchool(server);
  ({student, parent} = await createFamily(school));
  await createSession(school, [student]);
  await server.drainJobs();
  server.mailer.emails.length = 0;
  await server.runJob('sendReminders');
});

function listEmailSubjects() {
  return server.mailer.listEmailsTo(parent.user.email).map(email => email.subject);
}

test('a parent without a device token gets the inbox row and the email', async () => {
  await server.drainJobs();

  assert.equal((await listNotifications(parent, 'REMINDER')).length, 1);
  assert.deepEqual(listEmailSubjects(), [REMINDER_TITLE]);
});

test('retries of a failing push leave one inbox row and one email', async context => {
  const send = context.mock.method(server.pushGateway, 'send', async () => {
    throw new Error('push gateway is unavailable');
  });

  await server.drainJobs();
  await server.drainJobs();

  assert.ok(send.mock.callCount() >= 2);
  assert.equal((await listNotifications(parent, 'REMINDER')).length, 1);
  assert.deepEqual(listEmailSubjects(), [REMINDER_TITLE]);
});

test('a sign-in code is emailed before a reminder that was queued earlier', async () => {
  await server.anonymous.post('/auth/code', {email: parent.user.email});

  await server.drainJobs();

  assert.match(listEmailSubjects()[0], /^\d{6} is your Otterlane code$/);
});

test('a cancellation is emailed before a reminder that was queued earlier', async () => {
  const session = await createSession(school, [student], {startsAt: '2027-03-08T16:00:00+08:00'});
  await changeSession(school.owner, session, 'cancel', {reason: 'Pool closed'});

  await server.drainJobs();

  assert.deepEqual(listEmailSubjects(), [
    'Lesson cancelled for Ava Lim at Test Swim',
    REMINDER_TITLE,
  ]);
});

test("a user cannot mark another user's notification read", async () => {
  const [notification] = await listNotifications(parent, 'REMINDER');

  await school.owner.post('/notifications/read', {notificationIds: [notification.id]});

  assert.deepEqual(await parent.get('/notifications/unread-count'), {unreadCount: 1});
});
