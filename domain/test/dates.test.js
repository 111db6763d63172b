import assert from 'node:assert/strict';
import {test} from 'node:test';

import {formatInstant} from '../src/dateFormats.js';
import {getInstantRange, getWeekStart} from '../src/dates.js';

test('Sunday belongs to the week that started on the previous Monday', () => {
  assert.equal(getWeekStart('2027-01-03'), '2026-12-28');
});

test('a day ends at local midnight when daylight saving shortens it', () => {
  assert.deepEqual(getInstantRange('2027-03-28', '2027-03-28', 'Europe/London'), {
    startsAt: '2027-03-28T00:00:00.000Z',
    endsAt: '2027-03-28T23:00:00.000Z',
  });
});

test('formats an instant in the given timezone', () => {
  assert.equal(formatInstant('2027-03-05T23:30:00.000Z', 'Asia/Singapore'), 'Sat 6 Mar, 7:30 am');
});
