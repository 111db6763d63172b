import moment from 'moment-timezone';

import {addMinutes, formatInstantAs} from './dates.js';

const DAY_PATTERN = 'ddd D MMM';
const TIME_PATTERN = 'h:mm a';

/** Formats a date with a moment pattern. */
export function formatDateAs(date, pattern) {
  return moment.utc(date).format(pattern);
}

/** `31 Mar 2027` */
export function formatDate(date) {
  return formatDateAs(date, 'D MMM YYYY');
}

/** `Mon 11 Jan` */
export function formatDay(date) {
  return formatDateAs(date, DAY_PATTERN);
}

/** `4:00 pm` */
export function formatTime(time) {
  return moment.utc(time, 'HH:mm').format(TIME_PATTERN);
}

/** `4:00 pm` */
export function formatInstantTime(instant, timezone) {
  return formatInstantAs(instant, timezone, TIME_PATTERN);
}

/** `Mon 11 Jan, 4:00 pm` */
export function formatInstant(instant, timezone) {
  return formatInstantAs(instant, timezone, `${DAY_PATTERN}, ${TIME_PATTERN}`);
}

/** `4:00 – 4:45 pm`, `11:30 am – 12:15 pm` */
export function formatTimeRange({startsAt, durationMin}, timezone) {
  const start = formatInstantTime(startsAt, timezone);
  const end = formatInstantTime(addMinutes(startsAt, durationMin), timezone);
  const [startClock, startMeridiem] = start.split(' ');
  return `${end.endsWith(startMeridiem) ? startClock : start} – ${end}`;
}

/** `1 – 7 Mar 2027`, `28 Dec – 3 Jan 2027` */
export function formatDateRange(fromDate, toDate) {
  if (fromDate === toDate) {
    return formatDate(fromDate);
  }
  const isSameMonth = fromDate.slice(0, 7) === toDate.slice(0, 7);
  return `${formatDateAs(fromDate, isSameMonth ? 'D' : 'D MMM')} – ${formatDate(toDate)}`;
}
