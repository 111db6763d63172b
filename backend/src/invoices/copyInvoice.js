import {getDefaultDueDate} from '@otterlane/domain/invoiceTerms';
import {INVOICE_STATUSES} from '@otterlane/domain/schemas/invoices';

import {createConflictError} from '../http/ApiError.js';
import {buildDraft, buildReplacementDraft} from './buildDraft.js';
import {getInvoice} from './getInvoice.js';
import {findReplacementInvoice, insertDrafts} from './invoicesSql.js';
import {lockInvoice} from './lockInvoice.js';

async function buildCopy(transaction, invoice, dueDate) {
  if (invoice.status !== 'VOID') {
    return buildDraft({...invoice, dueDate});
  }
  const replacement = await findReplacementInvoice(transaction, invoice);
  if (replacement) {
    const message = `invoice ${invoice.number} is already replaced by ${replacement.id}`;
    throw createConflictError('INVOICE_ALREADY_REPLACED', message);
  }
  return buildReplacementDraft(invoice, dueDate);
}

export async function copyInvoice(transaction, context, invoiceId) {
  const invoice = await lockInvoice(transaction, context, invoiceId, INVOICE_STATUSES);
  const copy = await buildCopy(transaction, invoice, getDefaultDueDate(context.today));
  const [draft] = await insertDrafts(transaction, context, [copy]);
  return getInvoice(transaction, context, draft.id);
}
