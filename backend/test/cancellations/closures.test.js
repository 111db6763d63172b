import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {
  createClosure,
  listActiveDates,
  listStatuses,
  removeClosure,
} from '../support/cancellationFixtures.js';
import {
  changeSession,
  createFamily,
  createSchool,
  createSeries,
  createSession,
  listNotifications,
  listSessions,
  markSession,
} from '../support/fixtures.js';
import {listStartTimes} from '../support/listStartTimes.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
let school;
let student;
let parent;

beforeEach(async () => {
  school = await createSchool(server);
  ({student, parent} = await createFamily(school));
});

/** By default, 1, 8, 15 and 22 March. */
function createMondaySeries(fields) {
  const recurrence = {weekdays: [1], occurrences: null, endDate: '2027-03-22'};
  return createSeries(school, [student], {...recurrence, ...fields});
}

async function listClosureNames(period) {
  const {items} = await school.owner.get(`${school.path}/closures?period=${period}`);
  return items.map(closure => closure.name);
}

test('cancels the sessions from its first to its last date, with its name as the reason', async () => {
  await createMondaySeries();

  await createClosure(school, {endDate: '2027-03-15'});

  const reasons = (await listSessions(school)).map(session => session.cancelReason);
  assert.deepEqual(reasons, [null, 'Pool repairs', 'Pool repairs', null]);
});

test('a closure of one location cancels no session at another', async () => {
  await createSession(school, [student]);

  await createClosure(school, {startDate: '2027-03-01', location: 'Toa Payoh Pool'});

  assert.deepEqual(await listStatuses(school), ['SCHEDULED']);
});

test('leaves out a marked session', async () => {
  await markSession(school.owner, await createSession(school, [student]), 'ATTENDED');

  await createClosure(school, {startDate: '2027-03-01'});

  assert.deepEqual(await listStatuses(school), ['COMPLETED']);
});

test('a new series skips the closure', async () => {
  await createClosure(school);

  await createMondaySeries();

  assert.deepEqual(await listActiveDates(school), ['1 Mar', '15 Mar', '22 Mar']);
});

test('the extension job skips a closure beyond the generated weeks', async () => {
  await createMondaySeries({endDate: null});
  await createClosure(school, {startDate: '2027-05-31'});
  server.clock.setInstant('2027-03-22T09:00:00+08:00');

  await server.runJob('extendSeries');

  assert.deepEqual(await listActiveDates(school, {from: '2027-05-24'}), ['24 May', '7 Jun']);
});

test('removal restores the cancelled sessions', async () => {
  await createMondaySeries();

  await removeClosure(school, await createClosure(school));

  assert.deepEqual(await listActiveDates(school), ['1 Mar', '8 Mar', '15 Mar', '22 Mar']);
});

test('removal without restoreSessions leaves the sessions cancelled', async () => {
  await createMondaySeries();

  await removeClosure(school, await createClosure(school), {restoreSessions: false});

  assert.deepEqual(await listActiveDates(school), ['1 Mar', '15 Mar', '22 Mar']);
});

test("removal creates a skipped session at the series' current time", async () => {
  const closure = await createClosure(school);
  await createMondaySeries({endDate: '2027-03-08'});
  const [session] = await listSessions(school);
  const move = {startsAt: '2027-03-02T17:00:00+08:00', scope: 'THIS_AND_FOLLOWING'};
  await changeSession(school.owner, session, 'reschedule', move);

  await removeClosure(school, closure);

  assert.deepEqual(await listStartTimes(school), ['Tue 2 Mar, 5:00 pm', 'Tue 9 Mar, 5:00 pm']);
});

test('removal sends one notice for a cancelled and a skipped session', async () => {
  await createMondaySeries();
  const closure = await createClosure(school);
  await createMondaySeries({startTime: '18:00'});

  await removeClosure(school, closure);

  const notices = await listNotifications(parent, 'RESTORED');
  assert.deepEqual(
    notices.map(notice => notice.payload.title),
    ['2 lessons back on for Ava Lim at Test Swim'],
  );
});

test('removal restores neither a cancelled nor a skipped date that has passed', async () => {
  await createMondaySeries();
  const closure = await createClosure(school);
  await createMondaySeries({startTime: '18:00'});
  server.clock.setInstant('2027-03-09T09:00:00+08:00');

  const {restoredCount} = await removeClosure(school, closure);

  assert.equal(restoredCount, 0);
});

test('removal does not restore a session that was cancelled before the closure', async () => {
  await createMondaySeries();
  const [, session] = await listSessions(school);
  await changeSession(school.owner, session, 'cancel', {reason: 'Coach unwell'});

  await removeClosure(school, await createClosure(school));

  assert.deepEqual(await listActiveDates(school), ['1 Mar', '15 Mar', '22 Mar']);
});

test('removal does not create a skipped session after the series was ended', async () => {
  const closure = await createClosure(school);
  await createMondaySeries();
  const [session] = await listSessions(school);
  const input = {reason: 'Moved away', scope: 'THIS_AND_FOLLOWING'};
  await changeSession(school.owner, session, 'cancel', input);

  await removeClosure(school, closure);

  assert.deepEqual(await listActiveDates(school), []);
});

test('removal does not create a skipped session for an archived student', async () => {
  const closure = await createClosure(school);
  await createMondaySeries();
  await school.owner.post(`/students/${student.id}/archive`, {});

  const {restoredCount} = await removeClosure(school, closure);

  assert.equal(restoredCount, 0);
});

test('removal does not create a session in a skipped fifth week', async () => {
  const closure = await createClosure(school, {startDate: '2027-03-29'});
  await createMondaySeries({startDate: '2027-03-22', endDate: '2027-04-05', skipFifthWeek: true});

  await removeClosure(school, closure);

  assert.deepEqual(await listActiveDates(school), ['22 Mar', '5 Apr']);
});

test('sessions within two closures are restored by the removal of the second', async () => {
  await createMondaySeries();
  const firstClosure = await createClosure(school);
  await createMondaySeries({startTime: '18:00'});
  const secondClosure = await createClosure(school, {name: 'Swim meet', location: 'Bishan Pool'});

  const firstRemoval = await removeClosure(school, firstClosure);
  const secondRemoval = await removeClosure(school, secondClosure);

  assert.deepEqual([firstRemoval.restoredCount, secondRemoval.restoredCount], [0, 2]);
});

test('lists upcoming and past closures apart', async () => {
  await createClosure(school, {name: 'Later'});
  await createClosure(school, {name: 'Today', startDate: '2027-03-01'});
  await createClosure(school, {name: 'Yesterday', startDate: '2027-02-28'});

  assert.deepEqual(await listClosureNames('UPCOMING'), ['Today', 'Later']);
  assert.deepEqual(await listClosureNames('PAST'), ['Yesterday']);
});

for (const [description, fields] of [
  ['a blank name', {name: ''}],
  ['an end before the start', {endDate: '2027-03-07'}],
  ['more than 366 days', {endDate: '2028-03-08'}],
]) {
  test(`refuses ${description}`, async () => {
    const request = createClosure(school, fields);

    await assert.rejects(request, {status: 400, fieldNames: Object.keys(fields)});
  });
}
