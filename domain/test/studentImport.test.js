import assert from 'node:assert/strict';
import {test} from 'node:test';

import {studentCsvRowSchema} from '../src/schemas/studentImport.js';

const {birthYear, expiresOn, lessonsLeft} = studentCsvRowSchema.shape;

const SECOND_OF_MARCH_SPELLINGS = [
  '2027-03-02',
  '2027/3/2',
  '2027-03-02 00:00:00',
  '2/3/2027',
  '02/03/27',
  '02.03.2027',
  '2 Mar 2027',
  '02-MAR-27',
  '2nd March 2027',
  'Tuesday, March 2, 2027',
];

for (const text of SECOND_OF_MARCH_SPELLINGS) {
  test(`reads the date ${text} as 2 March 2027`, () => {
    assert.equal(expiresOn.parse(text), '2027-03-02');
  });
}

for (const text of ['3/31/2027', '30/2/2027', '31 Mar', '46477', 'next term']) {
  test(`refuses the date ${text}`, () => {
    assert.equal(expiresOn.safeParse(text).success, false);
  });
}

test('reads a birth year with a thousands separator', () => {
  assert.equal(birthYear.parse('2,018'), 2018);
});

for (const text of ['-1', '2.5', '1.000', '1001']) {
  test(`refuses ${text} lessons left`, () => {
    assert.equal(lessonsLeft.safeParse(text).success, false);
  });
}
