import {
  changeSession,
  createCoach,
  createFamily,
  createPackage,
  createSession,
  createStudent,
  getStudent,
} from '../backend/test/support/fixtures.js';
import {createSentInvoice} from '../backend/test/support/invoiceFixtures.js';
import {signIn} from './support/signIn.js';
import {expect, test} from './support/test.js';

const NEXT_MORNING = '2027-03-02T08:00:00+08:00';

async function createPaidLesson(school, sessionFields) {
  const student = await createStudent(school);
  await createPackage(school, student);
  return {student, session: await createSession(school, [student], sessionFields)};
}

async function markOffline(app, network, client) {
  await app.launch(client);
  await network.disconnect();
  await app.tapButton('Attended');
  await app.expectText('Pending');
}

test('a mark made offline survives a restart, then syncs and deducts one lesson', async ({
  app,
  network,
  school,
}) => {
  const {student} = await createPaidLesson(school);
  await markOffline(app, network, school.owner);
  await app.restart();
  await app.expectText('Offline · last synced 9:00 am');
  await expect(app.getControl('button', 'Ava Lim 10 left Pending Attended')).toBeVisible();
  expect((await getStudent(school, student)).remainingCredits).toBe(10);

  await network.reconnect();

  await expect(app.getControl('button', 'Ava Lim 9 left Attended')).toBeVisible();
  await expect(app.page.getByRole('status')).toHaveCount(0);
  expect((await getStudent(school, student)).remainingCredits).toBe(9);
});

async function startOfflineNextMorning(app, network, client) {
  await app.launch(client);
  await network.disconnect();
  app.server.clock.setInstant(NEXT_MORNING);
  await app.restart();
  await app.expectText('Offline · last synced Mon 1 Mar, 9:00 am');
}

for (const tabName of ['Home', 'Calendar']) {
  test(`offline the next day, ${tabName} shows a team's owner their own lessons`, async ({
    app,
    network,
    school,
  }) => {
    await createCoach(school);
    await createPaidLesson(school, {startsAt: '2027-03-02T10:00:00+08:00'});
    await startOfflineNextMorning(app, network, school.owner);

    await app.openTab(tabName);

    await app.expectText('Ava Lim');
  });
}

test("offline the next day, a parent sees their child's schedule", async ({
  app,
  network,
  school,
}) => {
  const {student, parent} = await createFamily(school);
  await createSession(school, [student], {startsAt: '2027-03-06T10:00:00+08:00'});
  await startOfflineNextMorning(app, network, parent);

  await app.openTab('Schedule');

  await app.expectText('Sat 6 Mar, 10:00 am');
});

for (const role of ['owner', 'parent']) {
  test(`offline the next day, the ${role} opens an invoice for the first time`, async ({
    app,
    network,
    school,
  }) => {
    const {student, parent} = await createFamily(school);
    await createSentInvoice(school, student);
    await startOfflineNextMorning(app, network, role === 'owner' ? school.owner : parent);
    await app.openTab('Invoices');

    await app.tapButton(/Ava Lim/);

    await app.expectText('Private lesson');
  });
}

test('a mark on a lesson that was moved meanwhile is applied after a review', async ({
  app,
  network,
  school,
}) => {
  const {session} = await createPaidLesson(school);
  await markOffline(app, network, school.owner);
  const move = {startsAt: '2027-03-01T17:00:00+08:00', scope: 'THIS_ONLY'};
  await changeSession(school.owner, session, 'reschedule', move);
  await network.reconnect();
  await app.expectText('This lesson was changed');
  await app.expectText('Mon 1 Mar, 5:00 – 5:45 pm');

  await app.tapButton('Apply my mark');

  await expect(app.getControl('button', 'Ava Lim 9 left Attended')).toBeVisible();
});

async function expireTokenWithQueuedMark(app, network, school) {
  await createPaidLesson(school);
  await markOffline(app, network, school.owner);
  await school.owner.post('/auth/sign-out', {});
  await network.reconnect();
  await app.expectText('Sign in again to sync the marks saved on this phone.');
}

test('marks outlast an expired token, and sync when the same user signs in', async ({
  app,
  network,
  school,
}) => {
  await expireTokenWithQueuedMark(app, network, school);

  await signIn(app, school.owner.user.email);

  await expect(app.getControl('button', 'Ava Lim 9 left Attended')).toBeVisible();
});

test("the next user of the phone gets none of the previous user's lessons or marks", async ({
  app,
  network,
  school,
}) => {
  const coach = await createCoach(school);
  await expireTokenWithQueuedMark(app, network, school);

  await signIn(app, coach.user.email);
  await network.disconnect();

  await app.expectText('No lessons today');
  await app.expectText('Only attendance can be changed.');
  expect(await app.page.evaluate(() => localStorage.getItem('queryCache'))).not.toContain(
    'Ava Lim',
  );
});
