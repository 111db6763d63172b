import {createStudent} from '../../backend/test/support/fixtures.js';
import {sellPackage} from '../../backend/test/support/invoiceFixtures.js';
import {test} from '../support/screenshotTest.js';

async function openInvoice(app, filter, studentName) {
  await app.tapControl('radio', filter);
  await app.tapButton(new RegExp(`^${studentName}.* ${filter}`));
}

async function captureSheet(app, capture, buttonName, fileName) {
  await app.tapButton(buttonName);
  await capture(fileName);
  await app.tapButton('Close');
}

test('invoices in each status', async ({app, demo, capture}) => {
  await app.launch(demo.owner);
  await app.openTab('Invoices');
  await capture('invoices');
  await openInvoice(app, 'Sent', 'Lucas Lim');
  await capture('invoice-sent', {height: 1900});
  await captureSheet(app, capture, 'Mark paid', 'invoice-mark-paid');
  await captureSheet(app, capture, 'Void invoice', 'invoice-void-sheet');
  await app.tapButton('Back');
  await openInvoice(app, 'To confirm', 'Ethan Teo');
  await capture('invoice-claimed');
  await captureSheet(app, capture, 'Not received', 'invoice-reject-claim');
  await app.tapButton('Back');
  await openInvoice(app, 'Paid', 'Megan Chua');
  await capture('invoice-paid', {height: 1200});
  await app.tapButton('Back');
  await openInvoice(app, 'Void', 'Megan Chua');
  await capture('invoice-void');
});

test('invoice editor', async ({app, demo, capture}) => {
  await app.launch(demo.owner);
  await app.openTab('Invoices');
  await openInvoice(app, 'Draft', 'Chloe Ng');
  await capture('invoice-draft');
  await app.tapButton('Edit draft');
  await capture('invoice-editor', {height: 1400});
  await app.tapButton('Remove item 2');
  await app.tapControl('radio', 'Amount');
  await app.fillField('Amount off', '200');
  await capture('invoice-editor-capped', {height: 1400});
  await app.tapButton('Save draft');
  await app.tapButton('Dismiss');
  await app.openTab('Students');
  await app.fillField('Search students', 'Nadia');
  await app.tapButton(/^Nadia Hafiz/);
  await app.tapButton('Sell package');
  await app.tapControl('radio', /Monthly package/);
  await capture('sell-package', {height: 1400});
});

test('renewals', async ({app, demo, capture}) => {
  await app.launch(demo.owner);
  await app.openTab('Invoices');
  await app.tapButton('Renewals');
  await capture('renewals');
  await captureSheet(app, capture, 'Preview invoice for Diya Menon', 'renewal-preview');
  await captureSheet(app, capture, /^Send \d+ invoices/, 'renewals-confirm');
  await app.openTab('Students');
  await app.fillField('Search students', 'Jayden');
  await app.tapButton(/^Jayden Ng/);
  await capture('student-billing', {height: 1900});
  await captureSheet(app, capture, 'Renew', 'renew');
});

test('discounts, offers and reissue', async ({app, demo, capture}) => {
  await app.launch(demo.owner);
  await app.openTab('More');
  await app.tapButton(/^Discounts/);
  await capture('discounts');
  await app.tapButton(/^Sibling discount/);
  await capture('discount-saved');
  await app.tapButton('Back');
  await app.tapButton(/^Nadia Hafiz/);
  await capture('discount-standing');
  await app.tapButton('Back');
  await app.tapButton('Back');
  await app.tapButton(/^Package offers/);
  await capture('offers');
  await app.tapButton(/^Monthly package/);
  await capture('offer');
  await app.tapButton('Back');
  await app.tapButton('Back');
  await app.tapButton(/^Business settings/);
  await app.fillField('PayNow UEN', '201912345A');
  await app.tapButton('Save');
  await app.expectText('Reissue 2 unpaid invoices?');
  await capture('invoices-reissue');
  await app.tapButton('Close');
  await app.openTab('Invoices');
  await openInvoice(app, 'Overdue', 'Zara Khan');
  await capture('invoice-outdated-payee');
});

test('empty billing screens', async ({app, school, capture}) => {
  await app.launch(school.owner);
  await app.openTab('Invoices');
  await capture('invoices-empty');
  await app.tapButton('Renewals');
  await capture('renewals-empty');
  await app.openTab('More');
  await app.tapButton(/^Discounts/);
  await capture('discounts-empty');
  await app.tapButton('Back');
  await app.tapButton(/^Package offers/);
  await capture('offers-empty');
});

test('renewals with a long name and a first sale', async ({app, school, server, capture}) => {
  const name = 'Nur Aisyah Humaira binte Muhammad Firdaus Abdul Rahman Shah';
  await sellPackage(school, await createStudent(school, {name}));
  await createStudent(school);
  server.clock.setInstant('2027-03-30T09:00:00+08:00');
  await app.launch(school.owner);
  await app.openTab('Invoices');
  await app.tapButton('Renewals');
  await capture('renewals-long-name');
  await captureSheet(app, capture, /^Preview invoice/, 'renewal-preview-warnings');
});
