import {
  createFamily,
  createSchool,
  createStudent,
  createUniqueEmail,
  createUser,
} from '../../backend/test/support/fixtures.js';
import {changeInvoice, createSentInvoice} from '../../backend/test/support/invoiceFixtures.js';
import {test} from '../support/screenshotTest.js';

const LONG_NAME = 'Alexandria Catherine Subramaniam-Wong Mei Ling binte Ibrahim';
const PACKAGE_FIELDS = {
  items: [
    {description: '4 group lessons', qty: 1, unitPriceCents: 16000},
    {description: 'Swim cap', qty: 2, unitPriceCents: 800},
  ],
  discountType: 'PERCENT',
  discountValue: 10,
  discountLabel: 'Sibling discount',
};

/** Returns a parent of two children, with one invoice in each state. */
async function createInvoicedParent(server) {
  const school = await createSchool(server, {name: 'Little Fins Swim School'});
  const {owner} = school;
  await owner.patch(school.path, {gstNumber: 'M90312345A'});
  const parentEmail = createUniqueEmail('parent');
  const student = await createStudent(school, {parentEmail});
  const sibling = await createStudent(school, {parentEmail, name: LONG_NAME});
  const parent = await createUser(server, {email: parentEmail});

  await changeInvoice(owner, await createSentInvoice(school, student), 'void');
  await changeInvoice(owner, await createSentInvoice(school, student), 'mark-paid', {
    paymentMethod: 'PAYNOW',
  });
  await changeInvoice(parent, await createSentInvoice(school, student), 'claim-payment');
  const overdueInvoice = await createSentInvoice(school, sibling, {dueDate: '2027-03-01'});
  await changeInvoice(parent, overdueInvoice, 'claim-payment');
  await changeInvoice(owner, overdueInvoice, 'reject-claim', {reason: 'Nothing has arrived yet.'});
  await createSentInvoice(school, student, PACKAGE_FIELDS);
  server.clock.setInstant('2027-03-03T09:00:00+08:00');
  return parent;
}

test("a parent's invoices", async ({app, server, capture}) => {
  await app.launch(await createInvoicedParent(server));
  await app.expectText('To pay');
  await capture('parent-unpaid-invoices');
  await app.openTab('Invoices');
  await capture('parent-invoices');
  for (const status of ['Overdue', 'Payment claimed', 'Paid', 'Void']) {
    await app.tapButton(new RegExp(`S\\$.* ${status}`));
    await capture(`parent-invoice-${status.toLowerCase().replace(' ', '-')}`);
    await app.tapButton('Back');
  }
  await app.tapButton(/Unpaid/);
  await capture('parent-invoice');
  await capture('parent-invoice-full', {height: 1400});
  await app.tapButton("I've paid");
  await capture('parent-invoice-claim');
});

test('a parent without invoices', async ({app, school, capture}) => {
  await app.launch((await createFamily(school)).parent);
  await app.openTab('Invoices');
  await capture('parent-invoices-empty');
});

test('an invoice email', async ({page, server, capture}) => {
  await createInvoicedParent(server);
  await server.drainJobs();
  const email = server.mailer.emails.find(({subject}) => subject.includes('INV-2027-0005'));
  await page.setContent(email.html);
  await capture('email-invoice', {height: 1150});
});
