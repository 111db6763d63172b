import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {createFamily, createSchool, createStudent, listNotifications} from '../support/fixtures.js';
import {
  changeInvoice,
  createDraft,
  createSentInvoice,
  getInvoice,
  listInvoices,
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

function setLastNumber(year, lastNumber) {
  return server.databasePool.query('INSERT INTO invoice_counters VALUES ($1, $2, $3)', [
    school.business.id,
    year,
    lastNumber,
  ]);
}

test('each business numbers its invoices from 1', async () => {
  const otherSchool = await createSchool(server);
  await createSentInvoice(otherSchool, await createStudent(otherSchool));

  assert.equal((await createSentInvoice(school, student)).number, 'INV-2027-0001');
});

test("numbers restart at the new year in the business's timezone", async () => {
  await setLastNumber(2026, 412);
  server.clock.setInstant('2027-01-01T00:10:00+08:00');

  assert.equal((await createSentInvoice(school, student)).number, 'INV-2027-0001');
});

test('numbers grow past four digits', async () => {
  await setLastNumber(2027, 9999);

  assert.equal((await createSentInvoice(school, student)).number, 'INV-2027-10000');
});

test('50 concurrent sends with repeats give gapless numbers and one notice each', async () => {
  const drafts = await Promise.all(Array.from({length: 50}, () => createDraft(school, student)));

  await Promise.all(
    drafts
      .flatMap(draft => [draft, draft, draft])
      .map(draft => changeInvoice(school.owner, draft, 'send')),
  );

  const numbers = (await listInvoices(school)).map(invoice => invoice.number);
  const notices = await listNotifications(parent, 'INVOICE_SENT');
  assert.deepEqual(
    numbers.sort(),
    drafts.map((draft, index) => `INV-2027-${String(index + 1).padStart(4, '0')}`),
  );
  assert.deepEqual(
    notices.map(notice => notice.payload.invoiceId).sort(),
    drafts.map(draft => draft.id).sort(),
  );
});

test('a repeated send changes nothing', async () => {
  const invoice = await sellPackage(school, student);
  server.clock.setInstant('2027-03-02T09:00:00+08:00');

  assert.deepEqual(await changeInvoice(school.owner, invoice, 'send'), invoice);
});

test('a sent invoice cannot be edited', async () => {
  const invoice = await createSentInvoice(school, student);

  await assert.rejects(school.owner.patch(`/invoices/${invoice.id}`, SIBLING_DISCOUNT), {
    status: 409,
  });
});

test('a sent invoice cannot be deleted', async () => {
  const invoice = await createSentInvoice(school, student);

  await assert.rejects(school.owner.delete(`/invoices/${invoice.id}`), {status: 409});
});

test('later edits of the business and the student leave a sent invoice unchanged', async () => {
  const invoice = await createSentInvoice(school, student);

  await school.owner.patch(school.path, {name: 'New Swim', gstNumber: 'M90000000A'});
  await school.owner.patch(`/students/${student.id}`, {name: 'Ava Tan'});

  assert.deepEqual(await getInvoice(school.owner, invoice), invoice);
});

test('a zero total is paid when sent', async () => {
  const invoice = await createSentInvoice(school, student, {
    discountType: 'FIXED',
    discountValue: 20000,
  });

  assert.deepEqual([invoice.status, invoice.totalCents], ['PAID', 0]);
});

test('a GST-registered business shows the GST that the total includes', async () => {
  await school.owner.patch(school.path, {gstNumber: 'M90000000A'});

  const invoice = await createSentInvoice(school, student, SIBLING_DISCOUNT);

  assert.deepEqual([invoice.totalCents, invoice.gstRatePercent, invoice.gstCents], [7200, 9, 594]);
});

test("the parent's notice names the school, the child and the discount", async () => {
  await createSentInvoice(school, student, SIBLING_DISCOUNT);

  const [notice] = await listNotifications(parent, 'INVOICE_SENT');

  assert.equal(
    notice.payload.body,
    'Test Swim sent invoice INV-2027-0001 for Ava Lim. S$72.00 is due on 31 Mar 2027. Sibling discount: you save S$8.00.',
  );
});

test('a resend reminds the parent', async () => {
  const invoice = await createSentInvoice(school, student);

  await changeInvoice(school.owner, invoice, 'resend');

  const [notice] = await listNotifications(parent, 'INVOICE_SENT');
  assert.equal(notice.payload.title, 'Reminder: Invoice INV-2027-0001 for Ava Lim');
});

test('a resend is refused for a student without a parent', async () => {
  const invoice = await createSentInvoice(school, await createStudent(school));

  await assert.rejects(changeInvoice(school.owner, invoice, 'resend'), {code: 'NO_PARENT'});
});

test("the parent's view leaves out the staff-only fields", async () => {
  const invoice = await sellPackage(school, student);

  const parentView = await getInvoice(parent, invoice);

  assert.deepEqual(
    Object.keys(invoice).filter(field => !(field in parentView)),
    ['packageTerms', 'renewedFromPackageId', 'creditPackage', 'hasParent'],
  );
});
