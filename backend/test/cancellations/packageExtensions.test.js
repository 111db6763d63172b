import assert from 'node:assert/strict';
import {afterEach, beforeEach, test} from 'node:test';

import {assertCreditInvariants} from '../support/assertCreditInvariants.js';
import {
  createBulkCancellation,
  createClosure,
  removeClosure,
  undoBulkCancellation,
} from '../support/cancellationFixtures.js';
import {
  createCoach,
  createPackage,
  createSchool,
  createSession,
  createStudent,
  getStudent,
  markSession,
} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
let school;
let student;
let session;
let creditPackage;

beforeEach(async () => {
  school = await createSchool(server);
  student = await createStudent(school);
  creditPackage = await createPackage(school, student, {lessonsBought: 1, expiresOn: '2027-03-31'});
  session = await createSession(school, [student]);
});

afterEach(() => assertCreditInvariants(server.databasePool));

function cancelWithExtension(fields) {
  return createBulkCancellation(school, {extensionDays: 7, ...fields});
}

async function getExpiry({id, studentId} = creditPackage) {
  const {packages} = await getStudent(school, {id: studentId});
  return packages.find(candidate => candidate.id === id).expiresOn;
}

async function createAttendedSession(startsAt) {
  await markSession(school.owner, await createSession(school, [student], {startsAt}), 'ATTENDED');
}

test('extends no package by default', async () => {
  await createBulkCancellation(school);

  assert.equal(await getExpiry(), '2027-03-31');
});

test('extends a package once, however many of its sessions are cancelled', async () => {
  await createSession(school, [student], {startsAt: '2027-03-01T18:00:00+08:00'});

  await cancelWithExtension();

  assert.equal(await getExpiry(), '2027-04-07');
});

test('the credit history shows the extension', async () => {
  await cancelWithExtension();

  const {items} = await school.owner.get(`/students/${student.id}/credit-history`);

  assert.deepEqual([items[0].type, items[0].expiresOn], ['EXPIRY_CHANGED', '2027-04-07']);
});

test("does not extend an unaffected student's package", async () => {
  const otherStudent = await createStudent(school, {name: 'Ben Koh'});
  const otherPackage = await createPackage(school, otherStudent, {expiresOn: '2027-03-31'});

  await cancelWithExtension();

  assert.equal(await getExpiry(otherPackage), '2027-03-31');
});

test('does not extend a package that expired before the session', async () => {
  const dates = {purchasedOn: '2027-01-01', expiresOn: '2027-02-28'};
  const expiredPackage = await createPackage(school, student, dates);

  await cancelWithExtension();

  assert.equal(await getExpiry(expiredPackage), '2027-02-28');
});

test('does not extend a used-up package', async () => {
  await createAttendedSession('2027-03-01T07:00:00+08:00');

  await cancelWithExtension();

  assert.equal(await getExpiry(), '2027-03-31');
});

test('extends a package whose last credit the cancellation returns', async () => {
  await markSession(school.owner, session, 'ATTENDED');

  await cancelWithExtension({markedSessionIds: [session.id]});

  assert.equal(await getExpiry(), '2027-04-07');
});

test('an extended package settles an owed lesson that it now covers', async () => {
  await createAttendedSession('2027-04-05T16:00:00+08:00');

  await cancelWithExtension();

  assert.equal((await getStudent(school, student)).owedLessons, 0);
});

test('refuses an extension from a coach without editStudents', async () => {
  const coach = await createCoach(school, {permissions: {manageSchedule: true}});

  await assert.rejects(createBulkCancellation(school, {extensionDays: 7}, coach), {status: 403});
});

test('undo reverts the extension', async () => {
  await undoBulkCancellation(school, await cancelWithExtension());

  assert.equal(await getExpiry(), '2027-03-31');
});

test('undo keeps an expiry that was corrected since', async () => {
  const bulkCancellation = await cancelWithExtension();
  const correction = {lessonsBought: 1, expiresOn: '2027-05-31'};
  await school.owner.patch(`/packages/${creditPackage.id}`, correction);

  await undoBulkCancellation(school, bulkCancellation);

  assert.equal(await getExpiry(), '2027-05-31');
});

test('undo keeps and reports an extension that has paid for a lesson', async () => {
  const bulkCancellation = await cancelWithExtension();
  await createAttendedSession('2027-04-05T16:00:00+08:00');

  const {keptExtensionCount} = await undoBulkCancellation(school, bulkCancellation);

  assert.deepEqual([keptExtensionCount, await getExpiry()], [1, '2027-04-07']);
});

test('undo keeps the extension of a student whose session stays cancelled', async () => {
  await createSession(school, [student], {startsAt: '2027-03-01T18:00:00+08:00'});
  const bulkCancellation = await cancelWithExtension();
  server.clock.setInstant('2027-03-01T17:00:00+08:00');

  await undoBulkCancellation(school, bulkCancellation);

  assert.equal(await getExpiry(), '2027-04-07');
});

test('undo keeps the extension once the previous expiry has passed', async () => {
  server.clock.setInstant('2027-04-01T09:00:00+08:00');

  await undoBulkCancellation(school, await cancelWithExtension());

  assert.equal(await getExpiry(), '2027-04-07');
});

test('a closure extends packages', async () => {
  await createClosure(school, {startDate: '2027-03-01', extensionDays: 14});

  assert.equal(await getExpiry(), '2027-04-14');
});

test("restoring a closure's sessions reverts its extension", async () => {
  const closure = await createClosure(school, {startDate: '2027-03-01', extensionDays: 14});

  await removeClosure(school, closure);

  assert.equal(await getExpiry(), '2027-03-31');
});

test('removing a closure without restoring keeps its extension', async () => {
  const closure = await createClosure(school, {startDate: '2027-03-01', extensionDays: 14});

  await removeClosure(school, closure, {restoreSessions: false});

  assert.equal(await getExpiry(), '2027-04-14');
});
