import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {createFamily, createSchool, createStudent} from '../support/fixtures.js';
import {
  createDraft,
  createSavedDiscount,
  getBilling,
  getInvoice,
  setStandingDiscount,
  SIBLING_DISCOUNT,
} from '../support/invoiceFixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
let school, student, parent;

beforeEach(async () => {
  school = await createSchool(server);
  ({student, parent} = await createFamily(school));
});

async function listDiscounts() {
  return (await school.owner.get(`${school.path}/discounts`)).items;
}

function updateDiscount(discount, changes) {
  return school.owner.put(`/discounts/${discount.id}`, {...discount, ...changes});
}

async function getStandingValue() {
  return (await getBilling(school, student)).standingDiscount?.discountValue;
}

test('refuses a second saved discount with the same label', async () => {
  await createSavedDiscount(school);

  const request = createSavedDiscount(school, {discountLabel: 'SIBLING  discount'});

  await assert.rejects(request, {status: 400, fieldNames: ['discountLabel']});
});

test('a new sibling discount takes that role from the previous one', async () => {
  await createSavedDiscount(school, {isSiblingDiscount: true});

  await createSavedDiscount(school, {discountLabel: 'Family rate', isSiblingDiscount: true});

  const siblingDiscounts = (await listDiscounts()).filter(discount => discount.isSiblingDiscount);
  assert.deepEqual(
    siblingDiscounts.map(discount => discount.discountLabel),
    ['Family rate'],
  );
});

test('editing a saved discount leaves an existing draft unchanged', async () => {
  const discount = await createSavedDiscount(school);
  const draft = await createDraft(school, student, SIBLING_DISCOUNT);

  await updateDiscount(discount, {discountValue: 50, updateStandingDiscounts: true});

  assert.deepEqual(await getInvoice(school.owner, draft), draft);
});

test('editing a saved discount leaves standing discounts unchanged by default', async () => {
  const discount = await createSavedDiscount(school);
  await setStandingDiscount(school, student);

  await updateDiscount(discount, {discountValue: 15});

  assert.equal(await getStandingValue(), 10);
});

test('editing a saved discount updates the matching standing discounts on request', async () => {
  const discount = await createSavedDiscount(school);
  await setStandingDiscount(school, student);
  await setStandingDiscount(school, await createStudent(school, {name: 'Ben Koh'}), {
    discountValue: 20,
  });

  await updateDiscount(discount, {discountValue: 15, updateStandingDiscounts: true});

  const {items} = await school.owner.get(`${school.path}/standing-discounts`);
  assert.deepEqual(
    items.map(item => [item.studentName, item.discountValue]),
    [
      ['Ava Lim', 15],
      ['Ben Koh', 20],
    ],
  );
});

test("editing a saved discount leaves another business's standing discounts unchanged", async () => {
  const otherSchool = await createSchool(server);
  const {id} = await createSavedDiscount(otherSchool);
  await setStandingDiscount(school, student);

  await otherSchool.owner.put(`/discounts/${id}`, {
    ...SIBLING_DISCOUNT,
    discountValue: 15,
    updateStandingDiscounts: true,
  });

  assert.equal(await getStandingValue(), 10);
});

test("removing a saved discount keeps a student's standing discount", async () => {
  const discount = await createSavedDiscount(school);
  await setStandingDiscount(school, student);

  await school.owner.delete(`/discounts/${discount.id}`);

  assert.deepEqual([await listDiscounts(), await getStandingValue()], [[], 10]);
});

test('a saved discount counts the students who have it', async () => {
  await setStandingDiscount(school, student);

  assert.equal((await createSavedDiscount(school)).studentCount, 1);
});

test('removes a standing discount', async () => {
  await setStandingDiscount(school, student);

  await school.owner.delete(`/students/${student.id}/standing-discount`);

  assert.equal(await getStandingValue(), undefined);
});

test('refuses a standing discount that has already ended', async () => {
  await assert.rejects(setStandingDiscount(school, student, {endsOn: '2027-02-28'}), {
    fieldNames: ['endsOn'],
  });
});

test("an invoice's discount becomes the standing discount on request", async () => {
  await createDraft(school, student, {...SIBLING_DISCOUNT, saveAsStandingDiscount: true});

  assert.equal(await getStandingValue(), 10);
});

test('a student who shares a parent is a sibling', async () => {
  await createStudent(school, {name: 'Lucas Lim', parentEmail: parent.user.email});

  assert.deepEqual((await getBilling(school, student)).siblingNames, ['Lucas Lim']);
});

test('an archived student is not a sibling', async () => {
  const sibling = await createStudent(school, {name: 'Lucas Lim', parentEmail: parent.user.email});

  await school.owner.post(`/students/${sibling.id}/archive`, {});

  assert.deepEqual((await getBilling(school, student)).siblingNames, []);
});

test("the parent's child at another business is not a sibling", async () => {
  await createStudent(await createSchool(server), {parentEmail: parent.user.email});

  assert.deepEqual((await getBilling(school, student)).siblingNames, []);
});
