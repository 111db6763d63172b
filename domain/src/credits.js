/** A balance of at most this many credits is "low". Most packages have four lessons. */
export const LOW_CREDIT_THRESHOLD = 1;

/** Credits that expire within this many days are "expiring". */
export const EXPIRING_WINDOW_DAYS = 14;
