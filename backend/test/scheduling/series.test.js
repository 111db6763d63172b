import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {
  buildLessonInput,
  changeSession,
  createCoach,
  createSchool,
  createSeries,
  createSession,
  createStudent,
  listSessions,
} from '../support/fixtures.js';
import {listStartTimes} from '../support/listStartTimes.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
let school;
let students;

beforeEach(async () => {
  school = await createSchool(server);
  students = [await createStudent(school)];
});

async function runExtensionOn(date) {
  server.clock.setInstant(`${date}T09:00:00+08:00`);
  await server.runJob('extendSeries');
}

test('a series that ends by date includes that date', async () => {
  await createSeries(school, students, {occurrences: null, endDate: '2027-03-08'});

  assert.deepEqual(await listStartTimes(school), [
    'Mon 1 Mar, 4:00 pm',
    'Wed 3 Mar, 4:00 pm',
    'Mon 8 Mar, 4:00 pm',
  ]);
});

test('an early Saturday lesson is listed on Saturday although it is Friday in UTC', async () => {
  await createSeries(school, students, {
    weekdays: [6],
    startTime: '07:30',
    startDate: '2027-03-06',
  });

  const sessions = await listSessions(school, {from: '2027-03-06', to: '2027-03-06'});

  assert.deepEqual(
    sessions.map(session => session.startsAt),
    ['2027-03-05T23:30:00.000Z'],
  );
});

test('a series without an end generates 12 weeks', async () => {
  await createSeries(school, students, {weekdays: [1], occurrences: null});

  assert.equal((await listSessions(school)).length, 12);
});

test('the extension job adds each new week once', async () => {
  await createSeries(school, students, {weekdays: [1], occurrences: null});

  await runExtensionOn('2027-03-15');
  await runExtensionOn('2027-03-15');

  assert.equal((await listSessions(school)).length, 14);
});

test('the extension job stops at the occurrence count', async () => {
  await createSeries(school, students, {weekdays: [1], occurrences: 13});

  await runExtensionOn('2027-04-05');

  assert.equal((await listSessions(school)).length, 13);
});

test('cancelling this and following ends the series', async () => {
  await createSeries(school, students, {weekdays: [1], occurrences: null});
  const [, second] = await listSessions(school);

  await changeSession(school.owner, second, 'cancel', {
    reason: 'Term over',
    scope: 'THIS_AND_FOLLOWING',
  });
  await runExtensionOn('2027-03-15');

  const sessions = await listSessions(school);
  assert.equal(sessions.filter(session => session.status !== 'CANCELLED').length, 1);
});

test('a preview lists the dates and saves nothing', async () => {
  const recurrence = {weekdays: [2], startTime: '16:00', startDate: '2027-03-01', occurrences: 1};

  const preview = await school.owner.post(`${school.path}/series/preview`, {
    ...buildLessonInput(school, students),
    ...recurrence,
  });

  assert.deepEqual(preview.sessions, [{startsAt: '2027-03-02T08:00:00.000Z'}]);
  assert.deepEqual(await listSessions(school), []);
});

test("warns about the coach's overlapping lesson, and still saves", async () => {
  const otherStudent = await createStudent(school, {name: 'Ben Koh'});
  await createSession(school, [otherStudent], {startsAt: '2027-03-10T16:30:00+08:00'});

  const {conflicts} = await createSeries(school, students);

  assert.deepEqual(
    conflicts.map(({type, date, studentNames}) => [type, date, studentNames]),
    [['COACH', '2027-03-10', ['Ben Koh']]],
  );
  assert.equal((await listSessions(school)).length, 9);
});

test('warns about a student who is booked with another coach', async () => {
  const coach = await createCoach(school);
  await createSession(school, students, {coachMembershipId: coach.membership.id});

  const {conflicts} = await createSession(school, students);

  assert.deepEqual(
    conflicts.map(conflict => conflict.type),
    ['STUDENT'],
  );
});

test('back-to-back lessons do not conflict', async () => {
  await createSession(school, students);

  const {conflicts} = await createSession(school, students, {
    startsAt: '2027-03-01T16:45:00+08:00',
  });

  assert.deepEqual(conflicts, []);
});

test("refuses another business's student", async () => {
  const otherStudent = await createStudent(await createSchool(server));

  await assert.rejects(createSeries(school, [otherStudent]), {status: 404});
});

test('refuses a date range that holds none of the weekdays', async () => {
  const request = createSeries(school, students, {
    weekdays: [5],
    occurrences: null,
    endDate: '2027-03-02',
  });

  await assert.rejects(request, {status: 400, code: 'NO_OCCURRENCES'});
});

test('a coach without manageSchedule lists only their own sessions', async () => {
  const coach = await createCoach(school);
  await createSession(school, students);
  const ownSession = await createSession(school, students, {
    coachMembershipId: coach.membership.id,
  });

  const {items} = await coach.get(`${school.path}/sessions?from=2027-03-01&to=2027-03-07`);

  assert.deepEqual(
    items.map(session => session.id),
    [ownSession.id],
  );
});

test('counts the sessions of each day', async () => {
  await createSeries(school, students);
  await createSession(school, students);

  const {items} = await school.owner.get(
    `${school.path}/session-counts?from=2027-03-01&to=2027-03-07`,
  );

  assert.deepEqual(
    items.map(day => [day.date, day.sessionCount]),
    [
      ['2027-03-01', 2],
      ['2027-03-03', 1],
    ],
  );
});
