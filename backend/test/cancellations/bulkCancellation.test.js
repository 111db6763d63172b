import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {
  createBulkCancellation,
  listStatuses,
  REST_OF_TODAY,
} from '../support/cancellationFixtures.js';
import {
  createCoach,
  createFamily,
  createPackage,
  createSchool,
  createSession,
  createStudent,
  getStudent,
  listNotifications,
  markSession,
} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
let school;
let student;
let parent;
let session;

beforeEach(async () => {
  school = await createSchool(server);
  ({student, parent} = await createFamily(school));
  session = await createSession(school, [student]);
});

function createEveningSession(fields, students = [student]) {
  return createSession(school, students, {startsAt: '2027-03-01T18:00:00+08:00', ...fields});
}

function createSibling() {
  return createStudent(school, {name: 'Lucas Lim', parentEmail: parent.user.email});
}

test('cancels only the sessions in the time range', async () => {
  await createSession(school, [student], {startsAt: '2027-03-01T08:15:00+08:00'});
  await createSession(school, [student], {startsAt: '2027-03-02T00:00:00+08:00'});

  await createBulkCancellation(school);

  assert.deepEqual(await listStatuses(school), ['SCHEDULED', 'CANCELLED', 'SCHEDULED']);
});

test('cancels a session that is in progress at the start of the range', async () => {
  await createBulkCancellation(school, {startsAt: '2027-03-01T16:10:00+08:00'});

  assert.deepEqual(await listStatuses(school), ['CANCELLED']);
});

test('filters by location, ignoring case', async () => {
  await createEveningSession({location: 'Toa Payoh Pool'});

  await createBulkCancellation(school, {location: 'toa payoh pool'});

  assert.deepEqual(await listStatuses(school), ['SCHEDULED', 'CANCELLED']);
});

test('filters by coach', async () => {
  const coachMembershipId = (await createCoach(school)).membership.id;
  await createEveningSession({coachMembershipId});

  await createBulkCancellation(school, {coachMembershipId});

  assert.deepEqual(await listStatuses(school), ['SCHEDULED', 'CANCELLED']);
});

test("leaves another business's sessions alone", async () => {
  const otherSchool = await createSchool(server);
  await createSession(otherSchool, [await createStudent(otherSchool)]);

  await createBulkCancellation(school);

  assert.deepEqual(await listStatuses(otherSchool), ['SCHEDULED']);
});

test('leaves out an excluded session', async () => {
  await createEveningSession();

  await createBulkCancellation(school, {excludedSessionIds: [session.id]});

  assert.deepEqual(await listStatuses(school), ['SCHEDULED', 'CANCELLED']);
});

test('is partial when an excluded session runs at the same time', async () => {
  await createSession(school, [await createSibling()]);

  const {isPartial} = await createBulkCancellation(school, {excludedSessionIds: [session.id]});

  assert.equal(isPartial, true);
});

test('leaves out a marked session', async () => {
  await createEveningSession();
  await markSession(school.owner, session, 'ATTENDED');

  await createBulkCancellation(school);

  assert.deepEqual(await listStatuses(school), ['COMPLETED', 'CANCELLED']);
});

test('cancelling a selected marked session returns its credit', async () => {
  await createPackage(school, student);
  await markSession(school.owner, session, 'ATTENDED');

  await createBulkCancellation(school, {markedSessionIds: [session.id]});

  assert.equal((await getStudent(school, student)).remainingCredits, 10);
});

test('a parent of two children in two sessions gets one notice', async () => {
  await createEveningSession({}, [await createSibling()]);

  await createBulkCancellation(school);

  const notices = await listNotifications(parent, 'CANCELLED');
  assert.deepEqual(
    notices.map(notice => notice.payload.title),
    ['2 lessons cancelled for Ava Lim and Lucas Lim at Test Swim'],
  );
});

test('the preview counts what would be affected, with siblings as one family', async () => {
  const studentWithoutParent = await createStudent(school, {name: 'Ben Koh'});
  await createEveningSession({}, [student, await createSibling(), studentWithoutParent]);
  await createPackage(school, student, {expiresOn: '2027-03-31'});
  await markSession(school.owner, session, 'ATTENDED');

  const preview = await school.owner.post(
    `${school.path}/bulk-cancellations/preview`,
    REST_OF_TODAY,
  );

  assert.deepEqual(preview, {
    sessionCount: 1,
    studentCount: 3,
    familyCount: 2,
    unnotifiedStudentCount: 1,
    packageCount: 1,
    skippedMarkedCount: 1,
    selectedMarkedCount: 0,
  });
});

test('pages the sessions that a filter matches', async () => {
  const eveningSession = await createEveningSession();
  const path = `${school.path}/cancellable-sessions?${new URLSearchParams(REST_OF_TODAY)}&limit=1`;
  const firstPage = await school.owner.get(path);

  const {items, nextCursor} = await school.owner.get(`${path}&cursor=${firstPage.nextCursor}`);

  assert.deepEqual([items[0].id, nextCursor], [eveningSession.id, null]);
});

test('pages bulk cancellations newest first', async () => {
  await createBulkCancellation(school);
  await createEveningSession();
  await createBulkCancellation(school, {reason: 'Haze'});
  const path = `${school.path}/bulk-cancellations?limit=1`;

  const firstPage = await school.owner.get(path);
  const secondPage = await school.owner.get(`${path}&cursor=${firstPage.nextCursor}`);

  assert.deepEqual([firstPage.items[0].reason, secondPage.items[0].reason], ['Haze', 'Lightning']);
});

test('two concurrent cancellations of one range send one notice', async () => {
  await Promise.allSettled([createBulkCancellation(school), createBulkCancellation(school)]);

  assert.equal((await listNotifications(parent, 'CANCELLED')).length, 1);
});

test('refuses a selection without sessions', async () => {
  const request = createBulkCancellation(school, {location: 'Toa Payoh Pool'});

  await assert.rejects(request, {status: 409, code: 'NOTHING_TO_CANCEL'});
});

test("refuses another business's coach", async () => {
  const coachMembershipId = (await createSchool(server)).owner.membership.id;

  await assert.rejects(createBulkCancellation(school, {coachMembershipId}), {status: 404});
});

test("refuses another business's session", async () => {
  const otherSchool = await createSchool(server);

  const request = createBulkCancellation(otherSchool, {markedSessionIds: [session.id]});

  await assert.rejects(request, {status: 404});
});

for (const [description, fields] of [
  ['a blank reason', {reason: ' '}],
  ['an end before the start', {endsAt: '2027-03-01T08:00:00+08:00'}],
  ['a range of more than 120 days', {endsAt: '2027-06-30T00:00:00+08:00'}],
  ['a negative extension', {extensionDays: -7}],
]) {
  test(`refuses ${description}`, async () => {
    const request = createBulkCancellation(school, fields);

    await assert.rejects(request, {status: 400, fieldNames: Object.keys(fields)});
  });
}
