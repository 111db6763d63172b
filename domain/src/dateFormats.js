import moment from 'moment-timezone';

import {getLocalDate, getLocalTime} from './dates.js';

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
  return formatDateAs(date, 'ddd D MMM');
}

/** `4:00 pm` */
export function formatTime(time) {
  return moment.utc(time, 'HH:mm').format('h:mm a');
}

/** `4:00 pm` */
export function formatInstantTime(instant, timezone) {
  return formatTime(getLocalTime(instant, timezone));
}

/** `Mon 11 Jan, 4:00 pm` */
export function formatInstant(instant, timezone) {
  return `${formatDay(getLocalDate(instant, timezone))}, ${formatInstantTime(instant, timezone)}`;
}
