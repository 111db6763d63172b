// Each exported function takes `(invoice, context)` and returns a notice's `{type, title, body}`.
import {formatDate} from '@otterlane/domain/dateFormats';
import {formatMoney} from '@otterlane/domain/money';

function describeAmount({status, totalCents, dueDate}, today) {
  const total = formatMoney(totalCents);
  if (totalCents === 0) {
    return 'There is nothing to pay.';
  }
  if (status === 'PAID') {
    return `${total} has been paid.`;
  }
  if (status === 'PAYMENT_CLAIMED') {
    return `Your payment of ${total} is waiting to be confirmed.`;
  }
  return `${total} ${dueDate < today ? 'was' : 'is'} due on ${formatDate(dueDate)}.`;
}

function describeInvoice(invoice, {business, today}) {
  const {number, studentName, discountLabel, discountCents, replacesNumber} = invoice;
  const sentences = [
    `${business.name} sent invoice ${number} for ${studentName}.`,
    describeAmount(invoice, today),
    discountCents > 0 && `${discountLabel ?? 'Discount'}: you save ${formatMoney(discountCents)}.`,
    replacesNumber && `It replaces ${replacesNumber}, so please don't pay that one.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

function describePayment({totalCents, studentName, number}) {
  return `${formatMoney(totalCents)} for ${studentName} (${number})`;
}

export function describeSentInvoice(invoice, context) {
  return {
    type: 'INVOICE_SENT',
    title: `Invoice ${invoice.number} for ${invoice.studentName}`,
    body: describeInvoice(invoice, context),
  };
}

export function describeResentInvoice(invoice, context) {
  const notice = describeSentInvoice(invoice, context);
  return {...notice, title: `${invoice.status === 'SENT' ? 'Reminder' : 'Copy'}: ${notice.title}`};
}

export function describeVoidedInvoice({number, studentName}, {business}) {
  return {
    type: 'INVOICE_VOIDED',
    title: `Invoice ${number} was cancelled`,
    body: `${business.name} cancelled invoice ${number} for ${studentName}. Please don't pay it.`,
  };
}

export function describeClaim(invoice, {business}) {
  return {
    type: 'PAYMENT_CLAIMED',
    title: `Payment to confirm for ${invoice.studentName}`,
    body: `A parent says they paid ${business.name} ${describePayment(invoice)}. Check your bank account, then confirm it.`,
  };
}

export function describeReceivedPayment(invoice, {business}) {
  return {
    type: 'PAYMENT_CONFIRMED',
    title: `Payment received for ${invoice.studentName}`,
    body: `${business.name} received your payment of ${describePayment(invoice)}. Thank you!`,
  };
}

export function describeRejectedClaim(invoice, {business}) {
  return {
    type: 'PAYMENT_REJECTED',
    title: `Payment not confirmed for ${invoice.studentName}`,
    body: `${business.name} could not confirm your payment of ${describePayment(invoice)}. Reason: ${invoice.claimRejectionReason}`,
  };
}
