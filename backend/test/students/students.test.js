import assert from 'node:assert/strict';
import {test} from 'node:test';

import {
  createCoach,
  createFamily,
  createPackage,
  createSchool,
  createSeries,
  createSession,
  createStudent,
  listSessions,
  markSession,
} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function createSchoolWithStudents(names) {
  const school = await createSchool(server);
  const students = await Promise.all(names.map(name => createStudent(school, {name})));
  return {school, students};
}

async function listNames(school, query) {
  const {items} = await school.owner.get(`${school.path}/students?${new URLSearchParams(query)}`);
  return items.map(student => student.name);
}

test('pages students in name order, ignoring case', async () => {
  const {school} = await createSchoolWithStudents(['Chloe', 'ben', 'Ava']);

  const {nextCursor} = await school.owner.get(`${school.path}/students?limit=1`);

  assert.deepEqual(await listNames(school, {cursor: nextCursor}), ['ben', 'Chloe']);
});

test('finds a name by its words in any order', async () => {
  const {school} = await createSchoolWithStudents(['Tan Wei Ling', 'Wei Jie']);

  assert.deepEqual(await listNames(school, {search: 'wei TAN'}), ['Tan Wei Ling']);
});

test('treats a percent sign in a search as text', async () => {
  const {school} = await createSchoolWithStudents(['Ava', '100% Ben']);

  assert.deepEqual(await listNames(school, {search: '%'}), ['100% Ben']);
});

test('the LOW filter lists students with at most one credit', async () => {
  const {school, students} = await createSchoolWithStudents(['Ava', 'Ben']);
  await createPackage(school, students[0], {lessonsBought: 1});
  await createPackage(school, students[1], {lessonsBought: 2});

  assert.deepEqual(await listNames(school, {filter: 'LOW'}), ['Ava']);
});

test('the EXPIRING filter lists students whose credits expire within 14 days', async () => {
  const {school, students} = await createSchoolWithStudents(['Ava', 'Ben']);
  await createPackage(school, students[0], {expiresOn: '2027-03-15'});
  await createPackage(school, students[1], {expiresOn: '2027-03-16'});

  assert.deepEqual(await listNames(school, {filter: 'EXPIRING'}), ['Ava']);
});

test('the OWING filter lists students with an unpaid lesson', async () => {
  const {school, students} = await createSchoolWithStudents(['Ava', 'Ben']);
  await markSession(school.owner, await createSession(school, [students[1]]), 'ATTENDED');

  assert.deepEqual(await listNames(school, {filter: 'OWING'}), ['Ben']);
});

test('archiving moves a student to the ARCHIVED filter', async () => {
  const {school, students} = await createSchoolWithStudents(['Ava', 'Ben']);

  await school.owner.post(`/students/${students[0].id}/archive`);

  assert.deepEqual(await listNames(school, {}), ['Ben']);
  assert.deepEqual(await listNames(school, {filter: 'ARCHIVED'}), ['Ava']);
});

test('archiving removes a student from future sessions, including those generated later', async () => {
  const {school, students} = await createSchoolWithStudents(['Ava', 'Ben']);
  await createSeries(school, students, {occurrences: null});
  server.clock.setInstant('2027-03-02T09:00:00+08:00');

  await school.owner.post(`/students/${students[0].id}/archive`);
  server.clock.setInstant('2027-03-20T09:00:00+08:00');
  await server.runJob('extendSeries');

  const sessions = await listSessions(school);
  const bookedSessions = sessions.filter(session => session.studentIds.includes(students[0].id));
  assert.deepEqual(
    bookedSessions.map(session => session.startsAt),
    ['2027-03-01T08:00:00.000Z'],
  );
});

test("archiving deletes the student's future private sessions", async () => {
  const {school, students} = await createSchoolWithStudents(['Ava']);
  await createSeries(school, students);

  await school.owner.post(`/students/${students[0].id}/archive`);

  assert.deepEqual(await listSessions(school), []);
});

test('a coach who can only pick students gets their names', async () => {
  const {school, students} = await createSchoolWithStudents(['Ava']);
  const coach = await createCoach(school, {permissions: {manageSchedule: true}});

  const {items} = await coach.get(`${school.path}/students`);

  assert.deepEqual(items, [{id: students[0].id, name: 'Ava'}]);
});

test('a parent gets neither staff notes nor parent links', async () => {
  const {student, parent} = await createFamily(await createSchool(server), {notes: 'Pays late'});

  const child = await parent.get(`/students/${student.id}`);

  assert.deepEqual([child.name, child.notes, child.parentLinks], ['Ava Lim', undefined, undefined]);
});
