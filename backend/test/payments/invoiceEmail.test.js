import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {createFamily, createSchool} from '../support/fixtures.js';
import {changeInvoice, createSentInvoice} from '../support/invoiceFixtures.js';
import {readPayNowQr} from '../support/readPayNowQr.js';
import {rasterizePdfPage, readPdfPages} from '../support/readPdf.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const SIBLING_DISCOUNT = {
  discountType: 'PERCENT',
  discountValue: 10,
  discountLabel: 'Sibling discount',
};

const server = await setUpTestServer();
let school, student, parent;

beforeEach(async () => {
  school = await createSchool(server);
  ({student, parent} = await createFamily(school));
});

async function deliverEmail(subjectPattern = /^Invoice INV-2027-0001 for/) {
  await server.drainJobs();
  return server.mailer
    .listEmailsTo(parent.user.email)
    .find(({subject}) => subjectPattern.test(subject));
}

function readAttachedQr(email) {
  return readPayNowQr(rasterizePdfPage(email.attachments[0].content));
}

test('attaches one PDF that is named after the invoice', async () => {
  await createSentInvoice(school, student);

  const {attachments} = await deliverEmail();

  assert.deepEqual(
    attachments.map(({filename, contentType}) => [filename, contentType]),
    [['INV-2027-0001.pdf', 'application/pdf']],
  );
});

test('the attached QR has the proxy, amount, reference and expiry of the invoice', async () => {
  await createSentInvoice(school, student, SIBLING_DISCOUNT);

  assert.deepEqual(readAttachedQr(await deliverEmail()), {
    proxy: '200000000A',
    amount: '72.00',
    reference: 'INV-2027-0001',
    expiry: '20270331',
  });
});

test('15% off 33.50 is 5.03 off and 28.47 to pay in the PDF and its QR', async () => {
  const items = [{description: 'Trial lesson', qty: 1, unitPriceCents: 3350}];
  await createSentInvoice(school, student, {items, ...SIBLING_DISCOUNT, discountValue: 15});

  const email = await deliverEmail();

  const [pageText] = readPdfPages(email.attachments[0].content);
  assert.match(pageText, /Sibling discount \(15%\) −S\$5\.03 Total S\$28\.47/);
  assert.equal(readAttachedQr(email).amount, '28.47');
});

test('the text part lists the labelled discount and the details for a transfer', async () => {
  await createSentInvoice(school, student, SIBLING_DISCOUNT);

  const {text} = await deliverEmail();

  assert.match(text, /Sibling discount \(10%\): −S\$8\.00\nTotal: S\$72\.00/);
  assert.match(text, /UEN: 200000000A\nAmount: S\$72\.00\nReference: INV-2027-0001/);
});

test('the HTML part escapes a discount label', async () => {
  await createSentInvoice(school, student, {...SIBLING_DISCOUNT, discountLabel: '<b>Twins</b>'});

  const {html} = await deliverEmail();

  assert.match(html, /&lt;b&gt;Twins&lt;\/b&gt; \(10%\)/);
  assert.doesNotMatch(html, /<b>/);
});

for (const [action, fields] of [['void'], ['mark-paid', {paymentMethod: 'CASH'}]]) {
  test(`after ${action}, an email that was still queued asks for no payment`, async () => {
    const invoice = await createSentInvoice(school, student);
    await changeInvoice(school.owner, invoice, action, fields);

    const email = await deliverEmail();

    assert.equal(readAttachedQr(email), null);
    assert.doesNotMatch(email.text, /200000000A/);
  });
}

test('an overdue invoice is resent with a QR that expires 7 days after the local date', async () => {
  const invoice = await createSentInvoice(school, student);
  server.clock.setInstant('2027-04-02T00:30:00+08:00');

  await changeInvoice(school.owner, invoice, 'resend');

  assert.equal(readAttachedQr(await deliverEmail(/^Reminder/)).expiry, '20270409');
});

test('the notice that an invoice was voided has no attachment', async () => {
  await changeInvoice(school.owner, await createSentInvoice(school, student), 'void');

  const email = await deliverEmail(/was cancelled$/);

  assert.equal(email.attachments, undefined);
});

test('the overdue notice carries a QR that has not expired', async () => {
  await createSentInvoice(school, student);
  server.clock.setInstant('2027-04-01T09:00:00+08:00');

  await server.runJob('sendBillingAlerts');

  assert.equal(readAttachedQr(await deliverEmail(/^Invoice overdue/)).expiry, '20270408');
});
