import {addDays} from './dates.js';
import {buildPayNowPayload} from './payNowPayload.js';

const OVERDUE_VALIDITY_DAYS = 7;

/** A PAYMENT_CLAIMED invoice is not payable, so that a second parent does not pay it again. */
function isInvoicePayable({status, totalCents, isPayeeOutdated}) {
  return status === 'SENT' && totalCents > 0 && !isPayeeOutdated;
}

/** Returns the `payload` and `expiresOn` of the invoice's QR, or null when it is not payable. */
export function createPayNowCode(invoice, today) {
  if (!isInvoicePayable(invoice)) {
    return null;
  }
  const {issuer, totalCents, number, dueDate} = invoice;
  // PayNow refuses an expired code, so an overdue invoice cannot use dueDate as the expiry.
  const expiresOn = dueDate < today ? addDays(today, OVERDUE_VALIDITY_DAYS) : dueDate;
  const payload = buildPayNowPayload({
    payee: issuer,
    amountCents: totalCents,
    reference: number,
    expiresOn,
  });
  return {payload, expiresOn};
}
