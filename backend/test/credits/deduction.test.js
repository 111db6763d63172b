import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {
  changeSession,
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

beforeEach(async () => {
  school = await createSchool(server);
  student = await createStudent(school);
});

async function markLessonOn(date, outcome = 'ATTENDED') {
  const session = await createSession(school, [student], {startsAt: `${date}T16:00:00+08:00`});
  return markSession(school.owner, session, outcome);
}

async function getUsedCounts() {
  return (await getStudent(school, student)).packages.map(({lessonsUsed}) => lessonsUsed);
}

async function getHistory() {
  return (await school.owner.get(`/students/${student.id}/credit-history`)).items;
}

for (const [outcome, expectedCredits] of [
  ['ATTENDED', 9],
  ['NO_SHOW', 9],
  ['EXCUSED', 10],
]) {
  test(`${outcome} leaves ${expectedCredits} of 10 credits`, async () => {
    await createPackage(school, student);

    await markLessonOn('2027-03-01', outcome);

    assert.equal((await getStudent(school, student)).remainingCredits, expectedCredits);
  });
}

test('changing Attended to Excused returns the credit', async () => {
  await createPackage(school, student);

  await markSession(school.owner, await markLessonOn('2027-03-01'), 'EXCUSED');

  assert.deepEqual(await getUsedCounts(), [0]);
});

test('deducts from the package that expires first', async () => {
  await createPackage(school, student);
  await createPackage(school, student, {expiresOn: '2027-05-31'});
  await createPackage(school, student, {expiresOn: '2027-03-31'});

  await markLessonOn('2027-03-01');

  assert.deepEqual(await getUsedCounts(), [0, 0, 1]);
});

test('changing Attended to No-show keeps the package that paid', async () => {
  await createPackage(school, student);
  const session = await markLessonOn('2027-03-01');
  await createPackage(school, student, {expiresOn: '2027-03-31'});

  await markSession(school.owner, session, 'NO_SHOW');

  assert.deepEqual(await getUsedCounts(), [1, 0]);
});

test('a package pays for a lesson on its last day that is marked after it expired', async () => {
  await createPackage(school, student, {expiresOn: '2027-03-31'});
  server.clock.setInstant('2027-04-05T09:00:00+08:00');

  await markLessonOn('2027-03-31');

  assert.deepEqual(await getUsedCounts(), [1]);
});

test('a lesson after the expiry date is owed', async () => {
  await createPackage(school, student, {expiresOn: '2027-03-31'});

  await markLessonOn('2027-04-01');

  assert.equal((await getStudent(school, student)).owedLessons, 1);
});

test('a new package settles the oldest owed lesson first', async () => {
  await markLessonOn('2027-02-22');
  await markLessonOn('2027-02-15');

  await createPackage(school, student, {lessonsBought: 1});

  const owedEntries = (await getHistory()).filter(entry => entry.isOwed);
  assert.deepEqual(
    owedEntries.map(entry => entry.date),
    ['2027-02-22'],
  );
});

test('extending a package settles a lesson that it now covers', async () => {
  const creditPackage = await createPackage(school, student, {expiresOn: '2027-03-31'});
  await markLessonOn('2027-04-01');

  await school.owner.patch(`/packages/${creditPackage.id}`, {expiresOn: '2027-04-30'});

  assert.deepEqual(await getUsedCounts(), [1]);
});

test('a late correction moves a later lesson onto the package that was used up', async () => {
  await createPackage(school, student, {lessonsBought: 1, expiresOn: '2027-03-31'});
  await createPackage(school, student, {lessonsBought: 4, expiresOn: '2027-05-31'});
  const firstSession = await markLessonOn('2027-03-01');
  await markLessonOn('2027-03-08');
  server.clock.setInstant('2027-04-05T09:00:00+08:00');

  await markSession(school.owner, firstSession, 'EXCUSED');

  assert.deepEqual(await getUsedCounts(), [1, 0]);
});

test('cancelling with discardMarks returns the credit', async () => {
  await createPackage(school, student);
  const session = await markLessonOn('2027-03-01');

  await changeSession(school.owner, session, 'cancel', {reason: 'Lightning', discardMarks: true});

  assert.deepEqual(await getUsedCounts(), [0]);
});

test('refuses to correct a package below its used count', async () => {
  const creditPackage = await createPackage(school, student);
  await markLessonOn('2027-03-01');
  await markLessonOn('2027-03-08');

  const request = school.owner.patch(`/packages/${creditPackage.id}`, {lessonsBought: 1});

  await assert.rejects(request, {status: 400, code: 'BELOW_USED_COUNT'});
});

test('refuses to expire a package before a lesson that it paid for', async () => {
  const creditPackage = await createPackage(school, student);
  await markLessonOn('2027-03-08');

  const request = school.owner.patch(`/packages/${creditPackage.id}`, {expiresOn: '2027-03-07'});

  await assert.rejects(request, {status: 400, code: 'EXPIRY_TOO_EARLY'});
});

test('the history explains the balance, newest first', async () => {
  const creditPackage = await createPackage(school, student, {
    lessonsBought: 4,
    expiresOn: '2027-03-31',
  });
  await markLessonOn('2027-03-02');
  server.clock.setInstant('2027-03-03T09:00:00+08:00');
  await school.owner.patch(`/packages/${creditPackage.id}`, {lessonsBought: 5});

  server.clock.setInstant('2027-04-01T09:00:00+08:00');

  assert.deepEqual(
    (await getHistory()).map(entry => [entry.date, entry.type, entry.creditChange, entry.balance]),
    [
      ['2027-03-31', 'PACKAGE_EXPIRED', -4, 0],
      ['2027-03-03', 'PACKAGE_CORRECTED', 1, 4],
      ['2027-03-02', 'ATTENDED', -1, 3],
      ['2027-03-01', 'PACKAGE_ADDED', 4, 4],
    ],
  );
});

test('a returned credit pays for an earlier lesson that was marked late', async () => {
  const school = await createSchool(server);
  const student = await createStudent(school);
  await createPackage(school, student, {lessonsBought: 1, expiresOn: '2027-03-10'});
  await createPackage(school, student, {lessonsBought: 10});
  const earlier = await createSession(school, [student]);
  const later = await createSession(school, [student], {startsAt: '2027-03-08T16:00:00+08:00'});
  server.clock.setInstant('2027-03-12T09:00:00+08:00');
  const markedLater = await markSession(school.owner, later, 'NO_SHOW');
  server.clock.setInstant('2027-03-12T10:00:00+08:00');
  await markSession(school.owner, earlier, 'ATTENDED');

  await markSession(school.owner, markedLater, 'EXCUSED');

  assert.equal((await getStudent(school, student)).remainingCredits, 10);
});
