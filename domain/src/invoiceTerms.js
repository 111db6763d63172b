import {addDays, countDaysBetween} from './dates.js';

const DEFAULT_PAYMENT_TERM_DAYS = 7;

export function getDefaultDueDate(today) {
  return addDays(today, DEFAULT_PAYMENT_TERM_DAYS);
}

/** Returns the `expiresOn` of a package that is sold on `saleDate`, or null if it never expires. */
export function getPackageExpiry({validityDays}, saleDate) {
  return validityDays ? addDays(saleDate, validityDays) : null;
}

/** A renewal's validity starts once the previous package runs out, at one lesson a week. */
export function getValidityStart(today, previousPackage) {
  if (!previousPackage) {
    return today;
  }
  const {lessonsBought, lessonsUsed, expiresOn} = previousPackage;
  const validDayCount = expiresOn ? Math.max(countDaysBetween(today, expiresOn), 0) : Infinity;
  return addDays(today, Math.min(7 * (lessonsBought - lessonsUsed), validDayCount));
}

/** Returns the invoice `item` and `packageTerms` that sell a saved offer. */
export function convertOfferToSale({name, priceCents, lessonCount, validityDays}) {
  return {
    item: {description: name, qty: 1, unitPriceCents: priceCents},
    packageTerms: {lessonCount, validityDays},
  };
}
