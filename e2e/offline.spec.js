import {
  changeSession,
  createCoach,
  createPackage,
  createSession,
  createStudent,
  getStudent,
} from '../backend/test/support/fixtures.js';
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

test("a team's owner starts offline the next day on their own lessons", async ({
  app,
  network,
  school,
  server,
}) => {
  await createCoach(school);
  await createPaidLesson(school, {startsAt: '2027-03-02T10:00:00+08:00'});
  await app.launch(school.owner);
  await network.disconnect();
  server.clock.setInstant(NEXT_MORNING);

  await app.restart();

  await app.expectText('Offline · last synced Mon 1 Mar, 9:00 am');
  await app.expectText('10:00 – 10:45 am');
  await expect(app.getControl('radio', 'My lessons')).toBeChecked();
});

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
  const {student} = await createPaidLesson(school);
  await markOffline(app, network, school.owner);
  await school.owner.post('/auth/sign-out', {});
  await network.reconnect();
  await app.expectText('Sign in again to sync the marks saved on this phone.');
  return student;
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
  await app.expectText('Until you reconnect, you can only mark lessons.');
  expect(await app.page.evaluate(() => localStorage.getItem('queryCache'))).not.toContain(
    'Ava Lim',
  );
});
