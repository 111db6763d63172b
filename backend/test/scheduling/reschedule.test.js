import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {
  changeSession,
  createCoach,
  createSchool,
  createSeries,
  createStudent,
  listSessions,
  markSession,
} from '../support/fixtures.js';
import {listStartTimes} from '../support/listStartTimes.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
let school;

beforeEach(async () => {
  school = await createSchool(server);
});

async function createSeriesSessions(fields) {
  await createSeries(school, [await createStudent(school)], fields);
  return listSessions(school);
}

function moveSession(session, localDateTime, scope, fields) {
  const input = {startsAt: `${localDateTime}:00+08:00`, scope, ...fields};
  return changeSession(school.owner, session, 'reschedule', input);
}

test('repeated moves keep the first originalStartsAt', async () => {
  const [session] = await createSeriesSessions();
  const movedOnce = await moveSession(session, '2027-03-02T10:00', 'THIS_ONLY');

  const movedTwice = await moveSession(movedOnce, '2027-03-02T11:00', 'THIS_ONLY');

  assert.equal(movedTwice.originalStartsAt, '2027-03-01T08:00:00.000Z');
});

test('a new time for this and following keeps the count after the extension job', async () => {
  const sessions = await createSeriesSessions();

  await moveSession(sessions[4], '2027-03-15T17:00', 'THIS_AND_FOLLOWING');
  await server.runJob('extendSeries');

  assert.deepEqual(await listStartTimes(school), [
    'Mon 1 Mar, 4:00 pm',
    'Wed 3 Mar, 4:00 pm',
    'Mon 8 Mar, 4:00 pm',
    'Wed 10 Mar, 4:00 pm',
    'Mon 15 Mar, 5:00 pm',
    'Wed 17 Mar, 5:00 pm',
    'Mon 22 Mar, 5:00 pm',
    'Wed 24 Mar, 5:00 pm',
  ]);
});

test('a following session is regenerated in place', async () => {
  const [first, second] = await createSeriesSessions();

  await moveSession(first, '2027-03-01T17:00', 'THIS_AND_FOLLOWING');

  const {status, version, originalStartsAt} = await school.owner.get(`/sessions/${second.id}`);
  assert.deepEqual([status, version, originalStartsAt], ['RESCHEDULED', 2, second.startsAt]);
});

test("a new weekday replaces only the selected session's weekday", async () => {
  const [first] = await createSeriesSessions({occurrences: null, endDate: '2027-03-10'});

  await moveSession(first, '2027-03-05T17:00', 'THIS_AND_FOLLOWING');

  assert.deepEqual(await listStartTimes(school), [
    'Wed 3 Mar, 5:00 pm',
    'Fri 5 Mar, 5:00 pm',
    'Wed 10 Mar, 5:00 pm',
    'Fri 12 Mar, 5:00 pm',
  ]);
});

test('sessions generated after a series move use the new weekday and time', async () => {
  const [first] = await createSeriesSessions({weekdays: [1], occurrences: null});
  await moveSession(first, '2027-03-02T17:00', 'THIS_AND_FOLLOWING');

  server.clock.setInstant('2027-03-08T09:00:00+08:00');
  await server.runJob('extendSeries');

  assert.deepEqual(await listStartTimes(school, {from: '2027-05-17'}), [
    'Tue 18 May, 5:00 pm',
    'Tue 25 May, 5:00 pm',
  ]);
});

test('a series move leaves marked, cancelled and individually moved sessions', async () => {
  const sessions = await createSeriesSessions({weekdays: [1], occurrences: 5});
  await markSession(school.owner, sessions[1], 'EXCUSED');
  await changeSession(school.owner, sessions[2], 'cancel', {reason: 'Holiday'});
  await moveSession(sessions[3], '2027-03-23T10:00', 'THIS_ONLY');

  await moveSession(sessions[0], '2027-03-01T17:00', 'THIS_AND_FOLLOWING');

  assert.deepEqual(await listStartTimes(school), [
    'Mon 1 Mar, 5:00 pm',
    'Mon 8 Mar, 4:00 pm',
    'Mon 15 Mar, 4:00 pm',
    'Tue 23 Mar, 10:00 am',
    'Mon 29 Mar, 5:00 pm',
  ]);
});

test('a second series move moves the same sessions again', async () => {
  const [first] = await createSeriesSessions({occurrences: 2});
  const moved = await moveSession(first, '2027-03-01T17:00', 'THIS_AND_FOLLOWING');

  await moveSession(moved, '2027-03-01T18:00', 'THIS_AND_FOLLOWING');

  assert.deepEqual(await listStartTimes(school), ['Mon 1 Mar, 6:00 pm', 'Wed 3 Mar, 6:00 pm']);
});

test('a series move with a coach gives that coach the following sessions', async () => {
  const coach = await createCoach(school);
  const [, second] = await createSeriesSessions({occurrences: 3});

  await moveSession(second, '2027-03-03T17:00', 'THIS_AND_FOLLOWING', {
    coachMembershipId: coach.membership.id,
  });

  assert.deepEqual(
    (await listSessions(school)).map(session => session.coachName),
    ['Mei Tan', 'Daniel Ong', 'Daniel Ong'],
  );
});

test('refuses a series move onto another weekday of the series', async () => {
  const [monday] = await createSeriesSessions();

  const request = moveSession(monday, '2027-03-03T17:00', 'THIS_AND_FOLLOWING');

  await assert.rejects(request, {status: 400, code: 'WEEKDAY_IN_USE'});
});

test('a moved session does not conflict with its own old time', async () => {
  const [session] = await createSeriesSessions();

  const preview = await changeSession(school.owner, session, 'reschedule/preview', {
    startsAt: '2027-03-01T16:15:00+08:00',
    scope: 'THIS_AND_FOLLOWING',
  });

  assert.deepEqual(preview.conflicts, []);
});
