import {formatDate} from '@otterlane/domain/dateFormats';
import {formatDiscountValue, hasDiscountEnded} from '@otterlane/domain/discounts';
import i18next from 'i18next';

/** `10% off · Sibling discount` */
export function describeDiscount(discount) {
  const {discountLabel: label} = discount;
  const key = label ? 'discounts:labelledValue' : 'discounts:value';
  return i18next.t(key, {label, value: formatDiscountValue(discount)});
}

/** `Until 31 Mar 2027` */
export function describeDiscountEnd(standingDiscount, today) {
  if (!standingDiscount.endsOn) {
    return i18next.t('discounts:standing.noEnd');
  }
  const key = hasDiscountEnded(standingDiscount, today) ? 'ended' : 'until';
  return i18next.t(`discounts:standing.${key}`, {date: formatDate(standingDiscount.endsOn)});
}
