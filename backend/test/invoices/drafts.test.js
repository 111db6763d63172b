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

test('computes the totals of a draft, whatever totals the request gives', async () => {
  const draft = await createDraft(school, student, {...SIBLING_DISCOUNT, totalCents: 1});

  assert.deepEqual([draft.subtotalCents, draft.discountCents, draft.totalCents], [8000, 800, 7200]);
});

test('lists 1 × S$33.50 at 15% with a discount of 5.03 and a total of 28.47', async () => {
  const items = [{description: 'Trial', qty: 1, unitPriceCents: 3350}];
  await createDraft(school, student, {items, discountType: 'PERCENT', discountValue: 15});

  const [invoice] = await listInvoices(school);

  assert.deepEqual([invoice.discountCents, invoice.totalCents], [503, 2847]);
});

const ITEM = {description: 'Lesson', qty: 1, unitPriceCents: 4000};
const INVALID_INPUTS = [
  ['a percent above 100', {discountType: 'PERCENT', discountValue: 101}, 'discountValue'],
  ['a negative discount', {discountType: 'FIXED', discountValue: -1}, 'discountValue'],
  ['a fractional percent', {discountType: 'PERCENT', discountValue: 2.5}, 'discountValue'],
  ['a quantity of 0', {items: [{...ITEM, qty: 0}]}, 'items.0.qty'],
  ['a negative price', {items: [{...ITEM, unitPriceCents: -1}]}, 'items.0.unitPriceCents'],
  ['no items', {items: []}, 'items'],
  ['101 items', {items: Array(101).fill(ITEM)}, 'items'],
  ['a subtotal above S$200,000', {items: [{...ITEM, qty: 5001}]}, 'items'],
  ['a package of 1,001 lessons', {packageTerms: {lessonCount: 1001}}, 'packageTerms.lessonCount'],
];

for (const [description, fields, fieldName] of INVALID_INPUTS) {
  test(`refuses ${description}`, async () => {
    await assert.rejects(createDraft(school, student, fields), {
      status: 400,
      fieldNames: [fieldName],
    });
  });
}

test("refuses a draft for another business's student", async () => {
  const otherStudent = await createStudent(await createSchool(server));

  await assert.rejects(createDraft(school, otherStudent), {status: 404});
});

test("refuses to move a draft to another business's student", async () => {
  const draft = await createDraft(school, student);
  const otherStudent = await createStudent(await createSchool(server));

  const request = school.owner.patch(`/invoices/${draft.id}`, {studentId: otherStudent.id});

  await assert.rejects(request, {status: 404});
});

test('an update keeps the discount that it omits and recomputes the total', async () => {
  const draft = await createDraft(school, student, SIBLING_DISCOUNT);

  const updated = await school.owner.patch(`/invoices/${draft.id}`, {items: [ITEM]});

  assert.deepEqual([updated.discountLabel, updated.totalCents], ['Sibling discount', 3600]);
});

test('an update checks a new discount type against the stored value', async () => {
  const draft = await createDraft(school, student, {discountType: 'FIXED', discountValue: 500});

  const request = school.owner.patch(`/invoices/${draft.id}`, {discountType: 'PERCENT'});

  await assert.rejects(request, {status: 400, fieldNames: ['discountValue']});
});

test('removing the discount clears its value and label', async () => {
  const draft = await createDraft(school, student, SIBLING_DISCOUNT);

  const updated = await school.owner.patch(`/invoices/${draft.id}`, {discountType: 'NONE'});

  assert.deepEqual([updated.discountValue, updated.discountLabel], [0, null]);
});

test('deletes a draft', async () => {
  const draft = await createDraft(school, student);

  await school.owner.delete(`/invoices/${draft.id}`);

  assert.deepEqual(await listInvoices(school), []);
});

test('a draft is an unknown id to the parent', async () => {
  const draft = await createDraft(school, student);

  await assert.rejects(getInvoice(parent, draft), {status: 404});
});

test('a draft shows the current details of the business', async () => {
  const draft = await createDraft(school, student);

  await school.owner.patch(school.path, {name: 'New Swim'});

  assert.equal((await getInvoice(school.owner, draft)).issuer.name, 'New Swim');
});

test('a copy is a draft with the same discount and a new due date', async () => {
  const invoice = await createSentInvoice(school, student, SIBLING_DISCOUNT);

  const copy = await changeInvoice(school.owner, invoice, 'copy');

  assert.deepEqual(
    [copy.status, copy.number, copy.discountLabel, copy.totalCents, copy.dueDate],
    ['DRAFT', null, 'Sibling discount', 7200, '2027-03-08'],
  );
});
