import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {createCoach, createFamily, createSchool, listNotifications} from '../support/fixtures.js';
import {
  changeInvoice,
  createDraft,
  createSentInvoice,
  getInvoice,
} from '../support/invoiceFixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
const CASH_PAYMENT = {paymentMethod: 'CASH'};
let school, student, parent, invoice;

beforeEach(async () => {
  school = await createSchool(server);
  ({student, parent} = await createFamily(school));
  invoice = await createSentInvoice(school, student);
});

test('Mark paid records the method, reference and received date', async () => {
  const payment = {paymentMethod: 'BANK_TRANSFER', paymentRef: 'DBS 123', receivedOn: '2027-02-27'};

  const paid = await changeInvoice(school.owner, invoice, 'mark-paid', payment);

  assert.deepEqual(
    [paid.status, paid.paymentMethod, paid.paymentRef, paid.receivedOn],
    ['PAID', 'BANK_TRANSFER', 'DBS 123', '2027-02-27'],
  );
});

test("the received date defaults to today in the business's timezone", async () => {
  server.clock.setInstant('2027-03-02T00:30:00+08:00');

  const paid = await changeInvoice(school.owner, invoice, 'mark-paid', CASH_PAYMENT);

  assert.equal(paid.receivedOn, '2027-03-02');
});

test('refuses a received date in the future', async () => {
  const payment = {...CASH_PAYMENT, receivedOn: '2027-03-02'};

  await assert.rejects(changeInvoice(school.owner, invoice, 'mark-paid', payment), {
    fieldNames: ['receivedOn'],
  });
});

test('a draft cannot be marked paid', async () => {
  const draft = await createDraft(school, student);

  await assert.rejects(changeInvoice(school.owner, draft, 'mark-paid', CASH_PAYMENT), {
    status: 409,
  });
});

test('undoing a payment restores the sent invoice', async () => {
  await changeInvoice(school.owner, invoice, 'mark-paid', {
    ...CASH_PAYMENT,
    paymentRef: 'Poolside',
  });

  assert.deepEqual(await changeInvoice(school.owner, invoice, 'undo-payment'), invoice);
});

test('a zero total has no payment to undo', async () => {
  const freeInvoice = await createSentInvoice(school, student, {
    discountType: 'PERCENT',
    discountValue: 100,
  });

  await assert.rejects(changeInvoice(school.owner, freeInvoice, 'undo-payment'), {status: 409});
});

test('a repeated claim notifies the Owner once', async () => {
  await changeInvoice(parent, invoice, 'claim-payment');
  await changeInvoice(parent, invoice, 'claim-payment');

  const notices = await listNotifications(school.owner, 'PAYMENT_CLAIMED');

  assert.deepEqual(
    notices.map(notice => notice.payload.title),
    ['Payment to confirm for Ava Lim'],
  );
});

test('a void invoice cannot be claimed', async () => {
  await changeInvoice(school.owner, invoice, 'void');

  await assert.rejects(changeInvoice(parent, invoice, 'claim-payment'), {status: 409});
});

test('confirming a claim notifies the parent', async () => {
  await changeInvoice(parent, invoice, 'claim-payment');

  await changeInvoice(school.owner, invoice, 'mark-paid', {paymentMethod: 'PAYNOW'});

  const [notice] = await listNotifications(parent, 'PAYMENT_CONFIRMED');
  assert.equal(
    notice.payload.body,
    'Test Swim received your payment of S$80.00 for Ava Lim (INV-2027-0001). Thank you!',
  );
});

test('a coach with manageInvoices cannot confirm a claim', async () => {
  const coach = await createCoach(school, {permissions: {manageInvoices: true}});
  await changeInvoice(parent, invoice, 'claim-payment');

  await assert.rejects(changeInvoice(coach, invoice, 'mark-paid', CASH_PAYMENT), {status: 403});
});

test('undoing a confirmed claim leaves it to be confirmed again', async () => {
  await changeInvoice(parent, invoice, 'claim-payment');
  await changeInvoice(school.owner, invoice, 'mark-paid', CASH_PAYMENT);

  const {status} = await changeInvoice(school.owner, invoice, 'undo-payment');

  assert.equal(status, 'PAYMENT_CLAIMED');
});

test('a rejected claim is SENT again, with the reason', async () => {
  await changeInvoice(parent, invoice, 'claim-payment');

  await changeInvoice(school.owner, invoice, 'reject-claim', {reason: 'Wrong amount'});

  const {status, claimRejectionReason} = await getInvoice(parent, invoice);
  assert.deepEqual([status, claimRejectionReason], ['SENT', 'Wrong amount']);
});

test('rejecting a claim tells the parent why', async () => {
  await changeInvoice(parent, invoice, 'claim-payment');

  await changeInvoice(school.owner, invoice, 'reject-claim', {reason: 'Wrong amount'});

  const [notice] = await listNotifications(parent, 'PAYMENT_REJECTED');
  assert.match(notice.payload.body, /Reason: Wrong amount$/);
});

test('only the Owner can void an invoice with a payment claim', async () => {
  const school = await createSchool(server);
  const coach = await createCoach(school, {permissions: {manageInvoices: true}});
  const {student, parent} = await createFamily(school);
  const invoice = await createSentInvoice(school, student);
  await changeInvoice(parent, invoice, 'claim-payment');

  await assert.rejects(changeInvoice(coach, invoice, 'void'), {status: 403});
});

test('only the Owner can undo a confirmed payment claim', async () => {
  const school = await createSchool(server);
  const coach = await createCoach(school, {permissions: {manageInvoices: true}});
  const {student, parent} = await createFamily(school);
  const invoice = await createSentInvoice(school, student);
  await changeInvoice(parent, invoice, 'claim-payment');
  await changeInvoice(school.owner, invoice, 'mark-paid', {paymentMethod: 'PAYNOW'});

  await assert.rejects(changeInvoice(coach, invoice, 'undo-payment'), {status: 403});
});
