import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {assertCreditInvariants} from '../support/assertCreditInvariants.js';
import {
  createFamily,
  createPackage,
  createSchool,
  createSession,
  createStudent,
  getStudent,
  listNotifications,
  markSession,
} from '../support/fixtures.js';
import {
  changeInvoice,
  createDraft,
  createSentInvoice,
  sellPackage,
  SIBLING_DISCOUNT,
} from '../support/invoiceFixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
let school, student, parent;

beforeEach(async () => {
  school = await createSchool(server);
  ({student, parent} = await createFamily(school));
});

async function attendLesson() {
  await markSession(school.owner, await createSession(school, [student]), 'ATTENDED');
}

async function getRemainingCredits() {
  return (await getStudent(school, student)).remainingCredits;
}

async function copyVoidInvoice(invoice, voidOptions) {
  await changeInvoice(school.owner, invoice, 'void', voidOptions);
  return changeInvoice(school.owner, invoice, 'copy');
}

test('a draft grants no package', async () => {
  await createDraft(school, student, {packageTerms: {lessonCount: 4}});

  assert.equal(await getRemainingCredits(), 0);
});

test('Send grants the package, valid from the day it is sent', async () => {
  const draft = await createDraft(school, student, {
    packageTerms: {lessonCount: 4, validityDays: 20},
  });
  server.clock.setInstant('2027-03-11T09:00:00+08:00');

  await changeInvoice(school.owner, draft, 'send');

  const [{lessonsBought, expiresOn, invoiceId}] = (await getStudent(school, student)).packages;
  assert.deepEqual([lessonsBought, expiresOn, invoiceId], [4, '2027-03-31', draft.id]);
});

test('a sold package absorbs an owed lesson', async () => {
  await attendLesson();

  await sellPackage(school, student);

  assert.equal(await getRemainingCredits(), 3);
});

test('voiding removes the package, and its used lesson becomes owed', async () => {
  const invoice = await sellPackage(school, student);
  await attendLesson();

  await changeInvoice(school.owner, invoice, 'void');

  const {packages, owedLessons} = await getStudent(school, student);
  assert.deepEqual([packages, owedLessons], [[], 1]);
});

test("voiding moves the package's used lesson to another package", async () => {
  await createPackage(school, student, {lessonsBought: 10});
  const invoice = await sellPackage(school, student);
  await attendLesson();

  await changeInvoice(school.owner, invoice, 'void');

  assert.equal(await getRemainingCredits(), 9);
});

test('voids concurrent with marks keep the credit rules', async () => {
  const invoices = await Promise.all(Array.from({length: 6}, () => sellPackage(school, student)));

  await Promise.all(
    invoices.flatMap(invoice => [attendLesson(), changeInvoice(school.owner, invoice, 'void')]),
  );

  await assertCreditInvariants(server.databasePool);
  assert.equal((await getStudent(school, student)).owedLessons, 6);
});

test('voiding with keepPackage leaves the credits', async () => {
  const invoice = await sellPackage(school, student);

  await changeInvoice(school.owner, invoice, 'void', {keepPackage: true});

  assert.equal(await getRemainingCredits(), 4);
});

test('a repeated void notifies the parent once', async () => {
  const invoice = await sellPackage(school, student);

  await changeInvoice(school.owner, invoice, 'void');
  await changeInvoice(school.owner, invoice, 'void');

  assert.equal((await listNotifications(parent, 'INVOICE_VOIDED')).length, 1);
});

test('an invoice with a recorded payment cannot be voided', async () => {
  const invoice = await sellPackage(school, student);
  await changeInvoice(school.owner, invoice, 'mark-paid', {paymentMethod: 'CASH'});

  await assert.rejects(changeInvoice(school.owner, invoice, 'void'), {code: 'PAYMENT_RECORDED'});
});

test('an invoice with a zero total can be voided', async () => {
  const invoice = await createSentInvoice(school, student, {
    discountType: 'PERCENT',
    discountValue: 100,
  });

  assert.equal((await changeInvoice(school.owner, invoice, 'void')).status, 'VOID');
});

test('the copy of a void invoice relinks a kept package and grants no other', async () => {
  const copy = await copyVoidInvoice(await sellPackage(school, student), {keepPackage: true});

  await changeInvoice(school.owner, copy, 'send');

  const {packages} = await getStudent(school, student);
  assert.deepEqual(
    packages.map(({invoiceId}) => invoiceId),
    [copy.id],
  );
});

test('the copy of a void invoice grants a removed package again', async () => {
  const copy = await copyVoidInvoice(await sellPackage(school, student), {keepPackage: false});

  await changeInvoice(school.owner, copy, 'send');

  assert.equal(await getRemainingCredits(), 4);
});

test('a kept package can be billed by only one copy', async () => {
  const invoice = await sellPackage(school, student);
  await copyVoidInvoice(invoice, {keepPackage: true});

  await assert.rejects(changeInvoice(school.owner, invoice, 'copy'), {
    code: 'INVOICE_ALREADY_REPLACED',
  });
});

test('a draft that bills a kept package cannot move to another student', async () => {
  const copy = await copyVoidInvoice(await sellPackage(school, student), {keepPackage: true});
  const otherStudent = await createStudent(school, {name: 'Ben Koh'});

  const request = school.owner.patch(`/invoices/${copy.id}`, {studentId: otherStudent.id});

  await assert.rejects(request, {status: 400, fieldNames: ['studentId']});
});

test('a draft that bills a kept package can change its discount', async () => {
  const copy = await copyVoidInvoice(await sellPackage(school, student), {keepPackage: true});

  const updated = await school.owner.patch(`/invoices/${copy.id}`, SIBLING_DISCOUNT);

  assert.equal(updated.totalCents, 14400);
});

test('a void package sale has at most one replacement', async () => {
  const school = await createSchool(server);
  const invoice = await sellPackage(school, await createStudent(school));
  await changeInvoice(school.owner, invoice, 'void');
  await changeInvoice(school.owner, await changeInvoice(school.owner, invoice, 'copy'), 'send');

  await assert.rejects(changeInvoice(school.owner, invoice, 'copy'), {status: 409});
});

test('correcting a package while its invoice is voided gives no 500', async () => {
  const school = await createSchool(server);
  const student = await createStudent(school);
  for (let attempt = 0; attempt < 40; attempt += 1) {
    const invoice = await sellPackage(school, student);
    const path = `/packages/${invoice.creditPackage.id}`;

    const [, ...responses] = await Promise.all([
      changeInvoice(school.owner, invoice, 'void'),
      ...[5, 6, 7].map(lessonsBought => school.owner.sendRequest('PATCH', path, {lessonsBought})),
    ]);

    assert.equal(responses.filter(({status}) => status === 500).length, 0);
  }
});
