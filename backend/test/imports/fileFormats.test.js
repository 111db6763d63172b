import assert from 'node:assert/strict';
import {test} from 'node:test';

import {createSchool} from '../support/fixtures.js';
import {importCsv} from '../support/importFixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const school = await createSchool(await setUpTestServer());

function previewCsv(content) {
  return importCsv(school, content, {dryRun: true});
}

const EQUIVALENT_FILES = {
  'a byte-order mark': '\uFEFFName,Lessons left\n"Lim, Ava",4\n',
  'CRLF line ends': 'Name,Lessons left\r\n"Lim, Ava",4\r\n',
  semicolons: 'Name;Lessons left\nLim, Ava;4\n',
  tabs: 'Name\tLessons left\nLim, Ava\t4\n',
  'other header case and spacing': ' NAME ,lessons_left\n"Lim, Ava",4\n',
  'the heading Student name': 'Student Name,Lessons left\n"Lim, Ava",4\n',
  'another column order': 'Lessons left,Name\n4,"Lim, Ava"\n',
  'extra columns': 'No.,Name,Level,Lessons left,\n1,"Lim, Ava",Gold,4,\n',
  'empty rows': '\nName,Lessons left\n,\n"Lim, Ava",4\n\n , \n',
  'a title above the header': 'Students, term 1, 2027\n\nName;Lessons left\nLim, Ava;4\n',
  'a total row': 'Name,Lessons left\n"Lim, Ava",4\nTotal,4\n',
  'full-width digits': 'Name,Lessons left\n"Lim, Ava",４\n',
  'a number with decimals': 'Name,Lessons left\n"Lim, Ava",4.00\n',
};

for (const [description, csv] of Object.entries(EQUIVALENT_FILES)) {
  test(`reads a file with ${description}`, async () => {
    const {rows} = await previewCsv(csv);

    assert.deepEqual(
      rows.map(({result, name, lessonsLeft}) => ({result, name, lessonsLeft})),
      [{result: 'NEW', name: 'Lim, Ava', lessonsLeft: 4}],
    );
  });
}

const REFUSED_FILES = {
  'in Windows-1252': [Buffer.from('Name\nZoë Tan', 'latin1'), 'CSV_NOT_UTF8'],
  'in UTF-16': [Buffer.from('\uFEFFName\nAva Lim', 'utf16le'), 'CSV_NOT_UTF8'],
  'that is a workbook': [Buffer.from('504b0304140006000800000021009e', 'hex'), 'CSV_NOT_UTF8'],
  'without a header': ['Ava Lim,2018\n', 'CSV_HEADER_MISSING'],
  'that is empty': ['', 'CSV_HEADER_MISSING'],
  'with two Name columns': ['Name,Name\nAva,Grace\n', 'CSV_COLUMN_REPEATED'],
  'with 20,001 rows': [`Name\n${'Ava\n'.repeat(20001)}`, 'CSV_TOO_MANY_ROWS'],
  'with more blank rows than a spreadsheet has': [`Name${'\n'.repeat(2e6)}`, 'CSV_TOO_MANY_ROWS'],
  'with more columns than a spreadsheet has': [`Name${',a'.repeat(16384)}`, 'CSV_HEADER_MISSING'],
};

for (const [description, [content, code]] of Object.entries(REFUSED_FILES)) {
  test(`refuses a file ${description}`, async () => {
    await assert.rejects(previewCsv(content), {status: 400, code});
  });
}

test('names the columns that it does not import', async () => {
  const {ignoredColumns} = await previewCsv('Name,Credits,Level\nAva Lim,4,Gold');

  assert.deepEqual(ignoredColumns, ['Credits', 'Level']);
});

test('a row with more cells than the header is invalid', async () => {
  const {rows} = await previewCsv('Name\nLim, Ava');

  assert.equal(rows[0].result, 'INVALID');
});

test('an unclosed quote is an error on its row', async () => {
  const {errors} = await previewCsv('Name,Notes\nAva Lim,"Stage 2\nBen Koh,');

  assert.deepEqual(
    errors.map(error => error.row),
    [2],
  );
});
