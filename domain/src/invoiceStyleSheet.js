import {
  ACCENT_RULE_WIDTH,
  CELL_PADDING,
  COLUMN_WIDTHS,
  LINE_HEIGHT_RATIO,
  PAGE_MARGIN,
  PANEL_PADDING,
  PANEL_RADIUS,
  QR_SIZE,
  RULE_WIDTH,
  SECTION_GAP,
  TEXT_GAP,
  TEXT_STYLES,
} from './invoiceLayout.js';
import {LIGHT_PALETTE as COLORS} from './palette.js';

const RULE = `${RULE_WIDTH}pt solid ${COLORS.border}`;

// The phone prints with the directory of the app's fonts as the base URL.
function renderFontFace(fileName, weight) {
  return `@font-face {
    font-family: 'Plus Jakarta Sans';
    font-weight: ${weight};
    font-display: swap;
    src: url('${fileName}');
  }`;
}

function renderTextClass([name, {size, isBold, isUpperCase, tone}]) {
  return `.${name} {
    color: ${COLORS[tone]};
    font-size: ${size}pt;
    font-weight: ${isBold ? 700 : 400};
    text-transform: ${isUpperCase ? 'uppercase' : 'none'};
  }`;
}

// No rule sets a background, because WebKit omits backgrounds from print before iOS 16.4.
export const INVOICE_STYLE_SHEET = `
  ${renderFontFace('PlusJakartaSans-Regular.ttf', 400)}
  ${renderFontFace('PlusJakartaSans-Bold.ttf', 700)}
  @page { size: A4; margin: ${PAGE_MARGIN}pt; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    font-family: 'Plus Jakarta Sans', -apple-system, Roboto, sans-serif;
    line-height: ${LINE_HEIGHT_RATIO};
    word-break: break-word;
    -webkit-text-size-adjust: none;
  }
  body > * + * { margin-top: ${SECTION_GAP}pt; }
  ${Object.entries(TEXT_STYLES).map(renderTextClass).join('\n')}
  section, tr { page-break-inside: avoid; }
  .row { display: flex; }
  .fill { flex: 1; }
  header {
    padding-bottom: ${PANEL_PADDING}pt;
    border-bottom: ${ACCENT_RULE_WIDTH}pt solid ${COLORS.primary};
  }
  .issuer { margin: ${CELL_PADDING}pt 0 ${TEXT_GAP}pt; }
  .title-column { width: ${COLUMN_WIDTHS.title}pt; text-align: right; }
  .date-column { width: ${COLUMN_WIDTHS.date}pt; text-align: right; }
  table { width: 100%; border-spacing: 0; table-layout: fixed; }
  td { padding: ${CELL_PADDING}pt 0; border-bottom: ${RULE}; vertical-align: top; }
  td + td { text-align: right; }
  .quantity { width: ${COLUMN_WIDTHS.quantity}pt; }
  .unit-price { width: ${COLUMN_WIDTHS.unitPrice}pt; }
  .amount { width: ${COLUMN_WIDTHS.amount}pt; }
  .closing { margin-top: ${CELL_PADDING}pt; }
  .total { justify-content: flex-end; padding-top: ${TEXT_GAP}pt; }
  .total-label { width: ${COLUMN_WIDTHS.totalLabel}pt; }
  .total-amount { width: ${COLUMN_WIDTHS.totalAmount}pt; text-align: right; }
  .panel {
    margin: ${SECTION_GAP}pt 0 ${CELL_PADDING}pt;
    padding: ${PANEL_PADDING}pt;
    border: ${RULE};
    border-radius: ${PANEL_RADIUS}pt;
  }
  .pay-now { align-items: center; padding: ${CELL_PADDING}pt; }
  .pay-now svg { width: ${QR_SIZE}pt; height: ${QR_SIZE}pt; }
  .pay-now > .fill { padding: 0 ${PANEL_PADDING}pt; }
  .pay-now .instructions { margin-bottom: ${CELL_PADDING}pt; }
  .pay-now .row { align-items: baseline; padding-top: ${TEXT_GAP}pt; }
  .pay-now-label { width: ${COLUMN_WIDTHS.payNowLabel}pt; }
`;
