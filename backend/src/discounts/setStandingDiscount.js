import {createFieldError} from '../http/ApiError.js';
import {upsertStandingDiscount} from './standingDiscountsSql.js';

export function setStandingDiscount(transaction, {today}, studentId, input) {
  if (input.endsOn && input.endsOn < today) {
    throw createFieldError('DISCOUNT_ENDED', 'endsOn', `expected a date on or after ${today}`);
  }
  return upsertStandingDiscount(transaction, studentId, input);
}
