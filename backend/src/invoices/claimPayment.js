import {updateRecord} from '../database/updateRecord.js';
import {findOwnerRecipient} from '../notifications/recipientsSql.js';
import {sendNotices} from '../notifications/sendNotices.js';
import {getInvoice} from './getInvoice.js';
import {describeClaim} from './invoiceNotices.js';
import {lockInvoice} from './lockInvoice.js';

async function notifyOwner(transaction, context, invoice) {
  await sendNotices(transaction, context, [
    {
      recipient: await findOwnerRecipient(transaction, context.business.id),
      subject: {invoiceId: invoice.id, studentId: invoice.studentId},
      ...describeClaim(invoice, context),
    },
  ]);
}

/** A repeated call, such as one by the other parent, changes nothing. */
export async function claimPayment(transaction, context, invoiceId) {
  const invoice = await lockInvoice(transaction, context, invoiceId, ['SENT', 'PAYMENT_CLAIMED']);
  if (invoice.status === 'SENT') {
    await updateRecord(transaction, 'invoices', invoiceId, {
      status: 'PAYMENT_CLAIMED',
      claimedAt: context.now,
      claimRejectionReason: null,
    });
    await notifyOwner(transaction, context, invoice);
  }
  return getInvoice(transaction, context, invoiceId);
}
