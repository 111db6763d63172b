import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {createFamily, createSchool, createStudent} from '../support/fixtures.js';
import {
  changeInvoice,
  createDraft,
  createSentInvoice,
  getInvoice,
  listInvoices,
  SIBLING_DISCOUNT,
} from '../support/invoiceFixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
let school, student, parent;

beforeEach(async () => {
  school = await createSchool(server);
  ({student, parent} = await createFamily(school));
});

async function listNumbers(query) {
  return (await listInvoices(school, query)).map(invoice => invoice.number);
}

test('filters by status', async () => {
  await changeInvoice(parent, await createSentInvoice(school, student), 'claim-payment');
  await createSentInvoice(school, student);

  assert.deepEqual(await listNumbers({status: 'PAYMENT_CLAIMED'}), ['INV-2027-0001']);
});

for (const serverTimezone of ['Asia/Singapore', 'UTC']) {
  test(`an invoice is not overdue at 23:58 on its due date with TZ=${serverTimezone}`, async () => {
    process.env.TZ = serverTimezone;
    const invoice = await createSentInvoice(school, student, {dueDate: '2027-03-31'});
    server.clock.setInstant('2027-03-31T23:58:00+08:00');

    const {dueDate, isOverdue} = await getInvoice(school.owner, invoice);

    assert.deepEqual([dueDate, isOverdue], ['2027-03-31', false]);
  });

  test(`an invoice is overdue at 00:00 on the next day with TZ=${serverTimezone}`, async () => {
    process.env.TZ = serverTimezone;
    await createSentInvoice(school, student, {dueDate: '2027-03-31'});
    await createSentInvoice(school, student, {dueDate: '2027-04-01'});
    server.clock.setInstant('2027-04-01T00:00:00+08:00');

    const invoices = await listInvoices(school, {status: 'OVERDUE'});

    assert.deepEqual(
      invoices.map(({dueDate, isOverdue}) => [dueDate, isOverdue]),
      [['2027-03-31', true]],
    );
  });
}

for (const search of ['koh', '0002', 'sibling', 'INV koh']) {
  test(`finds an invoice by "${search}"`, async () => {
    await createSentInvoice(school, student);
    await createSentInvoice(
      school,
      await createStudent(school, {name: 'Ben Koh'}),
      SIBLING_DISCOUNT,
    );

    assert.deepEqual(await listNumbers({search}), ['INV-2027-0002']);
  });
}

test("lists one student's invoices", async () => {
  await createSentInvoice(school, student);
  await createSentInvoice(school, await createStudent(school));

  assert.deepEqual(await listNumbers({studentId: student.id}), ['INV-2027-0001']);
});

test('the next page continues with older invoices', async () => {
  await createSentInvoice(school, student);
  await createSentInvoice(school, student);

  const {nextCursor} = await school.owner.get(`${school.path}/invoices?limit=1`);

  assert.deepEqual(await listNumbers({cursor: nextCursor}), ['INV-2027-0001']);
});

test('the summary adds up sent and claimed invoices only', async () => {
  await createDraft(school, student);
  await createSentInvoice(school, student, {...SIBLING_DISCOUNT, dueDate: '2027-02-28'});
  await changeInvoice(parent, await createSentInvoice(school, student), 'claim-payment');
  await changeInvoice(school.owner, await createSentInvoice(school, student), 'void');

  assert.deepEqual(await school.owner.get(`${school.path}/invoice-summary`), {
    outstandingCents: 15200,
    overdueCents: 7200,
    claimedCount: 1,
    reissuableCount: 0,
  });
});
