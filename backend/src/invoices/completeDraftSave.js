import {upsertStandingDiscount} from '../discounts/standingDiscountsSql.js';
import {getInvoice} from './getInvoice.js';
import {sendDrafts} from './sendDrafts.js';

/** Carries out the options that a request to create or update `draft` can have. */
export async function completeDraftSave(transaction, context, draft, options) {
  if (options.saveAsStandingDiscount && draft.discountValue > 0) {
    await upsertStandingDiscount(transaction, draft.studentId, draft);
  }
  if (options.sendNow) {
    await sendDrafts(transaction, context, [draft]);
  }
  return getInvoice(transaction, context, draft.id);
}
