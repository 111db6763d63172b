import {buffer} from 'node:stream/consumers';

import {
  CELL_PADDING,
  PAGE_MARGIN,
  PAGE_SIZE,
  SECTION_GAP,
  TEXT_STYLES,
} from '@otterlane/domain/invoiceLayout';
import PDFDocument from 'pdfkit';

import {createColumn, padBlock} from './blocks.js';
import {
  createFooter,
  createHeader,
  createItemRow,
  createPaymentPanel,
  createStudentAndDates,
  createTotals,
} from './invoiceSections.js';

const CONTENT_HEIGHT = PAGE_SIZE.height - 2 * PAGE_MARGIN;

/** Returns one block per page. Item headings repeat, and the totals stay with the payment panel. */
function layOutPages(pdf, invoiceDocument) {
  const {itemHeadings, items, footer} = invoiceDocument;
  const headingRow = createItemRow(pdf, itemHeadings, TEXT_STYLES.label);
  const opening = createColumn([
    createHeader(pdf, invoiceDocument),
    padBlock(createStudentAndDates(pdf, invoiceDocument), {top: SECTION_GAP, bottom: SECTION_GAP}),
    headingRow,
  ]);
  const closing = createColumn([
    padBlock(createTotals(pdf, invoiceDocument), {top: CELL_PADDING}),
    padBlock(createPaymentPanel(pdf, invoiceDocument), {top: SECTION_GAP, bottom: CELL_PADDING}),
    createFooter(pdf, footer),
  ]);
  const pages = [opening];

  function appendBlock(block, newPageHeading) {
    if (pages.at(-1).height + block.height <= CONTENT_HEIGHT) {
      pages.push(createColumn([pages.pop(), block]));
    } else {
      pages.push(createColumn([newPageHeading, block]));
    }
  }

  items.forEach(item => appendBlock(createItemRow(pdf, item, TEXT_STYLES.body), headingRow));
  appendBlock(closing);
  return pages;
}

/** Renders the result of buildInvoiceDocument, for an invoice that has a number, to a Buffer. */
export function renderInvoicePdf(invoiceDocument) {
  const {title, number, issuerName} = invoiceDocument;
  const pdf = new PDFDocument({
    size: [PAGE_SIZE.width, PAGE_SIZE.height],
    autoFirstPage: false,
    font: null,
    lang: 'en-SG',
    info: {Title: `${title} ${number}`, Author: issuerName, Creator: 'Otterlane'},
  });
  const pages = layOutPages(pdf, invoiceDocument);
  pages.forEach((page, index) => {
    pdf.addPage();
    page.drawAt(PAGE_MARGIN, PAGE_MARGIN);
    if (pages.length > 1) {
      const pageLabel = `${number} · Page ${index + 1} of ${pages.length}`;
      const pageFooter = createFooter(pdf, pageLabel, {isRightAligned: true});
      pageFooter.drawAt(PAGE_MARGIN, PAGE_MARGIN + CONTENT_HEIGHT + CELL_PADDING);
    }
  });
  pdf.end();
  return buffer(pdf);
}
