import assert from 'node:assert/strict';
import {test} from 'node:test';

import {formatMoney, parseCents} from '../src/money.js';

const PARSE_CASES = [
  ['64.35', 6435],
  ['$1,200', 120000],
  [' 40 ', 4000],
  ['S$ 7.5', 750],
  ['.50', 50],
  ['', null],
  ['12,50', null],
  ['1.234', null],
  ['-5', null],
];

for (const [text, expectedCents] of PARSE_CASES) {
  test(`parses "${text}" as ${expectedCents}`, () => {
    assert.equal(parseCents(text), expectedCents);
  });
}

test('formats cents with a thousands separator', () => {
  assert.equal(formatMoney(120005), 'S$1,200.05');
});
