// The parts of an invoice document as blocks. They mirror domain/src/invoiceHtml.js.
import {
  ACCENT_RULE_WIDTH,
  CELL_PADDING,
  COLUMN_WIDTHS,
  PAGE_MARGIN,
  PAGE_SIZE,
  PANEL_PADDING,
  QR_SIZE,
  TEXT_GAP,
  TEXT_STYLES,
} from '@otterlane/domain/invoiceLayout';
import {LIGHT_PALETTE as COLORS} from '@otterlane/domain/palette';

import {
  addBottomRule,
  createColumn,
  createPanel,
  createQrBlock,
  createRow,
  padBlock,
} from './blocks.js';
import {createTextBlock} from './createTextBlock.js';

const CONTENT_WIDTH = PAGE_SIZE.width - 2 * PAGE_MARGIN;

function alignRight(width) {
  return {width, isRightAligned: true};
}

export function createHeader(pdf, {issuerName, issuerDetails, title, number, badge}) {
  const issuerBox = {width: CONTENT_WIDTH - COLUMN_WIDTHS.title};
  const titleBox = alignRight(COLUMN_WIDTHS.title);
  const nameBlock = createTextBlock(pdf, issuerName, TEXT_STYLES.issuer, issuerBox);
  const row = createRow([
    createColumn([
      padBlock(nameBlock, {top: CELL_PADDING, bottom: TEXT_GAP}),
      ...issuerDetails.map(detail => createTextBlock(pdf, detail, TEXT_STYLES.detail, issuerBox)),
    ]),
    createColumn([
      createTextBlock(pdf, title, TEXT_STYLES.title, titleBox),
      number && createTextBlock(pdf, number, TEXT_STYLES.strong, titleBox),
      badge &&
        createTextBlock(pdf, badge.label, {...TEXT_STYLES.heading, tone: badge.tone}, titleBox),
    ]),
  ]);
  const ruleStyle = {thickness: ACCENT_RULE_WIDTH, color: COLORS.primary};
  return addBottomRule(pdf, padBlock(row, {bottom: PANEL_PADDING}), ruleStyle);
}

function createStackedField(pdf, {label, value}, box) {
  return createColumn([
    createTextBlock(pdf, label, TEXT_STYLES.label, box),
    createTextBlock(pdf, value, TEXT_STYLES.strong, box),
  ]);
}

export function createStudentAndDates(pdf, {studentField, dateFields}) {
  const studentWidth = CONTENT_WIDTH - dateFields.length * COLUMN_WIDTHS.date;
  return createRow([
    createStackedField(pdf, studentField, {width: studentWidth}),
    ...dateFields.map(field => createStackedField(pdf, field, alignRight(COLUMN_WIDTHS.date))),
  ]);
}

export function createItemRow(pdf, item, style) {
  const {quantity, unitPrice, amount} = COLUMN_WIDTHS;
  const descriptionWidth = CONTENT_WIDTH - quantity - unitPrice - amount;
  const row = createRow([
    createTextBlock(pdf, item.description, style, {width: descriptionWidth}),
    createTextBlock(pdf, item.quantity, style, alignRight(quantity)),
    createTextBlock(pdf, item.unitPrice, style, alignRight(unitPrice)),
    createTextBlock(pdf, item.amount, style, alignRight(amount)),
  ]);
  return addBottomRule(pdf, padBlock(row, {top: CELL_PADDING, bottom: CELL_PADDING}));
}

function createTotalRow(pdf, {label, value}, style) {
  const {totalLabel, totalAmount} = COLUMN_WIDTHS;
  const row = createRow([
    createTextBlock(pdf, label, style, {width: totalLabel}),
    createTextBlock(pdf, value, style, alignRight(totalAmount)),
  ]);
  return padBlock(row, {top: TEXT_GAP, left: CONTENT_WIDTH - row.width});
}

export function createTotals(pdf, {subtotalFields, totalField, gstField}) {
  return createColumn([
    ...subtotalFields.map(field => createTotalRow(pdf, field, TEXT_STYLES.body)),
    createTotalRow(pdf, totalField, TEXT_STYLES.heading),
    gstField && createTotalRow(pdf, gstField, TEXT_STYLES.detail),
  ]);
}

function createPayNowField(pdf, {label, value}, width) {
  const labelWidth = COLUMN_WIDTHS.payNowLabel;
  const cells = [
    createTextBlock(pdf, label, TEXT_STYLES.detail, {width: labelWidth}),
    createTextBlock(pdf, value, TEXT_STYLES.strong, {width: width - labelWidth}),
  ];
  return padBlock(createRow(cells, {isCentered: true}), {top: TEXT_GAP});
}

function createPayNowPanel(pdf, {title, instructions, qrDrawing, fields}) {
  const width = CONTENT_WIDTH - QR_SIZE - 2 * (CELL_PADDING + PANEL_PADDING);
  const instructionsBlock = createTextBlock(pdf, instructions, TEXT_STYLES.detail, {width});
  const details = createColumn([
    createTextBlock(pdf, title, TEXT_STYLES.heading, {width}),
    padBlock(instructionsBlock, {bottom: CELL_PADDING}),
    ...fields.map(field => createPayNowField(pdf, field, width)),
  ]);
  const cells = [
    createQrBlock(pdf, qrDrawing, QR_SIZE),
    padBlock(details, {left: PANEL_PADDING, right: PANEL_PADDING}),
  ];
  return createPanel(pdf, createRow(cells, {isCentered: true}), CELL_PADDING);
}

export function createPaymentPanel(pdf, {payNow, paymentNote}) {
  if (payNow) {
    return createPayNowPanel(pdf, payNow);
  }
  const width = CONTENT_WIDTH - 2 * PANEL_PADDING;
  const note = createTextBlock(pdf, paymentNote, TEXT_STYLES.body, {width});
  return createPanel(pdf, note, PANEL_PADDING);
}

export function createFooter(pdf, text, {isRightAligned} = {}) {
  return createTextBlock(pdf, text, TEXT_STYLES.footer, {width: CONTENT_WIDTH, isRightAligned});
}
