import {
  changeSession,
  createFamily,
  createPackage,
  createSession,
  listNotifications,
} from '../backend/test/support/fixtures.js';
import {createSentInvoice} from '../backend/test/support/invoiceFixtures.js';
import {signIn} from './support/signIn.js';
import {test as baseTest, expect} from './support/test.js';

const SYNC_INTERVAL_MS = 30 * 1000;

const test = baseTest.extend({
  // The reminder is due one hour after the test starts.
  family: async ({school}, use) => {
    const {student, parent} = await createFamily(school);
    const session = await createSession(school, [student], {startsAt: '2027-03-02T10:00:00+08:00'});
    await use({student, parent, session});
  },
});

async function launchWithNotifications(app, parent) {
  await app.launch(parent);
  await app.tapButton('Turn on');
  await app.page.waitForFunction(() => localStorage.getItem('notificationSync'));
}

test('a move is displayed within 30 seconds, and a tap opens the schedule', async ({
  app,
  school,
  family,
}) => {
  await launchWithNotifications(app, family.parent);
  const change = {startsAt: '2027-03-04T17:00:00+08:00', scope: 'THIS_ONLY'};
  await changeSession(school.owner, family.session, 'reschedule', change);

  await app.page.clock.fastForward(SYNC_INTERVAL_MS);
  await app.tapButton('Notification: Lesson moved for Ava Lim at Test Swim');

  await expect(app.getControl('heading', 'Schedule')).toBeVisible();
});

test('a reminder that fired on the phone is not displayed again from the inbox', async ({
  app,
  server,
  family,
}) => {
  const bannerName = 'Notification: Lesson reminder for Ava Lim at Test Swim';
  await launchWithNotifications(app, family.parent);
  await app.page.clock.fastForward('01:00:00');
  await app.tapButton(bannerName);
  server.clock.setInstant('2027-03-01T10:00:00+08:00');
  await server.runJob('sendReminders');
  const [{id}] = await listNotifications(family.parent, 'REMINDER');

  await app.page.clock.fastForward(SYNC_INTERVAL_MS);

  await app.page.waitForFunction(text => localStorage.notificationSync.includes(text), id);
  expect(await app.getControl('button', bannerName).count()).toBe(0);
});

test('the open inbox shows a new notice within 30 seconds', async ({app, school, family}) => {
  await app.launch(family.parent, {link: 'otterlane://inbox'});
  await app.expectText('Nothing here yet');
  await changeSession(school.owner, family.session, 'cancel', {reason: 'Lightning'});

  await app.page.clock.fastForward(SYNC_INTERVAL_MS);

  await app.expectText('Lesson cancelled for Ava Lim at Test Swim');
});

test('the link in an email opens the inbox after sign-in', async ({app, family}) => {
  await app.launch(null, {link: 'otterlane://inbox'});

  await signIn(app, family.parent.user.email);

  await expect(app.getControl('heading', 'Inbox')).toBeVisible();
});

test('an invoice notice opens the invoice', async ({app, school, family}) => {
  await createSentInvoice(school, family.student);
  await app.launch(family.parent);
  await app.tapButton('Inbox, 1 unread');

  await app.tapButton(/, unread$/);

  await expect(app.getControl('button', 'Save QR')).toBeVisible();
});

test("an expiry notice opens the child's packages", async ({app, server, school, family}) => {
  await createPackage(school, family.student, {expiresOn: '2027-03-08'});
  await server.runJob('sendBillingAlerts');
  await app.launch(family.parent);
  await app.tapButton('Inbox, 1 unread');

  await app.tapButton(/^Lessons expire soon/);

  await app.expectText(/10 of 10 left/);
});
