import {createFieldError} from '../http/ApiError.js';
import {lockBilling} from '../invoices/invoicesSql.js';
import {
  clearSiblingDiscount,
  findDiscountByLabel,
  findSavedDiscount,
  listSavedDiscounts,
  upsertSavedDiscount,
} from './savedDiscountsSql.js';
import {replaceStandingDiscounts} from './standingDiscountsSql.js';

async function assertLabelAvailable(database, businessId, {id, discountLabel}) {
  const existing = await findDiscountByLabel(database, businessId, discountLabel);
  if (existing && existing.id !== id) {
    const message = `is already the label of discount ${existing.id}`;
    throw createFieldError('DISCOUNT_LABEL_TAKEN', 'discountLabel', message);
  }
}

/**
 * Creates a saved discount, or updates the one with `input.id`. Invoices hold their own copy of a
 * discount and never change. Standing discounts change only with `input.updateStandingDiscounts`.
 */
export async function saveDiscount(transaction, context, input) {
  const businessId = context.business.id;
  await lockBilling(transaction, businessId);
  await assertLabelAvailable(transaction, businessId, input);

  const previous = await findSavedDiscount(transaction, input.id);
  if (previous && input.updateStandingDiscounts) {
    await replaceStandingDiscounts(transaction, businessId, previous, input);
  }
  if (input.isSiblingDiscount) {
    await clearSiblingDiscount(transaction, businessId);
  }
  const {id} = await upsertSavedDiscount(transaction, businessId, input);
  const discounts = await listSavedDiscounts(transaction, context);
  return discounts.find(discount => discount.id === id);
}
