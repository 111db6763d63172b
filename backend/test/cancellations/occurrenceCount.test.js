import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {
  createBulkCancellation,
  createClosure,
  listActiveDates,
  removeClosure,
} from '../support/cancellationFixtures.js';
import {
  changeSession,
  createFamily,
  createSchool,
  createSeries,
  createStudent,
  listNotifications,
  listSessions,
  markSession,
} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';
import {assignCoach, createTeam} from '../support/teamFixtures.js';

const server = await setUpTestServer();
let school;
let family;

beforeEach(async () => {
  school = await createSchool(server);
  family = await createFamily(school);
});

/** By default, 1, 8 and 15 March. */
function createCountedSeries(fields) {
  return createSeries(school, [family.student], {weekdays: [1], occurrences: 3, ...fields});
}

/** Closes 8 March. Returns the `closure` and the `replacement` session on 22 March. */
async function closeSecondOccurrence() {
  await createCountedSeries();
  const closure = await createClosure(school);
  return {closure, replacement: (await listSessions(school)).at(-1)};
}

test('a skipped fifth week does not use up the count', async () => {
  await createCountedSeries({startDate: '2027-03-22', skipFifthWeek: true});

  assert.deepEqual(await listActiveDates(school), ['22 Mar', '5 Apr', '12 Apr']);
});

test('a session that a closure cancels is replaced at the end of the series', async () => {
  await closeSecondOccurrence();

  assert.deepEqual(await listActiveDates(school), ['1 Mar', '15 Mar', '22 Mar']);
});

test('the closure preview counts the replacements', async () => {
  await createCountedSeries();
  await createCountedSeries({occurrences: null, startTime: '18:00'});
  const input = {startDate: '2027-03-08', endDate: '2027-03-08'};

  const preview = await school.owner.post(`${school.path}/closures/preview`, input);

  assert.deepEqual([preview.sessionCount, preview.replacementCount], [2, 1]);
});

test('a replacement beyond the generated weeks is left to the extension job', async () => {
  await createCountedSeries({occurrences: 12});
  await createClosure(school);
  server.clock.setInstant('2027-04-01T09:00:00+08:00');

  await server.runJob('extendSeries');

  assert.deepEqual(await listActiveDates(school, {from: '2027-05-17'}), ['17 May', '24 May']);
});

test('a backdated closure adds its replacement in the future', async () => {
  await createCountedSeries();
  server.clock.setInstant('2027-03-24T09:00:00+08:00');

  await createClosure(school);

  assert.deepEqual(await listActiveDates(school), ['1 Mar', '15 Mar', '29 Mar']);
});

test('a series that was ended gets no replacement', async () => {
  await createCountedSeries();
  const lastSession = (await listSessions(school)).at(-1);
  const input = {reason: 'Moved away', scope: 'THIS_AND_FOLLOWING'};
  await changeSession(school.owner, lastSession, 'cancel', input);

  await createClosure(school);

  assert.deepEqual(await listActiveDates(school), ['1 Mar']);
});

test('a bulk cancellation adds no replacement', async () => {
  await createCountedSeries();

  await createBulkCancellation(school);

  assert.deepEqual(await listActiveDates(school), ['8 Mar', '15 Mar']);
});

test('removing the closure removes the replacement', async () => {
  const {closure} = await closeSecondOccurrence();

  await removeClosure(school, closure);

  assert.deepEqual(await listActiveDates(school), ['1 Mar', '8 Mar', '15 Mar']);
});

test('restoring one closed session removes its replacement', async () => {
  await closeSecondOccurrence();
  const [, closedSession] = await listSessions(school);

  await changeSession(school.owner, closedSession, 'restore');

  assert.deepEqual(await listActiveDates(school), ['1 Mar', '8 Mar', '15 Mar']);
});

test('restoring a date that generation skipped keeps the count', async () => {
  const closure = await createClosure(school);
  await createCountedSeries();

  await removeClosure(school, closure);

  assert.deepEqual(await listActiveDates(school), ['1 Mar', '8 Mar', '15 Mar']);
});

test('a closure that is added again gives the same replacement', async () => {
  const {closure} = await closeSecondOccurrence();
  await removeClosure(school, closure);

  await createClosure(school);

  assert.deepEqual(await listActiveDates(school), ['1 Mar', '15 Mar', '22 Mar']);
});

test('the count holds after a closure of the replacement is removed too', async () => {
  const {closure} = await closeSecondOccurrence();
  const replacementClosure = await createClosure(school, {startDate: '2027-03-22'});

  await removeClosure(school, closure);
  await removeClosure(school, replacementClosure);

  assert.deepEqual(await listActiveDates(school), ['1 Mar', '8 Mar', '15 Mar']);
});

test('a closure that outlasts the series offers to restore only its original dates', async () => {
  await createCountedSeries();

  const {restorableCount} = await createClosure(school, {endDate: '2027-04-30'});

  assert.equal(restorableCount, 2);
});

test('the count holds after removing a closure that outlasts the series', async () => {
  await createCountedSeries();
  await removeClosure(school, await createClosure(school, {endDate: '2027-07-31'}));
  server.clock.setInstant('2027-04-01T09:00:00+08:00');

  await server.runJob('extendSeries');

  assert.deepEqual(await listActiveDates(school), ['1 Mar', '8 Mar', '15 Mar']);
});

test('a replacement follows the last session after a long closure was removed', async () => {
  await createCountedSeries();
  await removeClosure(school, await createClosure(school, {endDate: '2027-07-31'}));

  await createClosure(school);

  assert.deepEqual(await listActiveDates(school), ['1 Mar', '15 Mar', '22 Mar']);
});

test('the cancellation notice names the replacement', async () => {
  await closeSecondOccurrence();

  const [notice] = await listNotifications(family.parent, 'CANCELLED');

  assert.match(notice.payload.body, /\(replaced by Mon 22 Mar, 4:00 pm\)/);
});

test('the restoration notice names the removed replacement', async () => {
  const {closure} = await closeSecondOccurrence();
  await removeClosure(school, closure);

  const [notice] = await listNotifications(family.parent, 'RESTORED');

  assert.match(notice.payload.body, /\(instead of Mon 22 Mar, 4:00 pm\)/);
});

test('a marked replacement stays', async () => {
  const {closure, replacement} = await closeSecondOccurrence();
  await markSession(school.owner, replacement, 'ATTENDED');

  await removeClosure(school, closure);

  assert.deepEqual(await listActiveDates(school), ['1 Mar', '8 Mar', '15 Mar', '22 Mar']);
});

test('a replacement with a make-up student stays', async () => {
  const {closure, replacement} = await closeSecondOccurrence();
  const {id: studentId} = await createStudent(school, {name: 'Ben Koh'});
  await changeSession(school.owner, replacement, 'add-student', {studentId, scope: 'THIS_ONLY'});

  await removeClosure(school, closure);

  assert.deepEqual(await listActiveDates(school), ['1 Mar', '8 Mar', '15 Mar', '22 Mar']);
});

test('the parent of a late joiner is told of a replacement session', async () => {
  const school = await createSchool(server);
  const {student, parent} = await createFamily(school);
  await createSeries(school, [await createStudent(school, {name: 'Ben Goh'})], {
    weekdays: [1],
    occurrences: 3,
  });
  const third = (await listSessions(school))[2];
  await changeSession(school.owner, third, 'add-student', {
    studentId: student.id,
    scope: 'THIS_AND_FOLLOWING',
  });
  await parent.post('/notifications/read', {});

  await createClosure(school);

  assert.equal((await parent.get('/family/bookings')).items.length, 2);
  assert.deepEqual(await parent.get('/notifications/unread-count'), {unreadCount: 1});
});

test('the parent of a late joiner is told when a replacement session is removed', async () => {
  const school = await createSchool(server);
  const {student, parent} = await createFamily(school);
  await createSeries(school, [await createStudent(school, {name: 'Ben Goh'})], {
    weekdays: [1],
    occurrences: 3,
  });
  const closure = await createClosure(school);
  const third = (await listSessions(school))[2];
  await changeSession(school.owner, third, 'add-student', {
    studentId: student.id,
    scope: 'THIS_AND_FOLLOWING',
  });
  await parent.post('/notifications/read', {});

  await removeClosure(school, closure);

  assert.equal((await parent.get('/family/bookings')).items.length, 1);
  assert.deepEqual(await parent.get('/notifications/unread-count'), {unreadCount: 1});
});

test('a replacement session that has a substitute stays', async () => {
  const {school, nurul, student} = await createTeam(server);
  await createSeries(school, [student], {weekdays: [1], occurrences: 3});
  const closure = await createClosure(school);
  await assignCoach(school, (await listSessions(school)).at(-1), nurul);

  await removeClosure(school, closure);

  assert.deepEqual(await listActiveDates(school), ['1 Mar', '8 Mar', '15 Mar', '22 Mar']);
});
