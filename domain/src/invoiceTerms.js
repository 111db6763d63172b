import {addDays} from './dates.js';

const DEFAULT_PAYMENT_TERM_DAYS = 7;

export function getDefaultDueDate(today) {
  return addDays(today, DEFAULT_PAYMENT_TERM_DAYS);
}

/** Returns the `expiresOn` of a package that is sold on `saleDate`, or null if it never expires. */
export function getPackageExpiry({validityDays}, saleDate) {
  return validityDays ? addDays(saleDate, validityDays) : null;
}

/** Returns the invoice `item` and `packageTerms` that sell a saved offer. */
export function convertOfferToSale({name, priceCents, lessonCount, validityDays}) {
  return {
    item: {description: name, qty: 1, unitPriceCents: priceCents},
    packageTerms: {lessonCount, validityDays},
  };
}
