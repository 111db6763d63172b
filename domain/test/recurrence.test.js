import assert from 'node:assert/strict';
import {test} from 'node:test';

import {listOccurrences} from '../src/recurrence.js';

const HORIZON = '2027-05-23';
const SERIES = {
  patternWeekdays: [1],
  startDate: '2027-03-22',
  occurrences: 3,
  location: 'Bishan Pool',
};
const CLOSURE = {name: 'Repairs', startDate: '2027-03-29', endDate: '2027-04-05', location: null};

function listDates(seriesFields, closures = []) {
  const {occurrences} = listOccurrences({...SERIES, ...seriesFields}, HORIZON, closures);
  return occurrences.map(occurrence => occurrence.date);
}

test('keeps the fifth Monday by default', () => {
  assert.deepEqual(listDates({}), ['2027-03-22', '2027-03-29', '2027-04-05']);
});

test('skips the fifth Monday without using up the count', () => {
  assert.deepEqual(listDates({skipFifthWeek: true}), ['2027-03-22', '2027-04-05', '2027-04-12']);
});

test('the 28th is in the fourth week', () => {
  const dates = listDates({skipFifthWeek: true, patternWeekdays: [7], occurrences: 1});

  assert.deepEqual(dates, ['2027-03-28']);
});

test('the fifth week follows the weekday that the series has moved to', () => {
  const dates = listDates({skipFifthWeek: true, startDate: '2027-04-19', dayOffsets: {1: 3}});

  assert.deepEqual(dates, ['2027-04-22', '2027-05-06', '2027-05-13']);
});

test('skips the first and last date of a closure without using up the count', () => {
  assert.deepEqual(listDates({}, [CLOSURE]), ['2027-03-22', '2027-04-12', '2027-04-19']);
});

test('a closure does not move the end date', () => {
  const dates = listDates({occurrences: null, endDate: '2027-04-05'}, [CLOSURE]);

  assert.deepEqual(dates, ['2027-03-22']);
});

test('a closure matches its location in any letter case', () => {
  const dates = listDates({}, [{...CLOSURE, location: 'BISHAN POOL'}]);

  assert.deepEqual(dates, ['2027-03-22', '2027-04-12', '2027-04-19']);
});

test('ignores a closure of another location', () => {
  const dates = listDates({}, [{...CLOSURE, location: 'Toa Payoh Pool'}]);

  assert.deepEqual(dates, ['2027-03-22', '2027-03-29', '2027-04-05']);
});

test('generatedThrough stops at the last occurrence of a counted series', () => {
  assert.equal(listOccurrences(SERIES, HORIZON, []).generatedThrough, '2027-04-05');
});
