// A booking is one child's entry on the roster of one session.
import {groupByKey} from '@otterlane/domain/collections';
import {formatDateAs, formatDay} from '@otterlane/domain/dateFormats';
import {addDays, countDaysBetween, getLocalDate, getWeekStart} from '@otterlane/domain/dates';
import i18next from 'i18next';

export function canChangeAbsence({status, outcome}) {
  return status !== 'CANCELLED' && outcome === null;
}

// Both dates are in the timezone of the booking's own business.
function getLocalDates({startsAt, timezone}) {
  return {
    date: getLocalDate(startsAt, timezone),
    today: getLocalDate(new Date().toISOString(), timezone),
  };
}

export function isAttendingToday(booking) {
  const {date, today} = getLocalDates(booking);
  return date === today && !booking.isAbsenceReported;
}

/** `Today`, `Tomorrow`, `Wed 3 Mar` */
export function describeBookingDay(booking) {
  const {date, today} = getLocalDates(booking);
  const dayKey = ['today', 'parent:tomorrow'][countDaysBetween(today, date)];
  return dayKey ? i18next.t(dayKey) : formatDay(date);
}

/** `This week`, `Next week`, `Later in March`, `April 2027` */
function describeBookingPeriod(booking) {
  const {date, today} = getLocalDates(booking);
  const weekIndex = countDaysBetween(getWeekStart(today), getWeekStart(date)) / 7;
  const weekKey = ['parent:schedule.thisWeek', 'parent:schedule.nextWeek'][weekIndex];
  if (weekKey) {
    return i18next.t(weekKey);
  }
  const month = formatDateAs(date, 'MMMM YYYY');
  const nextWeekEnd = addDays(getWeekStart(today), 13);
  return month === formatDateAs(nextWeekEnd, 'MMMM YYYY')
    ? i18next.t('parent:schedule.laterIn', {month: formatDateAs(date, 'MMMM')})
    : month;
}

/** Returns the bookings with a `{id, heading}` item before each period. */
export function insertPeriodHeadings(bookings) {
  const periods = groupByKey(bookings, describeBookingPeriod);
  return [...periods].flatMap(([heading, items]) => [{id: heading, heading}, ...items]);
}
