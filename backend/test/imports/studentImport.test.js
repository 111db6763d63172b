import assert from 'node:assert/strict';
import {test} from 'node:test';

import {createSchool, createStudent, createUniqueEmail, createUser} from '../support/fixtures.js';
import {IMPORT_HEADER, importCsv} from '../support/importFixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function listStudents(school) {
  return (await school.owner.get(`${school.path}/students`)).items;
}

function buildSiblingsCsv(parentEmail) {
  return `\uFEFFName,Parent email\nAva Lim,${parentEmail}\nBen Lim,${parentEmail}\n`;
}

test('creates a student with their lessons left and expiry', async () => {
  const school = await createSchool(server);

  await importCsv(school, `${IMPORT_HEADER}\nAva Lim,2018,grace@example.com,Stage 2,4,31/3/2027`);

  const [{name, birthYear, notes, remainingCredits, earliestExpiry}] = await listStudents(school);
  assert.deepEqual(
    [name, birthYear, notes, remainingCredits, earliestExpiry],
    ['Ava Lim', 2018, 'Stage 2', 4, '2027-03-31'],
  );
});

test('a dry run counts the new students and saves none', async () => {
  const school = await createSchool(server);

  const {createdCount} = await importCsv(school, 'Name\nAva Lim', {dryRun: true});

  assert.equal(createdCount, 1);
  assert.deepEqual(await listStudents(school), []);
});

test('a file with one invalid row saves nothing', async () => {
  const school = await createSchool(server);

  const {createdCount} = await importCsv(school, 'Name,Lessons left\nAva Lim,4\nBen Koh,four');

  assert.equal(createdCount, 0);
  assert.deepEqual(await listStudents(school), []);
});

test('reports each error by its spreadsheet row and column', async () => {
  const school = await createSchool(server);
  const csv = `Students\n${IMPORT_HEADER}\n\n,2018,grace,,-1,3/31/2027\nBen Koh,2031`;

  const {errors} = await importCsv(school, csv);

  assert.deepEqual(
    errors.map(({row, column}) => `${row} ${column}`),
    ['4 Name', '4 Parent email', '4 Lessons left', '4 Expires on', '5 Birth year'],
  );
});

test('two siblings on one email are created once and skipped the second time', async () => {
  const school = await createSchool(server);
  await importCsv(school, buildSiblingsCsv('grace@example.com'));

  const {skippedCount} = await importCsv(school, buildSiblingsCsv('grace@example.com'));

  assert.equal(skippedCount, 2);
  assert.equal((await listStudents(school)).length, 2);
});

test('skips an existing student whose name and email differ only in case', async () => {
  const school = await createSchool(server);
  await createStudent(school, {name: 'Ava Lim', parentEmail: 'grace@example.com'});

  const {rows} = await importCsv(school, 'Name,Parent email\nAVA  LIM,Grace@Example.com');

  assert.equal(rows[0].result, 'SKIPPED');
});

test('skips a repeated row, and creates a namesake with another parent', async () => {
  const school = await createSchool(server);
  const csv = 'Name,Parent email\nAva,a@example.com\nAva,a@example.com\nAva,b@example.com';

  const {rows} = await importCsv(school, csv);

  assert.deepEqual(
    rows.map(row => row.result),
    ['NEW', 'SKIPPED', 'NEW'],
  );
});

test('concurrent imports of one file create each student once', async () => {
  const school = await createSchool(server);
  const csv = buildSiblingsCsv('grace@example.com');

  await Promise.all([importCsv(school, csv), importCsv(school, csv), importCsv(school, csv)]);

  assert.equal((await listStudents(school)).length, 2);
});

test('an imported parent gets no email and no access until invited', async () => {
  const school = await createSchool(server);
  const email = createUniqueEmail();

  await importCsv(school, buildSiblingsCsv(email));
  await server.drainJobs();

  const parent = await createUser(server, {email});
  assert.deepEqual(server.mailer.listEmailsTo(email), []);
  assert.deepEqual((await parent.get('/me')).children, []);
});

test('counts the parent of two siblings as one unsent invitation', async () => {
  const school = await createSchool(server);
  await importCsv(school, buildSiblingsCsv('grace@example.com'));

  const {parentCount} = await school.owner.get(`${school.path}/unsent-invitations`);

  assert.equal(parentCount, 1);
});

test('sending the invitations twice emails the parent of two siblings once', async () => {
  const school = await createSchool(server);
  const email = createUniqueEmail();
  await importCsv(school, buildSiblingsCsv(email));

  await school.owner.post(`${school.path}/unsent-invitations/send`, {});
  await school.owner.post(`${school.path}/unsent-invitations/send`, {});
  await server.drainJobs();

  assert.equal(server.mailer.listEmailsTo(email).length, 1);
});

test('imports 5,000 students in one request', async () => {
  const school = await createSchool(server);
  const lines = Array.from(
    {length: 5000},
    (_, index) => `Student ${index},2018,parent${index}@example.com,,4,2027-03-31`,
  );

  const {createdCount} = await importCsv(school, [IMPORT_HEADER, ...lines].join('\n'));

  assert.equal(createdCount, 5000);
});
