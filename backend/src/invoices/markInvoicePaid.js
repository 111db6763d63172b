import {updateRecord} from '../database/updateRecord.js';
import {createFieldError} from '../http/ApiError.js';
import {assertCanAnswerClaim} from './assertCanAnswerClaim.js';
import {getInvoice} from './getInvoice.js';
import {describeReceivedPayment} from './invoiceNotices.js';
import {lockInvoice} from './lockInvoice.js';
import {notifyInvoiceParents} from './notifyInvoiceParents.js';

/** On a PAYMENT_CLAIMED invoice this confirms the claim, which only the Owner can do. */
export async function markInvoicePaid(transaction, context, invoiceId, payment) {
  const invoice = await lockInvoice(transaction, context, invoiceId, ['SENT', 'PAYMENT_CLAIMED']);
  assertCanAnswerClaim(context, invoice);
  const receivedOn = payment.receivedOn ?? context.today;
  if (receivedOn > context.today) {
    const message = `expected a date on or before ${context.today}`;
    throw createFieldError('RECEIVED_IN_FUTURE', 'receivedOn', message);
  }

  await updateRecord(transaction, 'invoices', invoiceId, {
    ...payment,
    status: 'PAID',
    paidAt: context.now,
    receivedOn,
    claimRejectionReason: null,
  });
  await notifyInvoiceParents(transaction, context, [invoice], describeReceivedPayment);
  return getInvoice(transaction, context, invoiceId);
}
