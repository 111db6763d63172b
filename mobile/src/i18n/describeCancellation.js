import {formatDateAs, formatDay, formatInstant} from '@otterlane/domain/dateFormats';
import {getLocalDate} from '@otterlane/domain/dates';
import i18next from 'i18next';

import {describeSessionTime} from './describeSession';

/** `Mon 1 Mar, 3:00 – 6:45 pm`, `Mon 1 Mar, 3:00 pm – Wed 3 Mar, 6:45 pm` */
export function describePeriod({startsAt, endsAt}, timezone) {
  if (getLocalDate(startsAt, timezone) !== getLocalDate(endsAt, timezone)) {
    return `${formatInstant(startsAt, timezone)} – ${formatInstant(endsAt, timezone)}`;
  }
  const durationMin = (Date.parse(endsAt) - Date.parse(startsAt)) / (60 * 1000);
  return describeSessionTime({startsAt, durationMin}, timezone);
}

/** `Mon 8 Mar 2027`, `Mon 8 Mar – Sun 14 Mar 2027` */
export function describeClosureDates({startDate, endDate}) {
  const lastDay = formatDateAs(endDate, 'ddd D MMM YYYY');
  return startDate === endDate ? lastDay : `${formatDay(startDate)} – ${lastDay}`;
}

/** Describes the response of undoing a bulk cancellation or of removing a closure. */
export function describeRestoration({restoredCount, keptExtensionCount}) {
  const sentences = [
    i18next.t('cancellations:restoration.restored', {count: restoredCount}),
    keptExtensionCount > 0 &&
      i18next.t('cancellations:restoration.keptExtensions', {count: keptExtensionCount}),
  ];
  return sentences.filter(Boolean).join(' ');
}
