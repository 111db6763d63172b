import {changeSession, createFamily, createSession} from '../../backend/test/support/fixtures.js';
import {test} from '../support/screenshotTest.js';

test('parent notifications', async ({app, server, demo, capture}) => {
  await server.runJob('sendBillingAlerts');
  await server.runJob('sendReminders');
  await app.launch(demo.parent);
  await app.expectText('Turn on');
  await capture('notification-prompt', {height: 1500});
  await app.tapButton(/^Inbox/);
  await capture('inbox-unread');
  await app.tapButton('Turn on');
  await app.tapButton('Mark all read');
  await capture('inbox-read');
  await app.openTab('Settings');
  await capture('notification-settings');
  await app.tapButton(/^Lesson reminders/);
  await capture('reminder-lead-time');
});

test('staff notifications', async ({app, demo, capture}) => {
  await app.launch(demo.owner);
  await app.tapButton(/^Inbox/);
  await capture('inbox-staff');
  await app.openTab('More');
  await app.tapButton(/^My settings/);
  await capture('notification-settings-off');
});

test('empty inbox and a long name', async ({app, school, capture}) => {
  const name = 'Alexandria Wilhelmina Rajaratnam-Featherstonehaugh Xin Ying';
  const {student, parent} = await createFamily(school, {name});
  await app.launch(parent, {link: 'otterlane://inbox'});
  await app.expectText('Nothing here yet');
  await app.tapButton('Maybe later');
  await capture('inbox-empty');
  await app.tapButton('Back');
  const session = await createSession(school, [student]);
  await changeSession(school.owner, session, 'cancel', {reason: 'Lightning'});
  await app.tapButton(/^Inbox/);
  await capture('inbox-long-name');
});
