// A date is a `YYYY-MM-DD` string, a time is `HH:mm`, and an instant is the output of
// Date.prototype.toISOString. Two values of the same kind compare correctly with < and >.
import moment from 'moment-timezone';

const DATE_FORMAT = 'YYYY-MM-DD';
const DAY_MS = 24 * 60 * 60 * 1000;

export const DEFAULT_TIMEZONE = 'Asia/Singapore';

export function isTimezone(name) {
  return moment.tz.zone(name)?.name === name;
}

/** Formats an instant with a moment pattern. */
export function formatInstantAs(instant, timezone, pattern) {
  return moment.tz(new Date(instant), timezone).format(pattern);
}

export function getLocalDate(instant, timezone) {
  return formatInstantAs(instant, timezone, DATE_FORMAT);
}

export function getLocalTime(instant, timezone) {
  return formatInstantAs(instant, timezone, 'HH:mm');
}

export function createInstant(date, time, timezone) {
  return moment.tz(`${date}T${time}`, timezone).toISOString();
}

/** Returns the half-open range of instants that covers `fromDate` to `toDate`, both inclusive. */
export function getInstantRange(fromDate, toDate, timezone) {
  return {
    startsAt: createInstant(fromDate, '00:00', timezone),
    endsAt: createInstant(addDays(toDate, 1), '00:00', timezone),
  };
}

export function addMinutes(instant, minuteCount) {
  return new Date(Date.parse(instant) + minuteCount * 60 * 1000).toISOString();
}

export function addHours(instant, hourCount) {
  return addMinutes(instant, hourCount * 60);
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, DATE_FORMAT.length);
}

export function countDaysBetween(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(date) {
  return new Date(date).getUTCDay() || 7;
}

export function getWeekStart(date) {
  return addDays(date, 1 - getWeekday(date));
}

/** Lists the timezones that are in use in some country, which leaves out historical aliases. */
export function listTimezones() {
  return moment.tz.countries().flatMap(country => moment.tz.zonesForCountry(country));
}
