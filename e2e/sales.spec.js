import {createFamily, createStudent} from '../backend/test/support/fixtures.js';
import {
  createOffer,
  createSavedDiscount,
  listInvoices,
  sellPackage,
  setStandingDiscount,
} from '../backend/test/support/invoiceFixtures.js';
import {expect, test} from './support/test.js';

// A 35-day package that is sold on 1 March has six days left.
const NEAR_EXPIRY = '2027-03-30T09:00:00+08:00';

async function openRenewals(app, school, studentCount) {
  for (let number = 1; number <= studentCount; number++) {
    await sellPackage(school, await createStudent(school, {name: `Student ${number}`}));
  }
  school.server.clock.setInstant(NEAR_EXPIRY);
  await app.launch(school.owner);
  await app.openTab('Invoices');
  await app.tapButton('Renewals');
}

test('renewing a package and sending its discounted invoice takes three taps', async ({
  app,
  school,
}) => {
  const {student} = await createFamily(school);
  await sellPackage(school, student);
  await setStandingDiscount(school, student);
  await app.launch(school.owner);
  await app.openTab('Students');

  await app.tapButton(/^Ava Lim/);
  await app.tapButton('Renew');
  await app.tapButton('Send invoice · S$144.00');

  await expect(app.getControl('button', /^INV-2027-0002 S\$144.00 .*Sent$/)).toBeVisible();
  expect(app.tapCount).toBe(3);
});

test('a saved offer is sold in one flow that grants its lessons', async ({app, school}) => {
  await createFamily(school);
  await app.launch(school.owner);
  await app.openTab('More');
  await app.tapButton(/^Package offers/);
  await app.tapButton('Add offer');
  await app.fillField('Lessons', '10');
  await app.fillField('Package price', '380');
  await app.tapControl('radio', '60 days');
  await app.tapButton('Save offer');
  await app.expectText('10 lessons · valid for 60 days');
  await app.openTab('Students');
  await app.tapButton(/^Ava Lim/);

  await app.tapButton('Sell package');
  await app.tapControl('radio', 'S$380.00 · 10-lesson package');
  await app.tapButton('Send invoice');

  await app.expectText('10 lessons · 0 used');
  await app.expectText('Expires 30 Apr 2027');
});

test('a saved sibling discount is suggested at renewal and becomes a standing discount', async ({
  app,
  school,
}) => {
  const {student, parent} = await createFamily(school);
  await createStudent(school, {name: 'Lucas Lim', parentEmail: parent.user.email});
  await sellPackage(school, student);
  await app.launch(school.owner);
  await app.openTab('More');
  await app.tapButton(/^Discounts/);
  await app.tapButton('Add discount');
  await app.fillField('Percent off', '15');
  await app.fillField('Discount label', 'Family rate');
  await app.tapControl('switch', /^Suggest for siblings/);
  await app.tapButton('Save discount');
  await app.expectText('Suggested for siblings');
  await app.openTab('Students');
  await app.tapButton(/^Ava Lim/);
  await app.tapButton('Renew');

  await app.tapButton('Apply from now on');
  await app.tapButton('Send invoice · S$136.00');

  await expect(app.getControl('button', /^Standing discount 15% off · Family rate/)).toBeVisible();
});

test('a batch renews the selected students and leaves the others listed', async ({app, school}) => {
  await openRenewals(app, school, 3);
  await app.tapButton('Select all');
  await app.tapControl('checkbox', /^Student 2/);

  await app.tapButton('Send 2 invoices');
  await app.tapButton('Send now');

  await app.expectText('2 invoices sent');
  await app.tapButton('Renewals');
  await expect(app.page.getByRole('checkbox')).toHaveText([/Student 2/]);
});

test('Retry after a lost response finishes a batch of 45 and bills each once', async ({
  app,
  school,
}) => {
  await openRenewals(app, school, 45);
  await app.tapButton('Select all');
  await app.tapButton('Send 45 invoices');
  const dropResponse = route => route.fetch().then(() => route.abort());
  await app.page.route('**/renewals', dropResponse, {times: 1});
  await app.tapButton('Send now');

  await app.tapButton('Retry');

  await app.expectText('45 invoices sent');
  expect(await listInvoices(school, {limit: 200})).toHaveLength(90);
});

test('a batch sells an offer to students who have no earlier sale', async ({app, school}) => {
  await createOffer(school);
  await createStudent(school);
  await openRenewals(app, school, 0);
  await app.tapControl('radio', 'S$380.00 · Term package');
  await app.tapButton('Select all');

  await app.tapButton('Send 1 invoice');
  await app.tapButton('Send now');

  await expect(app.getControl('button', /^Ava Lim S\$380.00/)).toBeVisible();
});

test('a student gets a saved discount as a standing one, with an end date', async ({
  app,
  school,
}) => {
  await createStudent(school);
  await createSavedDiscount(school);
  await app.launch(school.owner);
  await app.openTab('Students');
  await app.tapButton(/^Ava Lim/);
  await app.tapButton(/^Standing discount/);
  await app.tapControl('radio', '10% off · Sibling discount');
  await app.pickValue('Last day', '2027-06-30');

  await app.tapButton('Save discount');

  await app.expectText('Until 30 Jun 2027');
});

test('a standing discount is removed from the Discounts screen', async ({app, school}) => {
  await setStandingDiscount(school, await createStudent(school));
  await app.launch(school.owner);
  await app.openTab('More');
  await app.tapButton(/^Discounts/);
  await app.tapButton(/^Ava Lim/);
  await app.tapButton('Remove discount');

  await app.tapButton('Remove discount', app.page.getByRole('dialog'));

  await app.expectText(/^Give a student a standing discount/);
});
