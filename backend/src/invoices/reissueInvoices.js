import {getDefaultDueDate} from '@otterlane/domain/invoiceTerms';

import {buildReplacementDraft} from './buildDraft.js';
import {insertDrafts, lockBilling, markInvoicesVoid} from './invoicesSql.js';
import {listReissuableInvoices} from './invoiceViewsSql.js';
import {sendDrafts} from './sendDrafts.js';

/**
 * Replaces each SENT invoice that names an earlier PayNow proxy, and keeps its package. The notice
 * of the new invoice names the one it replaces, so the void sends no notice of its own.
 */
export async function reissueInvoices(transaction, context) {
  await lockBilling(transaction, context.business.id);
  const invoiceIds = (await listReissuableInvoices(transaction, context)).map(({id}) => id);
  const voidInvoices = await markInvoicesVoid(transaction, invoiceIds, context.now);

  const earliestDueDate = getDefaultDueDate(context.today);
  const replacements = voidInvoices.map(invoice => {
    const dueDate = invoice.dueDate > earliestDueDate ? invoice.dueDate : earliestDueDate;
    return buildReplacementDraft(invoice, dueDate);
  });
  const drafts = await insertDrafts(transaction, context, replacements);
  await sendDrafts(transaction, context, drafts);
  return {reissuedCount: drafts.length};
}
