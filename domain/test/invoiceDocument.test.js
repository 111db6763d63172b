import assert from 'node:assert/strict';
import {test} from 'node:test';

import {buildInvoiceDocument} from '../src/invoiceDocument.js';
import {renderInvoiceHtml} from '../src/invoiceHtml.js';
import {buildInvoice} from './support/buildInvoice.js';

function buildDocument(fields) {
  return buildInvoiceDocument(buildInvoice(fields), '2027-03-01');
}

test('names a percent discount by its label and rate', () => {
  assert.deepEqual(buildDocument().subtotalFields, [
    {label: 'Subtotal', value: 'S$80.00'},
    {label: 'Sibling discount (10%)', value: '−S$8.00'},
  ]);
});

test('names an unlabelled fixed discount "Discount"', () => {
  const {subtotalFields} = buildDocument({discountType: 'FIXED', discountLabel: null});

  assert.equal(subtotalFields[1].label, 'Discount');
});

test('has no subtotal without a discount', () => {
  assert.deepEqual(buildDocument({discountCents: 0}).subtotalFields, []);
});

test('an invoice with GST is a tax invoice with the number and the included amount', () => {
  const {title, issuerDetails, gstField} = buildDocument({
    issuer: {gstNumber: 'M90312345A'},
    gstRatePercent: 9,
    gstCents: 594,
  });

  assert.equal(title, 'Tax invoice');
  assert.deepEqual(issuerDetails, ['GST reg. no. M90312345A']);
  assert.deepEqual(gstField, {label: 'Includes 9% GST', value: 'S$5.94'});
});

test("dates the invoice in the issuer's timezone", () => {
  const {dateFields} = buildDocument({sentAt: '2027-02-28T16:10:00.000Z'});

  assert.deepEqual(dateFields[0], {label: 'Issued', value: '1 Mar 2027'});
});

const PAYMENT_NOTE_CASES = [
  [{status: 'DRAFT', number: null, sentAt: null}, 'This is a draft, not a request for payment.'],
  [{status: 'VOID'}, 'This invoice is void. Please do not pay it.'],
  [{status: 'PAID', totalCents: 0}, 'There is nothing to pay.'],
  [
    {status: 'PAID', paymentMethod: 'CASH', receivedOn: '2027-03-02'},
    'Paid in cash on 2 Mar 2027. Thank you.',
  ],
  [
    {status: 'PAID', paymentMethod: 'OTHER', receivedOn: '2027-03-02'},
    'Paid on 2 Mar 2027. Thank you.',
  ],
  [
    {isPayeeOutdated: true},
    'Test Swim has new PayNow details. Ask them for a new invoice before you pay.',
  ],
];

for (const [fields, expectedNote] of PAYMENT_NOTE_CASES) {
  test(`says "${expectedNote}" in place of the QR`, () => {
    const {payNow, paymentNote} = buildDocument(fields);

    assert.deepEqual({payNow, paymentNote}, {payNow: null, paymentNote: expectedNote});
  });
}

test('the HTML escapes every text that a user typed', () => {
  const text = '<img>';
  const invoiceDocument = buildDocument({
    issuer: {name: text, address: text, phone: text, gstNumber: text},
    studentName: text,
    discountLabel: text,
    items: [{description: text, qty: 1, unitPriceCents: 8000}],
  });

  const markup = renderInvoiceHtml(invoiceDocument);

  assert.doesNotMatch(markup, /<img>/);
  assert.equal(markup.match(/&lt;img&gt;/g).length, 7);
});
