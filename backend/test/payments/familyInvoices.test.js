import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {
  createFamily,
  createSchool,
  createStudent,
  createUniqueEmail,
  createUser,
} from '../support/fixtures.js';
import {changeInvoice, createDraft, createSentInvoice} from '../support/invoiceFixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
let school, student, parent;

beforeEach(async () => {
  school = await createSchool(server);
  ({student, parent} = await createFamily(school));
});

async function listNumbers(client, queryString = '') {
  const {items} = await client.get(`/family/invoices?${queryString}`);
  return items.map(invoice => invoice.number);
}

test('lists the invoices of children at different schools, newest first', async () => {
  const email = createUniqueEmail('parent');
  const otherSchool = await createSchool(server, {name: 'Other Swim'});
  await createSentInvoice(school, await createStudent(school, {parentEmail: email}));
  await createSentInvoice(otherSchool, await createStudent(otherSchool, {parentEmail: email}));
  const sharedParent = await createUser(server, {email});

  const {items} = await sharedParent.get('/family/invoices');

  assert.deepEqual(
    items.map(invoice => invoice.issuer.name),
    ['Other Swim', 'Test Swim'],
  );
});

test('a listed invoice has exactly the fields that the parent gets by id', async () => {
  const invoice = await createSentInvoice(school, student);

  const {items} = await parent.get('/family/invoices');

  assert.deepEqual(items, [await parent.get(`/invoices/${invoice.id}`)]);
});

test('leaves out a draft', async () => {
  await createDraft(school, student);

  assert.deepEqual(await listNumbers(parent), []);
});

test('refuses the status DRAFT', async () => {
  await assert.rejects(listNumbers(parent, 'status=DRAFT'), {status: 400});
});

test("leaves out another family's invoice", async () => {
  const otherFamily = await createFamily(school, {name: 'Ben Koh'});
  await createSentInvoice(school, otherFamily.student);
  await createSentInvoice(school, student);

  assert.deepEqual(await listNumbers(parent), ['INV-2027-0002']);
});

test('leaves out the invoices of a child who is no longer linked', async () => {
  await createSentInvoice(school, student);

  await parent.post(`/students/${student.id}/leave`, {});

  assert.deepEqual(await listNumbers(parent), []);
});

test('the status SENT leaves out an invoice whose payment is claimed', async () => {
  await changeInvoice(parent, await createSentInvoice(school, student), 'claim-payment');
  await createSentInvoice(school, student);

  assert.deepEqual(await listNumbers(parent, 'status=SENT'), ['INV-2027-0002']);
});

test('a cursor continues among invoices that were sent at the same instant', async () => {
  await createSentInvoice(school, student);
  await createSentInvoice(school, student);
  await createSentInvoice(school, student);

  const {nextCursor} = await parent.get('/family/invoices?limit=2');

  assert.deepEqual(await listNumbers(parent, `cursor=${nextCursor}`), ['INV-2027-0001']);
});
