import {createConflictError} from '../http/ApiError.js';
import {getInvoice} from './getInvoice.js';
import {describeResentInvoice} from './invoiceNotices.js';
import {lockInvoice} from './lockInvoice.js';
import {notifyInvoiceParents} from './notifyInvoiceParents.js';

export async function resendInvoice(transaction, context, invoiceId) {
  await lockInvoice(transaction, context, invoiceId, ['SENT', 'PAYMENT_CLAIMED', 'PAID']);
  const invoice = await getInvoice(transaction, context, invoiceId);
  if (!invoice.hasParent) {
    throw createConflictError('NO_PARENT', `student ${invoice.studentId} has no invited parent`);
  }
  await notifyInvoiceParents(transaction, context, [invoice], describeResentInvoice);
  return invoice;
}
