import assert from 'node:assert/strict';
import {test} from 'node:test';

import {normalizePayNowProxy} from '../src/payNowProxy.js';

const CASES = [
  ['MOBILE', '9123 4567', '+6591234567'],
  ['MOBILE', '(+65) 8123-4567', '+6581234567'],
  ['MOBILE', '6123 4567', null],
  ['UEN', '53123456a', '53123456A'],
  ['UEN', '2019 12345 k', '201912345K'],
  ['UEN', 't09ll0001b', 'T09LL0001B'],
  ['UEN', '201912345KSW1', '201912345KSW1'],
  ['UEN', '91234567', null],
];

for (const [payNowType, text, expectedProxy] of CASES) {
  test(`normalises ${payNowType} "${text}" to ${expectedProxy}`, () => {
    assert.equal(normalizePayNowProxy(payNowType, text), expectedProxy);
  });
}
