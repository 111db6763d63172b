import {screen} from '@testing-library/react-native';

import {createFamily, createSchool, createStudent} from '../../backend/test/support/fixtures';
import {
  createDraft,
  createSavedDiscount,
  getBilling,
  setStandingDiscount,
} from '../../backend/test/support/invoiceFixtures';
import {fillField, openTab, pressButton, pressControl, renderApp} from './support/renderApp';
import {server} from './support/server';

let school, student, parent;

beforeEach(async () => {
  school = await createSchool(server);
  ({student, parent} = await createFamily(school));
});

async function pickStudent(name) {
  await pressButton(/^Student:/);
  await pressButton(name);
  await screen.findByRole('button', {name: `Student: ${name}`});
}

async function startInvoice(unitPrice = '100') {
  await renderApp(school.owner);
  await openTab('Invoices');
  await screen.findByText('No invoices yet');
  await pressButton('New invoice');
  await pickStudent('Ava Lim');
  await fillField('Unit price', unitPrice);
}

async function expectTotal(amount) {
  expect(await screen.findByLabelText(`Total: ${amount}`)).toBeOnTheScreen();
}

test.each([
  ['64.35', 'S$64.35'],
  ['$1,200', 'S$1,200.00'],
  ['1,200', 'S$1,200.00'],
  ['12,50', 'S$12.50'],
  [' 40 ', 'S$40.00'],
])('a price typed as "%s" totals %s', async (unitPrice, expectedTotal) => {
  await startInvoice(unitPrice);

  await expectTotal(expectedTotal);
});

test('S$33.50 at 15% totals S$28.47 as the user types', async () => {
  await startInvoice('33.50');
  await pressControl('radio', 'Percent');

  await fillField('Percent off', '15');

  await expectTotal('S$28.47');
});

test('a percent above 100 is an inline error while other fields are still empty', async () => {
  await startInvoice('');
  await pressControl('radio', 'Percent');

  await fillField('Percent off', '101');

  expect(await screen.findByText('Enter a percent from 0 to 100.')).toBeOnTheScreen();
});

test('a malformed price is an inline error', async () => {
  await startInvoice('12.5.0');

  await pressButton('Send invoice');

  expect(await screen.findByText('Enter an amount like 40 or 64.35.')).toBeOnTheScreen();
});

test('a subtotal above the limit is an inline error', async () => {
  await startInvoice('150000');
  await fillField('Description', 'Lesson');
  await fillField('Quantity', '2');

  await pressButton('Send invoice');

  expect(await screen.findByText("An invoice can't be for more than S$200,000.")).toBeOnTheScreen();
});

test('one tap applies a saved discount', async () => {
  await createSavedDiscount(school, {
    discountType: 'FIXED',
    discountValue: 2000,
    discountLabel: 'Referral',
  });
  await startInvoice();

  await pressControl('radio', 'S$20.00 off · Referral');

  await expectTotal('S$80.00');
});

test('a standing discount is prefilled and can be removed', async () => {
  await setStandingDiscount(school, student);
  await startInvoice();
  await expectTotal('S$90.00');

  await pressControl('radio', 'None');

  await expectTotal('S$100.00');
});

test("choosing another student drops the first one's standing discount", async () => {
  await setStandingDiscount(school, student);
  await createStudent(school, {name: 'Ben Koh'});
  await startInvoice();
  await expectTotal('S$90.00');

  await pickStudent('Ben Koh');

  await expectTotal('S$100.00');
});

test('a draft that was saved without the standing discount opens without it', async () => {
  await setStandingDiscount(school, student);
  await createDraft(school, student);
  await renderApp(school.owner);
  await openTab('Invoices');
  await pressButton(/Ava Lim/);

  await pressButton('Edit draft');

  await screen.findByText('Standing discount left off this invoice');
  await expectTotal('S$80.00');
});

test('the sibling discount applies only once the user accepts it', async () => {
  await createSavedDiscount(school, {isSiblingDiscount: true});
  await createStudent(school, {name: 'Lucas Lim', parentEmail: parent.user.email});
  await startInvoice();
  await screen.findByText('Suggested because Ava Lim shares a parent with Lucas Lim.');
  await expectTotal('S$100.00');

  await pressButton('Apply discount');

  await expectTotal('S$90.00');
});

test('a typed discount can be kept for future invoices', async () => {
  await startInvoice();
  await fillField('Description', 'Lesson');
  await pressControl('radio', 'Percent');
  await fillField('Percent off', '5');
  await pressControl('switch', /Use on future invoices too/);

  await pressButton('Send invoice');

  await screen.findByText('INV-2027-0001 sent');
  expect((await getBilling(school, student)).standingDiscount.discountValue).toBe(5);
});
