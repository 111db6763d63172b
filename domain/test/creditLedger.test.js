import assert from 'node:assert/strict';
import {test} from 'node:test';

import {returnCredit, settleOwedLessons} from '../src/creditLedger.js';

function buildPackage(id, expiresOn, lessonsUsed) {
  return {id, expiresOn, lessonsBought: 1, lessonsUsed};
}

function buildLesson(date, creditPackageId) {
  return {date, startsAt: `${date}T08:00:00.000Z`, creditPackageId};
}

function listPayingPackageIds(ledger) {
  return ledger.lessons.map(lesson => lesson.creditPackageId);
}

test('the older purchase pays when two packages expire together', () => {
  const ledger = {
    packages: [buildPackage('older', '2027-03-31', 0), buildPackage('newer', '2027-03-31', 0)],
    lessons: [buildLesson('2027-03-01', null)],
  };

  settleOwedLessons(ledger);

  assert.deepEqual(listPayingPackageIds(ledger), ['older']);
});

test('a returned credit passes through each package that was used up', () => {
  const ledger = {
    packages: [
      buildPackage('A', '2027-03-10', 1),
      buildPackage('B', '2027-03-20', 1),
      buildPackage('C', null, 1),
    ],
    lessons: [buildLesson('2027-03-08', 'B'), buildLesson('2027-03-15', 'C')],
  };

  returnCredit(ledger, buildLesson('2027-03-01', 'A'));

  assert.deepEqual(listPayingPackageIds(ledger), ['A', 'B']);
});

test('a returned credit does not pay for a lesson after its expiry', () => {
  const ledger = {
    packages: [buildPackage('A', '2027-03-07', 1), buildPackage('B', null, 1)],
    lessons: [buildLesson('2027-03-08', 'B')],
  };

  returnCredit(ledger, buildLesson('2027-03-01', 'A'));

  assert.deepEqual(listPayingPackageIds(ledger), ['B']);
});
