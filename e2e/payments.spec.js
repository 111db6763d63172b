import {createFamily, listNotifications} from '../backend/test/support/fixtures.js';
import {createSentInvoice} from '../backend/test/support/invoiceFixtures.js';
import {readPayNowQr} from '../backend/test/support/readPayNowQr.js';
import {rasterizePdfPage, readPdfPages} from '../backend/test/support/readPdf.js';
import {expect, test} from './support/test.js';

const SIBLING_DISCOUNT = {
  discountType: 'PERCENT',
  discountValue: 10,
  discountLabel: 'Sibling discount',
};
const EXPECTED_QR = {
  proxy: '200000000A',
  amount: '72.00',
  reference: 'INV-2027-0001',
  expiry: '20270331',
};

async function sendFamilyInvoice(school, {studentName = 'Ava Lim', ...invoiceFields} = {}) {
  const {student, parent} = await createFamily(school, {name: studentName});
  await createSentInvoice(school, student, {...SIBLING_DISCOUNT, ...invoiceFields});
  return parent;
}

async function openInvoiceFromHome(app, parent) {
  await app.launch(parent);
  await app.tapButton(/^S\$[\d.]+ for /);
}

async function scanScreen(app) {
  return readPayNowQr(await app.getControl('img', 'PayNow QR code').screenshot());
}

/** Prints the exported HTML in Chromium, as the phone does in its web view. */
async function exportPdf(app) {
  const {content} = await app.readSharedFile(() => app.tapButton('Export PDF'));
  const printPage = await app.page.context().newPage();
  await printPage.setContent(content.toString());
  return printPage.pdf({preferCSSPageSize: true});
}

test('a parent sees 2 × S$40 less 10% as S$72.00, with a QR for 72.00', async ({app, school}) => {
  await openInvoiceFromHome(app, await sendFamilyInvoice(school));

  await expect(app.getControl('heading', 'S$72.00')).toBeVisible();
  await app.expectText('Sibling discount (10%)');
  expect(await scanScreen(app)).toEqual(EXPECTED_QR);
});

test('a parent goes from Home to a saved QR in 2 taps', async ({app, school}) => {
  await openInvoiceFromHome(app, await sendFamilyInvoice(school));

  const {content} = await app.readSharedFile(() => app.tapButton('Save QR'));

  expect(app.tapCount).toBe(2);
  expect(readPayNowQr(content)).toEqual(EXPECTED_QR);
});

test("an overdue invoice's QR expires 7 days after the school's date", async ({
  app,
  school,
  server,
}) => {
  const parent = await sendFamilyInvoice(school);
  server.clock.setInstant('2027-04-01T00:30:00+08:00');

  await openInvoiceFromHome(app, parent);

  expect(await scanScreen(app)).toEqual({...EXPECTED_QR, expiry: '20270408'});
});

test(`"I've paid" claims the payment and tells the Owner`, async ({app, school}) => {
  await openInvoiceFromHome(app, await sendFamilyInvoice(school));

  await app.tapButton("I've paid");
  await app.tapButton("Yes, I've paid");

  await app.expectText('Payment claimed');
  expect(await listNotifications(school.owner, 'PAYMENT_CLAIMED')).toHaveLength(1);
});

test('the exported PDF has a scannable QR', async ({app, school}) => {
  await openInvoiceFromHome(app, await sendFamilyInvoice(school));

  const pdf = await exportPdf(app);

  expect(readPayNowQr(rasterizePdfPage(pdf))).toEqual(EXPECTED_QR);
});

test('15% off S$33.50 is S$28.47 on screen, in the exported PDF and in the QR', async ({
  app,
  school,
}) => {
  const items = [{description: 'Trial lesson', qty: 1, unitPriceCents: 3350}];
  await openInvoiceFromHome(app, await sendFamilyInvoice(school, {items, discountValue: 15}));

  await expect(app.getControl('heading', 'S$28.47')).toBeVisible();
  expect((await scanScreen(app)).amount).toBe('28.47');
  expect(readPdfPages(await exportPdf(app))[0]).toContain('−S$5.03 Total S$28.47');
});

test('the exported PDF keeps Chinese, Tamil and markup as text', async ({app, school}) => {
  const items = [{description: 'Stage 1 <trial> & cap', qty: 2, unitPriceCents: 4000}];
  await openInvoiceFromHome(
    app,
    await sendFamilyInvoice(school, {studentName: 'Test 测试 சோதனை', items}),
  );

  const [pageText] = readPdfPages(await exportPdf(app));

  expect(pageText).toContain('Stage 1 <trial> & cap');
  expect(pageText.replaceAll(' ', '')).toContain('Test测试சோதனை');
});
