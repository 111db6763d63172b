import assert from 'node:assert/strict';
import {test} from 'node:test';

import fc from 'fast-check';
import {parse} from 'promptparse';

import {MAX_INVOICE_TOTAL_CENTS} from '../src/limits.js';
import {createPayNowCode} from '../src/payNowCode.js';
import {buildInvoice} from './support/buildInvoice.js';

function createCode(fields, today = '2027-03-01') {
  return createPayNowCode(buildInvoice(fields), today);
}

function parsePayload(fields, today) {
  return parse(createCode(fields, today).payload);
}

test('builds the payload with a zero-padded CRC', () => {
  assert.equal(
    createCode().payload,
    '00020101021226490009SG.PAYNOW010120210200000000A03010040820270331520400005303702540572.005802SG5909Test Swim6009Singapore62170113INV-2027-010563040284',
  );
});

test('gives a mobile proxy the type 0 and its country code', () => {
  const code = parsePayload({issuer: {payNowType: 'MOBILE', payNowProxy: '+6591234567'}});

  assert.equal(code.getTagValue('26'), '0009SG.PAYNOW010100211+659123456703010040820270331');
});

const MERCHANT_NAME_CASES = [
  ['Café 小鱼 Swim', 'Cafe Swim'],
  ['小鱼游泳', 'NA'],
  ['Little Fins Swim Academy Pte Ltd', 'Little Fins Swim Academy'],
];

for (const [name, expectedName] of MERCHANT_NAME_CASES) {
  test(`converts the business name "${name}" to "${expectedName}"`, () => {
    assert.equal(parsePayload({issuer: {name}}).getTagValue('59'), expectedName);
  });
}

test('any business name and total give a valid CRC and the exact amount', () => {
  const names = fc.string({unit: 'grapheme', maxLength: 120});
  const totals = fc.integer({min: 1, max: MAX_INVOICE_TOTAL_CENTS});
  const property = fc.property(names, totals, (name, totalCents) => {
    const code = parsePayload({issuer: {name}, totalCents});

    assert.ok(code.validate('63'));
    assert.equal(Number(code.getTagValue('54').replace('.', '')), totalCents);
  });
  fc.assert(property, {seed: 1, numRuns: 1000});
});

test('expires on the due date, up to and including that day', () => {
  assert.equal(parsePayload({}, '2027-03-31').getTagValue('26', '04'), '20270331');
});

test('expires 7 days from today once the due date has passed', () => {
  assert.equal(parsePayload({}, '2027-04-01').getTagValue('26', '04'), '20270408');
});

const UNPAYABLE_CASES = [
  {status: 'DRAFT'},
  {status: 'PAYMENT_CLAIMED'},
  {status: 'PAID'},
  {status: 'VOID'},
  {totalCents: 0},
  {isPayeeOutdated: true},
];

for (const fields of UNPAYABLE_CASES) {
  test(`an invoice with ${JSON.stringify(fields)} has no code`, () => {
    assert.equal(createCode(fields), null);
  });
}
