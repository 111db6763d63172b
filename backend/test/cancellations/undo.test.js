import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {
  createBulkCancellation,
  createClosure,
  listStatuses,
  undoBulkCancellation,
} from '../support/cancellationFixtures.js';
import {
  changeSession,
  createFamily,
  createSchool,
  createSeries,
  createSession,
  listNotifications,
  listSessions,
} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
let school;
let student;
let parent;
let bulkCancellation;

// Of the sessions on 1, 3 and 8 March, the last two are cancelled.
beforeEach(async () => {
  school = await createSchool(server);
  ({student, parent} = await createFamily(school));
  await createSeries(school, [student], {occurrences: 3});
  bulkCancellation = await createBulkCancellation(school, {
    startsAt: '2027-03-03T00:00:00+08:00',
    endsAt: '2027-03-09T00:00:00+08:00',
  });
});

test('restores the cancelled sessions', async () => {
  await undoBulkCancellation(school, bulkCancellation);

  assert.deepEqual(await listStatuses(school), ['SCHEDULED', 'SCHEDULED', 'SCHEDULED']);
});

test('sends each parent one notice', async () => {
  await undoBulkCancellation(school, bulkCancellation);

  assert.equal((await listNotifications(parent, 'RESTORED')).length, 1);
});

test('refuses a second undo', async () => {
  await undoBulkCancellation(school, bulkCancellation);

  const request = undoBulkCancellation(school, bulkCancellation);

  await assert.rejects(request, {status: 409, code: 'NOTHING_TO_RESTORE'});
});

test('skips a session that was restored and then cancelled on its own', async () => {
  const [, session] = await listSessions(school);
  const restored = await changeSession(school.owner, session, 'restore');
  await changeSession(school.owner, restored, 'cancel', {reason: 'Coach unwell'});

  await undoBulkCancellation(school, bulkCancellation);

  assert.deepEqual(await listStatuses(school), ['SCHEDULED', 'CANCELLED', 'SCHEDULED']);
});

test('skips a session that has ended since', async () => {
  server.clock.setInstant('2027-03-03T17:00:00+08:00');

  await undoBulkCancellation(school, bulkCancellation);

  assert.deepEqual(await listStatuses(school), ['SCHEDULED', 'CANCELLED', 'SCHEDULED']);
});

test('restores a past session within 15 minutes of its cancellation', async () => {
  server.clock.setInstant('2027-03-01T20:00:00+08:00');
  const backdatedCancellation = await createBulkCancellation(school);
  server.clock.setInstant('2027-03-01T20:14:00+08:00');

  const {restoredCount} = await undoBulkCancellation(school, backdatedCancellation);

  assert.equal(restoredCount, 1);
});

test('has nothing to restore after the series was ended', async () => {
  const [session] = await listSessions(school);
  const input = {reason: 'Moved away', scope: 'THIS_AND_FOLLOWING'};
  await changeSession(school.owner, session, 'cancel', input);

  const {restorableCount} = await school.owner.get(`/bulk-cancellations/${bulkCancellation.id}`);

  assert.equal(restorableCount, 0);
});

test('skips a session within a closure that was added since', async () => {
  await createClosure(school);

  await undoBulkCancellation(school, bulkCancellation);

  assert.deepEqual(await listStatuses(school), ['SCHEDULED', 'SCHEDULED', 'CANCELLED']);
});

test('restores a session that was booked within an earlier closure', async () => {
  await createClosure(school, {startDate: '2027-03-01'});
  await createSession(school, [student]);
  server.clock.setInstant('2027-03-01T10:00:00+08:00');
  const laterCancellation = await createBulkCancellation(school);

  const {restoredCount} = await undoBulkCancellation(school, laterCancellation);

  assert.equal(restoredCount, 1);
});
