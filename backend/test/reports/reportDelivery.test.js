import assert from 'node:assert/strict';
import {test} from 'node:test';

import {
  createCoach,
  createSchool,
  createSession,
  createStudent,
  listNotifications,
  markSession,
} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

function runReportJob(instant) {
  server.clock.setInstant(instant);
  return server.runJob('sendWeeklyReports');
}

async function listReportedWeeks(client) {
  const notifications = await listNotifications(client, 'WEEKLY_REPORT');
  return notifications.map(notification => notification.payload.weekStart);
}

test('sends no report before Monday 06:00 in the business timezone', async () => {
  const school = await createSchool(server, {timezone: 'Asia/Jakarta'});

  await runReportJob('2027-03-08T05:59:00+07:00');

  assert.deepEqual(await listReportedWeeks(school.owner), []);
});

test('two workers send the report once', async () => {
  const school = await createSchool(server);
  const instant = '2027-03-08T06:00:00+08:00';

  await Promise.all([runReportJob(instant), runReportJob(instant)]);

  assert.deepEqual(await listReportedWeeks(school.owner), ['2027-03-01']);
});

test('catches up on each week that was missed during downtime', async () => {
  const school = await createSchool(server);

  await runReportJob('2027-03-17T12:00:00+08:00');

  assert.deepEqual(await listReportedWeeks(school.owner), ['2027-03-08', '2027-03-01']);
});

test('only a coach with viewReports gets the report', async () => {
  const school = await createSchool(server);
  const viewer = await createCoach(school, {permissions: {viewReports: true}});
  const otherCoach = await createCoach(school);

  await runReportJob('2027-03-08T06:00:00+08:00');

  assert.deepEqual(await listReportedWeeks(viewer), ['2027-03-01']);
  assert.deepEqual(await listReportedWeeks(otherCoach), []);
});

test("the email has the week's figures", async () => {
  const school = await createSchool(server);
  await markSession(
    school.owner,
    await createSession(school, [await createStudent(school)]),
    'ATTENDED',
  );

  await runReportJob('2027-03-08T06:00:00+08:00');
  await server.drainJobs();

  const [email] = server.mailer.listEmailsTo(school.owner.user.email);
  assert.match(email.text, /1 lesson held, 0 cancelled and 0 unmarked/);
});
