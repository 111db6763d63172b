import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {
  createFamily,
  createPackage,
  createSchool,
  createSession,
  createStudent,
  getStudent,
  markSession,
} from '../support/fixtures.js';
import {
  changeInvoice,
  createOffer,
  createSentInvoice,
  getBilling,
  getInvoice,
  listInvoices,
  sellPackage,
  setStandingDiscount,
  SIBLING_DISCOUNT,
} from '../support/invoiceFixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
const TOMORROW = '2027-03-02T09:00:00+08:00';
// A 35-day package that is sold on 1 March has six days left.
const NEAR_EXPIRY = '2027-03-30T09:00:00+08:00';
let school, student, parent;

beforeEach(async () => {
  school = await createSchool(server);
  ({student, parent} = await createFamily(school));
});

async function listRenewals(query) {
  return (await school.owner.get(`${school.path}/renewals?${new URLSearchParams(query)}`)).items;
}

async function listDueNames() {
  return (await listRenewals()).map(renewal => renewal.studentName);
}

function sendRenewals(previews, options) {
  const renewals = previews.map(preview => ({...preview, totalCents: preview.invoice?.totalCents}));
  return school.owner.post(`${school.path}/renewals`, {renewals, ...options});
}

async function attendLessons(lessonCount) {
  for (let index = 0; index < lessonCount; index++) {
    await markSession(school.owner, await createSession(school, [student]), 'ATTENDED');
  }
}

async function previewExpiringSale() {
  await sellPackage(school, student);
  server.clock.setInstant(NEAR_EXPIRY);
  return listRenewals();
}

const DUE_CASES = [
  ['leaves out a student with two lessons left', 2, []],
  ['lists a student with one lesson left', 3, ['Ava Lim']],
  ['lists a student who owes a lesson', 5, ['Ava Lim']],
];

for (const [name, attendedCount, expectedNames] of DUE_CASES) {
  test(name, async () => {
    await sellPackage(school, student);
    server.clock.setInstant(TOMORROW);

    await attendLessons(attendedCount);

    assert.deepEqual(await listDueNames(), expectedNames);
  });
}

test('leaves out an archived student', async () => {
  await previewExpiringSale();

  await school.owner.post(`/students/${student.id}/archive`, {});

  assert.deepEqual(await listDueNames(), []);
});

test('a renewal repeats the last sale with the standing discount', async () => {
  await setStandingDiscount(school, student);

  const {sent} = await sendRenewals(await previewExpiringSale());

  const invoice = await getInvoice(parent, {id: sent[0].invoiceId});
  assert.deepEqual(
    [invoice.status, invoice.discountLabel, invoice.totalCents, invoice.dueDate],
    ['SENT', 'Sibling discount', 14400, '2027-04-06'],
  );
});

test('a renewal grants a package with the same terms', async () => {
  await sendRenewals(await previewExpiringSale());

  const {lessonsBought, expiresOn} = (await getStudent(school, student)).packages.at(-1);
  assert.deepEqual([lessonsBought, expiresOn], [4, '2027-05-10']);
});

test("a renewal leaves out the last sale's one-off items and discount", async () => {
  await createSentInvoice(school, student, {
    ...SIBLING_DISCOUNT,
    packageTerms: {lessonCount: 4},
    items: [
      {description: 'Monthly package', qty: 1, unitPriceCents: 16000},
      {description: 'Swim cap', qty: 1, unitPriceCents: 1200},
    ],
  });

  assert.equal((await getBilling(school, student)).renewal.invoice.totalCents, 16000);
});

for (const [endsOn, expectedCents] of [
  ['2027-03-30', 14400],
  ['2027-03-29', 16000],
]) {
  test(`a renewal on 30 March costs ${expectedCents} cents when the discount ends on ${endsOn}`, async () => {
    await setStandingDiscount(school, student, {endsOn});

    const [preview] = await previewExpiringSale();

    assert.equal(preview.invoice.totalCents, expectedCents);
  });
}

test('concurrent and repeated batches bill a student once', async () => {
  const [preview] = await previewExpiringSale();

  await Promise.all([sendRenewals([preview, preview]), sendRenewals([preview])]);
  const {skipped} = await sendRenewals([preview]);

  assert.deepEqual(skipped, [{studentId: student.id, reason: 'ALREADY_RENEWED'}]);
  assert.equal((await listInvoices(school)).length, 2);
});

test("tomorrow's batch leaves out a renewed student whose old package is still expiring", async () => {
  await sendRenewals(await previewExpiringSale());

  server.clock.setInstant('2027-03-31T09:00:00+08:00');

  assert.deepEqual(await listDueNames(), []);
});

test("tomorrow's batch leaves out a student whose new package went to owed lessons", async () => {
  await attendLessons(4);
  await sellPackage(school, student);

  server.clock.setInstant(TOMORROW);

  assert.deepEqual(await listDueNames(), []);
});

test("tomorrow's batch leaves out a student whose new package is valid for ten days", async () => {
  await sellPackage(school, student, {validityDays: 10});

  server.clock.setInstant(TOMORROW);

  assert.deepEqual(await listDueNames(), []);
});

test('a student can be renewed again after the renewal is voided', async () => {
  const {sent} = await sendRenewals(await previewExpiringSale());
  await changeInvoice(school.owner, {id: sent[0].invoiceId}, 'void');

  const result = await sendRenewals(await listRenewals());

  assert.equal(result.sent[0].number, 'INV-2027-0003');
});

test('leaves out a student whose voided renewal was copied to a draft', async () => {
  const {sent} = await sendRenewals(await previewExpiringSale());
  const voidInvoice = await changeInvoice(school.owner, {id: sent[0].invoiceId}, 'void');

  await changeInvoice(school.owner, voidInvoice, 'copy');

  assert.deepEqual(await listDueNames(), []);
});

test('skips a renewal whose total changed after the preview', async () => {
  const previews = await previewExpiringSale();
  await setStandingDiscount(school, student);

  assert.deepEqual(await sendRenewals(previews), {
    sent: [],
    skipped: [{studentId: student.id, reason: 'TOTAL_CHANGED'}],
  });
});

test('skips a student with no sale to repeat', async () => {
  const {skipped} = await sendRenewals(await listRenewals());

  assert.deepEqual(skipped, [{studentId: student.id, reason: 'NOT_RENEWABLE'}]);
});

test('a repeated batch sells an offer once to a student who had no package', async () => {
  const options = {offerId: (await createOffer(school)).id};
  const previews = await listRenewals(options);

  await sendRenewals(previews, options);
  await sendRenewals(previews, options);

  assert.equal((await getStudent(school, student)).remainingCredits, 10);
});

test("refuses another business's offer", async () => {
  const offer = await createOffer(await createSchool(server));

  await assert.rejects(sendRenewals(await listRenewals(), {offerId: offer.id}), {status: 404});
});

test("refuses another business's student", async () => {
  const otherStudent = await createStudent(await createSchool(server));

  await assert.rejects(sendRenewals([{studentId: otherStudent.id, renewedFromPackageId: null}]), {
    status: 404,
  });
});

test('batch renewal leaves out a student whose void sale has a replacement draft', async () => {
  const school = await createSchool(server);
  const student = await createStudent(school);
  await sellPackage(school, student, {lessonCount: 1});
  await markSession(school.owner, await createSession(school, [student]), 'ATTENDED');
  server.clock.setInstant('2027-03-25T09:00:00+08:00');
  const invoice = await sellPackage(school, student);
  await changeInvoice(school.owner, invoice, 'void');

  await changeInvoice(school.owner, invoice, 'copy');

  assert.equal((await school.owner.get(`${school.path}/renewals`)).items.length, 0);
});

test('a free extra lesson does not hide an expiring package from batch renewal', async () => {
  const school = await createSchool(server);
  const student = await createStudent(school);
  await sellPackage(school, student);
  await createPackage(school, student, {lessonsBought: 1});

  server.clock.setInstant('2027-04-03T09:00:00+08:00');

  assert.equal((await school.owner.get(`${school.path}/renewals`)).items.length, 1);
});
