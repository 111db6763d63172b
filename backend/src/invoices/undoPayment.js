import {updateRecord} from '../database/updateRecord.js';
import {createConflictError} from '../http/ApiError.js';
import {assertCanAnswerClaim} from './assertCanAnswerClaim.js';
import {getInvoice} from './getInvoice.js';
import {lockInvoice} from './lockInvoice.js';

/** A confirmed claim goes back to PAYMENT_CLAIMED, so that rejecting it tells the parent why. */
export async function undoPayment(transaction, context, invoiceId) {
  const invoice = await lockInvoice(transaction, context, invoiceId, ['PAID']);
  assertCanAnswerClaim(context, invoice);
  if (!invoice.paymentMethod) {
    const message = `invoice ${invoice.number} has a zero total and no recorded payment`;
    throw createConflictError('NO_PAYMENT_RECORDED', message);
  }
  await updateRecord(transaction, 'invoices', invoiceId, {
    status: invoice.claimedAt ? 'PAYMENT_CLAIMED' : 'SENT',
    paidAt: null,
    receivedOn: null,
    paymentMethod: null,
    paymentRef: null,
  });
  return getInvoice(transaction, context, invoiceId);
}
