export const GST_RATE_PERCENT = 9;

function calculateDiscountCents(subtotalCents, {discountType, discountValue}) {
  if (discountType === 'PERCENT') {
    // The product is an integer, so half a cent is exact and Math.round rounds it up.
    return Math.round((subtotalCents * discountValue) / 100);
  }
  return discountType === 'FIXED' ? Math.min(discountValue, subtotalCents) : 0;
}

export function calculateSubtotalCents(items) {
  return items.reduce((sum, item) => sum + item.qty * item.unitPriceCents, 0);
}

/** `discountValue` is a whole percent for PERCENT, and cents for FIXED. */
export function calculateInvoiceTotals({items, discountType, discountValue}) {
  const subtotalCents = calculateSubtotalCents(items);
  const discountCents = calculateDiscountCents(subtotalCents, {discountType, discountValue});
  return {subtotalCents, discountCents, totalCents: subtotalCents - discountCents};
}

/** Prices include GST, so this is a part of `totalCents` and not an addition to it. */
export function calculateIncludedGstCents(totalCents, gstRatePercent) {
  return Math.round((totalCents * gstRatePercent) / (100 + gstRatePercent));
}
