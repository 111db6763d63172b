// A discount is `{discountType, discountValue, discountLabel}`, whether it is on an invoice, saved
// for a business or standing on a student.
import {formatMoney} from './money.js';

export const NO_DISCOUNT = {discountType: 'NONE', discountValue: 0, discountLabel: null};

/** Returns the discount fields of `record`, without a value or label that NONE makes meaningless. */
export function pickDiscount({discountType, discountValue, discountLabel = null}) {
  return discountType === 'NONE' ? NO_DISCOUNT : {discountType, discountValue, discountLabel};
}

/** `10%`, `S$15.00` */
export function formatDiscountValue({discountType, discountValue}) {
  return discountType === 'PERCENT' ? `${discountValue}%` : formatMoney(discountValue);
}

export function isSameDiscount(first, second) {
  return Object.keys(NO_DISCOUNT).every(field => first[field] === second[field]);
}

export function hasDiscountEnded({endsOn}, today) {
  return endsOn !== null && endsOn < today;
}

/** Returns the discount that a new invoice starts with. `standingDiscount` can be null. */
export function getDefaultDiscount(standingDiscount, today) {
  return standingDiscount && !hasDiscountEnded(standingDiscount, today)
    ? pickDiscount(standingDiscount)
    : NO_DISCOUNT;
}
