// Everything that a printed invoice says. The phone's HTML and the server's PDF only lay it out.
import {formatDate} from './dateFormats.js';
import {getLocalDate} from './dates.js';
import {formatMoney} from './money.js';
import {createPayNowCode} from './payNowCode.js';
import {formatPayNowProxy} from './payNowProxy.js';
import {createQrDrawing} from './qrDrawing.js';

const STATUS_BADGES = {
  DRAFT: {label: 'Draft', tone: 'secondaryText'},
  PAYMENT_CLAIMED: {label: 'Payment claimed', tone: 'warning'},
  PAID: {label: 'Paid', tone: 'success'},
  VOID: {label: 'Void', tone: 'error'},
};
const OVERDUE_BADGE = {label: 'Overdue', tone: 'error'};
const RECEIPT_PHRASES = {
  PAYNOW: 'Paid by PayNow',
  CASH: 'Paid in cash',
  BANK_TRANSFER: 'Paid by bank transfer',
  OTHER: 'Paid',
};
const PROXY_LABELS = {UEN: 'UEN', MOBILE: 'Mobile'};
const ITEM_HEADINGS = {
  description: 'Description',
  quantity: 'Qty',
  unitPrice: 'Unit price',
  amount: 'Amount',
};

function listIssuerDetails({address, phone, uen, gstNumber}) {
  return [
    ...(address?.split(/\s*\n\s*/) ?? []),
    phone && `Tel ${phone}`,
    uen && `UEN ${uen}`,
    gstNumber && `GST reg. no. ${gstNumber}`,
  ].filter(Boolean);
}

function listDateFields({sentAt, dueDate, issuer}) {
  return [
    sentAt && {label: 'Issued', value: formatDate(getLocalDate(sentAt, issuer.timezone))},
    {label: 'Due', value: formatDate(dueDate)},
  ].filter(Boolean);
}

function describeItem({description, qty, unitPriceCents}) {
  return {
    description,
    quantity: String(qty),
    unitPrice: formatMoney(unitPriceCents),
    amount: formatMoney(qty * unitPriceCents),
  };
}

function listSubtotalFields(invoice) {
  const {subtotalCents, discountType, discountValue, discountLabel, discountCents} = invoice;
  if (discountCents === 0) {
    return [];
  }
  const name = discountLabel || 'Discount';
  return [
    {label: 'Subtotal', value: formatMoney(subtotalCents)},
    {
      label: discountType === 'PERCENT' ? `${name} (${discountValue}%)` : name,
      value: `−${formatMoney(discountCents)}`,
    },
  ];
}

function describeGst({gstRatePercent, gstCents}) {
  return gstRatePercent
    ? {label: `Includes ${gstRatePercent}% GST`, value: formatMoney(gstCents)}
    : null;
}

function describePayNow({issuer, totalCents, number}, {payload, expiresOn}) {
  return {
    title: 'Pay with PayNow',
    instructions:
      'Scan this code with your bank app. On the same phone, take a screenshot and upload it in the app.',
    qrDrawing: createQrDrawing(payload),
    fields: [
      {label: PROXY_LABELS[issuer.payNowType], value: formatPayNowProxy(issuer.payNowProxy)},
      {label: 'Amount', value: formatMoney(totalCents)},
      {label: 'Reference', value: number},
      {label: 'QR valid until', value: formatDate(expiresOn)},
    ],
  };
}

function describeReceipt({totalCents, receivedOn, paymentMethod}) {
  if (totalCents === 0) {
    return 'There is nothing to pay.';
  }
  return `${RECEIPT_PHRASES[paymentMethod]} on ${formatDate(receivedOn)}. Thank you.`;
}

function explainMissingCode(invoice) {
  switch (invoice.status) {
    case 'DRAFT':
      return 'This is a draft, not a request for payment.';
    case 'PAYMENT_CLAIMED':
      return `Payment was reported, and is waiting for ${invoice.issuer.name} to confirm it.`;
    case 'PAID':
      return describeReceipt(invoice);
    case 'VOID':
      return 'This invoice is void. Please do not pay it.';
    default:
      return `${invoice.issuer.name} has new PayNow details. Ask them for a new invoice before you pay.`;
  }
}

function describeFooter({replacesNumber}) {
  const replacementNote = replacesNumber ? `This invoice replaces ${replacesNumber}. ` : '';
  return `${replacementNote}Amounts are in Singapore dollars. Made with Otterlane.`;
}

/**
 * Returns the invoice as display text. A field is `{label, value}`. Exactly one of `payNow` and
 * `paymentNote` is set. `today` is the date in the issuer's timezone.
 */
export function buildInvoiceDocument(invoice, today) {
  const {issuer, number, status, isOverdue, studentName, items, totalCents} = invoice;
  const payNowCode = createPayNowCode(invoice, today);
  return {
    fileName: `${number ?? 'Draft-invoice'}.pdf`,
    title: invoice.gstRatePercent ? 'Tax invoice' : 'Invoice',
    number,
    badge: isOverdue ? OVERDUE_BADGE : STATUS_BADGES[status],
    issuerName: issuer.name,
    issuerDetails: listIssuerDetails(issuer),
    studentField: {label: 'Lessons for', value: studentName},
    dateFields: listDateFields(invoice),
    itemHeadings: ITEM_HEADINGS,
    items: items.map(describeItem),
    subtotalFields: listSubtotalFields(invoice),
    totalField: {label: 'Total', value: formatMoney(totalCents)},
    gstField: describeGst(invoice),
    payNow: payNowCode && describePayNow(invoice, payNowCode),
    paymentNote: payNowCode ? null : explainMissingCode(invoice),
    footer: describeFooter(invoice),
  };
}
