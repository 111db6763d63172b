import {
  createCoach,
  createFamily,
  createStudent,
  listNotifications,
} from '../backend/test/support/fixtures.js';
import {
  changeInvoice,
  createDraft,
  createSentInvoice,
  sellPackage,
} from '../backend/test/support/invoiceFixtures.js';
import {readPayNowQr} from '../backend/test/support/readPayNowQr.js';
import {expect, test} from './support/test.js';

async function startInvoice(app, {quantity, unitPrice}) {
  await app.openTab('Invoices');
  await app.expectText('No invoices yet');
  await app.tapButton('New invoice');
  await app.tapButton(/^Student:/);
  await app.tapButton('Ava Lim');
  await app.fillField('Description', 'Private lesson');
  await app.fillField('Quantity', quantity);
  await app.fillField('Unit price', unitPrice);
}

async function openLatestInvoice(app, client) {
  await app.launch(client);
  await app.openTab('Invoices');
  await app.tapButton(/^Ava Lim/);
}

function getQr(app) {
  return app.getControl('img', 'PayNow QR code');
}

test('2 × S$40 at 10% totals S$72.00, and the sent invoice has a QR for 72.00', async ({
  app,
  school,
}) => {
  await createFamily(school);
  await app.launch(school.owner);
  await startInvoice(app, {quantity: '2', unitPrice: '40'});
  await app.tapControl('radio', 'Percent');
  await app.fillField('Percent off', '10');
  await expect(app.page.getByLabel('Total: S$72.00', {exact: true})).toBeVisible();

  await app.tapButton('Send invoice');

  await app.tapButton('Dismiss');
  expect(readPayNowQr(await getQr(app).screenshot())).toEqual({
    proxy: '200000000A',
    amount: '72.00',
    reference: 'INV-2027-0001',
    expiry: '20270308',
  });
});

test('a fixed discount of 200 on a subtotal of 100 gives a total of 0 and no QR', async ({
  app,
  school,
}) => {
  await createFamily(school);
  await app.launch(school.owner);
  await startInvoice(app, {quantity: '1', unitPrice: '100'});
  await app.tapControl('radio', 'Amount');
  await app.fillField('Amount off', '200');
  await app.expectText("That's more than the subtotal, so the discount is capped at S$100.00.");

  await app.tapButton('Send invoice');

  await expect(app.getControl('heading', 'S$0.00')).toBeVisible();
  await expect(getQr(app)).toHaveCount(0);
});

test('a coach who loses manageInvoices gets a 403 and No access on an invoice', async ({
  app,
  school,
}) => {
  const invoice = await createSentInvoice(school, await createStudent(school));
  const permissions = {viewStudents: true, manageInvoices: true};
  const coach = await createCoach(school, {permissions});
  await app.launch(coach);
  await app.openTab('Students');
  await app.tapButton(/^Ava Lim/);
  await app.expectText('INV-2027-0001');
  await app.expectText('Standing discount');
  await school.owner.patch(`/memberships/${coach.membership.id}`, {
    permissions: {...permissions, manageInvoices: false},
  });

  const [response] = await Promise.all([
    app.page.waitForResponse(`**/invoices/${invoice.id}`),
    app.tapButton(/^INV-2027-0001/),
  ]);

  expect(response.status()).toBe(403);
  await app.expectText('No access');
  await expect(app.getControl('tab', 'Invoices')).toHaveCount(0);
});

test('a draft is edited and saved with a second item', async ({app, school}) => {
  await createDraft(school, await createStudent(school));
  await openLatestInvoice(app, school.owner);
  await app.tapButton('Edit draft');
  await app.tapButton('Add item');
  const item = app.getControl('group', 'Item 2');
  await app.getControl('textbox', 'Description', item).fill('Goggles');
  await app.getControl('textbox', 'Unit price', item).pressSequentially('64.35');

  await app.tapButton('Save draft');

  await expect(app.getControl('heading', 'S$144.35')).toBeVisible();
});

test('a deleted draft leaves the list', async ({app, school}) => {
  await createDraft(school, await createStudent(school));
  await openLatestInvoice(app, school.owner);
  await app.tapButton('Delete draft');

  await app.tapButton('Delete draft', app.getControl('dialog', 'Delete this draft?'));

  await app.expectText('No invoices yet');
});

test('undoing a recorded payment brings the QR back', async ({app, school}) => {
  await createSentInvoice(school, await createStudent(school));
  await openLatestInvoice(app, school.owner);
  await app.tapButton('Mark paid');
  await app.tapControl('radio', 'Cash');
  await app.fillField('Reference', 'At the pool');
  await app.tapButton('Record payment');
  await app.expectText('At the pool');
  await expect(getQr(app)).toHaveCount(0);

  await app.tapButton('Undo payment');
  await app.tapButton('Undo payment', app.getControl('dialog', 'Undo this payment?'));

  await expect(getQr(app)).toBeVisible();
});

test("the Owner rejects a parent's claim with a reason", async ({app, school}) => {
  const {student, parent} = await createFamily(school);
  await changeInvoice(parent, await createSentInvoice(school, student), 'claim-payment');
  await openLatestInvoice(app, school.owner);
  await app.tapButton('Not received');
  await app.tapControl('radio', 'The amount is different');

  await app.tapButton('Reject claim');

  await app.expectText('An earlier payment claim was rejected');
  expect(await listNotifications(parent, 'PAYMENT_REJECTED')).toHaveLength(1);
});

test('a sale is corrected by voiding and copying it, and grants its lessons once', async ({
  app,
  school,
}) => {
  await sellPackage(school, await createStudent(school));
  await openLatestInvoice(app, school.owner);
  await app.tapButton('Void invoice');
  await app.tapControl('switch', /^Keep the 4 lessons/);
  await app.tapButton('Void invoice');
  await app.tapButton('Copy to new draft');
  await app.tapButton('Edit draft');
  await app.fillField('Package price', '150');

  await app.tapButton('Send invoice');

  await expect(app.getControl('heading', 'S$150.00')).toBeVisible();
  await app.openTab('Students');
  await app.expectText('4 left');
});

test('after a PayNow change, the reissued invoice has a QR for the new account', async ({
  app,
  school,
}) => {
  await createSentInvoice(school, await createStudent(school));
  await app.launch(school.owner);
  await app.openTab('More');
  await app.tapButton(/^Business settings/);
  await app.fillField('PayNow UEN', '201912345A');
  await app.tapButton('Save');

  await app.tapButton('Reissue now');

  await app.expectText('1 invoice reissued');
  await app.tapButton('Dismiss');
  await app.openTab('Invoices');
  await app.tapButton(/INV-2027-0002/);
  expect(readPayNowQr(await getQr(app).screenshot()).proxy).toBe('201912345A');
});

test('offline, a listed draft opens but cannot be sent', async ({app, network, school}) => {
  await createDraft(school, await createStudent(school));
  await app.launch(school.owner);
  await network.disconnect();
  await app.openTab('Invoices');

  await app.tapButton(/^Ava Lim/);

  await expect(app.getControl('button', 'Send invoice')).toBeDisabled();
});
