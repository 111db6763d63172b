import {getInvoice} from './getInvoice.js';
import {lockInvoice} from './lockInvoice.js';
import {sendDrafts} from './sendDrafts.js';

const NON_VOID_STATUSES = ['DRAFT', 'SENT', 'PAYMENT_CLAIMED', 'PAID'];

/** A repeated call changes nothing. */
export async function sendInvoice(transaction, context, invoiceId) {
  const invoice = await lockInvoice(transaction, context, invoiceId, NON_VOID_STATUSES);
  if (invoice.status === 'DRAFT') {
    await sendDrafts(transaction, context, [invoice]);
  }
  return getInvoice(transaction, context, invoiceId);
}
