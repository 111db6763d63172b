import {updateRecord} from '../database/updateRecord.js';
import {getInvoice} from './getInvoice.js';
import {describeRejectedClaim} from './invoiceNotices.js';
import {lockInvoice} from './lockInvoice.js';
import {notifyInvoiceParents} from './notifyInvoiceParents.js';

export async function rejectClaim(transaction, context, invoiceId, {reason}) {
  await lockInvoice(transaction, context, invoiceId, ['PAYMENT_CLAIMED']);
  const invoice = await updateRecord(transaction, 'invoices', invoiceId, {
    status: 'SENT',
    claimedAt: null,
    claimRejectionReason: reason,
  });
  await notifyInvoiceParents(transaction, context, [invoice], describeRejectedClaim);
  return getInvoice(transaction, context, invoiceId);
}
