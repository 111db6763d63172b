import {getLocalDate} from '@otterlane/domain/dates';
import {buildInvoiceDocument} from '@otterlane/domain/invoiceDocument';

import {renderInvoicePdf} from '../pdf/renderInvoicePdf.js';

/** Returns the `tables`, `note` and `attachments` of an email that carries `invoice`. */
export async function createInvoiceEmailParts(invoice, now) {
  const invoiceDocument = buildInvoiceDocument(invoice, getLocalDate(now, invoice.issuer.timezone));
  const {fileName, number, subtotalFields, totalField, gstField, payNow, paymentNote} =
    invoiceDocument;
  const amountFields = [...subtotalFields, {...totalField, isTotal: true}, gstField];
  const amounts = {title: number, fields: amountFields.filter(Boolean)};
  const content = await renderInvoicePdf(invoiceDocument);
  return {
    tables: payNow ? [amounts, payNow] : [amounts],
    note: paymentNote ?? 'The PayNow QR is in the attached invoice and in the app.',
    attachments: [{filename: fileName, contentType: 'application/pdf', content}],
  };
}
