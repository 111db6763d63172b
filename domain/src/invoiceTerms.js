import {addDays} from './dates.js';

const DEFAULT_PAYMENT_TERM_DAYS = 7;

export function getDefaultDueDate(today) {
  return addDays(today, DEFAULT_PAYMENT_TERM_DAYS);
}

/** Returns the `expiresOn` of a package that is sold on `saleDate`, or null if it never expires. */
export function getPackageExpiry({validityDays}, saleDate) {
  return validityDays ? addDays(saleDate, validityDays) : null;
}
