import {createConflictError, createNotFoundError} from '../http/ApiError.js';
import {findInvoice, lockBilling} from './invoicesSql.js';

/** Takes the billing lock and returns the stored invoice, which must be in `expectedStatuses`. */
export async function lockInvoice(transaction, {business}, invoiceId, expectedStatuses) {
  await lockBilling(transaction, business.id);
  const invoice = await findInvoice(transaction, invoiceId);
  // A concurrent request can delete a draft after the access check.
  if (!invoice) {
    throw createNotFoundError('invoiceId', invoiceId);
  }
  if (!expectedStatuses.includes(invoice.status)) {
    const expected = expectedStatuses.join(' or ');
    const message = `invoice status mismatch: expected ${expected}, found ${invoice.status}`;
    throw createConflictError('INVOICE_STATUS_MISMATCH', message);
  }
  return invoice;
}
