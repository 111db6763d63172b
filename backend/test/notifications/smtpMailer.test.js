import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';

import {createSmtpMailer} from '../../src/mail/createSmtpMailer.js';
import {changeSession, createFamily, createSchool, createSession} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';
import {startSmtpServer} from '../support/startSmtpServer.js';

const rejections = {
  'unknown@example.com': {responseCode: 550, message: '5.1.1 unknown@example.com does not exist'},
  'full@example.com': {responseCode: 452, message: '4.2.2 full@example.com is over quota'},
};

let smtpServer = await startSmtpServer({rejections});
const mailer = createSmtpMailer({
  smtpUrl: `smtp://127.0.0.1:${smtpServer.port}`,
  mailFrom: 'Otterlane <notices@example.com>',
});
const server = await setUpTestServer({mailer, config: {logLevel: 'silent'}});

beforeEach(() => {
  smtpServer.emails.length = 0;
});

after(async () => {
  mailer.close();
  await smtpServer.stop();
});

test('every notice queued while SMTP is down arrives once, as HTML and text', async () => {
  await smtpServer.stop();
  const school = await createSchool(server);
  const session = await createSession(school, [(await createFamily(school)).student]);
  await changeSession(school.owner, session, 'reschedule', {
    startsAt: '2027-03-01T17:00:00+08:00',
    scope: 'THIS_ONLY',
  });
  await server.runJob('sendReminders');
  await server.drainJobs();

  smtpServer = await startSmtpServer({port: smtpServer.port, rejections});
  await server.drainJobs();
  await server.drainJobs();

  assert.deepEqual(smtpServer.emails.map(email => email.subject).sort(), [
    'Lesson moved for Ava Lim at Test Swim',
    'Lesson reminder for Ava Lim at Test Swim',
    'Test Swim invited you to Otterlane',
  ]);
  for (const email of smtpServer.emails) {
    assert.equal(email.headers.get('content-type').value, 'multipart/alternative');
    assert.match(email.html, /<h1[^>]*>.*Test Swim.*<\/h1>/);
    assert.match(email.text, /Sent by Otterlane for Test Swim\./);
  }
});

test('email is sent from mailFrom', async () => {
  await mailer.sendEmail({to: 'grace@example.com', subject: 'Subject', text: 'Body'});

  assert.deepEqual(smtpServer.emails[0].from.value, [
    {name: 'Otterlane', address: 'notices@example.com'},
  ]);
});

test('a line break in the subject adds no header', async () => {
  await mailer.sendEmail({to: 'grace@example.com', subject: '测试\r\nX-Extra: 1', text: 'Body'});

  assert.equal(smtpServer.emails[0].subject, '测试 X-Extra: 1');
});

test('an address that does not exist is not retried', async () => {
  await assert.doesNotReject(mailer.sendEmail({to: 'unknown@example.com', text: 'Body'}));
});

test('a temporary refusal throws an error without the address', async () => {
  await assert.rejects(mailer.sendEmail({to: 'full@example.com', text: 'Body'}), {
    message: 'SMTP send failed: code EENVELOPE, status 452',
  });
});
