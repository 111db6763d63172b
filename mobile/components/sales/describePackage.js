import {formatMoney} from '@otterlane/domain/money';
import i18next from 'i18next';

/** `4 lessons · valid for 35 days` */
export function describePackageTerms({lessonCount, validityDays}) {
  const lessons = i18next.t('lessonCount', {count: lessonCount});
  return validityDays
    ? i18next.t('sales:terms.expiring', {
        lessons,
        days: i18next.t('dayCount', {count: validityDays}),
      })
    : i18next.t('sales:terms.nonExpiring', {lessons});
}

/** `S$160.00 · Monthly package` */
export function describeOffer({name, priceCents}) {
  return i18next.t('sales:offer.summary', {name, price: formatMoney(priceCents)});
}
