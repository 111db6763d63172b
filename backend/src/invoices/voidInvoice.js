import {removePackage} from '../credits/removePackage.js';
import {createConflictError} from '../http/ApiError.js';
import {assertCanAnswerClaim} from './assertCanAnswerClaim.js';
import {getInvoice} from './getInvoice.js';
import {describeVoidedInvoice} from './invoiceNotices.js';
import {findInvoicePackage, markInvoicesVoid} from './invoicesSql.js';
import {lockInvoice} from './lockInvoice.js';
import {notifyInvoiceParents} from './notifyInvoiceParents.js';

const NON_DRAFT_STATUSES = ['SENT', 'PAYMENT_CLAIMED', 'PAID', 'VOID'];

/** A repeated call changes nothing. A zero total is PAID without a payment, so it can be voided. */
export async function voidInvoice(transaction, context, invoiceId, {keepPackage}) {
  const invoice = await lockInvoice(transaction, context, invoiceId, NON_DRAFT_STATUSES);
  assertCanAnswerClaim(context, invoice);
  if (invoice.paymentMethod) {
    const message = `invoice ${invoice.number} has a recorded payment, which must be undone first`;
    throw createConflictError('PAYMENT_RECORDED', message);
  }
  if (invoice.status !== 'VOID') {
    const creditPackage = await findInvoicePackage(transaction, invoice);
    if (creditPackage && !keepPackage) {
      await removePackage(transaction, context, creditPackage);
    }
    await markInvoicesVoid(transaction, [invoiceId], context.now);
    await notifyInvoiceParents(transaction, context, [invoice], describeVoidedInvoice);
  }
  return getInvoice(transaction, context, invoiceId);
}
