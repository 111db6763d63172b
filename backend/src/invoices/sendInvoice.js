import {addDays, countDaysBetween, getLocalDate} from '@otterlane/domain/dates';

import {updateRecord} from '../database/updateRecord.js';
import {getInvoice} from './getInvoice.js';
import {lockInvoice} from './lockInvoice.js';
import {sendDrafts} from './sendDrafts.js';

const NON_VOID_STATUSES = ['DRAFT', 'SENT', 'PAYMENT_CLAIMED', 'PAID'];

// A draft whose due date passed while it waited keeps its payment term, so it is not sent overdue.
async function postponeDueDate(transaction, {business, today}, {id, createdAt, dueDate}) {
  const termDays = countDaysBetween(getLocalDate(createdAt, business.timezone), dueDate);
  if (dueDate < today && termDays >= 0) {
    await updateRecord(transaction, 'invoices', id, {dueDate: addDays(today, termDays)});
  }
}

/** A repeated call changes nothing. */
export async function sendInvoice(transaction, context, invoiceId) {
  const invoice = await lockInvoice(transaction, context, invoiceId, NON_VOID_STATUSES);
  if (invoice.status === 'DRAFT') {
    await postponeDueDate(transaction, context, invoice);
    await sendDrafts(transaction, context, [invoice]);
  }
  return getInvoice(transaction, context, invoiceId);
}
