import assert from 'node:assert/strict';
import {test} from 'node:test';

import Papa from 'papaparse';

import {
  createPackage,
  createSchool,
  createSession,
  createStudent,
  markSession,
} from '../support/fixtures.js';
import {importCsv} from '../support/importFixtures.js';
import {createSentInvoice} from '../support/invoiceFixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

function downloadCsv(school, path) {
  return school.owner.get(`${school.path}/exports/${path}`);
}

async function readColumns(school, path, titles) {
  const {data} = Papa.parse(await downloadCsv(school, path), {header: true, skipEmptyLines: true});
  return data.map(row => titles.map(title => row[title]));
}

test('an exported students file imports into another business with its balances', async () => {
  const school = await createSchool(server);
  const student = await createStudent(school, {name: 'Lim, Ava 林', parentEmail: 'g@example.com'});
  await createPackage(school, student, {expiresOn: '2027-03-31'});

  const {rows} = await importCsv(await createSchool(server), await downloadCsv(school, 'students'));

  assert.deepEqual(
    rows.map(row => [row.name, row.parentEmail, row.lessonsLeft, row.expiresOn]),
    [['Lim, Ava 林', 'g@example.com', 10, '2027-03-31']],
  );
});

for (const notes of ['=1+1', '+65 9123 4567', '-2 lessons\nsecond line', '@home']) {
  test(`a cell that starts with ${notes[0]} stays text`, async () => {
    const school = await createSchool(server);
    await createStudent(school, {notes});

    assert.deepEqual(await readColumns(school, 'students', ['Notes']), [[`'${notes}`]]);
  });
}

test("an export has no other business's students", async () => {
  await createStudent(await createSchool(server));

  assert.deepEqual(await readColumns(await createSchool(server), 'students', ['Name']), []);
});

test('an export longer than one batch has every row', async () => {
  const school = await createSchool(server);
  const names = Array.from({length: 4500}, (_, index) => `Student ${index}`);
  await importCsv(school, ['Name', ...names].join('\n'));

  assert.equal((await readColumns(school, 'students', ['Name'])).length, 4500);
});

test('the packages export has the lessons bought, used and unused', async () => {
  const school = await createSchool(server);
  const student = await createStudent(school);
  await createPackage(school, student);
  await markSession(school.owner, await createSession(school, [student]), 'ATTENDED');

  const rows = await readColumns(school, 'packages', [
    'Lessons bought',
    'Lessons used',
    'Lessons unused',
  ]);

  assert.deepEqual(rows, [['10', '1', '9']]);
});

test('the attendance export selects and prints dates in the business timezone', async () => {
  const school = await createSchool(server);
  const student = await createStudent(school);
  for (const startsAt of ['2027-02-28T23:00:00+08:00', '2027-03-01T07:30:00+08:00']) {
    await markSession(school.owner, await createSession(school, [student], {startsAt}), 'NO_SHOW');
  }

  const rows = await readColumns(school, 'attendance?from=2027-03-01', ['Date', 'Time', 'Outcome']);

  assert.deepEqual(rows, [['2027-03-01', '07:30', 'No-show']]);
});

test('the invoices export has amounts in dollars', async () => {
  const school = await createSchool(server);
  await createSentInvoice(school, await createStudent(school), {
    discountType: 'PERCENT',
    discountValue: 10,
  });

  const rows = await readColumns(school, 'invoices', ['Number', 'Discount (SGD)', 'Total (SGD)']);

  assert.deepEqual(rows, [['INV-2027-0001', '8.00', '72.00']]);
});
