import assert from 'node:assert/strict';
import {test} from 'node:test';

import {buildInvoiceDocument} from '@otterlane/domain/invoiceDocument';

import {buildInvoice} from '../../../domain/test/support/buildInvoice.js';
import {renderInvoicePdf} from '../../src/pdf/renderInvoicePdf.js';
import {readPayNowQr} from '../support/readPayNowQr.js';
import {rasterizePdfPage, readPdfPages} from '../support/readPdf.js';

function renderPdf(fields) {
  return renderInvoicePdf(buildInvoiceDocument(buildInvoice(fields), '2027-03-01'));
}

async function renderText(fields) {
  return readPdfPages(await renderPdf(fields)).join(' ');
}

function buildItems(descriptions) {
  return descriptions.map(description => ({description, qty: 1, unitPriceCents: 80}));
}

const HUNDRED_DESCRIPTIONS = Array.from({length: 100}, (_, index) => `Lesson #${index + 1}`);
const longPdf = await renderPdf({items: buildItems(HUNDRED_DESCRIPTIONS)});

for (const studentName of ['陳喆玥', 'Nguyễn Zoë']) {
  test(`prints the name ${studentName}`, async () => {
    assert.match(await renderText({studentName}), new RegExp(studentName));
  });
}

test('shapes Tamil beside Chinese and Latin', async () => {
  const text = await renderText({studentName: 'Test 测试 சோதனை'});

  // pdftotext lists glyphs from left to right, and the signs ே and ை go left of their consonant.
  assert.match(text, /Test 测试 ேசாதைன/);
});

test('prints markup as text', async () => {
  const items = buildItems(['Stage 1 <trial> & cap']);

  assert.match(await renderText({items}), /Stage 1 <trial> & cap/);
});

test('prints a box for a letter that no font has', async () => {
  assert.match(await renderText({studentName: 'Kim 김'}), /Kim □/);
});

test('omits an emoji', async () => {
  assert.match(await renderText({items: buildItems(['Swim 🏊‍♀️ cap'])}), /Swim cap/);
});

test('omits the direction marks around a name that was pasted from a chat', async () => {
  assert.match(await renderText({studentName: '\u202AAva Lim\u202C'}), / Ava Lim /);
});

test('wraps a word that is wider than the page without losing a letter', async () => {
  const text = await renderText({items: buildItems(['X'.repeat(120)])});

  assert.equal(text.match(/X/g).length, 120);
});

test('prints all 100 lines of a long invoice in order', () => {
  assert.deepEqual(
    readPdfPages(longPdf)
      .join(' ')
      .match(/Lesson #\d+/g),
    HUNDRED_DESCRIPTIONS,
  );
});

test('repeats the item headings on a later page', () => {
  assert.match(readPdfPages(longPdf)[2], /^DESCRIPTION QTY UNIT PRICE AMOUNT/);
});

test('numbers the pages of a long invoice', () => {
  assert.match(readPdfPages(longPdf)[1], /INV-2027-0105 · Page 2 of 5$/);
});

test('puts a scannable QR on the last page of a long invoice', () => {
  assert.equal(readPayNowQr(rasterizePdfPage(longPdf, 5)).reference, 'INV-2027-0105');
});
