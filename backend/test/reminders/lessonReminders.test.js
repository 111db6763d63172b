import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {addMinutes} from '@otterlane/domain/dates';

import {createDatabasePool} from '../../src/database/createDatabasePool.js';
import {sendReminders} from '../../src/reminders/sendReminders.js';
import {reportAbsence} from '../support/familyFixtures.js';
import {
  changeSession,
  createFamily,
  createSchool,
  createSeries,
  createSession,
  createStudent,
  createUniqueEmail,
  createUser,
  listNotifications,
} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const FRIDAY_10_AM = '2027-03-05T10:00:00+08:00';
const SATURDAY_10_AM = '2027-03-06T10:00:00+08:00';
const SUNDAY_10_AM = '2027-03-07T10:00:00+08:00';

const server = await setUpTestServer();
let school;
let student;
let parent;
let session;

beforeEach(async () => {
  school = await createSchool(server);
  ({student, parent} = await createFamily(school));
  const classmate = await createStudent(school, {name: 'Ben Koh'});
  session = await createSession(school, [student, classmate], {startsAt: SATURDAY_10_AM});
});

function runReminderJob(instant) {
  server.clock.setInstant(instant);
  return server.runJob('sendReminders');
}

async function countReminders() {
  return (await listNotifications(parent, 'REMINDER')).length;
}

function moveSessionToSunday() {
  const change = {startsAt: SUNDAY_10_AM, scope: 'THIS_ONLY'};
  return changeSession(school.owner, session, 'reschedule', change);
}

test("a reminder names the school, the parent's own child, the time, pool and coach", async () => {
  await runReminderJob(FRIDAY_10_AM);

  const [{payload}] = await listNotifications(parent, 'REMINDER');
  assert.equal(payload.title, 'Lesson reminder for Ava Lim at Test Swim');
  assert.equal(payload.body, 'Sat 6 Mar, 10:00 am at Bishan Pool with Mei Tan');
});

test('no reminder is sent before the default lead time of 24 hours', async () => {
  await runReminderJob('2027-03-05T09:59:00+08:00');

  assert.equal(await countReminders(), 0);
});

test('a lead time of 2 hours sends the reminder 2 hours before', async () => {
  await parent.patch('/me', {reminderLeadHours: 2});

  await runReminderJob('2027-03-06T07:59:00+08:00');
  await runReminderJob('2027-03-06T08:00:00+08:00');

  const [reminder] = await listNotifications(parent, 'REMINDER');
  assert.equal(reminder.createdAt, '2027-03-06T00:00:00.000Z');
});

test('a parent who turned reminders off gets none', async () => {
  await parent.patch('/me', {reminderLeadHours: null});

  await runReminderJob('2027-03-06T09:00:00+08:00');

  assert.equal(await countReminders(), 0);
});

test('a lead time other than 2 or 24 hours is refused', async () => {
  await assert.rejects(parent.patch('/me', {reminderLeadHours: 3}), {
    status: 400,
    fieldNames: ['reminderLeadHours'],
  });
});

test('a session that has started gets no late reminder', async () => {
  await runReminderJob(SATURDAY_10_AM);

  assert.equal(await countReminders(), 0);
});

test('a cancelled session gets no reminder', async () => {
  await changeSession(school.owner, session, 'cancel', {reason: 'Pool closed'});

  await runReminderJob(FRIDAY_10_AM);

  assert.equal(await countReminders(), 0);
});

test('a session moved from Saturday to Sunday gets its reminder on Saturday', async () => {
  await moveSessionToSunday();

  await runReminderJob(FRIDAY_10_AM);
  await runReminderJob(SATURDAY_10_AM);

  const reminders = await listNotifications(parent, 'REMINDER');
  assert.deepEqual(
    reminders.map(reminder => reminder.createdAt),
    ['2027-03-06T02:00:00.000Z'],
  );
});

test('a session moved after its reminder gets another for the new time', async () => {
  await runReminderJob(FRIDAY_10_AM);
  await moveSessionToSunday();

  await runReminderJob(SATURDAY_10_AM);

  assert.equal(await countReminders(), 2);
});

test('a child who is excused in advance gets no reminder', async () => {
  await school.owner.post(`/sessions/${session.id}/attendance`, {
    version: session.version,
    marks: [{studentId: student.id, outcome: 'EXCUSED', previousOutcome: null}],
  });

  await runReminderJob(FRIDAY_10_AM);

  assert.equal(await countReminders(), 0);
});

test('a child whose absence is reported gets no reminder', async () => {
  await reportAbsence({parent, student}, session);

  await runReminderJob(FRIDAY_10_AM);

  assert.equal(await countReminders(), 0);
});

test('siblings in one session share one reminder', async () => {
  const email = createUniqueEmail('parent');
  const siblings = [
    await createStudent(school, {name: 'Chloe Ng', parentEmail: email}),
    await createStudent(school, {name: 'Dylan Ng', parentEmail: email}),
  ];
  const siblingParent = await createUser(server, {email});
  await createSession(school, siblings, {startsAt: SATURDAY_10_AM});

  await runReminderJob(FRIDAY_10_AM);

  const reminders = await listNotifications(siblingParent, 'REMINDER');
  assert.deepEqual(
    reminders.map(reminder => reminder.payload.title),
    ['Lesson reminder for Chloe Ng and Dylan Ng at Test Swim'],
  );
});

test('two concurrent workers, one of which keeps restarting, send one reminder', async () => {
  await parent.patch('/me', {reminderLeadHours: 2});
  await createSession(school, [student], {startsAt: '2027-03-01T16:00:00+08:00'});

  for (let minuteCount = 0; minuteCount <= 35; minuteCount += 5) {
    server.clock.setInstant(addMinutes('2027-03-01T13:55:00+08:00', minuteCount));
    const restartedWorker = {
      ...server,
      databasePool: createDatabasePool(server.config.databaseUrl),
    };
    await restartedWorker.databasePool.query('SELECT 1');
    await Promise.all([sendReminders(server), sendReminders(restartedWorker)]);
    await restartedWorker.databasePool.end();
  }

  assert.equal(await countReminders(), 1);
});

test('deleting expired records does not repeat a reminder', async () => {
  await runReminderJob(FRIDAY_10_AM);
  server.clock.setInstant('2027-03-06T09:58:00+08:00');
  await server.runJob('deleteExpiredRecords');

  await runReminderJob('2027-03-06T09:59:00+08:00');

  assert.equal(await countReminders(), 1);
});

test('an upcoming reminder has the payload of its later inbox row', async () => {
  const [upcomingReminder] = (await parent.get('/reminders')).items;

  await runReminderJob(upcomingReminder.remindAt);

  const [{payload}] = await listNotifications(parent, 'REMINDER');
  assert.deepEqual(upcomingReminder.payload, payload);
});

test('a sent reminder is no longer upcoming', async () => {
  await runReminderJob(FRIDAY_10_AM);

  assert.deepEqual((await parent.get('/reminders')).items, []);
});

test('the upcoming reminders are the nearest 40', async () => {
  const weekdays = [1, 2, 3, 4, 5];
  await createSeries(school, [student], {weekdays, startDate: '2027-03-08', occurrences: 50});

  const {items} = await parent.get('/reminders');

  assert.equal(items.length, 40);
  assert.equal(items[0].remindAt, '2027-03-05T02:00:00.000Z');
  assert.equal(items.at(-1).remindAt, '2027-04-28T08:00:00.000Z');
});

test('a queued reminder email is not sent once its lesson is cancelled', async () => {
  const school = await createSchool(server);
  const {student, parent} = await createFamily(school);
  const session = await createSession(school, [student]);
  await server.runJob('sendReminders');
  await changeSession(school.owner, session, 'cancel', {reason: 'Lightning'});

  await server.drainJobs();

  const subjects = server.mailer.listEmailsTo(parent.user.email).map(email => email.subject);
  assert.deepEqual(
    subjects.filter(subject => subject.includes('reminder')),
    [],
  );
});
